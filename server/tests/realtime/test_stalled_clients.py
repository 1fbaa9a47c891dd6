import random
from uuid import uuid4

import pytest

from earshot.notifications.models import NotificationType
from earshot.realtime import socket_handler
from earshot.realtime.clients import MAX_QUEUED_FRAME_COUNT, Client
from earshot.realtime.errors import ClientTooSlowError
from tests.support.notifications import send_notification
from tests.support.sockets import receive_frame
from tests.support.waiting import wait_until

# Random text stays large after compression, so that these frames exceed the TCP buffers.
LARGE_BODY = random.Random(0).randbytes(2_000_000).hex()
LARGE_FRAME_COUNT = 5


@pytest.fixture
async def stall_band_socket(app, band_owner, band_socket):
    async def fill_buffers():
        band_socket.transport.pause_reading()
        for _ in range(LARGE_FRAME_COUNT):
            await send_notification(
                app.state.database, band_owner, body=LARGE_BODY, type=NotificationType.GIG_CHANGED
            )

    yield fill_buffers
    band_socket.transport.abort()


async def test_stalled_client_does_not_block_another(
    app, stall_band_socket, venue_owner, venue_socket, monkeypatch
):
    monkeypatch.setattr(socket_handler, "SEND_TIMEOUT_SECONDS", None)
    await stall_band_socket()

    await send_notification(app.state.database, venue_owner, title="Delivered")

    assert (await receive_frame(venue_socket))["notification"]["title"] == "Delivered"


async def test_stalled_client_is_dropped_after_the_send_timeout(
    app, stall_band_socket, monkeypatch
):
    monkeypatch.setattr(socket_handler, "SEND_TIMEOUT_SECONDS", 0.01)

    await stall_band_socket()

    assert await wait_until(lambda: app.state.client_registry.list_clients() == [])


async def test_full_queue_closes_the_client():
    client = Client(uuid4(), uuid4())
    for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
        client.queue_frame("{}")

    with pytest.raises(ClientTooSlowError):
        await client.dequeue_frame()
