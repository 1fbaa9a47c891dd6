"""Overlaps the deletion or suspension of an account with another user's action."""

import asyncio
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select

from earshot.accounts.models import User
from earshot.bookings.account_locking import lock_accounts
from earshot.bookings.agreements.signing import sign_agreement
from earshot.gigs.models import Gig
from earshot.moderation.models import ReportReason
from earshot.moderation.reports.schemas import ReportCreate
from earshot.moderation.reports.submission import submit_report
from earshot.moderation.suspensions.service import suspend_user
from earshot.privacy.deletion import delete_account
from tests.support.accounts import create_user
from tests.support.factories import create_band
from tests.support.negotiations import create_negotiation, create_signed_booking
from tests.support.races import run_race


@pytest.fixture
async def booking(app, session):
    return await create_negotiation(app, session)


@pytest.fixture
async def sign_as_venue(booking):
    """The action that adds the second signature."""
    agreement = (await booking.band_actor.sign_agreement()).json()
    return partial(
        sign_agreement,
        agreement_id=UUID(agreement["id"]),
        user_id=booking.venue_actor.user.id,
        proposal_id=UUID(agreement["proposals"][-1]["id"]),
    )


@pytest.fixture
def delete_band_owner(app, booking):
    async def run_deletion(session):
        user = await session.get_one(User, booking.band.owner_id)
        await delete_account(session, app.state.file_storage, user)

    return run_deletion


@pytest.fixture
def suspend_band_owner(booking):
    async def run_suspension(session):
        await lock_accounts(session, [booking.band.owner_id])
        await suspend_user(session, booking.band.owner_id, ReportReason.SPAM)

    return run_suspension


async def list_gig_states(session):
    return (await session.scalars(select(Gig.state))).all()


async def test_signature_during_deletion_is_refused(
    database, session, delete_band_owner, sign_as_venue
):
    refusal_code = await run_race(database, delete_band_owner, sign_as_venue)

    assert (refusal_code, await list_gig_states(session)) == ("application_closed", [])


async def test_deletion_during_signature_cancels_the_new_gig(
    database, session, delete_band_owner, sign_as_venue
):
    await run_race(database, sign_as_venue, delete_band_owner)

    assert await list_gig_states(session) == ["cancelled"]


async def test_signature_during_suspension_is_refused(
    database, session, suspend_band_owner, sign_as_venue
):
    refusal_code = await run_race(database, suspend_band_owner, sign_as_venue)

    assert (refusal_code, await list_gig_states(session)) == ("application_closed", [])


async def test_suspension_during_signature_keeps_the_new_agreement(
    database, booking, suspend_band_owner, sign_as_venue
):
    await run_race(database, sign_as_venue, suspend_band_owner)

    application = await booking.venue_actor.get_application()
    assert (application["state"], application["agreement"]["state"]) == ("accepted", "active")


async def test_report_during_deletion_is_refused(database, session, booking, delete_band_owner):
    request = ReportCreate(target_type="band", target_id=booking.band.id, reason="spam")
    report_band = partial(submit_report, reporter=await create_user(session), request=request)

    assert await run_race(database, delete_band_owner, report_band) == "not_found"


async def test_parties_who_follow_each_other_can_be_deleted_in_parallel(app, session):
    booking = await create_signed_booking(app, session)
    band_client, venue_client = booking.band_actor.client, booking.venue_actor.client
    house_band = await create_band(session, booking.venue_actor.user)
    await band_client.post("/follows", json={"bandId": str(house_band.id)})
    await venue_client.post("/follows", json={"bandId": str(booking.band.id)})

    responses = await asyncio.gather(band_client.delete("/me"), venue_client.delete("/me"))

    assert [response.status_code for response in responses] == [204, 204]
