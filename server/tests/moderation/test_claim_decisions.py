import asyncio

import pytest
from sqlalchemy import select

from earshot.accounts.models import UserState
from earshot.core.clock import get_current_time
from earshot.notifications.models import Notification
from earshot.venues.models import ClaimState
from tests.support.accounts import create_auth_headers, create_user
from tests.support.claims import create_claim, create_moderator
from tests.support.factories import create_venue
from tests.support.responses import get_refusal

REJECTION = {"reason": "The licence is for another address."}


@pytest.fixture
async def moderator(session):
    return await create_moderator(session)


@pytest.fixture
async def headers(session, moderator):
    return await create_auth_headers(session, moderator)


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


async def decide_claim(client, claim, action, headers, body=REJECTION):
    return await client.post(f"/moderation/claims/{claim.id}/{action}", json=body, headers=headers)


async def list_claims(client, headers, **params):
    return (await client.get("/moderation/claims", params=params, headers=headers)).json()["items"]


async def test_list_orders_pending_claims_oldest_first(client, headers, claim, rival_claim):
    claims = await list_claims(client, headers)

    assert [item["id"] for item in claims] == [str(claim.id), str(rival_claim.id)]


@pytest.mark.usefixtures("rival_claim")
async def test_list_names_the_rival_claimants(client, headers):
    first_claim, _ = await list_claims(client, headers)

    assert [rival["claimant"]["displayName"] for rival in first_claim["rivals"]] == ["Ari Moss"]


async def test_list_filters_by_state(client, headers, rival_claim):
    await decide_claim(client, rival_claim, "reject", headers)

    claims = await list_claims(client, headers, state="rejected")

    assert [item["id"] for item in claims] == [str(rival_claim.id)]


async def test_list_marks_the_moderators_own_claim(client, session, headers, venue, moderator):
    await create_claim(session, venue, moderator)

    assert [item["canDecide"] for item in await list_claims(client, headers)] == [False]


async def test_list_requires_the_moderator_role(client, session, claimant):
    headers = await create_auth_headers(session, claimant)

    response = await client.get("/moderation/claims", headers=headers)

    assert get_refusal(response) == (403, "forbidden")


async def test_approval_verifies_the_venue_for_the_claimant(client, session, headers, venue, claim):
    await decide_claim(client, claim, "approve", headers)

    await session.refresh(venue)
    assert venue.is_owned_by(claim.user_id)


async def test_approval_rejects_rival_claims(client, session, headers, claim, rival_claim):
    await decide_claim(client, claim, "approve", headers)

    await session.refresh(rival_claim)
    assert rival_claim.state == ClaimState.REJECTED


async def test_approval_notifies_every_claimant(client, session, headers, claim, rival_claim):
    await decide_claim(client, claim, "approve", headers)

    notifications = await session.execute(select(Notification.user_id, Notification.title))
    assert dict(notifications.all()) == {
        claim.user_id: "The Copper Heron is verified",
        rival_claim.user_id: "Your claim for The Copper Heron wasn't approved",
    }


async def test_new_owner_inherits_no_reliability_mark(client, session, headers, venue, claim):
    previous_owner = await create_user(session)
    await create_claim(
        session, venue, previous_owner, state=ClaimState.APPROVED, decided_at=get_current_time()
    )

    await decide_claim(client, claim, "approve", headers)

    await session.refresh(venue)
    assert (venue.late_cancel_count, venue.agreement_count) == (0, 0)


async def test_returning_owner_keeps_the_reliability_mark(
    client, session, headers, venue, claim, claimant
):
    await create_claim(
        session, venue, claimant, state=ClaimState.APPROVED, decided_at=get_current_time()
    )

    await decide_claim(client, claim, "approve", headers)

    await session.refresh(venue)
    assert (venue.late_cancel_count, venue.agreement_count) == (2, 5)


async def test_approval_refuses_a_suspended_claimant(client, session, headers, venue):
    claimant = await create_user(session, state=UserState.SUSPENDED)
    claim = await create_claim(session, venue, claimant)

    response = await decide_claim(client, claim, "approve", headers)

    assert get_refusal(response) == (409, "claimant_inactive")


async def test_rejection_returns_the_claim_with_its_reason(client, headers, claim):
    body = (await decide_claim(client, claim, "reject", headers)).json()

    assert (body["state"], body["reason"]) == ("rejected", REJECTION["reason"])


async def test_rejection_sends_the_reason_to_the_claimant(client, session, headers, claim):
    await decide_claim(client, claim, "reject", headers)

    notifications = await session.execute(select(Notification.user_id, Notification.body))
    assert notifications.all() == [(claim.user_id, REJECTION["reason"])]


async def test_rejection_requires_a_reason(client, headers, claim):
    response = await decide_claim(client, claim, "reject", headers, {"reason": " \n "})

    assert response.json()["fields"] == {"reason": "This is required."}


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_moderator_cannot_decide_their_own_claim(
    client, session, headers, venue, moderator, action
):
    claim = await create_claim(session, venue, moderator)

    assert get_refusal(await decide_claim(client, claim, action, headers)) == (403, "own_claim")


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_decision_requires_the_moderator_role(client, session, claim, action):
    headers = await create_auth_headers(session, await create_user(session))

    assert get_refusal(await decide_claim(client, claim, action, headers)) == (403, "forbidden")


async def test_parallel_approvals_of_rivals_have_one_winner(
    client, session, headers, claim, rival_claim
):
    other_headers = await create_auth_headers(session, await create_moderator(session))

    responses = await asyncio.gather(
        decide_claim(client, claim, "approve", headers),
        decide_claim(client, rival_claim, "approve", other_headers),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_parallel_approval_and_rejection_have_one_winner(client, session, headers, claim):
    other_headers = await create_auth_headers(session, await create_moderator(session))

    responses = await asyncio.gather(
        decide_claim(client, claim, "approve", headers),
        decide_claim(client, claim, "reject", other_headers),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
