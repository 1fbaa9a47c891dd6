"""Seeds the gigs that bands list themselves."""

from collections import Counter
from datetime import datetime
from itertools import cycle
from random import Random
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import read_records
from dev.demo.dates import TIME_ZONE, build_instant, get_local_date
from dev.demo.profiles import Profiles
from earshot.bands.models import Band
from earshot.bookings.models import Application, Slot
from earshot.core.local_time import convert_to_local_time
from earshot.gigs.models import Gig, GigSource, GigState
from earshot.gigs.timing import has_ended
from earshot.venues.models import Venue

SCHEDULE_DAY_COUNT = 38
DAYS_BETWEEN_VENUE_GIGS = 6
START_TIMES = ["19:00", "19:30", "20:00", "20:30", "21:00", "22:00"]
PRICE_NOTES = ["Free", "$8 at the door", "$12 at the door", "$15, all ages", "Pay what you can"]

# Band, place name, latitude, longitude and day offset.
OUTDOOR_GIGS = [
    ("Prairie Almanac", "Hilltop Farmers’ Market", 30.2730, -97.8330, 1),
    ("Peach Arcade", "Airfield Night Market", 30.2200, -97.6720, 2),
    ("Paper Lanterns", "Millpond Bandstand", 30.0850, -97.8400, 12),
    ("Larkspur Strings", "Lakeside Sculpture Park", 30.3900, -97.9000, 4),
]


async def seed_gigs(session: AsyncSession, profiles: Profiles) -> None:
    for band_name, place_name, lat, lng, day_offset in OUTDOOR_GIGS:
        gig = _build_gig(profiles.bands[band_name], build_instant(day_offset, "17:00"), "Free")
        gig.place_name, gig.lat, gig.lng = place_name, lat, lng
        session.add(gig)
    session.add_all(_build_venue_schedules(profiles, await _load_booked_days(session)))


def build_venue_gig(band: Band, venue: Venue, starts_at: datetime, price_note: str) -> Gig:
    gig = _build_gig(band, starts_at, price_note)
    gig.venue_id, gig.place_name, gig.lat, gig.lng = venue.id, venue.name, venue.lat, venue.lng
    return gig


def _build_gig(band: Band, starts_at: datetime, price_note: str) -> Gig:
    return Gig(
        band_id=band.id,
        time_zone=TIME_ZONE,
        starts_at=starts_at,
        style=band.styles[0],
        price_note=price_note,
        source=GigSource.BAND,
        state=GigState.DONE if has_ended(starts_at) else GigState.SCHEDULED,
    )


async def _load_booked_days(session: AsyncSession) -> set[tuple[UUID, int]]:
    """Return a band or venue id and a day offset for each existing gig and slot."""
    rows = await session.execute(
        union(
            select(Gig.band_id, Gig.starts_at),
            select(Gig.venue_id, Gig.starts_at),
            select(Slot.venue_id, Slot.starts_at),
            select(Application.band_id, Slot.starts_at).join(Application.slot),
        )
    )
    return {
        (profile_id, (convert_to_local_time(starts_at, TIME_ZONE).date() - get_local_date()).days)
        for profile_id, starts_at in rows
    }


def _build_venue_schedules(profiles: Profiles, booked_days: set[tuple[UUID, int]]) -> list[Gig]:
    """Rotate the bands of each venue's styles. No band or venue has two gigs in a day."""
    random = Random(0)
    gigs = []
    for venue_index, record in enumerate(read_records("venues.csv")):
        venue = profiles.venues[record["name"]]
        gig_counts: Counter[Band] = Counter()
        first_day_offset = venue_index % DAYS_BETWEEN_VENUE_GIGS
        day_offsets = range(first_day_offset, SCHEDULE_DAY_COUNT, DAYS_BETWEEN_VENUE_GIGS)
        for day_offset, style in zip(day_offsets, cycle(record["styles"].split("|"))):
            available_bands = [
                band
                for band in profiles.bands.values()
                if style in band.styles and (band.id, day_offset) not in booked_days
            ]
            if available_bands and (venue.id, day_offset) not in booked_days:
                random.shuffle(available_bands)
                band = min(available_bands, key=lambda candidate: gig_counts[candidate])
                gig_counts[band] += 1
                booked_days.add((band.id, day_offset))
                starts_at = build_instant(day_offset, random.choice(START_TIMES))
                gigs.append(build_venue_gig(band, venue, starts_at, random.choice(PRICE_NOTES)))
    return gigs
