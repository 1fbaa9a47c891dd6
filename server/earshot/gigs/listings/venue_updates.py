"""Edits a venue, and the copies of its name and point in its upcoming gigs."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.core.geography import Point, build_distance_expression
from earshot.core.local_time import convert_to_instant, convert_to_local_time
from earshot.gigs.lifecycle import notify_gig_changed
from earshot.gigs.listings.notifications import notify_band_of_move
from earshot.gigs.models import Gig, GigSource, Plan
from earshot.gigs.timing import build_upcoming_gig_condition
from earshot.venues.models import Venue
from earshot.venues.schemas import VenueUpdate
from earshot.venues.service import lock_editable_venue, update_venue

COPIED_FIELDS = frozenset({"name", "lat", "lng", "time_zone"})
# A shorter move corrects the map point, and sends no notification.
MIN_NOTIFIED_MOVE_KM = 0.1


async def update_venue_and_gigs(
    session: AsyncSession, venue_id: UUID, user_id: UUID, update: VenueUpdate
) -> None:
    venue = await lock_editable_venue(session, venue_id, user_id)
    changed_fields = await update_venue(session, venue, update)
    if changed_fields & COPIED_FIELDS:
        await _update_upcoming_gigs(session, venue)


async def _update_upcoming_gigs(session: AsyncSession, venue: Venue) -> None:
    move_km = build_distance_expression(Gig.lat, Gig.lng, Point(venue.lat, venue.lng))
    rows = await session.execute(
        select(Gig, Band, move_km, exists().where(Plan.gig_id == Gig.id))
        .join(Gig.band)
        .where(Gig.venue_id == venue.id, build_upcoming_gig_condition())
        .order_by(Gig.id)
        .with_for_update(key_share=True, of=Gig)
    )
    for gig, band, distance_km, has_planners in rows:
        previous_start = gig.starts_at
        _copy_venue_fields(venue, gig)
        has_moved = distance_km >= MIN_NOTIFIED_MOVE_KM or gig.starts_at != previous_start
        if has_moved and has_planners:
            await notify_gig_changed(session, gig, band)
        if has_moved and not venue.is_editable_by(band.owner_id):
            await notify_band_of_move(session, gig, band)


def _copy_venue_fields(venue: Venue, gig: Gig) -> None:
    """A listing keeps its wall-clock time. A signed gig keeps its instant and time zone."""
    gig.place_name = venue.name
    gig.lat = venue.lat
    gig.lng = venue.lng
    if gig.source == GigSource.BAND and gig.time_zone != venue.time_zone:
        local_start = convert_to_local_time(gig.starts_at, gig.time_zone)
        gig.starts_at = convert_to_instant(local_start, venue.time_zone, field_name="timeZone")
        gig.time_zone = venue.time_zone
