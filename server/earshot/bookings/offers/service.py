"""A band's offers inbox."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.bookings.models import Application, DeclinedOffer, Slot
from earshot.bookings.offers.matching import IS_APPLICATION_REPLACEABLE, select_offers
from earshot.bookings.offers.schemas import Offer, OfferPage, SameDayGig
from earshot.bookings.queries import get_slot, select_slots
from earshot.bookings.slots.schemas import SlotResponse
from earshot.core.local_time import convert_to_local_time
from earshot.core.pagination import PageRequest, fetch_page
from earshot.gigs.models import GIG_DURATION, Gig, GigState
from earshot.riders.schemas import RiderMatch
from earshot.riders.service import calculate_rider_matches

# Two starts on one calendar day are less than this apart, across clock changes and time zones.
SAME_DAY_SEARCH_MARGIN = timedelta(days=2)


async def list_offers(
    session: AsyncSession, band: Band, page: PageRequest, *, declined: bool
) -> OfferPage:
    """List the offers that `band` has not applied for, by date, with other currencies last."""
    matches = _select_matches(band, declined=declined).cte()
    count_statement = select(func.count()).where(
        ~matches.c.is_other_currency, matches.c.publisher_id != band.owner_id
    )
    # One statement pages and counts, so that the matching runs once.
    rows, next_cursor = await fetch_page(
        session,
        select(matches, count_statement.correlate(None).label("total_count")),
        page,
        sort_columns=[matches.c.is_other_currency, matches.c.starts_at, matches.c.id],
    )
    return OfferPage(
        items=await _load_offers(session, band, {row.id: row.distance_km for row in rows}),
        next_cursor=next_cursor,
        total_count=rows[0].total_count if rows else await session.scalar(count_statement),
    )


def _select_matches(band: Band, *, declined: bool) -> Select[*tuple[Any, ...]]:
    applied_slot_ids = select(Application.slot_id).where(
        Application.band_id == band.id, ~IS_APPLICATION_REPLACEABLE
    )
    is_declined = Slot.id.in_(select(DeclinedOffer.slot_id).where(DeclinedOffer.band_id == band.id))
    offers = select_offers(band).where(
        Slot.id.not_in(applied_slot_ids), is_declined if declined else ~is_declined
    )
    return offers.with_only_columns(
        Slot.id,
        Slot.starts_at,
        Slot.publisher_id,
        (Slot.currency != band.currency).label("is_other_currency"),
        offers.selected_columns.distance_km,
    )


async def _load_offers(
    session: AsyncSession, band: Band, distances_by_slot_id: dict[UUID, float]
) -> list[Offer]:
    """Return the offers in the order of `distances_by_slot_id`."""
    slot_ids = list(distances_by_slot_id)
    loaded_slots = await session.scalars(select_slots().where(Slot.id.in_(slot_ids)))
    slots_by_id = {slot.id: slot for slot in loaded_slots}
    slots = [slots_by_id[slot_id] for slot_id in slot_ids]
    await session.refresh(band, ["rider_items"])
    gigs = await _find_gigs_around(session, band, slots)
    gear_lists = [slot.venue.gear for slot in slots]
    rider_matches = await calculate_rider_matches(band.rider_items, gear_lists)
    return [
        _build_offer(band, slot, distances_by_slot_id[slot.id], rider_match, gigs)
        for slot, rider_match in zip(slots, rider_matches, strict=True)
    ]


async def decline_offer(session: AsyncSession, band: Band, slot_id: UUID) -> None:
    slot = await get_slot(session, slot_id)
    await session.execute(
        insert(DeclinedOffer).values(band_id=band.id, slot_id=slot.id).on_conflict_do_nothing()
    )


async def restore_offer(session: AsyncSession, band: Band, slot_id: UUID) -> None:
    await session.execute(
        delete(DeclinedOffer).where(
            DeclinedOffer.band_id == band.id, DeclinedOffer.slot_id == slot_id
        )
    )


async def _find_gigs_around(
    session: AsyncSession, band: Band, slots: Sequence[Slot]
) -> Sequence[Gig]:
    if not slots:
        return []
    start_times = [slot.starts_at for slot in slots]
    gigs = await session.scalars(
        select(Gig)
        .where(
            Gig.band_id == band.id,
            Gig.state == GigState.SCHEDULED,
            Gig.starts_at > min(start_times) - SAME_DAY_SEARCH_MARGIN,
            Gig.starts_at < max(start_times) + SAME_DAY_SEARCH_MARGIN,
        )
        .order_by(Gig.starts_at)
    )
    return gigs.all()


def _build_offer(
    band: Band, slot: Slot, distance_km: float, rider_match: RiderMatch, gigs: Sequence[Gig]
) -> Offer:
    same_day_gig = next((gig for gig in gigs if _is_same_day(gig, slot)), None)
    return Offer(
        slot=SlotResponse.model_validate(slot),
        distance_km=distance_km,
        rider_match=rider_match,
        shared_style=slot.get_shared_style(band),
        is_other_currency=slot.currency != band.currency,
        is_own_venue=slot.publisher_id == band.owner_id,
        same_day_gig=SameDayGig.model_validate(same_day_gig) if same_day_gig else None,
    )


def _is_same_day(gig: Gig, slot: Slot) -> bool:
    """Compare local dates. Starts on either side of midnight count if they are close together."""
    gap = abs(gig.starts_at - slot.starts_at)
    if gap >= SAME_DAY_SEARCH_MARGIN:
        return False
    gig_date = convert_to_local_time(gig.starts_at, gig.time_zone).date()
    slot_date = convert_to_local_time(slot.starts_at, slot.time_zone).date()
    return gig_date == slot_date or gap < GIG_DURATION
