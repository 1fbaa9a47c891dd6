from httpx import ASGITransport, AsyncClient

from tests.support.accounts import create_auth_headers, create_user


def create_guest_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")


async def create_user_client(app, session, user=None):
    """Return an HTTP client that is signed in as `user`, or as a new user."""
    client = create_guest_client(app)
    client.headers.update(await create_auth_headers(session, user or await create_user(session)))
    return client


async def list_items(client, path, **params):
    response = await client.get(path, params=params)
    return response.raise_for_status().json()["items"]


async def list_items_by_page(client, path, page_size, **params):
    """Follow each cursor, and return the items of all pages."""
    items, params = [], params | {"limit": page_size}
    while True:
        page = (await client.get(path, params=params)).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        params["cursor"] = page["nextCursor"]
