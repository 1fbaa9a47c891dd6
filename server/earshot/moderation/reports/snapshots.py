"""Copies the content that a report names. A reporter can name only what they can read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band, Track
from earshot.bands.service import get_public_band
from earshot.bookings.queries import get_application, get_message
from earshot.core.errors import NotFoundError
from earshot.gigs.lifecycle import describe_gig
from earshot.gigs.queries import get_gig
from earshot.moderation.models import ReportTargetType
from earshot.venues.service import get_venue


@dataclass(frozen=True)
class ContentSnapshot:
    author_id: UUID | None
    content_title: str
    content_text: str
    band_id: UUID | None = None
    venue_id: UUID | None = None


async def capture_content(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> ContentSnapshot:
    match target_type:
        case ReportTargetType.GIG:
            return await _capture_gig(session, target_id)
        case ReportTargetType.BAND:
            return await _capture_band(session, target_id)
        case ReportTargetType.TRACK:
            return await _capture_track(session, target_id)
        case ReportTargetType.VENUE:
            return await _capture_venue(session, target_id)
        case ReportTargetType.MESSAGE:
            return await _capture_message(session, target_id, reporter_id)


async def _capture_gig(session: AsyncSession, gig_id: UUID) -> ContentSnapshot:
    gig = await get_gig(session, gig_id)
    band = await session.get_one(Band, gig.band_id)
    text = f"{describe_gig(gig)}\n{gig.price_note}".strip()
    return ContentSnapshot(band.owner_id, band.name, text, band_id=band.id)


async def _capture_band(session: AsyncSession, band_id: UUID) -> ContentSnapshot:
    band = await get_public_band(session, band_id)
    return ContentSnapshot(band.owner_id, band.name, band.biography, band_id=band.id)


async def _capture_track(session: AsyncSession, track_id: UUID) -> ContentSnapshot:
    track = await session.get(Track, track_id)
    if track is None:
        raise NotFoundError("track")
    band = await get_public_band(session, track.band_id)
    return ContentSnapshot(band.owner_id, track.title, f"By {band.name}", band_id=band.id)


async def _capture_venue(session: AsyncSession, venue_id: UUID) -> ContentSnapshot:
    venue = await get_venue(session, venue_id)
    text = f"{venue.address}, {venue.town}\n{', '.join(venue.gear)}".strip()
    return ContentSnapshot(venue.editor_id, venue.name, text, venue_id=venue.id)


async def _capture_message(
    session: AsyncSession, message_id: UUID, reporter_id: UUID
) -> ContentSnapshot:
    message = await get_message(session, message_id, reporter_id)
    if message.removed_at:
        raise NotFoundError("message")
    application = await get_application(session, message.application_id, reporter_id)
    band, venue = application.band, application.slot.venue
    if message.sender_id == application.band_user_id:
        return ContentSnapshot(message.sender_id, band.name, message.body, band_id=band.id)
    return ContentSnapshot(message.sender_id, venue.name, message.body, venue_id=venue.id)
