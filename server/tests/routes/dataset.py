"""Rows on which every route succeeds. Each paged list has at least two, so that it has a cursor."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from earshot.bands.models import RiderItem
from earshot.bookings.models import SlotState
from earshot.core.clock import get_current_time
from tests.support.accounts import (
    create_auth_headers,
    create_moderator,
    create_user,
    request_credentials,
)
from tests.support.bands import create_band, create_track
from tests.support.booking_requests import build_local_time
from tests.support.bookings import create_application, create_slot
from tests.support.checkins import post_check_in
from tests.support.clients import create_user_client
from tests.support.gigs import create_gig, create_started_gig
from tests.support.media_files import build_photo, build_wav
from tests.support.moderation import create_block, create_suspended_user, post_report
from tests.support.negotiations import create_negotiation
from tests.support.venues import PDF_CONTENT, create_claim, create_venue, create_verified_venue

CLAIM_ID = UUID("5d0c7a52-3f0e-4b8a-9c41-7e2b6f1d8a90")
# No public row holds any of these, so a response that contains one has disclosed it.
PRIVATE_VALUES = {
    "band_user_id": "b1f0c3de-6a54-4c0b-8d27-3e9a5f7c1d42",
    "venue_user_id": "7e4d92ab-0c31-4f68-b5a9-d2c68e1f3a07",
    "band_email": "private.band@example.com",
    "venue_email": "private.venue@example.com",
    "birth_date": "1971-03-29",
    "home_lat": "30.3141592",
    "home_lng": "-97.7182818",
    "min_fee": "123.45",
    "agreed_fee": "987.65",
    "message": "The door code is 4471",
    "proof_key": "proofs/licence.pdf",
    "proof_url": f"/claims/{CLAIM_ID}/proof",
    "proof_content": "%PDF",
}
STORED_FILES = {
    "photos/photo.jpg": build_photo(),
    "tracks/track.wav": build_wav(1),
    PRIVATE_VALUES["proof_key"]: PDF_CONTENT,
}


@dataclass(frozen=True)
class Dataset:
    # Request headers by caller name.
    headers: dict
    # The ids and other values that a RouteCase refers to by name.
    values: dict


async def create_dataset(app, session):
    birth_date = date.fromisoformat(PRIVATE_VALUES["birth_date"])
    band_owner, venue_owner = [
        await create_user(
            session,
            id=UUID(PRIVATE_VALUES[f"{party}_user_id"]),
            email=PRIVATE_VALUES[f"{party}_email"],
            birth_date=birth_date,
        )
        for party in ("band", "venue")
    ]
    users = {
        "band_owner": band_owner,
        "venue_owner": venue_owner,
        "fan": await create_user(session),
        "moderator": await create_moderator(session),
        "unrelated_user": await create_user(session, roles=["audience", "band", "venue"]),
    }
    band = await _create_complete_band(session, band_owner)
    second_band = await create_band(session, band_owner)
    venue = await create_verified_venue(session, venue_owner, gear=["D.I.", "4 x wedges"])
    fan_client = await create_user_client(app, session, users["fan"])

    values = {
        "band_id": band.id,
        "second_band_id": second_band.id,
        "venue_id": venue.id,
        "unused_venue_id": (await create_venue(session, venue_owner)).id,
        "track_id": (await create_track(session, band)).id,
        "start_time": build_local_time(days_ahead=40),
        "deadline": build_local_time(days_ahead=30),
        **await _create_sign_in_codes(app, session, fan_client),
        **await _create_claims(session, venue_owner),
        **await _create_slots(session, venue, band, second_band),
        **await _create_negotiation(app, session, venue, band),
        **await _create_active_agreement(app, session, venue, band),
        **await _create_audience_rows(session, fan_client, venue, band, second_band),
        **await _create_moderation_rows(session, fan_client, users["fan"]),
    }
    headers = {name: await create_auth_headers(session, user) for name, user in users.items()}
    return Dataset(headers | {"guest": {}}, {name: str(value) for name, value in values.items()})


def write_stored_files(storage):
    for file_key, content in STORED_FILES.items():
        path = storage.get_path(file_key)
        if not path.exists():
            path.parent.mkdir(exist_ok=True)
            path.write_bytes(content)


async def _create_complete_band(session, owner):
    return await create_band(
        session,
        owner,
        home_lat=float(PRIVATE_VALUES["home_lat"]),
        home_lng=float(PRIVATE_VALUES["home_lng"]),
        min_fee=Decimal(PRIVATE_VALUES["min_fee"]),
        photo_key="photos/photo.jpg",
        rider_items=[RiderItem(category="PA", name="DI box", required=True, sort_index=0)],
    )


async def _create_sign_in_codes(app, session, client):
    suspended_user = await create_suspended_user(session)
    values = {}
    for name, email in {
        "sign_up": "new.user@example.com",
        "suspended": suspended_user.email,
    }.items():
        credentials = await request_credentials(client, app.state.mailer, email)
        values |= {f"{name}_email": email, f"{name}_code": credentials["code"]}
    return values


async def _create_claims(session, claimant):
    venue = await create_venue(session, claimant)
    claim = await create_claim(
        session, venue, claimant, id=CLAIM_ID, proof_key=PRIVATE_VALUES["proof_key"]
    )
    await create_claim(session, venue, await create_user(session))
    return {"claimed_venue_id": venue.id, "claim_id": claim.id}


async def _create_slots(session, venue, band, second_band):
    applied_slot = await create_slot(session, venue)
    await create_application(session, applied_slot, second_band)
    return {
        "slot_id": (await create_slot(session, venue)).id,
        "closed_slot_id": (await create_slot(session, venue, state=SlotState.WITHDRAWN)).id,
        "applied_slot_id": applied_slot.id,
        "application_id": (await create_application(session, applied_slot, band)).id,
    }


async def _create_negotiation(app, session, venue, band):
    slot = await create_slot(session, venue)
    booking = await create_negotiation(app, session, slot=slot, band=band)
    await booking.band_actor.send_message("How do we load in?")
    message = await booking.venue_actor.send_message(PRIVATE_VALUES["message"])
    agreement = (await booking.venue_actor.sign_agreement()).json()
    [notification] = await booking.band_actor.list_notifications("message")
    return {
        "negotiation_id": booking.application.id,
        "message_id": message.id,
        "pending_agreement_id": agreement["id"],
        "proposal_id": agreement["proposals"][0]["id"],
        "notification_id": notification["id"],
    }


async def _create_active_agreement(app, session, venue, band):
    starts_at = get_current_time().replace(hour=2, second=0, microsecond=0) + timedelta(days=14)
    slot = await create_slot(session, venue, starts_at=starts_at)
    booking = await create_negotiation(app, session, slot=slot, band=band)
    await booking.band_actor.send_counter_proposal(fee=PRIVATE_VALUES["agreed_fee"])
    agreement = (await booking.sign_by_both_parties()).json()
    return {"agreement_id": agreement["id"], "agreed_gig_id": agreement["gigId"]}


async def _create_audience_rows(session, fan_client, venue, band, second_band):
    for followed_band in (second_band, band):
        gig = await create_gig(session, followed_band, venue_id=venue.id)
        started_gig = await create_started_gig(session, followed_band)
        await fan_client.post("/follows", json={"bandId": str(followed_band.id)})
        await fan_client.post("/plans", json={"gigId": str(gig.id)})
        await post_check_in(fan_client, started_gig)
    return {"gig_id": gig.id, "started_gig_id": started_gig.id}


async def _create_moderation_rows(session, fan_client, fan):
    for _ in range(2):
        reported_band = await create_band(session, await create_user(session))
        report = (await post_report(fan_client, "band", reported_band.id)).json()
        block = await create_block(session, fan.id, reported_band)
        suspended_user = await create_suspended_user(session)
    return {"report_id": report["id"], "block_id": block.id, "user_id": suspended_user.id}
