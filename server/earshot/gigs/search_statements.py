"""The SQL of gig search. Building a statement costs more than running it, so each is built once."""

from typing import Any

from sqlalchemy import (
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from earshot.core.geography import (
    ORIGIN_PARAMETERS,
    Point,
    build_distance_expression,
    calculate_bounding_box,
)
from earshot.gigs.models import Gig
from earshot.gigs.queries import select_gig_summaries
from earshot.gigs.schemas import GigFilters
from earshot.gigs.time_windows import TimeWindow
from earshot.styles.models import StyleId

DISTANCE_KM = build_distance_expression(Gig.lat, Gig.lng, ORIGIN_PARAMETERS)
SELECTED_STYLES = any_(bindparam("styles", type_=ARRAY(Text)))
AREA_AND_TIME_CONDITIONS = (
    # A literal, so that the generic plan of a prepared statement can use the partial index.
    Gig.state == literal_column("'scheduled'"),
    Gig.lat.between(bindparam("south"), bindparam("north")),
    Gig.lng.between(bindparam("west"), bindparam("east")),
    Gig.starts_at >= bindparam("starts_from"),
    Gig.starts_at < bindparam("starts_before"),
    bindparam("radius_km") >= DISTANCE_KM,
)


def build_parameters(filters: GigFilters, window: TimeWindow, radius_km: float) -> dict[str, Any]:
    """Return the bind parameters that both statements take."""
    return {
        "lat": filters.lat,
        "lng": filters.lng,
        "radius_km": radius_km,
        "styles": filters.style or list(StyleId),
        **calculate_bounding_box(Point(filters.lat, filters.lng), radius_km)._asdict(),
        **window._asdict(),
    }


def _build_page_statement() -> Select[*tuple[Any, ...]]:
    """Count and page the matches of one index-only scan, and join only the rows of the page.

    Each row has `style_counts` as JSON text. An empty page is one row whose gig columns are null.
    Also takes `cursor_starts_at`, `cursor_id` and `row_limit`.
    """
    matches = select(Gig.id, Gig.starts_at, Gig.style).where(*AREA_AND_TIME_CONDITIONS).cte()
    by_style = select(matches.c.style, func.count().label("gig_count")).group_by("style").subquery()
    counts_json = func.json_object_agg(by_style.c.style, by_style.c.gig_count)
    counts = select(cast(counts_json, Text).label("style_counts")).subquery()

    sort_columns = (matches.c.starts_at, matches.c.id)
    cursor = tuple_(bindparam("cursor_starts_at"), bindparam("cursor_id"))
    page_ids = (
        select(matches.c.id)
        .where(matches.c.style == SELECTED_STYLES, tuple_(*sort_columns) > cursor)
        .order_by(*sort_columns)
        .limit(bindparam("row_limit"))
        .subquery()
    )
    page = select_gig_summaries().join(page_ids, page_ids.c.id == Gig.id).subquery()
    return (
        select(page, counts)
        .select_from(counts.outerjoin(page, true()))
        .order_by(page.c.starts_at, page.c.id)
    )


SELECT_PAGE_WITH_COUNTS = _build_page_statement()

SELECT_NEAREST_GIG_POINT = (
    select(Gig.lat, Gig.lng)
    .where(*AREA_AND_TIME_CONDITIONS, Gig.style == SELECTED_STYLES)
    .order_by(DISTANCE_KM)
    .limit(1)
)
