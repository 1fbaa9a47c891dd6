from tests.support.bands import create_band
from tests.support.booking_requests import post_application_action, send_application
from tests.support.negotiations import create_booking
from tests.support.responses import get_refusal


async def test_deletion_keeps_the_owners_other_bands(app, session):
    booking = await create_booking(app, session)
    client = booking.band_actor.client
    await create_band(session, booking.band_actor.user, name="Night Ferry")

    await client.delete(f"/bands/{booking.band.id}")

    bands = (await client.get("/me/bands")).json()["items"]
    assert [band["name"] for band in bands] == ["Night Ferry"]


async def test_band_with_a_signed_agreement_cannot_be_deleted(signed_booking):
    response = await signed_booking.band_actor.client.delete(f"/bands/{signed_booking.band.id}")

    assert get_refusal(response) == (409, "band_booked")


async def test_deletion_closes_the_bands_threads(signed_booking):
    await signed_booking.band_actor.cancel_agreement()

    await signed_booking.band_actor.client.delete(f"/bands/{signed_booking.band.id}")

    assert "message" not in (await signed_booking.venue_actor.get_agreement())["allowedActions"]


async def test_deletion_erases_the_notifications_of_a_replaced_application(
    band_client, venue_client, slot, band, application
):
    await post_application_action(band_client, application, "withdraw")
    await send_application(band_client, slot, band)

    await band_client.delete(f"/bands/{band.id}")

    assert band.name not in (await venue_client.get("/notifications")).text
