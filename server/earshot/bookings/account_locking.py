"""Locks every row that a deletion, suspension or takedown can change for an account."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from earshot.accounts.models import User
from earshot.bands.models import Band, Follow
from earshot.bookings.models import IS_SLOT_UNFILLED, OPEN_APPLICATION_STATES, Application, Slot
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.gigs.models import Gig, GigState
from earshot.venues.models import Venue, VenueClaim


async def lock_accounts(
    session: AsyncSession, user_ids: Collection[UUID], other_venue_ids: Collection[UUID] = ()
) -> None:
    """Lock users, slots, bands, applications, venues and gigs, in the order of `locking`.

    The transitions that follow lock one booking at a time. Without these locks they would take
    rows out of order, and could deadlock with a signature. Loaded rows are not refreshed.
    `other_venue_ids` adds those venues and their bookings, whoever owns them.
    """
    slot_ids = select(Slot.id).where(
        or_(Slot.publisher_id.in_(user_ids), Slot.venue_id.in_(other_venue_ids))
    )
    sent_application_ids = select(Application.id).where(Application.band_user_id.in_(user_ids))
    received_application_ids = select(Application.id).where(Application.slot_id.in_(slot_ids))
    bookings = (
        select(Application, Slot.venue_id)
        .join(Application.slot)
        .outerjoin(Agreement, Agreement.application_id == Application.id)
        .where(
            Application.id.in_(union(sent_application_ids, received_application_ids)),
            or_(
                Application.state.in_(OPEN_APPLICATION_STATES),
                Agreement.state == AgreementState.ACTIVE,
            ),
        )
        .subquery()
        .columns
    )
    band_ids = select(Band.id).where(Band.owner_id.in_(user_ids))
    venue_ids = select(Venue.id).where(
        or_(
            Venue.claimed_by.in_(user_ids),
            Venue.created_by.in_(user_ids),
            Venue.id.in_(other_venue_ids),
        )
    )
    scheduled_gig_ids = select(Gig.id).where(Gig.state == GigState.SCHEDULED)

    await _lock_selected_rows(
        session,
        User.id,
        select(User.id).where(User.id.in_(user_ids)),
        select(User.id)
        .join(Venue, Venue.claimed_by == User.id)
        .where(Venue.id.in_(other_venue_ids)),
        select(bookings.band_user_id),
        select(bookings.venue_user_id),
    )
    await _lock_selected_rows(
        session,
        Slot.id,
        slot_ids.where(IS_SLOT_UNFILLED),
        select(bookings.slot_id),
    )
    await _lock_selected_rows(
        session,
        Band.id,
        band_ids,
        select(bookings.band_id),
        select(Follow.band_id).where(Follow.user_id.in_(user_ids)),
    )
    await _lock_selected_rows(
        session, Application.id, sent_application_ids, received_application_ids
    )
    await _lock_selected_rows(
        session,
        Venue.id,
        venue_ids,
        select(bookings.venue_id),
        select(VenueClaim.venue_id).where(VenueClaim.user_id.in_(user_ids)),
    )
    await _lock_selected_rows(
        session,
        Gig.id,
        scheduled_gig_ids.where(Gig.band_id.in_(band_ids)),
        scheduled_gig_ids.where(Gig.venue_id.in_(venue_ids)),
    )


async def _lock_selected_rows(
    session: AsyncSession, id_column: InstrumentedAttribute[UUID], *id_statements: Select[UUID]
) -> None:
    await session.execute(
        select(id_column)
        .where(id_column.in_(union(*id_statements)))
        .order_by(id_column)
        .with_for_update(key_share=True)
    )
