"""The notifications that one party's action sends to the other party.

Each function needs an application with its band, slot and venue loaded.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Message, Party
from earshot.bookings.parties import get_other_user_id, get_party
from earshot.core.local_time import format_local_time
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users


def _get_party_name(application: Application, user_id: UUID) -> str:
    is_band = get_party(application, user_id) == Party.BAND
    return application.band.name if is_band else application.slot.venue.name


async def notify_message(session: AsyncSession, application: Application, message: Message) -> None:
    """The body omits the message text, so that a takedown leaves no copy of it."""
    slot = application.slot
    content = NotificationContent(
        type=NotificationType.MESSAGE,
        title=f"New message from {_get_party_name(application, message.sender_id)}",
        body=f"About {format_local_time(slot.starts_at, slot.time_zone)}.",
        application_id=application.id,
    )
    await notify_users(session, [get_other_user_id(application, message.sender_id)], content)
