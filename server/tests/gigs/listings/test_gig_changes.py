from datetime import UTC, datetime

import pytest

from earshot.gigs.models import GigSource, GigState
from tests.support.gigs import MADRID_GIG, create_gig, create_planner
from tests.support.notifications import list_recipient_ids
from tests.support.responses import get_refusal
from tests.support.venues import create_venue

# 21:00 on July 17 in Austin.
UPCOMING_START = datetime(2027, 7, 18, 2, tzinfo=UTC)
PAST_START = datetime(2027, 1, 1, tzinfo=UTC)


@pytest.fixture
def create_listing(session, band, venue):
    def insert_gig(**overrides):
        defaults = {"venue_id": venue.id, "place_name": venue.name, "starts_at": UPCOMING_START}
        return create_gig(session, band, **defaults | overrides)

    return insert_gig


@pytest.fixture
async def gig(create_listing):
    return await create_listing()


@pytest.fixture
def perform_action(band_client, venue_client):
    """Sends `edit`, `cancel` or `remove`, by default as the user who is allowed to."""

    def send_request(action, gig, client=None, **changes):
        client = client or (venue_client if action == "remove" else band_client)
        if action != "edit":
            return client.post(f"/gigs/{gig.id}/{action}")
        body = MADRID_GIG | {"venueId": str(gig.venue_id)} | changes
        return client.put(f"/gigs/{gig.id}", json=body)

    return send_request


async def test_edit_changes_the_price_note(perform_action, gig):
    response = await perform_action("edit", gig, priceNote="$12 at the door")

    assert response.json()["priceNote"] == "$12 at the door"


async def test_edit_moves_a_gig_from_a_venue_to_a_map_point(perform_action, gig):
    body = (await perform_action("edit", gig, venueId=None)).json()

    assert (body["venueId"], body["startsAt"]) == (None, "2027-07-17T19:00:00Z")


@pytest.mark.parametrize(
    ("changes", "expected_count"),
    [({"startsAtLocal": "2027-07-17T22:00:00"}, 1), ({"venueId": None}, 1), ({"style": "rock"}, 0)],
)
async def test_edit_notifies_planners_of_a_new_time_or_place(
    session, perform_action, gig, changes, expected_count
):
    await create_planner(session, gig)

    await perform_action("edit", gig, **changes)

    assert len(await list_recipient_ids(session, "gig_changed")) == expected_count


@pytest.mark.usefixtures("gig")
async def test_edit_cannot_duplicate_another_gig(perform_action, create_listing):
    later_gig = await create_listing(starts_at=datetime(2027, 8, 1, tzinfo=UTC))

    assert get_refusal(await perform_action("edit", later_gig)) == (409, "duplicate_gig")


async def test_edit_refuses_a_cancelled_gig(perform_action, create_listing):
    gig = await create_listing(state=GigState.CANCELLED)

    assert get_refusal(await perform_action("edit", gig)) == (409, "gig_closed")


@pytest.mark.parametrize("action", ["cancel", "remove"])
async def test_action_cancels_the_gig(perform_action, gig, action):
    assert (await perform_action(action, gig)).json()["state"] == "cancelled"


async def test_repeated_cancel_notifies_a_planner_once(session, perform_action, gig):
    planner = await create_planner(session, gig)

    await perform_action("cancel", gig)
    response = await perform_action("cancel", gig)

    assert response.status_code == 200
    assert await list_recipient_ids(session, "gig_cancelled") == [planner.id]


async def test_repeated_removal_notifies_the_band_once(session, perform_action, gig, band):
    await perform_action("remove", gig)
    await perform_action("remove", gig)

    assert await list_recipient_ids(session, "gig_cancelled") == [band.owner_id]


@pytest.mark.parametrize("action", ["edit", "cancel", "remove"])
async def test_action_refuses_a_gig_from_an_agreement(perform_action, create_listing, action):
    gig = await create_listing(source=GigSource.AGREEMENT)

    assert get_refusal(await perform_action(action, gig)) == (409, "gig_has_agreement")


@pytest.mark.parametrize("action", ["edit", "cancel", "remove"])
async def test_action_refuses_a_gig_that_has_ended(perform_action, create_listing, action):
    gig = await create_listing(starts_at=PAST_START)

    assert get_refusal(await perform_action(action, gig)) == (409, "gig_closed")


@pytest.mark.parametrize("action", ["edit", "cancel"])
async def test_band_action_refuses_the_venue_owner(perform_action, gig, venue_client, action):
    assert get_refusal(await perform_action(action, gig, venue_client)) == (403, "forbidden")


async def test_removal_refuses_the_creator_of_an_unverified_venue(
    session, perform_action, create_listing, venue_owner
):
    gig = await create_listing(venue_id=(await create_venue(session, venue_owner)).id)

    assert get_refusal(await perform_action("remove", gig)) == (403, "forbidden")
