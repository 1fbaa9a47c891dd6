from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.bands.service import get_owned_band
from earshot.bookings.offers import service
from earshot.bookings.offers.schemas import OfferPage
from earshot.core.database import DatabaseSession
from earshot.core.pagination import PageQuery

router = APIRouter(tags=["offers"])


@router.get("/offers")
async def list_offers(
    band_id: Annotated[UUID, Query(alias="bandId")],
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    declined: bool = False,
) -> OfferPage:
    band = await get_owned_band(session, user, band_id)
    return await service.list_offers(session, band, page, declined=declined)


@router.put("/bands/{band_id}/declined-offers/{slot_id}", status_code=204)
async def decline_offer(
    band_id: UUID, slot_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.decline_offer(session, await get_owned_band(session, user, band_id), slot_id)


@router.delete("/bands/{band_id}/declined-offers/{slot_id}", status_code=204)
async def restore_offer(
    band_id: UUID, slot_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.restore_offer(session, await get_owned_band(session, user, band_id), slot_id)
