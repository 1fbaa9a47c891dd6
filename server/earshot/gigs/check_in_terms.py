"""The check-in limits. They are part of a gig's public detail, so guests see them too."""

from datetime import datetime, timedelta

from earshot.badges.rules import POINTS_PER_CHECK_IN
from earshot.core.local_time import convert_to_local_time
from earshot.core.schemas import ApiModel
from earshot.gigs.models import GIG_DURATION

CHECK_IN_LEAD_TIME = timedelta(hours=1)
CHECK_IN_RADIUS_METERS = 300


class CheckInTerms(ApiModel):
    """The window and the radius are inclusive."""

    opens_at: datetime
    opens_at_local: datetime
    closes_at: datetime
    closes_at_local: datetime
    radius_meters: int
    points: int


def build_check_in_terms(starts_at: datetime, time_zone: str) -> CheckInTerms:
    opens_at = starts_at - CHECK_IN_LEAD_TIME
    closes_at = starts_at + GIG_DURATION
    return CheckInTerms(
        opens_at=opens_at,
        opens_at_local=convert_to_local_time(opens_at, time_zone),
        closes_at=closes_at,
        closes_at_local=convert_to_local_time(closes_at, time_zone),
        radius_meters=CHECK_IN_RADIUS_METERS,
        points=POINTS_PER_CHECK_IN,
    )
