from decimal import Decimal
from functools import partial

import pytest

from earshot.bookings.applications.schemas import ApplicationCreate
from earshot.bookings.applications.service import create_application
from earshot.bookings.slots.schemas import SlotUpdate
from earshot.bookings.slots.service import update_slot, withdraw_unfilled_slot
from tests.support.races import run_race


@pytest.fixture
def actions_by_name(slot, band, band_owner, venue_owner):
    request = ApplicationCreate(slot_id=slot.id, band_id=band.id, asking_fee=Decimal(400))
    slot_arguments = {"slot_id": slot.id, "publisher": venue_owner}
    return {
        "apply": partial(create_application, user=band_owner, request=request),
        "change_fee": partial(update_slot, **slot_arguments, update=SlotUpdate(fee_offered=1)),
        "withdraw": partial(withdraw_unfilled_slot, **slot_arguments),
    }


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_code"),
    [
        ("apply", "apply", "already_applied"),
        ("apply", "change_fee", "slot_terms_frozen"),
        ("withdraw", "apply", "slot_closed"),
    ],
)
async def test_second_of_two_overlapping_actions_is_refused(
    database, actions_by_name, first_action, second_action, expected_code
):
    assert (
        await run_race(database, actions_by_name[first_action], actions_by_name[second_action])
        == expected_code
    )
