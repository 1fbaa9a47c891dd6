from decimal import Decimal

import pytest

from earshot.accounts.models import User
from earshot.bookings.applications.schemas import ApplicationCreate
from earshot.bookings.applications.service import create_application
from earshot.bookings.locking import lock_published_slot
from earshot.bookings.slots.schemas import SlotUpdate
from earshot.bookings.slots.service import update_slot, withdraw_unfilled_slot
from tests.support.races import run_race


@pytest.fixture
def actions(slot, band):
    async def lock_slot(session):
        return await lock_published_slot(
            session, slot.id, await session.get(User, slot.publisher_id)
        )

    async def apply_for_slot(session):
        request = ApplicationCreate(slot_id=slot.id, band_id=band.id, asking_fee=Decimal(400))
        await create_application(session, await session.get(User, band.owner_id), request)

    async def change_fee(session):
        await update_slot(session, await lock_slot(session), SlotUpdate(fee_offered=Decimal(1)))

    async def withdraw_slot(session):
        await withdraw_unfilled_slot(session, await lock_slot(session))

    return {"apply": apply_for_slot, "change_fee": change_fee, "withdraw": withdraw_slot}


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_code"),
    [
        ("apply", "apply", "already_applied"),
        ("apply", "change_fee", "slot_terms_frozen"),
        ("withdraw", "apply", "slot_closed"),
    ],
)
async def test_second_of_two_overlapping_actions_is_refused(
    database, actions, first_action, second_action, expected_code
):
    assert await run_race(database, actions[first_action], actions[second_action]) == expected_code
