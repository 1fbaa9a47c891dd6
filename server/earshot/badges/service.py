from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.badges.models import Badge, UserBadge
from earshot.badges.rules import (
    BADGE_RULES,
    BadgeMetric,
    count_check_ins_to_tier,
    find_next_rank_tier,
    get_rank_tier,
)
from earshot.badges.schemas import AwardedBadge, BadgeProgress, NextRank, Rank

MetricCounts = Mapping[BadgeMetric, int]


async def load_badges(session: AsyncSession) -> None:
    for rule in BADGE_RULES:
        await session.merge(Badge(id=rule.id, name=rule.name, rule=rule.description))


async def list_awarded_badges(session: AsyncSession, user_id: UUID) -> list[AwardedBadge]:
    rows = await session.execute(
        select(Badge.id, Badge.name, Badge.rule, UserBadge.awarded_at)
        .join(UserBadge)
        .where(UserBadge.user_id == user_id)
        .order_by(UserBadge.awarded_at, Badge.id)
    )
    return [AwardedBadge.model_validate(row) for row in rows]


async def list_badge_progress(
    session: AsyncSession, user_id: UUID, counts: MetricCounts
) -> list[BadgeProgress]:
    awarded_badges = await list_awarded_badges(session, user_id)
    award_times = {badge.id: badge.awarded_at for badge in awarded_badges}
    return [
        BadgeProgress(
            id=rule.id,
            name=rule.name,
            rule=rule.description,
            metric=rule.metric,
            current_count=min(counts[rule.metric], rule.required_count),
            required_count=rule.required_count,
            awarded_at=award_times.get(rule.id),
        )
        for rule in BADGE_RULES
    ]


async def award_badges(
    session: AsyncSession, user_id: UUID, counts: MetricCounts, awarded_at: datetime
) -> list[AwardedBadge]:
    """Award and return the badges that `counts` newly earns. The caller locks the user's row."""
    new_badges = [
        AwardedBadge(id=badge.id, name=badge.name, rule=badge.rule, awarded_at=awarded_at)
        for badge in await list_badge_progress(session, user_id, counts)
        if badge.awarded_at is None and badge.current_count == badge.required_count
    ]
    session.add_all(
        UserBadge(user_id=user_id, badge_id=badge.id, awarded_at=awarded_at) for badge in new_badges
    )
    return new_badges


def build_rank(points: int) -> Rank:
    tier = get_rank_tier(points)
    return Rank(name=tier.name, min_points=tier.min_points, next=_build_next_rank(points))


def _build_next_rank(points: int) -> NextRank | None:
    tier = find_next_rank_tier(points)
    if tier is None:
        return None
    return NextRank(
        name=tier.name,
        min_points=tier.min_points,
        remaining_check_in_count=count_check_ins_to_tier(points, tier),
    )
