from io import BytesIO

import pytest
from PIL import Image

from tests.support.accounts import create_auth_headers, create_user
from tests.support.factories import create_venue
from tests.support.responses import get_refusal


@pytest.fixture
async def creator(session):
    return await create_user(session)


@pytest.fixture
async def venue(session, creator):
    return await create_venue(session, creator)


async def send_photo_request(client, session, method, venue, user):
    photo = BytesIO()
    Image.new("RGB", (40, 30)).save(photo, "PNG")
    files = {"photo": ("stage.png", photo.getvalue())} if method == "POST" else None
    headers = await create_auth_headers(session, user)
    return await client.request(method, f"/venues/{venue.id}/photo", files=files, headers=headers)


async def test_uploaded_photo_is_public(client, session, venue, creator):
    await send_photo_request(client, session, "POST", venue, creator)

    photo_url = (await client.get(f"/venues/{venue.id}")).json()["photoUrl"]

    assert (await client.get(photo_url)).headers["Content-Type"] == "image/jpeg"


async def test_deleted_photo_is_not_served(client, session, venue, creator):
    upload_response = await send_photo_request(client, session, "POST", venue, creator)

    await send_photo_request(client, session, "DELETE", venue, creator)

    assert (await client.get(upload_response.json()["photoUrl"])).status_code == 404


@pytest.mark.parametrize("method", ["POST", "DELETE"])
async def test_unrelated_user_cannot_change_the_photo(client, session, venue, method):
    response = await send_photo_request(client, session, method, venue, await create_user(session))

    assert get_refusal(response) == (403, "forbidden")
