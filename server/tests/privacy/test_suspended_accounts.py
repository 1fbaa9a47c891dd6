import pytest

from tests.support.accounts import request_credentials, sign_up
from tests.support.moderation import create_suspended_user
from tests.support.responses import get_refusal

EXPORT_PATH = "/suspended-account/export"
DELETE_PATH = "/suspended-account/delete"


@pytest.fixture
async def suspended_user(session):
    return await create_suspended_user(session)


@pytest.fixture
async def credentials(client, mailer, suspended_user):
    return await request_credentials(client, mailer, suspended_user.email)


async def test_code_that_sign_in_refused_exports_the_account(client, credentials):
    await client.post("/auth/verify", json=credentials)

    export = (await client.post(EXPORT_PATH, json=credentials)).json()

    assert export["account"]["email"] == credentials["email"]
    assert [item["reason"] for item in export["records"]["suspensions"]] == ["spam"]


async def test_one_code_serves_an_export_and_a_deletion(
    client, session, credentials, suspended_user
):
    await client.post(EXPORT_PATH, json=credentials)

    await client.post(DELETE_PATH, json=credentials)

    await session.refresh(suspended_user)
    assert (suspended_user.state, suspended_user.display_name) == ("deleted", "")


@pytest.mark.parametrize("path", [EXPORT_PATH, DELETE_PATH])
async def test_wrong_code_is_refused(client, credentials, path):
    response = await client.post(path, json=credentials | {"code": "1"})

    assert get_refusal(response) == (400, "invalid_code")


@pytest.mark.parametrize("path", [EXPORT_PATH, DELETE_PATH])
async def test_active_account_is_refused(client, mailer, user, path):
    response = await client.post(path, json=await request_credentials(client, mailer, user.email))

    assert get_refusal(response) == (409, "account_not_suspended")


async def test_email_cannot_sign_up_after_the_deletion(client, mailer, credentials):
    await client.post(DELETE_PATH, json=credentials)

    response = await sign_up(client, mailer, credentials["email"])

    assert get_refusal(response) == (403, "email_suspended")


async def test_lifting_the_suspension_frees_the_email_for_a_new_account(
    client, mailer, moderator_client, credentials, suspended_user
):
    await client.post(DELETE_PATH, json=credentials)

    await moderator_client.delete(f"/moderation/suspensions/{suspended_user.id}")

    response = await sign_up(client, mailer, credentials["email"])
    assert response.json()["user"]["id"] != str(suspended_user.id)
