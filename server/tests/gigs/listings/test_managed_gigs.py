from datetime import timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.gigs.lifecycle import complete_ended_gigs
from earshot.gigs.models import GigSource, GigState
from tests.support.gigs import create_gig


@pytest.mark.parametrize(
    ("gig_fields", "expected_actions"),
    [
        ({}, ["edit", "cancel"]),
        ({"source": GigSource.AGREEMENT}, []),
        ({"state": GigState.CANCELLED}, []),
    ],
)
async def test_band_list_allows_actions_on_scheduled_listings_only(
    session, band, band_client, gig_fields, expected_actions
):
    await create_gig(session, band, **gig_fields)

    response = await band_client.get(f"/me/bands/{band.id}/gigs")

    assert [gig["allowedActions"] for gig in response.json()["items"]] == [expected_actions]


async def test_venue_list_allows_removal_of_a_listing(session, band, venue, venue_client):
    await create_gig(session, band, venue_id=venue.id)

    response = await venue_client.get(f"/me/venues/{venue.id}/gigs")

    assert [gig["allowedActions"] for gig in response.json()["items"]] == [["remove"]]


@pytest.mark.parametrize(
    ("period", "expected_names"), [("upcoming", ["-3", "5"]), ("past", ["-5", "-30"])]
)
async def test_list_splits_periods_at_the_end_of_a_gig(
    session, band, band_client, period, expected_names
):
    for hours in (-30, -5, -3, 5):
        starts_at = get_current_time() + timedelta(hours=hours)
        await create_gig(session, band, starts_at=starts_at, place_name=str(hours))

    response = await band_client.get(f"/me/bands/{band.id}/gigs?period={period}")

    assert [gig["placeName"] for gig in response.json()["items"]] == expected_names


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
