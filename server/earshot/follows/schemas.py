from uuid import UUID

from earshot.bands.schemas import BandSummary
from earshot.core.pagination import Page
from earshot.core.schemas import ApiModel


class FollowRequest(ApiModel):
    band_id: UUID


class FollowStatus(ApiModel):
    band_id: UUID
    is_following: bool
    follower_count: int


class FollowedBandPage(Page[BandSummary]):
    total_count: int
