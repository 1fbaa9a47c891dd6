from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.deactivation import deactivate_user
from earshot.accounts.models import User, UserState
from earshot.bands.models import Band
from earshot.bookings import withdrawals
from earshot.bookings.models import Application, Slot
from earshot.core.database import lock_rows
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.moderation.models import ReportReason, Suspension
from earshot.moderation.suspensions.schemas import SuspensionResponse

logger = structlog.get_logger()


async def suspend_user(session: AsyncSession, user_id: UUID, reason: ReportReason) -> None:
    """Suspend an active account under `lock_accounts`. Its signed agreements stay active."""
    await deactivate_user(session, await session.get_one(User, user_id), UserState.SUSPENDED)
    await withdrawals.withdraw_open_slots(session, Slot.publisher_id == user_id)
    await withdrawals.withdraw_open_applications(session, Application.band_user_id == user_id)
    await withdrawals.cancel_upcoming_listings(session, Band.owner_id == user_id)
    session.add(Suspension(user_id=user_id, reason=reason))


async def lift_suspension(session: AsyncSession, user_id: UUID, moderator_id: UUID) -> None:
    """Restore the account, or erase the email of one that its owner has since deleted."""
    users = await lock_rows(session, User, [user_id])
    suspension = await session.get(Suspension, user_id)
    if suspension is None:
        raise NotFoundError("suspension")
    [user] = users
    if user.state == UserState.DELETED:
        user.email = None
    else:
        user.state = UserState.ACTIVE
    await session.delete(suspension)
    logger.info("suspension_lifted", user_id=str(user_id), moderator_id=str(moderator_id))


async def list_suspensions(session: AsyncSession, page: PageRequest) -> Page[SuspensionResponse]:
    rows, next_cursor = await fetch_page(
        session,
        select(Suspension, User).join_from(Suspension, User),
        page,
        sort_columns=(Suspension.created_at, Suspension.user_id),
        descending=True,
    )
    items = [
        SuspensionResponse(
            user=row.User, reason=row.Suspension.reason, created_at=row.Suspension.created_at
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
