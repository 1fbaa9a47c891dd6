from datetime import datetime
from uuid import UUID

from earshot.core.field_types import TextLine
from earshot.core.schemas import ApiModel
from earshot.gigs.schemas import GigDetail


class PlanRequest(ApiModel):
    gig_id: UUID


class PlanUpdate(ApiModel):
    calendar_event_id: TextLine | None


class PlanResponse(ApiModel):
    """Carries the gig's whole detail, so that a cached plan opens offline."""

    gig_id: UUID
    calendar_event_id: str | None
    created_at: datetime
    checked_in_at: datetime | None
    is_past: bool
    gig: GigDetail
