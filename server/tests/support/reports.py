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
