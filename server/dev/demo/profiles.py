"""Seeds the accounts, venues and bands."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.content import Record, build_demo_id, read_logins, read_records
from dev.demo.dates import TIME_ZONE, build_instant
from dev.demo.equipment import GEAR_LISTS, build_rider_items
from earshot.accounts.models import Role, User
from earshot.bands.models import Band
from earshot.core.geography import Point
from earshot.venues.models import Venue

DOWNTOWN = Point(30.2672, -97.7431)
CREATION_DAY_OFFSET = -120
FAN_NAME = "Noor Vale"


@dataclass(frozen=True)
class Profiles:
    """Each dictionary is keyed by name."""

    users: dict[str, User]
    venues: dict[str, Venue]
    bands: dict[str, Band]


async def seed_profiles(session: AsyncSession) -> Profiles:
    venue_records, band_records = read_records("venues.csv"), read_records("bands.csv")
    users = {
        **{row["manager"]: build_user(row["manager"], Role.VENUE) for row in venue_records},
        **{row["owner"]: build_user(row["owner"], Role.BAND) for row in band_records},
        **{
            login["displayName"]: build_user(login["displayName"], login["role"], login["email"])
            for login in read_logins()
        },
    }
    session.add_all(users.values())
    await session.flush()

    venues = {row["name"]: _build_venue(row, users[row["manager"]]) for row in venue_records}
    bands = {row["name"]: _build_band(row, users[row["owner"]]) for row in band_records}
    session.add_all([*venues.values(), *bands.values()])
    await session.flush()
    return Profiles(users, venues, bands)


def build_user(display_name: str, role: str, email: str | None = None) -> User:
    return User(
        id=build_demo_id(display_name),
        email=email or f"{display_name.lower().replace(' ', '.')}@example.com",
        display_name=display_name,
        birth_date=date(1994, 6, 15),
        roles=sorted({Role.AUDIENCE, role}),
        created_at=build_instant(CREATION_DAY_OFFSET),
    )


def _build_venue(record: Record, manager: User) -> Venue:
    is_verified = record["verified"] == "true"
    return Venue(
        id=build_demo_id(record["name"]),
        name=record["name"],
        address=record["address"],
        town=record["town"],
        lat=float(record["lat"]),
        lng=float(record["lng"]),
        time_zone=TIME_ZONE,
        capacity=int(record["capacity"]),
        currency="USD",
        gear=GEAR_LISTS[record["gear"]],
        created_by=manager.id,
        claimed_by=manager.id if is_verified else None,
        verified=is_verified,
        created_at=build_instant(CREATION_DAY_OFFSET),
    )


def _build_band(record: Record, owner: User) -> Band:
    return Band(
        id=build_demo_id(record["name"]),
        owner_id=owner.id,
        name=record["name"],
        town="Austin",
        styles=record["styles"].split("|"),
        biography=record["biography"],
        home_lat=DOWNTOWN.lat,
        home_lng=DOWNTOWN.lng,
        radius_km=50,
        min_fee=Decimal(record["min_fee"]),
        currency="USD",
        follower_count=int(record["follower_count"]),
        rider_items=build_rider_items(record["rider"]),
        created_at=build_instant(CREATION_DAY_OFFSET),
    )
