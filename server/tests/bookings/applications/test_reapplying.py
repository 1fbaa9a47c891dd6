from earshot.bookings.applications.responses import build_application_response
from earshot.bookings.applications.service import REAPPLICATION_LIMIT
from earshot.bookings.queries import get_application
from tests.support.booking_requests import list_offers, post_application_action, send_application
from tests.support.clients import list_items
from tests.support.rate_limits import record_uses
from tests.support.responses import get_refusal


async def test_withdrawal_returns_the_slot_to_the_offers(band_client, band, application):
    await post_application_action(band_client, application, "withdraw")

    offers = await list_offers(band_client, band)

    assert [offer["slot"]["id"] for offer in offers] == [str(application.slot_id)]


async def test_new_application_replaces_the_withdrawn_one(
    band_client, venue_client, slot, band, application
):
    await post_application_action(band_client, application, "withdraw")

    await send_application(band_client, slot, band, askingFee="320")

    rows = await list_items(venue_client, f"/slots/{slot.id}/applications")
    assert [(row["state"], row["askingFee"]) for row in rows] == [("sent", "320.00")]


async def test_withdrawal_from_a_negotiation_is_final(
    band_client, venue_client, slot, band, application
):
    await post_application_action(venue_client, application, "negotiate")
    await post_application_action(band_client, application, "withdraw")

    assert get_refusal(await send_application(band_client, slot, band)) == (409, "already_applied")


async def test_rejection_is_final(band_client, venue_client, slot, band, application):
    await post_application_action(venue_client, application, "reject")

    assert get_refusal(await send_application(band_client, slot, band)) == (409, "already_applied")


async def test_reapplications_are_rate_limited(session, band_client, slot, band, application):
    await record_uses(session, REAPPLICATION_LIMIT, band.id, REAPPLICATION_LIMIT.max_count)
    await post_application_action(band_client, application, "withdraw")

    response = await send_application(band_client, slot, band)

    assert response.status_code == 429


async def test_application_that_was_marked_as_read_can_be_replaced(
    band_client, slot, band, application
):
    await band_client.post(f"/applications/{application.id}/read", json={"sequenceNumber": 0})
    await post_application_action(band_client, application, "withdraw")

    assert (await send_application(band_client, slot, band)).status_code == 201


async def test_read_that_overlaps_a_reapplication_returns_the_replaced_application(
    session, band_client, slot, band, application
):
    await post_application_action(band_client, application, "withdraw")
    loaded_application = await get_application(session, application.id, band.owner_id)
    (await send_application(band_client, slot, band)).raise_for_status()

    response = await build_application_response(session, loaded_application, band.owner_id)

    assert (response.id, response.agreement) == (application.id, None)
