from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from earshot.accounts.models import User, UserState
from earshot.bands.models import Band
from earshot.bookings.models import SlotState
from earshot.core.clock import get_current_time
from earshot.notifications.models import Notification
from tests.support.bands import create_band
from tests.support.booking_requests import list_offers, publish_slot
from tests.support.bookings import create_slot
from tests.support.database import insert_rows, record_statements
from tests.support.moderation import create_block
from tests.support.notifications import list_notifications
from tests.support.places import AUSTIN

# The default band's radius is 50 km, and 0.45 degrees of latitude is 50.04 km.
INSIDE_RADIUS = {"home_lat": AUSTIN.lat + 0.449}
OUTSIDE_RADIUS = {"home_lat": AUSTIN.lat + 0.45}


@pytest.fixture
def measure_matching(session, venue, venue_client, band_client):
    async def publish_and_count(band):
        """Publish a 350 USD indie slot, and return `(match, offer, notification)` counts."""
        (await publish_slot(venue_client, venue)).raise_for_status()
        response = await venue_client.get(f"/venues/{venue.id}/match-count?style=indie")
        return (
            response.json()["bandCount"],
            len(await list_offers(band_client, band)),
            len(await list_notifications(session, band.owner_id)),
        )

    return publish_and_count


@pytest.mark.parametrize(
    ("band_fields", "expected_counts"),
    [
        pytest.param({"min_fee": Decimal("350.00")}, (1, 1, 1), id="fee_at_minimum"),
        pytest.param({"min_fee": Decimal("350.01")}, (1, 0, 0), id="fee_below_minimum"),
        pytest.param({"currency": "EUR", "min_fee": Decimal(900)}, (1, 1, 0), id="other_currency"),
        pytest.param({"styles": ["jazz"]}, (0, 0, 0), id="no_shared_style"),
        pytest.param(INSIDE_RADIUS, (1, 1, 1), id="inside_radius"),
        pytest.param(OUTSIDE_RADIUS, (0, 0, 0), id="outside_radius"),
    ],
)
async def test_match_count_inbox_and_notification_follow_the_band_settings(
    session, measure_matching, band_owner, band_fields, expected_counts
):
    band = await create_band(session, band_owner, **band_fields)

    assert await measure_matching(band) == expected_counts


async def test_disabled_band_role_stops_offers(session, measure_matching, band_owner, band):
    band_owner.roles = ["audience"]
    await session.commit()

    assert await measure_matching(band) == (0, 0, 0)


async def test_block_stops_offers(session, measure_matching, venue, band):
    await create_block(session, band.owner_id, venue)

    assert await measure_matching(band) == (0, 0, 0)


@pytest.mark.parametrize(
    ("state", "expected_count"),
    [(SlotState.NEGOTIATING, 1), (SlotState.FILLED, 0), (SlotState.WITHDRAWN, 0)],
)
async def test_only_unfilled_slots_are_offered(
    session, band_client, venue, band, state, expected_count
):
    await create_slot(session, venue, state=state)

    assert len(await list_offers(band_client, band)) == expected_count


async def test_offer_ends_at_the_deadline(session, band_client, venue, band):
    await create_slot(session, venue, apply_by=get_current_time() - timedelta(seconds=1))

    assert await list_offers(band_client, band) == []


@pytest.mark.parametrize(
    ("attribute", "value"), [("roles", ["audience"]), ("state", UserState.SUSPENDED)]
)
async def test_slots_of_an_inactive_publisher_are_not_offered(
    session, band_client, venue_owner, slot, band, attribute, value
):
    setattr(venue_owner, attribute, value)
    await session.commit()

    assert await list_offers(band_client, band) == []


async def test_publishing_to_5000_bands_takes_as_many_queries_as_to_one(
    app, session, venue_client, venue, band
):
    with record_statements(app.state.database) as baseline_statements:
        await publish_slot(venue_client, venue)
    owner_ids = await insert_rows(
        session, User, [{"display_name": "Owner", "roles": ["band"]}] * 4999
    )
    column_names = ("name", "town", "styles", "home_lat", "home_lng", "radius_km", "min_fee")
    fields = {name: getattr(band, name) for name in column_names} | {"currency": "USD"}
    await insert_rows(session, Band, [fields | {"owner_id": item} for item in owner_ids])

    with record_statements(app.state.database) as statements:
        response = await publish_slot(venue_client, venue)

    notification_count = select(func.count()).where(Notification.slot_id == response.json()["id"])
    assert await session.scalar(notification_count) == 5000
    assert len(statements) == len(baseline_statements)
