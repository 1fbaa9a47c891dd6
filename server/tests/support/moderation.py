from earshot.accounts.models import Block, ProfileType, UserState
from earshot.bands.models import Band
from earshot.moderation.models import ReportReason, Suspension
from tests.support.accounts import create_user
from tests.support.database import save_row


async def create_block(session, blocker_id, profile):
    """Block the owner of a band or a verified venue."""
    is_band = isinstance(profile, Band)
    block = Block(
        blocker_id=blocker_id,
        blocked_id=profile.owner_id if is_band else profile.claimed_by,
        profile_type=ProfileType.BAND if is_band else ProfileType.VENUE,
        profile_id=profile.id,
        label=profile.name,
    )
    return await save_row(session, block)


async def create_suspended_user(session):
    user = await create_user(session, state=UserState.SUSPENDED)
    await save_row(session, Suspension(user_id=user.id, reason=ReportReason.SPAM))
    return user


async def post_block(client, target_type, target):
    body = {"targetType": target_type, "targetId": str(target.id)}
    return await client.post("/blocks", json=body)


async def post_report(client, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return await client.post("/reports", json=body | overrides)


async def list_reports(moderator_client, state="open"):
    response = await moderator_client.get("/moderation/reports", params={"state": state})
    return response.json()["items"]


async def post_decision(moderator_client, report, *actions):
    """Uphold `report` with `actions`."""
    path = f"/moderation/reports/{report['id']}/uphold"
    return await moderator_client.post(path, json={"actions": actions})
