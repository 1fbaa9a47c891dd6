from datetime import UTC, datetime, timedelta

import pytest

from tests.support.responses import get_refusal


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2027, 6, 10, tzinfo=UTC), tick=False)


@pytest.mark.parametrize("invalid_headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_a_valid_token_is_refused(client, invalid_headers):
    response = await client.get("/me", headers=invalid_headers)

    assert get_refusal(response) == (401, "unauthenticated")


async def test_token_expires_after_thirty_days(user_client, time_machine):
    time_machine.shift(timedelta(days=30))

    assert (await user_client.get("/me")).status_code == 401


async def test_refreshed_token_outlives_the_original(client, user_client, time_machine):
    time_machine.shift(timedelta(days=20))
    token = (await user_client.post("/auth/refresh")).json()["token"]
    time_machine.shift(timedelta(days=20))

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_sign_out_revokes_the_token(user_client):
    await user_client.post("/auth/sign-out")

    assert (await user_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(create_client, user, user_client):
    other_device_client = await create_client(user)

    await user_client.post("/auth/sign-out")

    assert (await other_device_client.get("/me")).status_code == 200
