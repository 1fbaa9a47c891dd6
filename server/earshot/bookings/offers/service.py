"""A band's offers inbox."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bands.models import Band
from earshot.bookings.locking import get_slot
from earshot.bookings.models import Application, DeclinedOffer, Slot
from earshot.bookings.offers.matching import select_offers
from earshot.bookings.offers.schemas import Offer, OfferPage, SameDayGig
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
    has_applied = exists().where(Application.slot_id == Slot.id, Application.band_id == band.id)
    is_declined = exists().where(DeclinedOffer.slot_id == Slot.id, DeclinedOffer.band_id == band.id)
    is_other_currency = Slot.currency != band.currency
    statement = select_offers(band).where(~has_applied, is_declined if declined else ~is_declined)

    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[is_other_currency, Slot.starts_at, Slot.id]
    )
    total_count = await session.scalar(
        statement.with_only_columns(func.count()).where(
            ~is_other_currency, Slot.publisher_id != band.owner_id
        )
    )
    await session.refresh(band, ["rider_items"])
    gigs = await _find_gigs_around(session, band, [row.Slot for row in rows])
    gear_lists = [row.Slot.venue.gear for row in rows]
    rider_matches = await calculate_rider_matches(band.rider_items, gear_lists)
    return OfferPage(
        items=[
            _build_offer(band, row.Slot, row.distance_km, rider_match, gigs)
            for row, rider_match in zip(rows, rider_matches, strict=True)
        ],
        next_cursor=next_cursor,
        total_count=total_count,
    )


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
