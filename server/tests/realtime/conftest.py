import pytest

from earshot.bookings.models import ApplicationState
from tests.support.accounts import create_token, create_user
from tests.support.bookings import create_application, create_slot
from tests.support.factories import create_band, create_verified_venue
from tests.support.servers import serve_app


@pytest.fixture
async def server(app):
    async with serve_app(app) as server:
        yield server


@pytest.fixture
async def band_user(session):
    return await create_user(session)


@pytest.fixture
async def venue_user(session):
    return await create_user(session)


@pytest.fixture
async def application(session, band_user, venue_user):
    slot = await create_slot(session, await create_verified_venue(session, venue_user))
    band = await create_band(session, band_user)
    return await create_application(session, slot, band, state=ApplicationState.NEGOTIATING)


@pytest.fixture
async def band_token(session, band_user):
    return await create_token(session, band_user)


@pytest.fixture
async def band_socket(server, band_token):
    return await server.open_authenticated_socket(band_token)


@pytest.fixture
async def venue_socket(server, session, venue_user):
    return await server.open_authenticated_socket(await create_token(session, venue_user))
