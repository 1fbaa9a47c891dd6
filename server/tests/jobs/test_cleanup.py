from datetime import timedelta

import pytest
from sqlalchemy import select

from earshot.accounts.models import AuthSession, SignInCode
from earshot.bookings.models import DeclinedOffer
from earshot.core.clock import get_current_time
from earshot.core.rate_limits import RateLimitCounter
from earshot.jobs.definitions import build_jobs
from earshot.notifications.models import Notification
from tests.support.accounts import create_user
from tests.support.bookings import create_slot
from tests.support.database import save_row
from tests.support.notifications import send_notification

PAST = timedelta(minutes=-10)
FUTURE = timedelta(minutes=10)


async def run_all_jobs(app):
    for job in build_jobs(app.state.database, app.state.mailer, app.state.file_storage):
        await job.run()


async def has_rows(session, model):
    return await session.scalar(select(select(model).exists()))


@pytest.mark.parametrize(
    ("expiry_offset", "lockout_offset", "is_kept"),
    [(PAST, None, False), (FUTURE, None, True), (PAST, FUTURE, True), (PAST, PAST, False)],
)
async def test_sign_in_code_is_kept_until_code_and_lockout_expire(
    app, session, expiry_offset, lockout_offset, is_kept
):
    now = get_current_time()
    sign_in_code = SignInCode(
        email="noor@example.com",
        code_hash="hash",
        expires_at=now + expiry_offset,
        locked_until=now + lockout_offset if lockout_offset else None,
    )
    await save_row(session, sign_in_code)

    await run_all_jobs(app)

    assert await has_rows(session, SignInCode) == is_kept


@pytest.mark.parametrize(("expiry_offset", "is_kept"), [(PAST, False), (FUTURE, True)])
async def test_auth_session_is_kept_until_it_expires(app, session, expiry_offset, is_kept):
    user = await create_user(session)
    expires_at = get_current_time() + expiry_offset
    await save_row(session, AuthSession(user_id=user.id, expires_at=expires_at))

    await run_all_jobs(app)

    assert await has_rows(session, AuthSession) == is_kept


@pytest.mark.parametrize(("expiry_offset", "is_kept"), [(PAST, False), (FUTURE, True)])
async def test_rate_limit_counter_is_kept_until_it_expires(app, session, expiry_offset, is_kept):
    counter = RateLimitCounter(
        limit_name="messages",
        subject="user",
        used_count=1,
        window_ends_at=get_current_time() + expiry_offset,
    )
    await save_row(session, counter)

    await run_all_jobs(app)

    assert await has_rows(session, RateLimitCounter) == is_kept


@pytest.mark.parametrize(("age_days", "is_kept"), [(180, False), (179, True)])
async def test_notification_is_kept_for_180_days(
    app, database, session, user, time_machine, age_days, is_kept
):
    await send_notification(database, user)
    time_machine.move_to(timedelta(days=age_days))

    await run_all_jobs(app)

    assert await has_rows(session, Notification) == is_kept


@pytest.mark.parametrize(("start_offset", "is_kept"), [(PAST, False), (FUTURE, True)])
async def test_decline_is_kept_until_its_slot_starts(
    app, session, band, venue, start_offset, is_kept
):
    slot = await create_slot(session, venue, starts_at=get_current_time() + start_offset)
    await save_row(session, DeclinedOffer(band_id=band.id, slot_id=slot.id))

    await run_all_jobs(app)

    assert await has_rows(session, DeclinedOffer) == is_kept
