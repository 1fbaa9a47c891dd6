"""Dates in the demo's time zone, relative to today."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from earshot.core.clock import get_current_time
from earshot.core.local_time import convert_to_local_time

TIME_ZONE = "America/Chicago"


def get_local_date() -> date:
    return convert_to_local_time(get_current_time(), TIME_ZONE).date()


def build_local_time(day_offset: int, time_of_day: str, today: date) -> datetime:
    return datetime.combine(today + timedelta(days=day_offset), time.fromisoformat(time_of_day))


def build_instant(
    day_offset: int, time_of_day: str = "12:00", today: date | None = None
) -> datetime:
    """Return the instant of `time_of_day` in Austin, `day_offset` days from today."""
    local_time = build_local_time(day_offset, time_of_day, today or get_local_date())
    return local_time.replace(tzinfo=ZoneInfo(TIME_ZONE)).astimezone(UTC)
