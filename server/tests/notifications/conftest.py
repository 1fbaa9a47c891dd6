import pytest

from tests.support.accounts import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)
