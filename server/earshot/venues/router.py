from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import BeforeValidator

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.field_types import MAX_NAME_LENGTH, Latitude, Longitude, Name, normalize_line
from earshot.core.geography import Point
from earshot.core.pagination import Page, PageQuery
from earshot.venues import managed_venues, search, service
from earshot.venues.claim_router import router as claim_router
from earshot.venues.schemas import ManagedVenue, VenueCreate, VenueResponse, VenueSearchResult

SearchQuery = Annotated[str, Query(max_length=MAX_NAME_LENGTH), BeforeValidator(normalize_line)]

router = APIRouter(tags=["venues"])


@router.get("/venues")
async def search_venues(
    session: DatabaseSession,
    page: PageQuery,
    query: SearchQuery = "",
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> Page[VenueSearchResult]:
    """With `lat` and `lng`, the nearest venue is first and a blank `query` lists nearby venues."""
    origin = None if lat is None or lng is None else Point(lat, lng)
    return await search.search_venues(session, query, origin, page)


@router.get("/venues/namesakes")
async def list_venue_namesakes(
    name: Name, lat: Latitude, lng: Longitude, session: DatabaseSession, page: PageQuery
) -> Page[VenueSearchResult]:
    """The nearby venues that a new venue with this name and point would probably duplicate."""
    return await search.list_namesakes(session, name, Point(lat, lng), page)


@router.post("/venues", status_code=201)
async def create_venue(
    body: VenueCreate, user: CurrentUser, session: DatabaseSession
) -> ManagedVenue:
    venue = await service.create_venue(session, user, body)
    return await managed_venues.get_managed_venue(session, venue.id, user.id)


@router.get("/venues/{venue_id}")
async def get_venue(venue_id: UUID, session: DatabaseSession) -> VenueResponse:
    return VenueResponse.model_validate(await service.get_venue(session, venue_id))


@router.get("/me/venues")
async def list_managed_venues(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[ManagedVenue]:
    return await managed_venues.list_managed_venues(session, user.id, page)


@router.get("/me/venues/{venue_id}")
async def get_managed_venue(
    venue_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ManagedVenue:
    """Any public venue, with the caller's own claim and permissions."""
    return await managed_venues.get_managed_venue(session, venue_id, user.id)


router.include_router(claim_router)
