from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.badges.models import Badge, UserBadge
from earshot.badges.rules import BADGE_RULES
from earshot.badges.schemas import AwardedBadge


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
