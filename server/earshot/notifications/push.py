"""The PushService interface, and its production implementation over the WebSocket."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.core.database import Database, run_after_commit
from earshot.core.events import EventType, publish_event
from earshot.notifications.models import NotificationType

PUSH_SERVICE_KEY = "push_service"


@dataclass(frozen=True)
class Push:
    batch_id: UUID
    recipient_ids: Sequence[UUID]
    type: NotificationType
    title: str
    body: str


class PushService(Protocol):
    async def send_push(self, push: Push) -> None:
        """Alert the recipients' devices to notifications that are already committed."""


class SocketPushService:
    """Publishes an event, which each worker sends to the recipients' sockets that it holds."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def send_push(self, push: Push) -> None:
        async with self._database.begin_transaction() as session:
            await publish_event(
                session, EventType.NOTIFICATION_CREATED, push.batch_id, push.recipient_ids
            )


def install_push_service(database: Database, push_service: PushService) -> None:
    """Make `push_service` available to every transaction of `database`."""
    database.session_factory.configure(info={PUSH_SERVICE_KEY: push_service})


def send_push_after_commit(session: AsyncSession, push: Push) -> None:
    """Do nothing outside the server process, where no PushService is installed."""
    push_service: PushService | None = session.info.get(PUSH_SERVICE_KEY)
    if push_service:
        run_after_commit(session, lambda: push_service.send_push(push))
