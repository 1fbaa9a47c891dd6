"""Searches scheduled gigs by area, time and style."""

import json
from dataclasses import asdict
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.clock import get_current_time
from earshot.core.geography import WORLD_RADIUS_KM, Point
from earshot.core.pagination import encode_cursor
from earshot.gigs.schemas import GigFilters, GigSearch, GigSearchPage
from earshot.gigs.search_statements import (
    SELECT_NEAREST_GIG_IN_BOX,
    SELECT_PAGE_WITH_COUNTS,
    build_filter_parameters,
    build_page_parameters,
)
from earshot.gigs.time_windows import TimeWindow, calculate_time_window, depends_on_time_zone
from earshot.places.schemas import PlaceResponse
from earshot.places.service import find_nearest_place

WIDENING_RADII_KM = (10, 25, 50, 100)
# The radius widens until the search finds this many gigs.
MIN_GIG_COUNT = 5
NEAREST_GIG_RADII_KM = (200, 400, 800, 1600, 3200, 6400, WORLD_RADIUS_KM)


async def search_gigs(session: AsyncSession, search: GigSearch) -> GigSearchPage:
    window = await resolve_time_window(session, search)
    for radius_km in (search.radius,) if search.radius else WIDENING_RADII_KM:
        page = await _fetch_search_page(session, search, window, radius_km)
        if page.total_count >= MIN_GIG_COUNT:
            break
    return page


async def find_nearest_gig_town(session: AsyncSession, filters: GigFilters) -> PlaceResponse | None:
    window = await resolve_time_window(session, filters)
    for radius_km in NEAREST_GIG_RADII_KM:
        parameters = build_filter_parameters(filters, window, radius_km)
        gig = (await session.execute(SELECT_NEAREST_GIG_IN_BOX, parameters)).one_or_none()
        # A gig in a corner of the box can be further away than one outside the box.
        if gig and gig.distance_km <= radius_km:
            gig_point = Point(gig.lat, gig.lng)
            town = await find_nearest_place(session, gig_point)
            # A remote gig can be further from its nearest town than a search widens.
            return PlaceResponse.model_validate(town).model_copy(update=asdict(gig_point))
    return None


async def resolve_time_window(session: AsyncSession, filters: GigFilters) -> TimeWindow:
    time_zone = "UTC"
    if depends_on_time_zone(filters):
        time_zone = (await find_nearest_place(session, Point(filters.lat, filters.lng))).time_zone
    return calculate_time_window(filters, get_current_time(), ZoneInfo(time_zone))


async def _fetch_search_page(
    session: AsyncSession, search: GigSearch, window: TimeWindow, radius_km: float
) -> GigSearchPage:
    # The connection skips the per-row work of the ORM, and Pydantic reads dicts fastest.
    connection = await session.connection()
    result = await connection.execute(
        SELECT_PAGE_WITH_COUNTS, build_page_parameters(search, window, radius_km)
    )
    column_names = tuple(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    return build_search_page(search, rows, radius_km)


def build_search_page(
    search: GigSearch, rows: list[dict[str, Any]], radius_km: float
) -> GigSearchPage:
    """Validate the rows of SELECT_PAGE_WITH_COUNTS."""
    style_counts = json.loads(rows[0]["style_counts"] or "{}")
    items = rows[: search.limit] if rows[0]["id"] else []
    has_next_page = len(rows) > search.limit

    return GigSearchPage(
        items=items,
        next_cursor=(
            encode_cursor((items[-1]["starts_at"], items[-1]["id"])) if has_next_page else None
        ),
        style_counts=style_counts,
        total_count=sum(style_counts.get(style, 0) for style in set(search.style or style_counts)),
        radius_km=radius_km,
    )
