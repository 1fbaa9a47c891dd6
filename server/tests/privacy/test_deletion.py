from datetime import timedelta

from tests.support.accounts import create_token, create_user, sign_up
from tests.support.bands import create_band
from tests.support.gigs import create_gig
from tests.support.responses import get_refusal
from tests.support.sockets import receive_closure
from tests.support.venues import create_venue


async def test_deletion_revokes_the_tokens_of_other_devices(create_client, session):
    user = await create_user(session)
    phone_client = await create_client(user)
    tablet_client = await create_client(user)

    await phone_client.delete("/me")

    assert get_refusal(await tablet_client.get("/me")) == (401, "unauthenticated")


async def test_deletion_closes_sockets(server, session):
    token = await create_token(session, await create_user(session))
    socket = await server.open_authenticated_socket(token)

    await server.http.delete("/me", headers={"Authorization": f"Bearer {token}"})

    _close_code, error_code = await receive_closure(socket)

    assert error_code == "unauthenticated"


async def test_email_can_sign_up_again_at_once(client, mailer):
    first = (await sign_up(client, mailer, "noor@example.com")).json()
    await client.delete("/me", headers={"Authorization": f"Bearer {first['token']}"})

    second = (await sign_up(client, mailer, "noor@example.com")).json()

    assert second["user"]["id"] != first["user"]["id"]


async def test_other_party_keeps_an_anonymised_agreement(signed_booking):
    await signed_booking.band_actor.client.delete("/me")

    agreement = await signed_booking.venue_actor.get_agreement()
    assert (agreement["state"], agreement["fee"]) == ("cancelled", "400.00")
    assert agreement["band"]["name"] == "Deleted band"


async def test_other_party_is_notified_of_the_cancellation(signed_booking):
    await signed_booking.venue_actor.client.delete("/me")

    assert len(await signed_booking.band_actor.list_notifications("agreement_cancelled")) == 1


async def test_agreement_of_a_started_gig_is_not_cancelled(time_machine, signed_booking):
    time_machine.move_to(signed_booking.slot.starts_at + timedelta(hours=2))

    (await signed_booking.venue_actor.client.delete("/me")).raise_for_status()

    assert (await signed_booking.band_actor.get_agreement())["state"] == "active"


async def test_planner_is_notified_of_a_cancelled_listing(create_client, user_client, session):
    owner = await create_user(session)
    gig = await create_gig(session, await create_band(session, owner))
    await user_client.post("/plans", json={"gigId": str(gig.id)})

    await (await create_client(owner)).delete("/me")

    [notification] = (await user_client.get("/notifications")).json()["items"]
    [plan] = (await user_client.get("/plans")).json()["items"]
    assert (notification["type"], plan["gig"]["state"]) == ("gig_cancelled", "cancelled")


async def test_earlier_cancellation_stays_in_the_other_partys_inbox(signed_booking):
    await signed_booking.band_actor.cancel_agreement()

    await signed_booking.band_actor.client.delete("/me")

    [notification] = await signed_booking.venue_actor.list_notifications("agreement_cancelled")
    assert notification["title"] == "A gig was cancelled"


async def test_band_deletion_returns_the_negotiated_slot_to_open(negotiation):
    await negotiation.band_actor.client.delete("/me")

    application = await negotiation.venue_actor.get_application()
    assert (application["state"], application["slot"]["state"]) == ("withdrawn", "open")


async def test_venue_owner_deletion_withdraws_open_slots(negotiation):
    await negotiation.venue_actor.client.delete("/me")

    assert (await negotiation.band_actor.get_application())["closureReason"] == "slot_withdrawn"


async def test_deletion_releases_the_venue_without_its_reliability_mark(client, signed_booking):
    await signed_booking.venue_actor.client.delete("/me")

    venue = (await client.get(f"/venues/{signed_booking.venue.id}")).json()
    assert (venue["verified"], venue["agreementCount"]) == (False, 0)


async def test_creator_deletion_keeps_another_owners_verification(create_client, session, client):
    creator, owner = await create_user(session), await create_user(session)
    venue = await create_venue(session, creator, claimed_by=owner.id, verified=True)

    await (await create_client(creator)).delete("/me")

    assert (await client.get(f"/venues/{venue.id}")).json()["verified"]


async def test_deletion_lowers_the_follower_count(user_client, session, client):
    band = await create_band(session, await create_user(session), follower_count=4)
    (await user_client.post("/follows", json={"bandId": str(band.id)})).raise_for_status()

    await user_client.delete("/me")

    assert (await client.get(f"/bands/{band.id}")).json()["followerCount"] == 4
