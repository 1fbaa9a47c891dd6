import asyncio

import pytest
from sqlalchemy import event

from earshot import main
from earshot.core.database import Database
from tests.support.database_proxy import DatabaseProxy
from tests.support.notifications import send_notification
from tests.support.races import block_notification_inserts
from tests.support.responses import get_refusal
from tests.support.servers import serve_app
from tests.support.sockets import (
    receive_closure,
    receive_frame,
    receive_message,
    send_frame,
    send_message_frame,
)
from tests.support.waiting import wait_until


@pytest.fixture
async def database_proxy(database, database_url):
    async with DatabaseProxy(database_url) as database_proxy:
        yield database_proxy


@pytest.fixture
def proxied_app(settings, mailer, database_proxy):
    return main.create_app(
        settings.model_copy(update={"database_url": database_proxy.database_url}), mailer
    )


@pytest.fixture
async def server(proxied_app):
    async with serve_app(proxied_app) as server:
        yield server


async def test_request_during_an_outage_gets_a_clear_error(server, database_proxy):
    await server.http.get("/health")
    database_proxy.start_outage()

    assert get_refusal(await server.http.get("/health")) == (503, "database_unavailable")


async def test_first_request_after_an_outage_succeeds(server, database_proxy):
    await server.http.get("/health")
    database_proxy.start_outage()
    database_proxy.end_outage()

    assert (await server.http.get("/health")).status_code == 200


async def test_server_that_starts_during_an_outage_recovers(
    proxied_app, database_proxy, monkeypatch
):
    monkeypatch.setattr(main, "LIFESPAN_TIMEOUT_SECONDS", 0.1)
    database_proxy.start_outage()

    async with serve_app(proxied_app) as server:
        database_proxy.end_outage()

        assert (await server.http.get("/health")).status_code == 200


async def test_outage_during_signing_gives_an_error_and_stores_nothing(
    server, database_proxy, database, negotiation, band_token, sign_agreement
):
    await negotiation.venue_actor.sign_agreement()
    expected_agreement = await negotiation.band_actor.get_agreement()

    async with block_notification_inserts(database) as wait_for_blocked_insert:
        request_task = asyncio.create_task(sign_agreement(server, band_token))
        await wait_for_blocked_insert()
        database_proxy.start_outage()

    assert get_refusal(await request_task) == (503, "database_unavailable")
    assert await negotiation.band_actor.get_agreement() == expected_agreement


async def test_socket_authentication_during_an_outage_is_retryable(
    server, database_proxy, band_token
):
    database_proxy.start_outage()
    socket = await server.open_socket()

    await send_frame(socket, type="auth", token=band_token)

    assert await receive_closure(socket) == (1013, "database_unavailable")


async def test_message_during_an_outage_gets_a_clear_error(
    server, database_proxy, negotiation, band_token
):
    socket = await server.open_authenticated_socket(band_token)
    database_proxy.start_outage()

    client_message_id = await send_message_frame(socket, negotiation.application, "Hello")

    frame = await receive_frame(socket, "error")
    assert (frame["code"], frame["clientMessageId"]) == ("database_unavailable", client_message_id)


async def test_delivery_resumes_on_open_sockets_after_an_outage(
    server, database_proxy, negotiation, band_token, venue_token
):
    band_socket = await server.open_authenticated_socket(band_token)
    venue_socket = await server.open_authenticated_socket(venue_token)
    database_proxy.start_outage()
    database_proxy.end_outage()
    await receive_frame(venue_socket, "resync")

    await send_message_frame(band_socket, negotiation.application, "After")

    assert (await receive_message(venue_socket))["body"] == "After"


async def test_session_revoked_during_an_outage_closes_its_socket(
    server, database_proxy, client, band_token
):
    socket = await server.open_authenticated_socket(band_token)
    database_proxy.start_outage()
    await client.post("/auth/sign-out", headers={"Authorization": f"Bearer {band_token}"})

    database_proxy.end_outage()

    assert await receive_closure(socket) == (1008, "unauthenticated")


async def test_jobs_resume_after_an_outage(server, database_proxy, database, mailer, negotiation):
    database_proxy.start_outage()
    await send_notification(database, negotiation.band_actor.user, title="During the outage")

    database_proxy.end_outage()

    assert await wait_until(
        lambda: "During the outage" in [email.subject for email in mailer.sent_emails]
    )


async def test_task_cancelled_while_replacing_a_dead_connection_returns_it(database_proxy):
    database = Database(database_proxy.database_url)

    async def open_connection():
        async with database.engine.connect():
            pass

    await open_connection()
    database_proxy.start_outage()
    task = asyncio.create_task(open_connection())
    event.listen(database.engine.sync_engine, "invalidate", lambda *_: task.cancel(), once=True)

    with pytest.raises(asyncio.CancelledError):
        await task

    assert database.engine.pool.checkedout() == 0
