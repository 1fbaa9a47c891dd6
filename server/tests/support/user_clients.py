from httpx import ASGITransport, AsyncClient

from tests.support.accounts import create_auth_headers, create_user


async def create_user_client(app, session, user=None):
    """Return an HTTP client that is signed in as `user`, or as a new user."""
    headers = await create_auth_headers(session, user or await create_user(session))
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver", headers=headers)
