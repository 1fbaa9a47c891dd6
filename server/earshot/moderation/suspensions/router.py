from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentModerator
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.moderation.suspensions import service
from earshot.moderation.suspensions.schemas import SuspensionResponse

router = APIRouter()


@router.get("/moderation/suspensions")
async def list_suspensions(
    _moderator: CurrentModerator, session: DatabaseSession, page: PageQuery
) -> Page[SuspensionResponse]:
    return await service.list_suspensions(session, page)


@router.delete("/moderation/suspensions/{user_id}", status_code=204)
async def lift_suspension(
    user_id: UUID, moderator: CurrentModerator, session: DatabaseSession
) -> None:
    await service.lift_suspension(session, user_id, moderator.id)
