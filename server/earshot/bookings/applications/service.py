"""Applying for a slot, and the decisions on an application short of a negotiation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.bands.models import Band
from earshot.bands.service import get_owned_band, list_rider_items
from earshot.bookings import transitions
from earshot.bookings.applications.errors import (
    AlreadyAppliedError,
    AlreadyNegotiatingError,
    DeadlinePassedError,
    OfferUnavailableError,
    OwnVenueError,
    SlotChangedError,
)
from earshot.bookings.applications.schemas import ApplicationCreate, SlotTerms
from earshot.bookings.locking import lock_application, lock_booking_rows
from earshot.bookings.matching import (
    IS_APPLICATION_REPLACEABLE,
    build_band_parameters,
    select_slots_in_reach,
)
from earshot.bookings.models import Application, ApplicationState, ClosureReason, Slot
from earshot.bookings.negotiation_models import ReadPosition
from earshot.bookings.queries import get_slot
from earshot.bookings.slots.schemas import SlotResponse
from earshot.core.errors import ForbiddenError
from earshot.core.money import format_fee
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.notifications.inbox import mark_thread_notifications_read
from earshot.notifications.models import Notification, NotificationType
from earshot.notifications.service import NotificationContent, notify_users
from earshot.riders.service import calculate_rider_matches

# Each withdrawal and each application emails the venue.
REAPPLICATION_LIMIT = RateLimit(
    "reapplication", 10, timedelta(days=1), "A band can apply again up to 10 times a day."
)


async def create_application(
    session: AsyncSession, user: User, request: ApplicationCreate
) -> Application:
    band = await get_owned_band(session, user, request.band_id)
    slot = await get_slot(session, request.slot_id)
    await lock_booking_rows(session, [user.id, slot.publisher_id], slot.id, band.id)
    slot = await get_slot(session, slot.id)
    await _delete_replaceable_application(session, band, slot)
    await _require_eligibility(session, band, slot)
    if request.expected_terms:
        _require_terms(slot, request.expected_terms)

    rider_items = await list_rider_items(session, band)
    [rider_match] = await calculate_rider_matches(rider_items, [slot.venue.gear])
    application = Application(
        slot=slot,
        band=band,
        band_user_id=user.id,
        venue_user_id=slot.publisher_id,
        asking_fee=request.asking_fee,
        rider_match_pct=rider_match.percent,
        missing_items=rider_match.missing_items,
        note=request.note,
    )
    session.add(application)
    await session.flush()
    await _notify_venue(session, application)
    return application


async def _delete_replaceable_application(session: AsyncSession, band: Band, slot: Slot) -> None:
    application_id = await session.scalar(
        select(Application.id).where(
            Application.slot_id == slot.id,
            Application.band_id == band.id,
            IS_APPLICATION_REPLACEABLE,
        )
    )
    if application_id is None:
        return
    await consume_rate_limit(session, REAPPLICATION_LIMIT, band.id)
    # The notifications name the band, and its erasure finds them only through the application.
    for model in (Notification, ReadPosition):
        await session.execute(delete(model).where(model.application_id == application_id))
    await session.execute(delete(Application).where(Application.id == application_id))


async def _require_eligibility(session: AsyncSession, band: Band, slot: Slot) -> None:
    if slot.publisher_id == band.owner_id:
        raise OwnVenueError
    has_applied = exists().where(Application.slot_id == slot.id, Application.band_id == band.id)
    if await session.scalar(select(has_applied)):
        raise AlreadyAppliedError
    transitions.require_unfilled_slot(slot)
    if not slot.takes_applications:
        raise DeadlinePassedError
    slot_in_reach = select_slots_in_reach().where(Slot.id == slot.id)
    if await session.scalar(slot_in_reach, build_band_parameters(band)) is None:
        raise OfferUnavailableError


def _require_terms(slot: Slot, expected_terms: SlotTerms) -> None:
    if SlotTerms.model_validate(SlotResponse.model_validate(slot)) != expected_terms:
        raise SlotChangedError


async def _notify_venue(session: AsyncSession, application: Application) -> None:
    slot = application.slot
    asking_fee = format_fee(application.asking_fee, slot.currency)
    content = NotificationContent(
        type=NotificationType.NEW_APPLICATION,
        title=f"{application.band.name} applied",
        body=f"They ask {asking_fee} for {transitions.format_slot_time(slot)}, {slot.venue.name}.",
        venue_id=slot.venue_id,
        slot_id=slot.id,
        application_id=application.id,
    )
    await notify_users(session, [slot.publisher_id], content)


async def set_shortlisted(
    session: AsyncSession, application_id: UUID, user_id: UUID, *, is_shortlisted: bool
) -> Application:
    """The band is not notified."""
    application = await _lock_application_as_venue(session, application_id, user_id)
    transitions.require_open_application(application)
    if application.state == ApplicationState.NEGOTIATING:
        raise AlreadyNegotiatingError
    application.state = ApplicationState.SHORTLISTED if is_shortlisted else ApplicationState.SENT
    await mark_thread_notifications_read(session, user_id, application.id)
    return application


async def reject_as_venue(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    """Repeating the call changes nothing."""
    application = await _lock_application_as_venue(session, application_id, user_id)
    if application.closure_reason != ClosureReason.REJECTED_BY_VENUE:
        transitions.require_open_application(application)
        await transitions.reject_application(session, application)
        await mark_thread_notifications_read(session, user_id, application.id)
    return application


async def withdraw_as_band(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    """Repeating the call changes nothing."""
    application = await lock_application(session, application_id, user_id)
    if user_id != application.band_user_id:
        raise ForbiddenError("Only the band can withdraw its application.")
    if application.closure_reason != ClosureReason.WITHDRAWN_BY_BAND:
        transitions.require_open_application(application)
        await transitions.withdraw_application(session, application)
    return application


async def _lock_application_as_venue(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    application = await lock_application(session, application_id, user_id)
    if user_id != application.venue_user_id:
        raise ForbiddenError("Only the venue can decide on an application.")
    return application
