import pytest

from tests.support.negotiations import create_negotiation, create_signed_booking


@pytest.fixture
async def negotiation(app, session):
    return await create_negotiation(app, session)


@pytest.fixture
async def signed_booking(app, session):
    return await create_signed_booking(app, session)
