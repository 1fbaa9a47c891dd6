"""Deletes expired rows. Requests compare times, so none of them depends on these jobs."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, func, inspect, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import AuthSession, SignInCode
from earshot.bookings.models import DeclinedOffer, Slot
from earshot.core.clock import get_current_time
from earshot.core.models import Base
from earshot.core.rate_limits import RateLimitCounter
from earshot.notifications.models import Notification

NOTIFICATION_RETENTION = timedelta(days=180)


async def delete_expired_sign_in_codes(session: AsyncSession) -> None:
    """A row also stores the email's lockout, so it stays until both have expired."""
    expires_at = func.greatest(SignInCode.expires_at, SignInCode.locked_until)
    await _delete_unlocked_rows(session, SignInCode, expires_at <= get_current_time())


async def delete_expired_auth_sessions(session: AsyncSession) -> None:
    await _delete_unlocked_rows(session, AuthSession, AuthSession.expires_at <= get_current_time())


async def delete_expired_rate_limit_counters(session: AsyncSession) -> None:
    is_expired = RateLimitCounter.window_ends_at <= get_current_time()
    await _delete_unlocked_rows(session, RateLimitCounter, is_expired)


async def delete_expired_notifications(session: AsyncSession) -> None:
    is_expired = Notification.created_at <= get_current_time() - NOTIFICATION_RETENTION
    await _delete_unlocked_rows(session, Notification, is_expired)


async def delete_expired_declined_offers(session: AsyncSession) -> None:
    has_slot_started = exists().where(
        Slot.id == DeclinedOffer.slot_id, Slot.starts_at <= get_current_time()
    )
    await _delete_unlocked_rows(session, DeclinedOffer, has_slot_started)


async def _delete_unlocked_rows(
    session: AsyncSession, model: type[Base], condition: ColumnElement[bool]
) -> None:
    # SKIP LOCKED prevents a deadlock with a request. The next run deletes a skipped row.
    primary_key = inspect(model).primary_key
    row_keys = select(*primary_key).where(condition).with_for_update(skip_locked=True)
    await session.execute(
        delete(model)
        .where(tuple_(*primary_key).in_(row_keys))
        .execution_options(synchronize_session=False)
    )
