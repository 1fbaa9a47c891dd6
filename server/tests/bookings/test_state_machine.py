import asyncio
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)
from hypothesis.strategies import sampled_from

from earshot.bookings.agreements.ending import complete_ended_agreements
from earshot.bookings.models import Slot
from earshot.bookings.negotiations.errors import NegotiationClosedError
from earshot.bookings.slots.expiry import expire_slots
from earshot.core.clock import get_current_time
from earshot.core.local_time import convert_to_local_time
from earshot.gigs.lifecycle import complete_ended_gigs
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.booking_invariants import assert_consistent_bookings
from tests.support.bookings import create_slot
from tests.support.negotiations import create_booking
from tests.support.venues import create_verified_venue

INITIAL_TIME = datetime(2030, 5, 1, tzinfo=UTC)
# Earlier than the expiry of the tokens that are issued at INITIAL_TIME.
MAX_TIME = INITIAL_TIME + timedelta(days=20)
# The first two overlap.
START_TIMES = [INITIAL_TIME + timedelta(hours=hours) for hours in (100, 101, 250)]

actor_names = sampled_from(["band_actor", "venue_actor"])


class BookingMachine(RuleBasedStateMachine):
    """Two bands apply to three slots at two venues. A rule may be refused, but must not crash."""

    bookings = Bundle("bookings")

    def __init__(self, event_loop, app, session, clock):
        super().__init__()
        self.event_loop, self.app, self.session, self.clock = event_loop, app, session, clock
        clock.move_to(INITIAL_TIME, tick=False)
        self.bands = [self.create_profile(create_band) for _ in range(2)]
        self.reopened_slot_ids = set()

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def run_request(self, coroutine):
        response = self.run_coroutine(coroutine)
        assert response.status_code in (200, 201, 409, 422), response.text
        return response

    def create_profile(self, create_row):
        owner = self.run_coroutine(create_user(self.session))
        return self.run_coroutine(create_row(self.session, owner))

    def apply_to_slot(self, slot):
        return [
            self.run_coroutine(create_booking(self.app, self.session, slot=slot, band=band))
            for band in self.bands
        ]

    def open_negotiation(self, booking):
        """Return whether `booking` has an agreement afterwards, in any state."""
        self.run_request(booking.venue_actor.post_action("negotiate"))
        return self.run_coroutine(booking.venue_actor.get_application())["agreement"] is not None

    @initialize(target=bookings)
    def publish_slots(self):
        venues = [self.create_profile(create_verified_venue) for _ in range(2)]
        slots = [
            self.run_coroutine(create_slot(self.session, venues[index % 2], starts_at=starts_at))
            for index, starts_at in enumerate(START_TIMES)
        ]
        return multiple(*(booking for slot in slots for booking in self.apply_to_slot(slot)))

    @rule(booking=bookings, action=sampled_from(["shortlist", "negotiate", "reject", "withdraw"]))
    def decide_application(self, booking, action):
        actor = booking.band_actor if action == "withdraw" else booking.venue_actor
        self.run_request(actor.post_action(action))

    @rule(
        booking=bookings,
        actor_name=actor_names,
        date=sampled_from(START_TIMES),
        terms=sampled_from([{"fee": "0"}, {"fee": "275.50"}, {"cancelNoticeDays": 2}]),
    )
    def send_counter_proposal(self, booking, actor_name, date, terms):
        actor = getattr(booking, actor_name)
        date_local = convert_to_local_time(date, booking.slot.time_zone).isoformat()
        if self.open_negotiation(booking):
            self.run_request(actor.send_counter_proposal(dateLocal=date_local, **terms))

    @rule(booking=bookings, actor_name=actor_names)
    def send_message(self, booking, actor_name):
        with suppress(NegotiationClosedError):
            self.run_coroutine(getattr(booking, actor_name).send_message("ok"))

    @rule(booking=bookings, actor_name=actor_names)
    def sign_by_one_party(self, booking, actor_name):
        if self.open_negotiation(booking):
            self.run_request(getattr(booking, actor_name).sign_agreement())

    @rule(target=bookings, booking=bookings)
    def sign_by_both_parties(self, booking):
        """Returns `booking` to the bundle, so that later rules draw it more often."""
        if self.open_negotiation(booking):
            self.run_request(booking.sign_by_both_parties())
        return booking

    @rule(booking=bookings, actor_name=actor_names)
    def cancel_agreement(self, booking, actor_name):
        if self.open_negotiation(booking):
            self.run_request(getattr(booking, actor_name).cancel_agreement())

    @rule(booking=bookings)
    def withdraw_slot(self, booking):
        self.run_request(booking.venue_actor.client.post(f"/slots/{booking.slot.id}/withdraw"))

    @rule(target=bookings, booking=bookings)
    def reopen_slot(self, booking):
        path = f"/slots/{booking.slot.id}/reopen"
        response = self.run_request(booking.venue_actor.client.post(path))
        if response.is_error or booking.slot.id in self.reopened_slot_ids:
            return multiple()
        self.reopened_slot_ids.add(booking.slot.id)
        slot = self.run_coroutine(self.session.get_one(Slot, UUID(response.json()["id"])))
        return multiple(*self.apply_to_slot(slot))

    @rule(hours=sampled_from([50, 60]))
    def advance_time(self, hours):
        self.clock.move_to(min(get_current_time() + timedelta(hours=hours), MAX_TIME))

    @rule()
    def run_jobs(self):
        self.run_in_transaction(expire_slots, complete_ended_agreements, complete_ended_gigs)

    @invariant()
    def check_consistency(self):
        band_ids = [band.id for band in self.bands]
        self.run_in_transaction(lambda session: assert_consistent_bookings(session, band_ids))

    def run_in_transaction(self, *operations):
        async def run_operations():
            async with self.app.state.database.begin_transaction() as session:
                for operation in operations:
                    await operation(session)

        self.run_coroutine(run_operations())


async def test_booking_actions_keep_states_consistent(app, session, time_machine):
    event_loop = asyncio.get_running_loop()

    @seed(1)
    def create_machine():
        return BookingMachine(event_loop, app, session, time_machine)

    # Hypothesis is synchronous, so it runs in a thread and submits its steps to this event loop.
    await asyncio.to_thread(
        run_state_machine_as_test,
        create_machine,
        settings=settings(
            max_examples=12, stateful_step_count=30, suppress_health_check=[HealthCheck.too_slow]
        ),
    )
