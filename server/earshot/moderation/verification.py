from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.bookings.models import Slot
from earshot.bookings.withdrawals import withdraw_open_slots
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users
from earshot.venues.models import Venue


async def revoke_verification(session: AsyncSession, venue_id: UUID) -> None:
    """Make a locked venue claimable again. Its bands can cancel their agreements with no mark."""
    venue = await session.get_one(Venue, venue_id)
    await withdraw_open_slots(session, Slot.venue_id == venue.id)
    await notify_users(
        session,
        select(User.id).where(User.id == venue.claimed_by),
        NotificationContent(
            type=NotificationType.CLAIM_DECISION,
            title=f"{venue.name} is no longer verified",
            body="A moderator revoked your claim after a report. Your open dates were withdrawn.",
            venue_id=venue.id,
        ),
    )
    # The creator of an unverified venue can edit it, which the revoked owner must not regain.
    if venue.created_by == venue.claimed_by:
        venue.created_by = None
    venue.claimed_by = None
    venue.verified = False
