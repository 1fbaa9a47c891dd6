from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.gigs import create_gig
from tests.support.responses import get_refusal
from tests.support.venues import create_claim, create_venue, create_verified_venue


async def test_deleted_venue_leaves_its_creators_list(session, user, user_client):
    venue = await create_venue(session, user)

    await user_client.delete(f"/venues/{venue.id}")

    assert (await user_client.get("/me/venues")).json()["items"] == []


async def test_verified_venue_cannot_be_deleted(session, user, user_client):
    venue = await create_verified_venue(session, user)

    assert get_refusal(await user_client.delete(f"/venues/{venue.id}")) == (409, "venue_in_use")


async def test_venue_with_a_pending_claim_cannot_be_deleted(session, user, user_client):
    venue = await create_venue(session, user)
    await create_claim(session, venue, await create_user(session))

    assert get_refusal(await user_client.delete(f"/venues/{venue.id}")) == (409, "venue_in_use")


async def test_venue_with_a_gig_cannot_be_deleted(session, user, user_client):
    venue = await create_venue(session, user)
    await create_gig(session, await create_band(session, user), venue_id=venue.id)

    assert get_refusal(await user_client.delete(f"/venues/{venue.id}")) == (409, "venue_in_use")
