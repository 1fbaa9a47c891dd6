import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from earshot.core.clock import get_current_time
from earshot.gigs.models import GigState
from tests.support.check_ins import create_started_gig, post_check_in
from tests.support.factories import create_gig, create_venue
from tests.support.responses import get_refusal


async def add_plan(client, headers, gig_id):
    return await client.post("/plans", json={"gigId": str(gig_id)}, headers=headers)


async def list_plans(client, headers, page_size=50):
    plans, params = [], {"limit": page_size}
    while True:
        page = (await client.get("/plans", params=params, headers=headers)).json()
        plans += page["items"]
        if page["nextCursor"] is None:
            return plans
        params["cursor"] = page["nextCursor"]


@pytest.fixture
async def planned_gig(client, session, headers, band):
    gig = await create_gig(session, band)
    await add_plan(client, headers, gig.id)
    return gig


async def test_plan_carries_the_venue_address(client, session, user, headers, band):
    venue = await create_venue(session, user, address="410 Alder St")
    gig = await create_gig(session, band, venue_id=venue.id)

    response = await add_plan(client, headers, gig.id)

    assert response.json()["gig"]["venue"]["address"] == "410 Alder St"


async def test_parallel_adds_create_one_plan(client, session, headers, band):
    gig = await create_gig(session, band)

    responses = await asyncio.gather(*(add_plan(client, headers, gig.id) for _ in range(6)))

    assert {response.status_code for response in responses} == {201}
    assert len(await list_plans(client, headers)) == 1


async def test_unknown_gig_cannot_be_planned(client, headers):
    assert get_refusal(await add_plan(client, headers, uuid4())) == (404, "not_found")


async def test_cancelled_gig_cannot_be_planned(client, session, headers, band):
    gig = await create_gig(session, band, state=GigState.CANCELLED)

    assert get_refusal(await add_plan(client, headers, gig.id)) == (409, "gig_cancelled")


async def test_guest_cannot_list_plans(client):
    assert (await client.get("/plans")).status_code == 401


@pytest.mark.parametrize("page_size", [1, 2, 50])
async def test_plans_list_upcoming_in_order_and_then_past(
    client, session, headers, band, page_size
):
    for hours in (-48, 72, -3, -5, 24):
        starts_at = get_current_time() + timedelta(hours=hours)
        gig = await create_gig(session, band, starts_at=starts_at, place_name=f"{hours} h")
        await add_plan(client, headers, gig.id)

    plans = await list_plans(client, headers, page_size)

    assert [(plan["gig"]["placeName"], plan["isPast"]) for plan in plans] == [
        ("-3 h", False),
        ("24 h", False),
        ("72 h", False),
        ("-5 h", True),
        ("-48 h", True),
    ]


async def test_cancelled_gig_stays_in_plans(client, session, headers, planned_gig):
    planned_gig.state = GigState.CANCELLED
    await session.commit()

    assert [plan["gig"]["state"] for plan in await list_plans(client, headers)] == ["cancelled"]


async def test_removed_gig_is_absent_from_plans(client, session, headers, planned_gig):
    planned_gig.removed_at = get_current_time()
    await session.commit()

    assert await list_plans(client, headers) == []


async def test_plan_reports_only_the_callers_check_in(
    client, session, headers, other_headers, band
):
    gig = await create_started_gig(session, band)
    check_in = (await post_check_in(client, headers, gig)).json()

    own_plan = (await add_plan(client, headers, gig.id)).json()
    other_plan = (await add_plan(client, other_headers, gig.id)).json()

    assert (own_plan["checkedInAt"], other_plan["checkedInAt"]) == (check_in["at"], None)


async def test_repeated_add_keeps_the_calendar_event_id(client, headers, planned_gig):
    await client.patch(f"/plans/{planned_gig.id}", json={"calendarEventId": "42"}, headers=headers)

    response = await add_plan(client, headers, planned_gig.id)

    assert response.json()["calendarEventId"] == "42"


async def test_null_clears_the_calendar_event_id(client, headers, planned_gig):
    path = f"/plans/{planned_gig.id}"
    await client.patch(path, json={"calendarEventId": "42"}, headers=headers)

    response = await client.patch(path, json={"calendarEventId": None}, headers=headers)

    assert response.json()["calendarEventId"] is None


async def test_another_user_cannot_update_the_plan(client, other_headers, planned_gig):
    response = await client.patch(
        f"/plans/{planned_gig.id}", json={"calendarEventId": "42"}, headers=other_headers
    )

    assert get_refusal(response) == (404, "not_found")


async def test_remove_deletes_only_the_callers_plan(client, headers, other_headers, planned_gig):
    await add_plan(client, other_headers, planned_gig.id)

    await client.delete(f"/plans/{planned_gig.id}", headers=headers)

    assert await list_plans(client, headers) == []
    assert len(await list_plans(client, other_headers)) == 1


async def test_removing_an_absent_plan_succeeds(client, headers):
    assert (await client.delete(f"/plans/{uuid4()}", headers=headers)).status_code == 204
