import math
from dataclasses import dataclass
from typing import Literal

POINTS_PER_CHECK_IN = 10

BadgeMetric = Literal["gigs", "styles"]


@dataclass(frozen=True)
class BadgeRule:
    id: str
    name: str
    description: str
    metric: BadgeMetric
    required_count: int


@dataclass(frozen=True)
class RankTier:
    name: str
    min_points: int


BADGE_RULES = (
    BadgeRule("first_gig", "First gig", "Check in at your first gig", "gigs", 1),
    BadgeRule("high_five", "High five", "Check in at 5 gigs", "gigs", 5),
    BadgeRule("explorer", "Explorer", "Check in at gigs of 5 different styles", "styles", 5),
    BadgeRule("front_row", "Front row", "Check in at 25 gigs", "gigs", 25),
)

RANK_TIERS = (RankTier("Newcomer", 0), RankTier("Regular", 50), RankTier("Legend", 200))


def get_rank_tier(points: int) -> RankTier:
    return next(tier for tier in reversed(RANK_TIERS) if points >= tier.min_points)


def find_next_rank_tier(points: int) -> RankTier | None:
    return next((tier for tier in RANK_TIERS if points < tier.min_points), None)


def count_check_ins_to_tier(points: int, tier: RankTier) -> int:
    return math.ceil((tier.min_points - points) / POINTS_PER_CHECK_IN)
