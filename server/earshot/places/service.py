"""Finds the towns and time zones around a point."""

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from earshot.core.geography import (
    ORIGIN_PARAMETERS,
    WORLD_RADIUS_KM,
    Point,
    SqlPoint,
    build_distance_expression,
    build_radius_condition,
    calculate_latitude_delta,
)
from earshot.core.pagination import build_literal_limit
from earshot.places.models import Place

NEAREST_PLACE_RADII_KM = (10, 100, WORLD_RADIUS_KM)
NEARBY_TIME_ZONE_RADIUS_KM = 250
MAX_NEARBY_TIME_ZONE_COUNT = 6


def build_nearest_place_id(origin: SqlPoint) -> ColumnElement[int]:
    """COALESCE is lazy, so a wider radius is searched only when the previous one is empty."""
    place = aliased(Place)
    distance_km = build_distance_expression(place.lat, place.lng, origin)

    def select_nearest_id(radius_km: float) -> ScalarSelect[int]:
        lat_delta = calculate_latitude_delta(radius_km)
        return (
            select(place.id)
            .where(place.lat.between(origin.lat - lat_delta, origin.lat + lat_delta))
            .where(distance_km <= radius_km)
            .order_by(distance_km)
            .limit(build_literal_limit(1))
            .correlate_except(place)
            .scalar_subquery()
        )

    return func.coalesce(*map(select_nearest_id, NEAREST_PLACE_RADII_KM))


SELECT_NEAREST_PLACE = select(Place).where(Place.id == build_nearest_place_id(ORIGIN_PARAMETERS))


async def find_nearest_place(session: AsyncSession, point: Point) -> Place:
    return (await session.scalars(SELECT_NEAREST_PLACE, {"lat": point.lat, "lng": point.lng})).one()


async def list_time_zone_places(session: AsyncSession, point: Point) -> list[Place]:
    """Return the nearest town of each time zone around `point`, nearest first."""
    distance_km = build_distance_expression(Place.lat, Place.lng, point)
    nearest_ids = (
        select(Place.id)
        .where(build_radius_condition(Place.lat, Place.lng, point, NEARBY_TIME_ZONE_RADIUS_KM))
        .ext(distinct_on(Place.time_zone))
        .order_by(Place.time_zone, distance_km)
    )
    places = await session.scalars(
        select(Place)
        .where(Place.id.in_(nearest_ids))
        .order_by(distance_km)
        .limit(MAX_NEARBY_TIME_ZONE_COUNT)
    )
    return list(places) or [await find_nearest_place(session, point)]
