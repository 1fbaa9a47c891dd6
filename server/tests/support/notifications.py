from sqlalchemy import select

from earshot.notifications.models import Notification, NotificationType
from earshot.notifications.service import NotificationContent, notify_users


def build_content(**overrides):
    defaults = {
        "type": NotificationType.PROPOSAL,
        "title": "New terms from The Copper Heron",
        "body": "Fri, May 28 at 9:00 PM for $475",
    }
    return NotificationContent(**defaults | overrides)


async def send_notification(database, *users, **content_overrides):
    async with database.begin_transaction() as session:
        await notify_users(session, [user.id for user in users], build_content(**content_overrides))


async def list_notification_bodies(session):
    bodies = await session.scalars(select(Notification.body).order_by(Notification.created_at))
    return bodies.all()


async def list_notifications(session, user_id):
    notifications = await session.scalars(
        select(Notification)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at)
    )
    return notifications.all()


async def list_notification_types(session, user_id):
    return [notification.type for notification in await list_notifications(session, user_id)]


async def list_recipient_ids(session, notification_type):
    statement = select(Notification.user_id).where(Notification.type == notification_type)
    return list(await session.scalars(statement))
