"""Overlaps two transactions on separate connections, in a fixed order."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

from earshot.core.errors import ApiError
from tests.support.waiting import wait_until

HAS_WAITER_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def run_race(database, first_action, second_action):
    """Start `second_action` before `first_action` commits. Each action receives a session.

    The first transaction commits once the second is blocked by it or has ended. Returns the code
    with which the second was refused, or None.
    """
    async with database.begin_transaction() as session:
        await first_action(session)
        await session.flush()
        second_task = asyncio.create_task(_run_action(database, second_action))
        await wait_until(lambda: second_task.done() or session.scalar(HAS_WAITER_QUERY))
    return await second_task


async def _run_action(database, action):
    try:
        async with database.begin_transaction() as session:
            await action(session)
    except ApiError as error:
        return error.code
    return None


@asynccontextmanager
async def block_notification_inserts(database):
    """Pause any action at its notification. Yield a function that waits for a paused action."""
    async with database.begin_transaction() as session:
        await session.execute(text("LOCK TABLE notifications IN SHARE MODE"))
        yield lambda: wait_until(lambda: session.scalar(HAS_WAITER_QUERY))
