import pytest

from tests.support.moderation import post_decision, post_report


@pytest.fixture
def apply_actions(user_client, moderator_client):
    """Return a function that reports a target and upholds the report with `actions`."""

    async def report_and_uphold(target_type, target_id, *actions, reporter_client=user_client):
        report = (await post_report(reporter_client, target_type, target_id)).json()
        (await post_decision(moderator_client, report, *actions)).raise_for_status()

    return report_and_uphold
