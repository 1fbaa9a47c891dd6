import pytest

from earshot.bookings.models import ApplicationState
from tests.support.accounts import create_token
from tests.support.bookings import create_application


@pytest.fixture
async def application(session, slot, band):
    return await create_application(session, slot, band, state=ApplicationState.NEGOTIATING)


@pytest.fixture
async def band_token(session, band_owner):
    return await create_token(session, band_owner)


@pytest.fixture
async def band_socket(server, band_token):
    return await server.open_authenticated_socket(band_token)


@pytest.fixture
async def venue_socket(server, session, venue_owner):
    return await server.open_authenticated_socket(await create_token(session, venue_owner))
