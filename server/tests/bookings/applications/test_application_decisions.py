from datetime import timedelta

import pytest

from earshot.core.clock import get_current_time
from tests.support.booking_requests import post_application_action, send_application
from tests.support.bookings import create_application, create_slot
from tests.support.clients import list_items
from tests.support.notifications import list_notification_types
from tests.support.responses import get_refusal


async def get_unanswered_counts(client):
    return (await client.get("/me/unanswered-counts")).json()["counts"]


async def test_shortlist_is_private_to_the_venue(session, venue_client, band_client, application):
    band_view = await list_items(band_client, "/applications")

    response = await post_application_action(venue_client, application, "shortlist")

    assert response.json()["state"] == "shortlisted"
    assert await list_items(band_client, "/applications") == band_view
    assert await list_notification_types(session, application.band_user_id) == []


async def test_shortlisting_can_be_undone(venue_client, application):
    await post_application_action(venue_client, application, "shortlist")

    response = await post_application_action(venue_client, application, "unshortlist")

    assert response.json()["state"] == "sent"


@pytest.mark.parametrize("action", ["shortlist", "reject"])
async def test_decision_marks_the_notification_as_read(
    venue_client, band_client, slot, band, action
):
    application_id = (await send_application(band_client, slot, band)).json()["id"]

    await venue_client.post(f"/applications/{application_id}/{action}")

    assert (await venue_client.get("/notifications/unread-count")).json() == {"unreadCount": 0}


async def test_repeated_rejection_notifies_the_band_once(session, venue_client, application):
    await post_application_action(venue_client, application, "reject")

    response = await post_application_action(venue_client, application, "reject")

    notification_types = await list_notification_types(session, application.band_user_id)
    assert (response.json()["state"], notification_types) == ("rejected", ["application_decision"])


async def test_repeated_withdrawal_notifies_the_venue_once(session, band_client, application):
    await post_application_action(band_client, application, "withdraw")

    response = await post_application_action(band_client, application, "withdraw")

    notification_types = await list_notification_types(session, application.venue_user_id)
    assert (response.json()["state"], notification_types) == ("withdrawn", ["application_decision"])


@pytest.mark.parametrize("action", ["shortlist", "unshortlist", "reject"])
async def test_withdrawn_application_refuses_decisions(
    venue_client, band_client, application, action
):
    await post_application_action(band_client, application, "withdraw")

    response = await post_application_action(venue_client, application, action)

    assert get_refusal(response) == (409, "application_closed")


@pytest.mark.parametrize("action", ["shortlist", "unshortlist", "reject"])
async def test_band_cannot_decide(band_client, application, action):
    assert (await post_application_action(band_client, application, action)).status_code == 403


async def test_venue_cannot_withdraw(venue_client, application):
    assert (await post_application_action(venue_client, application, "withdraw")).status_code == 403


async def test_application_is_absent_for_an_unrelated_user(unrelated_client, application):
    response = await unrelated_client.get(f"/applications/{application.id}")

    assert response.status_code == 404
    assert await list_items(unrelated_client, "/applications", bandId=application.band_id) == []


async def test_application_closes_at_the_start_of_its_slot(session, band_client, venue, band):
    slot = await create_slot(session, venue, starts_at=get_current_time() - timedelta(minutes=1))
    await create_application(session, slot, band)

    [item] = await list_items(band_client, "/applications")

    assert (item["closureReason"], item["allowedActions"]) == ("slot_expired", [])


async def test_new_application_needs_an_answer_from_the_venue_only(
    venue_client, band_client, venue, application
):
    assert await get_unanswered_counts(venue_client) == {str(venue.id): 1}
    assert await get_unanswered_counts(band_client) == {}
