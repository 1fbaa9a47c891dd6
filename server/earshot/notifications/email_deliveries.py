"""The transactional outbox of notification emails. Delivery is at least once."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Row, delete, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.core.clock import get_current_time
from earshot.core.database import Database
from earshot.core.mail import Mailer
from earshot.notifications.email_content import build_notification_email
from earshot.notifications.email_rules import EMAILED_TYPES, get_email_delay, should_send_email
from earshot.notifications.models import EmailDelivery, Notification, NotificationType

CONCURRENT_EMAIL_COUNT = 8
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 30 * 60
# About 5 days of retries. The limit ends deliveries to an address that is refused permanently.
MAX_ATTEMPT_COUNT = 250

logger = structlog.get_logger()


async def queue_email_deliveries(
    session: AsyncSession, batch_id: UUID, notification_type: NotificationType
) -> None:
    if notification_type not in EMAILED_TYPES:
        return
    next_attempt_at = get_current_time() + get_email_delay(notification_type)
    rows = select(Notification.id, literal(next_attempt_at)).where(
        Notification.batch_id == batch_id
    )
    await session.execute(
        insert(EmailDelivery).from_select(["notification_id", "next_attempt_at"], rows)
    )


async def send_due_emails(database: Database, mailer: Mailer) -> None:
    """Send until no delivery is due, or until a whole group fails, which indicates an outage."""
    while rows := await _load_due_deliveries(database):
        outcomes = await asyncio.gather(
            *(_attempt_delivery(database, mailer, *row) for row in rows)
        )
        if not any(outcomes):
            return


async def _load_due_deliveries(
    database: Database,
) -> Sequence[Row[EmailDelivery, Notification, User]]:
    async with database.begin_transaction() as session:
        result = await session.execute(
            select(EmailDelivery, Notification, User)
            .join_from(EmailDelivery, Notification)
            .join(User)
            .where(EmailDelivery.next_attempt_at <= get_current_time())
            .order_by(EmailDelivery.next_attempt_at)
            .limit(CONCURRENT_EMAIL_COUNT)
        )
        return result.all()


async def _attempt_delivery(
    database: Database,
    mailer: Mailer,
    delivery: EmailDelivery,
    notification: Notification,
    user: User,
) -> bool:
    """Return False if the send failed. No database connection is held during the send."""
    try:
        if should_send_email(notification, user):
            await mailer.send_email(build_notification_email(notification, user))
    except Exception:
        # Any failure postpones this delivery, so that it cannot block the deliveries behind it.
        logger.exception("email_delivery_failed", notification_id=str(notification.id))
        async with database.begin_transaction() as session:
            await _record_failure(session, delivery)
        return False
    async with database.begin_transaction() as session:
        await _delete_delivery(session, delivery)
    return True


async def _record_failure(session: AsyncSession, delivery: EmailDelivery) -> None:
    attempt_count = delivery.attempt_count + 1
    if attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("email_delivery_abandoned", notification_id=str(delivery.notification_id))
        await _delete_delivery(session, delivery)
        return
    delay_seconds = min(
        FIRST_RETRY_DELAY_SECONDS * 2**delivery.attempt_count, MAX_RETRY_DELAY_SECONDS
    )
    await session.execute(
        update(EmailDelivery)
        .where(EmailDelivery.notification_id == delivery.notification_id)
        .values(
            attempt_count=attempt_count,
            next_attempt_at=get_current_time() + timedelta(seconds=delay_seconds),
        )
    )


async def _delete_delivery(session: AsyncSession, delivery: EmailDelivery) -> None:
    await session.execute(
        delete(EmailDelivery).where(EmailDelivery.notification_id == delivery.notification_id)
    )
