"""The SQL of gig search. Building a statement costs more than running it, so each is built once."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    Subquery,
    Text,
    all_,
    bindparam,
    cast,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from earshot.core.geography import (
    ORIGIN_PARAMETERS,
    Point,
    build_circle_parameters,
    build_distance_condition,
    build_distance_expression,
)
from earshot.core.pagination import decode_cursor
from earshot.gigs.models import IS_GIG_SCHEDULED, Gig
from earshot.gigs.queries import select_gig_summaries
from earshot.gigs.schemas import GigFilters, GigSearch
from earshot.gigs.time_windows import TimeWindow
from earshot.styles.models import StyleId

# An exclusion, because the usual search has every style and an empty array costs nothing.
EXCLUDED_STYLES = all_(bindparam("excluded_styles", type_=ARRAY(Text)))
AREA_AND_TIME_CONDITIONS = (
    IS_GIG_SCHEDULED,
    Gig.lat.between(bindparam("south"), bindparam("north")),
    Gig.lng.between(bindparam("west"), bindparam("east")),
    Gig.starts_at >= bindparam("starts_from"),
    Gig.starts_at < bindparam("starts_before"),
    build_distance_condition(Gig.lat, Gig.lng, ORIGIN_PARAMETERS, bindparam("radius_km")),
)


def build_area_parameters(origin: Point, window: TimeWindow, radius_km: float) -> dict[str, Any]:
    """Return the bind parameters of AREA_AND_TIME_CONDITIONS."""
    return {**build_circle_parameters(origin, radius_km), **window._asdict()}


def build_filter_parameters(
    filters: GigFilters, window: TimeWindow, radius_km: float
) -> dict[str, Any]:
    return {
        **build_area_parameters(Point(filters.lat, filters.lng), window, radius_km),
        "excluded_styles": list(set(StyleId) - set(filters.style)) if filters.style else [],
    }


def build_page_parameters(
    search: GigSearch, window: TimeWindow, radius_km: float
) -> dict[str, Any]:
    cursor_starts_at, cursor_id = (
        decode_cursor(search.cursor, (datetime, UUID))
        if search.cursor
        else (window.starts_from, UUID(int=0))
    )
    return {
        **build_filter_parameters(search, window, radius_km),
        "cursor_starts_at": cursor_starts_at,
        "cursor_id": cursor_id,
        "row_limit": search.limit + 1,
    }


def build_page_subqueries() -> tuple[Subquery, Subquery]:
    """Return the ids of the page, and `style_counts` as JSON text, from one index-only scan."""
    matches = select(Gig.id, Gig.starts_at, Gig.style).where(*AREA_AND_TIME_CONDITIONS).cte()
    sort_columns = (matches.c.starts_at, matches.c.id)
    cursor = tuple_(bindparam("cursor_starts_at"), bindparam("cursor_id"))
    page_ids = (
        select(matches.c.id)
        .where(matches.c.style != EXCLUDED_STYLES, tuple_(*sort_columns) > cursor)
        .order_by(*sort_columns)
        .limit(bindparam("row_limit"))
    )
    by_style = select(matches.c.style, func.count().label("gig_count")).group_by("style").subquery()
    counts_json = func.json_object_agg(by_style.c.style, by_style.c.gig_count)
    return page_ids.subquery(), select(cast(counts_json, Text).label("style_counts")).subquery()


def _build_page_statement() -> Select[*tuple[Any, ...]]:
    """Join only the rows of the page. An empty page is one row whose gig columns are null."""
    page_ids, counts = build_page_subqueries()
    page = select_gig_summaries().join(page_ids, page_ids.c.id == Gig.id).subquery()
    return (
        select(page, counts)
        .select_from(counts.outerjoin(page, true()))
        .order_by(page.c.starts_at, page.c.id)
    )


SELECT_PAGE_WITH_COUNTS = _build_page_statement()

SELECT_NEAREST_GIG_POINT = (
    select(Gig.lat, Gig.lng)
    .where(*AREA_AND_TIME_CONDITIONS, Gig.style != EXCLUDED_STYLES)
    .order_by(build_distance_expression(Gig.lat, Gig.lng, ORIGIN_PARAMETERS))
    .limit(1)
)
