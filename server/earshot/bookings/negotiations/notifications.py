"""The notifications that one party's action sends to the other party.

Each function needs an application with its band, slot and venue loaded.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Agreement, Party, Proposal
from earshot.bookings.parties import get_other_user_id, get_party
from earshot.bookings.transitions import format_slot_time
from earshot.core.local_time import format_local_time
from earshot.core.money import format_fee
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users


async def notify_message(session: AsyncSession, application: Application, sender_id: UUID) -> None:
    """The body omits the message text, so that a takedown leaves no copy of it."""
    content = NotificationContent(
        type=NotificationType.MESSAGE,
        title=f"New message from {_get_party_name(application, sender_id)}",
        body=f"About the gig on {format_slot_time(application.slot)}.",
        application_id=application.id,
    )
    await notify_users(session, [get_other_user_id(application, sender_id)], content)


async def notify_proposal(session: AsyncSession, proposal: Proposal) -> None:
    application = proposal.application
    slot = application.slot
    action = "opened a negotiation" if proposal.version == 1 else "proposed new terms"
    fee = format_fee(proposal.fee, slot.currency)
    date = format_local_time(proposal.date, slot.time_zone)
    content = NotificationContent(
        type=NotificationType.PROPOSAL,
        title=f"{_get_party_name(application, proposal.author_id)} {action}",
        body=f"{fee} for {date}, with {proposal.cancel_notice_days} days' cancellation notice.",
        application_id=application.id,
    )
    await notify_users(session, [get_other_user_id(application, proposal.author_id)], content)


async def notify_signature(session: AsyncSession, agreement: Agreement, signer_id: UUID) -> None:
    application = agreement.application
    content = NotificationContent(
        type=NotificationType.SIGNATURE,
        title=f"{_get_party_name(application, signer_id)} signed",
        body=f"Add your signature to book {_format_start_time(agreement)}.",
        application_id=application.id,
    )
    await notify_users(session, [get_other_user_id(application, signer_id)], content)


async def notify_activation(session: AsyncSession, agreement: Agreement) -> None:
    """Both parties receive this one, as their record of the booking."""
    application = agreement.application
    content = NotificationContent(
        type=NotificationType.AGREEMENT_ACTIVE,
        title=f"Booked: {application.band.name} at {application.slot.venue.name}",
        body=f"You both signed for {_format_start_time(agreement)}. The gig is on the map.",
        application_id=application.id,
        agreement_id=agreement.id,
    )
    await notify_users(session, application.party_ids, content)


async def notify_cancellation(session: AsyncSession, agreement: Agreement, user_id: UUID) -> None:
    application = agreement.application
    timing = " after the deadline" if agreement.late_cancel else ""
    content = NotificationContent(
        type=NotificationType.AGREEMENT_CANCELLED,
        title=f"{_get_party_name(application, user_id)} cancelled",
        body=f"The gig on {_format_start_time(agreement)} was cancelled{timing}.",
        application_id=application.id,
        agreement_id=agreement.id,
    )
    await notify_users(session, [get_other_user_id(application, user_id)], content)


async def notify_unavailability(session: AsyncSession, agreement: Agreement, user_id: UUID) -> None:
    application = agreement.application
    content = NotificationContent(
        type=NotificationType.PARTY_UNAVAILABLE,
        title=f"{_get_party_name(application, user_id)} is no longer available",
        body=f"You can cancel the gig on {_format_start_time(agreement)} with no mark.",
        application_id=application.id,
        agreement_id=agreement.id,
    )
    await notify_users(session, [get_other_user_id(application, user_id)], content)


def _get_party_name(application: Application, user_id: UUID) -> str:
    is_band = get_party(application, user_id) == Party.BAND
    return application.band.name if is_band else application.slot.venue.name


def _format_start_time(agreement: Agreement) -> str:
    return format_local_time(agreement.starts_at, agreement.application.slot.time_zone)
