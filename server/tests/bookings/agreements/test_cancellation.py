from datetime import timedelta

import pytest
from sqlalchemy import select

from earshot.gigs.models import Gig, Plan
from earshot.notifications.models import Notification
from tests.support.accounts import create_user
from tests.support.database import save_row
from tests.support.responses import get_refusal


@pytest.fixture
def late_booking(signed_booking, time_machine):
    """A signed booking with 7 days' notice, 3 days before its start."""
    time_machine.move_to(signed_booking.slot.starts_at - timedelta(days=3))
    return signed_booking


def get_reliability_mark(profile):
    return profile["lateCancelCount"], profile["agreementCount"]


@pytest.mark.parametrize(("seconds_after_deadline", "is_late"), [(0, False), (1, True)])
async def test_cancellation_is_late_only_after_deadline(
    signed_booking, time_machine, seconds_after_deadline, is_late
):
    deadline = signed_booking.slot.starts_at - timedelta(days=7)
    time_machine.move_to(deadline + timedelta(seconds=seconds_after_deadline), tick=False)

    agreement = (await signed_booking.band_actor.cancel_agreement()).json()

    assert (agreement["state"], agreement["lateCancel"]) == ("cancelled", is_late)


async def test_notice_day_is_24_hours_across_clock_change(negotiation):
    # Chicago's clocks go forward on 2090-03-12.
    response = await negotiation.band_actor.send_counter_proposal(dateLocal="2090-03-15T21:00:00")

    assert response.json()["cancelDeadlineLocal"] == "2090-03-08T20:00:00"


async def test_late_cancellation_by_band_marks_band_only(late_booking):
    agreement = (await late_booking.band_actor.cancel_agreement()).json()

    assert get_reliability_mark(agreement["band"]) == (1, 1)
    assert get_reliability_mark(agreement["venue"]) == (0, 1)


async def test_late_cancellation_by_venue_marks_venue_only(late_booking):
    agreement = (await late_booking.venue_actor.cancel_agreement()).json()

    assert get_reliability_mark(agreement["band"]) == (0, 1)
    assert get_reliability_mark(agreement["venue"]) == (1, 1)


async def test_on_time_cancellation_leaves_no_mark(signed_booking):
    agreement = (await signed_booking.band_actor.cancel_agreement()).json()

    assert get_reliability_mark(agreement["band"]) == (0, 1)


async def test_next_venue_owner_inherits_no_mark(late_booking, session):
    late_booking.venue.claimed_by = (await create_user(session)).id
    await session.commit()

    agreement = (await late_booking.venue_actor.cancel_agreement()).json()

    assert agreement["venue"]["lateCancelCount"] == 0


async def test_cancellation_cancels_gig_and_withdraws_slot(signed_booking, client):
    agreement = (await signed_booking.band_actor.cancel_agreement()).json()

    assert (await client.get(f"/gigs/{agreement['gigId']}")).json()["state"] == "cancelled"
    assert (await signed_booking.venue_actor.get_application())["slot"]["state"] == "withdrawn"


async def test_other_party_sees_who_cancelled_and_why(signed_booking):
    await signed_booking.band_actor.cancel_agreement({"reason": " Our drummer is ill. "})

    agreement = await signed_booking.venue_actor.get_agreement()

    assert agreement["cancelledByParty"] == "band"
    assert agreement["cancelReason"] == "Our drummer is ill."


async def test_cancellation_notifies_other_party(signed_booking):
    await signed_booking.band_actor.cancel_agreement()

    [notification] = await signed_booking.venue_actor.list_notifications("agreement_cancelled")
    assert notification["title"] == "Paper Lanterns cancelled"


async def test_cancellation_notifies_users_who_planned_gig(signed_booking, session):
    fan = await create_user(session)
    await save_row(session, Plan(user_id=fan.id, gig_id=await session.scalar(select(Gig.id))))

    await signed_booking.band_actor.cancel_agreement()

    types = await session.scalars(select(Notification.type).where(Notification.user_id == fan.id))
    assert types.all() == ["gig_cancelled"]


async def test_repeated_cancellation_changes_nothing(late_booking):
    await late_booking.band_actor.cancel_agreement()
    expected_agreement = await late_booking.venue_actor.get_agreement()

    assert (await late_booking.venue_actor.cancel_agreement()).json() == expected_agreement


async def test_pending_agreement_cannot_be_cancelled(negotiation):
    response = await negotiation.band_actor.cancel_agreement()

    assert get_refusal(response) == (409, "agreement_not_active")


async def test_ended_gig_cannot_be_cancelled_before_completion_job(signed_booking, time_machine):
    time_machine.move_to(signed_booking.slot.starts_at + timedelta(hours=4, seconds=1))

    response = await signed_booking.band_actor.cancel_agreement()

    assert get_refusal(response) == (409, "agreement_completed")


async def test_only_venue_is_offered_reopen_after_cancellation(signed_booking):
    await signed_booking.band_actor.cancel_agreement()

    assert "reopen" in (await signed_booking.venue_actor.get_agreement())["allowedActions"]
    assert "reopen" not in (await signed_booking.band_actor.get_agreement())["allowedActions"]


async def test_null_reason_means_no_reason(signed_booking):
    response = await signed_booking.band_actor.cancel_agreement({"reason": None})

    assert response.json()["cancelReason"] == ""
