"""The single source of the current time. Queries bind it instead of calling SQL `now()`."""

from datetime import UTC, datetime

from sqlalchemy import DateTime, bindparam


def get_current_time() -> datetime:
    return datetime.now(UTC)


# Reads the clock on each execution, so a statement that is built once can use it.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))
