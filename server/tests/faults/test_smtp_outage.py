from datetime import timedelta

import pytest

from earshot.core.mail import SmtpMailer
from earshot.notifications.email_deliveries import FIRST_RETRY_DELAY_SECONDS, send_due_emails
from tests.support.responses import get_refusal


@pytest.fixture
def mailer(settings, smtp_server):
    smtp_server.start_outage()
    return SmtpMailer(settings)


async def request_code(client):
    return await client.post("/auth/code", json={"email": "noor@example.com"})


async def test_code_request_during_an_outage_gets_a_clear_error(client):
    assert get_refusal(await request_code(client)) == (503, "mail_unavailable")


async def test_code_request_succeeds_as_soon_as_the_outage_ends(client, smtp_server):
    await request_code(client)
    smtp_server.end_outage()

    await request_code(client)

    assert smtp_server.recipients == ["noor@example.com"]


async def test_signing_succeeds_during_an_outage(negotiation):
    response = await negotiation.sign_by_both_parties()

    assert response.json()["state"] == "active"


async def test_cancellation_email_is_sent_after_the_outage(
    database, mailer, smtp_server, negotiation, time_machine
):
    await negotiation.sign_by_both_parties()
    await negotiation.band_actor.cancel_agreement()
    [notification] = await negotiation.venue_actor.list_notifications("agreement_cancelled")
    await send_due_emails(database, mailer)
    smtp_server.end_outage()
    time_machine.move_to(timedelta(seconds=FIRST_RETRY_DELAY_SECONDS))

    await send_due_emails(database, mailer)

    assert (
        smtp_server.count_messages(negotiation.venue_actor.user.email, notification["title"]) == 1
    )
