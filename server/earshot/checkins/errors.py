import math
from datetime import datetime

from earshot.core.errors import ConflictError
from earshot.core.local_time import format_local_time
from earshot.gigs.check_in_terms import CHECK_IN_RADIUS_METERS


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"
    message = "You've already checked in at this gig."


class CancelledGigCheckInError(ConflictError):
    code = "gig_cancelled"
    message = "This gig was cancelled, so you can't check in."


class CheckInNotOpenError(ConflictError):
    code = "outside_check_in_window"

    def __init__(self, opens_at: datetime, time_zone: str) -> None:
        super().__init__(f"Check-in opens on {format_local_time(opens_at, time_zone)}.")


class CheckInClosedError(ConflictError):
    code = "outside_check_in_window"
    message = "This gig has ended, so check-in is closed."


class OutsideCheckInRadiusError(ConflictError):
    code = "outside_check_in_radius"

    def __init__(self, distance_meters: float) -> None:
        super().__init__(
            f"You're {_format_distance(distance_meters)} from the venue. "
            f"Check in when you're within {CHECK_IN_RADIUS_METERS} m."
        )


def _format_distance(distance_meters: float) -> str:
    # Rounds up, so that a refused distance never reads as the limit itself.
    rounded_meters = math.ceil(distance_meters / 10) * 10
    if rounded_meters < 1000:
        return f"{rounded_meters} m"
    return f"{round(distance_meters / 1000, 1):,g} km"
