"""The state changes of slots and applications, with the notifications that they cause.

Callers hold the slot's lock, and pass rows loaded by `locking`.
"""

from datetime import datetime

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.errors import ApplicationClosedError, SlotClosedError, SlotFilledError
from earshot.bookings.models import (
    OPEN_APPLICATION_STATES,
    STATE_BY_CLOSURE_REASON,
    UNFILLED_SLOT_STATES,
    Application,
    ApplicationState,
    ClosureReason,
    Slot,
    SlotState,
)
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.core.clock import get_current_time
from earshot.core.events import EventType, publish_event
from earshot.core.local_time import format_local_time
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users

SLOT_CLOSURE_TITLES = {
    ClosureReason.SLOT_FILLED: "{venue_name} booked another band",
    ClosureReason.SLOT_WITHDRAWN: "{venue_name} withdrew a date",
    ClosureReason.SLOT_EXPIRED: "A date at {venue_name} has passed",
}


def require_unfilled_slot(slot: Slot) -> None:
    if slot.current_state == SlotState.FILLED:
        raise SlotFilledError
    if slot.current_state not in UNFILLED_SLOT_STATES:
        raise SlotClosedError


def require_open_application(application: Application) -> None:
    if application.current_state not in OPEN_APPLICATION_STATES:
        raise ApplicationClosedError


def start_negotiation(application: Application) -> None:
    application.state = ApplicationState.NEGOTIATING
    application.slot.state = SlotState.NEGOTIATING


async def fill_slot(session: AsyncSession, application: Application, starts_at: datetime) -> None:
    """Accept `application`, move its slot to the agreed `starts_at` and reject the others."""
    slot = application.slot
    application.state = ApplicationState.ACCEPTED
    slot.state = SlotState.FILLED
    # Before the move, so that the rejections name the date that those bands applied for.
    await _close_slot_applications(session, slot, ClosureReason.SLOT_FILLED)
    slot.starts_at = starts_at
    slot.apply_by = min(slot.apply_by, starts_at)


async def withdraw_slot(session: AsyncSession, slot: Slot) -> None:
    """Withdraw an unfilled slot, or a filled one whose agreement was cancelled."""
    slot.state = SlotState.WITHDRAWN
    await _close_slot_applications(session, slot, ClosureReason.SLOT_WITHDRAWN)


async def expire_slot(session: AsyncSession, slot: Slot) -> None:
    slot.state = SlotState.EXPIRED
    await _close_slot_applications(session, slot, ClosureReason.SLOT_EXPIRED)


async def reject_application(session: AsyncSession, application: Application) -> None:
    slot = application.slot
    await _close_application(session, application, ClosureReason.REJECTED_BY_VENUE)
    content = NotificationContent(
        type=NotificationType.APPLICATION_DECISION,
        title=f"{slot.venue.name} passed this time",
        body=f"{application.band.name} wasn't chosen for {format_slot_time(slot)}.",
        band_id=application.band_id,
        slot_id=slot.id,
        application_id=application.id,
    )
    await notify_users(session, [application.band_user_id], content)


async def withdraw_application(session: AsyncSession, application: Application) -> None:
    slot = application.slot
    await _close_application(session, application, ClosureReason.WITHDRAWN_BY_BAND)
    content = NotificationContent(
        type=NotificationType.APPLICATION_DECISION,
        title=f"{application.band.name} withdrew",
        body=f"They're no longer applying for {format_slot_time(slot)}.",
        venue_id=slot.venue_id,
        slot_id=slot.id,
        application_id=application.id,
    )
    await notify_users(session, [application.venue_user_id], content)


def format_slot_time(slot: Slot) -> str:
    return format_local_time(slot.starts_at, slot.time_zone)


async def _close_application(
    session: AsyncSession, application: Application, reason: ClosureReason
) -> None:
    """Close one application. Closing a slot's last negotiation returns the slot to `open`."""
    slot = application.slot
    await _close_applications(session, Application.id == application.id, reason)
    has_negotiation = exists().where(
        Application.slot_id == slot.id, Application.state == ApplicationState.NEGOTIATING
    )
    if slot.state == SlotState.NEGOTIATING and not await session.scalar(select(has_negotiation)):
        slot.state = SlotState.OPEN


async def _close_slot_applications(
    session: AsyncSession, slot: Slot, reason: ClosureReason
) -> None:
    applications = await _close_applications(session, Application.slot_id == slot.id, reason)
    if not applications:
        return
    content = NotificationContent(
        type=NotificationType.APPLICATION_DECISION,
        title=SLOT_CLOSURE_TITLES[reason].format(venue_name=slot.venue.name),
        body=f"Your application for {format_slot_time(slot)} is closed.",
        slot_id=slot.id,
    )
    await notify_users(session, [item.band_user_id for item in applications], content)


async def _close_applications(
    session: AsyncSession, condition: ColumnElement[bool], reason: ClosureReason
) -> list[Application]:
    """Close the open applications that meet `condition`, and cancel their pending agreements."""
    closed_applications = await session.scalars(
        update(Application)
        .where(condition, Application.state.in_(OPEN_APPLICATION_STATES))
        .values(state=STATE_BY_CLOSURE_REASON[reason], closure_reason=reason)
        .returning(Application)
    )
    applications_by_id = {application.id: application for application in closed_applications}
    agreements = await session.scalars(
        update(Agreement)
        .where(
            Agreement.application_id.in_(applications_by_id),
            Agreement.state == AgreementState.PENDING_SIGNATURES,
        )
        .values(state=AgreementState.CANCELLED, cancelled_at=get_current_time())
        .returning(Agreement)
    )
    for agreement in agreements.all():
        party_ids = applications_by_id[agreement.application_id].party_ids
        await publish_event(session, EventType.AGREEMENT_UPDATED, agreement.id, party_ids)
    return list(applications_by_id.values())
