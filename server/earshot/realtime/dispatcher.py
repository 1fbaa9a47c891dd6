"""Receives events from PostgreSQL and sends them to this worker's clients, in commit order."""

import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

import asyncpg
import structlog
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import AuthSession, User, UserState
from earshot.bookings.agreements.queries import get_agreement_detail
from earshot.bookings.negotiations.event_payloads import load_message, load_proposal
from earshot.core.database import Database
from earshot.core.dedicated_connections import monitor_connection
from earshot.core.error_handlers import convert_to_api_error
from earshot.core.errors import UnauthenticatedError
from earshot.core.events import EVENT_CHANNEL, Event, EventType
from earshot.core.schemas import ApiModel
from earshot.notifications.inbox import load_notification_batch
from earshot.realtime.clients import Client, ClientRegistry
from earshot.realtime.frames import serialize_frame

ResourceLoader = Callable[[AsyncSession, UUID, UUID], Awaitable[ApiModel]]

# The frame field and the loader of each negotiation event.
NEGOTIATION_RESOURCES: dict[EventType, tuple[str, ResourceLoader]] = {
    EventType.MESSAGE_CREATED: ("message", load_message),
    EventType.PROPOSAL_CREATED: ("proposal", load_proposal),
    EventType.AGREEMENT_UPDATED: ("agreement", get_agreement_detail),
}

logger = structlog.get_logger()


class EventDispatcher:
    def __init__(self, database: Database, registry: ClientRegistry) -> None:
        self._database = database
        self._registry = registry
        self.first_listen_event = asyncio.Event()

    async def listen_for_events(self, connection: asyncpg.Connection) -> None:
        """Dispatch events until `connection` fails."""
        payloads: asyncio.Queue[str] = asyncio.Queue()
        await connection.add_listener(
            EVENT_CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload)
        )
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(monitor_connection(connection))
            await self._resynchronize_clients()
            self.first_listen_event.set()
            while True:
                await self._dispatch_event(Event.model_validate_json(await payloads.get()))

    async def _resynchronize_clients(self) -> None:
        """Compensate for the events that were published while this worker was not listening."""
        if clients := self._registry.list_clients():
            async with self._database.begin_transaction() as session:
                await _close_revoked_clients(session, clients)
            for client in clients:
                client.queue_frame(serialize_frame("resync"))

    async def _dispatch_event(self, event: Event) -> None:
        clients = self._registry.find_clients(event.recipient_ids)
        if not clients:
            return
        try:
            async with self._database.begin_transaction() as session:
                if event.type == EventType.SESSION_REVOKED:
                    await _close_revoked_clients(session, clients)
                else:
                    await _queue_event_frames(session, clients, event)
        except Exception as error:
            logger.exception("event_dispatch_failed", event_type=event.type)
            # A closed client authenticates again and fetches what it missed.
            for client in clients:
                client.close_with_error(convert_to_api_error(error))


async def _close_revoked_clients(session: AsyncSession, clients: list[Client]) -> None:
    # One array parameter, because the client count can exceed PostgreSQL's parameter limit.
    auth_session_ids = literal([client.auth_session_id for client in clients], ARRAY(Uuid))
    valid_ids = set(
        await session.scalars(
            select(AuthSession.id)
            .join(User)
            .where(AuthSession.id == any_(auth_session_ids), User.state == UserState.ACTIVE)
        )
    )
    for client in clients:
        if client.auth_session_id not in valid_ids:
            client.close_with_error(UnauthenticatedError())


async def _queue_event_frames(session: AsyncSession, clients: list[Client], event: Event) -> None:
    frames = await _build_frames(session, event, list({client.user_id for client in clients}))
    for client in clients:
        # A message notification is absent if a newer one has already replaced it.
        if client.user_id in frames:
            client.queue_frame(frames[client.user_id])


async def _build_frames(
    session: AsyncSession, event: Event, user_ids: list[UUID]
) -> dict[UUID, str]:
    if event.type == EventType.NOTIFICATION_CREATED:
        notifications = await load_notification_batch(session, event.resource_id, user_ids)
        return {
            user_id: serialize_frame(event.type, notification=notification)
            for user_id, notification in notifications.items()
        }
    field_name, load_resource = NEGOTIATION_RESOURCES[event.type]
    frames = {}
    for user_id in user_ids:
        resource = await load_resource(session, event.resource_id, user_id)
        frames[user_id] = serialize_frame(event.type, **{field_name: resource})
    return frames
