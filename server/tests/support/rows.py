async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row
