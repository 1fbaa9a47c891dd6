from datetime import UTC, datetime, timedelta

import pytest

from tests.support.accounts import create_auth_headers, create_user
from tests.support.responses import get_refusal


@pytest.fixture
async def headers(session, time_machine):
    time_machine.move_to(datetime(2027, 6, 10, tzinfo=UTC), tick=False)
    return await create_auth_headers(session, await create_user(session))


@pytest.mark.parametrize("invalid_headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_a_valid_token_is_refused(client, invalid_headers):
    response = await client.get("/me", headers=invalid_headers)

    assert get_refusal(response) == (401, "unauthenticated")


async def test_token_expires_after_thirty_days(client, headers, time_machine):
    time_machine.shift(timedelta(days=30))

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_refreshed_token_outlives_the_original(client, headers, time_machine):
    time_machine.shift(timedelta(days=20))
    token = (await client.post("/auth/refresh", headers=headers)).json()["token"]
    time_machine.shift(timedelta(days=20))

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_sign_out_revokes_the_token(client, headers):
    await client.post("/auth/sign-out", headers=headers)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, session):
    user = await create_user(session)
    other_device_headers = await create_auth_headers(session, user)

    await client.post("/auth/sign-out", headers=await create_auth_headers(session, user))

    assert (await client.get("/me", headers=other_device_headers)).status_code == 200
