"""The When filter: the range of start times that a search covers."""

from calendar import FRIDAY
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from earshot.gigs.models import GIG_DURATION
from earshot.gigs.schemas import GigFilters, WhenFilter

UPCOMING_DURATION = timedelta(days=30)
# A day's gigs include those that start after midnight, until this time.
DAY_END_TIME = time(6)
WEEKEND_START_TIME = time(18)
# Keeps an extreme bound representable in UTC.
LATEST_BOUND = datetime(9000, 1, 1, tzinfo=UTC)


class TimeWindow(NamedTuple):
    starts_from: datetime
    starts_before: datetime


def depends_on_time_zone(filters: GigFilters) -> bool:
    bounds = (filters.starts_from, filters.starts_before)
    has_local_bound = any(bound and bound.tzinfo is None for bound in bounds)
    return has_local_bound or filters.day is not None or filters.when != WhenFilter.UPCOMING


def calculate_time_window(filters: GigFilters, now: datetime, zone: ZoneInfo) -> TimeWindow:
    """Return the window in the time `zone` of the search point. It never holds an ended gig."""
    earliest_start = now - GIG_DURATION
    default_start, default_end = _calculate_when_window(filters, now, zone)

    def resolve_bound(bound: datetime) -> datetime:
        instant = bound if bound.tzinfo else bound.replace(tzinfo=zone)
        return min(max(instant, earliest_start), LATEST_BOUND)

    return TimeWindow(
        resolve_bound(filters.starts_from or default_start),
        resolve_bound(filters.starts_before or default_end),
    )


def _calculate_when_window(filters: GigFilters, now: datetime, zone: ZoneInfo) -> TimeWindow:
    """A bound without an offset is wall-clock time in `zone`."""
    today = now.astimezone(zone).date()
    if filters.day:
        return TimeWindow(datetime.combine(filters.day, time.min), _get_day_end(filters.day))
    if filters.when == WhenFilter.TODAY:
        return TimeWindow(now - GIG_DURATION, _get_day_end(today))
    if filters.when == WhenFilter.WEEKEND:
        friday = today + timedelta(days=FRIDAY - today.weekday())
        monday = friday + timedelta(days=3)
        return TimeWindow(
            datetime.combine(friday, WEEKEND_START_TIME), datetime.combine(monday, time.min)
        )
    return TimeWindow(now - GIG_DURATION, now + UPCOMING_DURATION)


def _get_day_end(day: date) -> datetime:
    return datetime.combine(day + timedelta(days=1), DAY_END_TIME)
