from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.geography import Point, build_distance_expression, build_radius_condition
from earshot.places.models import Place

# The last radius exceeds half of the Earth's circumference, so it contains every place.
NEAREST_PLACE_RADII_KM = (30, 300, 20_100)


async def find_nearest_place(session: AsyncSession, point: Point) -> Place:
    for radius_km in NEAREST_PLACE_RADII_KM:
        place = await session.scalar(
            select(Place)
            .where(build_radius_condition(Place.lat, Place.lng, point, radius_km))
            .order_by(build_distance_expression(Place.lat, Place.lng, point))
            .limit(1)
        )
        if place:
            return place
    raise LookupError("The places table is empty. Run `python -m earshot migrate`.")
