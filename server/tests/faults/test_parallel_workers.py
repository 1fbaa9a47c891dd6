"""Each test sends requests in parallel to a worker in this process and to one in another."""

import asyncio
from uuid import uuid4

import pytest

from earshot.accounts.sign_in_codes import EMAIL_RATE_LIMITS, IP_ADDRESS_RATE_LIMIT
from earshot.bands.models import Track
from earshot.bands.service import BAND_CREATION_LIMIT
from earshot.bookings.slots.service import SLOT_PUBLICATION_LIMIT
from earshot.core.rate_limits import consume_rate_limit
from earshot.gigs.listings.service import LISTING_LIMIT
from earshot.venues.service import VENUE_CREATION_LIMIT
from tests.routes.cases import BAND_FIELDS, GIG_FIELDS, VENUE_FIELDS
from tests.support.accounts import create_auth_headers, create_user
from tests.support.factories import create_band, create_verified_venue
from tests.support.media_files import build_wav
from tests.support.servers import run_server_process
from tests.support.settings import build_test_settings
from tests.support.slot_requests import build_local_time, publish_slot
from tests.support.smtp_server import SmtpServer


@pytest.fixture(scope="module")
async def other_worker(migrated_database, database_url, tmp_path_factory):
    settings = build_test_settings(database_url, tmp_path_factory.mktemp("uploads"))
    async with (
        SmtpServer() as smtp_server,
        run_server_process(smtp_server.apply_to_settings(settings)) as (_, server),
    ):
        yield server.http


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def workers(client, other_worker, session, user):
    client.headers = other_worker.headers = await create_auth_headers(session, user)
    return client, other_worker


async def record_uses(session, limit, subject, count):
    await consume_rate_limit(session, limit, subject, count)
    await session.commit()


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
    session.add_all(
        Track(**fields, band_id=band.id, audio_key="tracks/a.wav", duration_sec=1)
        for _ in range(19)
    )
    await session.commit()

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
