"""Removes published content and tells its author. Callers hold `lock_accounts`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band, Track
from earshot.bands.tracks import delete_track
from earshot.bookings import withdrawals
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import Agreement, Message
from earshot.core.clock import get_current_time
from earshot.core.file_storage import FileStorage
from earshot.gigs.lifecycle import cancel_gig, describe_gig
from earshot.gigs.models import Gig, GigSource
from earshot.gigs.timing import build_upcoming_gig_condition, is_gig_upcoming
from earshot.media.photos import set_profile_photo
from earshot.moderation.band_removal import remove_band
from earshot.moderation.claims.service import reject_pending_claims
from earshot.moderation.models import ReportTargetType
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users
from earshot.venues.models import Venue

BAND_TAKEDOWN_REASON = "A moderator removed this band from Earshot."
VENUE_TAKEDOWN_REASON = "A moderator removed this venue from Earshot."


async def take_down_content(
    session: AsyncSession, storage: FileStorage, target_type: ReportTargetType, target_id: UUID
) -> None:
    match target_type:
        case ReportTargetType.GIG:
            await _take_down_gig(session, await session.get_one(Gig, target_id))
        case ReportTargetType.BAND:
            await _take_down_band(session, storage, await session.get_one(Band, target_id))
        case ReportTargetType.TRACK:
            await _take_down_track(session, storage, await session.get_one(Track, target_id))
        case ReportTargetType.VENUE:
            await _take_down_venue(session, storage, await session.get_one(Venue, target_id))
        case ReportTargetType.MESSAGE:
            await _take_down_message(session, await session.get_one(Message, target_id))


async def _take_down_gig(session: AsyncSession, gig: Gig) -> None:
    """The agreement of a booked gig is private, so it stays for its parties to keep or cancel."""
    if is_gig_upcoming(gig):
        await cancel_gig(session, gig)
    gig.removed_at = get_current_time()

    band = await session.get_one(Band, gig.band_id)
    venue_user_ids = await session.scalars(
        select(Application.venue_user_id).join(Agreement).where(Agreement.id == gig.agreement_id)
    )
    await _notify_removal(session, [band.owner_id, *venue_user_ids], "gig", describe_gig(gig))


async def _take_down_band(session: AsyncSession, storage: FileStorage, band: Band) -> None:
    await _notify_removal(session, [band.owner_id], "band", band.name)
    await remove_band(session, storage, band, BAND_TAKEDOWN_REASON)


async def _take_down_track(session: AsyncSession, storage: FileStorage, track: Track) -> None:
    owner_id = select(Band.owner_id).where(Band.id == track.band_id)
    await _notify_removal(session, owner_id, "track", track.title)
    await delete_track(session, storage, track)


async def _take_down_venue(session: AsyncSession, storage: FileStorage, venue: Venue) -> None:
    await withdrawals.withdraw_open_slots(session, Slot.venue_id == venue.id)
    await withdrawals.cancel_future_agreements(
        session, Application.venue_user_id, Agreement.venue_id == venue.id, VENUE_TAKEDOWN_REASON
    )
    listings = await session.scalars(
        select(Gig).where(
            Gig.venue_id == venue.id, Gig.source == GigSource.BAND, build_upcoming_gig_condition()
        )
    )
    for gig in listings.all():
        await _take_down_gig(session, gig)
    await reject_pending_claims(session, venue, true(), VENUE_TAKEDOWN_REASON)

    set_profile_photo(session, storage, venue, None)
    venue.removed_at = get_current_time()
    if venue.editor_id:
        await _notify_removal(session, [venue.editor_id], "venue", venue.name)


async def _take_down_message(session: AsyncSession, message: Message) -> None:
    message.body = ""
    message.removed_at = get_current_time()
    await _notify_removal(session, [message.sender_id], "message", "A message that you sent")


async def _notify_removal(
    session: AsyncSession, user_ids: Sequence[UUID] | Select[UUID], noun: str, description: str
) -> None:
    content = NotificationContent(
        type=NotificationType.CONTENT_REMOVED,
        title=f"A moderator removed your {noun}",
        body=f"{description} was taken down after a report.",
    )
    await notify_users(session, user_ids, content)
