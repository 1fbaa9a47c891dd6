import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.gigs.models import GigState
from tests.support.checkins import post_check_in
from tests.support.gigs import create_gig, create_started_gig
from tests.support.responses import get_refusal

ACCEPTED = (201, None)
OUTSIDE_RADIUS = (409, "outside_check_in_radius")
OUTSIDE_WINDOW = (409, "outside_check_in_window")
# Friday 22:30 in Austin.
FRIDAY_NIGHT_START = datetime(2030, 5, 18, 3, 30, tzinfo=UTC)


@pytest.fixture
async def gig(session, band):
    return await create_started_gig(session, band)


@pytest.fixture
def check_in_at_offset(create_client, session, user, band, time_machine):
    async def check_in(offset_from_start):
        gig = await create_gig(session, band, starts_at=FRIDAY_NIGHT_START)
        time_machine.move_to(FRIDAY_NIGHT_START + offset_from_start, tick=False)
        return await post_check_in(await create_client(user), gig)

    return check_in


async def get_points_and_count(client):
    user = (await client.get("/me")).json()
    return user["rankPoints"], user["checkInCount"]


@pytest.mark.parametrize(
    ("distance_meters", "expected"),
    [(0, ACCEPTED), (300, ACCEPTED), (300.01, OUTSIDE_RADIUS), (1000, OUTSIDE_RADIUS)],
)
async def test_radius_is_300_meters_inclusive(user_client, gig, distance_meters, expected):
    response = await post_check_in(user_client, gig, distance_meters)

    assert get_refusal(response) == expected


@pytest.mark.parametrize(
    ("distance_meters", "expected_text"),
    [(301, "310 m"), (995, "1 km"), (1000, "1 km"), (2140, "2.1 km"), (1_500_000, "1,500 km")],
)
async def test_radius_refusal_names_the_distance(user_client, gig, distance_meters, expected_text):
    response = await post_check_in(user_client, gig, distance_meters)

    assert response.json()["message"] == (
        f"You're {expected_text} from the venue. Check in when you're within 300 m."
    )


async def test_radius_spans_the_antimeridian(session, user_client, band):
    gig = await create_started_gig(session, band, lat=-16.8, lng=179.9995)

    body = {"gigId": str(gig.id), "lat": -16.8, "lng": -179.9995}
    response = await user_client.post("/checkins", json=body)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("offset_from_start", "expected"),
    [
        (-timedelta(hours=1, seconds=1), OUTSIDE_WINDOW),
        (-timedelta(hours=1), ACCEPTED),
        (timedelta(hours=4), ACCEPTED),
        (timedelta(hours=4, seconds=1), OUTSIDE_WINDOW),
        pytest.param(timedelta(hours=1, minutes=45), ACCEPTED, id="saturday-00:15"),
        pytest.param(timedelta(hours=4, minutes=1), OUTSIDE_WINDOW, id="saturday-02:31"),
    ],
)
async def test_window_is_inclusive(check_in_at_offset, offset_from_start, expected):
    response = await check_in_at_offset(offset_from_start)

    assert get_refusal(response) == expected


async def test_early_refusal_names_the_opening_in_venue_time(check_in_at_offset):
    response = await check_in_at_offset(-timedelta(hours=3))

    assert response.json()["message"] == "Check-in opens on Fri, May 17 at 9:30 PM."


async def test_guest_receives_the_check_in_terms(client, session, band):
    gig = await create_gig(session, band, starts_at=FRIDAY_NIGHT_START)

    response = await client.get(f"/gigs/{gig.id}")

    assert response.json()["checkIn"] == {
        "opensAt": "2030-05-18T02:30:00Z",
        "opensAtLocal": "2030-05-17T21:30:00",
        "closesAt": "2030-05-18T07:30:00Z",
        "closesAtLocal": "2030-05-18T02:30:00",
        "radiusMeters": 300,
        "points": 10,
    }


async def test_cancelled_gig_refuses_check_in(session, user_client, band):
    gig = await create_started_gig(session, band, state=GigState.CANCELLED)

    response = await post_check_in(user_client, gig)

    assert get_refusal(response) == (409, "gig_cancelled")


async def test_removed_gig_is_not_found(session, user_client, band):
    gig = await create_started_gig(session, band, removed_at=get_current_time())

    response = await post_check_in(user_client, gig)

    assert get_refusal(response) == (404, "not_found")


async def test_refused_check_in_adds_no_points(user_client, gig):
    await post_check_in(user_client, gig, distance_meters=1000)

    assert await get_points_and_count(user_client) == (0, 0)


async def test_parallel_check_ins_at_one_gig_add_points_once(user_client, gig):
    responses = await asyncio.gather(*(post_check_in(user_client, gig) for _ in range(8)))

    assert sorted(map(get_refusal, responses)) == [ACCEPTED] + [(409, "already_checked_in")] * 7
    assert await get_points_and_count(user_client) == (10, 1)


async def test_parallel_check_ins_at_different_gigs_all_count(session, user_client, band):
    gigs = [await create_started_gig(session, band) for _ in range(6)]

    await asyncio.gather(*(post_check_in(user_client, gig) for gig in gigs))

    assert await get_points_and_count(user_client) == (60, 6)


async def test_history_lists_the_latest_check_in_first(session, user_client, band, gig):
    later_gig = await create_started_gig(session, band)
    await post_check_in(user_client, gig)
    await post_check_in(user_client, later_gig)

    response = await user_client.get("/checkins")

    assert [item["gigId"] for item in response.json()["items"]] == [str(later_gig.id), str(gig.id)]


async def test_history_filters_by_gig(session, user_client, band, gig):
    await post_check_in(user_client, gig)
    await post_check_in(user_client, await create_started_gig(session, band))

    response = await user_client.get("/checkins", params={"gigId": str(gig.id)})

    assert [item["gigId"] for item in response.json()["items"]] == [str(gig.id)]


async def test_history_excludes_other_users(user_client, unrelated_client, gig):
    await post_check_in(unrelated_client, gig)

    response = await user_client.get("/checkins")

    assert response.json()["items"] == []
