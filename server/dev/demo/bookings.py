"""Seeds slots and applications."""

from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.scene import TIME_ZONE, Scene, build_instant
from earshot.bookings.models import Application, ApplicationState, Slot

SLOTS = [
    (
        "The Copper Heron",
        14,
        "21:00",
        ["indie", "rock"],
        450,
        [
            ("Static Orchard", 520, 100, ApplicationState.SENT),
            ("Paper Lanterns", 500, 77, ApplicationState.SHORTLISTED),
            ("Velvet Antler", 380, 75, ApplicationState.SENT),
            ("Night Ferry", 450, 50, ApplicationState.SENT),
        ],
    ),
    ("The Copper Heron", 20, "21:00", ["indie"], 450, []),
    (
        "The Copper Heron",
        23,
        "20:00",
        ["jazz", "soul"],
        500,
        [
            ("Marlowe Quartet", 500, 100, ApplicationState.SENT),
            ("Indigo Transit", 650, 75, ApplicationState.REJECTED),
            ("The Tuesday Standard", 400, 100, ApplicationState.WITHDRAWN),
        ],
    ),
    ("Lantern Yard", 22, "20:30", ["rock"], 350, []),
    ("Juniper Hall", 29, "20:00", ["indie", "folk"], 600, []),
    (
        "The Rusted Anchor",
        17,
        "21:00",
        ["rock"],
        400,
        [("Paper Lanterns", 400, 77, ApplicationState.SENT)],
    ),
]


async def seed_bookings(session: AsyncSession, scene: Scene) -> None:
    for venue_name, day_offset, start_time, styles, fee, applications in SLOTS:
        venue = scene.venues[venue_name]
        slot = Slot(
            venue_id=venue.id,
            publisher_id=venue.claimed_by,
            starts_at=build_instant(day_offset, start_time),
            time_zone=TIME_ZONE,
            styles=styles,
            fee_offered=Decimal(fee),
            currency=venue.currency,
            cancel_notice_days=7,
            apply_by=build_instant(day_offset - 9, "18:00"),
            price_note="$12 at the door",
        )
        slot.lat, slot.lng = venue.lat, venue.lng
        session.add(slot)
        await session.flush()
        for band_name, asking_fee, rider_match_pct, state in applications:
            band = scene.bands[band_name]
            session.add(
                Application(
                    slot_id=slot.id,
                    band_id=band.id,
                    band_user_id=band.owner_id,
                    venue_user_id=venue.claimed_by,
                    asking_fee=Decimal(asking_fee),
                    rider_match_pct=rider_match_pct,
                    state=state,
                )
            )
