from datetime import datetime

from earshot.badges.rules import BadgeMetric
from earshot.core.schemas import ApiModel


class BadgeFields(ApiModel):
    id: str
    name: str
    rule: str


class AwardedBadge(BadgeFields):
    awarded_at: datetime


class BadgeProgress(BadgeFields):
    """`awarded_at` is null while the badge is locked."""

    metric: BadgeMetric
    current_count: int
    required_count: int
    awarded_at: datetime | None


class NextRank(ApiModel):
    name: str
    min_points: int
    remaining_check_in_count: int


class Rank(ApiModel):
    """`next` is null at the highest tier."""

    name: str
    min_points: int
    next: NextRank | None
