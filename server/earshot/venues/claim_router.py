from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.errors import NotFoundError
from earshot.core.file_storage import AppFileStorage
from earshot.core.uploads import create_upload_router, describe_upload_form, read_upload_form
from earshot.venues import claims
from earshot.venues.schemas import ClaimForm, ClaimResponse
from earshot.venues.service import get_venue

PROOF_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter()
upload_router = create_upload_router(claims.PROOF_RULE, "claims")


@upload_router.post(
    "/venues/{venue_id}/claims",
    status_code=201,
    openapi_extra=describe_upload_form(ClaimForm, claims.PROOF_RULE),
)
async def submit_claim(
    venue_id: UUID,
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> ClaimResponse:
    await claims.require_claimable_venue(session, await get_venue(session, venue_id), user.id)
    async with read_upload_form(request, session, ClaimForm) as form:
        claim = await claims.submit_claim(session, storage, venue_id, user, form.proof)
    return ClaimResponse.model_validate(claim)


@router.delete("/claims/{claim_id}", status_code=204)
async def withdraw_claim(
    claim_id: UUID, user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> None:
    await claims.withdraw_claim(session, storage, claim_id, user)


@router.get("/claims/{claim_id}/proof", response_class=FileResponse)
async def download_proof(
    claim_id: UUID, user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> FileResponse:
    """Only the claimant and moderators can read a proof."""
    claim = await claims.get_claim(session, claim_id, user)
    path = storage.get_path(claim.proof_key) if claim.proof_key else None
    if path is None or not await aiofiles.os.path.isfile(path):
        raise NotFoundError("proof")
    return FileResponse(
        path,
        headers=PROOF_HEADERS,
        media_type=claim.proof_media_type,
        filename=f"proof{path.suffix}",
    )


router.include_router(upload_router)
