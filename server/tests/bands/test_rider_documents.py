from uuid import uuid4

import pytest

from tests.support.venues import create_venue

RIDER_ITEMS = [
    {"category": "PA", "name": "Floor monitor", "required": True, "quantity": 2},
    {"category": "PA", "name": "DI box", "required": True, "quantity": 1},
    {"category": "lights", "name": "Hazer", "required": False, "quantity": 1},
]


@pytest.fixture
async def get_rider(band, band_client):
    await band_client.patch(f"/bands/{band.id}", json={"riderItems": RIDER_ITEMS})
    url = f"/bands/{band.id}/rider"
    return lambda **params: band_client.get(url, params=params)


async def test_rider_without_a_venue_has_no_coverage(get_rider):
    response = await get_rider()

    assert response.json()["items"] == [item | {"coverage": None} for item in RIDER_ITEMS]


async def test_rider_marks_what_a_venue_covers(session, band_owner, get_rider):
    venue = await create_venue(session, band_owner, gear=["1 wedge", "D.I."])

    response = await get_rider(venueId=venue.id)

    assert [item["coverage"] for item in response.json()["items"]] == [
        {"state": "short", "neededCount": 2, "availableCount": 1},
        {"state": "covered", "neededCount": 1, "availableCount": None},
        {"state": "missing", "neededCount": 1, "availableCount": 0},
    ]


async def test_rider_for_an_unknown_venue_is_not_found(get_rider):
    assert (await get_rider(venueId=uuid4())).status_code == 404
