from tests.support.accounts import create_user


async def test_update_normalizes_the_display_name(user_client):
    response = await user_client.patch("/me", json={"displayName": "  Zoe\u0308 \x00\n Park "})

    assert response.json()["displayName"] == "Zoë Park"


async def test_update_names_the_display_name_limit(user_client):
    response = await user_client.patch("/me", json={"displayName": "x" * 81})

    assert response.json()["fields"] == {"displayName": "Use 80 characters or fewer."}


async def test_update_replaces_the_band_and_venue_roles(create_client, session):
    client = await create_client(await create_user(session, roles=["audience", "band"]))

    response = await client.patch("/me", json={"roles": ["venue"]})

    assert response.json()["roles"] == ["audience", "venue"]


async def test_update_keeps_the_moderator_role(create_client, session):
    client = await create_client(await create_user(session, roles=["audience", "moderator"]))

    response = await client.patch("/me", json={"roles": []})

    assert response.json()["roles"] == ["audience", "moderator"]


async def test_update_cannot_grant_the_moderator_role(user_client):
    response = await user_client.patch("/me", json={"roles": ["moderator"]})

    assert response.status_code == 422
