from datetime import UTC, datetime, timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.gigs.models import GigState
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.gigs import create_gig
from tests.support.responses import get_refusal


@pytest.fixture
async def band(session):
    return await create_band(session, await create_user(session), photo_key="photos/band.jpg")


async def list_gig_ids(client, path):
    return [gig["id"] for gig in (await client.get(path)).json()["items"]]


async def test_detail_names_the_band_and_the_venue(client, session, band, venue):
    gig = await create_gig(session, band, venue_id=venue.id)

    detail = (await client.get(f"/gigs/{gig.id}")).json()

    assert (detail["bandName"], detail["bandPhotoUrl"]) == (band.name, "/media/photos/band.jpg")
    assert (detail["venue"]["address"], detail["venueVerified"]) == (venue.address, True)


async def test_detail_carries_the_local_start_and_the_check_in_window(client, session, band):
    starts_at = datetime(2027, 7, 17, 19, tzinfo=UTC)
    gig = await create_gig(session, band, starts_at=starts_at, time_zone="Europe/Madrid")

    detail = (await client.get(f"/gigs/{gig.id}")).json()

    assert detail["startsAtLocal"] == "2027-07-17T21:00:00"
    assert detail["checkIn"]["opensAt"] == "2027-07-17T18:00:00Z"
    assert detail["checkIn"]["closesAt"] == "2027-07-17T23:00:00Z"


async def test_cancelled_gig_stays_readable(client, session, band):
    gig = await create_gig(session, band, state=GigState.CANCELLED)

    assert (await client.get(f"/gigs/{gig.id}")).json()["state"] == "cancelled"


async def test_removed_gig_is_absent(client, session, band):
    gig = await create_gig(session, band, removed_at=get_current_time())

    assert get_refusal(await client.get(f"/gigs/{gig.id}")) == (404, "not_found")


async def test_detail_omits_a_removed_venue(client, session, band, venue):
    venue.removed_at = get_current_time()
    gig = await create_gig(session, band, venue_id=venue.id)

    assert (await client.get(f"/gigs/{gig.id}")).json()["venue"] is None


async def test_band_list_holds_scheduled_gigs_until_they_end(client, session, band):
    now = get_current_time()
    future_gig = await create_gig(session, band)
    on_now_gig = await create_gig(session, band, starts_at=now - timedelta(hours=3))
    await create_gig(session, band, starts_at=now - timedelta(hours=5))
    await create_gig(session, band, state=GigState.CANCELLED)

    gig_ids = await list_gig_ids(client, f"/bands/{band.id}/gigs")

    assert gig_ids == [str(on_now_gig.id), str(future_gig.id)]


async def test_venue_list_holds_only_gigs_at_the_venue(client, session, band, venue):
    gig = await create_gig(session, band, venue_id=venue.id)
    await create_gig(session, band)

    assert await list_gig_ids(client, f"/venues/{venue.id}/gigs") == [str(gig.id)]
