"""Finds venues by name as typed, and by distance."""

from sqlalchemy import ColumnElement, and_, func, null, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.geography import Point, build_distance_expression, build_radius_condition
from earshot.core.pagination import Page, PageRequest, SortColumn, fetch_page
from earshot.venues.models import Venue
from earshot.venues.names import STOP_WORDS, normalize_venue_name
from earshot.venues.schemas import VenueSearchResult, VenueSummary

NEARBY_RADIUS_KM = 25
NAMESAKE_RADIUS_KM = 5
MIN_NAMESAKE_SIMILARITY = 0.6
MIN_MISSPELLING_SIMILARITY = 0.4
# The trigram index cannot serve a shorter substring.
MIN_INDEXED_WORD_LENGTH = 3


async def search_venues(
    session: AsyncSession, query: str, origin: Point | None, page: PageRequest
) -> Page[VenueSearchResult]:
    """List the venues that match `query`, or those near `origin` if `query` is blank."""
    search_name = normalize_venue_name(query)
    if not search_name:
        return await _list_nearby_venues(session, origin, page)

    results = await _fetch_results(session, _build_words_condition(search_name), origin, page)
    if not results.items and search_name in STOP_WORDS:
        # Stored names omit stop words, so a query that has only reached "The" counts as blank.
        return await _list_nearby_venues(session, origin, page)
    has_trigrams = any(character.isalnum() for character in search_name)
    if results.items or not has_trigrams:
        return results
    return await _fetch_results(session, _build_misspelling_condition(search_name), origin, page)


async def list_namesakes(
    session: AsyncSession, name: str, origin: Point, page: PageRequest
) -> Page[VenueSearchResult]:
    """List the venues near `origin` whose name resembles `name`."""
    search_name = normalize_venue_name(name)
    similarity = func.greatest(
        func.strict_word_similarity(search_name, Venue.search_name),
        func.strict_word_similarity(Venue.search_name, search_name),
    )
    condition = and_(
        build_radius_condition(Venue.lat, Venue.lng, origin, NAMESAKE_RADIUS_KM),
        or_(Venue.search_name == search_name, similarity >= MIN_NAMESAKE_SIMILARITY),
    )
    return await _fetch_results(session, condition, origin, page)


async def _list_nearby_venues(
    session: AsyncSession, origin: Point | None, page: PageRequest
) -> Page[VenueSearchResult]:
    if origin is None:
        return Page(items=[], next_cursor=None)
    condition = build_radius_condition(Venue.lat, Venue.lng, origin, NEARBY_RADIUS_KM)
    return await _fetch_results(session, condition, origin, page)


def _build_misspelling_condition(search_name: str) -> ColumnElement[bool]:
    """The indexed operators of pg_trgm compare with a part (`%>`) or the whole (`%`) of a name."""
    resembles_whole_name = and_(
        Venue.search_name.bool_op("%")(search_name),
        func.similarity(Venue.search_name, search_name) >= MIN_MISSPELLING_SIMILARITY,
    )
    return or_(Venue.search_name.bool_op("%>")(search_name), resembles_whole_name)


def _build_words_condition(search_name: str) -> ColumnElement[bool]:
    """The first word must be in the name. A later word may be in the name or the town."""
    first_word, *later_words = search_name.split()
    name_and_town = Venue.search_name + " " + func.lower(func.unaccent(Venue.town))
    return and_(
        _build_first_word_condition(first_word),
        *(name_and_town.contains(word, autoescape=True) for word in later_words),
    )


def _build_first_word_condition(word: str) -> ColumnElement[bool]:
    if len(word) >= MIN_INDEXED_WORD_LENGTH:
        return Venue.search_name.contains(word, autoescape=True)
    return or_(
        Venue.search_name.startswith(word, autoescape=True),
        Venue.search_name.contains(f" {word}", autoescape=True),
    )


async def _fetch_results(
    session: AsyncSession, condition: ColumnElement[bool], origin: Point | None, page: PageRequest
) -> Page[VenueSearchResult]:
    """Order by distance from `origin`, or by name if there is none."""
    distance = build_distance_expression(Venue.lat, Venue.lng, origin) if origin else null()
    sort_column: SortColumn = distance if origin else Venue.search_name
    rows, next_cursor = await fetch_page(
        session,
        select(Venue, distance.label("distance_km")).where(condition, Venue.removed_at.is_(None)),
        page,
        sort_columns=(sort_column, Venue.id),
    )
    items = [
        VenueSearchResult(
            **vars(VenueSummary.model_validate(row.Venue)), distance_km=row.distance_km
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
