import pytest

from tests.support.accounts import create_user
from tests.support.claims import create_moderator
from tests.support.factories import create_band
from tests.support.reports import post_decision, post_report
from tests.support.user_clients import create_user_client


@pytest.fixture
async def moderator_client(app, session):
    return await create_user_client(app, session, await create_moderator(session))


@pytest.fixture
async def fan_client(app, session):
    return await create_user_client(app, session)


@pytest.fixture
async def author(session):
    return await create_user(session)


@pytest.fixture
async def author_client(app, session, author):
    return await create_user_client(app, session, author)


@pytest.fixture
async def band(session, author):
    return await create_band(session, author)


@pytest.fixture
def apply_actions(fan_client, moderator_client):
    """Return a function that reports a target and upholds the report with `actions`."""

    async def report_and_uphold(target_type, target_id, *actions, reporter_client=fan_client):
        report = (await post_report(reporter_client, target_type, target_id)).json()
        (await post_decision(moderator_client, report, *actions)).raise_for_status()

    return report_and_uphold
