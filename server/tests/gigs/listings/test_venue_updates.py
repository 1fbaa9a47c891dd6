from datetime import UTC, datetime

import pytest

from earshot.gigs.models import GigSource
from tests.support.gigs import create_gig, create_planner
from tests.support.notifications import list_recipient_ids
from tests.support.places import AUSTIN

# 21:00 on July 17 in Austin.
UPCOMING_START = datetime(2027, 7, 18, 2, tzinfo=UTC)


@pytest.fixture
def update_venue(venue, venue_client):
    return lambda **body: venue_client.patch(f"/venues/{venue.id}", json=body)


@pytest.fixture
async def gig(session, band, venue):
    return await create_gig(session, band, venue_id=venue.id, starts_at=UPCOMING_START)


async def get_gig(client, gig):
    return (await client.get(f"/gigs/{gig.id}")).json()


async def test_rename_applies_to_an_upcoming_gig(client, update_venue, gig):
    await update_venue(name="The Heron")

    assert (await get_gig(client, gig))["placeName"] == "The Heron"


async def test_rename_leaves_a_past_gig(client, session, update_venue, band, venue):
    starts_at = datetime(2027, 1, 1, tzinfo=UTC)
    gig = await create_gig(session, band, venue_id=venue.id, starts_at=starts_at)

    await update_venue(name="The Heron")

    assert (await get_gig(client, gig))["placeName"] == gig.place_name


async def test_move_applies_to_an_upcoming_gig(client, update_venue, gig):
    await update_venue(lat=30.3, lng=-97.7)

    body = await get_gig(client, gig)
    assert (body["lat"], body["lng"]) == (30.3, -97.7)


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [
        ({"lat": AUSTIN.lat + 0.01}, 1),
        ({"timeZone": "America/Denver"}, 1),
        ({"lat": AUSTIN.lat + 0.0001}, 0),
        ({"name": "The Heron"}, 0),
    ],
)
async def test_planners_are_notified_of_a_new_place_or_instant(
    session, update_venue, gig, changes, expected_count
):
    planner = await create_planner(session, gig)

    await update_venue(**changes)

    assert (await list_recipient_ids(session, "gig_changed")).count(planner.id) == expected_count


async def test_band_is_notified_that_its_gig_has_moved(session, update_venue, band, gig):
    await update_venue(lat=AUSTIN.lat + 0.01)

    assert await list_recipient_ids(session, "gig_changed") == [band.owner_id]


async def test_listing_keeps_its_wall_clock_time_in_a_new_zone(client, update_venue, gig):
    await update_venue(timeZone="America/Denver")

    body = await get_gig(client, gig)
    assert (body["startsAtLocal"], body["timeZone"]) == ("2027-07-17T21:00:00", "America/Denver")


async def test_signed_gig_keeps_its_start_in_a_new_zone(client, session, update_venue, band, venue):
    gig = await create_gig(
        session, band, venue_id=venue.id, starts_at=UPCOMING_START, source=GigSource.AGREEMENT
    )

    await update_venue(timeZone="America/Denver")

    body = await get_gig(client, gig)
    assert (body["startsAt"], body["timeZone"]) == ("2027-07-18T02:00:00Z", "America/Chicago")
