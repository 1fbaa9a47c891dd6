import pytest

from tests.support.accounts import create_auth_headers, create_user
from tests.support.factories import create_band


@pytest.fixture
async def owner(session):
    return await create_user(session)


@pytest.fixture
async def owner_headers(session, owner):
    return await create_auth_headers(session, owner)


@pytest.fixture
async def other_user_headers(session):
    return await create_auth_headers(session, await create_user(session))


@pytest.fixture
async def band(session, owner):
    return await create_band(session, owner)
