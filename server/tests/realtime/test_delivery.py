from uuid import uuid4

from sqlalchemy import select

from earshot.core.events import EventType, publish_event
from earshot.notifications.models import Notification
from tests.support.accounts import create_token, create_user
from tests.support.notifications import send_notification
from tests.support.sockets import (
    receive_closure,
    receive_frame,
    receive_message,
    send_frame,
    send_message_frame,
)


async def test_message_reaches_both_parties(application, band_socket, venue_socket):
    client_message_id = await send_message_frame(band_socket, application, "Load-in at six?")

    acknowledgement = await receive_message(band_socket)

    assert acknowledgement["clientMessageId"] == client_message_id
    assert await receive_message(venue_socket) == acknowledgement


async def test_resend_is_acknowledged_with_the_stored_message(application, band_socket):
    client_message_id = await send_message_frame(band_socket, application, "ok")
    first_acknowledgement = await receive_message(band_socket)

    await send_message_frame(band_socket, application, "ok", client_message_id)

    assert await receive_message(band_socket) == first_acknowledgement


async def test_unrelated_user_receives_no_event(server, session, application, band_socket):
    token = await create_token(session, await create_user(session))
    unrelated_socket = await server.open_authenticated_socket(token)
    await send_message_frame(band_socket, application, "Private")
    await receive_message(band_socket)

    await send_frame(unrelated_socket, type="ping")

    assert await receive_frame(unrelated_socket) == {"type": "pong"}


async def test_notification_reaches_every_device(app, server, session, band_owner, band_socket):
    other_socket = await server.open_authenticated_socket(await create_token(session, band_owner))

    await send_notification(app.state.database, band_owner, title="New terms")

    frame = await receive_frame(band_socket, "notification.new")
    assert frame["notification"]["title"] == "New terms"
    assert await receive_frame(other_socket) == frame


async def test_event_reaches_the_last_of_5000_recipients(
    database, session, band_owner, band_socket
):
    await send_notification(database, band_owner)
    batch_id = await session.scalar(select(Notification.batch_id))
    recipient_ids = [*(uuid4() for _ in range(4999)), band_owner.id]

    await publish_event(session, EventType.NOTIFICATION_CREATED, batch_id, recipient_ids)
    await session.commit()

    assert (await receive_frame(band_socket))["type"] == "notification.new"


async def test_failed_dispatch_makes_the_client_reconnect(session, band_owner, band_socket):
    await publish_event(session, EventType.PROPOSAL_CREATED, uuid4(), [band_owner.id])
    await session.commit()

    assert await receive_closure(band_socket) == (1013, "internal_error")
