from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.bands.service import get_owned_band
from earshot.core.database import DatabaseSession
from earshot.core.file_storage import AppFileStorage
from earshot.core.pagination import Page, PageQuery
from earshot.gigs.listings import service
from earshot.gigs.listings.managed_gigs import list_managed_gigs
from earshot.gigs.listings.schemas import GigAction, GigCreate, GigFields, ManagedGig
from earshot.gigs.listings.venue_deletion import delete_unused_venue
from earshot.gigs.listings.venue_updates import update_venue_and_gigs
from earshot.gigs.models import Gig
from earshot.gigs.queries import get_gig_detail
from earshot.gigs.schemas import GigDetail
from earshot.gigs.timing import GigPeriod
from earshot.venues.managed_venues import get_managed_venue
from earshot.venues.schemas import ManagedVenue, VenueUpdate
from earshot.venues.service import get_owned_venue

router = APIRouter()


@router.post("/gigs", status_code=201)
async def create_gig(body: GigCreate, user: CurrentUser, session: DatabaseSession) -> GigDetail:
    """Publish a band's own gig. Repeating the request returns the same gig."""
    gig = await service.create_listing(session, user, body)
    return await get_gig_detail(session, gig.id)


@router.put("/gigs/{gig_id}")
async def update_gig(
    gig_id: UUID, body: GigFields, user: CurrentUser, session: DatabaseSession
) -> GigDetail:
    await service.update_listing(session, user, gig_id, body)
    return await get_gig_detail(session, gig_id)


@router.post("/gigs/{gig_id}/cancel")
async def cancel_gig(gig_id: UUID, user: CurrentUser, session: DatabaseSession) -> GigDetail:
    await service.cancel_listing(session, user, gig_id)
    return await get_gig_detail(session, gig_id)


@router.post("/gigs/{gig_id}/remove")
async def remove_gig(gig_id: UUID, user: CurrentUser, session: DatabaseSession) -> GigDetail:
    """The owner of a verified venue cancels a gig that a band listed there."""
    await service.remove_listing(session, user, gig_id)
    return await get_gig_detail(session, gig_id)


@router.get("/me/bands/{band_id}/gigs")
async def list_managed_band_gigs(
    band_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    period: GigPeriod = GigPeriod.UPCOMING,
) -> Page[ManagedGig]:
    await get_owned_band(session, user, band_id)
    actions = [GigAction.EDIT, GigAction.CANCEL]
    return await list_managed_gigs(
        session, Gig.band_id == band_id, period, page, listing_actions=actions
    )


@router.get("/me/venues/{venue_id}/gigs")
async def list_managed_venue_gigs(
    venue_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    period: GigPeriod = GigPeriod.UPCOMING,
) -> Page[ManagedGig]:
    await get_owned_venue(session, venue_id, user.id)
    return await list_managed_gigs(
        session, Gig.venue_id == venue_id, period, page, listing_actions=[GigAction.REMOVE]
    )


@router.patch("/venues/{venue_id}", tags=["venues"])
async def update_venue(
    venue_id: UUID, body: VenueUpdate, user: CurrentUser, session: DatabaseSession
) -> ManagedVenue:
    """A new name, point or time zone also applies to the venue's upcoming gigs."""
    await update_venue_and_gigs(session, venue_id, user.id, body)
    return await get_managed_venue(session, venue_id, user.id)


@router.delete("/venues/{venue_id}", status_code=204, tags=["venues"])
async def delete_venue(
    venue_id: UUID, user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> None:
    """For the creator of an unverified venue that has no pending claim and no gig."""
    await delete_unused_venue(session, storage, venue_id, user.id)
