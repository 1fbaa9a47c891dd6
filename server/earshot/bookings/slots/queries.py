"""Reads slots, with their application counts and the actions that the caller may take."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.bookings.matching import build_reach_condition, select_bands_in_reach
from earshot.bookings.models import UNFILLED_SLOT_STATES, Application, ApplicationState, Slot
from earshot.bookings.negotiation_models import Agreement
from earshot.bookings.queries import get_slot, select_slots
from earshot.bookings.slots.schemas import SlotAction, SlotDetail, SlotResponse
from earshot.bookings.unanswered import build_unanswered_condition
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.timing import GigPeriod, build_ended_condition
from earshot.venues.models import Venue


async def get_slot_detail(session: AsyncSession, slot_id: UUID, viewer_id: UUID) -> SlotDetail:
    """Return a slot to its publisher, an applicant, or the owner of a band in its reach."""
    result = await session.execute(_select_published_slots(viewer_id).where(Slot.id == slot_id))
    if row := result.one_or_none():
        return _build_publisher_detail(row)

    slot = await get_slot(session, slot_id)
    band_id = await _find_viewer_band_id(session, slot, viewer_id)
    if band_id is None:
        raise NotFoundError("slot")
    slot_fields = vars(SlotResponse.model_validate(slot))
    return SlotDetail(**slot_fields, viewer_band_id=band_id, allowed_actions=[])


async def _find_viewer_band_id(session: AsyncSession, slot: Slot, viewer_id: UUID) -> UUID | None:
    """Return the viewer's band that applied, or else the one in reach with the lowest minimum."""
    applicant = select(Application.band_id).where(
        Application.slot_id == slot.id, Application.band_user_id == viewer_id
    )
    band_in_reach = (
        select(Band.id)
        .where(Band.owner_id == viewer_id)
        .where(build_reach_condition(slot.venue, slot.publisher_id, slot.styles))
        .order_by(Band.currency != slot.currency, Band.min_fee)
    )
    return await session.scalar(applicant) or await session.scalar(band_in_reach)


async def list_slots(
    session: AsyncSession, venue: Venue, publisher_id: UUID, period: GigPeriod, page: PageRequest
) -> Page[SlotDetail]:
    """List upcoming slots from the nearest, or past slots from the latest."""
    is_past = build_ended_condition(Slot.starts_at)
    lists_past = period == GigPeriod.PAST
    statement = _select_published_slots(publisher_id).where(
        Slot.venue_id == venue.id, is_past if lists_past else ~is_past
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[Slot.starts_at, Slot.id], descending=lists_past
    )
    return Page(items=[_build_publisher_detail(row) for row in rows], next_cursor=next_cursor)


async def count_matching_bands(
    session: AsyncSession, venue: Venue, publisher_id: UUID, styles: Sequence[str]
) -> int:
    """Count by style and area only. A count by fee would reveal the bands' private minimums."""
    statement = select_bands_in_reach(venue, publisher_id, styles).with_only_columns(func.count())
    return (await session.execute(statement)).scalar_one()


async def has_applications(session: AsyncSession, slot: Slot) -> bool:
    return bool(await session.scalar(select(exists().where(Application.slot_id == slot.id))))


def _select_published_slots(publisher_id: UUID) -> Select[*tuple[Any, ...]]:
    return _build_published_slots_statement().params(publisher_id=publisher_id)


@cache
def _build_published_slots_statement() -> Select[*tuple[Any, ...]]:
    publisher_id = bindparam("publisher_id", type_=Slot.publisher_id.type)
    application_count = select(func.count(Application.id)).where(Application.slot_id == Slot.id)
    unanswered_count = application_count.where(build_unanswered_condition(publisher_id))
    is_booked = (Application.slot_id == Slot.id, Application.state == ApplicationState.ACCEPTED)
    booked_band_name = select(Band.name).join_from(Application, Band).where(*is_booked)
    booked_fee = select(Agreement.fee).join_from(Application, Agreement).where(*is_booked)
    return (
        select_slots()
        .add_columns(
            application_count.label("application_count"),
            unanswered_count.label("unanswered_count"),
            booked_band_name.label("booked_band_name"),
            booked_fee.label("booked_fee"),
        )
        .where(Slot.publisher_id == publisher_id)
    )


def _build_publisher_detail(row: Row[*tuple[Any, ...]]) -> SlotDetail:
    return SlotDetail(
        **vars(SlotResponse.model_validate(row.Slot)),
        application_count=row.application_count,
        unanswered_count=row.unanswered_count,
        booked_band_name=row.booked_band_name,
        booked_fee=row.booked_fee,
        allowed_actions=_list_allowed_actions(row.Slot, row.application_count),
    )


def _list_allowed_actions(slot: Slot, application_count: int) -> list[SlotAction]:
    owns_venue = slot.venue.is_owned_by(slot.publisher_id)
    is_unfilled = slot.current_state in UNFILLED_SLOT_STATES
    conditions = {
        SlotAction.EDIT: owns_venue and is_unfilled,
        SlotAction.EDIT_TERMS: owns_venue and is_unfilled and application_count == 0,
        SlotAction.WITHDRAW: is_unfilled,
        SlotAction.REOPEN: owns_venue and slot.is_reopenable,
        SlotAction.DUPLICATE: owns_venue,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
