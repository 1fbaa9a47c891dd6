from tests.support.accounts import create_token
from tests.support.gigs import create_gig
from tests.support.responses import get_refusal
from tests.support.sockets import receive_closure


async def list_suspensions(moderator_client):
    return (await moderator_client.get("/moderation/suspensions")).json()["items"]


async def test_suspension_revokes_tokens(band_client, apply_actions, band):
    await apply_actions("band", band.id, "suspend")

    assert get_refusal(await band_client.get("/me")) == (401, "unauthenticated")


async def test_suspension_closes_sockets(server, session, apply_actions, band_owner, band):
    socket = await server.open_authenticated_socket(await create_token(session, band_owner))

    await apply_actions("band", band.id, "suspend")

    _close_code, error_code = await receive_closure(socket)

    assert error_code == "unauthenticated"


async def test_suspension_cancels_own_listings(session, client, apply_actions, band):
    gig = await create_gig(session, band)

    await apply_actions("band", band.id, "suspend")

    assert (await client.get(f"/gigs/{gig.id}")).json()["state"] == "cancelled"


async def test_suspension_withdraws_applications(apply_actions, negotiation):
    await apply_actions("band", negotiation.band.id, "suspend")

    assert (await negotiation.venue_actor.get_application())["closureReason"] == "withdrawn_by_band"


async def test_suspension_withdraws_slots(apply_actions, negotiation):
    await apply_actions("venue", negotiation.venue.id, "suspend")

    assert (await negotiation.band_actor.get_application())["closureReason"] == "slot_withdrawn"


async def test_suspension_keeps_signed_agreements(apply_actions, signed_booking):
    await apply_actions("band", signed_booking.band.id, "suspend")

    assert (await signed_booking.venue_actor.get_agreement())["state"] == "active"


async def test_suspension_is_listed_with_its_reason(
    moderator_client, apply_actions, band_owner, band
):
    await apply_actions("band", band.id, "suspend")

    [suspension] = await list_suspensions(moderator_client)

    assert (suspension["user"]["email"], suspension["reason"]) == (band_owner.email, "spam")


async def test_lifting_restores_the_account(
    create_client, moderator_client, apply_actions, band_owner, band
):
    await apply_actions("band", band.id, "suspend")

    await moderator_client.delete(f"/moderation/suspensions/{band_owner.id}")

    new_client = await create_client(band_owner)
    assert (await new_client.get(f"/me/bands/{band.id}")).status_code == 200
    assert await list_suspensions(moderator_client) == []


async def test_lifting_cannot_restore_a_deleted_account(moderator_client, band_client, band_owner):
    await band_client.delete("/me")

    response = await moderator_client.delete(f"/moderation/suspensions/{band_owner.id}")

    assert get_refusal(response) == (404, "not_found")
