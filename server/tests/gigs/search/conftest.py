import pytest

from tests.support.places import AUSTIN


@pytest.fixture
def search_gigs(client):
    """Return a function that searches around Austin, unless it is given another point."""

    async def request_page(**params):
        response = await client.get("/gigs", params={"lat": AUSTIN.lat, "lng": AUSTIN.lng} | params)
        return response.raise_for_status().json()

    return request_page
