from datetime import timedelta

import pytest

from earshot.core.clock import get_current_time
from earshot.venues.models import ClaimState
from tests.support.accounts import create_user
from tests.support.clients import list_items
from tests.support.venues import create_claim, create_venue, create_verified_venue


async def get_status_and_actions(client, venue):
    body = (await client.get(f"/me/venues/{venue.id}")).json()
    return body["claimStatus"], body["allowedActions"]


async def test_list_holds_created_claimed_and_owned_venues(user_client, session, user):
    other_user = await create_user(session)
    await create_venue(session, user, name="Created")
    await create_claim(session, await create_venue(session, other_user, name="Claimed"), user)
    await create_verified_venue(session, user, name="Owned")
    await create_venue(session, other_user, name="Unrelated")

    venues = await list_items(user_client, "/me/venues")

    assert [venue["name"] for venue in venues] == ["Claimed", "Created", "Owned"]


async def test_list_omits_a_created_venue_that_another_user_owns(user_client, session, user):
    await create_verified_venue(session, await create_user(session), created_by=user.id)

    assert await list_items(user_client, "/me/venues") == []


async def test_list_omits_a_claim_rejected_over_30_days_ago(user_client, session, user):
    venue = await create_venue(session, await create_user(session))
    decided_at = get_current_time() - timedelta(days=31)
    await create_claim(session, venue, user, state=ClaimState.REJECTED, decided_at=decided_at)

    assert await list_items(user_client, "/me/venues") == []


async def test_venue_carries_only_the_callers_latest_claim(user_client, session, user):
    venue = await create_venue(session, user)
    await create_claim(session, venue, user, state=ClaimState.REJECTED)
    latest_claim = await create_claim(session, venue, user)
    await create_claim(session, venue, await create_user(session))

    venues = await list_items(user_client, "/me/venues")

    assert [venue["claim"]["id"] for venue in venues] == [str(latest_claim.id)]


@pytest.mark.parametrize(
    ("claim_state", "expected_status", "expected_actions"),
    [
        (ClaimState.PENDING, "pending", ["edit"]),
        (ClaimState.REJECTED, "rejected", ["edit", "edit_identity", "claim", "delete"]),
        (ClaimState.APPROVED, "unclaimed", ["edit", "edit_identity", "claim", "delete"]),
    ],
)
async def test_creator_of_an_unverified_venue_gets_actions_by_claim_state(
    user_client, session, user, claim_state, expected_status, expected_actions
):
    venue = await create_venue(session, user)
    await create_claim(session, venue, user, state=claim_state)

    result = await get_status_and_actions(user_client, venue)

    assert result == (expected_status, expected_actions)


async def test_owner_can_publish_slots(user_client, session, user):
    venue = await create_verified_venue(session, user)

    result = await get_status_and_actions(user_client, venue)

    assert result == ("verified", ["edit", "edit_identity", "publish_slot"])


async def test_unrelated_user_can_only_claim_an_unverified_venue(user_client, session):
    venue = await create_venue(session, await create_user(session))

    assert await get_status_and_actions(user_client, venue) == ("unclaimed", ["claim"])


async def test_unrelated_user_has_no_action_on_a_verified_venue(user_client, session):
    venue = await create_verified_venue(session, await create_user(session))

    assert await get_status_and_actions(user_client, venue) == ("owned_by_other", [])
