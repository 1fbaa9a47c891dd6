from datetime import datetime

import pytest

from earshot.bookings.negotiations import proposals
from earshot.core.clock import get_current_time
from tests.support.moderation import create_block
from tests.support.negotiations import create_booking
from tests.support.responses import get_refusal


async def test_first_proposal_has_slot_date_slot_notice_and_asking_fee(negotiation):
    proposal = (await negotiation.band_actor.get_application())["latestProposal"]

    assert datetime.fromisoformat(proposal["date"]) == negotiation.slot.starts_at
    assert (proposal["version"], proposal["fee"], proposal["cancelNoticeDays"]) == (1, "400.00", 7)


async def test_opening_returns_negotiating_application_with_pending_agreement(app, session):
    booking = await create_booking(app, session)

    application = (await booking.venue_actor.post_action("negotiate")).json()

    assert application["state"] == application["slot"]["state"] == "negotiating"
    assert application["agreement"]["state"] == "pending_signatures"


async def test_opening_twice_creates_one_proposal(negotiation):
    response = await negotiation.venue_actor.post_action("negotiate")

    assert response.status_code == 200
    assert len((await negotiation.venue_actor.get_agreement())["proposals"]) == 1


async def test_band_cannot_open_negotiation(app, session):
    booking = await create_booking(app, session)

    assert get_refusal(await booking.band_actor.post_action("negotiate")) == (403, "forbidden")


async def test_withdrawn_application_cannot_be_opened(app, session):
    booking = await create_booking(app, session)
    await booking.band_actor.post_action("withdraw")

    response = await booking.venue_actor.post_action("negotiate")

    assert get_refusal(response) == (409, "application_closed")


async def test_counter_proposal_replaces_agreement_terms(negotiation):
    response = await negotiation.band_actor.send_counter_proposal(fee="475.5", cancelNoticeDays=14)

    agreement = await negotiation.venue_actor.get_agreement()
    assert response.status_code == 201
    assert (agreement["fee"], agreement["cancelNoticeDays"]) == ("475.50", 14)


async def test_counter_proposal_clears_signatures(negotiation):
    await negotiation.venue_actor.sign_agreement()

    await negotiation.band_actor.send_counter_proposal(fee="500")

    assert (await negotiation.venue_actor.get_agreement())["venueSignedAt"] is None


async def test_counter_proposal_with_unchanged_terms_is_refused(negotiation):
    response = await negotiation.band_actor.send_counter_proposal()

    assert get_refusal(response) == (409, "unchanged_terms")


async def test_proposed_date_is_wall_clock_time_at_venue(negotiation):
    response = await negotiation.band_actor.send_counter_proposal(dateLocal="2090-07-17T21:00:00")

    assert response.json()["date"] == "2090-07-18T02:00:00Z"


async def test_counter_proposal_notifies_other_party_with_fee(negotiation):
    await negotiation.band_actor.send_counter_proposal(fee="475")

    [notification] = await negotiation.venue_actor.list_notifications("proposal")
    assert notification["title"] == "Paper Lanterns proposed new terms"
    assert notification["body"].startswith("$475")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("dateLocal", "2020-01-01T21:00:00"), ("cancelNoticeDays", 1), ("fee", "-40")],
)
async def test_invalid_term_is_refused_by_field(negotiation, field_name, value):
    response = await negotiation.band_actor.send_counter_proposal(**{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


async def test_counter_proposal_needs_opened_negotiation(app, session):
    booking = await create_booking(app, session)
    terms = {"dateLocal": "2090-07-17T21:00:00", "fee": "500", "cancelNoticeDays": 7}

    response = await booking.band_actor.client.post(
        "/proposals", json={"applicationId": str(booking.application.id), **terms}
    )

    assert get_refusal(response) == (409, "negotiation_closed")


async def test_signed_terms_cannot_be_countered(signed_booking):
    response = await signed_booking.band_actor.send_counter_proposal(fee="900")

    assert get_refusal(response) == (409, "slot_filled")


async def test_block_stops_counter_proposals(negotiation, session):
    await create_block(session, negotiation.venue.claimed_by, negotiation.band)

    response = await negotiation.band_actor.send_counter_proposal(fee="900")

    assert get_refusal(response) == (403, "party_unavailable")


async def test_removed_band_cannot_negotiate(negotiation, session):
    negotiation.band.removed_at = get_current_time()
    await session.commit()

    response = await negotiation.band_actor.send_counter_proposal(fee="900")

    assert get_refusal(response) == (403, "party_unavailable")


async def test_proposal_count_is_limited(negotiation, monkeypatch):
    monkeypatch.setattr(proposals, "MAX_PROPOSAL_COUNT", 2)
    await negotiation.band_actor.send_counter_proposal(fee="500")

    response = await negotiation.band_actor.send_counter_proposal(fee="600")

    assert get_refusal(response) == (409, "proposal_limit_reached")
