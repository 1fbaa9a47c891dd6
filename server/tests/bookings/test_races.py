from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlalchemy import select

from earshot.bookings.agreements.ending import cancel_agreement
from earshot.bookings.agreements.signing import sign_agreement
from earshot.bookings.negotiation_models import Message
from earshot.bookings.negotiations.messages import send_message
from earshot.bookings.negotiations.proposals import create_counter_proposal
from earshot.bookings.negotiations.schemas import ProposalCreate
from earshot.gigs.models import Gig
from tests.support.negotiations import build_message_request, create_negotiation
from tests.support.races import run_race


async def prepare_second_signature(first_signer, second_signer):
    """Sign as `first_signer`, and return the action that signs as `second_signer`."""
    agreement = (await first_signer.sign_agreement()).json()
    return partial(
        sign_agreement,
        agreement_id=UUID(agreement["id"]),
        user_id=second_signer.user.id,
        proposal_id=UUID(agreement["proposals"][-1]["id"]),
    )


async def prepare_counter_proposal(actor):
    request = ProposalCreate.model_validate((await actor.get_application())["latestProposal"])
    request.fee = Decimal("100.00")
    return partial(create_counter_proposal, author_id=actor.user.id, request=request)


def prepare_message(actor, body):
    request = build_message_request(actor.application, body)
    return partial(send_message, sender_id=actor.user.id, request=request)


async def list_gig_parties(session):
    return (await session.execute(select(Gig.band_id, Gig.venue_id))).all()


async def list_messages(session):
    statement = select(Message.sequence_number, Message.body).order_by(Message.sequence_number)
    return (await session.execute(statement)).all()


async def test_two_bands_signing_one_slot_create_one_gig(app, database, session):
    first = await create_negotiation(app, session)
    second = await create_negotiation(app, session, slot=first.slot)

    refusal_code = await run_race(
        database,
        await prepare_second_signature(first.venue_actor, first.band_actor),
        await prepare_second_signature(second.venue_actor, second.band_actor),
    )

    assert refusal_code == "slot_filled"
    assert await list_gig_parties(session) == [(first.band.id, first.venue.id)]


async def test_one_band_signing_two_overlapping_slots_creates_one_gig(app, database, session):
    first = await create_negotiation(app, session)
    second = await create_negotiation(app, session, band=first.band, starts_at=first.slot.starts_at)

    refusal_code = await run_race(
        database,
        await prepare_second_signature(first.venue_actor, first.band_actor),
        await prepare_second_signature(second.band_actor, second.venue_actor),
    )

    assert refusal_code == "band_double_booked"
    assert await list_gig_parties(session) == [(first.band.id, first.venue.id)]


async def test_signature_during_counter_proposal_is_stale(negotiation, database, session):
    refusal_code = await run_race(
        database,
        await prepare_counter_proposal(negotiation.venue_actor),
        await prepare_second_signature(negotiation.venue_actor, negotiation.band_actor),
    )

    assert refusal_code == "stale_proposal"
    assert await list_gig_parties(session) == []


async def test_counter_proposal_during_second_signature_is_refused(negotiation, database):
    refusal_code = await run_race(
        database,
        await prepare_second_signature(negotiation.venue_actor, negotiation.band_actor),
        await prepare_counter_proposal(negotiation.venue_actor),
    )

    agreement = await negotiation.band_actor.get_agreement()
    assert refusal_code == "slot_filled"
    assert (agreement["state"], agreement["fee"]) == ("active", "400.00")


async def test_concurrent_cancellations_record_first_party(signed_booking, database):
    agreement_id = UUID((await signed_booking.band_actor.get_agreement())["id"])
    band_user_id, venue_user_id = signed_booking.application.party_ids

    await run_race(
        database,
        partial(cancel_agreement, agreement_id=agreement_id, user_id=band_user_id),
        partial(cancel_agreement, agreement_id=agreement_id, user_id=venue_user_id),
    )

    assert (await signed_booking.band_actor.get_agreement())["cancelledByParty"] == "band"


async def test_concurrent_messages_are_numbered_in_commit_order(negotiation, database, session):
    await run_race(
        database,
        prepare_message(negotiation.band_actor, "first"),
        prepare_message(negotiation.venue_actor, "second"),
    )

    assert await list_messages(session) == [(2, "first"), (3, "second")]


async def test_concurrent_resend_stores_one_message(negotiation, database, session):
    send_action = prepare_message(negotiation.band_actor, "ok")

    refusal_code = await run_race(database, send_action, send_action)

    assert refusal_code is None
    assert await list_messages(session) == [(2, "ok")]
