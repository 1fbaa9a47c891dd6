from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.bookings.slots import queries, service
from earshot.bookings.slots.schemas import MatchCount, SlotCreate, SlotDetail, SlotUpdate
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.gigs.timing import GigPeriod
from earshot.styles.schemas import StyleIds
from earshot.venues.service import get_owned_venue

router = APIRouter(tags=["slots"])


@router.post("/slots", status_code=201)
async def publish_slot(body: SlotCreate, user: CurrentUser, session: DatabaseSession) -> SlotDetail:
    slot = await service.publish_slots(session, user, body)
    return await queries.get_slot_detail(session, slot.id, user.id)


@router.get("/slots/{slot_id}")
async def get_slot(slot_id: UUID, user: CurrentUser, session: DatabaseSession) -> SlotDetail:
    return await queries.get_slot_detail(session, slot_id, user.id)


@router.patch("/slots/{slot_id}")
async def update_slot(
    slot_id: UUID, body: SlotUpdate, user: CurrentUser, session: DatabaseSession
) -> SlotDetail:
    await service.update_slot(session, slot_id, user, body)
    return await queries.get_slot_detail(session, slot_id, user.id)


@router.post("/slots/{slot_id}/withdraw")
async def withdraw_slot(slot_id: UUID, user: CurrentUser, session: DatabaseSession) -> SlotDetail:
    await service.withdraw_unfilled_slot(session, slot_id, user)
    return await queries.get_slot_detail(session, slot_id, user.id)


@router.post("/slots/{slot_id}/reopen", status_code=201)
async def reopen_slot(slot_id: UUID, user: CurrentUser, session: DatabaseSession) -> SlotDetail:
    copy = await service.reopen_slot(session, slot_id, user)
    return await queries.get_slot_detail(session, copy.id, user.id)


@router.get("/venues/{venue_id}/slots")
async def list_venue_slots(
    venue_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    period: GigPeriod = GigPeriod.UPCOMING,
) -> Page[SlotDetail]:
    venue = await get_owned_venue(session, venue_id, user.id)
    return await queries.list_slots(session, venue, user.id, period, page)


@router.get("/venues/{venue_id}/match-count")
async def count_matching_bands(
    venue_id: UUID,
    styles: Annotated[StyleIds, Query(alias="style")],
    user: CurrentUser,
    session: DatabaseSession,
) -> MatchCount:
    venue = await get_owned_venue(session, venue_id, user.id)
    band_count = await queries.count_matching_bands(session, venue, user.id, styles)
    return MatchCount(band_count=band_count)
