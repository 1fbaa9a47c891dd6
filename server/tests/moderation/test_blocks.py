import asyncio

import pytest

from earshot.bookings.negotiations.errors import PartyUnavailableError
from tests.support.moderation import post_block
from tests.support.responses import get_refusal
from tests.support.venues import create_venue, create_verified_venue


async def list_block_labels(client):
    return [block["label"] for block in (await client.get("/blocks")).json()["items"]]


async def get_block(client, target_type, target):
    params = {"targetType": target_type, "targetId": str(target.id)}
    return (await client.get("/blocks/status", params=params)).json()["block"]


async def test_block_response_has_no_user_id(user_client, band):
    response = await post_block(user_client, "band", band)

    assert response.json()["label"] == band.name
    assert str(band.owner_id) not in response.text


async def test_parallel_blocks_of_one_profile_create_one_block(user_client, band):
    await asyncio.gather(*(post_block(user_client, "band", band) for _ in range(3)))

    assert await list_block_labels(user_client) == [band.name]


async def test_profiles_of_one_owner_are_listed_separately(session, user_client, band_owner, band):
    venue = await create_verified_venue(session, band_owner)

    await post_block(user_client, "band", band)
    await post_block(user_client, "venue", venue)

    assert await list_block_labels(user_client) == [venue.name, band.name]


async def test_status_hides_that_another_profile_has_the_same_owner(
    session, user_client, band_owner, band
):
    venue = await create_verified_venue(session, band_owner)

    await post_block(user_client, "band", band)

    assert await get_block(user_client, "venue", venue) is None


async def test_block_from_a_thread_shows_on_the_profile(negotiation):
    client = negotiation.band_actor.client

    block = (await post_block(client, "application", negotiation.application)).json()

    assert await get_block(client, "venue", negotiation.venue) == block


async def test_block_stops_messages(negotiation):
    await post_block(negotiation.venue_actor.client, "application", negotiation.application)

    with pytest.raises(PartyUnavailableError):
        await negotiation.band_actor.send_message("Hello?")


async def test_unblock_restores_messages(negotiation):
    client = negotiation.venue_actor.client
    block = (await post_block(client, "band", negotiation.band)).json()

    await client.delete(f"/blocks/{block['id']}")

    assert (await negotiation.band_actor.send_message("Hello")).body == "Hello"


async def test_blocker_is_notified_of_a_cancellation(signed_booking):
    await post_block(signed_booking.venue_actor.client, "band", signed_booking.band)

    await signed_booking.band_actor.cancel_agreement()

    assert len(await signed_booking.venue_actor.list_notifications("agreement_cancelled")) == 1


async def test_block_of_own_band_is_refused(band_client, band):
    assert get_refusal(await post_block(band_client, "band", band)) == (409, "own_profile")


async def test_block_of_unclaimed_venue_is_refused(session, user_client, band_owner):
    response = await post_block(user_client, "venue", await create_venue(session, band_owner))

    assert get_refusal(response) == (409, "venue_unclaimed")


async def test_block_from_another_users_thread_is_refused(user_client, negotiation):
    response = await post_block(user_client, "application", negotiation.application)

    assert get_refusal(response) == (404, "not_found")


async def test_blocked_user_cannot_delete_the_block(user_client, band_client, band):
    block = (await post_block(user_client, "band", band)).json()

    assert get_refusal(await band_client.delete(f"/blocks/{block['id']}")) == (404, "not_found")
