from typing import Annotated

from fastapi import Depends

from earshot.core.field_types import Latitude, Longitude
from earshot.core.geography import Point


async def _read_origin(lat: Latitude | None = None, lng: Longitude | None = None) -> Point | None:
    return None if lat is None or lng is None else Point(lat, lng)


OriginQuery = Annotated[Point | None, Depends(_read_origin)]
