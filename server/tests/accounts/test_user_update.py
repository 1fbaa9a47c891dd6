from tests.support.accounts import create_auth_headers, create_user


async def update_user(client, session, body, **user_overrides):
    headers = await create_auth_headers(session, await create_user(session, **user_overrides))
    return await client.patch("/me", json=body, headers=headers)


async def test_update_normalizes_the_display_name(client, session):
    response = await update_user(client, session, {"displayName": "  Zoe\u0308 \x00\n Park "})

    assert response.json()["displayName"] == "Zoë Park"


async def test_update_names_the_display_name_limit(client, session):
    response = await update_user(client, session, {"displayName": "x" * 81})

    assert response.json()["fields"] == {"displayName": "Use 80 characters or fewer."}


async def test_update_replaces_the_band_and_venue_roles(client, session):
    response = await update_user(client, session, {"roles": ["venue"]}, roles=["audience", "band"])

    assert response.json()["roles"] == ["audience", "venue"]


async def test_update_keeps_the_moderator_role(client, session):
    response = await update_user(client, session, {"roles": []}, roles=["audience", "moderator"])

    assert response.json()["roles"] == ["audience", "moderator"]


async def test_update_cannot_grant_the_moderator_role(client, session):
    response = await update_user(client, session, {"roles": ["moderator"]})

    assert response.status_code == 422
