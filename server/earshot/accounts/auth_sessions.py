"""Session tokens: issuing, checking and revoking."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import AuthSession, User, UserState
from earshot.core.clock import get_current_time
from earshot.core.errors import UnauthenticatedError
from earshot.core.events import EventType, publish_event

SESSION_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"
SELECT_AUTH_SESSION = select(AuthSession).where(AuthSession.id == bindparam("id"))


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def start_auth_session(session: AsyncSession, user: User, jwt_secret: str) -> str:
    """Create a session for `user` and return its token."""
    auth_session = AuthSession(id=uuid4(), user_id=user.id)
    session.add(auth_session)
    return renew_token(auth_session, jwt_secret)


def renew_token(auth_session: AuthSession, jwt_secret: str) -> str:
    """Extend the session. Earlier tokens stay valid, so a lost response signs nobody out."""
    auth_session.expires_at = get_current_time() + SESSION_LIFETIME
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, jwt_secret, JWT_ALGORITHM)


def decode_token(token: str, jwt_secret: str) -> TokenClaims:
    """Verify the signature and the expiry, but not that the session still exists."""
    try:
        claims = jwt.decode(token, jwt_secret, [JWT_ALGORITHM], {"require": ["exp", "sid", "sub"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), expires_at)


async def authenticate_token(session: AsyncSession, token: str, jwt_secret: str) -> AuthSession:
    claims = decode_token(token, jwt_secret)
    auth_session = await session.scalar(SELECT_AUTH_SESSION, {"id": claims.auth_session_id})
    if auth_session is None or auth_session.user.state != UserState.ACTIVE:
        raise UnauthenticatedError
    return auth_session


async def revoke_auth_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    await publish_event(session, EventType.SESSION_REVOKED, auth_session.id, [auth_session.user_id])
