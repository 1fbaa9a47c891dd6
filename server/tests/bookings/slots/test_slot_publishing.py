from uuid import uuid4

import pytest

from tests.support.bands import create_band
from tests.support.booking_requests import build_local_time, publish_slot
from tests.support.clients import list_items
from tests.support.notifications import list_notifications
from tests.support.responses import get_refusal
from tests.support.venues import create_venue, create_verified_venue


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z")


@pytest.fixture
async def leeds_venue(session, venue_owner):
    return await create_verified_venue(
        session, venue_owner, time_zone="Europe/London", currency="GBP"
    )


async def test_slot_takes_the_time_zone_and_currency_of_its_venue(venue_client, leeds_venue):
    response = await publish_slot(venue_client, leeds_venue, startsAtLocal="2027-07-17T21:00:00")

    slot = response.json()
    assert (response.status_code, slot["state"], slot["currency"]) == (201, "open", "GBP")
    assert slot["startsAt"] == "2027-07-17T20:00:00Z"
    assert slot["startsAtLocal"] == "2027-07-17T21:00:00"


async def test_fee_of_zero_is_accepted(venue_client, venue):
    response = await publish_slot(venue_client, venue, feeOffered="0")

    assert response.json()["feeOffered"] == "0.00"


async def test_unverified_venue_cannot_publish(session, venue_client, venue_owner):
    venue = await create_venue(session, venue_owner)

    assert get_refusal(await publish_slot(venue_client, venue)) == (403, "venue_not_verified")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("startsAtLocal", "2027-02-28T20:00:00"),
        ("applyByLocal", "2027-02-28T20:00:00"),
        ("applyByLocal", "2027-12-01T20:00:00"),
        ("styles", []),
        ("feeOffered", "-40"),
        ("cancelNoticeDays", 1),
        ("durationMinutes", 0),
        ("weekCount", 27),
    ],
)
async def test_invalid_field_is_named(venue_client, venue, field_name, value):
    response = await publish_slot(venue_client, venue, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_weekly_series_keeps_wall_clock_time_across_a_clock_change(venue_client, leeds_venue):
    await publish_slot(
        venue_client,
        leeds_venue,
        startsAtLocal="2027-03-26T20:30:00",
        applyByLocal="2027-03-24T12:00:00",
        weekCount=2,
    )

    slots = await list_items(venue_client, f"/venues/{leeds_venue.id}/slots")
    assert [(slot["startsAt"], slot["applyBy"]) for slot in slots] == [
        ("2027-03-26T20:30:00Z", "2027-03-24T12:00:00Z"),
        ("2027-04-02T19:30:00Z", "2027-03-31T11:00:00Z"),
    ]


async def test_series_with_a_skipped_time_is_refused_whole(venue_client, leeds_venue):
    response = await publish_slot(
        venue_client, leeds_venue, startsAtLocal="2027-03-21T01:30:00", weekCount=2
    )

    assert "March 28" in response.json()["fields"]["startsAtLocal"]
    assert await list_items(venue_client, f"/venues/{leeds_venue.id}/slots") == []


async def test_repeated_hour_means_its_first_occurrence(venue_client, leeds_venue):
    response = await publish_slot(venue_client, leeds_venue, startsAtLocal="2027-10-31T01:30:00")

    assert response.json()["startsAt"] == "2027-10-31T00:30:00Z"


async def test_repeated_request_publishes_no_duplicate(venue_client, venue):
    fields = {"clientRequestId": str(uuid4()), "weekCount": 3}
    first_response = await publish_slot(venue_client, venue, **fields)

    second_response = await publish_slot(venue_client, venue, **fields)

    assert second_response.json()["id"] == first_response.json()["id"]
    assert len(await list_items(venue_client, f"/venues/{venue.id}/slots")) == 3


async def test_daily_limit_counts_every_date_of_a_series(venue_client, venue):
    for _ in range(8):
        (await publish_slot(venue_client, venue, weekCount=25)).raise_for_status()

    assert get_refusal(await publish_slot(venue_client, venue)) == (429, "rate_limited")


async def test_series_notifies_the_owner_of_two_matching_bands_once(
    session, venue_client, venue, band_owner
):
    await create_band(session, band_owner)
    await create_band(session, band_owner)

    await publish_slot(venue_client, venue, startsAtLocal=build_local_time(18), weekCount=26)

    [notification] = await list_notifications(session, band_owner.id)
    assert notification.body == "26 weekly dates at $350 each, from Fri, Mar 19 at 8:30 PM."
