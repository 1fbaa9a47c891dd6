"""Publishes events to every worker through PostgreSQL NOTIFY."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "earshot_events"


class EventType(StrEnum):
    MESSAGE_CREATED = "message.new"
    PROPOSAL_CREATED = "proposal.new"
    AGREEMENT_UPDATED = "agreement.updated"
    SESSION_REVOKED = "session.revoked"


class Event(BaseModel):
    """Carries ids only, because a NOTIFY payload is limited to 8,000 bytes."""

    type: EventType
    resource_id: UUID
    recipient_ids: list[UUID]


async def publish_event(
    session: AsyncSession, event_type: EventType, resource_id: UUID, recipient_ids: list[UUID]
) -> None:
    """Queue an event. PostgreSQL delivers it when, and only if, the transaction commits."""
    event = Event(type=event_type, resource_id=resource_id, recipient_ids=recipient_ids)
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
