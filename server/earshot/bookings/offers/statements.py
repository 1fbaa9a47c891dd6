"""The SQL of the offers inbox. Each statement is built once, with bind parameters."""

from functools import cache

from sqlalchemy import CTE, bindparam, select

from earshot.bookings.matching import (
    IS_APPLICATION_REPLACEABLE,
    BandParameters,
    select_offers,
)
from earshot.bookings.models import Application, DeclinedOffer, Slot
from earshot.bookings.queries import select_slots
from earshot.core.geography import ORIGIN_PARAMETERS, build_distance_expression
from earshot.core.pagination import restrict_to_ids
from earshot.gigs.models import Gig, GigState
from earshot.venues.models import Venue

SELECT_SLOTS_WITH_DISTANCES = restrict_to_ids(
    select_slots().add_columns(build_distance_expression(Venue.lat, Venue.lng, ORIGIN_PARAMETERS)),
    Slot.id,
)
SELECT_SCHEDULED_GIGS = (
    select(Gig.starts_at, Gig.time_zone, Gig.place_name)
    .where(
        Gig.band_id == BandParameters.id,
        Gig.state == GigState.SCHEDULED,
        Gig.starts_at > bindparam("starts_after"),
        Gig.starts_at < bindparam("starts_before"),
    )
    .order_by(Gig.starts_at)
)


@cache
def build_matches_cte(*, declined: bool) -> CTE:
    """Return the offers that a band has not applied for, with the columns that sort and count."""
    band = BandParameters
    applied_slot_ids = select(Application.slot_id).where(
        Application.band_id == band.id, ~IS_APPLICATION_REPLACEABLE
    )
    is_declined = Slot.id.in_(select(DeclinedOffer.slot_id).where(DeclinedOffer.band_id == band.id))
    is_other_currency = (Slot.currency != band.currency).label("is_other_currency")
    return (
        select_offers()
        .where(Slot.id.not_in(applied_slot_ids), is_declined if declined else ~is_declined)
        .with_only_columns(Slot.id, Slot.starts_at, Slot.publisher_id, is_other_currency)
        .cte()
    )
