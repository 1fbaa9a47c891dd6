from dataclasses import dataclass
from typing import Literal

POINTS_PER_CHECK_IN = 10


@dataclass(frozen=True)
class BadgeRule:
    id: str
    name: str
    description: str
    metric: Literal["gigs", "styles"]
    required_count: int


BADGE_RULES = (
    BadgeRule("first_gig", "First gig", "Check in at your first gig", "gigs", 1),
    BadgeRule("high_five", "High five", "Check in at 5 gigs", "gigs", 5),
    BadgeRule("explorer", "Explorer", "Check in at gigs of 5 different styles", "styles", 5),
    BadgeRule("front_row", "Front row", "Check in at 25 gigs", "gigs", 25),
)
