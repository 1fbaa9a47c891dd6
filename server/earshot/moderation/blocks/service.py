"""A block applies to an account, but the blocker only ever sees the profile that they named."""

from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import Block, ProfileType, User
from earshot.bands.service import get_public_band
from earshot.bookings.queries import get_application
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.moderation.blocks.errors import OwnProfileError, VenueUnclaimedError
from earshot.moderation.blocks.schemas import BlockResponse, BlockTarget, BlockTargetType
from earshot.moderation.locking import lock_caller_and_author
from earshot.venues.service import get_venue

BLOCK_LIMIT = RateLimit("blocks", 100, timedelta(days=1), "You can block 100 profiles a day.")


@dataclass(frozen=True)
class BlockedProfile:
    blocked_id: UUID
    profile_type: ProfileType
    profile_id: UUID
    label: str


async def create_block(session: AsyncSession, blocker: User, target: BlockTarget) -> Block:
    """Block the account behind `target`. A repeated request returns the existing block."""
    profile = await _resolve_target(session, blocker, target)
    if profile.blocked_id == blocker.id:
        raise OwnProfileError
    await lock_caller_and_author(session, blocker, profile.blocked_id)
    if existing_block := await _find_profile_block(session, blocker, profile):
        return existing_block

    await consume_rate_limit(session, BLOCK_LIMIT, blocker.id)
    block = Block(blocker_id=blocker.id, **asdict(profile))
    session.add(block)
    await session.flush()
    return block


async def find_block(session: AsyncSession, blocker: User, target: BlockTarget) -> Block | None:
    profile = await _resolve_target(session, blocker, target)
    return await _find_profile_block(session, blocker, profile)


async def list_blocks(
    session: AsyncSession, blocker: User, page: PageRequest
) -> Page[BlockResponse]:
    rows, next_cursor = await fetch_page(
        session,
        select(Block).where(Block.blocker_id == blocker.id),
        page,
        sort_columns=(Block.created_at, Block.id),
        descending=True,
    )
    items = [BlockResponse.model_validate(row.Block) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def delete_block(session: AsyncSession, blocker: User, block_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Block)
        .where(Block.id == block_id, Block.blocker_id == blocker.id)
        .returning(Block.id)
    )
    if deleted_id is None:
        raise NotFoundError("block")


async def _find_profile_block(
    session: AsyncSession, blocker: User, profile: BlockedProfile
) -> Block | None:
    return await session.scalar(
        select(Block).where(
            Block.blocker_id == blocker.id,
            Block.blocked_id == profile.blocked_id,
            Block.profile_id == profile.profile_id,
        )
    )


async def _resolve_target(
    session: AsyncSession, blocker: User, target: BlockTarget
) -> BlockedProfile:
    match target.target_type:
        case BlockTargetType.BAND:
            band = await get_public_band(session, target.target_id)
            return BlockedProfile(band.owner_id, ProfileType.BAND, band.id, band.name)
        case BlockTargetType.VENUE:
            venue = await get_venue(session, target.target_id)
            if venue.claimed_by is None:
                raise VenueUnclaimedError
            return BlockedProfile(venue.claimed_by, ProfileType.VENUE, venue.id, venue.name)
        case BlockTargetType.APPLICATION:
            return await _resolve_other_party(session, blocker, target.target_id)


async def _resolve_other_party(
    session: AsyncSession, blocker: User, application_id: UUID
) -> BlockedProfile:
    application = await get_application(session, application_id, blocker.id)
    band, venue = application.band, application.slot.venue
    if blocker.id == application.venue_user_id:
        return BlockedProfile(application.band_user_id, ProfileType.BAND, band.id, band.name)
    return BlockedProfile(application.venue_user_id, ProfileType.VENUE, venue.id, venue.name)
