import asyncio
from uuid import uuid4

import pytest

from earshot.moderation.models import ReportTargetType
from earshot.moderation.reports.submission import REPORT_LIMIT
from tests.support.bands import create_band
from tests.support.database import record_statements
from tests.support.gigs import create_gig
from tests.support.moderation import list_reports, post_decision, post_report
from tests.support.responses import get_refusal
from tests.support.venues import create_venue, create_verified_venue


@pytest.fixture
async def report(user_client, band):
    return (await post_report(user_client, "band", band.id)).json()


async def post_dismissal(client, report):
    return await client.post(f"/moderation/reports/{report['id']}/dismiss")


async def test_moderator_sees_the_content_as_it_was_reported(
    moderator_client, band_client, band, report
):
    await band_client.patch(f"/bands/{band.id}", json={"name": "Edited Name"})

    [item] = await list_reports(moderator_client)

    assert (item["contentTitle"], item["band"]["name"]) == ("Paper Lanterns", "Edited Name")


async def test_moderator_sees_the_reported_message(moderator_client, negotiation):
    message = await negotiation.venue_actor.send_message("Pay to play")
    await post_report(negotiation.band_actor.client, "message", message.id)

    [item] = await list_reports(moderator_client)

    assert (item["contentTitle"], item["contentText"]) == (negotiation.venue.name, "Pay to play")


async def test_message_of_another_users_thread_cannot_be_reported(user_client, negotiation):
    message = await negotiation.venue_actor.send_message("Private")

    assert get_refusal(await post_report(user_client, "message", message.id)) == (404, "not_found")


@pytest.mark.parametrize("target_type", ReportTargetType)
async def test_report_of_unknown_target_is_refused(user_client, target_type):
    assert get_refusal(await post_report(user_client, target_type, uuid4())) == (404, "not_found")


async def test_report_of_own_content_is_refused(band_client, band):
    assert get_refusal(await post_report(band_client, "band", band.id)) == (409, "own_content")


async def test_parallel_duplicate_reports_are_refused(user_client, band):
    responses = await asyncio.gather(*(post_report(user_client, "band", band.id) for _ in range(2)))

    assert set(map(get_refusal, responses)) == {(201, None), (409, "already_reported")}


async def test_reports_are_rate_limited(session, user_client, band):
    for _ in range(REPORT_LIMIT.max_count):
        await post_report(user_client, "gig", (await create_gig(session, band)).id)

    assert get_refusal(await post_report(user_client, "band", band.id)) == (429, "rate_limited")


async def test_moderator_is_notified_once_per_reported_content(
    unrelated_client, moderator_client, band, report
):
    await post_report(unrelated_client, "band", band.id)

    notifications = (await moderator_client.get("/notifications")).json()["items"]

    assert [item["type"] for item in notifications] == ["report_submitted"]


async def test_dismissal_keeps_the_content(client, moderator_client, band, report):
    response = await post_dismissal(moderator_client, report)

    assert response.json()["state"] == "dismissed"
    assert (await client.get(f"/bands/{band.id}")).status_code == 200


async def test_decided_report_cannot_be_decided_again(moderator_client, report):
    await post_dismissal(moderator_client, report)

    response = await post_decision(moderator_client, report, "take_down")

    assert get_refusal(response) == (409, "report_already_decided")


async def test_takedown_closes_the_other_reports_of_the_content(
    create_client, moderator_client, band, report
):
    await post_report(await create_client(), "band", band.id)

    await post_decision(moderator_client, report, "take_down")

    assert len(await list_reports(moderator_client, "upheld")) == 2


async def test_unavailable_action_refuses_the_whole_decision(
    client, moderator_client, band, report
):
    response = await post_decision(moderator_client, report, "take_down", "revoke_verification")

    assert get_refusal(response) == (409, "action_unavailable")
    assert (await client.get(f"/bands/{band.id}")).status_code == 200


@pytest.mark.parametrize(
    ("create_target", "expected_actions"),
    [
        (create_venue, ["take_down", "suspend"]),
        (create_verified_venue, ["take_down", "revoke_verification", "suspend"]),
    ],
)
async def test_only_a_verified_venue_offers_revocation(
    session, user_client, moderator_client, band_owner, create_target, expected_actions
):
    await post_report(user_client, "venue", (await create_target(session, band_owner)).id)

    [item] = await list_reports(moderator_client)

    assert item["allowedActions"] == expected_actions


async def test_moderator_cannot_dismiss_a_report_of_own_content(
    session, band_owner, band_client, report
):
    band_owner.roles = [*band_owner.roles, "moderator"]
    await session.commit()

    assert get_refusal(await post_dismissal(band_client, report)) == (404, "not_found")


async def test_report_list_has_a_constant_query_count(
    app, session, user_client, moderator_client, band_owner, report
):
    with record_statements(app.state.database) as expected_statements:
        await list_reports(moderator_client)
    await post_report(user_client, "band", (await create_band(session, band_owner)).id)
    await post_report(user_client, "venue", (await create_venue(session, band_owner)).id)

    with record_statements(app.state.database) as statements:
        await list_reports(moderator_client)

    assert len(statements) == len(expected_statements)
