from datetime import timedelta

import pytest

from earshot.accounts.auth_sessions import SESSION_LIFETIME
from earshot.accounts.models import UserState
from earshot.core.clock import get_current_time
from earshot.realtime import socket_handler
from tests.support.accounts import create_token
from tests.support.sockets import receive_closure, receive_frame, send_frame, send_message_frame
from tests.support.waiting import wait_until

UNAUTHENTICATED_CLOSURE = (1008, "unauthenticated")


async def sign_out(server, token):
    await server.http.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize(
    "first_frame",
    [
        {"type": "ping"},
        {"type": "auth"},
        {"type": "auth", "token": "a.b.c"},
        {"type": "auth", "token": "\ud83d"},
        {"type": "auth", "token": 7},
    ],
)
async def test_first_frame_without_a_valid_token_closes_the_socket(server, first_frame):
    socket = await server.open_socket()

    await send_frame(socket, **first_frame)

    assert await receive_closure(socket) == UNAUTHENTICATED_CLOSURE


async def test_socket_without_an_auth_frame_times_out(server, monkeypatch):
    monkeypatch.setattr(socket_handler, "AUTH_TIMEOUT_SECONDS", 0.01)

    assert await receive_closure(await server.open_socket()) == (1008, "auth_timeout")


async def test_revoked_token_cannot_connect(server, band_token):
    await sign_out(server, band_token)
    socket = await server.open_socket()

    await send_frame(socket, type="auth", token=band_token)

    assert await receive_closure(socket) == UNAUTHENTICATED_CLOSURE


async def test_sign_out_closes_the_socket(server, band_token, band_socket):
    await sign_out(server, band_token)

    assert await receive_closure(band_socket) == UNAUTHENTICATED_CLOSURE


async def test_sign_out_keeps_the_socket_of_another_device(
    server, session, band_owner, band_token, band_socket
):
    other_socket = await server.open_authenticated_socket(await create_token(session, band_owner))
    await sign_out(server, band_token)
    await receive_closure(band_socket)

    await send_frame(other_socket, type="ping")

    assert await receive_frame(other_socket) == {"type": "pong"}


async def test_token_expiry_closes_the_socket(server, band_token, monkeypatch):
    time_before_expiry = get_current_time() + SESSION_LIFETIME - timedelta(seconds=1)
    monkeypatch.setattr(socket_handler, "get_current_time", lambda: time_before_expiry)

    socket = await server.open_authenticated_socket(band_token)

    assert await receive_closure(socket) == UNAUTHENTICATED_CLOSURE


async def test_suspended_user_cannot_send_on_an_open_socket(
    session, application, band_owner, band_socket
):
    band_owner.state = UserState.SUSPENDED
    await session.commit()

    await send_message_frame(band_socket, application, "Hello")

    assert (await receive_frame(band_socket))["code"] == "unauthenticated"


async def test_idle_socket_holds_no_database_connection(app, server, band_token):
    for _ in range(app.state.database.engine.pool.size() + 1):
        await server.open_authenticated_socket(band_token)

    assert (await server.http.get("/health")).status_code == 200


async def test_disconnected_client_leaves_the_registry(app, band_socket):
    registry = app.state.client_registry
    assert len(registry.list_clients()) == 1

    await band_socket.close()

    assert await wait_until(lambda: registry.list_clients() == [])
