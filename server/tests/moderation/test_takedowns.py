from datetime import timedelta

from earshot.core.clock import get_current_time
from earshot.venues.models import ClaimState
from tests.support.accounts import create_user
from tests.support.gigs import create_gig, create_planner
from tests.support.media_files import build_wav, list_stored_files
from tests.support.notifications import list_notification_types, list_notifications
from tests.support.venues import create_claim, create_venue


async def test_removed_gig_is_absent(session, client, apply_actions, band):
    gig = await create_gig(session, band)

    await apply_actions("gig", gig.id, "take_down")

    assert (await client.get(f"/gigs/{gig.id}")).status_code == 404


async def test_gig_takedown_notifies_planners(session, user_client, apply_actions, band):
    gig = await create_gig(session, band)
    await user_client.post("/plans", json={"gigId": str(gig.id)})

    await apply_actions("gig", gig.id, "take_down")

    [notification] = (await user_client.get("/notifications")).json()["items"]
    assert notification["type"] == "gig_cancelled"


async def test_takedown_of_a_past_gig_notifies_no_planner(session, apply_actions, band):
    gig = await create_gig(session, band, starts_at=get_current_time() - timedelta(days=1))
    planner = await create_planner(session, gig)

    await apply_actions("gig", gig.id, "take_down")

    assert await list_notification_types(session, planner.id) == []


async def test_takedown_of_a_booked_gig_keeps_the_agreement(apply_actions, signed_booking):
    await apply_actions(
        "gig", (await signed_booking.band_actor.get_agreement())["gigId"], "take_down"
    )

    assert (await signed_booking.band_actor.get_agreement())["state"] == "active"
    assert len(await signed_booking.venue_actor.list_notifications("content_removed")) == 1


async def test_removed_band_is_absent(client, apply_actions, band):
    await apply_actions("band", band.id, "take_down")

    assert (await client.get(f"/bands/{band.id}")).status_code == 404


async def test_takedown_tells_the_author_what_was_removed(session, apply_actions, band):
    await apply_actions("band", band.id, "take_down")

    [notification] = await list_notifications(session, band.owner_id)
    assert notification.body == "Paper Lanterns was taken down after a report."


async def test_band_takedown_cancels_its_agreements(apply_actions, signed_booking):
    await apply_actions("band", signed_booking.band.id, "take_down")

    agreement = await signed_booking.venue_actor.get_agreement()
    assert (agreement["state"], agreement["cancelledByParty"]) == ("cancelled", "band")


async def test_band_takedown_withdraws_its_applications(apply_actions, negotiation):
    await apply_actions("band", negotiation.band.id, "take_down")

    assert (await negotiation.venue_actor.get_application())["state"] == "withdrawn"


async def test_track_takedown_deletes_its_file(settings, band_client, apply_actions, band):
    response = await band_client.post(
        f"/bands/{band.id}/tracks",
        data={"title": "Blue Hour", "style": "indie"},
        files={"audio": ("track.wav", build_wav())},
    )

    await apply_actions("track", response.json()["id"], "take_down")

    assert list_stored_files(settings) == []


async def test_message_takedown_empties_the_message(apply_actions, negotiation):
    reporter = negotiation.venue_actor
    message = await negotiation.band_actor.send_message("Abuse")

    await apply_actions("message", message.id, "take_down", reporter_client=reporter.client)

    assert [item["body"] for item in (await reporter.get_page("messages"))["items"]] == [""]


async def test_venue_that_nobody_manages_can_be_removed(session, client, apply_actions, band_owner):
    venue = await create_venue(session, band_owner, created_by=None)

    await apply_actions("venue", venue.id, "take_down")

    assert (await client.get(f"/venues/{venue.id}")).status_code == 404


async def test_venue_takedown_with_every_action_cancels_its_agreements(
    apply_actions, signed_booking
):
    await apply_actions(
        "venue", signed_booking.venue.id, "take_down", "revoke_verification", "suspend"
    )

    agreement = await signed_booking.band_actor.get_agreement()
    assert (agreement["state"], agreement["cancelledByParty"]) == ("cancelled", "venue")


async def test_venue_takedown_notifies_bands_that_listed_a_gig_there(session, apply_actions, band):
    venue = await create_venue(session, await create_user(session))
    await create_gig(session, band, venue_id=venue.id)

    await apply_actions("venue", venue.id, "take_down")

    assert await list_notification_types(session, band.owner_id) == ["content_removed"]


async def test_venue_takedown_rejects_pending_claims(session, apply_actions, band_owner):
    venue = await create_venue(session, band_owner)
    claim = await create_claim(session, venue, await create_user(session))

    await apply_actions("venue", venue.id, "take_down")

    await session.refresh(claim)
    assert claim.state == ClaimState.REJECTED


async def test_revocation_withdraws_open_slots(apply_actions, negotiation):
    await apply_actions("venue", negotiation.venue.id, "revoke_verification")

    assert (await negotiation.band_actor.get_application())["closureReason"] == "slot_withdrawn"


async def test_revoked_owner_can_only_claim_again(apply_actions, negotiation):
    await apply_actions("venue", negotiation.venue.id, "revoke_verification")

    response = await negotiation.venue_actor.client.get(f"/me/venues/{negotiation.venue.id}")
    assert response.json()["allowedActions"] == ["claim"]


async def test_date_at_a_removed_venue_cannot_be_reopened(apply_actions, signed_booking):
    await apply_actions("venue", signed_booking.venue.id, "take_down")

    assert "reopen" not in (await signed_booking.venue_actor.get_agreement())["allowedActions"]
