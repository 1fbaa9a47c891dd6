import pytest

from tests.support.media_files import build_photo


@pytest.fixture
async def photo_url(client, venue_client, venue):
    await venue_client.post(f"/venues/{venue.id}/photo", files={"photo": build_photo("PNG")})
    return (await client.get(f"/venues/{venue.id}")).json()["photoUrl"]


async def test_uploaded_photo_is_public(client, photo_url):
    assert (await client.get(photo_url)).headers["Content-Type"] == "image/jpeg"


async def test_deleted_photo_is_not_served(client, venue_client, venue, photo_url):
    await venue_client.delete(f"/venues/{venue.id}/photo")

    assert (await client.get(photo_url)).status_code == 404
