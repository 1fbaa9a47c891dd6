"""One worker runs in this process and one in another, so that a test chooses each one."""

import asyncio
from uuid import uuid4

import pytest

from earshot.accounts.sign_in_codes import EMAIL_RATE_LIMITS, IP_ADDRESS_RATE_LIMIT
from earshot.bands.service import BAND_CREATION_LIMIT
from earshot.bookings.negotiations.messages import MESSAGE_RATE_LIMIT
from earshot.bookings.slots.service import SLOT_PUBLICATION_LIMIT
from earshot.gigs.listings.service import LISTING_LIMIT
from earshot.venues.service import VENUE_CREATION_LIMIT
from tests.routes.cases import BAND_FIELDS, GIG_FIELDS, VENUE_FIELDS
from tests.support.accounts import create_auth_headers
from tests.support.bands import create_band, create_track
from tests.support.booking_requests import build_local_time, publish_slot
from tests.support.media_files import build_wav
from tests.support.rate_limits import record_uses
from tests.support.servers import run_server_process
from tests.support.settings import build_test_settings
from tests.support.smtp_server import SmtpServer
from tests.support.sockets import receive_frame, receive_message, send_message_frame
from tests.support.venues import create_verified_venue


@pytest.fixture(scope="module")
async def other_worker(migrated_database, database_url, tmp_path_factory):
    settings = build_test_settings(database_url, tmp_path_factory.mktemp("uploads"))
    async with (
        SmtpServer() as smtp_server,
        run_server_process(smtp_server.apply_to_settings(settings)) as (_, server),
    ):
        yield server


@pytest.fixture
async def workers(client, other_worker, session, user):
    """A signed-in HTTP client of each worker."""
    client.headers = other_worker.http.headers = await create_auth_headers(session, user)
    return client, other_worker.http


async def gather_statuses(requests):
    return sorted(response.status_code for response in await asyncio.gather(*requests))


@pytest.mark.parametrize(
    ("path", "body", "limit"),
    [("/bands", BAND_FIELDS, BAND_CREATION_LIMIT), ("/venues", VENUE_FIELDS, VENUE_CREATION_LIMIT)],
)
async def test_account_creates_20_profiles_a_day(workers, session, user, path, body, limit):
    await record_uses(session, limit, user.id, 19)

    assert await gather_statuses(worker.post(path, json=body) for worker in workers) == [201, 429]


async def test_band_publishes_50_gigs_a_day(workers, session, user):
    band = await create_band(session, user)
    await record_uses(session, LISTING_LIMIT, band.id, 49)
    body = GIG_FIELDS | {"bandId": str(band.id)}

    statuses = await gather_statuses(
        worker.post("/gigs", json=body | {"startsAtLocal": build_local_time(days_ahead)})
        for days_ahead, worker in enumerate(workers, start=7)
    )

    assert statuses == [201, 429]


async def test_venue_publishes_200_slots_a_day(workers, session, user):
    venue = await create_verified_venue(session, user)
    await record_uses(session, SLOT_PUBLICATION_LIMIT, venue.id, 199)

    assert await gather_statuses(publish_slot(worker, venue) for worker in workers) == [201, 429]


async def test_band_holds_20_tracks(workers, session, user):
    band = await create_band(session, user)
    fields = {"title": "Tide", "style": "indie"}
    for _ in range(19):
        await create_track(session, band)

    statuses = await gather_statuses(
        worker.post(f"/bands/{band.id}/tracks", data=fields, files={"audio": build_wav()})
        for worker in workers
    )

    assert statuses == [201, 409]


async def test_ip_address_requests_200_codes_an_hour(workers, session):
    await record_uses(session, IP_ADDRESS_RATE_LIMIT, "127.0.0.1", 199)

    statuses = await gather_statuses(
        worker.post("/auth/code", json={"email": f"{uuid4()}@example.com"}) for worker in workers
    )

    assert statuses == [204, 429]


async def test_email_gets_an_eleventh_code_from_no_worker(workers, session):
    _, hourly_limit = EMAIL_RATE_LIMITS
    await record_uses(session, hourly_limit, "ada@example.com", 10)

    statuses = await gather_statuses(
        worker.post("/auth/code", json={"email": "ada@example.com"}) for worker in workers
    )

    assert statuses == [429, 429]


@pytest.mark.parametrize(("path", "fields"), [("/bands", BAND_FIELDS), ("/venues", VENUE_FIELDS)])
async def test_repeated_request_creates_one_profile(workers, path, fields):
    body = fields | {"clientRequestId": str(uuid4())}

    responses = await asyncio.gather(*(worker.post(path, json=body) for worker in workers * 3))

    [profile] = (await workers[0].get(f"/me{path}")).json()["items"]
    assert {response.json()["id"] for response in responses} == {profile["id"]}


async def test_repeated_request_publishes_one_slot(workers, session, user):
    venue = await create_verified_venue(session, user)
    request_id = str(uuid4())

    responses = await asyncio.gather(
        *(publish_slot(worker, venue, clientRequestId=request_id) for worker in workers * 3)
    )

    [slot] = (await workers[0].get(f"/venues/{venue.id}/slots")).json()["items"]
    assert {response.json()["id"] for response in responses} == {slot["id"]}


async def test_code_limit_holds_across_workers(workers):
    statuses = await gather_statuses(
        worker.post("/auth/code", json={"email": "a@example.com"}) for worker in workers * 3
    )

    assert statuses == [204] + [429] * 5


async def test_message_limit_holds_across_workers(
    server, other_worker, session, negotiation, band_token
):
    sockets = [
        await worker.open_authenticated_socket(band_token) for worker in (server, other_worker)
    ]
    used_count = MESSAGE_RATE_LIMIT.max_count - len(sockets)
    await record_uses(session, MESSAGE_RATE_LIMIT, negotiation.band_actor.user.id, used_count)
    for socket in sockets:
        await send_message_frame(socket, negotiation.application, "Hello")
        await receive_message(sockets[0])

    await send_message_frame(sockets[0], negotiation.application, "One too many")

    assert (await receive_frame(sockets[0], "error"))["code"] == "rate_limited"


async def test_every_event_type_reaches_the_other_worker(other_worker, negotiation, venue_token):
    socket = await other_worker.open_authenticated_socket(venue_token)

    await negotiation.band_actor.send_message("Hello")
    assert (await receive_message(socket))["body"] == "Hello"
    assert (await receive_frame(socket, "notification.new"))["notification"]["type"] == "message"

    await negotiation.band_actor.sign_agreement()
    assert (await receive_frame(socket, "agreement.updated"))["agreement"]["bandSignedAt"]

    await negotiation.band_actor.send_counter_proposal(fee="475.00")
    assert (await receive_frame(socket, "proposal.new"))["proposal"]["fee"] == "475.00"
