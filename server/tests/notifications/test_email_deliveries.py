from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from earshot.accounts.models import UserState
from earshot.core.clock import get_current_time
from earshot.core.mail import MailUnavailableError
from earshot.notifications.email_deliveries import (
    CONCURRENT_EMAIL_COUNT,
    MAX_ATTEMPT_COUNT,
    send_due_emails,
)
from earshot.notifications.email_rules import MESSAGE_EMAIL_DELAY
from earshot.notifications.inbox import mark_notifications_read
from earshot.notifications.models import EmailDelivery, NotificationType
from tests.support.accounts import create_user
from tests.support.notifications import send_notification


async def test_email_is_sent_once(database, mailer, user):
    await send_notification(database, user, title="New terms")

    await send_due_emails(database, mailer)
    await send_due_emails(database, mailer)

    assert [(email.recipient, email.subject) for email in mailer.sent_emails] == [
        (user.email, "New terms")
    ]


async def test_one_run_sends_every_due_email(database, mailer, session):
    users = [await create_user(session) for _ in range(CONCURRENT_EMAIL_COUNT + 1)]
    await send_notification(database, *users)

    await send_due_emails(database, mailer)

    assert len(mailer.sent_emails) == len(users)


async def test_html_part_escapes_user_text(database, mailer, session):
    user = await create_user(session, display_name="<img src=x>")
    await send_notification(database, user, title="<img src=x>", body="<img src=x>")

    await send_due_emails(database, mailer)

    assert "<img" not in mailer.sent_emails[0].html
    assert "&lt;img src=x&gt;" in mailer.sent_emails[0].html


async def test_text_part_keeps_user_text_as_typed(database, mailer, user):
    await send_notification(database, user, body="Søren & the <3 Club")

    await send_due_emails(database, mailer)

    assert "Søren & the <3 Club" in mailer.sent_emails[0].text


@pytest.mark.parametrize(
    ("notification_type", "is_enabled", "expected_count"),
    [
        (NotificationType.CLAIM_DECISION, True, 1),
        (NotificationType.CLAIM_DECISION, False, 0),
        (NotificationType.AGREEMENT_CANCELLED, False, 1),
        (NotificationType.GIG_CANCELLED, False, 1),
        (NotificationType.FOLLOWED_BAND_GIG, True, 0),
    ],
)
async def test_email_depends_on_type_and_setting(
    database, mailer, session, notification_type, is_enabled, expected_count
):
    user = await create_user(session, email_notifications_enabled=is_enabled)
    await send_notification(database, user, type=notification_type)

    await send_due_emails(database, mailer)

    assert len(mailer.sent_emails) == expected_count


async def test_queued_email_to_a_deleted_account_is_dropped(database, mailer, session, user):
    await send_notification(database, user)
    user.state, user.email = UserState.DELETED, None
    await session.commit()

    await send_due_emails(database, mailer)

    assert mailer.sent_emails == []
    assert await session.scalar(select(EmailDelivery)) is None


@pytest.mark.parametrize(("is_read", "expected_count"), [(False, 1), (True, 0)])
async def test_message_is_emailed_only_if_unread_after_the_delay(
    database, mailer, session, user, time_machine, is_read, expected_count
):
    await send_notification(database, user, type=NotificationType.MESSAGE, application_id=uuid4())
    await send_due_emails(database, mailer)
    if is_read:
        await mark_notifications_read(session, user.id)
        await session.commit()
    time_machine.move_to(MESSAGE_EMAIL_DELAY)

    await send_due_emails(database, mailer)

    assert len(mailer.sent_emails) == expected_count


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(0, 5), (3, 40), (200, 1800)])
async def test_retry_delay_doubles_up_to_a_limit(
    database, mailer, session, user, time_machine, attempt_count, expected_seconds
):
    time_machine.move_to(get_current_time(), tick=False)
    await send_notification(database, user)
    await session.execute(update(EmailDelivery).values(attempt_count=attempt_count))
    await session.commit()
    mailer.is_available = False

    await send_due_emails(database, mailer)

    next_attempt_at = await session.scalar(select(EmailDelivery.next_attempt_at))
    assert next_attempt_at - get_current_time() == timedelta(seconds=expected_seconds)


async def test_delivery_ends_at_the_attempt_limit(database, mailer, session, user):
    await send_notification(database, user)
    await session.execute(update(EmailDelivery).values(attempt_count=MAX_ATTEMPT_COUNT - 1))
    await session.commit()
    mailer.is_available = False

    await send_due_emails(database, mailer)

    assert await session.scalar(select(EmailDelivery)) is None


async def test_refused_address_does_not_block_other_emails(
    database, mailer, session, user, monkeypatch
):
    refused_user = await create_user(session)
    send_email = mailer.send_email

    async def refuse_one_address(email):
        if email.recipient == refused_user.email:
            raise MailUnavailableError
        await send_email(email)

    monkeypatch.setattr(mailer, "send_email", refuse_one_address)
    await send_notification(database, refused_user, user)

    await send_due_emails(database, mailer)

    assert [email.recipient for email in mailer.sent_emails] == [user.email]
