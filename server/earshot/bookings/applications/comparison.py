"""The venue's sortable table of a slot's applications."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band, Track
from earshot.bands.schemas import TrackResponse
from earshot.bookings.applications.responses import build_application_responses
from earshot.bookings.applications.schemas import (
    ApplicationResponse,
    ComparedApplication,
    ComparisonColumn,
)
from earshot.bookings.models import Application, Slot
from earshot.bookings.queries import select_applications
from earshot.core.pagination import Page, PageRequest, SortColumn, fetch_page

SORT_EXPRESSIONS: dict[ComparisonColumn, SortColumn] = {
    ComparisonColumn.BAND_NAME: func.lower(func.unaccent(Band.name), type_=Band.name.type),
    ComparisonColumn.ASKING_FEE: Application.asking_fee,
    ComparisonColumn.RIDER_MATCH: Application.rider_match_pct,
    ComparisonColumn.FOLLOWER_COUNT: Band.follower_count,
}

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
        select_applications().where(Application.slot_id == slot.id),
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
                **dict(application),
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
    tracks = await session.scalars(
        select(Track)
        .where(Track.band_id.in_(band_ids))
        .ext(distinct_on(Track.band_id))
        .order_by(Track.band_id, Track.created_at.desc())
    )
    return {track.band_id: TrackResponse.model_validate(track) for track in tracks}


async def _find_best_values(session: AsyncSession, slot: Slot) -> BestValues:
    """Return the best value among the remaining applications, or None where they are all equal."""
    fee, percent, followers = (
        Application.asking_fee,
        Application.rider_match_pct,
        Band.follower_count,
    )
    expressions = {
        ComparisonColumn.ASKING_FEE: func.nullif(func.min(fee), func.max(fee)),
        ComparisonColumn.RIDER_MATCH: func.nullif(func.max(percent), func.min(percent)),
        ComparisonColumn.FOLLOWER_COUNT: func.nullif(func.max(followers), func.min(followers)),
    }
    result = await session.execute(
        select(*expressions.values())
        .join_from(Application, Band)
        .where(Application.slot_id == slot.id, Application.closure_reason.is_(None))
    )
    return dict(zip(expressions, result.one(), strict=True))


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
