from earshot.core.rate_limits import consume_rate_limit


async def record_uses(session, limit, subject, count):
    await consume_rate_limit(session, limit, subject, count)
    await session.commit()
