"""The rows and the calendar that the steps of the seed share."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from earshot.accounts.models import User
from earshot.bands.models import Band
from earshot.core.clock import get_current_time
from earshot.core.local_time import convert_to_local_time
from earshot.venues.models import Venue

TIME_ZONE = "America/Chicago"
FAN_NAME = "Noor Vale"


@dataclass(frozen=True)
class Scene:
    """Each dictionary is keyed by name."""

    users: dict[str, User]
    venues: dict[str, Venue]
    bands: dict[str, Band]


def get_local_date() -> date:
    return convert_to_local_time(get_current_time(), TIME_ZONE).date()


def build_instant(day_offset: int, local_time: str = "12:00") -> datetime:
    """Return the instant of `local_time` in Austin, `day_offset` days from today."""
    day = get_local_date() + timedelta(days=day_offset)
    return datetime.combine(day, time.fromisoformat(local_time), ZoneInfo(TIME_ZONE)).astimezone(
        UTC
    )
