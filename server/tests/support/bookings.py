"""Inserts slots and applications directly, without the API."""

from datetime import timedelta
from decimal import Decimal

from earshot.bookings.models import Application, Slot
from earshot.core.clock import get_current_time
from tests.support.database import save_row


async def create_slot(session, venue, **overrides):
    # An evening in Austin, which no clock change skips or repeats.
    default_start = get_current_time().replace(hour=2, second=0, microsecond=0) + timedelta(days=21)
    starts_at = overrides.get("starts_at", default_start)
    defaults = {
        "venue_id": venue.id,
        "publisher_id": venue.claimed_by,
        "starts_at": starts_at,
        "time_zone": venue.time_zone,
        "styles": ["indie"],
        "fee_offered": Decimal("350.00"),
        "currency": venue.currency,
        "cancel_notice_days": 7,
        "apply_by": starts_at - timedelta(days=1),
    }
    return await save_row(session, Slot(**defaults | overrides))


async def create_application(session, slot, band, **overrides):
    defaults = {
        "slot_id": slot.id,
        "band_id": band.id,
        "band_user_id": band.owner_id,
        "venue_user_id": slot.publisher_id,
        "asking_fee": Decimal("400.00"),
        "rider_match_pct": 100,
    }
    return await save_row(session, Application(**defaults | overrides))
