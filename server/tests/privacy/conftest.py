"""An account with a row in every table that refers to a user."""

from dataclasses import dataclass
from datetime import timedelta

import pytest
from httpx import AsyncClient

from earshot.accounts.models import User
from earshot.core.clock import get_current_time
from earshot.core.models import Base
from tests.support.accounts import create_moderator, create_user
from tests.support.bands import create_band
from tests.support.bookings import create_slot
from tests.support.checkins import post_check_in
from tests.support.clients import create_user_client
from tests.support.gigs import create_started_gig
from tests.support.media_files import build_photo, build_wav
from tests.support.moderation import post_block, post_report
from tests.support.negotiations import create_signed_booking
from tests.support.places import AUSTIN
from tests.support.venues import create_venue, create_verified_venue, post_claim


@dataclass
class PopulatedAccount:
    user: User
    client: AsyncClient
    # Appears in every text that the account wrote, except the public name of its venue.
    marker: str = "zanzibar"
    # Appears in the private text of other accounts.
    foreign_marker: str = "quixote"


@pytest.fixture
def user_reference_columns():
    """Every column with a foreign key to `users`, by `table.column`."""
    return {
        str(foreign_key.parent): foreign_key.parent
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        # `account` is active. test_suspended_accounts.py covers the suspensions table.
        if foreign_key.references(User.__table__) and table.name != "suspensions"
    }


@pytest.fixture
async def account(app, session):
    marker = PopulatedAccount.marker
    user = await create_user(session, email=f"{marker}@example.com", display_name=marker)
    account = PopulatedAccount(user, await create_user_client(app, session, user))
    account.client.event_hooks["response"] = [raise_for_status]
    await account.client.post("/auth/code", json={"email": user.email})
    await add_audience_activity(session, account)
    await add_band_activity(app, session, account)
    await add_venue_activity(app, session, account)
    account.client.event_hooks["response"] = []
    return account


async def raise_for_status(response):
    response.raise_for_status()


async def add_audience_activity(session, account):
    client = account.client
    band = await create_band(session, await create_user(session))
    gig = await create_started_gig(session, band)
    await client.post("/plans", json={"gigId": str(gig.id)})
    await client.post("/follows", json={"bandId": str(band.id)})
    await post_check_in(client, gig)
    await post_report(client, "band", band.id, note=account.marker)
    await post_block(client, "band", band)


async def add_band_activity(app, session, account):
    client, marker = account.client, account.marker
    band = await create_band(session, account.user, name=marker, biography=marker)
    fan_client = await create_user_client(app, session)
    await fan_client.post("/follows", json={"bandId": str(band.id)})
    await post_report(fan_client, "band", band.id, note=account.foreign_marker)
    await post_block(fan_client, "band", band)
    await add_band_content(client, band, marker)

    booking = await create_signed_booking(app, session, band=band)
    booking.application.note = marker
    await session.commit()
    await booking.band_actor.send_message(marker)
    await booking.venue_actor.send_message(account.foreign_marker)
    await booking.band_actor.post_action("read", {"sequenceNumber": 1})
    await booking.band_actor.cancel_agreement({"reason": marker})
    await create_signed_booking(app, session, band=band)


async def add_band_content(client, band, marker):
    rider_item = {"category": "stage", "name": marker, "required": True}
    await client.patch(f"/bands/{band.id}", json={"riderItems": [rider_item]})
    await client.post(f"/bands/{band.id}/photo", files={"photo": ("band.jpg", build_photo())})
    await client.post(
        f"/bands/{band.id}/tracks",
        data={"title": marker, "style": "indie"},
        files={"audio": ("track.wav", build_wav())},
    )
    start_date = (get_current_time() + timedelta(days=5)).date()
    listing = {
        "bandId": str(band.id),
        "startsAtLocal": f"{start_date}T21:00:00",
        "style": "indie",
        "priceNote": marker,
        "placeName": marker,
        "lat": AUSTIN.lat,
        "lng": AUSTIN.lng,
    }
    await client.post("/gigs", json=listing)


async def add_venue_activity(app, session, account):
    client = account.client
    await create_moderator(session)
    claimed_venue = await create_venue(session, account.user)
    withdrawn_claim = (await post_claim(client, claimed_venue)).json()
    await client.delete(f"/claims/{withdrawn_claim['id']}")
    await post_claim(client, claimed_venue)

    venue = await create_verified_venue(session, account.user)
    await client.post(f"/venues/{venue.id}/photo", files={"photo": ("venue.jpg", build_photo())})
    slot = await create_slot(session, venue, note=account.marker)
    booking = await create_signed_booking(app, session, slot=slot)
    booking.application.note = account.foreign_marker
    await session.commit()
    await post_report(booking.band_actor.client, "venue", venue.id)
