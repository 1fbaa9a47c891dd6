from typing import Annotated

from fastapi import APIRouter, Query

from earshot.core.database import DatabaseSession
from earshot.core.field_types import MAX_LINE_LENGTH, Latitude, Longitude
from earshot.core.geography import Point
from earshot.core.pagination import Page
from earshot.places import search, service
from earshot.places.dependencies import OriginQuery
from earshot.places.schemas import PlaceResponse

router = APIRouter(tags=["places"])


@router.get("/places")
async def search_places(
    session: DatabaseSession,
    query: Annotated[str, Query(max_length=MAX_LINE_LENGTH)],
    origin: OriginQuery,
) -> Page[PlaceResponse]:
    """Return the best matches among towns and postcodes. Those near `lat, lng` rank higher."""
    return Page(items=await search.search_places(session, query, origin), next_cursor=None)


@router.get("/places/nearest")
async def get_nearest_place(
    lat: Latitude, lng: Longitude, session: DatabaseSession
) -> PlaceResponse:
    return PlaceResponse.model_validate(await service.find_nearest_place(session, Point(lat, lng)))


@router.get("/places/time-zones")
async def list_nearby_time_zones(
    lat: Latitude, lng: Longitude, session: DatabaseSession
) -> Page[PlaceResponse]:
    """Return the nearest town of each time zone around the point, nearest first."""
    places = await service.list_time_zone_places(session, Point(lat, lng))
    return Page(items=[PlaceResponse.model_validate(place) for place in places], next_cursor=None)
