import asyncio
from datetime import timedelta

import pytest

from earshot.core.database import Database
from earshot.core.dedicated_connections import maintain_connection
from earshot.jobs import runner
from earshot.jobs.runner import Job, JobRunner
from tests.support.database_proxy import DatabaseProxy
from tests.support.waiting import wait_until

INTERVAL = timedelta(milliseconds=20)


@pytest.fixture
async def start_worker(database, monkeypatch):
    """Return a function that starts a runner with one job, and returns the runner's task."""
    monkeypatch.setattr(runner, "ELECTION_INTERVAL_SECONDS", INTERVAL.total_seconds())
    tasks = []

    def start_runner(run_job, database=database):
        job_runner = JobRunner([Job("job", INTERVAL, run_job)])
        tasks.append(
            asyncio.create_task(maintain_connection(database, job_runner.run_when_elected))
        )
        return tasks[-1]

    yield start_runner
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


class RunCounter:
    def __init__(self):
        self.run_count = 0

    async def record_run(self):
        self.run_count += 1


async def test_only_the_elected_worker_runs_jobs(start_worker):
    counters = [RunCounter(), RunCounter(), RunCounter()]
    for counter in counters:
        start_worker(counter.record_run)

    await wait_until(lambda: sum(counter.run_count for counter in counters) >= 25)

    assert sum(counter.run_count > 0 for counter in counters) == 1


async def test_standby_worker_takes_over_from_a_stopped_leader(start_worker):
    leader, standby = RunCounter(), RunCounter()
    leader_task = start_worker(leader.record_run)
    await wait_until(lambda: leader.run_count)
    start_worker(standby.record_run)

    leader_task.cancel()

    assert await wait_until(lambda: standby.run_count)


async def test_failed_job_runs_again(start_worker):
    counter = RunCounter()

    async def record_run_and_fail():
        await counter.record_run()
        raise RuntimeError

    start_worker(record_run_and_fail)

    assert await wait_until(lambda: counter.run_count > 1)


async def test_leader_cancels_its_job_when_it_loses_the_lock(start_worker, database_url):
    job_tasks = []

    async def run_forever():
        job_tasks.append(asyncio.current_task())
        await asyncio.Future()

    async with DatabaseProxy(database_url) as proxy:
        start_worker(run_forever, Database(proxy.database_url))
        await wait_until(lambda: job_tasks)

        proxy.start_outage()

        assert await wait_until(job_tasks[0].done)


async def test_leader_stops_only_after_its_cancelled_job_has_cleaned_up(start_worker):
    events = []

    async def run_forever():
        try:
            events.append("started")
            await asyncio.Future()
        finally:
            await asyncio.to_thread(events.append, "cleaned up")

    leader_task = start_worker(run_forever)
    leader_task.add_done_callback(lambda _: events.append("stopped"))
    await wait_until(lambda: events)

    leader_task.cancel()

    await wait_until(lambda: len(events) == 3)
    assert events == ["started", "cleaned up", "stopped"]
