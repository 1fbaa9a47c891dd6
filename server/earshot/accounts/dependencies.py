"""Route parameters that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import HTTPConnection

from earshot.accounts.auth_sessions import authenticate_token
from earshot.accounts.models import AuthSession, Role, User
from earshot.core.database import DatabaseSession
from earshot.core.errors import ForbiddenError, UnauthenticatedError
from earshot.settings import Settings


async def _get_jwt_secret(connection: HTTPConnection) -> str:
    settings: Settings = connection.app.state.settings
    return settings.jwt_secret.get_secret_value()


JwtSecret = Annotated[str, Depends(_get_jwt_secret)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def _get_auth_session(
    session: DatabaseSession, bearer: BearerCredentials, jwt_secret: JwtSecret
) -> AuthSession:
    if bearer is None:
        raise UnauthenticatedError
    return await authenticate_token(session, bearer.credentials, jwt_secret)


CurrentAuthSession = Annotated[AuthSession, Depends(_get_auth_session)]


async def _get_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(_get_user)]


async def _get_moderator(user: CurrentUser) -> User:
    if Role.MODERATOR not in user.roles:
        raise ForbiddenError("Only moderators can do that.")
    return user


CurrentModerator = Annotated[User, Depends(_get_moderator)]
