"""Publishes events to every worker through PostgreSQL NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "earshot_events"
# An id takes 39 bytes of JSON, and a NOTIFY payload is limited to 8,000 bytes.
MAX_RECIPIENTS_PER_PAYLOAD = 200


class EventType(StrEnum):
    MESSAGE_CREATED = "message.new"
    PROPOSAL_CREATED = "proposal.new"
    AGREEMENT_UPDATED = "agreement.updated"
    NOTIFICATION_CREATED = "notification.new"
    SESSION_REVOKED = "session.revoked"


class Event(BaseModel):
    """Carries ids only. The worker that holds a recipient's socket loads the resource."""

    type: EventType
    resource_id: UUID
    recipient_ids: Sequence[UUID]


async def publish_event(
    session: AsyncSession, event_type: EventType, resource_id: UUID, recipient_ids: Sequence[UUID]
) -> None:
    """Queue an event. PostgreSQL delivers it when, and only if, the transaction commits."""
    payloads = [
        Event(
            type=event_type,
            resource_id=resource_id,
            recipient_ids=recipient_ids[start_index : start_index + MAX_RECIPIENTS_PER_PAYLOAD],
        ).model_dump_json()
        for start_index in range(0, len(recipient_ids), MAX_RECIPIENTS_PER_PAYLOAD)
    ]
    payload = func.unnest(literal(payloads, ARRAY(Text))).column_valued()
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
