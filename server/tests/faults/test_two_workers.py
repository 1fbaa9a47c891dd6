"""One worker runs in this process and one in another, so that a test chooses each one."""

import asyncio

import pytest

from earshot.bookings.negotiations.messages import MESSAGE_RATE_LIMIT
from earshot.core.rate_limits import consume_rate_limit
from tests.support.servers import run_server_process, serve_app
from tests.support.sockets import receive_frame, receive_message, send_message_frame


@pytest.fixture
async def workers(app, settings):
    async with serve_app(app) as first_worker, run_server_process(settings) as (_, second_worker):
        yield first_worker, second_worker


async def test_every_event_type_reaches_the_other_worker(workers, booking, venue_token):
    socket = await workers[1].open_authenticated_socket(venue_token)

    await booking.band_actor.send_message("Hello")
    assert (await receive_message(socket))["body"] == "Hello"
    assert (await receive_frame(socket, "notification.new"))["notification"]["type"] == "message"

    await booking.band_actor.sign_agreement()
    assert (await receive_frame(socket, "agreement.updated"))["agreement"]["bandSignedAt"]

    await booking.band_actor.send_counter_proposal(fee="475.00")
    assert (await receive_frame(socket, "proposal.new"))["proposal"]["fee"] == "475.00"


async def test_code_limit_holds_across_workers(workers):
    responses = await asyncio.gather(
        *(worker.http.post("/auth/code", json={"email": "a@example.com"}) for worker in workers * 3)
    )

    assert sorted(response.status_code for response in responses) == [204] + [429] * 5


async def test_message_limit_holds_across_workers(workers, session, booking, band_token):
    sockets = [await worker.open_authenticated_socket(band_token) for worker in workers]
    used_count = MESSAGE_RATE_LIMIT.max_count - len(sockets)
    await consume_rate_limit(session, MESSAGE_RATE_LIMIT, booking.band_actor.user.id, used_count)
    await session.commit()
    for socket in sockets:
        await send_message_frame(socket, booking.application, "Hello")
        await receive_message(sockets[0])

    await send_message_frame(sockets[0], booking.application, "One too many")

    assert (await receive_frame(sockets[0], "error"))["code"] == "rate_limited"
