"""The SQL of gig search. Building a statement costs more than running it, so each is built once."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Label,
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

from earshot.core.geography import ORIGIN_PARAMETERS, Point, build_distance_expression
from earshot.core.pagination import decode_cursor
from earshot.gigs.models import Gig
from earshot.gigs.queries import select_gig_summaries
from earshot.gigs.schemas import GigFilters, GigSearch
from earshot.gigs.search_area import (
    GIG_STRIP,
    IS_IN_BOX_AND_WINDOW,
    IS_IN_CIRCLE,
    IS_IN_STRIPS,
    SEARCHED_STRIPS,
    build_area_parameters,
)
from earshot.gigs.time_windows import TimeWindow
from earshot.styles.models import StyleId

# An exclusion, because the usual search has every style and an empty array costs nothing.
HAS_SELECTED_STYLE = Gig.style != all_(bindparam("excluded_styles", type_=ARRAY(Text)))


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


def _build_page_ids() -> Subquery:
    """Read one page from each strip in index order, and merge those pages."""
    strips = func.unnest(SEARCHED_STRIPS).table_valued("strip").render_derived()
    cursor = tuple_(bindparam("cursor_starts_at"), bindparam("cursor_id"))
    strip_page = (
        select(Gig.starts_at, Gig.id)
        .where(strips.c.strip == GIG_STRIP, IS_IN_BOX_AND_WINDOW, IS_IN_CIRCLE)
        .where(HAS_SELECTED_STYLE, tuple_(Gig.starts_at, Gig.id) > cursor)
        .order_by(Gig.starts_at, Gig.id)
        .limit(bindparam("row_limit"))
        .lateral()
    )
    return (
        select(strip_page.c.id)
        .join_from(strips, strip_page, true())
        .order_by(strip_page.c.starts_at, strip_page.c.id)
        .limit(bindparam("row_limit"))
        .subquery()
    )


def _build_style_counts() -> Label[str]:
    """Count every match by style, as JSON text."""
    # PostgreSQL groups these rows by sorting them, which is fastest in the "C" collation.
    style = Gig.style.collate("C").label("style")
    counts = (
        select(style, func.count().label("gig_count"))
        .where(IS_IN_STRIPS, IS_IN_BOX_AND_WINDOW, IS_IN_CIRCLE)
        .group_by(style)
        .subquery()
    )
    counts_json = func.json_object_agg(counts.c.style, counts.c.gig_count)
    return select(cast(counts_json, Text)).label("style_counts")


PAGE_IDS = _build_page_ids()
STYLE_COUNTS = _build_style_counts()


def _build_page_statement() -> Select[*tuple[Any, ...]]:
    """Join only the rows of the page. An empty page is one row whose gig columns are null."""
    counts = select(STYLE_COUNTS).subquery()
    page = select_gig_summaries().join(PAGE_IDS, PAGE_IDS.c.id == Gig.id).subquery()
    return (
        select(page, counts)
        .select_from(counts.outerjoin(page, true()))
        .order_by(page.c.starts_at, page.c.id)
    )


SELECT_PAGE_WITH_COUNTS = _build_page_statement()

GIG_DISTANCE = build_distance_expression(Gig.lat, Gig.lng, ORIGIN_PARAMETERS).label("distance_km")
SELECT_NEAREST_GIG_IN_BOX = (
    select(Gig.lat, Gig.lng, GIG_DISTANCE)
    .where(IS_IN_STRIPS, IS_IN_BOX_AND_WINDOW, HAS_SELECTED_STYLE)
    .order_by(GIG_DISTANCE)
    .limit(1)
)
