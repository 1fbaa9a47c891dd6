import asyncio

import pytest

from earshot.bands.models import Follow
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.database import save_row
from tests.support.gigs import MADRID_GIG
from tests.support.moderation import create_block
from tests.support.notifications import list_recipient_ids
from tests.support.responses import get_refusal
from tests.support.venues import create_venue, create_verified_venue

LONDON = {"lat": 51.5072, "lng": -0.1276}


@pytest.fixture
def publish_gig(band, band_client):
    def post_gig(**overrides):
        body = MADRID_GIG | {"bandId": str(band.id)} | overrides
        return band_client.post("/gigs", json=body)

    return post_gig


async def test_typed_time_is_wall_clock_time_at_the_place(publish_gig):
    gig = (await publish_gig()).json()

    assert (gig["startsAt"], gig["startsAtLocal"]) == (
        "2027-07-17T19:00:00Z",
        "2027-07-17T21:00:00",
    )


async def test_skipped_hour_is_refused_with_the_reason(publish_gig):
    response = await publish_gig(**LONDON, startsAtLocal="2027-03-28T01:30:00")

    assert response.json()["fields"]["startsAtLocal"].startswith("The clocks go forward")


async def test_repeated_hour_means_its_first_occurrence(publish_gig):
    response = await publish_gig(**LONDON, startsAtLocal="2027-10-31T01:30:00")

    assert response.json()["startsAt"] == "2027-10-31T00:30:00Z"


async def test_chosen_time_zone_replaces_the_nearest_one(publish_gig):
    response = await publish_gig(timeZone="Europe/Lisbon")

    assert response.json()["startsAt"] == "2027-07-17T20:00:00Z"


@pytest.mark.parametrize(
    ("local_start", "expected_status"), [("2027-01-08T07:30:00", 422), ("2027-01-08T08:30:00", 201)]
)
async def test_gig_is_accepted_until_it_has_ended(publish_gig, local_start, expected_status):
    response = await publish_gig(**LONDON, startsAtLocal=local_start)

    assert response.status_code == expected_status


async def test_gig_at_a_venue_takes_the_venues_location(publish_gig, venue):
    gig = (await publish_gig(venueId=str(venue.id))).json()

    assert (gig["placeName"], gig["lat"], gig["timeZone"]) == (
        venue.name,
        venue.lat,
        venue.time_zone,
    )


@pytest.mark.parametrize("missing_field", ["placeName", "lat"])
async def test_gig_without_a_venue_requires_a_name_and_a_point(publish_gig, missing_field):
    response = await publish_gig(**{missing_field: None})

    assert list(response.json()["fields"]) == [missing_field]


async def test_gig_requires_the_bands_owner(session, publish_gig):
    other_band = await create_band(session, await create_user(session))

    assert get_refusal(await publish_gig(bandId=str(other_band.id))) == (403, "forbidden")


async def test_parallel_submits_create_one_gig(publish_gig):
    responses = await asyncio.gather(*(publish_gig() for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_repeated_submit_notifies_a_follower_once(session, publish_gig, band):
    follower = await create_user(session)
    await save_row(session, Follow(user_id=follower.id, band_id=band.id))

    await publish_gig()
    await publish_gig()

    assert await list_recipient_ids(session, "followed_band_gig") == [follower.id]


async def test_same_place_and_time_with_other_details_is_refused(publish_gig):
    await publish_gig()

    assert get_refusal(await publish_gig(priceNote="€5")) == (409, "duplicate_gig")


async def test_cancelled_gig_can_be_published_again(publish_gig, band_client):
    gig_id = (await publish_gig()).json()["id"]
    await band_client.post(f"/gigs/{gig_id}/cancel")

    assert (await publish_gig()).json()["state"] == "scheduled"


async def test_gig_notifies_the_owner_of_a_verified_venue(session, publish_gig, venue):
    await publish_gig(venueId=str(venue.id))

    assert await list_recipient_ids(session, "gig_listed_at_venue") == [venue.claimed_by]


async def test_gig_at_an_unverified_venue_notifies_no_owner(session, publish_gig, venue_owner):
    venue = await create_venue(session, venue_owner)

    await publish_gig(venueId=str(venue.id))

    assert await list_recipient_ids(session, "gig_listed_at_venue") == []


async def test_gig_at_the_callers_own_venue_notifies_no_owner(session, publish_gig, band_owner):
    venue = await create_verified_venue(session, band_owner)

    await publish_gig(venueId=str(venue.id))

    assert await list_recipient_ids(session, "gig_listed_at_venue") == []


async def test_blocked_band_cannot_list_at_the_venue(session, publish_gig, band, venue):
    await create_block(session, venue.claimed_by, band)

    assert get_refusal(await publish_gig(venueId=str(venue.id))) == (403, "listing_blocked")
