from fastapi import APIRouter, Request

from earshot.accounts import auth_sessions, service, sign_in_codes
from earshot.accounts.dependencies import CurrentAuthSession, CurrentUser, JwtSecret
from earshot.accounts.schemas import (
    CodeRequest,
    SessionResponse,
    UserResponse,
    UserUpdate,
    VerifyRequest,
)
from earshot.core.database import DatabaseSession
from earshot.core.mail import AppMailer

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, session: DatabaseSession, mailer: AppMailer
) -> None:
    ip_address = request.client.host if request.client else "unknown"
    await sign_in_codes.send_sign_in_code(session, mailer, body.email, ip_address)


@router.post("/auth/verify")
async def verify_code(
    body: VerifyRequest, session: DatabaseSession, jwt_secret: JwtSecret
) -> SessionResponse:
    user = await service.sign_in(session, body)
    token = auth_sessions.start_auth_session(session, user, jwt_secret)
    return SessionResponse(token=token, user=await service.build_user_response(session, user))


@router.post("/auth/refresh")
async def refresh_token(
    auth_session: CurrentAuthSession, session: DatabaseSession, jwt_secret: JwtSecret
) -> SessionResponse:
    user = await service.build_user_response(session, auth_session.user)
    return SessionResponse(token=auth_sessions.renew_token(auth_session, jwt_secret), user=user)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    await auth_sessions.revoke_auth_session(session, auth_session)


@router.get("/me")
async def get_current_user(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return await service.build_user_response(session, user)


@router.patch("/me")
async def update_current_user(
    body: UserUpdate, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    await service.update_user(session, user, body)
    return await service.build_user_response(session, user)
