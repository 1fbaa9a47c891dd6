from datetime import timedelta

import pytest

from earshot.accounts.models import UserState
from earshot.bookings.agreements.ending import complete_ended_agreements
from earshot.core.local_time import convert_to_local_time
from tests.support.negotiations import create_negotiation, create_signed_booking
from tests.support.responses import get_refusal


async def get_gig(client, booking):
    agreement = await booking.band_actor.get_agreement()
    return (await client.get(f"/gigs/{agreement['gigId']}")).json()


async def test_first_signature_leaves_agreement_pending(negotiation):
    agreement = (await negotiation.venue_actor.sign_agreement()).json()

    assert (agreement["state"], agreement["gigId"]) == ("pending_signatures", None)
    assert agreement["allowedActions"] == ["message", "counter"]


async def test_first_signature_notifies_other_party(negotiation):
    await negotiation.venue_actor.sign_agreement()

    [notification] = await negotiation.band_actor.list_notifications("signature")
    assert notification["title"] == "The Copper Heron signed"


async def test_second_signature_activates_agreement_and_fills_slot(signed_booking):
    application = await signed_booking.venue_actor.get_application()

    assert application["agreement"]["state"] == "active"
    assert (application["state"], application["slot"]["state"]) == ("accepted", "filled")


async def test_activation_notifies_both_parties(signed_booking):
    for actor in (signed_booking.band_actor, signed_booking.venue_actor):
        assert len(await actor.list_notifications("agreement_active")) == 1


async def test_gig_takes_shared_style_and_price_note(app, session, client):
    booking = await create_signed_booking(app, session, styles=["jazz", "rock"], price_note="$12")

    gig = await get_gig(client, booking)

    assert (gig["style"], gig["priceNote"], gig["source"]) == ("rock", "$12", "agreement")


async def test_gig_takes_band_style_when_none_is_shared(app, session, client):
    booking = await create_signed_booking(app, session, styles=["jazz"])

    assert (await get_gig(client, booking))["style"] == "indie"


async def test_signing_moves_slot_and_gig_to_proposed_date(negotiation, client):
    date_local = "2090-07-17T21:00:00"
    await negotiation.band_actor.send_counter_proposal(dateLocal=date_local)

    await negotiation.sign_by_both_parties()

    assert (await negotiation.venue_actor.get_application())["slot"]["startsAtLocal"] == date_local
    assert (await get_gig(client, negotiation))["startsAtLocal"] == date_local


async def test_signing_closes_other_negotiations_as_not_signed(app, session, negotiation):
    other_negotiation = await create_negotiation(app, session, slot=negotiation.slot)

    await negotiation.sign_by_both_parties()

    application = await other_negotiation.band_actor.get_application()
    agreement = application["agreement"]
    assert application["state"] == "rejected"
    assert (agreement["state"], agreement["cancelledBy"]) == ("cancelled", None)


async def test_replaced_proposal_cannot_be_signed(negotiation):
    [first_proposal] = (await negotiation.band_actor.get_agreement())["proposals"]
    await negotiation.venue_actor.send_counter_proposal(fee="100")

    response = await negotiation.band_actor.sign_agreement(first_proposal["id"])

    assert get_refusal(response) == (409, "stale_proposal")


async def test_repeated_first_signature_changes_nothing(negotiation):
    expected_agreement = (await negotiation.band_actor.sign_agreement()).json()

    assert (await negotiation.band_actor.sign_agreement()).json() == expected_agreement


async def test_signing_active_agreement_changes_nothing(signed_booking):
    expected_agreement = await signed_booking.band_actor.get_agreement()

    assert (await signed_booking.band_actor.sign_agreement()).json() == expected_agreement


@pytest.mark.parametrize(
    ("offset_minutes", "expected_result"),
    [
        (-90, (200, None)),
        (-89, (409, "band_double_booked")),
        (89, (409, "band_double_booked")),
        (90, (200, None)),
    ],
)
async def test_band_agreements_cannot_overlap(
    app, session, signed_booking, offset_minutes, expected_result
):
    starts_at = signed_booking.slot.starts_at + timedelta(minutes=offset_minutes)
    booking = await create_negotiation(app, session, band=signed_booking.band, starts_at=starts_at)

    assert get_refusal(await booking.sign_by_both_parties()) == expected_result


async def test_second_signature_rechecks_venue_verification(negotiation, session):
    await negotiation.venue_actor.sign_agreement()
    negotiation.venue.verified = False
    await session.commit()

    assert get_refusal(await negotiation.band_actor.sign_agreement()) == (403, "venue_not_verified")


async def test_second_signature_rechecks_other_account(negotiation, session):
    await negotiation.venue_actor.sign_agreement()
    negotiation.venue_actor.user.state = UserState.SUSPENDED
    await session.commit()

    assert get_refusal(await negotiation.band_actor.sign_agreement()) == (403, "party_unavailable")


async def test_started_slot_cannot_be_signed_before_expiry_job(negotiation, time_machine):
    time_machine.move_to(negotiation.slot.starts_at)

    assert get_refusal(await negotiation.band_actor.sign_agreement()) == (409, "slot_closed")


async def test_proposal_with_past_date_cannot_be_signed(negotiation, time_machine):
    date = negotiation.slot.starts_at - timedelta(days=5)
    date_local = convert_to_local_time(date, negotiation.slot.time_zone)
    await negotiation.venue_actor.send_counter_proposal(dateLocal=date_local.isoformat())
    time_machine.move_to(date)

    response = await negotiation.band_actor.sign_agreement()

    assert get_refusal(response) == (409, "proposal_date_passed")


async def test_long_agreement_still_overlaps_after_completion_job(app, session, time_machine):
    first = await create_signed_booking(app, session, duration_minutes=720)
    starts_at = first.slot.starts_at + timedelta(hours=8)
    second = await create_negotiation(app, session, band=first.band, starts_at=starts_at)
    time_machine.move_to(starts_at - timedelta(hours=1))
    await complete_ended_agreements(session)
    await session.commit()

    assert get_refusal(await second.sign_by_both_parties()) == (409, "band_double_booked")
