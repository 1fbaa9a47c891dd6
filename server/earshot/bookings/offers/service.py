"""A band's offers inbox."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.bands.service import list_rider_items
from earshot.bookings.matching import build_band_parameters
from earshot.bookings.models import DeclinedOffer, Slot
from earshot.bookings.offers.schemas import Offer, OfferPage, SameDayGig
from earshot.bookings.offers.statements import (
    SELECT_SCHEDULED_GIGS,
    SELECT_SLOTS_WITH_DISTANCES,
    build_matches_cte,
)
from earshot.bookings.queries import get_slot
from earshot.bookings.slots.schemas import SlotResponse
from earshot.core.local_time import convert_to_local_time
from earshot.core.pagination import PageRequest, fetch_page
from earshot.gigs.models import GIG_DURATION
from earshot.riders.schemas import RiderMatch
from earshot.riders.service import calculate_rider_matches

# Two starts on one calendar day are less than this apart, across clock changes and time zones.
SAME_DAY_SEARCH_MARGIN = timedelta(days=2)


async def list_offers(
    session: AsyncSession, band: Band, page: PageRequest, *, declined: bool
) -> OfferPage:
    """List the offers that `band` has not applied for, by date, with other currencies last."""
    matches = build_matches_cte(declined=declined)
    parameters = build_band_parameters(band)
    count_statement = select(func.count()).where(
        ~matches.c.is_other_currency, matches.c.publisher_id != band.owner_id
    )
    # One statement pages and counts, so that the matching runs once.
    count_column = count_statement.correlate(None).label("total_count")
    rows, next_cursor = await fetch_page(
        session,
        select(matches.c.id, count_column).params(parameters),
        page,
        sort_columns=[matches.c.is_other_currency, matches.c.starts_at, matches.c.id],
    )
    total_count = rows[0].total_count if rows else await session.scalar(count_statement, parameters)
    return OfferPage(
        items=await _load_offers(session, band, [row.id for row in rows]),
        next_cursor=next_cursor,
        total_count=total_count,
    )


async def _load_offers(session: AsyncSession, band: Band, slot_ids: list[UUID]) -> list[Offer]:
    rows = await session.execute(
        SELECT_SLOTS_WITH_DISTANCES, {"ids": slot_ids, "lat": band.home_lat, "lng": band.home_lng}
    )
    distances_by_slot: dict[Slot, float] = dict(rows.all())
    slots = list(distances_by_slot)
    gigs = await _find_gigs_around(session, band, slots)
    rider_items = await list_rider_items(session, band)
    gear_lists = [slot.venue.gear for slot in slots]
    rider_matches = await calculate_rider_matches(rider_items, gear_lists)
    return [
        _build_offer(band, slot, distances_by_slot[slot], rider_match, gigs)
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
) -> list[SameDayGig]:
    if not slots:
        return []
    start_times = [slot.starts_at for slot in slots]
    parameters = {
        "band_id": band.id,
        "starts_after": min(start_times) - SAME_DAY_SEARCH_MARGIN,
        "starts_before": max(start_times) + SAME_DAY_SEARCH_MARGIN,
    }
    rows = await session.execute(SELECT_SCHEDULED_GIGS, parameters)
    return [SameDayGig.model_validate(row) for row in rows]


def _build_offer(
    band: Band, slot: Slot, distance_km: float, rider_match: RiderMatch, gigs: Sequence[SameDayGig]
) -> Offer:
    slot_response = SlotResponse.model_validate(slot)
    return Offer(
        slot=slot_response,
        distance_km=distance_km,
        rider_match=rider_match,
        shared_style=slot.get_shared_style(band),
        is_other_currency=slot.currency != band.currency,
        is_own_venue=slot.publisher_id == band.owner_id,
        same_day_gig=next((gig for gig in gigs if _is_same_day(gig, slot_response)), None),
    )


def _is_same_day(gig: SameDayGig, slot: SlotResponse) -> bool:
    """Compare local dates. Starts on either side of midnight count if they are close together."""
    gap = abs(gig.starts_at - slot.starts_at)
    if gap >= SAME_DAY_SEARCH_MARGIN:
        return False
    gig_date = convert_to_local_time(gig.starts_at, gig.time_zone).date()
    slot_date = convert_to_local_time(slot.starts_at, slot.time_zone).date()
    return gig_date == slot_date or gap < GIG_DURATION
