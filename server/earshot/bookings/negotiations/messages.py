from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application, ApplicationState
from earshot.bookings.negotiation_models import Message
from earshot.bookings.negotiations.errors import MessageIdConflictError, NegotiationClosedError
from earshot.bookings.negotiations.notifications import notify_message
from earshot.bookings.negotiations.schemas import MessageResponse, MessageSend
from earshot.bookings.negotiations.threads import (
    allocate_sequence_number,
    lock_thread,
    require_available_parties,
)
from earshot.core.events import EventType, publish_event
from earshot.core.rate_limits import RateLimit, consume_rate_limit

MESSAGE_RATE_LIMIT = RateLimit(
    name="messages",
    max_count=120,
    window=timedelta(minutes=1),
    message="You can send 120 messages a minute. Wait a moment and try again.",
)


async def send_message(
    session: AsyncSession, sender_id: UUID, request: MessageSend
) -> MessageResponse:
    """Store a message once per `client_message_id`. A resend is acknowledged to its sender only."""
    application = await lock_thread(session, request.application_id, sender_id)
    message = await session.scalar(
        select(Message).where(
            Message.sender_id == sender_id, Message.client_message_id == request.client_message_id
        )
    )
    if message is None:
        message = await _create_message(session, application, sender_id, request)
        recipient_ids = application.party_ids
    elif message.application_id == application.id:
        recipient_ids = [sender_id]
    else:
        raise MessageIdConflictError
    await publish_event(session, EventType.MESSAGE_CREATED, message.id, recipient_ids)
    return MessageResponse.model_validate(message)


async def _create_message(
    session: AsyncSession, application: Application, sender_id: UUID, request: MessageSend
) -> Message:
    if application.current_state not in (ApplicationState.NEGOTIATING, ApplicationState.ACCEPTED):
        raise NegotiationClosedError
    await require_available_parties(session, application)
    await consume_rate_limit(session, MESSAGE_RATE_LIMIT, sender_id)

    message = Message(
        application_id=application.id,
        sequence_number=allocate_sequence_number(application),
        sender_id=sender_id,
        client_message_id=request.client_message_id,
        body=request.body,
    )
    session.add(message)
    await session.flush()
    await notify_message(session, application, sender_id)
    return message
