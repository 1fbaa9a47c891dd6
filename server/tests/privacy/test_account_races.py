"""Overlaps the deletion or suspension of an account with another user's action."""

import asyncio
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select

from earshot.accounts.models import User
from earshot.accounts.schemas import UserUpdate
from earshot.accounts.service import update_user
from earshot.bookings.account_locking import lock_accounts
from earshot.bookings.agreements.signing import sign_agreement
from earshot.gigs.models import Gig
from earshot.moderation.models import ReportReason
from earshot.moderation.reports.schemas import ReportCreate
from earshot.moderation.reports.submission import submit_report
from earshot.moderation.suspensions.service import suspend_user
from earshot.privacy.deletion import delete_account
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.races import run_race


@pytest.fixture
async def sign_as_venue(negotiation):
    """The action that adds the second signature."""
    agreement = (await negotiation.band_actor.sign_agreement()).json()
    return partial(
        sign_agreement,
        agreement_id=UUID(agreement["id"]),
        user_id=negotiation.venue_actor.user.id,
        proposal_id=UUID(agreement["proposals"][-1]["id"]),
    )


@pytest.fixture
def delete_band_owner(app, negotiation):
    async def run_deletion(session):
        user = await session.get_one(User, negotiation.band.owner_id)
        await delete_account(session, app.state.file_storage, user)

    return run_deletion


@pytest.fixture
def suspend_band_owner(negotiation):
    async def run_suspension(session):
        await lock_accounts(session, [negotiation.band.owner_id])
        await suspend_user(session, negotiation.band.owner_id, ReportReason.SPAM)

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
    database, negotiation, suspend_band_owner, sign_as_venue
):
    await run_race(database, sign_as_venue, suspend_band_owner)

    application = await negotiation.venue_actor.get_application()
    assert (application["state"], application["agreement"]["state"]) == ("accepted", "active")


async def test_report_during_deletion_is_refused(database, session, negotiation, delete_band_owner):
    request = ReportCreate(target_type="band", target_id=negotiation.band.id, reason="spam")
    report_band = partial(submit_report, reporter=await create_user(session), request=request)

    assert await run_race(database, delete_band_owner, report_band) == "not_found"


async def test_parties_who_follow_each_other_can_be_deleted_in_parallel(session, signed_booking):
    band_client, venue_client = signed_booking.band_actor.client, signed_booking.venue_actor.client
    house_band = await create_band(session, signed_booking.venue_actor.user)
    await band_client.post("/follows", json={"bandId": str(house_band.id)})
    await venue_client.post("/follows", json={"bandId": str(signed_booking.band.id)})

    responses = await asyncio.gather(band_client.delete("/me"), venue_client.delete("/me"))

    assert [response.status_code for response in responses] == [204, 204]


async def test_own_request_during_deletion_is_refused(database, band_owner, delete_band_owner):
    async def change_display_name(session):
        user = await session.get_one(User, band_owner.id)
        await update_user(session, user, UserUpdate(display_name="Ada Reyes"))

    assert await run_race(database, delete_band_owner, change_display_name) == "unauthenticated"


async def test_deletion_during_suspension_keeps_the_email(
    database, session, band_owner, suspend_band_owner, delete_band_owner
):
    expected_email = band_owner.email

    await run_race(database, suspend_band_owner, delete_band_owner)

    await session.refresh(band_owner)
    assert (band_owner.state, band_owner.email) == ("deleted", expected_email)
