from datetime import datetime
from uuid import UUID

from earshot.badges.schemas import AwardedBadge, BadgeProgress, Rank
from earshot.core.field_types import Latitude, Longitude
from earshot.core.schemas import ApiModel
from earshot.gigs.schemas import GigSummary


class CheckInRequest(ApiModel):
    gig_id: UUID
    lat: Latitude
    lng: Longitude


class CheckInResponse(ApiModel):
    id: UUID
    gig_id: UUID
    at: datetime
    points: int
    gig: GigSummary


class CheckInResult(CheckInResponse):
    """A new check-in, with what it earned."""

    new_badges: list[AwardedBadge]
    rank_points: int
    rank: Rank
    is_new_rank: bool


class ProgressResponse(ApiModel):
    rank_points: int
    check_in_count: int
    rank: Rank
    badges: list[BadgeProgress]
