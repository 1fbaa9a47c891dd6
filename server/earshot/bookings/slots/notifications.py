"""The notifications that publishing, editing and reopening a slot send to bands."""

from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.blocks import build_unblocked_condition
from earshot.bands.models import Band
from earshot.bookings.matching import build_reach_condition, select_offer_recipients
from earshot.bookings.models import OPEN_APPLICATION_STATES, Application, ClosureReason, Slot
from earshot.bookings.transitions import format_slot_time
from earshot.core.money import format_fee
from earshot.notifications.models import Notification, NotificationType
from earshot.notifications.service import NotificationContent, notify_users


async def notify_slot_published(session: AsyncSession, first_slot: Slot, week_count: int) -> None:
    content = _build_offer_content(first_slot, week_count)
    await notify_users(session, select_offer_recipients(first_slot), content)


async def notify_slot_changed(session: AsyncSession, slot: Slot) -> None:
    applicants = select(Application.band_user_id).where(
        Application.slot_id == slot.id,
        Application.state.in_(OPEN_APPLICATION_STATES),
        build_unblocked_condition(slot.publisher_id, Application.band_user_id),
    )
    content = NotificationContent(
        type=NotificationType.SLOT_CHANGED,
        title=f"{slot.venue.name} updated a date",
        body=f"The details for {format_slot_time(slot)} changed. The fee and notice are the same.",
        slot_id=slot.id,
    )
    await notify_users(session, applicants, content)


async def notify_new_matches(
    session: AsyncSession, slot: Slot, previous_recipients: Select[UUID]
) -> None:
    """Send the offer of an edited slot to the bands that match it for the first time."""
    was_notified = exists().where(
        Notification.user_id == Band.owner_id, Notification.slot_id == slot.id
    )
    new_recipients = select_offer_recipients(slot).where(
        Band.owner_id.not_in(previous_recipients.correlate(None)), ~was_notified
    )
    await notify_users(session, new_recipients, _build_offer_content(slot))


async def notify_slot_reopened(session: AsyncSession, original: Slot, copy: Slot) -> None:
    """Notify the earlier applicants who are still in reach, and offer the date to other bands.

    The band that was booked and the bands that withdrew get nothing.
    """
    applications = select(Application.band_id).where(Application.slot_id == original.id)
    unsuccessful_band_ids = applications.where(
        Application.closure_reason.is_not(None),
        Application.closure_reason != ClosureReason.WITHDRAWN_BY_BAND,
    )
    applicants = select(Band.owner_id).where(
        Band.id.in_(unsuccessful_band_ids),
        build_reach_condition(copy.venue, copy.publisher_id, copy.styles),
    )
    content = NotificationContent(
        type=NotificationType.SLOT_REOPENED,
        title=f"{copy.venue.name} reopened a date",
        body=f"{format_slot_time(copy)} is free again. Apply if you can still play.",
        slot_id=copy.id,
    )
    await notify_users(session, applicants, content)

    applicant_ids = applications.with_only_columns(Application.band_user_id)
    other_recipients = select_offer_recipients(copy).where(Band.owner_id.not_in(applicant_ids))
    await notify_users(session, other_recipients, _build_offer_content(copy))


def _build_offer_content(slot: Slot, week_count: int = 1) -> NotificationContent:
    fee = format_fee(slot.fee_offered, slot.currency)
    start = format_slot_time(slot)
    return NotificationContent(
        type=NotificationType.MATCHING_OFFER,
        title=f"New offer from {slot.venue.name}",
        body=(
            f"{fee} for {start}."
            if week_count == 1
            else f"{week_count} weekly dates at {fee} each, from {start}."
        ),
        slot_id=slot.id,
    )
