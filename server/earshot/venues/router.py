"""PATCH and DELETE /venues/{venue_id} are in `gigs.listings.router`, because they involve gigs."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from pydantic import BeforeValidator

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.field_types import MAX_NAME_LENGTH, Latitude, Longitude, Name, normalize_line
from earshot.core.file_storage import AppFileStorage
from earshot.core.geography import Point
from earshot.core.pagination import Page, PageQuery
from earshot.core.uploads import create_upload_router, describe_upload_form, read_upload_form
from earshot.media.photos import PHOTO_RULE, PhotoForm, save_photo, set_profile_photo
from earshot.places.dependencies import OriginQuery
from earshot.venues import managed_venues, search, service
from earshot.venues.claim_router import router as claim_router
from earshot.venues.schemas import ManagedVenue, VenueCreate, VenueResponse, VenueSearchResult

SearchQuery = Annotated[str, Query(max_length=MAX_NAME_LENGTH), BeforeValidator(normalize_line)]

router = APIRouter(tags=["venues"])
photo_upload_router = create_upload_router(PHOTO_RULE, "media")


@router.get("/venues")
async def search_venues(
    session: DatabaseSession, page: PageQuery, origin: OriginQuery, query: SearchQuery = ""
) -> Page[VenueSearchResult]:
    """With `lat` and `lng`, the nearest venue is first and a blank `query` lists nearby venues."""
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
    return await service.build_venue_response(await service.get_venue(session, venue_id))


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


@photo_upload_router.post(
    "/venues/{venue_id}/photo", openapi_extra=describe_upload_form(PhotoForm, PHOTO_RULE)
)
async def upload_venue_photo(
    venue_id: UUID,
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> ManagedVenue:
    service.require_venue_editor(await service.get_venue(session, venue_id), user.id)
    async with read_upload_form(request, session, PhotoForm) as form:
        photo_key = await save_photo(session, storage, form.photo)
    venue = await service.lock_editable_venue(session, venue_id, user.id)
    set_profile_photo(session, storage, venue, photo_key)
    return await managed_venues.get_managed_venue(session, venue_id, user.id)


@router.delete("/venues/{venue_id}/photo")
async def delete_venue_photo(
    venue_id: UUID, user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> ManagedVenue:
    venue = await service.lock_editable_venue(session, venue_id, user.id)
    set_profile_photo(session, storage, venue, None)
    return await managed_venues.get_managed_venue(session, venue_id, user.id)


router.include_router(photo_upload_router)
router.include_router(claim_router)
