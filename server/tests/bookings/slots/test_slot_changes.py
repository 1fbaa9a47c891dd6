from datetime import timedelta
from decimal import Decimal

import pytest

from earshot.bookings.models import SlotState
from earshot.bookings.slots.expiry import expire_slots
from earshot.core.clock import get_current_time
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.booking_requests import build_local_time
from tests.support.bookings import create_application, create_slot
from tests.support.notifications import list_notification_types
from tests.support.responses import get_refusal

FROZEN_CHANGES = [
    {"startsAtLocal": build_local_time(30)},
    {"feeOffered": "500.00"},
    {"cancelNoticeDays": 14},
    {"durationMinutes": 45},
]


@pytest.fixture
async def started_slot(session, venue):
    return await create_slot(session, venue, starts_at=get_current_time() - timedelta(minutes=1))


@pytest.mark.parametrize("change", FROZEN_CHANGES)
async def test_terms_can_change_before_the_first_application(venue_client, slot, change):
    response = await venue_client.patch(f"/slots/{slot.id}", json=change)

    assert change.items() <= response.json().items()


@pytest.mark.parametrize("change", FROZEN_CHANGES)
async def test_terms_are_frozen_by_an_application(venue_client, application, change):
    response = await venue_client.patch(f"/slots/{application.slot_id}", json=change)

    assert get_refusal(response) == (409, "slot_terms_frozen")


async def test_edit_that_repeats_the_terms_notifies_applicants(session, venue_client, application):
    change = {"feeOffered": "350", "note": "Load-in at six."}

    await venue_client.patch(f"/slots/{application.slot_id}", json=change)

    assert await list_notification_types(session, application.band_user_id) == ["slot_changed"]


async def test_slot_can_be_edited_after_its_deadline(session, venue_client, venue):
    slot = await create_slot(session, venue, apply_by=get_current_time() - timedelta(days=1))

    response = await venue_client.patch(f"/slots/{slot.id}", json={"priceNote": "Free"})

    assert response.json()["priceNote"] == "Free"


async def test_raised_fee_notifies_only_the_bands_that_newly_match(
    session, venue_client, slot, band
):
    new_band = await create_band(session, await create_user(session), min_fee=Decimal(500))

    for fee in ("500", "350", "500"):
        await venue_client.patch(f"/slots/{slot.id}", json={"feeOffered": fee})

    assert await list_notification_types(session, new_band.owner_id) == ["matching_offer"]
    assert await list_notification_types(session, band.owner_id) == []


async def test_added_style_notifies_a_band_that_newly_matches(session, venue_client, slot):
    new_band = await create_band(session, await create_user(session), styles=["latin"])

    await venue_client.patch(f"/slots/{slot.id}", json={"styles": [*slot.styles, "latin"]})

    assert await list_notification_types(session, new_band.owner_id) == ["matching_offer"]


async def test_withdrawal_closes_applications(session, venue_client, application):
    await venue_client.post(f"/slots/{application.slot_id}/withdraw")

    await session.refresh(application)
    assert (application.state, application.closure_reason) == ("withdrawn", "slot_withdrawn")


async def test_repeated_withdrawal_notifies_applicants_once(session, venue_client, application):
    for _ in range(2):
        (await venue_client.post(f"/slots/{application.slot_id}/withdraw")).raise_for_status()

    notification_types = await list_notification_types(session, application.band_user_id)
    assert notification_types == ["application_decision"]


async def test_filled_slot_cannot_be_withdrawn(session, venue_client, venue):
    slot = await create_slot(session, venue, state=SlotState.FILLED)

    response = await venue_client.post(f"/slots/{slot.id}/withdraw")

    assert get_refusal(response) == (409, "slot_filled")


async def test_started_slot_reads_as_expired_before_the_job_runs(venue_client, started_slot):
    slot = (await venue_client.get(f"/slots/{started_slot.id}")).json()

    assert (slot["state"], slot["allowedActions"]) == ("expired", ["duplicate"])


async def test_expiry_job_closes_only_started_slots(session, started_slot, slot, band):
    application = await create_application(session, started_slot, band)

    await expire_slots(session)

    assert (started_slot.state, slot.state) == ("expired", "open")
    assert application.closure_reason == "slot_expired"
