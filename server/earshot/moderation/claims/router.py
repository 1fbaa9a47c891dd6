from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentModerator
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.moderation.claims import queries, service
from earshot.moderation.claims.schemas import ClaimRejection, ModerationClaim
from earshot.venues.models import ClaimState
from earshot.venues.schemas import ClaimResponse

router = APIRouter()


@router.get("/moderation/claims")
async def list_claims(
    moderator: CurrentModerator,
    session: DatabaseSession,
    page: PageQuery,
    state: ClaimState = ClaimState.PENDING,
) -> Page[ModerationClaim]:
    return await queries.list_claims(session, state, moderator.id, page)


@router.post("/moderation/claims/{claim_id}/approve")
async def approve_claim(
    claim_id: UUID, moderator: CurrentModerator, session: DatabaseSession
) -> ClaimResponse:
    return ClaimResponse.model_validate(await service.approve_claim(session, claim_id, moderator))


@router.post("/moderation/claims/{claim_id}/reject")
async def reject_claim(
    claim_id: UUID, body: ClaimRejection, moderator: CurrentModerator, session: DatabaseSession
) -> ClaimResponse:
    claim = await service.reject_claim(session, claim_id, moderator, body.reason)
    return ClaimResponse.model_validate(claim)
