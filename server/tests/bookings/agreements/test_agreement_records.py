from datetime import timedelta

import pytest
from sqlalchemy import select

from earshot.bookings.agreements.ending import complete_ended_agreements
from earshot.bookings.negotiation_models import Agreement
from earshot.core.clock import get_current_time
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.clients import list_items_by_page
from tests.support.negotiations import create_negotiation


async def list_slot_ids(client, **params):
    agreements = await list_items_by_page(client, "/agreements", page_size=1, **params)
    return [agreement["slotId"] for agreement in agreements]


async def test_list_has_current_agreements_ascending_then_others_descending(app, session):
    band = await create_band(session, await create_user(session))
    bookings = {
        days: await create_negotiation(
            app, session, band=band, starts_at=get_current_time() + timedelta(days=days)
        )
        for days in (5, 6, 7, 8)
    }
    for days in (5, 7):
        await bookings[days].band_actor.post_action("withdraw")

    slot_ids = await list_slot_ids(bookings[5].band_actor.client)

    assert slot_ids == [str(bookings[days].slot.id) for days in (6, 8, 7, 5)]


@pytest.mark.parametrize("parameter_name", ["bandId", "venueId"])
async def test_list_filters_by_profile(app, session, negotiation, parameter_name):
    actor = negotiation.band_actor
    await create_negotiation(app, session, band=await create_band(session, actor.user))
    profile_id = (await actor.get_agreement())[parameter_name]

    slot_ids = await list_slot_ids(actor.client, **{parameter_name: profile_id})

    assert slot_ids == [str(negotiation.slot.id)]


async def test_detail_has_every_proposal_in_order(negotiation):
    await negotiation.band_actor.send_counter_proposal(fee="500")

    proposals = (await negotiation.venue_actor.get_agreement())["proposals"]

    assert [(item["authorParty"], item["fee"]) for item in proposals] == [
        ("venue", "400.00"),
        ("band", "500.00"),
    ]


async def test_next_venue_owner_cannot_access_agreement(signed_booking, session, create_client):
    path = f"/agreements/{(await signed_booking.band_actor.get_agreement())['id']}"
    next_owner = await create_user(session)
    signed_booking.venue.claimed_by = next_owner.id
    client = await create_client(next_owner)

    assert await list_slot_ids(client, venueId=signed_booking.venue.id) == []
    assert (await client.get(path)).status_code == 404
    assert (await client.post(f"{path}/cancel")).status_code == 404


async def test_pending_agreement_reads_as_closed_once_slot_starts(negotiation, time_machine):
    time_machine.move_to(negotiation.slot.starts_at)

    agreement = await negotiation.band_actor.get_agreement()

    assert (agreement["state"], agreement["allowedActions"]) == ("cancelled", [])


@pytest.mark.parametrize(("elapsed_hours", "expected_state"), [(3, "active"), (5, "completed")])
async def test_job_completes_agreement_after_gig_ends(
    signed_booking, session, time_machine, elapsed_hours, expected_state
):
    time_machine.move_to(signed_booking.slot.starts_at + timedelta(hours=elapsed_hours))

    await complete_ended_agreements(session)

    assert await session.scalar(select(Agreement.state)) == expected_state
