from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dev.fake_push_service import FakePushService
from earshot.accounts.models import User, UserState
from earshot.core.errors import ForbiddenError
from earshot.main import create_app
from earshot.notifications.inbox import mark_thread_notifications_read
from earshot.notifications.models import EmailDelivery, NotificationType
from earshot.notifications.service import MESSAGE_BURST_WINDOW, notify_users
from tests.support.accounts import create_user
from tests.support.database import insert_rows, record_statements
from tests.support.notifications import build_content, list_notification_bodies, send_notification

THREAD_MESSAGE = {"type": NotificationType.MESSAGE, "application_id": uuid4()}


@pytest.fixture
def push_service():
    return FakePushService()


@pytest.fixture
async def app_database(database, settings, push_service):
    app_database = create_app(settings, push_service=push_service).state.database
    yield app_database
    await app_database.engine.dispose()


async def test_push_names_each_recipient_once(app_database, push_service, user):
    await send_notification(app_database, user, user)

    assert [push.recipient_ids for push in push_service.sent_pushes] == [[user.id]]


async def test_push_is_sent_after_the_commit(app_database, push_service, session, user):
    committed_bodies = []

    async def record_committed_bodies(push):
        committed_bodies.extend(await list_notification_bodies(session))

    push_service.add_callback(record_committed_bodies)

    await send_notification(app_database, user, body="Committed")

    assert committed_bodies == ["Committed"]


async def test_rollback_sends_no_push_or_email(app_database, push_service, session, user):
    with suppress(ForbiddenError):
        async with app_database.begin_transaction() as transaction:
            await notify_users(transaction, [user.id], build_content())
            raise ForbiddenError

    assert push_service.sent_pushes == []
    assert await session.scalar(select(func.count(EmailDelivery.notification_id))) == 0


async def test_push_failure_keeps_the_notification(app_database, push_service, session, user):
    async def raise_push_error(push):
        raise ConnectionError

    push_service.add_callback(raise_push_error)

    await send_notification(app_database, user, body="Stored")

    assert await list_notification_bodies(session) == ["Stored"]


async def test_suspended_user_is_not_notified(database, session):
    await send_notification(database, await create_user(session, state=UserState.SUSPENDED))

    assert await list_notification_bodies(session) == []


@pytest.mark.parametrize("user_count", [1, 5000])
async def test_query_count_is_independent_of_recipient_count(app, session, user_count):
    await insert_rows(session, User, [{"display_name": "Fan"}] * user_count)

    with record_statements(app.state.database) as statements:
        async with app.state.database.begin_transaction() as transaction:
            await notify_users(transaction, select(User.id), build_content())

    assert len(statements) == 3
    assert await session.scalar(select(func.count(EmailDelivery.notification_id))) == user_count


async def test_burst_of_messages_notifies_once(app_database, push_service, session, user):
    for body in ("First", "Second", "Third"):
        await send_notification(app_database, user, **THREAD_MESSAGE, body=body)

    assert await list_notification_bodies(session) == ["First"]
    assert len(push_service.sent_pushes) == 1


async def test_message_in_another_thread_notifies(database, session, user):
    await send_notification(database, user, **THREAD_MESSAGE, body="First")

    await send_notification(
        database, user, type=NotificationType.MESSAGE, application_id=uuid4(), body="Other"
    )

    assert await list_notification_bodies(session) == ["First", "Other"]


async def test_reply_notifies_the_other_party(database, session, user):
    await send_notification(database, user, **THREAD_MESSAGE, body="First")

    await send_notification(database, await create_user(session), **THREAD_MESSAGE, body="Reply")

    assert await list_notification_bodies(session) == ["First", "Reply"]


async def test_message_replaces_a_read_notification(database, session, user):
    await send_notification(database, user, **THREAD_MESSAGE, body="First")
    await mark_thread_notifications_read(session, user.id, THREAD_MESSAGE["application_id"])
    await session.commit()

    await send_notification(database, user, **THREAD_MESSAGE, body="Second")

    assert await list_notification_bodies(session) == ["Second"]


async def test_message_after_the_burst_window_notifies_again(database, session, user, time_machine):
    await send_notification(database, user, **THREAD_MESSAGE, body="First")
    time_machine.move_to(MESSAGE_BURST_WINDOW + timedelta(seconds=1))

    await send_notification(database, user, **THREAD_MESSAGE, body="Second")

    assert await list_notification_bodies(session) == ["Second"]
