import asyncio

import pytest
from sqlalchemy import select

from earshot.accounts.models import UserState
from earshot.core.clock import get_current_time
from earshot.notifications.models import Notification
from earshot.venues.models import ClaimState
from tests.support.accounts import create_moderator, create_user
from tests.support.responses import get_refusal
from tests.support.venues import create_claim, create_venue

REJECTION = {"reason": "The licence is for another address."}


@pytest.fixture
async def claimant(session):
    return await create_user(session)


@pytest.fixture
async def venue(session, claimant):
    return await create_venue(session, claimant, late_cancel_count=2, agreement_count=5)


@pytest.fixture
async def claim(session, venue, claimant):
    return await create_claim(session, venue, claimant)


@pytest.fixture
async def rival_claim(session, venue, claim):
    return await create_claim(session, venue, await create_user(session, display_name="Ari Moss"))


async def decide_claim(client, claim, action, body=REJECTION):
    return await client.post(f"/moderation/claims/{claim.id}/{action}", json=body)


async def list_claims(client, **params):
    return (await client.get("/moderation/claims", params=params)).json()["items"]


async def test_list_orders_pending_claims_oldest_first(moderator_client, claim, rival_claim):
    claims = await list_claims(moderator_client)

    assert [item["id"] for item in claims] == [str(claim.id), str(rival_claim.id)]


@pytest.mark.usefixtures("rival_claim")
async def test_list_names_the_rival_claimants(moderator_client):
    first_claim, _ = await list_claims(moderator_client)

    assert [rival["claimant"]["displayName"] for rival in first_claim["rivals"]] == ["Ari Moss"]


async def test_list_filters_by_state(moderator_client, rival_claim):
    await decide_claim(moderator_client, rival_claim, "reject")

    claims = await list_claims(moderator_client, state="rejected")

    assert [item["id"] for item in claims] == [str(rival_claim.id)]


async def test_list_marks_the_moderators_own_claim(session, moderator_client, venue, moderator):
    await create_claim(session, venue, moderator)

    assert [item["canDecide"] for item in await list_claims(moderator_client)] == [False]


async def test_approval_verifies_the_venue_for_the_claimant(
    session, moderator_client, venue, claim
):
    await decide_claim(moderator_client, claim, "approve")

    await session.refresh(venue)
    assert venue.is_owned_by(claim.user_id)


async def test_approval_rejects_rival_claims(session, moderator_client, claim, rival_claim):
    await decide_claim(moderator_client, claim, "approve")

    await session.refresh(rival_claim)
    assert rival_claim.state == ClaimState.REJECTED


async def test_approval_notifies_every_claimant(session, moderator_client, claim, rival_claim):
    await decide_claim(moderator_client, claim, "approve")

    notifications = await session.execute(select(Notification.user_id, Notification.title))
    assert dict(notifications.all()) == {
        claim.user_id: "The Copper Heron is verified",
        rival_claim.user_id: "Your claim for The Copper Heron wasn't approved",
    }


async def test_new_owner_inherits_no_reliability_mark(session, moderator_client, venue, claim):
    previous_owner = await create_user(session)
    await create_claim(
        session, venue, previous_owner, state=ClaimState.APPROVED, decided_at=get_current_time()
    )

    await decide_claim(moderator_client, claim, "approve")

    await session.refresh(venue)
    assert (venue.late_cancel_count, venue.agreement_count) == (0, 0)


async def test_returning_owner_keeps_the_reliability_mark(
    session, moderator_client, venue, claim, claimant
):
    await create_claim(
        session, venue, claimant, state=ClaimState.APPROVED, decided_at=get_current_time()
    )

    await decide_claim(moderator_client, claim, "approve")

    await session.refresh(venue)
    assert (venue.late_cancel_count, venue.agreement_count) == (2, 5)


async def test_approval_refuses_a_suspended_claimant(session, moderator_client, venue):
    claimant = await create_user(session, state=UserState.SUSPENDED)
    claim = await create_claim(session, venue, claimant)

    response = await decide_claim(moderator_client, claim, "approve")

    assert get_refusal(response) == (409, "claimant_inactive")


async def test_rejection_returns_the_claim_with_its_reason(moderator_client, claim):
    body = (await decide_claim(moderator_client, claim, "reject")).json()

    assert (body["state"], body["reason"]) == ("rejected", REJECTION["reason"])


async def test_rejection_sends_the_reason_to_the_claimant(session, moderator_client, claim):
    await decide_claim(moderator_client, claim, "reject")

    notifications = await session.execute(select(Notification.user_id, Notification.body))
    assert notifications.all() == [(claim.user_id, REJECTION["reason"])]


async def test_rejection_requires_a_reason(moderator_client, claim):
    response = await decide_claim(moderator_client, claim, "reject", {"reason": " \n "})

    assert response.json()["fields"] == {"reason": "This is required."}


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_moderator_cannot_decide_their_own_claim(
    session, moderator_client, venue, moderator, action
):
    claim = await create_claim(session, venue, moderator)

    assert get_refusal(await decide_claim(moderator_client, claim, action)) == (403, "own_claim")


async def test_parallel_approvals_of_rivals_have_one_winner(
    create_client, session, moderator_client, claim, rival_claim
):
    other_client = await create_client(await create_moderator(session))

    responses = await asyncio.gather(
        decide_claim(moderator_client, claim, "approve"),
        decide_claim(other_client, rival_claim, "approve"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_parallel_approval_and_rejection_have_one_winner(
    create_client, session, moderator_client, claim
):
    other_client = await create_client(await create_moderator(session))

    responses = await asyncio.gather(
        decide_claim(moderator_client, claim, "approve"),
        decide_claim(other_client, claim, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
