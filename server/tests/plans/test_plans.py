import asyncio
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from earshot.core.clock import get_current_time
from earshot.gigs.listings.service import cancel_listing
from earshot.gigs.models import GigState
from earshot.plans import service
from tests.support.checkins import post_check_in
from tests.support.clients import list_items, list_items_by_page
from tests.support.gigs import create_gig, create_started_gig
from tests.support.notifications import list_recipient_ids
from tests.support.races import run_race
from tests.support.responses import get_refusal
from tests.support.venues import create_venue


async def add_plan(client, gig_id):
    return await client.post("/plans", json={"gigId": str(gig_id)})


@pytest.fixture
async def planned_gig(session, user_client, band):
    gig = await create_gig(session, band)
    await add_plan(user_client, gig.id)
    return gig


async def test_plan_carries_the_venue_address(session, user, user_client, band):
    venue = await create_venue(session, user, address="410 Alder St")
    gig = await create_gig(session, band, venue_id=venue.id)

    response = await add_plan(user_client, gig.id)

    assert response.json()["gig"]["venue"]["address"] == "410 Alder St"


async def test_parallel_adds_create_one_plan(session, user_client, band):
    gig = await create_gig(session, band)

    responses = await asyncio.gather(*(add_plan(user_client, gig.id) for _ in range(6)))

    assert {response.status_code for response in responses} == {201}
    assert len(await list_items(user_client, "/plans")) == 1


async def test_unknown_gig_cannot_be_planned(user_client):
    assert get_refusal(await add_plan(user_client, uuid4())) == (404, "not_found")


async def test_cancelled_gig_cannot_be_planned(session, user_client, band):
    gig = await create_gig(session, band, state=GigState.CANCELLED)

    assert get_refusal(await add_plan(user_client, gig.id)) == (409, "gig_cancelled")


@pytest.mark.parametrize("page_size", [1, 2, 50])
async def test_plans_list_upcoming_in_order_and_then_past(session, user_client, band, page_size):
    for hours in (-48, 72, -3, -5, 24):
        starts_at = get_current_time() + timedelta(hours=hours)
        gig = await create_gig(session, band, starts_at=starts_at, place_name=f"{hours} h")
        await add_plan(user_client, gig.id)

    plans = await list_items_by_page(user_client, "/plans", page_size)

    assert [(plan["gig"]["placeName"], plan["isPast"]) for plan in plans] == [
        ("-3 h", False),
        ("24 h", False),
        ("72 h", False),
        ("-5 h", True),
        ("-48 h", True),
    ]


async def test_cancelled_gig_stays_in_plans(session, user_client, planned_gig):
    planned_gig.state = GigState.CANCELLED
    await session.commit()

    assert [plan["gig"]["state"] for plan in await list_items(user_client, "/plans")] == [
        "cancelled"
    ]


async def test_removed_gig_is_absent_from_plans(session, user_client, planned_gig):
    planned_gig.removed_at = get_current_time()
    await session.commit()

    assert await list_items(user_client, "/plans") == []


async def test_plan_reports_only_the_callers_check_in(session, user_client, unrelated_client, band):
    gig = await create_started_gig(session, band)
    check_in = (await post_check_in(user_client, gig)).json()

    own_plan = (await add_plan(user_client, gig.id)).json()
    other_plan = (await add_plan(unrelated_client, gig.id)).json()

    assert (own_plan["checkedInAt"], other_plan["checkedInAt"]) == (check_in["at"], None)


async def test_repeated_add_keeps_the_calendar_event_id(user_client, planned_gig):
    await user_client.patch(f"/plans/{planned_gig.id}", json={"calendarEventId": "42"})

    response = await add_plan(user_client, planned_gig.id)

    assert response.json()["calendarEventId"] == "42"


async def test_null_clears_the_calendar_event_id(user_client, planned_gig):
    path = f"/plans/{planned_gig.id}"
    await user_client.patch(path, json={"calendarEventId": "42"})

    response = await user_client.patch(path, json={"calendarEventId": None})

    assert response.json()["calendarEventId"] is None


async def test_remove_deletes_only_the_callers_plan(user_client, unrelated_client, planned_gig):
    await add_plan(unrelated_client, planned_gig.id)

    await user_client.delete(f"/plans/{planned_gig.id}")

    assert await list_items(user_client, "/plans") == []
    assert len(await list_items(unrelated_client, "/plans")) == 1


async def test_removing_an_absent_plan_succeeds(user_client):
    assert (await user_client.delete(f"/plans/{uuid4()}")).status_code == 204


async def test_cancellation_during_an_add_notifies_the_planner(
    database, session, user, band_owner, band
):
    gig = await create_gig(session, band)

    await run_race(
        database,
        partial(service.add_plan, user=user, gig_id=gig.id),
        partial(cancel_listing, user=band_owner, gig_id=gig.id),
    )

    assert await list_recipient_ids(session, "gig_cancelled") == [user.id]
