from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from earshot.accounts.models import UserState
from earshot.checkins.models import CheckIn
from earshot.core.clock import get_current_time
from earshot.gigs.models import GigState
from tests.support.accounts import create_user
from tests.support.bands import create_band, create_track
from tests.support.clients import list_items
from tests.support.database import save_row
from tests.support.gigs import create_gig
from tests.support.moderation import create_block
from tests.support.places import AUSTIN


@pytest.fixture
def fetch_queue(user_client):
    return partial(list_items, user_client, "/radio/queue")


async def create_band_with_track(session, style="rock", *, owner=None, **band_overrides):
    band = await create_band(
        session, owner or await create_user(session), styles=[style], **band_overrides
    )
    await create_track(session, band)
    return band


def build_start_time(day_offset):
    return get_current_time() + timedelta(days=day_offset)


async def test_queue_is_empty_without_tracks(fetch_queue):
    assert await fetch_queue() == []


async def test_new_account_gets_playable_tracks(session, fetch_queue):
    await create_band_with_track(session)

    [track] = await fetch_queue()

    assert (track["bandName"], track["audioUrl"]) == ("Paper Lanterns", "/media/tracks/track.wav")


async def test_queue_ranks_by_preference_check_ins_and_nearby_gigs(session, user, fetch_queue):
    user.preferred_styles = ["jazz"]
    await create_band_with_track(session, "jazz")
    await create_band_with_track(session, "metal")
    await create_gig(session, await create_band_with_track(session, "folk"))
    indie_band = await create_band_with_track(session, "indie")
    past_gig = await create_gig(session, indie_band, starts_at=build_start_time(-7))
    await save_row(session, CheckIn(user_id=user.id, gig_id=past_gig.id, lat=0, lng=0))

    tracks = await fetch_queue(lat=AUSTIN.lat, lng=AUSTIN.lng)

    assert [(track["style"], track["reason"]) for track in tracks] == [
        ("jazz", "Because you like jazz"),
        ("indie", "Because you checked in at 1 indie gig"),
        ("folk", "Because they play near you soon"),
        ("metal", "Something new to try"),
    ]


@pytest.mark.parametrize(("lat_offset", "day_offset"), [(0.5, 3), (0, 15)])
async def test_distant_or_late_gig_is_not_a_reason(session, fetch_queue, lat_offset, day_offset):
    band = await create_band_with_track(session)
    await create_gig(
        session, band, lat=AUSTIN.lat + lat_offset, starts_at=build_start_time(day_offset)
    )

    [track] = await fetch_queue(lat=AUSTIN.lat, lng=AUSTIN.lng)

    assert track["reason"] == "Something new to try"


async def test_next_gig_is_the_earliest_scheduled_gig(session, fetch_queue):
    band = await create_band_with_track(session)
    await create_gig(session, band, starts_at=build_start_time(-1))
    await create_gig(session, band, starts_at=build_start_time(1), state=GigState.CANCELLED)
    await create_gig(session, band, starts_at=build_start_time(3))
    expected_gig = await create_gig(session, band, starts_at=build_start_time(2))

    [track] = await fetch_queue()

    assert track["nextGig"]["id"] == str(expected_gig.id)


async def test_queue_omits_recent_tracks(session, fetch_queue):
    for _ in range(3):
        await create_band_with_track(session)
    *recent_ids, unplayed_id = [track["id"] for track in await fetch_queue()]

    tracks = await fetch_queue(recentTrackId=recent_ids)

    assert [track["id"] for track in tracks] == [unplayed_id]


async def test_queue_omits_removed_band(session, fetch_queue):
    await create_band_with_track(session, removed_at=get_current_time())

    assert await fetch_queue() == []


async def test_queue_omits_band_of_suspended_owner(session, fetch_queue):
    owner = await create_user(session, state=UserState.SUSPENDED)
    await create_band_with_track(session, owner=owner)

    assert await fetch_queue() == []


async def test_queue_omits_blocked_band(session, user, fetch_queue):
    band = await create_band_with_track(session)
    await create_block(session, user.id, band)

    assert await fetch_queue() == []


async def test_queue_refuses_more_than_50_recent_tracks(user_client):
    response = await user_client.get(
        "/radio/queue", params={"recentTrackId": [str(uuid4()) for _ in range(51)]}
    )

    assert response.status_code == 422
