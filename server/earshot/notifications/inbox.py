"""Reads a user's notifications and marks them as read."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.clock import get_current_time
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.notifications.models import Notification
from earshot.notifications.schemas import NotificationResponse


async def list_notifications(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    rows, next_cursor = await fetch_page(
        session,
        select(Notification).where(Notification.user_id == user_id),
        page,
        sort_columns=[Notification.created_at, Notification.id],
        descending=True,
    )
    items = [NotificationResponse.model_validate(row.Notification) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def load_notification_batch(
    session: AsyncSession, batch_id: UUID, user_ids: Sequence[UUID]
) -> dict[UUID, NotificationResponse]:
    """Map each user in `user_ids` to that user's notification in the batch."""
    notifications = await session.scalars(
        select(Notification).where(
            Notification.batch_id == batch_id, Notification.user_id.in_(user_ids)
        )
    )
    return {item.user_id: NotificationResponse.model_validate(item) for item in notifications}


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).where(Notification.user_id == user_id, Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_notification_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> Notification:
    notification: Notification | None = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user_id)
        .values(read_at=func.coalesce(Notification.read_at, get_current_time()))
        .returning(Notification)
    )
    if notification is None:
        raise NotFoundError("notification")
    return notification


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=get_current_time())
    )


async def mark_thread_notifications_read(
    session: AsyncSession, user_id: UUID, application_id: UUID
) -> None:
    await mark_notifications_read(session, user_id, Notification.application_id == application_id)
