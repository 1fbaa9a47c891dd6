from datetime import timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.gigs.lifecycle import complete_ended_gigs
from earshot.gigs.models import GigSource, GigState
from tests.support.factories import create_gig
from tests.support.responses import get_refusal


@pytest.mark.parametrize(
    ("gig_fields", "expected_actions"),
    [
        ({}, ["edit", "cancel"]),
        ({"source": GigSource.AGREEMENT}, []),
        ({"state": GigState.CANCELLED}, []),
    ],
)
async def test_band_list_allows_actions_on_scheduled_listings_only(
    client, session, band, band_headers, gig_fields, expected_actions
):
    await create_gig(session, band, **gig_fields)

    response = await client.get(f"/me/bands/{band.id}/gigs", headers=band_headers)

    assert [gig["allowedActions"] for gig in response.json()["items"]] == [expected_actions]


async def test_venue_list_allows_removal_of_a_listing(client, session, band, venue, venue_headers):
    await create_gig(session, band, venue_id=venue.id)

    response = await client.get(f"/me/venues/{venue.id}/gigs", headers=venue_headers)

    assert [gig["allowedActions"] for gig in response.json()["items"]] == [["remove"]]


@pytest.mark.parametrize(
    ("period", "expected_names"), [("upcoming", ["-3", "5"]), ("past", ["-5", "-30"])]
)
async def test_list_splits_periods_at_the_end_of_a_gig(
    client, session, band, band_headers, period, expected_names
):
    for hours in (-30, -5, -3, 5):
        starts_at = get_current_time() + timedelta(hours=hours)
        await create_gig(session, band, starts_at=starts_at, place_name=str(hours))

    response = await client.get(f"/me/bands/{band.id}/gigs?period={period}", headers=band_headers)

    assert [gig["placeName"] for gig in response.json()["items"]] == expected_names


async def test_band_list_requires_the_owner(client, band, venue_headers):
    response = await client.get(f"/me/bands/{band.id}/gigs", headers=venue_headers)

    assert get_refusal(response) == (403, "forbidden")


async def test_venue_list_requires_the_owner(client, venue, band_headers):
    response = await client.get(f"/me/venues/{venue.id}/gigs", headers=band_headers)

    assert get_refusal(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("hours_since_start", "state", "expected_state"),
    [(3, "scheduled", "scheduled"), (5, "scheduled", "done"), (5, "cancelled", "cancelled")],
)
async def test_job_completes_only_scheduled_gigs_that_have_ended(
    session, band, hours_since_start, state, expected_state
):
    starts_at = get_current_time() - timedelta(hours=hours_since_start)
    gig = await create_gig(session, band, starts_at=starts_at, state=state)

    await complete_ended_gigs(session)

    await session.refresh(gig)
    assert gig.state == expected_state
