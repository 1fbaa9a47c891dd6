"""Long-lived connections outside the pool, for LISTEN and for session-level advisory locks."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import NoReturn

import asyncpg
import structlog
from tenacity import retry, wait_random

from earshot.core.database import Database

HEALTH_CHECK_INTERVAL_SECONDS = 5
HEALTH_CHECK_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


@retry(wait=wait_random(min=0.5, max=1.5))
async def maintain_connection(
    database: Database, operation: Callable[[asyncpg.Connection], Awaitable[None]]
) -> None:
    """Run `operation` with its own connection, and again with a new one after each failure."""
    try:
        connection = await database.open_connection()
        try:
            await operation(connection)
        finally:
            connection.terminate()
    except Exception as error:
        logger.warning(
            "dedicated_connection_failed", operation=operation.__name__, error=repr(error)
        )
        raise


async def monitor_connection(connection: asyncpg.Connection) -> NoReturn:
    """Raise as soon as `connection` closes or fails to answer a health check."""
    termination_event = asyncio.Event()
    connection.add_termination_listener(lambda _: termination_event.set())
    while True:
        await connection.execute("SELECT 1", timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
        with suppress(TimeoutError):
            async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                await termination_event.wait()
