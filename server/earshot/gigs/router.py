from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.core.database import AutocommitSession, DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.gigs import queries, search
from earshot.gigs.listings.router import router as listings_router
from earshot.gigs.models import Gig
from earshot.gigs.schemas import (
    GigDetail,
    GigFilters,
    GigSearch,
    GigSearchPage,
    GigSummary,
    NearestGigTown,
)

router = APIRouter(tags=["gigs"])


@router.get("/gigs")
async def search_gigs(
    query: Annotated[GigSearch, Query()], session: AutocommitSession
) -> GigSearchPage:
    return await search.search_gigs(session, query)


@router.get("/gigs/nearest-town")
async def get_nearest_gig_town(
    filters: Annotated[GigFilters, Query()], session: AutocommitSession
) -> NearestGigTown:
    return NearestGigTown(town=await search.find_nearest_gig_town(session, filters))


@router.get("/gigs/{gig_id}")
async def get_gig(gig_id: UUID, session: DatabaseSession) -> GigDetail:
    return await queries.get_gig_detail(session, gig_id)


@router.get("/bands/{band_id}/gigs")
async def list_band_gigs(
    band_id: UUID, page: PageQuery, session: DatabaseSession
) -> Page[GigSummary]:
    return await queries.list_upcoming_gigs(session, Gig.band_id == band_id, page)


@router.get("/venues/{venue_id}/gigs")
async def list_venue_gigs(
    venue_id: UUID, page: PageQuery, session: DatabaseSession
) -> Page[GigSummary]:
    return await queries.list_upcoming_gigs(session, Gig.venue_id == venue_id, page)


# Last, because FastAPI tries the routes in order.
router.include_router(listings_router)
