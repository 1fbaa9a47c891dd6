"""Gigs that a band lists itself, without an agreement.

Locks are taken in the order user, band, venue, gig. The band's lock serializes the duplicate
check, and the venue's lock keeps the copied name and point current.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.blocks import build_unblocked_condition
from earshot.accounts.models import User
from earshot.accounts.service import lock_active_user
from earshot.bands.models import Band
from earshot.bands.service import lock_owned_band
from earshot.core.database import lock_rows
from earshot.core.errors import ForbiddenError, InvalidInputError
from earshot.core.local_time import convert_to_instant
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.gigs import lifecycle
from earshot.gigs.listings.errors import (
    BookedGigError,
    DuplicateGigError,
    GigClosedError,
    ListingBlockedError,
)
from earshot.gigs.listings.locations import (
    get_gig_location,
    get_venue_location,
    resolve_place_location,
    set_gig_location,
)
from earshot.gigs.listings.notifications import notify_band_of_removal, notify_venue_of_listing
from earshot.gigs.listings.schemas import GigCreate, GigFields
from earshot.gigs.models import Gig, GigSource, GigState
from earshot.gigs.queries import get_gig
from earshot.gigs.timing import is_gig_upcoming
from earshot.venues.models import Venue
from earshot.venues.service import lock_venue

LISTING_LIMIT = RateLimit(
    "gig_listing", 50, timedelta(days=1), "A band can publish up to 50 gigs a day."
)
# Each move notifies every planner.
MOVE_LIMIT = RateLimit(
    "gig_move", 50, timedelta(days=1), "A band can change a gig's time or place 50 times a day."
)


async def create_listing(session: AsyncSession, user: User, fields: GigCreate) -> Gig:
    """Publish a gig. A repeated request returns the gig that the first one published."""
    await lock_active_user(session, user)
    band = await lock_owned_band(session, user, fields.band_id)
    venue = await _lock_host_venue(session, fields.venue_id, user)
    gig = await _build_draft(session, band, venue, fields)

    if duplicate := await _find_duplicate(session, gig):
        if not _has_same_details(duplicate, gig):
            raise DuplicateGigError
        return duplicate

    await consume_rate_limit(session, LISTING_LIMIT, band.id)
    await lifecycle.publish_gig(session, gig, band)
    await notify_venue_of_listing(session, gig, band, venue)
    return gig


async def update_listing(
    session: AsyncSession, user: User, gig_id: UUID, fields: GigFields
) -> None:
    gig = await get_gig(session, gig_id)
    band = await lock_owned_band(session, user, gig.band_id)
    venue = await _lock_host_venue(session, fields.venue_id, user)
    await lock_rows(session, Gig, [gig.id])
    _require_band_source(gig)
    if not is_gig_upcoming(gig):
        raise GigClosedError

    draft = await _build_draft(session, band, venue, fields)
    gig.style = draft.style
    gig.price_note = draft.price_note
    if (gig.starts_at, get_gig_location(gig)) == (draft.starts_at, get_gig_location(draft)):
        return

    if await _find_duplicate(session, draft) not in (None, gig):
        raise DuplicateGigError
    await consume_rate_limit(session, MOVE_LIMIT, band.id)
    gig.starts_at = draft.starts_at
    set_gig_location(gig, get_gig_location(draft))
    await lifecycle.notify_gig_changed(session, gig, band)
    await notify_venue_of_listing(session, gig, band, venue)


async def cancel_listing(session: AsyncSession, user: User, gig_id: UUID) -> None:
    gig = await get_gig(session, gig_id)
    await lock_owned_band(session, user, gig.band_id)
    await lock_rows(session, Gig, [gig.id])
    _require_cancellable(gig)
    await lifecycle.cancel_gig(session, gig)


async def remove_listing(session: AsyncSession, user: User, gig_id: UUID) -> None:
    """Cancel a band's listing on behalf of the owner of its venue, and notify the band."""
    gig = await get_gig(session, gig_id)
    await lock_rows(session, Gig, [gig.id])
    venue = await session.get(Venue, gig.venue_id) if gig.venue_id else None
    if venue is None or not venue.is_owned_by(user.id):
        raise ForbiddenError("Only the verified owner of the gig's venue can remove it.")
    _require_cancellable(gig)
    if gig.state == GigState.CANCELLED:
        return

    await lifecycle.cancel_gig(session, gig)
    await notify_band_of_removal(session, gig, venue)


async def _lock_host_venue(
    session: AsyncSession, venue_id: UUID | None, band_owner: User
) -> Venue | None:
    if venue_id is None:
        return None
    venue = await lock_venue(session, venue_id)
    if venue.verified and venue.claimed_by:
        is_unblocked = build_unblocked_condition(venue.claimed_by, band_owner.id)
        if not await session.scalar(select(is_unblocked)):
            raise ListingBlockedError
    return venue


async def _build_draft(
    session: AsyncSession, band: Band, venue: Venue | None, fields: GigFields
) -> Gig:
    """Return a validated gig that is not added to the session."""
    location = get_venue_location(venue) if venue else await resolve_place_location(session, fields)
    gig = Gig(
        band_id=band.id,
        starts_at=convert_to_instant(
            fields.starts_at_local, location.time_zone, field_name="startsAtLocal"
        ),
        style=fields.style,
        price_note=fields.price_note,
        source=GigSource.BAND,
        state=GigState.SCHEDULED,
    )
    set_gig_location(gig, location)
    if not is_gig_upcoming(gig):
        raise InvalidInputError({"startsAtLocal": "That time has passed. Choose a later one."})
    return gig


async def _find_duplicate(session: AsyncSession, draft: Gig) -> Gig | None:
    """Return the band's scheduled gig with the start, map point and place name of `draft`."""
    return await session.scalar(
        select(Gig).where(
            Gig.band_id == draft.band_id,
            Gig.starts_at == draft.starts_at,
            Gig.lat == draft.lat,
            Gig.lng == draft.lng,
            Gig.place_name == draft.place_name,
            Gig.state == GigState.SCHEDULED,
        )
    )


def _has_same_details(gig: Gig, draft: Gig) -> bool:
    return (gig.source, gig.style, gig.price_note) == (draft.source, draft.style, draft.price_note)


def _require_band_source(gig: Gig) -> None:
    if gig.source != GigSource.BAND:
        raise BookedGigError


def _require_cancellable(gig: Gig) -> None:
    """Accept a gig that is already cancelled, so that a repeated request succeeds."""
    _require_band_source(gig)
    if gig.state != GigState.CANCELLED and not is_gig_upcoming(gig):
        raise GigClosedError
