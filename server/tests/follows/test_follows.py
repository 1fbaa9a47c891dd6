import asyncio
from datetime import timedelta

from earshot.accounts.models import UserState
from earshot.core.clock import get_current_time
from tests.support.bands import create_band
from tests.support.responses import get_refusal
from tests.support.venues import create_venue


async def follow_band(client, band):
    return await client.post("/follows", json={"bandId": str(band.id)})


async def unfollow_band(client, band):
    return await client.delete(f"/follows/{band.id}")


async def get_status(client, band):
    status = (await client.get(f"/follows/{band.id}")).json()
    return status["isFollowing"], status["followerCount"]


async def test_follow_returns_the_new_follower_count(user_client, band):
    response = await follow_band(user_client, band)

    assert response.json() == {"bandId": str(band.id), "isFollowing": True, "followerCount": 1}


async def test_parallel_follows_by_one_user_count_once(user_client, band):
    responses = await asyncio.gather(*(follow_band(user_client, band) for _ in range(8)))

    assert {response.status_code for response in responses} == {201}
    assert await get_status(user_client, band) == (True, 1)


async def test_parallel_follows_by_different_users_all_count(create_client, user_client, band):
    followers = [await create_client() for _ in range(8)]

    await asyncio.gather(*(follow_band(follower, band) for follower in followers))

    assert await get_status(user_client, band) == (False, 8)


async def test_parallel_unfollows_subtract_once(user_client, unrelated_client, band):
    await follow_band(user_client, band)
    await follow_band(unrelated_client, band)

    await asyncio.gather(*(unfollow_band(user_client, band) for _ in range(8)))

    assert await get_status(user_client, band) == (False, 1)


async def test_count_matches_the_state_after_mixed_parallel_requests(user_client, band):
    actions = [follow_band, unfollow_band] * 5

    await asyncio.gather(*(action(user_client, band) for action in actions))

    assert await get_status(user_client, band) in [(True, 1), (False, 0)]


async def test_follower_is_notified_of_a_new_gig(session, user, user_client, unrelated_client):
    band = await create_band(session, user)
    venue = await create_venue(session, user)
    await follow_band(unrelated_client, band)

    body = {
        "bandId": str(band.id),
        "venueId": str(venue.id),
        "startsAtLocal": f"{(get_current_time() + timedelta(days=3)).date()}T21:00:00",
        "style": "rock",
    }
    gig = (await user_client.post("/gigs", json=body)).json()

    notifications = (await unrelated_client.get("/notifications")).json()["items"]
    assert [item["gigId"] for item in notifications] == [gig["id"]]


async def test_removed_band_cannot_be_followed(session, user, user_client):
    band = await create_band(session, user, removed_at=get_current_time())

    assert get_refusal(await follow_band(user_client, band)) == (404, "not_found")


async def test_list_starts_with_the_latest_follow_and_counts_all(session, user, user_client, band):
    await follow_band(user_client, band)
    await follow_band(user_client, await create_band(session, user, name="Night Ferry"))

    page = (await user_client.get("/follows", params={"limit": 1})).json()

    assert ([item["name"] for item in page["items"]], page["totalCount"]) == (["Night Ferry"], 2)


async def test_list_excludes_a_removed_band(session, user_client, band):
    await follow_band(user_client, band)
    band.removed_at = get_current_time()
    await session.commit()

    page = (await user_client.get("/follows")).json()

    assert (page["items"], page["totalCount"]) == ([], 0)


async def test_list_excludes_the_band_of_a_suspended_owner(session, user_client, band_owner, band):
    await follow_band(user_client, band)
    band_owner.state = UserState.SUSPENDED
    await session.commit()

    assert (await user_client.get("/follows")).json()["items"] == []
