"""Haversine distance and radius search, as SQL expressions."""

import math
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, func, or_

EARTH_RADIUS_KM = 6371.0088

CoordinateColumn = SQLColumnExpression[float]


@dataclass(frozen=True)
class Point:
    lat: float
    lng: float


def build_distance_expression(
    lat_column: CoordinateColumn, lng_column: CoordinateColumn, origin: Point
) -> ColumnElement[float]:
    """Return the haversine distance in km from `origin` to the point in the columns."""
    lat_term = func.power(func.sin(func.radians(lat_column - origin.lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(lng_column - origin.lng) * 0.5), 2)
    lng_scale = func.cos(func.radians(lat_column)) * math.cos(math.radians(origin.lat))
    # Rounding can take the root above 1 for antipodal points, which asin() rejects.
    half_angle = func.asin(
        func.least(1.0, func.sqrt(lat_term + lng_scale * lng_term)), type_=Double
    )
    return half_angle * (2 * EARTH_RADIUS_KM)


def build_bounding_box_condition(
    lat_column: CoordinateColumn, lng_column: CoordinateColumn, origin: Point, radius_km: float
) -> ColumnElement[bool]:
    """Return an indexable condition that holds for every point within `radius_km`."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(angular_radius)
    lat_condition = lat_column.between(origin.lat - lat_delta, origin.lat + lat_delta)
    contains_pole = abs(origin.lat) + lat_delta >= 90
    if contains_pole:
        return lat_condition

    lng_delta = math.degrees(
        math.asin(min(1.0, math.sin(angular_radius) / math.cos(math.radians(origin.lat))))
    )
    west, east = origin.lng - lng_delta, origin.lng + lng_delta
    if west < -180:
        return and_(lat_condition, or_(lng_column >= west + 360, lng_column <= east))
    if east > 180:
        return and_(lat_condition, or_(lng_column >= west, lng_column <= east - 360))
    return and_(lat_condition, lng_column.between(west, east))


def build_radius_condition(
    lat_column: CoordinateColumn, lng_column: CoordinateColumn, origin: Point, radius_km: float
) -> ColumnElement[bool]:
    return and_(
        build_bounding_box_condition(lat_column, lng_column, origin, radius_km),
        build_distance_expression(lat_column, lng_column, origin) <= radius_km,
    )
