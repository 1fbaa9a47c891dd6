import json

import pytest

from earshot.realtime.frames import MAX_FRAME_KB
from tests.support.accounts import create_token, create_user
from tests.support.sockets import receive_frame, receive_message, send_frame, send_message_frame


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        pytest.param("", "invalid_frame", id="empty"),
        pytest.param("[]", "invalid_frame", id="array"),
        pytest.param(b"\xff\x00\xfe", "invalid_frame", id="binary"),
        pytest.param("[" * 16000, "invalid_frame", id="deep nesting"),
        pytest.param("9" * 16000, "invalid_frame", id="huge number"),
        pytest.param('{"type": ["ping"]}', "invalid_frame", id="unknown type"),
        pytest.param('{"type": "message.send", "clientMessageId": NaN}', "invalid_input", id="NaN"),
    ],
)
async def test_malformed_frame_gets_an_error_and_keeps_the_socket(band_socket, data, expected_code):
    await band_socket.send(data)
    await send_frame(band_socket, type="ping")

    assert (await receive_frame(band_socket))["code"] == expected_code
    assert await receive_frame(band_socket) == {"type": "pong"}


async def test_frame_at_the_size_limit_is_accepted(band_socket):
    await band_socket.send(json.dumps({"type": "ping"}).ljust(MAX_FRAME_KB * 1024))

    assert await receive_frame(band_socket) == {"type": "pong"}


async def test_oversized_frame_is_refused_with_the_limit(band_socket):
    await band_socket.send(json.dumps({"type": "ping"}).ljust(MAX_FRAME_KB * 1024 + 1))

    assert await receive_frame(band_socket) == {
        "type": "error",
        "code": "too_large",
        "message": "That's too large. The limit is 16 KB.",
    }


async def test_invalid_message_error_names_the_client_message_id(application, band_socket):
    client_message_id = await send_message_frame(band_socket, application, "a" * 2001)

    frame = await receive_frame(band_socket)

    assert frame["clientMessageId"] == client_message_id
    assert frame["message"] == "Use 2,000 characters or fewer."


async def test_message_to_a_thread_of_other_users_is_refused(server, session, application):
    token = await create_token(session, await create_user(session))
    socket = await server.open_authenticated_socket(token)

    await send_message_frame(socket, application, "Hello")

    assert (await receive_frame(socket))["code"] == "not_found"


async def test_nul_and_lone_surrogate_are_dropped_from_a_message(application, band_socket):
    await send_message_frame(band_socket, application, "Hi\x00 🎸\ud83d")

    assert (await receive_message(band_socket))["body"] == "Hi 🎸"
