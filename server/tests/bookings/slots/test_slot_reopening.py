from datetime import timedelta

import pytest

from earshot.bookings.models import ApplicationState, ClosureReason, SlotState
from earshot.core.clock import get_current_time
from tests.support.booking_requests import list_offers
from tests.support.bookings import create_application, create_slot
from tests.support.clients import list_items
from tests.support.notifications import list_notification_types
from tests.support.responses import get_refusal


@pytest.fixture
async def withdrawn_slot(session, venue):
    return await create_slot(session, venue, state=SlotState.WITHDRAWN)


async def test_repeated_reopening_publishes_one_copy(venue_client, venue, withdrawn_slot):
    for _ in range(2):
        (await venue_client.post(f"/slots/{withdrawn_slot.id}/reopen")).raise_for_status()

    slots = await list_items(venue_client, f"/venues/{venue.id}/slots")
    assert sorted(slot["state"] for slot in slots) == ["open", "withdrawn"]
    assert slots[0]["startsAt"] == slots[1]["startsAt"]


async def test_date_reopened_hours_ahead_takes_applications_until_its_start(
    session, venue_client, venue
):
    starts_at = get_current_time() + timedelta(hours=5)
    slot = await create_slot(session, venue, state=SlotState.WITHDRAWN, starts_at=starts_at)

    copy = (await venue_client.post(f"/slots/{slot.id}/reopen")).json()

    assert copy["applyBy"] == copy["startsAt"]


@pytest.mark.parametrize(
    ("state", "closure_reason", "expected_types"),
    [
        (ApplicationState.REJECTED, ClosureReason.SLOT_FILLED, ["slot_reopened"]),
        (ApplicationState.WITHDRAWN, ClosureReason.WITHDRAWN_BY_BAND, []),
        (ApplicationState.ACCEPTED, None, []),
    ],
)
async def test_reopening_notifies_unsuccessful_applicants(
    session, venue_client, withdrawn_slot, band, state, closure_reason, expected_types
):
    await create_application(
        session, withdrawn_slot, band, state=state, closure_reason=closure_reason
    )

    (await venue_client.post(f"/slots/{withdrawn_slot.id}/reopen")).raise_for_status()

    assert await list_notification_types(session, band.owner_id) == expected_types


async def test_reopening_offers_the_date_to_other_bands(
    session, venue_client, withdrawn_slot, band
):
    await venue_client.post(f"/slots/{withdrawn_slot.id}/reopen")

    assert await list_notification_types(session, band.owner_id) == ["matching_offer"]


async def test_open_slot_cannot_be_reopened(venue_client, slot):
    response = await venue_client.post(f"/slots/{slot.id}/reopen")

    assert get_refusal(response) == (409, "slot_not_reopenable")


async def test_date_reopened_with_the_venue_role_off_is_offered(
    venue_client, band_client, withdrawn_slot, band
):
    await venue_client.patch("/me", json={"roles": []})

    await venue_client.post(f"/slots/{withdrawn_slot.id}/reopen")

    assert len(await list_offers(band_client, band)) == 1
