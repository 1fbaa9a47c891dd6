from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from earshot.bands.schemas import BandSummary, TrackResponse
from earshot.core.field_types import LongText
from earshot.core.schemas import ApiModel, RowModel
from earshot.moderation.models import ModerationAction, ReportReason, ReportState, ReportTargetType
from earshot.moderation.schemas import ModeratedAccount
from earshot.venues.schemas import VenueSummary


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: LongText = ""


class ReportDecision(ApiModel):
    actions: Annotated[set[ModerationAction], Field(min_length=1)]


class ReportResponse(RowModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: str
    created_at: datetime


class ReportRecord(ReportResponse):
    content_title: str
    content_text: str
    state: ReportState
    applied_actions: list[ModerationAction]
    decided_at: datetime | None


class ModerationReport(ReportRecord):
    """`band`, `venue` and `track` are current, and null once removed. The reporter is omitted."""

    author: ModeratedAccount | None
    band: BandSummary | None
    venue: VenueSummary | None
    track: TrackResponse | None
    allowed_actions: list[ModerationAction]
