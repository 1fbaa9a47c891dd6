"""Locking, sequence numbers and the contact rule of an application's thread."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.blocks import build_unblocked_condition
from earshot.bookings.models import Application
from earshot.bookings.negotiations.errors import PartyUnavailableError
from earshot.bookings.parties import list_unavailable_parties
from earshot.bookings.queries import get_application
from earshot.core.database import lock_rows


async def lock_thread(session: AsyncSession, application_id: UUID, user_id: UUID) -> Application:
    """Lock the application alone, which is enough for a write that changes no booking state."""
    await lock_rows(session, Application, [application_id])
    return await get_application(session, application_id, user_id)


def allocate_sequence_number(application: Application) -> int:
    """The caller holds the application's row lock, so commit order matches sequence order."""
    application.last_sequence_number += 1
    return application.last_sequence_number


async def require_available_parties(session: AsyncSession, application: Application) -> None:
    """Refuse if a party is unavailable, or has blocked the other."""
    is_unblocked = select(build_unblocked_condition(*application.party_ids))
    if list_unavailable_parties(application) or not await session.scalar(is_unblocked):
        raise PartyUnavailableError
