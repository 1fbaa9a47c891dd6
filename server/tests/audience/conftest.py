import pytest

from tests.support.accounts import create_auth_headers, create_user
from tests.support.factories import create_band


@pytest.fixture
async def band(session):
    return await create_band(session, await create_user(session))


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def headers(session, user):
    return await create_auth_headers(session, user)


@pytest.fixture
async def other_headers(session):
    return await create_auth_headers(session, await create_user(session))
