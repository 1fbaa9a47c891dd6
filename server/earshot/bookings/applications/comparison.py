"""The venue's sortable table of a slot's applications."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, raiseload

from earshot.bands.models import Band, Track
from earshot.bands.schemas import TrackResponse
from earshot.bookings.applications.responses import build_application_responses
from earshot.bookings.applications.schemas import (
    ApplicationResponse,
    ComparedApplication,
    ComparisonColumn,
)
from earshot.bookings.models import Application, Slot
from earshot.core.pagination import Page, PageRequest, SortColumn, fetch_page

SORT_EXPRESSIONS: dict[ComparisonColumn, SortColumn] = {
    ComparisonColumn.BAND_NAME: func.lower(func.unaccent(Band.name), type_=Band.name.type),
    ComparisonColumn.ASKING_FEE: Application.asking_fee,
    ComparisonColumn.RIDER_MATCH: Application.rider_match_pct,
    ComparisonColumn.FOLLOWER_COUNT: Band.follower_count,
}
# Null where all the applications have the same value.
BEST_VALUE_EXPRESSIONS = {
    column: func.nullif(best(SORT_EXPRESSIONS[column]), worst(SORT_EXPRESSIONS[column]))
    for column, best, worst in (
        (ComparisonColumn.ASKING_FEE, func.min, func.max),
        (ComparisonColumn.RIDER_MATCH, func.max, func.min),
        (ComparisonColumn.FOLLOWER_COUNT, func.max, func.min),
    )
}
SELECT_BEST_VALUES = (
    select(*BEST_VALUE_EXPRESSIONS.values())
    .join_from(Application, Band)
    .where(Application.slot_id == bindparam("slot_id"), Application.closure_reason.is_(None))
)
# `Application.slot` resolves to the slot that the session has already loaded.
SELECT_APPLICATIONS_WITH_BANDS = (
    select(Application)
    .join(Application.band)
    .options(contains_eager(Application.band), raiseload(Application.slot, sql_only=True))
)
SELECT_LATEST_TRACKS = (
    select(Track)
    .where(Track.band_id == any_(bindparam("band_ids", type_=ARRAY(Uuid))))
    .ext(distinct_on(Track.band_id))
    .order_by(Track.band_id, Track.created_at.desc())
)

BestValues = dict[ComparisonColumn, Decimal | int | None]


@dataclass(frozen=True)
class ComparisonOrder:
    column: ComparisonColumn
    descending: bool


async def compare_applications(
    session: AsyncSession, slot: Slot, order: ComparisonOrder, page: PageRequest
) -> Page[ComparedApplication]:
    """List the slot's applications in `order`, with the closed ones last in either direction."""
    is_closed = Application.closure_reason.is_not(None)
    rows, next_cursor = await fetch_page(
        session,
        SELECT_APPLICATIONS_WITH_BANDS.where(Application.slot_id == slot.id),
        page,
        sort_columns=[
            ~is_closed if order.descending else is_closed,
            SORT_EXPRESSIONS[order.column],
            Application.id,
        ],
        descending=order.descending,
    )
    applications = await build_application_responses(
        session, [row.Application for row in rows], slot.publisher_id
    )
    tracks = await _find_latest_tracks(session, [item.band_id for item in applications])
    best_values = await _find_best_values(session, slot)
    return Page(
        items=[
            ComparedApplication(
                **vars(application),
                shared_style=slot.get_shared_style(row.Application.band),
                track=tracks.get(application.band_id),
                best_columns=_list_best_columns(application, best_values),
            )
            for row, application in zip(rows, applications, strict=True)
        ],
        next_cursor=next_cursor,
    )


async def _find_latest_tracks(
    session: AsyncSession, band_ids: Sequence[UUID]
) -> dict[UUID, TrackResponse]:
    tracks = await session.scalars(SELECT_LATEST_TRACKS, {"band_ids": band_ids})
    return {track.band_id: TrackResponse.model_validate(track) for track in tracks}


async def _find_best_values(session: AsyncSession, slot: Slot) -> BestValues:
    """Return the best value among the remaining applications, or None where they are all equal."""
    result = await session.execute(SELECT_BEST_VALUES, {"slot_id": slot.id})
    return dict(zip(BEST_VALUE_EXPRESSIONS, result.one(), strict=True))


def _list_best_columns(
    application: ApplicationResponse, best_values: BestValues
) -> list[ComparisonColumn]:
    if application.closure_reason:
        return []
    values = {
        ComparisonColumn.ASKING_FEE: application.asking_fee,
        ComparisonColumn.RIDER_MATCH: application.rider_match_pct,
        ComparisonColumn.FOLLOWER_COUNT: application.band.follower_count,
    }
    return [column for column, value in values.items() if value == best_values[column]]
