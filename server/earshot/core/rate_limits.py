"""Fixed-window rate limits, stored in PostgreSQL so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from earshot.core.clock import get_current_time
from earshot.core.errors import RateLimitError
from earshot.core.models import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    used_count: Mapped[int]
    window_ends_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str | UUID, count: int = 1
) -> None:
    """Add `count` uses for `subject`, or raise RateLimitError. A rollback refunds the uses."""
    now = get_current_time()
    window_ends_at = now + limit.window
    is_expired = RateLimitCounter.window_ends_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            limit_name=limit.name,
            subject=str(subject),
            used_count=count,
            window_ends_at=window_ends_at,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.limit_name, RateLimitCounter.subject],
            set_={
                "used_count": case((is_expired, count), else_=RateLimitCounter.used_count + count),
                "window_ends_at": case(
                    (is_expired, window_ends_at), else_=RateLimitCounter.window_ends_at
                ),
            },
        )
        .returning(RateLimitCounter.used_count, RateLimitCounter.window_ends_at)
    )
    counter = result.one()
    if counter.used_count > limit.max_count:
        retry_after_seconds = math.ceil((counter.window_ends_at - now).total_seconds())
        raise RateLimitError(limit.message, retry_after_seconds)


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Return one committed use, for an action that failed after its commit."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.limit_name == limit.name, RateLimitCounter.subject == subject)
        .values(used_count=RateLimitCounter.used_count - 1)
    )
