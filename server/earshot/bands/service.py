from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from earshot.accounts.models import Role, User, UserState
from earshot.accounts.service import enable_role
from earshot.bands.models import Band, RiderItem
from earshot.bands.schemas import BandCreate, BandProfile, BandUpdate, OwnedBand
from earshot.core.database import lock_rows
from earshot.core.errors import ForbiddenError, NotFoundError
from earshot.core.geography import Point
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.places.service import find_nearest_place
from earshot.riders.schemas import RiderItemFields

BAND_CREATION_LIMIT = RateLimit(
    "band_creation", 20, timedelta(days=1), "You can create 20 bands a day. Try again tomorrow."
)
SELECT_OWNED_BANDS = (
    select(Band)
    .where(Band.removed_at.is_(None))
    .options(selectinload(Band.rider_items), selectinload(Band.tracks))
)


def build_public_band_condition() -> ColumnElement[bool]:
    """Return a condition that holds if the band is not removed and its owner is active."""
    has_active_owner = exists().where(User.id == Band.owner_id, User.state == UserState.ACTIVE)
    return and_(Band.removed_at.is_(None), has_active_owner)


async def get_public_band(session: AsyncSession, band_id: UUID) -> Band:
    return await _get_band(session, select(Band).where(build_public_band_condition()), band_id)


async def get_band_profile(session: AsyncSession, band_id: UUID) -> BandProfile:
    statement = select(Band).where(build_public_band_condition()).options(selectinload(Band.tracks))
    return BandProfile.model_validate(await _get_band(session, statement, band_id))


async def _get_band(session: AsyncSession, statement: Select[Band], band_id: UUID) -> Band:
    band = await session.scalar(statement.where(Band.id == band_id))
    if band is None:
        raise NotFoundError("band")
    return band


async def get_owned_band(session: AsyncSession, user: User, band_id: UUID) -> Band:
    """Return a band of `user`, without its rider items or tracks."""
    return _require_ownership(await session.get(Band, band_id), user)


async def lock_owned_band(session: AsyncSession, user: User, band_id: UUID) -> Band:
    bands = await lock_rows(session, Band, [band_id])
    return _require_ownership(bands[0] if bands else None, user)


def _require_ownership(band: Band | None, user: User) -> Band:
    if band is None or band.removed_at:
        raise NotFoundError("band")
    if band.owner_id != user.id:
        raise ForbiddenError("Only the band's owner can do that.")
    return band


async def create_band(session: AsyncSession, user: User, request: BandCreate) -> Band:
    # enable_role locks the user's row, so parallel repeats serialize.
    await enable_role(session, user, Role.BAND)
    if created_band := await _find_created_band(session, user, request.client_request_id):
        return created_band

    await consume_rate_limit(session, BAND_CREATION_LIMIT, user.id)
    band = Band(**request.model_dump(by_alias=False, exclude={"rider_items"}), owner_id=user.id)
    await _update_town(session, band)
    session.add(band)
    await session.flush()
    _add_rider_items(session, band, request.rider_items)
    return band


async def _find_created_band(
    session: AsyncSession, user: User, client_request_id: UUID | None
) -> Band | None:
    if client_request_id is None:
        return None
    return await session.scalar(
        select(Band).filter_by(
            owner_id=user.id, client_request_id=client_request_id, removed_at=None
        )
    )


async def update_band(session: AsyncSession, band: Band, update: BandUpdate) -> None:
    """Apply `update` to a locked band."""
    changes = update.model_dump(by_alias=False, exclude_none=True, exclude={"rider_items"})
    previous_home = (band.home_lat, band.home_lng)
    for name, value in changes.items():
        setattr(band, name, value)
    if (band.home_lat, band.home_lng) != previous_home:
        await _update_town(session, band)
    if update.rider_items is not None:
        await session.execute(delete(RiderItem).where(RiderItem.band_id == band.id))
        _add_rider_items(session, band, update.rider_items)


async def _update_town(session: AsyncSession, band: Band) -> None:
    band.town = (await find_nearest_place(session, Point(band.home_lat, band.home_lng))).name


def _add_rider_items(session: AsyncSession, band: Band, items: Sequence[RiderItemFields]) -> None:
    session.add_all(
        RiderItem(**vars(item), band_id=band.id, sort_index=index)
        for index, item in enumerate(items)
    )


async def list_rider_items(session: AsyncSession, band: Band) -> Sequence[RiderItem]:
    items = await session.scalars(
        select(RiderItem).where(RiderItem.band_id == band.id).order_by(RiderItem.sort_index)
    )
    return items.all()


async def list_owned_bands(session: AsyncSession, user: User, page: PageRequest) -> Page[OwnedBand]:
    statement = SELECT_OWNED_BANDS.where(Band.owner_id == user.id)
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[Band.created_at, Band.id]
    )
    return Page(items=[OwnedBand.model_validate(row.Band) for row in rows], next_cursor=next_cursor)


async def build_owned_band(session: AsyncSession, band: Band) -> OwnedBand:
    return OwnedBand.model_validate(await _get_band(session, SELECT_OWNED_BANDS, band.id))
