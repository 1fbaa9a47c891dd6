import pytest

from earshot.bookings.negotiations.errors import (
    MessageIdConflictError,
    NegotiationClosedError,
)
from earshot.bookings.negotiations.messages import MESSAGE_RATE_LIMIT
from earshot.core.clock import get_current_time
from earshot.core.errors import RateLimitError
from tests.support.negotiations import create_booking, create_negotiation
from tests.support.rate_limits import record_uses


async def list_bodies(actor, **params):
    return [message["body"] for message in (await actor.get_page("messages", **params))["items"]]


async def test_resend_returns_stored_message(negotiation):
    message = await negotiation.band_actor.send_message("ok")

    resent_message = await negotiation.band_actor.send_message("ok", message.client_message_id)

    assert resent_message == message
    assert await list_bodies(negotiation.venue_actor) == ["ok"]


async def test_equal_bodies_with_different_ids_are_both_stored(negotiation):
    await negotiation.band_actor.send_message("ok")
    await negotiation.band_actor.send_message("ok")

    assert await list_bodies(negotiation.venue_actor) == ["ok", "ok"]


async def test_resend_is_acknowledged_after_negotiation_closes(negotiation):
    message = await negotiation.band_actor.send_message("ok")
    await negotiation.venue_actor.post_action("reject")

    assert await negotiation.band_actor.send_message("ok", message.client_message_id) == message


async def test_client_message_id_cannot_be_reused_in_another_thread(app, session, negotiation):
    other_negotiation = await create_negotiation(app, session, band=negotiation.band)
    message = await negotiation.band_actor.send_message("ok")

    with pytest.raises(MessageIdConflictError):
        await other_negotiation.band_actor.send_message("ok", message.client_message_id)


async def test_message_needs_opened_negotiation(app, session):
    booking = await create_booking(app, session)

    with pytest.raises(NegotiationClosedError):
        await booking.band_actor.send_message("Hello?")


async def test_closed_thread_is_read_only(negotiation):
    await negotiation.band_actor.send_message("Load-in at six?")
    await negotiation.venue_actor.post_action("reject")

    with pytest.raises(NegotiationClosedError):
        await negotiation.band_actor.send_message("Hello?")
    assert await list_bodies(negotiation.band_actor) == ["Load-in at six?"]


async def test_thread_stays_open_after_signing(signed_booking):
    await signed_booking.band_actor.send_message("Load-in at six?")

    assert await list_bodies(signed_booking.venue_actor) == ["Load-in at six?"]


async def test_message_121_in_one_minute_is_refused(negotiation, session, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    await record_uses(session, MESSAGE_RATE_LIMIT, negotiation.band.owner_id, count=119)
    await negotiation.band_actor.send_message("120")

    with pytest.raises(RateLimitError):
        await negotiation.band_actor.send_message("121")


async def test_message_notifies_recipient_only(negotiation):
    await negotiation.band_actor.send_message("Load-in at six?")

    [notification] = await negotiation.venue_actor.list_notifications("message")
    assert notification["title"] == "New message from Paper Lanterns"
    assert await negotiation.band_actor.list_notifications("message") == []


async def test_catch_up_returns_later_messages_in_order(negotiation):
    first_message = await negotiation.band_actor.send_message("one")
    await negotiation.venue_actor.send_message("two")
    await negotiation.band_actor.send_message("three")

    bodies = await list_bodies(
        negotiation.band_actor, afterSequenceNumber=first_message.sequence_number
    )

    assert bodies == ["two", "three"]
