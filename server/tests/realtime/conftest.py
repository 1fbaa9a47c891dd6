import pytest

from earshot.bookings.models import ApplicationState
from tests.support.bookings import create_application


@pytest.fixture
async def application(session, slot, band):
    return await create_application(session, slot, band, state=ApplicationState.NEGOTIATING)


@pytest.fixture
async def band_socket(server, band_token):
    return await server.open_authenticated_socket(band_token)


@pytest.fixture
async def venue_socket(server, venue_token):
    return await server.open_authenticated_socket(venue_token)
