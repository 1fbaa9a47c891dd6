"""Offer matching. The inbox, the match count, notifications and applying all use these rules."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Exists,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    or_,
    select,
    type_coerce,
)

from earshot.accounts.blocks import UserIdOperand, build_unblocked_condition
from earshot.accounts.models import Role, User, UserState
from earshot.bands.models import Band
from earshot.bookings.models import IS_SLOT_UNFILLED, Application, ClosureReason, Slot
from earshot.bookings.queries import select_slots
from earshot.core.clock import get_current_time
from earshot.core.field_types import MAX_RADIUS_KM
from earshot.core.geography import Point, build_bounding_box_condition, build_distance_expression
from earshot.venues.models import Venue

# The class matches every band by its columns. An instance matches one band by its values, which
# `type_coerce` turns into bind parameters. That is faster than a join to the band's row.
BandOperand = type[Band] | Band

# The band withdrew it before a negotiation opened, so the slot is on offer to that band again.
IS_APPLICATION_REPLACEABLE = and_(
    Application.closure_reason.is_not_distinct_from(ClosureReason.WITHDRAWN_BY_BAND),
    Application.last_sequence_number == 0,
)


def select_bands_in_reach(venue: Venue, publisher_id: UUID, styles: Sequence[str]) -> Select[UUID]:
    """Select the owner id of each band that matches by style and area, whatever its minimum fee."""
    point = Point(venue.lat, venue.lng)
    distance_km = build_distance_expression(Band.home_lat, Band.home_lng, point)
    return select(Band.owner_id).where(
        build_bounding_box_condition(Band.home_lat, Band.home_lng, point, MAX_RADIUS_KM),
        _build_reach_condition(Band, styles, distance_km, publisher_id),
        Band.owner_id != publisher_id,
    )


def select_offer_recipients(slot: Slot) -> Select[UUID]:
    """Select the owner id of each band that matches the slot's present styles, area and fee."""
    return select_bands_in_reach(slot.venue, slot.publisher_id, slot.styles).where(
        _build_fee_condition(Band, slot.fee_offered, slot.currency)
    )


def select_slots_in_reach(band: Band) -> Select[Slot, float]:
    """Select the slots that `band` may apply for, with their `distance_km`."""
    home = Point(band.home_lat, band.home_lng)
    distance_km = build_distance_expression(Venue.lat, Venue.lng, home)
    return (
        select_slots()
        .add_columns(distance_km.label("distance_km"))
        .where(
            build_bounding_box_condition(Venue.lat, Venue.lng, home, band.radius_km),
            _build_reach_condition(band, Slot.styles, distance_km, Slot.publisher_id),
            IS_SLOT_UNFILLED,
            Slot.apply_by > get_current_time(),
            Venue.verified,
            Venue.removed_at.is_(None),
            Venue.claimed_by == Slot.publisher_id,
            _build_active_role_condition(Slot.publisher_id, Role.VENUE),
        )
    )


def select_offers(band: Band) -> Select[Slot, float]:
    """Select the slots in reach that meet the band's minimum fee, or cannot be compared with it."""
    return select_slots_in_reach(band).where(
        or_(
            _build_fee_condition(band, Slot.fee_offered, Slot.currency),
            Slot.currency != band.currency,
        )
    )


def _build_reach_condition(
    band: BandOperand,
    styles: Sequence[str] | SQLColumnExpression[list[str]],
    distance_km: ColumnElement[float],
    publisher_id: UserIdOperand,
) -> ColumnElement[bool]:
    return and_(
        type_coerce(band.styles, Band.styles.type).overlap(styles),
        distance_km <= band.radius_km,
        type_coerce(band.removed_at, Band.removed_at.type).is_(None),
        _build_active_role_condition(band.owner_id, Role.BAND),
        build_unblocked_condition(band.owner_id, publisher_id),
    )


def _build_fee_condition(
    band: BandOperand,
    fee: Decimal | SQLColumnExpression[Decimal],
    currency: str | SQLColumnExpression[str],
) -> ColumnElement[bool]:
    return and_(
        type_coerce(band.currency, Band.currency.type) == currency,
        type_coerce(band.min_fee, Band.min_fee.type) <= fee,
    )


def _build_active_role_condition(user_id: UserIdOperand, role: Role) -> Exists:
    return exists().where(
        User.id == user_id, User.state == UserState.ACTIVE, User.roles.contains([role])
    )
