"""Creates notifications, with their email deliveries and their push."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, and_, delete, exists, insert, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User, UserState
from earshot.core.clock import get_current_time
from earshot.notifications.email_deliveries import queue_email_deliveries
from earshot.notifications.models import Notification, NotificationType
from earshot.notifications.push import Push, send_push_after_commit

MESSAGE_BURST_WINDOW = timedelta(hours=1)


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    type: NotificationType
    title: str
    body: str
    gig_id: UUID | None = None
    band_id: UUID | None = None
    venue_id: UUID | None = None
    slot_id: UUID | None = None
    application_id: UUID | None = None
    agreement_id: UUID | None = None
    claim_id: UUID | None = None


async def notify_users(
    session: AsyncSession, user_ids: Sequence[UUID] | Select[UUID], content: NotificationContent
) -> None:
    """Notify each distinct active user in `user_ids`, with a constant number of queries."""
    recipients = select(User.id).where(User.id.in_(user_ids), User.state == UserState.ACTIVE)
    if content.type == NotificationType.MESSAGE:
        recipients = await _collapse_message_burst(session, recipients, content.application_id)

    batch_id = uuid4()
    recipient_ids = await _insert_notifications(session, recipients, content, batch_id)
    if recipient_ids:
        await queue_email_deliveries(session, batch_id, content.type)
        push = Push(batch_id, recipient_ids, content.type, content.title, content.body)
        send_push_after_commit(session, push)


async def _collapse_message_burst(
    session: AsyncSession, recipients: Select[UUID], application_id: UUID | None
) -> Select[UUID]:
    """Keep one message notification per user and thread.

    Delete a notification that is read or older than MESSAGE_BURST_WINDOW, and return the
    recipients who have none left. The caller's application row lock serializes these steps.
    """
    is_thread_message = and_(
        Notification.type == NotificationType.MESSAGE, Notification.application_id == application_id
    )
    burst_start = get_current_time() - MESSAGE_BURST_WINDOW
    await session.execute(
        delete(Notification).where(
            is_thread_message,
            Notification.user_id.in_(recipients),
            or_(Notification.read_at.is_not(None), Notification.created_at < burst_start),
        )
    )
    return recipients.where(~exists().where(is_thread_message, Notification.user_id == User.id))


async def _insert_notifications(
    session: AsyncSession, recipients: Select[UUID], content: NotificationContent, batch_id: UUID
) -> Sequence[UUID]:
    values = {**asdict(content), "batch_id": batch_id, "created_at": get_current_time()}
    columns = Notification.__table__.columns
    rows = recipients.add_columns(
        *(literal(value, columns[name].type) for name, value in values.items())
    )
    recipient_ids = await session.scalars(
        insert(Notification)
        .from_select(["user_id", *values], rows, include_defaults=False)
        .returning(Notification.user_id)
    )
    return recipient_ids.all()
