"""Every background job and its interval."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from typing import TypeVarTuple

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.agreements.ending import complete_ended_agreements
from earshot.bookings.slots.expiry import expire_slots
from earshot.core.database import Database
from earshot.core.file_storage import FileStorage
from earshot.core.mail import Mailer
from earshot.gigs.lifecycle import complete_ended_gigs
from earshot.jobs import cleanup
from earshot.jobs.runner import Job
from earshot.notifications.email_deliveries import send_due_emails
from earshot.venues.claims import delete_expired_proofs

EMAIL_INTERVAL = timedelta(seconds=2)
MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

ArgumentsT = TypeVarTuple("ArgumentsT")


def build_jobs(database: Database, mailer: Mailer, file_storage: FileStorage) -> list[Job]:
    # A new leader starts every job at once, which would take the whole pool from requests.
    transaction_lock = asyncio.Lock()

    def build_transaction_job(
        interval: timedelta,
        operation: Callable[[AsyncSession, *ArgumentsT], Awaitable[None]],
        *arguments: *ArgumentsT,
    ) -> Job:
        async def run_in_transaction() -> None:
            async with transaction_lock, database.begin_transaction() as session:
                await operation(session, *arguments)

        return Job(operation.__name__, interval, run_in_transaction)

    return [
        Job("send_due_emails", EMAIL_INTERVAL, partial(send_due_emails, database, mailer)),
        build_transaction_job(MINUTE, expire_slots),
        build_transaction_job(MINUTE, complete_ended_agreements),
        build_transaction_job(MINUTE, complete_ended_gigs),
        build_transaction_job(MINUTE, cleanup.delete_expired_sign_in_codes),
        build_transaction_job(HOUR, cleanup.delete_expired_auth_sessions),
        build_transaction_job(HOUR, cleanup.delete_expired_rate_limit_counters),
        build_transaction_job(HOUR, delete_expired_proofs, file_storage),
        build_transaction_job(DAY, cleanup.delete_expired_notifications),
        build_transaction_job(DAY, cleanup.delete_expired_declined_offers),
    ]
