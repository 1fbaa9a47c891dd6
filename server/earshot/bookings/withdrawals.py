"""Ends many bookings at once, with the usual notifications. Callers hold `lock_accounts`."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from earshot.bookings.agreements.ending import cancel_agreement
from earshot.bookings.models import IS_SLOT_UNFILLED, OPEN_APPLICATION_STATES, Application, Slot
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.bookings.queries import select_applications, select_slots
from earshot.bookings.transitions import withdraw_application, withdraw_slot
from earshot.core.clock import get_current_time
from earshot.gigs.lifecycle import cancel_gig
from earshot.gigs.models import Gig, GigSource
from earshot.gigs.timing import build_upcoming_gig_condition


async def withdraw_open_slots(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    slots = await session.scalars(
        select_slots().where(condition, IS_SLOT_UNFILLED, Slot.starts_at > get_current_time())
    )
    for slot in slots.all():
        await withdraw_slot(session, slot)


async def withdraw_open_applications(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    applications = await session.scalars(
        select_applications().where(
            condition,
            Application.state.in_(OPEN_APPLICATION_STATES),
            Slot.starts_at > get_current_time(),
        )
    )
    for application in applications.all():
        await withdraw_application(session, application)


async def cancel_upcoming_listings(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Cancel the gigs without an agreement of the bands that meet `condition`."""
    gigs = await session.scalars(
        select(Gig)
        .join(Gig.band)
        .where(condition, Gig.source == GigSource.BAND, build_upcoming_gig_condition())
    )
    for gig in gigs.all():
        await cancel_gig(session, gig)


async def cancel_future_agreements(
    session: AsyncSession,
    party_column: InstrumentedAttribute[UUID],
    condition: ColumnElement[bool],
    reason: str,
) -> None:
    """Cancel in the name of the user in `party_column`. A gig that has started is not cancelled."""
    result = await session.execute(
        select(Agreement.id, party_column)
        .join(Agreement.application)
        .where(
            condition,
            Agreement.state == AgreementState.ACTIVE,
            Agreement.starts_at > get_current_time(),
        )
    )
    for agreement_id, user_id in result.all():
        await cancel_agreement(session, agreement_id, user_id, reason)
