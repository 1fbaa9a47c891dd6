"""Seeds the fan login's plans, check-ins and follows, and the other followers of each band."""

from datetime import timedelta

from sqlalchemy import insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.dates import build_instant
from dev.demo.gigs import build_venue_gig
from dev.demo.profiles import FAN_NAME, Profiles, build_user
from earshot.accounts.models import Role, User
from earshot.bands.models import Follow
from earshot.checkins.models import CheckIn
from earshot.checkins.service import record_check_in
from earshot.gigs.models import Plan

FOLLOWED_BAND_COUNT = 12
FOLLOW_DAY_OFFSET = -60

# Band, venue, day offset and start time. The fan checked in at each past gig.
PLANNED_GIGS = [
    ("Paper Lanterns", "Lantern Yard", -62, "20:30"),
    ("Marlowe Quartet", "The Copper Heron", -51, "21:00"),
    ("Velvet Antler", "Lantern Yard", -43, "20:00"),
    ("Miss Odessa & the Embers", "Velvet Room", -34, "21:00"),
    ("Paper Lanterns", "Juniper Hall", -27, "20:00"),
    ("Indigo Transit", "Velvet Room", -16, "19:30"),
    ("The Amber Keys", "The Copper Heron", -6, "21:00"),
    ("Paper Lanterns", "Lantern Yard", 1, "20:30"),
    ("Los Faroles del Sur", "Casa Colibrí", 9, "21:00"),
]


async def seed_fan(session: AsyncSession, profiles: Profiles) -> None:
    fan = profiles.users[FAN_NAME]
    for band in list(profiles.bands.values())[:FOLLOWED_BAND_COUNT]:
        session.add(
            Follow(user_id=fan.id, band_id=band.id, created_at=build_instant(FOLLOW_DAY_OFFSET))
        )

    for band_name, venue_name, day_offset, start_time in PLANNED_GIGS:
        band, venue = profiles.bands[band_name], profiles.venues[venue_name]
        gig = build_venue_gig(band, venue, build_instant(day_offset, start_time), "$10 at the door")
        session.add(gig)
        await session.flush()
        session.add(Plan(user_id=fan.id, gig_id=gig.id))
        if day_offset < 0:
            arrival = gig.starts_at - timedelta(minutes=10)
            check_in = CheckIn(user_id=fan.id, gig_id=gig.id, lat=gig.lat, lng=gig.lng, at=arrival)
            await record_check_in(session, fan, check_in)


async def seed_other_followers(session: AsyncSession, profiles: Profiles) -> None:
    """Insert as many follows for each band as its `follower_count` states."""
    listener_count = max(band.follower_count for band in profiles.bands.values())
    session.add_all(
        build_user(f"Listener {index}", Role.AUDIENCE) for index in range(listener_count)
    )
    await session.flush()

    for index, band in enumerate(profiles.bands.values()):
        is_followed_by_fan = index < FOLLOWED_BAND_COUNT
        follows = (
            select(User.id, literal(band.id), literal(build_instant(FOLLOW_DAY_OFFSET)))
            .where(User.display_name.startswith("Listener "))
            .limit(band.follower_count - 1 if is_followed_by_fan else band.follower_count)
        )
        await session.execute(
            insert(Follow).from_select(["user_id", "band_id", "created_at"], follows)
        )
