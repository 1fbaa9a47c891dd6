"""Sets up negotiations through the API, and acts in them as either party."""

from dataclasses import dataclass
from uuid import uuid4

from fastapi import FastAPI
from httpx import AsyncClient

from earshot.accounts.models import User
from earshot.bands.models import Band
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiations import messages
from earshot.bookings.negotiations.schemas import MessageSend
from earshot.venues.models import Venue
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.bookings import create_application, create_slot
from tests.support.clients import create_user_client
from tests.support.venues import create_verified_venue


@dataclass
class Actor:
    """A signed-in user who acts on one application."""

    app: FastAPI
    client: AsyncClient
    user: User
    application: Application

    async def get_application(self):
        return (await self.client.get(f"/applications/{self.application.id}")).json()

    async def post_action(self, action, body=None):
        return await self.client.post(f"/applications/{self.application.id}/{action}", json=body)

    async def get_page(self, list_name, **params):
        path = f"/applications/{self.application.id}/{list_name}"
        return (await self.client.get(path, params=params)).json()

    async def get_agreement(self):
        agreement_id = (await self.get_application())["agreement"]["id"]
        return (await self.client.get(f"/agreements/{agreement_id}")).json()

    async def send_counter_proposal(self, **changes):
        proposal = (await self.get_application())["latestProposal"]
        return await self.client.post("/proposals", json=proposal | changes)

    async def sign_agreement(self, proposal_id=None):
        application = await self.get_application()
        agreement_id = application["agreement"]["id"]
        body = {"proposalId": proposal_id or application["latestProposal"]["id"]}
        return await self.client.post(f"/agreements/{agreement_id}/sign", json=body)

    async def cancel_agreement(self, body=None):
        agreement_id = (await self.get_application())["agreement"]["id"]
        return await self.client.post(f"/agreements/{agreement_id}/cancel", json=body)

    async def send_message(self, body, client_message_id=None):
        request = build_message_request(self.application, body, client_message_id)
        async with self.app.state.database.begin_transaction() as session:
            return await messages.send_message(session, self.user.id, request)

    async def list_notifications(self, notification_type):
        items = (await self.client.get("/notifications")).json()["items"]
        return [item for item in items if item["type"] == notification_type]


@dataclass
class Booking:
    slot: Slot
    band: Band
    venue: Venue
    application: Application
    band_actor: Actor
    venue_actor: Actor

    async def sign_by_both_parties(self):
        await self.venue_actor.sign_agreement()
        return await self.band_actor.sign_agreement()


def build_message_request(application, body, client_message_id=None):
    return MessageSend(
        application_id=application.id, client_message_id=client_message_id or uuid4(), body=body
    )


async def create_actor(app, session, user_id, application):
    user = await session.get_one(User, user_id)
    return Actor(app, await create_user_client(app, session, user), user, application)


async def create_booking(app, session, *, slot=None, band=None, **slot_overrides):
    """Return a sent application. A missing `slot` or `band` is created with a new owner."""
    band = band or await create_band(session, await create_user(session))
    if slot is None:
        venue = await create_verified_venue(session, await create_user(session))
        slot = await create_slot(session, venue, **slot_overrides)
    application = await create_application(session, slot, band)
    return Booking(
        slot=slot,
        band=band,
        venue=await session.get_one(Venue, slot.venue_id),
        application=application,
        band_actor=await create_actor(app, session, application.band_user_id, application),
        venue_actor=await create_actor(app, session, application.venue_user_id, application),
    )


async def create_negotiation(app, session, **options):
    booking = await create_booking(app, session, **options)
    (await booking.venue_actor.post_action("negotiate")).raise_for_status()
    return booking


async def create_signed_booking(app, session, **options):
    booking = await create_negotiation(app, session, **options)
    (await booking.sign_by_both_parties()).raise_for_status()
    return booking
