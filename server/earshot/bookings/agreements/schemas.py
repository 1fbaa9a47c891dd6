from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from earshot.bands.schemas import BandSummary
from earshot.bookings.negotiation_models import AgreementState, Party
from earshot.bookings.negotiations.schemas import ProposalResponse
from earshot.core.field_types import LongText, StoredMoney
from earshot.core.schemas import ApiModel, StartTimeModel
from earshot.venues.schemas import VenueSummary


class AgreementAction(StrEnum):
    MESSAGE = "message"
    COUNTER = "counter"
    SIGN = "sign"
    CANCEL = "cancel"
    REOPEN = "reopen"


class SignRequest(ApiModel):
    proposal_id: UUID


class CancelRequest(ApiModel):
    reason: LongText = ""


class AgreementResponse(StartTimeModel):
    id: UUID
    application_id: UUID
    slot_id: UUID
    band_id: UUID
    venue_id: UUID
    # Null until both parties have signed, and after a takedown of the gig.
    gig_id: UUID | None
    band: BandSummary
    venue: VenueSummary
    state: AgreementState
    duration_minutes: int
    fee: StoredMoney
    currency: str
    cancel_notice_days: int
    cancel_deadline: datetime
    cancel_deadline_local: datetime
    band_signed_at: datetime | None
    band_signed_at_local: datetime | None
    venue_signed_at: datetime | None
    venue_signed_at_local: datetime | None
    cancelled_by: UUID | None
    cancelled_by_party: Party | None
    cancelled_at: datetime | None
    cancelled_at_local: datetime | None
    cancel_reason: str
    late_cancel: bool
    is_notice_waived: bool = Field(
        description="The viewer can cancel after the deadline with no mark.", examples=[False]
    )
    viewer_party: Party
    unavailable_parties: list[Party] = Field(examples=[[]])
    allowed_actions: list[AgreementAction]


class AgreementDetail(AgreementResponse):
    # Ordered by version, so the last one holds the agreement's terms.
    proposals: list[ProposalResponse]
