import asyncio
from datetime import timedelta

from earshot.core.clock import get_current_time
from tests.support.accounts import create_auth_headers, create_user
from tests.support.factories import create_band, create_venue
from tests.support.responses import get_refusal


async def follow_band(client, headers, band):
    return await client.post("/follows", json={"bandId": str(band.id)}, headers=headers)


async def unfollow_band(client, headers, band):
    return await client.delete(f"/follows/{band.id}", headers=headers)


async def get_status(client, headers, band):
    status = (await client.get(f"/follows/{band.id}", headers=headers)).json()
    return status["isFollowing"], status["followerCount"]


async def test_follow_returns_the_new_follower_count(client, headers, band):
    response = await follow_band(client, headers, band)

    assert response.json() == {"bandId": str(band.id), "isFollowing": True, "followerCount": 1}


async def test_parallel_follows_by_one_user_count_once(client, headers, band):
    responses = await asyncio.gather(*(follow_band(client, headers, band) for _ in range(8)))

    assert {response.status_code for response in responses} == {201}
    assert await get_status(client, headers, band) == (True, 1)


async def test_parallel_follows_by_different_users_all_count(client, session, headers, band):
    followers = [await create_auth_headers(session, await create_user(session)) for _ in range(8)]

    await asyncio.gather(*(follow_band(client, follower, band) for follower in followers))

    assert await get_status(client, headers, band) == (False, 8)


async def test_parallel_unfollows_subtract_once(client, headers, other_headers, band):
    await follow_band(client, headers, band)
    await follow_band(client, other_headers, band)

    await asyncio.gather(*(unfollow_band(client, headers, band) for _ in range(8)))

    assert await get_status(client, headers, band) == (False, 1)


async def test_count_matches_the_state_after_mixed_parallel_requests(client, headers, band):
    actions = [follow_band, unfollow_band] * 5

    await asyncio.gather(*(action(client, headers, band) for action in actions))

    assert await get_status(client, headers, band) in [(True, 1), (False, 0)]


async def test_follower_is_notified_of_a_new_gig(client, session, user, headers, other_headers):
    band = await create_band(session, user)
    venue = await create_venue(session, user)
    await follow_band(client, other_headers, band)

    body = {
        "bandId": str(band.id),
        "venueId": str(venue.id),
        "startsAtLocal": f"{(get_current_time() + timedelta(days=3)).date()}T21:00:00",
        "style": "rock",
    }
    gig = (await client.post("/gigs", json=body, headers=headers)).json()

    notifications = (await client.get("/notifications", headers=other_headers)).json()["items"]
    assert [item["gigId"] for item in notifications] == [gig["id"]]


async def test_guest_cannot_follow(client, band):
    assert (await follow_band(client, {}, band)).status_code == 401


async def test_removed_band_cannot_be_followed(client, session, user, headers):
    band = await create_band(session, user, removed_at=get_current_time())

    assert get_refusal(await follow_band(client, headers, band)) == (404, "not_found")


async def test_list_starts_with_the_latest_follow_and_counts_all(
    client, session, user, headers, band
):
    await follow_band(client, headers, band)
    await follow_band(client, headers, await create_band(session, user, name="Night Ferry"))

    page = (await client.get("/follows", params={"limit": 1}, headers=headers)).json()

    assert ([item["name"] for item in page["items"]], page["totalCount"]) == (["Night Ferry"], 2)


async def test_list_excludes_a_removed_band(client, session, headers, band):
    await follow_band(client, headers, band)
    band.removed_at = get_current_time()
    await session.commit()

    page = (await client.get("/follows", headers=headers)).json()

    assert (page["items"], page["totalCount"]) == ([], 0)
