import asyncio
import inspect

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate):
    """Poll `predicate`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
