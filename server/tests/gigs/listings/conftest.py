from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.accounts import create_auth_headers, create_user
from tests.support.factories import create_band, create_verified_venue


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(datetime(2027, 1, 8, 12, tzinfo=UTC)):
        yield


@pytest.fixture
async def band_owner(session):
    return await create_user(session)


@pytest.fixture
async def band_headers(session, band_owner):
    return await create_auth_headers(session, band_owner)


@pytest.fixture
async def band(session, band_owner):
    return await create_band(session, band_owner)


@pytest.fixture
async def venue_owner(session):
    return await create_user(session)


@pytest.fixture
async def venue_headers(session, venue_owner):
    return await create_auth_headers(session, venue_owner)


@pytest.fixture
async def venue(session, venue_owner):
    return await create_verified_venue(session, venue_owner)
