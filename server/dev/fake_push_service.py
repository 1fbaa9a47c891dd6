from collections.abc import Awaitable, Callable

from earshot.notifications.push import Push

PushCallback = Callable[[Push], Awaitable[None]]


class FakePushService:
    """Records each push and passes it to the registered callbacks."""

    def __init__(self) -> None:
        self.sent_pushes: list[Push] = []
        self._callbacks: list[PushCallback] = []

    def add_callback(self, callback: PushCallback) -> None:
        self._callbacks.append(callback)

    async def send_push(self, push: Push) -> None:
        self.sent_pushes.append(push)
        for callback in self._callbacks:
            await callback(push)
