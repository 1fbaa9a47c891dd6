"""Conversion between instants and wall-clock time in an IANA time zone."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from earshot.core.errors import InvalidInputError


def convert_to_local_time(instant: datetime, time_zone: str) -> datetime:
    zoned_time = instant.astimezone(ZoneInfo(time_zone))
    # Twice as fast as replace(tzinfo=None). This runs for every time in every response.
    return datetime.combine(zoned_time, zoned_time.time())


def convert_to_instant(local_time: datetime, time_zone: str, *, field_name: str) -> datetime:
    """Return the first occurrence of `local_time`. Refuse `field_name` if the time is skipped."""
    instant = local_time.replace(tzinfo=ZoneInfo(time_zone), fold=0).astimezone(UTC)
    if convert_to_local_time(instant, time_zone) != local_time:
        skipped_time = format_datetime(local_time, "h:mm a 'on' MMMM d", locale="en")
        raise InvalidInputError(
            {field_name: f"The clocks go forward and skip {skipped_time}. Choose another time."}
        )
    return instant


def format_local_time(instant: datetime, time_zone: str) -> str:
    """Format an instant for notification and error text: `Fri, May 28 at 9:00 PM`."""
    local_time = convert_to_local_time(instant, time_zone)
    return format_datetime(local_time, "EEE, MMM d 'at' h:mm a", locale="en")
