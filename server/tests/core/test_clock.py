from datetime import UTC, datetime

from sqlalchemy import select

from earshot.core.clock import CURRENT_TIME


async def test_a_reused_statement_binds_the_time_of_each_execution(session, time_machine):
    statement = select(CURRENT_TIME)
    await session.scalar(statement)
    later_time = datetime(2090, 1, 1, tzinfo=UTC)

    time_machine.move_to(later_time, tick=False)
    assert await session.scalar(statement) == later_time
