from datetime import timedelta

import pytest

from earshot.bookings.models import SlotState
from earshot.core.clock import get_current_time
from tests.support.bands import create_band
from tests.support.booking_requests import send_application
from tests.support.bookings import create_slot
from tests.support.moderation import create_block
from tests.support.notifications import list_notification_types
from tests.support.responses import get_refusal

TERM_NAMES = ("startsAtLocal", "durationMinutes", "feeOffered", "cancelNoticeDays")


async def test_application_takes_the_currency_of_the_slot(session, band_client, venue, band):
    slot = await create_slot(session, venue, currency="PLN")

    response = await send_application(band_client, slot, band, askingFee="275.5")

    application = response.json()
    assert (response.status_code, application["state"]) == (201, "sent")
    assert (application["askingFee"], application["currency"]) == ("275.50", "PLN")


async def test_application_notifies_the_venue(session, band_client, slot, band):
    await send_application(band_client, slot, band)

    assert await list_notification_types(session, slot.publisher_id) == ["new_application"]


@pytest.mark.parametrize(("changes", "expected_status"), [({}, 201), ({"feeOffered": "999"}, 409)])
async def test_application_needs_the_terms_that_the_band_saw(
    band_client, venue_client, slot, band, changes, expected_status
):
    seen_slot = (await band_client.get(f"/slots/{slot.id}")).json()
    terms = {name: seen_slot[name] for name in TERM_NAMES}
    await venue_client.patch(f"/slots/{slot.id}", json=changes)

    response = await send_application(band_client, slot, band, expectedTerms=terms)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("state", "expected_code"),
    [(SlotState.FILLED, "slot_filled"), (SlotState.WITHDRAWN, "slot_closed")],
)
async def test_closed_slot_refuses_applications(
    session, band_client, venue, band, state, expected_code
):
    slot = await create_slot(session, venue, state=state)

    assert get_refusal(await send_application(band_client, slot, band)) == (409, expected_code)


async def test_deadline_stops_applications(session, band_client, venue, band):
    slot = await create_slot(session, venue, apply_by=get_current_time() - timedelta(seconds=1))

    assert get_refusal(await send_application(band_client, slot, band)) == (409, "deadline_passed")


async def test_band_cannot_apply_to_its_owners_venue(session, venue_client, venue_owner, slot):
    band = await create_band(session, venue_owner)

    assert get_refusal(await send_application(venue_client, slot, band)) == (409, "own_venue")


async def test_block_stops_applications(session, band_client, slot, band):
    await create_block(session, slot.publisher_id, band)

    response = await send_application(band_client, slot, band)

    assert get_refusal(response) == (409, "offer_unavailable")
