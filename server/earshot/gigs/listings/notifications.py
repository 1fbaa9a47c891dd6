"""The notifications between a band and the venue of its gig."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.core.local_time import format_local_time
from earshot.gigs.lifecycle import describe_gig
from earshot.gigs.models import Gig
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users
from earshot.venues.models import Venue


async def notify_venue_of_listing(
    session: AsyncSession, gig: Gig, band: Band, venue: Venue | None
) -> None:
    owner_id = venue.claimed_by if venue and venue.verified else None
    if owner_id is None or owner_id == band.owner_id:
        return
    await notify_users(
        session,
        [owner_id],
        NotificationContent(
            type=NotificationType.GIG_LISTED_AT_VENUE,
            title=f"{band.name} listed a gig at your venue",
            body=f"{describe_gig(gig)}. If that isn't right, you can remove it.",
            gig_id=gig.id,
            venue_id=gig.venue_id,
        ),
    )


async def notify_band_of_removal(session: AsyncSession, gig: Gig, venue: Venue) -> None:
    await notify_users(
        session,
        select(Band.owner_id).where(Band.id == gig.band_id, Band.owner_id != venue.claimed_by),
        NotificationContent(
            type=NotificationType.GIG_CANCELLED,
            title=f"{venue.name} removed your gig",
            body=f"Your gig on {format_local_time(gig.starts_at, gig.time_zone)} is off the map.",
            gig_id=gig.id,
        ),
    )


async def notify_band_of_move(session: AsyncSession, gig: Gig, band: Band) -> None:
    content = NotificationContent(
        type=NotificationType.GIG_CHANGED,
        title=f"{gig.place_name} changed its location",
        body=f"Check the address and time of your gig: {describe_gig(gig)}.",
        gig_id=gig.id,
    )
    await notify_users(session, [band.owner_id], content)
