import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from earshot.accounts.models import SignInCode, UserState
from tests.support.accounts import create_user, request_credentials
from tests.support.responses import get_refusal

EMAIL = "noor@example.com"
PROFILE = {"displayName": "Noor Vale", "birthDate": "1995-04-12"}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(datetime(2027, 6, 10, 12, tzinfo=UTC), tick=False)


async def request_code(client, mailer):
    return (await request_credentials(client, mailer, EMAIL))["code"]


async def verify_code(client, sign_in_code, **overrides):
    body = {"email": EMAIL, "code": sign_in_code, **PROFILE, **overrides}
    return await client.post("/auth/verify", json=body)


async def submit_wrong_codes(client, correct_code, attempt_count):
    wrong_code = f"{(int(correct_code) + 1) % 1_000_000:06d}"
    return await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(attempt_count)))


@pytest.fixture
async def sign_in_code(client, mailer):
    return await request_code(client, mailer)


async def test_verify_creates_an_audience_account(client, sign_in_code):
    response = await verify_code(client, sign_in_code)

    user = response.json()["user"]
    assert (user["email"], user["displayName"], user["roles"]) == (EMAIL, "Noor Vale", ["audience"])


async def test_verify_signs_in_a_returning_user_without_a_profile(client, session, sign_in_code):
    user = await create_user(session, email=EMAIL)

    response = await verify_code(client, sign_in_code, displayName=None, birthDate=None)

    assert response.json()["user"]["id"] == str(user.id)


async def test_verify_requires_a_profile_from_a_new_user(client, sign_in_code):
    response = await verify_code(client, sign_in_code, displayName=None, birthDate=None)

    assert get_refusal(response) == (422, "profile_required")


async def test_profile_step_does_not_consume_the_code(client, sign_in_code):
    await verify_code(client, sign_in_code, displayName=None, birthDate=None)

    assert (await verify_code(client, sign_in_code)).status_code == 200


async def test_verify_ignores_email_case_and_surrounding_spaces(client, sign_in_code):
    assert (await verify_code(client, sign_in_code, email=" Noor@Example.COM ")).status_code == 200


@pytest.mark.parametrize("email", ["o’neil@example.com", "\u202ao'neil@example.com\u202c"])
async def test_code_goes_to_the_plain_form_of_a_typed_email(client, mailer, email):
    await client.post("/auth/code", json={"email": email})

    assert mailer.sent_emails[-1].recipient == "o'neil@example.com"


async def test_verify_accepts_a_pasted_code_with_whitespace(client, sign_in_code):
    assert (
        await verify_code(client, f"{sign_in_code[:3]} {sign_in_code[3:]}\n")
    ).status_code == 200


async def test_code_is_stored_as_a_hash(session, sign_in_code):
    stored_code = await session.get(SignInCode, EMAIL)

    assert stored_code.code_hash.startswith("$pbkdf2-sha256$")


async def test_code_is_single_use_under_parallel_requests(client, sign_in_code):
    responses = await asyncio.gather(
        verify_code(client, sign_in_code), verify_code(client, sign_in_code)
    )

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(
    client, sign_in_code, time_machine, elapsed_seconds, expected_status
):
    time_machine.shift(elapsed_seconds)

    assert (await verify_code(client, sign_in_code)).status_code == expected_status


@pytest.mark.parametrize(
    ("birth_date", "expected_refusal"),
    [
        ("2011-06-10", (200, None)),
        ("2011-06-11", (403, "underage")),
        ("1958-11-23", (200, None)),
        ("2030-01-01", (422, "invalid_input")),
    ],
)
async def test_sign_up_requires_age_sixteen(client, sign_in_code, birth_date, expected_refusal):
    assert (
        get_refusal(await verify_code(client, sign_in_code, birthDate=birth_date))
        == expected_refusal
    )


async def test_four_failures_allow_a_retry(client, sign_in_code):
    await submit_wrong_codes(client, sign_in_code, 4)

    assert (await verify_code(client, sign_in_code)).status_code == 200


async def test_five_failures_lock_out_the_correct_code(client, sign_in_code):
    await submit_wrong_codes(client, sign_in_code, 5)

    assert get_refusal(await verify_code(client, sign_in_code)) == (429, "email_locked")


async def test_parallel_attempts_get_exactly_five_guesses(client, sign_in_code):
    responses = await submit_wrong_codes(client, sign_in_code, 20)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 15


async def test_locked_email_cannot_request_a_code(client, sign_in_code):
    await submit_wrong_codes(client, sign_in_code, 5)

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_refusal(response) == (429, "email_locked")
    assert response.headers["Retry-After"] == "900"


async def test_new_code_keeps_the_failure_count(client, mailer, sign_in_code, time_machine):
    await submit_wrong_codes(client, sign_in_code, 4)
    time_machine.shift(30)
    new_code = await request_code(client, mailer)
    await submit_wrong_codes(client, new_code, 1)

    assert get_refusal(await verify_code(client, new_code)) == (429, "email_locked")


async def test_lockout_ends_after_fifteen_minutes(client, mailer, sign_in_code, time_machine):
    await submit_wrong_codes(client, sign_in_code, 5)
    time_machine.shift(timedelta(minutes=15))

    assert (await verify_code(client, await request_code(client, mailer))).status_code == 200


async def test_second_code_within_thirty_seconds_is_refused(client, sign_in_code):
    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_refusal(response) == (429, "rate_limited")


async def test_email_receives_at_most_ten_codes_an_hour(client, mailer, time_machine):
    for _ in range(11):
        await client.post("/auth/code", json={"email": EMAIL})
        time_machine.shift(30)

    assert len(mailer.sent_emails) == 10


async def test_suspended_user_cannot_sign_in(client, session, sign_in_code):
    await create_user(session, email=EMAIL, state=UserState.SUSPENDED)

    assert get_refusal(await verify_code(client, sign_in_code)) == (403, "account_suspended")


async def test_email_with_an_encoded_word_is_refused(client):
    response = await client.post("/auth/code", json={"email": "=?utf-8?q?ada?=@example.com"})

    assert list(response.json()["fields"]) == ["email"]
