from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from earshot.bookings.models import SlotState
from earshot.core.field_types import Money
from earshot.core.local_time import convert_to_local_time
from earshot.core.schemas import StartTimeModel
from earshot.styles.models import StyleId
from earshot.venues.schemas import VenueSummary

CancelNoticeDays = Annotated[int, Field(ge=2, le=365)]


class SlotResponse(StartTimeModel):
    id: UUID
    venue_id: UUID
    venue: VenueSummary
    duration_minutes: int
    styles: list[StyleId]
    fee_offered: Money
    currency: str
    cancel_notice_days: int
    apply_by: datetime
    price_note: str
    note: str
    state: SlotState = Field(validation_alias="current_state")

    @computed_field
    def apply_by_local(self) -> datetime:
        return convert_to_local_time(self.apply_by, self.time_zone)
