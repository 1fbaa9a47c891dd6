"""Performs booking actions through the real services, so that every row is consistent."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from time_machine import Traveller

from dev.demo.dates import build_instant, build_local_time, get_local_date
from dev.demo.profiles import Profiles
from earshot.accounts.models import User
from earshot.bookings.agreements import ending, signing
from earshot.bookings.applications import service as applications
from earshot.bookings.applications.schemas import ApplicationCreate
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import Agreement, Party, Proposal
from earshot.bookings.negotiations import messages, proposals
from earshot.bookings.negotiations.read_positions import advance_read_position
from earshot.bookings.negotiations.schemas import MessageSend, ProposalCreate
from earshot.bookings.slots.schemas import SlotCreate
from earshot.bookings.slots.service import publish_slots
from earshot.core.local_time import convert_to_local_time

ACTION_INTERVAL = timedelta(minutes=13)
START_TIMES = ("21:00", "20:00", "20:30")


class BookingDriver:
    """Each action moves `clock` forward by ACTION_INTERVAL."""

    def __init__(self, session: AsyncSession, profiles: Profiles, clock: Traveller) -> None:
        self.session = session
        self.profiles = profiles
        self._clock = clock
        self._today = get_local_date()

    def move_to_day(self, day_offset: int) -> None:
        self._clock.move_to(build_instant(day_offset, today=self._today))

    async def publish_slot(
        self, venue_name: str, styles: list[str], *, day_offset: int, fee: int, note: str = ""
    ) -> Slot:
        self._clock.shift(ACTION_INTERVAL)
        venue = self.profiles.venues[venue_name]
        request = SlotCreate(
            venue_id=venue.id,
            starts_at_local=build_local_time(
                day_offset, START_TIMES[day_offset % len(START_TIMES)], self._today
            ),
            apply_by_local=build_local_time(day_offset - 8, "18:00", self._today),
            styles=styles,
            fee_offered=fee,
            cancel_notice_days=7,
            price_note="$12 at the door",
            note=note,
        )
        publisher = await self.session.get_one(User, venue.claimed_by)
        return await publish_slots(self.session, publisher, request)

    async def send_application(
        self, slot: Slot, band_name: str, *, fee: int | None = None, note: str = ""
    ) -> Application:
        self._clock.shift(ACTION_INTERVAL)
        band = self.profiles.bands[band_name]
        request = ApplicationCreate(
            slot_id=slot.id, band_id=band.id, asking_fee=fee or slot.fee_offered, note=note
        )
        owner = await self.session.get_one(User, band.owner_id)
        return await applications.create_application(self.session, owner, request)

    async def open_negotiation(
        self, slot: Slot, band_name: str, *, fee: int | None = None
    ) -> Application:
        application = await self.send_application(slot, band_name, fee=fee)
        self._clock.shift(ACTION_INTERVAL)
        return await proposals.open_negotiation(
            self.session, application.id, application.venue_user_id
        )

    async def send_message(self, application: Application, party: Party, body: str) -> None:
        request = MessageSend(application_id=application.id, client_message_id=uuid4(), body=body)
        user_id = await self._read_thread(application, party)
        await messages.send_message(self.session, user_id, request)

    async def send_proposal(
        self, application: Application, party: Party, *, fee: int, cancel_notice_days: int = 7
    ) -> None:
        slot = await self.session.get_one(Slot, application.slot_id)
        request = ProposalCreate(
            application_id=application.id,
            date_local=convert_to_local_time(slot.starts_at, slot.time_zone),
            fee=fee,
            cancel_notice_days=cancel_notice_days,
        )
        user_id = await self._read_thread(application, party)
        await proposals.create_counter_proposal(self.session, user_id, request)

    async def sign_agreement(self, application: Application, party: Party) -> None:
        proposal_id = await self.session.scalar(
            select(Proposal.id)
            .where(Proposal.application_id == application.id)
            .order_by(Proposal.version.desc())
        )
        user_id = await self._read_thread(application, party)
        agreement_id = await self.get_agreement_id(application)
        await signing.sign_agreement(self.session, agreement_id, user_id, proposal_id)

    async def book_band(self, slot: Slot, band_name: str) -> Application:
        """Take a slot from the application to an active agreement on the offered terms."""
        application = await self.open_negotiation(slot, band_name)
        await self.send_message(application, Party.VENUE, "The date is yours if you want it.")
        await self.sign_agreement(application, Party.VENUE)
        await self.sign_agreement(application, Party.BAND)
        await self.send_message(application, Party.BAND, "Signed. We'll load in at six.")
        await self._read_thread(application, Party.VENUE)
        return application

    async def cancel_agreement(self, application: Application, party: Party, reason: str) -> None:
        user_id = await self._read_thread(application, party)
        agreement_id = await self.get_agreement_id(application)
        await ending.cancel_agreement(self.session, agreement_id, user_id, reason)

    async def get_agreement_id(self, application: Application) -> UUID:
        return await self.session.scalar(
            select(Agreement.id).where(Agreement.application_id == application.id)
        )

    async def _read_thread(self, application: Application, party: Party) -> UUID:
        """Mark the thread as read by `party`, and return that party's user id."""
        self._clock.shift(ACTION_INTERVAL)
        user_id = application.band_user_id if party == Party.BAND else application.venue_user_id
        await advance_read_position(
            self.session, application, user_id, application.last_sequence_number
        )
        return user_id
