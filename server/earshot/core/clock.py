"""The single source of the current time. Queries bind it instead of calling SQL `now()`."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
