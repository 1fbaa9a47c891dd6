from uuid import uuid4

from earshot.notifications.inbox import mark_thread_notifications_read
from tests.support.accounts import create_user
from tests.support.clients import list_items
from tests.support.notifications import send_notification


async def get_unread_count(user_client):
    return (await user_client.get("/notifications/unread-count")).json()["unreadCount"]


async def test_inbox_pages_from_newest_to_oldest(user_client, database, user):
    for title in ("First", "Second", "Third"):
        await send_notification(database, user, title=title)

    first_page = (await user_client.get("/notifications", params={"limit": 2})).json()
    response = await user_client.get("/notifications", params={"cursor": first_page["nextCursor"]})

    assert [item["title"] for item in first_page["items"]] == ["Third", "Second"]
    assert [item["title"] for item in response.json()["items"]] == ["First"]


async def test_inbox_omits_notifications_of_other_users(user_client, database, session):
    await send_notification(database, await create_user(session))

    assert await list_items(user_client, "/notifications") == []
    assert await get_unread_count(user_client) == 0


async def test_read_mark_lowers_the_unread_count(user_client, database, user):
    await send_notification(database, user)
    await send_notification(database, user)
    item, _ = await list_items(user_client, "/notifications")

    await user_client.post(f"/notifications/{item['id']}/read")

    assert await get_unread_count(user_client) == 1


async def test_repeated_read_mark_keeps_the_first_time(user_client, database, user):
    await send_notification(database, user)
    [item] = await list_items(user_client, "/notifications")
    first_response = await user_client.post(f"/notifications/{item['id']}/read")

    second_response = await user_client.post(f"/notifications/{item['id']}/read")

    assert second_response.json()["readAt"] == first_response.json()["readAt"]


async def test_read_all_clears_the_unread_count(user_client, database, user):
    await send_notification(database, user)
    await send_notification(database, user)

    await user_client.post("/notifications/read-all")

    assert await get_unread_count(user_client) == 0


async def test_read_all_leaves_other_users_unread(unrelated_client, user_client, database, user):
    await send_notification(database, user)

    await unrelated_client.post("/notifications/read-all")

    assert await get_unread_count(user_client) == 1


async def test_reading_a_thread_marks_only_its_notifications(user_client, database, session, user):
    application_id = uuid4()
    await send_notification(database, user, application_id=application_id)
    await send_notification(database, user, application_id=uuid4())

    await mark_thread_notifications_read(session, user.id, application_id)
    await session.commit()

    read_items = [
        item for item in await list_items(user_client, "/notifications") if item["readAt"]
    ]
    assert [item["applicationId"] for item in read_items] == [str(application_id)]
