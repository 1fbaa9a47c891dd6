import pytest

from tests.support.places import AUSTIN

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


async def post_band(client, **overrides):
    return await client.post("/bands", json=BAND_REQUEST | overrides)


async def test_create_band_returns_the_submitted_fields(band_client):
    response = await post_band(band_client)

    assert response.status_code == 201
    assert {name: response.json()[name] for name in BAND_REQUEST} == BAND_REQUEST


async def test_create_band_turns_the_band_role_on(band_client):
    await post_band(band_client)

    assert "band" in (await band_client.get("/me")).json()["roles"]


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
        ({"name": "\u200b \u200b"}, {"name": "This is required."}),
        ({"minFee": "1.250"}, {"minFee": "Use at most 2 decimal places, as in 1250.00."}),
    ],
)
async def test_create_band_names_the_invalid_field(band_client, overrides, expected_fields):
    response = await post_band(band_client, **overrides)

    assert response.json()["fields"] == expected_fields


async def test_update_keeps_omitted_fields(band_client):
    band = (await post_band(band_client)).json()

    response = await band_client.patch(f"/bands/{band['id']}", json={"minFee": "0"})

    assert response.json() == band | {"minFee": "0.00"}


async def test_update_stores_the_rider_with_the_other_changes(band_client):
    band = (await post_band(band_client)).json()
    changes = {"name": "Night Ferry", "riderItems": [DRUM_KIT, DI_BOX | {"quantity": 4}]}

    await band_client.patch(f"/bands/{band['id']}", json=changes)

    response = await band_client.get(f"/me/bands/{band['id']}")
    assert response.json() == band | changes


async def test_moving_the_home_point_changes_the_town(band, band_client):
    leeds = {"homeLat": 53.7965, "homeLng": -1.5478}

    response = await band_client.patch(f"/bands/{band.id}", json=leeds)

    assert response.json()["town"] == "Leeds"


async def test_owned_band_list_holds_only_the_callers_bands(band, unrelated_client):
    own_band = (await post_band(unrelated_client)).json()

    response = await unrelated_client.get("/me/bands")

    assert response.json() == {"items": [own_band], "nextCursor": None}
