"""Seeds the fan login's plans and follows."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.gigs import build_venue_gig
from dev.demo.scene import FAN_NAME, Scene, build_instant
from earshot.bands.models import Follow
from earshot.gigs.models import GigState, Plan

FOLLOWED_BAND_COUNT = 12

# Band, venue, day offset and start time.
PLANNED_GIGS = [
    ("Paper Lanterns", "Lantern Yard", -62, "20:30"),
    ("Marlowe Quartet", "The Copper Heron", -51, "21:00"),
    ("Velvet Antler", "Lantern Yard", -43, "20:00"),
    ("Miss Odessa & the Embers", "Velvet Room", -34, "21:00"),
    ("Paper Lanterns", "Juniper Hall", -27, "20:00"),
    ("Indigo Transit", "Velvet Room", -16, "19:30"),
    ("The Amber Keys", "The Copper Heron", -6, "21:00"),
    ("Paper Lanterns", "Lantern Yard", 1, "20:30"),
    ("Cedar & Wren", "Juniper Hall", 6, "19:00"),
    ("Los Faroles del Sur", "Casa Colibrí", 9, "21:00"),
]


async def seed_audience(session: AsyncSession, scene: Scene) -> None:
    fan = scene.users[FAN_NAME]
    for band in list(scene.bands.values())[:FOLLOWED_BAND_COUNT]:
        session.add(Follow(user_id=fan.id, band_id=band.id))
    for band_name, venue_name, day_offset, start_time in PLANNED_GIGS:
        starts_at = build_instant(day_offset, start_time)
        gig = build_venue_gig(scene.bands[band_name], scene.venues[venue_name], starts_at, "$10")
        if band_name == "Cedar & Wren":
            gig.state = GigState.CANCELLED
        session.add(gig)
        await session.flush()
        session.add(Plan(user_id=fan.id, gig_id=gig.id))
