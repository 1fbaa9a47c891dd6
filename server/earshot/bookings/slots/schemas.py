from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from earshot.bookings.models import DEFAULT_DURATION_MINUTES, SlotState
from earshot.core.field_types import LocalDateTime, LongText, Money, PriceNote, StoredMoney
from earshot.core.local_time import convert_to_local_time
from earshot.core.schemas import ApiModel, StartTimeModel
from earshot.styles.models import StyleId
from earshot.styles.schemas import UniqueStyleIds
from earshot.venues.schemas import VenueSummary

MAX_WEEK_COUNT = 26

CancelNoticeDays = Annotated[int, Field(ge=2, le=365)]
DurationMinutes = Annotated[int, Field(ge=15, le=720)]
SlotStyles = Annotated[UniqueStyleIds, Field(min_length=1)]


class SlotAction(StrEnum):
    EDIT = "edit"
    # Change the start, duration, fee or cancellation notice.
    EDIT_TERMS = "edit_terms"
    WITHDRAW = "withdraw"
    REOPEN = "reopen"
    DUPLICATE = "duplicate"


class SlotCreate(ApiModel):
    """Publishes `week_count` weekly slots. A repeated `client_request_id` publishes nothing."""

    venue_id: UUID
    starts_at_local: LocalDateTime
    styles: SlotStyles
    fee_offered: Money
    cancel_notice_days: CancelNoticeDays
    apply_by_local: LocalDateTime
    price_note: PriceNote = ""
    duration_minutes: DurationMinutes = DEFAULT_DURATION_MINUTES
    note: LongText = ""
    week_count: Annotated[int, Field(ge=1, le=MAX_WEEK_COUNT)] = 1
    client_request_id: UUID | None = None


class SlotUpdate(ApiModel):
    """Omitted fields keep their values."""

    starts_at_local: LocalDateTime | None = None
    styles: SlotStyles | None = None
    fee_offered: Money | None = None
    cancel_notice_days: CancelNoticeDays | None = None
    apply_by_local: LocalDateTime | None = None
    price_note: PriceNote | None = None
    duration_minutes: DurationMinutes | None = None
    note: LongText | None = None


class SlotResponse(StartTimeModel):
    id: UUID
    venue_id: UUID
    venue: VenueSummary
    duration_minutes: int
    styles: list[StyleId]
    fee_offered: StoredMoney
    currency: str
    cancel_notice_days: int
    apply_by: datetime
    price_note: str
    note: str
    state: SlotState = Field(validation_alias="current_state")

    @computed_field
    def apply_by_local(self) -> datetime:
        return convert_to_local_time(self.apply_by, self.time_zone)


class SlotDetail(SlotResponse):
    """A band's owner gets only `viewer_band_id`, and the publisher gets only the other fields."""

    viewer_band_id: UUID | None = None
    application_count: int | None = None
    unanswered_count: int | None = None
    booked_band_name: str | None = None
    booked_fee: StoredMoney | None = None
    allowed_actions: list[SlotAction]


class MatchCount(ApiModel):
    band_count: int
