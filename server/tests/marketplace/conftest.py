"""A verified venue and a band that matches its slots, each with a signed-in client."""

from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.accounts import create_auth_headers, create_user
from tests.support.bookings import create_application, create_slot
from tests.support.factories import create_band, create_verified_venue


@pytest.fixture
async def create_client(app, session):
    async with AsyncExitStack() as exit_stack:

        async def create_signed_in_client(user):
            headers = await create_auth_headers(session, user)
            return await exit_stack.enter_async_context(
                AsyncClient(
                    transport=ASGITransport(app), base_url="http://testserver", headers=headers
                )
            )

        yield create_signed_in_client


@pytest.fixture
async def venue_owner(session):
    return await create_user(session)


@pytest.fixture
async def band_owner(session):
    return await create_user(session)


@pytest.fixture
async def venue(session, venue_owner):
    return await create_verified_venue(session, venue_owner)


@pytest.fixture
async def band(session, band_owner):
    return await create_band(session, band_owner)


@pytest.fixture
async def slot(session, venue):
    return await create_slot(session, venue)


@pytest.fixture
async def application(session, slot, band):
    return await create_application(session, slot, band)


@pytest.fixture
async def venue_client(create_client, venue_owner):
    return await create_client(venue_owner)


@pytest.fixture
async def band_client(create_client, band_owner):
    return await create_client(band_owner)


@pytest.fixture
async def unrelated_client(create_client, session):
    return await create_client(await create_user(session))
