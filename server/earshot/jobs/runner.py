"""Runs the jobs on the one worker that holds a PostgreSQL advisory lock."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, timedelta

import asyncpg
import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from earshot.core.clock import get_current_time
from earshot.core.dedicated_connections import HEALTH_CHECK_TIMEOUT_SECONDS, monitor_connection

ELECTION_INTERVAL_SECONDS = 2
TRY_LOCK_QUERY = "SELECT pg_try_advisory_lock(hashtext('earshot_jobs'))"
# PostgreSQL releases the lock of an unreachable host after 30 s instead of about two hours. The
# leader's own health check stops its jobs before that.
KEEPALIVE_STATEMENT = (
    "SET tcp_keepalives_idle = 15; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 3"
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[], Awaitable[None]]


class JobRunner:
    def __init__(self, jobs: Sequence[Job]) -> None:
        self._jobs = jobs
        self._running_tasks: set[asyncio.Future[None]] = set()

    async def run_when_elected(self, connection: asyncpg.Connection) -> None:
        """Wait for the lock, and run the jobs until `connection`, which holds the lock, fails."""
        await connection.execute(KEEPALIVE_STATEMENT, timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
        while True:
            if await connection.fetchval(TRY_LOCK_QUERY, timeout=HEALTH_CHECK_TIMEOUT_SECONDS):
                break
            await asyncio.sleep(ELECTION_INTERVAL_SECONDS)

        logger.info("job_leader_elected")
        scheduler = self._create_scheduler()
        scheduler.start()
        try:
            await monitor_connection(connection)
        finally:
            # This also cancels the running jobs, because another worker may now hold the lock.
            scheduler.shutdown()
            await asyncio.gather(*self._running_tasks, return_exceptions=True)

    async def _run_job(self, job: Job) -> None:
        """Record the run as a task, because APScheduler does not wait for a job that it cancels."""
        task = asyncio.ensure_future(job.run())
        self._running_tasks.add(task)
        task.add_done_callback(self._running_tasks.discard)
        # APScheduler would log the cancellation as a failure.
        with suppress(asyncio.CancelledError):
            await task

    def _create_scheduler(self) -> AsyncIOScheduler:
        # APScheduler warns each time a run outlasts its interval, which is normal for emails.
        logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
        scheduler = AsyncIOScheduler(timezone=UTC)
        for job in self._jobs:
            scheduler.add_job(
                self._run_job,
                "interval",
                args=[job],
                name=job.name,
                seconds=job.interval.total_seconds(),
                next_run_time=get_current_time(),
                coalesce=True,
                max_instances=1,
                misfire_grace_time=None,
            )
        return scheduler
