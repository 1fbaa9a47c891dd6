"""Offer matching. The inbox, the match count, notifications and applying all use these rules."""

from collections.abc import Sequence
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Exists,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    or_,
    select,
)

from earshot.accounts.blocks import UserIdOperand, build_unblocked_condition
from earshot.accounts.models import Role, User, UserState
from earshot.bands.models import Band
from earshot.bookings.models import IS_SLOT_UNFILLED, Application, ClosureReason, Slot
from earshot.bookings.queries import select_slots
from earshot.core.clock import CURRENT_TIME
from earshot.core.field_types import MAX_RADIUS_KM
from earshot.core.geography import (
    ORIGIN_PARAMETERS,
    Point,
    build_bounding_box_condition,
    build_circle_parameters,
    build_distance_condition,
)
from earshot.venues.models import Venue


class BandParameters:
    """One band, as bind parameters. That is faster than a join to the band's row."""

    id = bindparam("band_id", type_=Band.id.type)
    owner_id = bindparam("owner_id", type_=Band.owner_id.type)
    styles = bindparam("styles", type_=Band.styles.type)
    radius_km = bindparam("radius_km", type_=Band.radius_km.type)
    min_fee = bindparam("min_fee", type_=Band.min_fee.type)
    currency = bindparam("currency", type_=Band.currency.type)
    removed_at = bindparam("removed_at", type_=Band.removed_at.type)


BandOperand = type[Band] | type[BandParameters]

# The band withdrew it before a negotiation opened, so the slot is on offer to that band again.
IS_APPLICATION_REPLACEABLE = and_(
    Application.closure_reason.is_not_distinct_from(ClosureReason.WITHDRAWN_BY_BAND),
    Application.last_sequence_number == 0,
)


def build_reach_condition(
    venue: Venue, publisher_id: UUID, styles: Sequence[str]
) -> ColumnElement[bool]:
    """Return a condition for the bands that match by style and area, whatever their minimum fee."""
    point = Point(venue.lat, venue.lng)
    return and_(
        build_distance_condition(Band.home_lat, Band.home_lng, point, Band.radius_km),
        _build_band_condition(Band, styles),
        Band.owner_id != publisher_id,
        build_unblocked_condition(publisher_id, Band.owner_id),
    )


def select_bands_in_reach(venue: Venue, publisher_id: UUID, styles: Sequence[str]) -> Select[UUID]:
    """Select the owner id of each band in reach.

    This reads every band within MAX_RADIUS_KM. To check known bands, use `build_reach_condition`.
    """
    point = Point(venue.lat, venue.lng)
    return select(Band.owner_id).where(
        build_bounding_box_condition(Band.home_lat, Band.home_lng, point, MAX_RADIUS_KM),
        build_reach_condition(venue, publisher_id, styles),
    )


def select_offer_recipients(slot: Slot) -> Select[UUID]:
    """Select the owner id of each band that matches the slot's present styles, area and fee."""
    return select_bands_in_reach(slot.venue, slot.publisher_id, slot.styles).where(
        _build_fee_condition(Band, slot.fee_offered, slot.currency)
    )


def build_band_parameters(band: Band) -> dict[str, Any]:
    """Return the bind parameters of `select_slots_in_reach` and `select_offers`."""
    return {
        **build_circle_parameters(Point(band.home_lat, band.home_lng), band.radius_km),
        "band_id": band.id,
        "owner_id": band.owner_id,
        "styles": band.styles,
        "min_fee": band.min_fee,
        "currency": band.currency,
        "removed_at": band.removed_at,
    }


@cache
def select_slots_in_reach() -> Select[Slot]:
    """Select the slots that a band may apply for."""
    band = BandParameters
    return select_slots().where(
        Venue.lat.between(bindparam("south"), bindparam("north")),
        Venue.lng.between(bindparam("west"), bindparam("east")),
        build_distance_condition(Venue.lat, Venue.lng, ORIGIN_PARAMETERS, band.radius_km),
        _build_band_condition(band, Slot.styles),
        build_unblocked_condition(band.owner_id, Slot.publisher_id),
        IS_SLOT_UNFILLED,
        Slot.apply_by > CURRENT_TIME,
        Venue.verified,
        Venue.removed_at.is_(None),
        Venue.claimed_by == Slot.publisher_id,
        _build_active_role_condition(Slot.publisher_id, Role.VENUE),
    )


def select_offers() -> Select[Slot]:
    """Select the slots in reach that meet the band's minimum fee, or cannot be compared with it."""
    return select_slots_in_reach().where(
        or_(
            _build_fee_condition(BandParameters, Slot.fee_offered, Slot.currency),
            Slot.currency != BandParameters.currency,
        )
    )


def _build_band_condition(
    band: BandOperand, styles: Sequence[str] | SQLColumnExpression[list[str]]
) -> ColumnElement[bool]:
    return and_(
        band.styles.overlap(styles),
        band.removed_at.is_(None),
        _build_active_role_condition(band.owner_id, Role.BAND),
    )


def _build_fee_condition(
    band: BandOperand,
    fee: Decimal | SQLColumnExpression[Decimal],
    currency: str | SQLColumnExpression[str],
) -> ColumnElement[bool]:
    return and_(band.currency == currency, band.min_fee <= fee)


def _build_active_role_condition(user_id: UserIdOperand, role: Role) -> Exists:
    return exists().where(
        User.id == user_id, User.state == UserState.ACTIVE, User.roles.contains([role])
    )
