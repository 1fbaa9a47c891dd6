from uuid import UUID

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.accounts.service import lock_active_user
from earshot.bands.models import Band, Follow
from earshot.bands.schemas import BandSummary
from earshot.bands.service import build_public_band_condition
from earshot.core.errors import NotFoundError
from earshot.core.pagination import PageRequest, fetch_page
from earshot.follows.schemas import FollowedBandPage, FollowStatus


async def get_follow_status(session: AsyncSession, user: User, band_id: UUID) -> FollowStatus:
    is_following = exists().where(Follow.user_id == user.id, Follow.band_id == band_id)
    result = await session.execute(
        select(
            Band.id.label("band_id"), Band.follower_count, is_following.label("is_following")
        ).where(Band.id == band_id, build_public_band_condition())
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("band")
    return FollowStatus.model_validate(row)


async def follow_band(session: AsyncSession, user: User, band_id: UUID) -> None:
    # The user's row lock serializes repeated requests, so that only the first one counts.
    await lock_active_user(session, user)
    status = await get_follow_status(session, user, band_id)
    if not status.is_following:
        session.add(Follow(user_id=user.id, band_id=band_id))
        await _adjust_follower_count(session, band_id, 1)


async def unfollow_band(session: AsyncSession, user: User, band_id: UUID) -> None:
    # Without the user's lock, this could deadlock with the deletion of the account.
    await lock_active_user(session, user)
    deleted_band_id = await session.scalar(
        delete(Follow)
        .where(Follow.user_id == user.id, Follow.band_id == band_id)
        .returning(Follow.band_id)
    )
    if deleted_band_id is not None:
        await _adjust_follower_count(session, band_id, -1)


async def _adjust_follower_count(session: AsyncSession, band_id: UUID, delta: int) -> None:
    """Add `delta` in SQL, so that concurrent requests of different users lose no update."""
    await session.execute(
        update(Band).where(Band.id == band_id).values(follower_count=Band.follower_count + delta)
    )


async def list_followed_bands(
    session: AsyncSession, user: User, page: PageRequest
) -> FollowedBandPage:
    statement = (
        select(Band).join(Follow).where(Follow.user_id == user.id, build_public_band_condition())
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[Follow.created_at, Band.id], descending=True
    )
    count_result = await session.execute(statement.with_only_columns(func.count(Band.id)))
    return FollowedBandPage(
        items=[BandSummary.model_validate(row.Band) for row in rows],
        next_cursor=next_cursor,
        total_count=count_result.scalar_one(),
    )
