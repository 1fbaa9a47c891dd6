"""The clients that are connected to this worker."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from earshot.core.errors import ApiError
from earshot.realtime.errors import ClientTooSlowError

MAX_QUEUED_FRAME_COUNT = 256


class Client:
    """One socket's outgoing frames. Queuing never waits, so a stalled client delays no other."""

    def __init__(self, user_id: UUID, auth_session_id: UUID) -> None:
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        # A list and a future, because an asyncio.Queue adds 3 KB to every idle socket.
        self._frames: list[str] = []
        self._waiter: asyncio.Future[None] | None = None
        self._close_error: ApiError | None = None

    def queue_frame(self, frame: str) -> None:
        if len(self._frames) < MAX_QUEUED_FRAME_COUNT:
            self._frames.append(frame)
            self._resolve_waiter()
        else:
            self.close_with_error(ClientTooSlowError())

    def close_with_error(self, error: ApiError) -> None:
        self._close_error = error
        self._resolve_waiter()

    async def dequeue_frame(self) -> str:
        """Wait for the next frame, or raise the error with which the client was closed."""
        while not self._frames and not self._close_error:
            self._waiter = asyncio.get_running_loop().create_future()
            await self._waiter
        if self._close_error:
            raise self._close_error
        return self._frames.pop(0)

    def _resolve_waiter(self) -> None:
        if self._waiter and not self._waiter.done():
            self._waiter.set_result(None)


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
