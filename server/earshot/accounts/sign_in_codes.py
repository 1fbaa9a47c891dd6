"""Emailed one-time codes and the lockout after repeated failures."""

import asyncio
import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.errors import EmailLockedError, InvalidCodeError
from earshot.accounts.models import SignInCode
from earshot.core.clock import get_current_time
from earshot.core.mail import Email, Mailer, MailUnavailableError
from earshot.core.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_FAILED_ATTEMPTS = 5

EMAIL_RATE_LIMITS = (
    RateLimit("code_resend", 1, timedelta(seconds=30), "You can ask for 1 code every 30 seconds."),
    RateLimit("codes_per_email", 10, timedelta(hours=1), "You can ask for 10 codes an hour."),
)
IP_ADDRESS_RATE_LIMIT = RateLimit(
    "codes_per_ip_address", 200, timedelta(hours=1), "This network can ask for 200 codes an hour."
)


async def send_sign_in_code(
    session: AsyncSession, mailer: Mailer, email: str, ip_address: str
) -> None:
    sign_in_code = await _lock_sign_in_code(session, email) or SignInCode(email=email)
    for limit in EMAIL_RATE_LIMITS:
        await consume_rate_limit(session, limit, email)
    await consume_rate_limit(session, IP_ADDRESS_RATE_LIMIT, ip_address)

    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code.code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    sign_in_code.expires_at = get_current_time() + CODE_LIFETIME
    session.add(sign_in_code)
    # Commit first, so that a slow SMTP server holds no database connection or lock.
    await session.commit()

    try:
        await mailer.send_email(_build_code_email(email, code))
    except MailUnavailableError:
        for limit in EMAIL_RATE_LIMITS:
            await refund_rate_limit(session, limit, email)
        await session.commit()
        raise


async def check_sign_in_code(session: AsyncSession, email: str, code: str) -> SignInCode:
    """Return the locked row if `code` is correct. The caller deletes it to consume the code."""
    sign_in_code = await _lock_sign_in_code(session, email)
    now = get_current_time()
    if sign_in_code is None or sign_in_code.expires_at <= now:
        raise InvalidCodeError
    if await asyncio.to_thread(pbkdf2_sha256.verify, code, sign_in_code.code_hash):
        return sign_in_code

    sign_in_code.failed_attempt_count += 1
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        sign_in_code.failed_attempt_count = 0
        sign_in_code.locked_until = now + LOCKOUT_DURATION
    # Commit the failure count, because the exception rolls the request's transaction back.
    await session.commit()
    raise InvalidCodeError


async def _lock_sign_in_code(session: AsyncSession, email: str) -> SignInCode | None:
    """Lock the row so that parallel attempts serialize, and refuse a locked-out email."""
    sign_in_code = await session.get(SignInCode, email, with_for_update=True)
    now = get_current_time()
    if sign_in_code and sign_in_code.locked_until and sign_in_code.locked_until > now:
        raise EmailLockedError(sign_in_code.locked_until - now)
    return sign_in_code


def _build_code_email(email: str, code: str) -> Email:
    return Email(
        recipient=email,
        subject=f"{code} is your Earshot code",
        text=(
            f"Your Earshot sign-in code is {code}\n\n"
            "It works for 10 minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
