"""Locking, sequence numbers and the contact rule of an application's thread."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.blocks import build_unblocked_condition
from earshot.accounts.models import User, UserState
from earshot.bookings.models import Application
from earshot.bookings.negotiations.errors import PartyUnavailableError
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
    """Refuse unless both accounts are active and neither has blocked the other."""
    user_ids = application.party_ids
    inactive_users = select(User).where(User.id.in_(user_ids), User.state != UserState.ACTIVE)
    is_available = ~inactive_users.exists() & build_unblocked_condition(*user_ids)
    if not await session.scalar(select(is_available)):
        raise PartyUnavailableError
