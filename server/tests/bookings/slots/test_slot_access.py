from datetime import timedelta

from earshot.bookings.models import ApplicationState, SlotState
from earshot.core.clock import get_current_time
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.bookings import create_application, create_slot
from tests.support.clients import list_items
from tests.support.negotiations import create_negotiation


async def test_list_counts_applications_and_those_that_need_an_answer(
    session, venue_client, slot, application
):
    other_band = await create_band(session, await create_user(session))
    await create_application(session, slot, other_band, state=ApplicationState.SHORTLISTED)

    [item] = await list_items(venue_client, f"/venues/{slot.venue_id}/slots")

    assert (item["applicationCount"], item["unansweredCount"]) == (2, 1)


async def test_list_names_the_booked_band(session, venue_client, venue, band):
    slot = await create_slot(session, venue, state=SlotState.FILLED)
    await create_application(session, slot, band, state=ApplicationState.ACCEPTED)

    [item] = await list_items(venue_client, f"/venues/{venue.id}/slots")

    assert item["bookedBandName"] == band.name


async def test_filled_slot_has_the_signed_fee(app, session):
    booking = await create_negotiation(app, session)
    await booking.band_actor.send_counter_proposal(fee="475.00")
    await booking.sign_by_both_parties()

    response = await booking.venue_actor.client.get(f"/slots/{booking.slot.id}")

    assert response.json()["bookedFee"] == "475.00"


async def test_past_slots_are_listed_apart(session, venue_client, venue, slot):
    past_slot = await create_slot(session, venue, starts_at=get_current_time() - timedelta(days=1))

    items = await list_items(venue_client, f"/venues/{venue.id}/slots", period="past")

    assert [item["id"] for item in items] == [str(past_slot.id)]


async def test_band_in_reach_reads_a_slot_without_its_counts(band_client, band, slot):
    item = (await band_client.get(f"/slots/{slot.id}")).json()

    assert (item["feeOffered"], item["applicationCount"]) == ("350.00", None)


async def test_next_owner_of_a_venue_inherits_no_slot(session, create_client, venue, slot):
    next_owner = await create_user(session)
    venue.claimed_by = next_owner.id
    await session.commit()

    assert await list_items(await create_client(next_owner), f"/venues/{venue.id}/slots") == []
