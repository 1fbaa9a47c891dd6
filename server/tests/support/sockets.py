import asyncio
import json
from uuid import uuid4

from tests.support.waiting import TIMEOUT_SECONDS


async def send_frame(socket, **frame):
    await socket.send(json.dumps(frame))


async def send_message_frame(socket, application, body, client_message_id=None):
    """Send `message.send` and return its `clientMessageId`."""
    client_message_id = client_message_id or str(uuid4())
    await send_frame(
        socket,
        type="message.send",
        applicationId=str(application.id),
        clientMessageId=client_message_id,
        body=body,
    )
    return client_message_id


async def receive_frame(socket, frame_type=None):
    """Return the next frame, skipping frames of other types if `frame_type` is given."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            frame = json.loads(await socket.recv())
            if frame_type in (None, frame["type"]):
                return frame


async def receive_message(socket):
    return (await receive_frame(socket, "message.new"))["message"]


async def receive_closure(socket):
    """Return `(close_code, error_code)` of a socket that the server closes."""
    error_frame = await receive_frame(socket, "error")
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code, error_frame["code"]
