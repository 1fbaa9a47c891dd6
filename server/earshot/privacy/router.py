from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.accounts.schemas import CodeCredentials
from earshot.core.database import DatabaseSession
from earshot.core.file_storage import AppFileStorage
from earshot.privacy import band_deletion, deletion, export
from earshot.privacy.schemas import AccountExport
from earshot.privacy.suspended_accounts import authenticate_suspended_user

router = APIRouter(tags=["privacy"])


@router.get("/me/export")
async def export_account(user: CurrentUser, session: DatabaseSession) -> AccountExport:
    return await export.export_account(session, user)


@router.delete("/me", status_code=204)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> None:
    await deletion.delete_account(session, storage, user)


@router.post("/suspended-account/export")
async def export_suspended_account(
    body: CodeCredentials, session: DatabaseSession
) -> AccountExport:
    return await export.export_account(session, await authenticate_suspended_user(session, body))


@router.post("/suspended-account/delete", status_code=204)
async def delete_suspended_account(
    body: CodeCredentials, session: DatabaseSession, storage: AppFileStorage
) -> None:
    user = await authenticate_suspended_user(session, body)
    await deletion.delete_account(session, storage, user)


@router.delete("/bands/{band_id}", status_code=204)
async def delete_band(
    band_id: UUID, user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> None:
    await band_deletion.delete_band(session, storage, user, band_id)
