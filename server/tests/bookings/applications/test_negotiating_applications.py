from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.booking_requests import list_offers, post_application_action
from tests.support.bookings import create_application, create_slot
from tests.support.clients import list_items, list_items_by_page


async def count_unanswered(client):
    return len(await list_items(client, "/applications", unansweredOnly=True))


async def test_rejection_cancels_the_pending_agreement(negotiation):
    response = await negotiation.venue_actor.post_action("reject")

    agreement = response.json()["agreement"]
    assert (agreement["state"], agreement["cancelledBy"]) == ("cancelled", None)


async def test_closing_the_last_negotiation_returns_the_slot_to_open(negotiation):
    response = await negotiation.band_actor.post_action("withdraw")

    assert response.json()["slot"]["state"] == "open"


async def test_slot_stays_negotiating_while_another_negotiation_runs(
    session, venue_client, slot, negotiation
):
    other_band = await create_band(session, await create_user(session))
    other_application = await create_application(session, slot, other_band)
    await post_application_action(venue_client, other_application, "negotiate")

    response = await negotiation.venue_actor.post_action("reject")

    assert response.json()["slot"]["state"] == "negotiating"


async def test_proposal_needs_an_answer_only_from_the_party_that_has_not_signed(
    venue_client, band_client, negotiation
):
    await negotiation.venue_actor.sign_agreement()

    assert (await count_unanswered(venue_client), await count_unanswered(band_client)) == (0, 1)


async def test_unread_message_needs_an_answer(venue_client, negotiation):
    await negotiation.venue_actor.sign_agreement()

    await negotiation.band_actor.send_message("Hello")

    assert await count_unanswered(venue_client) == 1


async def test_unanswered_application_is_listed_before_a_newer_one(
    session, band_client, venue, band, negotiation
):
    await create_application(session, await create_slot(session, venue), band)

    items = await list_items_by_page(band_client, "/applications", page_size=1)

    assert [item["state"] for item in items] == ["negotiating", "sent"]


async def test_date_reopened_after_a_cancellation_is_offered_to_an_earlier_applicant(
    session, create_client, venue_client, slot, negotiation
):
    other_owner = await create_user(session)
    other_band = await create_band(session, other_owner)
    await create_application(session, slot, other_band)
    await negotiation.sign_by_both_parties()
    await negotiation.band_actor.cancel_agreement()

    copy = (await venue_client.post(f"/slots/{slot.id}/reopen")).json()

    [offer] = await list_offers(await create_client(other_owner), other_band)
    assert offer["slot"]["id"] == copy["id"]
