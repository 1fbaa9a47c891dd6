"""Deletes an account. Its row stays, without personal data, for other users' agreement records."""

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.deactivation import deactivate_user
from earshot.accounts.models import Block, SignInCode, User, UserState
from earshot.badges.models import UserBadge
from earshot.bands.models import Band, Follow
from earshot.bookings.account_locking import lock_accounts
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import Agreement, Message, ReadPosition
from earshot.bookings.parties import build_party_condition
from earshot.bookings.withdrawals import cancel_future_agreements, withdraw_open_slots
from earshot.checkins.models import CheckIn
from earshot.core.clock import get_current_time
from earshot.core.database import lock_rows
from earshot.core.errors import UnauthenticatedError
from earshot.core.file_storage import FileStorage
from earshot.core.rate_limits import RateLimitCounter
from earshot.gigs.models import Plan
from earshot.media.photos import set_profile_photo
from earshot.moderation.band_removal import remove_band
from earshot.moderation.models import Report, ReportTargetType
from earshot.notifications.models import Notification
from earshot.venues.claims import delete_proof
from earshot.venues.models import Venue, VenueClaim

CANCEL_REASON = "This account was deleted."


async def delete_account(session: AsyncSession, storage: FileStorage, user: User) -> None:
    await lock_accounts(session, [user.id])
    await lock_rows(session, User, [user.id])
    if user.state == UserState.DELETED:
        raise UnauthenticatedError
    is_suspended = user.state == UserState.SUSPENDED
    await deactivate_user(session, user, UserState.DELETED)

    await _erase_booking_text(session, user)
    for band in await session.scalars(select(Band).where(Band.owner_id == user.id)):
        await remove_band(session, storage, band, CANCEL_REASON)
    await withdraw_open_slots(session, Slot.publisher_id == user.id)
    await cancel_future_agreements(
        session, Application.venue_user_id, Application.venue_user_id == user.id, CANCEL_REASON
    )

    await _release_venues(session, storage, user)
    await _delete_claims(session, storage, user)
    await _delete_follows(session, user)
    await _erase_reports(session, user)
    await _delete_private_rows(session, user)
    _erase_user_fields(user)
    # The email of a suspended account stays until the suspension is lifted, to refuse a sign-up.
    if not is_suspended:
        user.email = None


async def _erase_booking_text(session: AsyncSession, user: User) -> None:
    await session.execute(
        update(Message)
        .where(Message.sender_id == user.id)
        .values(body="", removed_at=get_current_time())
    )
    await session.execute(update(Slot).where(Slot.publisher_id == user.id).values(note=""))
    await session.execute(
        update(Agreement)
        .where(
            Agreement.application_id.in_(
                select(Application.id).where(build_party_condition(user.id))
            ),
            Agreement.cancelled_by == user.id,
        )
        .values(cancel_reason="")
    )


async def _release_venues(session: AsyncSession, storage: FileStorage, user: User) -> None:
    """A venue is a public place that other bands' gigs refer to, so it stays, unclaimed."""
    venues = await session.scalars(
        select(Venue).where(or_(Venue.claimed_by == user.id, Venue.created_by == user.id))
    )
    for venue in venues:
        if venue.is_editable_by(user.id):
            set_profile_photo(session, storage, venue, None)
        if venue.created_by == user.id:
            venue.created_by = None
        if venue.claimed_by == user.id:
            venue.claimed_by = None
            venue.verified = False
            venue.late_cancel_count = 0
            venue.agreement_count = 0


async def _delete_claims(session: AsyncSession, storage: FileStorage, user: User) -> None:
    for claim in await session.scalars(select(VenueClaim).where(VenueClaim.user_id == user.id)):
        delete_proof(session, storage, claim)
        await session.delete(claim)


async def _delete_follows(session: AsyncSession, user: User) -> None:
    await session.execute(
        update(Band)
        .where(Band.id.in_(select(Follow.band_id).where(Follow.user_id == user.id)))
        .values(follower_count=Band.follower_count - 1)
    )
    await session.execute(delete(Follow).where(Follow.user_id == user.id))


async def _erase_reports(session: AsyncSession, user: User) -> None:
    """Keep the reports whose content is still published, without a reference to `user`."""
    is_author = Report.author_id == user.id
    await session.execute(
        delete(Report).where(is_author, Report.target_type != ReportTargetType.VENUE)
    )
    await session.execute(update(Report).where(is_author).values(author_id=None))
    await session.execute(
        update(Report).where(Report.reporter_id == user.id).values(reporter_id=None, note="")
    )


async def _delete_private_rows(session: AsyncSession, user: User) -> None:
    for model in (Plan, CheckIn, UserBadge, ReadPosition, Notification):
        await session.execute(delete(model).where(model.user_id == user.id))
    await session.execute(
        delete(Block).where(or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    )
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.subject == user.email))


def _erase_user_fields(user: User) -> None:
    user.display_name = ""
    user.birth_date = None
    user.roles = []
    user.preferred_styles = []
    user.rank_points = 0
    user.check_in_count = 0
