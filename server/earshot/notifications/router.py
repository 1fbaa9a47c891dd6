from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.notifications import inbox
from earshot.notifications.schemas import NotificationResponse, UnreadCountResponse

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(session, user.id, page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    user: CurrentUser, session: DatabaseSession
) -> UnreadCountResponse:
    unread_count = await inbox.count_unread_notifications(session, user.id)
    return UnreadCountResponse(unread_count=unread_count)


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: DatabaseSession) -> None:
    await inbox.mark_notifications_read(session, user.id)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(
    notification_id: UUID, user: CurrentUser, session: DatabaseSession
) -> NotificationResponse:
    notification = await inbox.mark_notification_read(session, user.id, notification_id)
    return NotificationResponse.model_validate(notification)
