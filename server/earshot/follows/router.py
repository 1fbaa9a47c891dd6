from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.pagination import PageQuery
from earshot.follows import service
from earshot.follows.schemas import FollowedBandPage, FollowRequest, FollowStatus

router = APIRouter(tags=["follows"])


@router.get("/follows")
async def list_followed_bands(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> FollowedBandPage:
    return await service.list_followed_bands(session, user, page)


@router.post("/follows", status_code=201)
async def follow_band(
    body: FollowRequest, user: CurrentUser, session: DatabaseSession
) -> FollowStatus:
    await service.follow_band(session, user, body.band_id)
    return await service.get_follow_status(session, user, body.band_id)


@router.get("/follows/{band_id}")
async def get_follow_status(
    band_id: UUID, user: CurrentUser, session: DatabaseSession
) -> FollowStatus:
    return await service.get_follow_status(session, user, band_id)


@router.delete("/follows/{band_id}")
async def unfollow_band(band_id: UUID, user: CurrentUser, session: DatabaseSession) -> FollowStatus:
    await service.unfollow_band(session, user, band_id)
    return await service.get_follow_status(session, user, band_id)
