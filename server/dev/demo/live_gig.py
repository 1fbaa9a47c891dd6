"""Keeps one gig on now, within check-in distance of the default fake location."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import build_demo_id
from dev.demo.gigs import build_venue_gig
from dev.demo.profiles import FAN_NAME
from earshot.bands.models import Band
from earshot.core.clock import get_current_time
from earshot.gigs.models import GIG_DURATION, Gig, GigState, Plan
from earshot.venues.models import Venue

BAND_ID = build_demo_id("Neon Tides")
VENUE_ID = build_demo_id("Warehouse Nine")


async def ensure_live_gig(session: AsyncSession) -> None:
    """Add a gig unless one is on now. An earlier run's gig stays, with its check-ins."""
    now = get_current_time()
    is_gig_on_now = exists().where(
        Gig.venue_id == VENUE_ID,
        Gig.state == GigState.SCHEDULED,
        Gig.starts_at.between(now - GIG_DURATION, now),
    )
    if await session.scalar(select(is_gig_on_now)):
        return

    band = await session.get_one(Band, BAND_ID)
    venue = await session.get_one(Venue, VENUE_ID)
    starts_at = (now - timedelta(minutes=5)).replace(minute=0, second=0, microsecond=0)
    gig = build_venue_gig(band, venue, starts_at, "$15 at the door")
    session.add(gig)
    await session.flush()
    session.add(Plan(user_id=build_demo_id(FAN_NAME), gig_id=gig.id))
