"""The clients that are connected to this worker."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import NoReturn
from uuid import UUID

from earshot.core.errors import ApiError
from earshot.realtime.errors import ClientTooSlowError

MAX_QUEUED_FRAME_COUNT = 256


class Client:
    """One socket's outgoing frames. Queuing never waits, so a stalled client delays no other."""

    def __init__(self, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self._frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self._close_error: asyncio.Future[ApiError] = asyncio.Future()

    def queue_frame(self, frame: str) -> None:
        try:
            self._frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.close(ClientTooSlowError())

    async def dequeue_frame(self) -> str:
        return await self._frames.get()

    def close(self, error: ApiError) -> None:
        if not self._close_error.done():
            self._close_error.set_result(error)

    async def raise_on_close(self) -> NoReturn:
        raise await self._close_error


class ClientRegistry:
    def __init__(self) -> None:
        self._clients_by_user_id: dict[UUID, set[Client]] = {}

    @contextmanager
    def register_client(self, client: Client) -> Iterator[None]:
        user_clients = self._clients_by_user_id.setdefault(client.user_id, set())
        user_clients.add(client)
        try:
            yield
        finally:
            user_clients.remove(client)
            if not user_clients:
                del self._clients_by_user_id[client.user_id]

    def find_clients(self, user_ids: Iterable[UUID]) -> list[Client]:
        return [
            client for user_id in user_ids for client in self._clients_by_user_id.get(user_id, ())
        ]

    def list_clients(self) -> list[Client]:
        return self.find_clients(self._clients_by_user_id)
