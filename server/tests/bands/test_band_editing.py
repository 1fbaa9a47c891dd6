import pytest

from tests.support.factories import AUSTIN
from tests.support.responses import get_refusal

DI_BOX = {"category": "PA", "name": "DI box", "required": True, "quantity": 2}
DRUM_KIT = {"category": "backline", "name": "Drum kit", "required": False, "quantity": 1}
BAND_REQUEST = {
    "name": "Søren & the <3 Club",
    "styles": ["indie", "rock"],
    "homeLat": AUSTIN.lat,
    "homeLng": AUSTIN.lng,
    "radiusKm": 50,
    "minFee": "275.50",
    "currency": "EUR",
    "biography": "Four friends.\nOne van.",
    "riderItems": [DI_BOX, DRUM_KIT],
}


async def post_band(client, headers, **overrides):
    return await client.post("/bands", json=BAND_REQUEST | overrides, headers=headers)


async def test_create_band_returns_the_submitted_fields(client, owner_headers):
    response = await post_band(client, owner_headers)

    assert response.status_code == 201
    assert {name: response.json()[name] for name in BAND_REQUEST} == BAND_REQUEST


async def test_create_band_turns_the_band_role_on(client, owner_headers):
    await post_band(client, owner_headers)

    assert "band" in (await client.get("/me", headers=owner_headers)).json()["roles"]


async def test_create_band_requires_an_account(client):
    assert (await post_band(client, {})).status_code == 401


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"name": "   "}, {"name": "This is required."}),
        ({"name": "n" * 81}, {"name": "Use 80 characters or fewer."}),
        ({"styles": []}, {"styles": "Choose at least 1."}),
        ({"styles": ["rock", "pop", "jazz", "folk"]}, {"styles": "The limit is 3."}),
        ({"radiusKm": 501}, {"radiusKm": "Enter 500 or less."}),
        ({"minFee": "-40"}, {"minFee": "Enter 0 or more."}),
        ({"riderItems": [DI_BOX] * 101}, {"riderItems": "The limit is 100."}),
        ({"riderItems": [DI_BOX | {"quantity": 0}]}, {"riderItems.0.quantity": "Enter 1 or more."}),
    ],
)
async def test_create_band_names_the_invalid_field(
    client, owner_headers, overrides, expected_fields
):
    response = await post_band(client, owner_headers, **overrides)

    assert response.json()["fields"] == expected_fields


async def test_band_creation_is_limited_per_day(client, owner_headers):
    statuses = [(await post_band(client, owner_headers)).status_code for _ in range(21)]

    assert statuses == [201] * 20 + [429]


async def test_update_keeps_omitted_fields(client, owner_headers):
    band = (await post_band(client, owner_headers)).json()

    response = await client.patch(
        f"/bands/{band['id']}", json={"minFee": "0"}, headers=owner_headers
    )

    assert response.json() == band | {"minFee": "0.00"}


async def test_update_stores_the_rider_with_the_other_changes(client, owner_headers):
    band = (await post_band(client, owner_headers)).json()
    changes = {"name": "Night Ferry", "riderItems": [DRUM_KIT, DI_BOX | {"quantity": 4}]}

    await client.patch(f"/bands/{band['id']}", json=changes, headers=owner_headers)

    response = await client.get(f"/me/bands/{band['id']}", headers=owner_headers)
    assert response.json() == band | changes


async def test_moving_the_home_point_changes_the_town(client, band, owner_headers):
    leeds = {"homeLat": 53.7965, "homeLng": -1.5478}

    response = await client.patch(f"/bands/{band.id}", json=leeds, headers=owner_headers)

    assert response.json()["town"] == "Leeds"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me/bands/{band_id}"),
        ("GET", "/bands/{band_id}/rider"),
        ("PATCH", "/bands/{band_id}"),
        ("POST", "/bands/{band_id}/photo"),
        ("DELETE", "/bands/{band_id}/photo"),
        ("POST", "/bands/{band_id}/tracks"),
        ("DELETE", "/bands/{band_id}/tracks/{band_id}"),
    ],
)
async def test_owner_route_refuses_another_user(client, band, other_user_headers, method, path):
    url = path.format(band_id=band.id)

    response = await client.request(method, url, json={}, headers=other_user_headers)

    assert get_refusal(response) == (403, "forbidden")


async def test_owned_band_list_holds_only_the_callers_bands(client, band, other_user_headers):
    own_band = (await post_band(client, other_user_headers)).json()

    response = await client.get("/me/bands", headers=other_user_headers)

    assert response.json() == {"items": [own_band], "nextCursor": None}
