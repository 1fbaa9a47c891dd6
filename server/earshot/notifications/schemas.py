from datetime import datetime
from uuid import UUID

from earshot.core.schemas import ApiModel, RowModel
from earshot.notifications.models import NotificationType


class NotificationResponse(RowModel):
    id: UUID
    type: NotificationType
    title: str
    body: str
    gig_id: UUID | None
    band_id: UUID | None
    venue_id: UUID | None
    slot_id: UUID | None
    application_id: UUID | None
    agreement_id: UUID | None
    claim_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ApiModel):
    unread_count: int
