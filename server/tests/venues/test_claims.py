import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from earshot.core.clock import get_current_time
from earshot.notifications.models import Notification
from earshot.venues.claims import delete_expired_proofs
from earshot.venues.models import ClaimState, VenueClaim
from tests.support.accounts import create_auth_headers, create_user
from tests.support.claims import PDF_CONTENT, create_claim, create_moderator, post_claim
from tests.support.factories import create_venue, create_verified_venue
from tests.support.responses import get_refusal

PNG_CONTENT = b"\x89PNG\r\n\x1a\n" + bytes(32)
HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(32)


@pytest.fixture
async def claimant(session):
    return await create_user(session)


@pytest.fixture
async def venue(session):
    return await create_venue(session, await create_user(session))


@pytest.fixture
async def claim(client, session, venue, claimant):
    return (await post_claim(client, session, venue, claimant)).json()


def list_proof_files(settings):
    return list(settings.upload_directory.glob("proofs/*"))


async def download_proof(client, session, claim, reader):
    return await client.get(claim["proofUrl"], headers=await create_auth_headers(session, reader))


async def withdraw_claim(client, session, claim_id, user):
    headers = await create_auth_headers(session, user)
    return await client.delete(f"/claims/{claim_id}", headers=headers)


async def test_new_claim_is_pending(client, session, venue, claimant):
    response = await post_claim(client, session, venue, claimant)

    assert (response.status_code, response.json()["state"]) == (201, "pending")


@pytest.mark.usefixtures("claim")
async def test_claim_enables_the_venue_role(session, claimant):
    await session.refresh(claimant)

    assert "venue" in claimant.roles


async def test_claim_notifies_only_the_other_moderators(client, session, venue):
    other_moderator = await create_moderator(session)

    await post_claim(client, session, venue, await create_moderator(session))

    notifications = await session.execute(select(Notification.user_id, Notification.type))
    assert notifications.all() == [(other_moderator.id, "claim_submitted")]


async def test_verified_venue_cannot_be_claimed(client, session, claimant):
    venue = await create_verified_venue(session, await create_user(session))

    response = await post_claim(client, session, venue, claimant)

    assert get_refusal(response) == (409, "venue_already_verified")


async def test_parallel_claims_by_one_user_store_one_proof(
    client, session, settings, venue, claimant
):
    request = {
        "files": {"proof": ("licence.pdf", PDF_CONTENT)},
        "headers": await create_auth_headers(session, claimant),
    }

    responses = await asyncio.gather(
        *(client.post(f"/venues/{venue.id}/claims", **request) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(list_proof_files(settings)) == 1


async def test_rejected_claim_can_be_resubmitted(client, session, venue, claimant):
    await create_claim(session, venue, claimant, state=ClaimState.REJECTED)

    response = await post_claim(client, session, venue, claimant)

    assert response.status_code == 201


async def test_proof_type_comes_from_the_content(client, session, venue, claimant):
    response = await post_claim(client, session, venue, claimant, PNG_CONTENT)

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
    client, session, venue, claimant, content, expected_prefix
):
    response = await post_claim(client, session, venue, claimant, content)

    assert response.json()["fields"]["proof"].startswith(expected_prefix)


async def test_oversized_proof_is_refused_with_the_limit(client, session, venue, claimant):
    content = PDF_CONTENT + bytes(15 * 1024 * 1024)

    response = await post_claim(client, session, venue, claimant, content)

    assert response.json()["message"] == "That's too large. The limit is 15 MB."


async def test_claimant_reads_the_proof(client, session, claim, claimant):
    response = await download_proof(client, session, claim, claimant)

    assert response.content == PDF_CONTENT


async def test_moderator_reads_the_proof(client, session, claim):
    response = await download_proof(client, session, claim, await create_moderator(session))

    assert response.content == PDF_CONTENT


async def test_proof_response_is_not_cacheable(client, session, claim, claimant):
    response = await download_proof(client, session, claim, claimant)

    assert "no-store" in response.headers["Cache-Control"]


async def test_unrelated_user_cannot_read_the_proof(client, session, claim):
    response = await download_proof(client, session, claim, await create_user(session))

    assert get_refusal(response) == (404, "not_found")


async def test_guest_cannot_read_the_proof(client, claim):
    response = await client.get(claim["proofUrl"])

    assert get_refusal(response) == (401, "unauthenticated")


@pytest.mark.usefixtures("claim")
async def test_media_route_does_not_serve_the_proof(client, session):
    proof_key = await session.scalar(select(VenueClaim.proof_key))

    response = await client.get(f"/media/{proof_key}")

    assert response.status_code in (404, 422)


async def test_missing_proof_file_is_not_found(client, session, settings, claim, claimant):
    list_proof_files(settings)[0].unlink()

    response = await download_proof(client, session, claim, claimant)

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

    assert len(list_proof_files(settings)) == expected_file_count


async def test_withdrawal_deletes_the_proof(client, session, settings, claim, claimant):
    response = await withdraw_claim(client, session, claim["id"], claimant)

    assert (response.status_code, list_proof_files(settings)) == (204, [])


async def test_moderator_cannot_withdraw_another_users_claim(client, session, claim):
    response = await withdraw_claim(client, session, claim["id"], await create_moderator(session))

    assert get_refusal(response) == (404, "not_found")


async def test_decided_claim_cannot_be_withdrawn(client, session, venue, claimant):
    claim = await create_claim(session, venue, claimant, state=ClaimState.REJECTED)

    response = await withdraw_claim(client, session, claim.id, claimant)

    assert get_refusal(response) == (409, "claim_already_decided")
