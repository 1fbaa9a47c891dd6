"""The relations between slot, application, agreement and gig that hold after every commit."""

from datetime import timedelta
from itertools import pairwise

from sqlalchemy import select, union_all

from earshot.bands.models import Band
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import Agreement, Message, Proposal, Signature
from earshot.bookings.negotiations.proposals import get_latest_proposal
from earshot.gigs.models import Gig
from earshot.venues.models import Venue

ANY_SLOT_STATE = {"open", "negotiating", "filled", "withdrawn", "expired"}

# Maps each valid (application, agreement, gig) state combination to its valid slot states.
VALID_STATES = {
    ("sent", None, None): {"open", "negotiating"},
    ("shortlisted", None, None): {"open", "negotiating"},
    ("negotiating", "pending_signatures", None): {"negotiating"},
    ("rejected", None, None): ANY_SLOT_STATE,
    ("rejected", "cancelled", None): ANY_SLOT_STATE,
    ("withdrawn", None, None): ANY_SLOT_STATE,
    ("withdrawn", "cancelled", None): ANY_SLOT_STATE,
    ("accepted", "active", "scheduled"): {"filled"},
    ("accepted", "completed", "done"): {"filled"},
    ("accepted", "cancelled", "cancelled"): {"withdrawn"},
}


async def assert_consistent_bookings(session, band_ids):
    """Check the applications of `band_ids`, which must be the only applicants at their venues."""
    result = await session.execute(
        select(Application, Slot, Band, Venue, Agreement, Gig)
        .select_from(Application)
        .join(Application.slot)
        .join(Application.band)
        .join(Slot.venue)
        .outerjoin(Agreement, Agreement.application_id == Application.id)
        .outerjoin(Gig, Gig.agreement_id == Agreement.id)
        .where(Band.id.in_(band_ids))
        .order_by(Band.id, Slot.starts_at)
    )
    rows = result.all()
    for row in rows:
        _assert_valid_states(row)
        _assert_slot_matches_applications(row.Slot, rows)
        _assert_reliability_mark(row.Band, row.Band.owner_id, rows)
        _assert_reliability_mark(row.Venue, row.Venue.claimed_by, rows)
        if row.Agreement:
            await _assert_terms_match_latest_proposal(session, row)
            await _assert_gapless_sequence(session, row.Application)
    _assert_no_double_booking(rows)


def _assert_valid_states(row):
    states = tuple(item and item.state for item in (row.Application, row.Agreement, row.Gig))
    assert row.Slot.state in VALID_STATES[states]


def _assert_slot_matches_applications(slot, rows):
    states = [row.Application.state for row in rows if row.Slot is slot]
    assert (slot.state == "negotiating") == ("negotiating" in states)
    assert states.count("accepted") in ({1} if slot.state == "filled" else {0, 1})


def _assert_reliability_mark(profile, owner_id, rows):
    agreements = [row.Agreement for row in rows if row.Gig and profile in (row.Band, row.Venue)]
    late_count = sum(item.late_cancel and item.cancelled_by == owner_id for item in agreements)
    assert (profile.late_cancel_count, profile.agreement_count) == (late_count, len(agreements))


async def _assert_terms_match_latest_proposal(session, row):
    agreement = row.Agreement
    proposal = await get_latest_proposal(session, agreement.application_id)
    signatures = await session.scalars(select(Signature).filter_by(proposal_id=proposal.id))
    signature_times = {signature.party: signature.signed_at for signature in signatures}

    assert (agreement.starts_at, agreement.fee) == (proposal.date, proposal.fee)
    assert agreement.cancel_notice_days == proposal.cancel_notice_days
    assert agreement.band_signed_at == signature_times.get("band")
    assert agreement.venue_signed_at == signature_times.get("venue")
    assert (row.Gig is not None) == (len(signature_times) == 2)
    if row.Gig:
        assert row.Gig.starts_at == row.Slot.starts_at == proposal.date


async def _assert_gapless_sequence(session, application):
    statements = [
        select(model.sequence_number).filter_by(application_id=application.id)
        for model in (Message, Proposal, Signature)
    ]
    sequence_numbers = sorted(await session.scalars(union_all(*statements)))
    assert sequence_numbers == list(range(1, application.last_sequence_number + 1))


def _assert_no_double_booking(rows):
    active_rows = [row for row in rows if row.Agreement and row.Agreement.state == "active"]
    for earlier, later in pairwise(active_rows):
        ends_at = earlier.Slot.starts_at + timedelta(minutes=earlier.Slot.duration_minutes)
        assert earlier.Band is not later.Band or ends_at <= later.Slot.starts_at
