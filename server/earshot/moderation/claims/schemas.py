from uuid import UUID

from earshot.core.field_types import RequiredLongText
from earshot.core.schemas import ApiModel, RowModel
from earshot.venues.schemas import ClaimResponse, VenueSummary


class ClaimRejection(ApiModel):
    reason: RequiredLongText


class Claimant(RowModel):
    id: UUID
    display_name: str
    email: str | None


class ClaimWithClaimant(ClaimResponse):
    claimant: Claimant


class ModerationClaim(ClaimWithClaimant):
    venue: VenueSummary
    # Rivals are the other pending claims for the same venue. `rivals` holds the oldest few.
    rival_count: int
    rivals: list[ClaimWithClaimant]
    can_decide: bool
