"""Area search over towns and postcodes, for text as people type it."""

import re
import sys
from typing import Any

from sqlalchemy import ColumnElement, Row, SQLColumnExpression, and_, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.geography import Point, SqlPoint, build_distance_expression
from earshot.core.pagination import build_literal_limit
from earshot.core.search_text import normalize_search_text
from earshot.places.models import Place, PlaceName, Postcode, build_search_key
from earshot.places.regions import list_qualifier_keys
from earshot.places.schemas import PlaceResponse
from earshot.places.service import build_nearest_place_id

MAX_RESULT_COUNT = 8
# Bounds the rows read for a short prefix. A town has one row for each of its matching names.
MAX_CANDIDATE_COUNT = 200
# Added to each distance, so that a village next door does not outrank a nearby city.
RANKING_DISTANCE_OFFSET_KM = 20
WHOLE_NAME_WEIGHT = 30.0
# "cologne" means Köln, because the town that has that name now is smaller by more than this factor.
ALTERNATE_NAME_POPULATION_RATIO = 20

# GeoNames lists only the first part of these postcodes. Each pattern captures that part.
POSTCODE_STEM_PATTERNS = (
    re.compile(r"(\d{5}) ?\d{1,4}"),  # United States
    re.compile(r"([a-z]{1,2}\d[a-z\d]?)(?: ?\d[a-z]{2}| \d[a-z]?)"),  # United Kingdom
    re.compile(r"([a-z]\d[a-z\d]) ?(?:\d[a-z]\d|[a-z][a-z\d]{3})"),  # Canada, Ireland
    re.compile(r"(\d{4})[a-z]{2}"),  # Netherlands
)
# Captures the town after a street and its optional unit, or else an address's final postcode.
ADDRESS_AREA_PATTERNS = (
    re.compile(
        r"[^,\d]*\d[^,]*,(?: ?(?:suite|ste|unit|apt|floor|#)\W*\d[^,]*,)?(.+)", re.IGNORECASE
    ),
    re.compile(r"\D*\d.* (\d{5})(?:-\d{4})?"),
)
POSTCODE_TIME_ZONE = (
    select(Place.time_zone)
    .where(Place.id == build_nearest_place_id(SqlPoint(Postcode.lat, Postcode.lng)))
    .label("time_zone")
)


async def search_places(
    session: AsyncSession, query: str, origin: Point | None
) -> list[PlaceResponse]:
    """Find a town or postcode. A street address finds the area that it ends with."""
    places = await _search_areas(session, query, origin)
    if places and _is_described_by(places[0], _list_name_words(query)):
        return places
    matches = (pattern.fullmatch(query.strip()) for pattern in ADDRESS_AREA_PATTERNS)
    address = next(filter(None, matches), None)
    if address is None:
        return places
    # In "Williamsburg 11211, NY", the last part is the postcode's region and not a town.
    area_words = _list_name_words(address[1])
    if places and area_words and _is_described_by(places[0], area_words):
        return places
    return await _search_areas(session, address[1], origin) or places


def _list_name_words(query: str) -> list[str]:
    return [word for word in normalize_search_text(query).split() if word.isalpha()]


async def _search_areas(
    session: AsyncSession, query: str, origin: Point | None
) -> list[PlaceResponse]:
    code_words = [word for word in normalize_search_text(query).split() if not word.isalpha()]
    name_words = _list_name_words(query)
    postcodes = await _search_postcodes(session, code_words, origin) if code_words else []
    postcodes.sort(key=lambda place: not _is_described_by(place, name_words))
    if not name_words or (postcodes and _is_described_by(postcodes[0], name_words)):
        return postcodes
    towns = await _search_towns(session, name_words, origin)
    # A town in another country outranks the postcodes: "75001 Paris" is not the ZIP code in Texas.
    if not towns or towns[0].country_code in {place.country_code for place in postcodes}:
        return postcodes
    return [PlaceResponse.model_validate(town) for town in towns]


def _build_prefix_condition(column: SQLColumnExpression[str], prefix: str) -> ColumnElement[bool]:
    """Unlike LIKE, a range uses the index in a prepared statement's generic plan."""
    return and_(column >= prefix, column < prefix + chr(sys.maxunicode))


def _matches_qualifier(place: Place | PlaceResponse, qualifier: str) -> bool:
    """Return whether `qualifier` is empty or begins the place's region or country."""
    return not qualifier or any(
        key.startswith(qualifier) for key in list_qualifier_keys(place.region, place.country_code)
    )


def _is_described_by(place: PlaceResponse, words: list[str]) -> bool:
    return _matches_qualifier(place, "".join(words).removeprefix(build_search_key(place.name)))


async def _search_towns(
    session: AsyncSession, words: list[str], origin: Point | None
) -> list[Place]:
    """Match `words` as the start of a name, or as a whole name followed by a qualifier."""
    query_key = "".join(words)
    leading_keys = ["".join(words[:word_count]) for word_count in range(1, len(words) + 1)]
    is_whole_name = PlaceName.search_key.in_(leading_keys)
    relevance = _build_relevance_expression(is_whole_name, origin).label("relevance")
    best_names = (
        select(PlaceName, relevance)
        .where(or_(is_whole_name, _build_prefix_condition(PlaceName.search_key, query_key)))
        .order_by(relevance.desc())
        .limit(build_literal_limit(MAX_CANDIDATE_COUNT))
        .subquery()
    )
    candidates = await session.execute(
        select(Place, best_names.c.search_key, best_names.c.is_alternate)
        .join(best_names, best_names.c.place_id == Place.id)
        .order_by(best_names.c.relevance.desc())
    )
    matches = [
        row for row in candidates if _matches_qualifier(row.Place, query_key[len(row.search_key) :])
    ]
    current_names = [row for row in matches if not row.is_alternate]

    def is_secondary(row: Row[*tuple[Any, ...]]) -> bool:
        """An alternate name ranks last, unless it is typed in full and has no sizeable namesake."""
        is_unambiguous = row.search_key in leading_keys and all(
            row.Place.population > namesake.Place.population * ALTERNATE_NAME_POPULATION_RATIO
            for namesake in current_names
            if namesake.search_key == row.search_key
        )
        return row.is_alternate and not is_unambiguous

    matches.sort(key=is_secondary)
    return list(dict.fromkeys(row.Place for row in matches))[:MAX_RESULT_COUNT]


def _build_relevance_expression(
    is_whole_name: ColumnElement[bool], origin: Point | None
) -> ColumnElement[Any]:
    weight = PlaceName.population * case((is_whole_name, WHOLE_NAME_WEIGHT), else_=1.0)
    if origin is None:
        return weight
    distance_km = build_distance_expression(PlaceName.lat, PlaceName.lng, origin)
    return weight / (distance_km + RANKING_DISTANCE_OFFSET_KM)


async def _search_postcodes(
    session: AsyncSession, words: list[str], origin: Point | None
) -> list[PlaceResponse]:
    query_key = "".join(words)
    matches = (pattern.fullmatch(" ".join(words)) for pattern in POSTCODE_STEM_PATTERNS)
    is_stem = Postcode.search_key.in_([match[1] for match in matches if match])
    ranking: list[ColumnElement[Any]] = [is_stem.desc(), (Postcode.search_key == query_key).desc()]
    if origin:
        ranking.append(build_distance_expression(Postcode.lat, Postcode.lng, origin))
    rows = await session.execute(
        select(
            Postcode.place_name.label("name"),
            Postcode.code.label("postcode"),
            Postcode.region,
            Postcode.country_code,
            Postcode.lat,
            Postcode.lng,
            POSTCODE_TIME_ZONE,
        )
        .where(or_(is_stem, _build_prefix_condition(Postcode.search_key, query_key)))
        .order_by(*ranking, Postcode.search_key)
        .limit(build_literal_limit(MAX_RESULT_COUNT))
    )
    return [PlaceResponse.model_validate(row) for row in rows]
