import re
from datetime import date
from uuid import uuid4

from earshot.accounts.auth_sessions import start_auth_session
from earshot.accounts.models import User
from tests.support.database import save_row

JWT_SECRET = "test-secret-with-at-least-32-characters"


async def create_user(session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "display_name": "Noor Vale",
        "birth_date": date(1995, 4, 12),
    }
    return await save_row(session, User(**defaults | overrides))


async def create_moderator(session):
    return await create_user(session, roles=["audience", "moderator"])


async def create_token(session, user):
    token = start_auth_session(session, user, JWT_SECRET)
    await session.commit()
    return token


async def create_auth_headers(session, user):
    return {"Authorization": f"Bearer {await create_token(session, user)}"}


async def request_credentials(client, mailer, email):
    """Request a sign-in code, and return it with `email` as a request body."""
    (await client.post("/auth/code", json={"email": email})).raise_for_status()
    return {"email": email, "code": re.search(r"\d{6}", mailer.sent_emails[-1].text).group()}


async def sign_up(client, mailer, email):
    profile = {"displayName": "Noor Vale", "birthDate": "1995-04-12"}
    credentials = await request_credentials(client, mailer, email)
    return await client.post("/auth/verify", json=credentials | profile)
