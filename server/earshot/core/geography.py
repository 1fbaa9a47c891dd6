"""Haversine distance and radius search, as SQL expressions."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func, or_

EARTH_RADIUS_KM = 6371.0088
# Exceeds half of the Earth's circumference, so it contains every point.
WORLD_RADIUS_KM = 20_100

CoordinateColumn = SQLColumnExpression[float]


@dataclass(frozen=True)
class Point:
    lat: float
    lng: float


@dataclass(frozen=True)
class SqlPoint:
    """A point whose coordinates are columns or bind parameters."""

    lat: CoordinateColumn
    lng: CoordinateColumn


# The origin of a statement that is built once, and executed with `lat` and `lng` parameters.
ORIGIN_PARAMETERS = SqlPoint(bindparam("lat", type_=Double), bindparam("lng", type_=Double))


class BoundingBox(NamedTuple):
    south: float
    north: float
    west: float = -180
    east: float = 180


def calculate_latitude_delta(distance_km: float) -> float:
    return math.degrees(distance_km / EARTH_RADIUS_KM)


def calculate_bounding_box(origin: Point, radius_km: float) -> BoundingBox:
    """Return a box around the circle. At a pole or the antimeridian it spans every longitude."""
    lat_delta = calculate_latitude_delta(radius_km)
    south, north = origin.lat - lat_delta, origin.lat + lat_delta
    if abs(origin.lat) + lat_delta >= 90:
        return BoundingBox(south, north)

    lng_delta_sine = math.sin(math.radians(lat_delta)) / math.cos(math.radians(origin.lat))
    lng_delta = math.degrees(math.asin(min(1.0, lng_delta_sine)))
    if abs(origin.lng) + lng_delta >= 180:
        return BoundingBox(south, north)
    return BoundingBox(south, north, origin.lng - lng_delta, origin.lng + lng_delta)


def build_circle_parameters(origin: Point, radius_km: float) -> dict[str, float]:
    """Return the bind parameters of a circle and its bounding box."""
    box = calculate_bounding_box(origin, radius_km)
    return {"lat": origin.lat, "lng": origin.lng, "radius_km": radius_km, **box._asdict()}


def build_distance_expression(
    lat_column: CoordinateColumn, lng_column: CoordinateColumn, origin: Point | SqlPoint
) -> ColumnElement[float]:
    """Return the haversine distance in km from `origin` to the point in the columns."""
    lat_term = func.power(func.sin(func.radians(lat_column - origin.lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(lng_column - origin.lng) * 0.5), 2)
    lng_scale = func.cos(func.radians(lat_column)) * func.cos(func.radians(origin.lat))
    # Rounding can take the root above 1 for antipodal points, which asin() rejects.
    half_angle = func.asin(
        func.least(1.0, func.sqrt(lat_term + lng_scale * lng_term)), type_=Double
    )
    return half_angle * (2 * EARTH_RADIUS_KM)


def build_distance_condition(
    lat_column: CoordinateColumn,
    lng_column: CoordinateColumn,
    origin: Point | SqlPoint,
    radius_km: float | SQLColumnExpression[float],
) -> ColumnElement[bool]:
    """Return a condition that holds exactly for the points within `radius_km`.

    The path along the origin's parallel and then a meridian is never shorter than the great
    circle, so its length accepts most points without the costlier haversine.
    """
    parallel_degrees = func.abs(lng_column - origin.lng) * func.cos(func.radians(origin.lat))
    path_degrees = parallel_degrees + func.abs(lat_column - origin.lat)
    return or_(
        func.radians(path_degrees, type_=Double) * EARTH_RADIUS_KM <= radius_km,
        build_distance_expression(lat_column, lng_column, origin) <= radius_km,
    )


def build_bounding_box_condition(
    lat_column: CoordinateColumn, lng_column: CoordinateColumn, origin: Point, radius_km: float
) -> ColumnElement[bool]:
    """Return an indexable condition that holds for every point within `radius_km`."""
    box = calculate_bounding_box(origin, radius_km)
    return and_(lat_column.between(box.south, box.north), lng_column.between(box.west, box.east))


def build_radius_condition(
    lat_column: CoordinateColumn, lng_column: CoordinateColumn, origin: Point, radius_km: float
) -> ColumnElement[bool]:
    return and_(
        build_bounding_box_condition(lat_column, lng_column, origin, radius_km),
        build_distance_condition(lat_column, lng_column, origin, radius_km),
    )
