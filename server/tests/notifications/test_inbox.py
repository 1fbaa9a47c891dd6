from uuid import uuid4

import pytest

from earshot.notifications.inbox import mark_thread_notifications_read
from tests.support.accounts import create_auth_headers, create_user
from tests.support.notifications import send_notification
from tests.support.responses import get_refusal


@pytest.fixture
async def client(client, session, user):
    client.headers.update(await create_auth_headers(session, user))
    return client


async def list_items(client):
    return (await client.get("/notifications")).json()["items"]


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_inbox_pages_from_newest_to_oldest(client, database, user):
    for title in ("First", "Second", "Third"):
        await send_notification(database, user, title=title)

    first_page = (await client.get("/notifications", params={"limit": 2})).json()
    response = await client.get("/notifications", params={"cursor": first_page["nextCursor"]})

    assert [item["title"] for item in first_page["items"]] == ["Third", "Second"]
    assert [item["title"] for item in response.json()["items"]] == ["First"]


async def test_inbox_omits_notifications_of_other_users(client, database, session):
    await send_notification(database, await create_user(session))

    assert await list_items(client) == []
    assert await get_unread_count(client) == 0


async def test_read_mark_lowers_the_unread_count(client, database, user):
    await send_notification(database, user)
    await send_notification(database, user)
    item, _ = await list_items(client)

    await client.post(f"/notifications/{item['id']}/read")

    assert await get_unread_count(client) == 1


async def test_repeated_read_mark_keeps_the_first_time(client, database, user):
    await send_notification(database, user)
    [item] = await list_items(client)
    first_response = await client.post(f"/notifications/{item['id']}/read")

    second_response = await client.post(f"/notifications/{item['id']}/read")

    assert second_response.json()["readAt"] == first_response.json()["readAt"]


async def test_read_mark_refuses_another_user(client, database, session, user):
    await send_notification(database, user)
    [item] = await list_items(client)
    other_headers = await create_auth_headers(session, await create_user(session))

    response = await client.post(f"/notifications/{item['id']}/read", headers=other_headers)

    assert get_refusal(response) == (404, "not_found")


async def test_read_all_clears_the_unread_count(client, database, user):
    await send_notification(database, user)
    await send_notification(database, user)

    await client.post("/notifications/read-all")

    assert await get_unread_count(client) == 0


async def test_read_all_leaves_other_users_unread(client, database, session, user):
    await send_notification(database, user)
    other_headers = await create_auth_headers(session, await create_user(session))

    await client.post("/notifications/read-all", headers=other_headers)

    assert await get_unread_count(client) == 1


async def test_reading_a_thread_marks_only_its_notifications(client, database, session, user):
    application_id = uuid4()
    await send_notification(database, user, application_id=application_id)
    await send_notification(database, user, application_id=uuid4())

    await mark_thread_notifications_read(session, user.id, application_id)
    await session.commit()

    read_items = [item for item in await list_items(client) if item["readAt"]]
    assert [item["applicationId"] for item in read_items] == [str(application_id)]
