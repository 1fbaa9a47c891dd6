from datetime import datetime
from enum import StrEnum
from uuid import UUID

from earshot.bands.schemas import BandSummary, TrackResponse
from earshot.bookings.agreements.schemas import AgreementResponse
from earshot.bookings.models import ApplicationState, ClosureReason
from earshot.bookings.negotiation_models import Party
from earshot.bookings.negotiations.schemas import ProposalResponse
from earshot.bookings.slots.schemas import SlotResponse
from earshot.core.field_types import LocalDateTime, LongText, Money, StoredMoney
from earshot.core.schemas import ApiModel
from earshot.styles.models import StyleId


class ApplicationAction(StrEnum):
    SHORTLIST = "shortlist"
    UNSHORTLIST = "unshortlist"
    NEGOTIATE = "negotiate"
    REJECT = "reject"
    WITHDRAW = "withdraw"


class ComparisonColumn(StrEnum):
    BAND_NAME = "bandName"
    ASKING_FEE = "askingFee"
    RIDER_MATCH = "riderMatchPct"
    FOLLOWER_COUNT = "followerCount"


class SlotTerms(ApiModel):
    """The terms that a venue can edit until its slot's first application."""

    starts_at_local: LocalDateTime
    duration_minutes: int
    fee_offered: Money
    cancel_notice_days: int


class ApplicationCreate(ApiModel):
    """With `expected_terms`, a slot that has other terms refuses the application."""

    slot_id: UUID
    band_id: UUID
    asking_fee: Money
    note: LongText = ""
    expected_terms: SlotTerms | None = None


class NegotiationSummary(ApiModel):
    """The negotiation fields of an application. The first two are null until one is opened."""

    latest_proposal: ProposalResponse | None
    agreement: AgreementResponse | None
    unread_count: int


class ApplicationResponse(NegotiationSummary):
    id: UUID
    slot_id: UUID
    band_id: UUID
    slot: SlotResponse
    band: BandSummary
    asking_fee: StoredMoney
    currency: str
    rider_match_pct: int
    missing_items: list[str]
    note: str
    state: ApplicationState
    closure_reason: ClosureReason | None
    created_at: datetime
    viewer_party: Party
    allowed_actions: list[ApplicationAction]


class ComparedApplication(ApplicationResponse):
    shared_style: StyleId
    track: TrackResponse | None
    best_columns: list[ComparisonColumn]


class UnansweredCounts(ApiModel):
    """Maps the id of each of the caller's bands and venues to its count, if that is not 0."""

    counts: dict[UUID, int]
