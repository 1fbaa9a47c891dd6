import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from earshot.core.clock import get_current_time
from earshot.notifications.models import Notification
from earshot.venues.claims import PROOF_RULE, delete_expired_proofs
from earshot.venues.models import ClaimState, VenueClaim
from tests.support.accounts import create_moderator, create_user
from tests.support.media_files import HEIC_CONTENT, build_photo, list_stored_files
from tests.support.responses import get_refusal
from tests.support.venues import (
    PDF_CONTENT,
    create_claim,
    create_venue,
    create_verified_venue,
    post_claim,
)


@pytest.fixture
async def venue(session):
    return await create_venue(session, await create_user(session))


@pytest.fixture
async def claim(user_client, venue):
    return (await post_claim(user_client, venue)).json()


async def test_new_claim_is_pending(user_client, venue):
    response = await post_claim(user_client, venue)

    assert (response.status_code, response.json()["state"]) == (201, "pending")


@pytest.mark.usefixtures("claim")
async def test_claim_enables_the_venue_role(session, user):
    await session.refresh(user)

    assert "venue" in user.roles


async def test_claim_notifies_only_the_other_moderators(moderator_client, session, venue):
    other_moderator = await create_moderator(session)

    await post_claim(moderator_client, venue)

    notifications = await session.execute(select(Notification.user_id, Notification.type))
    assert notifications.all() == [(other_moderator.id, "claim_submitted")]


async def test_verified_venue_cannot_be_claimed(user_client, session):
    venue = await create_verified_venue(session, await create_user(session))

    response = await post_claim(user_client, venue)

    assert get_refusal(response) == (409, "venue_already_verified")


async def test_parallel_claims_by_one_user_store_one_proof(user_client, settings, venue):
    responses = await asyncio.gather(*(post_claim(user_client, venue) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(list_stored_files(settings)) == 1


async def test_rejected_claim_can_be_resubmitted(user_client, session, venue, user):
    await create_claim(session, venue, user, state=ClaimState.REJECTED)

    response = await post_claim(user_client, venue)

    assert response.status_code == 201


async def test_proof_type_comes_from_the_content(user_client, venue):
    response = await post_claim(user_client, venue, build_photo("PNG"))

    assert response.json()["proofMediaType"] == "image/png"


@pytest.mark.parametrize(
    ("content", "expected_prefix"),
    [
        (HEIC_CONTENT, "HEIC files aren't supported."),
        (b"<html>My licence</html>", "We can't read that file."),
        (b"", "We can't read that file."),
    ],
)
async def test_unsupported_proof_is_refused_with_the_cause(
    user_client, venue, content, expected_prefix
):
    response = await post_claim(user_client, venue, content)

    assert response.json()["fields"]["proof"].startswith(expected_prefix)


async def test_proof_one_byte_over_the_limit_is_refused(user_client, venue):
    response = await post_claim(user_client, venue, PDF_CONTENT.ljust(PROOF_RULE.max_bytes + 1))

    assert get_refusal(response) == (413, "too_large")


async def test_claimant_reads_the_proof(user_client, claim):
    response = await user_client.get(claim["proofUrl"])

    assert response.content == PDF_CONTENT


async def test_moderator_reads_the_proof(moderator_client, claim):
    response = await moderator_client.get(claim["proofUrl"])

    assert response.content == PDF_CONTENT


async def test_proof_response_is_not_cacheable(user_client, claim):
    response = await user_client.get(claim["proofUrl"])

    assert "no-store" in response.headers["Cache-Control"]


async def test_missing_proof_file_is_not_found(user_client, settings, claim):
    list_stored_files(settings)[0].unlink()

    response = await user_client.get(claim["proofUrl"])

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize(("days_since_decision", "expected_file_count"), [(29, 1), (30, 0)])
@pytest.mark.usefixtures("claim")
async def test_proof_is_deleted_30_days_after_the_decision(
    app, database, settings, days_since_decision, expected_file_count
):
    decided_at = get_current_time() - timedelta(days=days_since_decision)

    async with database.begin_transaction() as session:
        await session.execute(update(VenueClaim).values(state="rejected", decided_at=decided_at))
        await delete_expired_proofs(session, app.state.file_storage)

    assert len(list_stored_files(settings)) == expected_file_count


async def test_withdrawal_deletes_the_proof(user_client, settings, claim):
    response = await user_client.delete(f"/claims/{claim['id']}")

    assert (response.status_code, list_stored_files(settings)) == (204, [])


async def test_moderator_cannot_withdraw_another_users_claim(moderator_client, claim):
    response = await moderator_client.delete(f"/claims/{claim['id']}")

    assert get_refusal(response) == (404, "not_found")


async def test_decided_claim_cannot_be_withdrawn(user_client, session, venue, user):
    claim = await create_claim(session, venue, user, state=ClaimState.REJECTED)

    response = await user_client.delete(f"/claims/{claim.id}")

    assert get_refusal(response) == (409, "claim_already_decided")
