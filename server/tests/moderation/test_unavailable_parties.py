"""What a signed booking allows after a moderator has acted against one of its parties."""

from datetime import timedelta

import pytest

from earshot.bookings.negotiations.errors import PartyUnavailableError

# These leave the agreement active.
SANCTIONS = [("band", "suspend"), ("venue", "suspend"), ("venue", "revoke_verification")]
TAKEDOWNS = [("band", "take_down"), ("venue", "take_down")]


@pytest.fixture
def sanction_party(apply_actions, signed_booking):
    """Return a function that applies `action` to `party`, and returns the other party's actor."""

    async def apply_sanction(party, action):
        await apply_actions(party, getattr(signed_booking, party).id, action)
        return signed_booking.venue_actor if party == "band" else signed_booking.band_actor

    return apply_sanction


@pytest.fixture
def cancel_late(signed_booking, time_machine):
    async def cancel_after_deadline(actor):
        time_machine.move_to(signed_booking.slot.starts_at - timedelta(days=3))
        return (await actor.cancel_agreement()).json()

    return cancel_after_deadline


def get_mark(agreement):
    return agreement["lateCancel"], agreement[agreement["viewerParty"]]["lateCancelCount"]


@pytest.mark.parametrize(("party", "action"), SANCTIONS + TAKEDOWNS)
async def test_agreement_offers_no_messages(sanction_party, party, action):
    other_actor = await sanction_party(party, action)

    agreement = await other_actor.get_agreement()

    assert agreement["unavailableParties"] == [party]
    assert "message" not in agreement["allowedActions"]


@pytest.mark.parametrize(("party", "action"), TAKEDOWNS)
async def test_message_to_a_removed_profile_is_refused(sanction_party, party, action):
    other_actor = await sanction_party(party, action)

    with pytest.raises(PartyUnavailableError):
        await other_actor.send_message("Hello?")


@pytest.mark.parametrize(
    ("party", "action", "is_hidden"),
    [("band", "suspend", True), ("venue", "suspend", False), ("venue", "take_down", True)],
)
async def test_summary_says_whether_the_profile_is_hidden(sanction_party, party, action, is_hidden):
    other_actor = await sanction_party(party, action)

    assert (await other_actor.get_agreement())[party]["isHidden"] == is_hidden


async def test_gig_does_not_link_to_a_suspended_band(client, sanction_party):
    venue_actor = await sanction_party("band", "suspend")

    gig_id = (await venue_actor.get_agreement())["gigId"]

    assert (await client.get(f"/gigs/{gig_id}")).json()["band"] is None


@pytest.mark.parametrize(("party", "action"), SANCTIONS)
async def test_other_party_cancels_late_with_no_mark(sanction_party, cancel_late, party, action):
    other_actor = await sanction_party(party, action)

    assert get_mark(await cancel_late(other_actor)) == (False, 0)


@pytest.mark.parametrize(("party", "action"), SANCTIONS)
async def test_other_party_is_notified(sanction_party, party, action):
    other_actor = await sanction_party(party, action)

    assert len(await other_actor.list_notifications("party_unavailable")) == 1


async def test_notice_is_waived_for_the_other_party_only(sanction_party, signed_booking):
    await sanction_party("venue", "revoke_verification")

    assert (await signed_booking.band_actor.get_agreement())["isNoticeWaived"]
    assert not (await signed_booking.venue_actor.get_agreement())["isNoticeWaived"]


async def test_cancelling_a_removed_gig_leaves_no_mark(apply_actions, signed_booking, cancel_late):
    actor = signed_booking.venue_actor
    await apply_actions("gig", (await actor.get_agreement())["gigId"], "take_down")

    assert get_mark(await cancel_late(actor)) == (False, 0)


async def test_agreement_does_not_link_to_a_removed_gig(apply_actions, signed_booking):
    actor = signed_booking.venue_actor

    await apply_actions("gig", (await actor.get_agreement())["gigId"], "take_down")

    assert (await actor.get_agreement())["gigId"] is None
    assert (await actor.get_application())["agreement"]["gigId"] is None


async def test_lifted_suspension_restores_the_notice(
    moderator_client, sanction_party, cancel_late, band_owner
):
    venue_actor = await sanction_party("band", "suspend")

    await moderator_client.delete(f"/moderation/suspensions/{band_owner.id}")

    assert get_mark(await cancel_late(venue_actor)) == (True, 1)
