from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.checkins import service
from earshot.checkins.schemas import (
    CheckInRequest,
    CheckInResponse,
    CheckInResult,
    ProgressResponse,
)
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery

router = APIRouter(tags=["checkins"])


@router.post("/checkins", status_code=201)
async def create_check_in(
    body: CheckInRequest, user: CurrentUser, session: DatabaseSession
) -> CheckInResult:
    return await service.check_in_user(session, user, body)


@router.get("/checkins")
async def list_check_ins(
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    gig_id: Annotated[UUID | None, Query(alias="gigId")] = None,
) -> Page[CheckInResponse]:
    return await service.list_check_ins(session, user, gig_id, page)


@router.get("/me/progress")
async def get_progress(user: CurrentUser, session: DatabaseSession) -> ProgressResponse:
    return await service.get_progress(session, user)
