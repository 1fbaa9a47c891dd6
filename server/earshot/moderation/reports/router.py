from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentModerator, CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.file_storage import AppFileStorage
from earshot.core.pagination import Page, PageQuery
from earshot.moderation.models import ReportState
from earshot.moderation.reports import decisions, queries, submission
from earshot.moderation.reports.schemas import (
    ModerationReport,
    ReportCreate,
    ReportDecision,
    ReportResponse,
)

router = APIRouter()


@router.post("/reports", status_code=201)
async def submit_report(
    body: ReportCreate, user: CurrentUser, session: DatabaseSession
) -> ReportResponse:
    return ReportResponse.model_validate(await submission.submit_report(session, user, body))


@router.get("/moderation/reports")
async def list_reports(
    moderator: CurrentModerator,
    session: DatabaseSession,
    page: PageQuery,
    state: ReportState = ReportState.OPEN,
) -> Page[ModerationReport]:
    return await queries.list_reports(session, state, moderator.id, page)


@router.post("/moderation/reports/{report_id}/dismiss")
async def dismiss_report(
    report_id: UUID, moderator: CurrentModerator, session: DatabaseSession
) -> ModerationReport:
    await decisions.dismiss_report(session, report_id, moderator.id)
    return await queries.get_report(session, report_id, moderator.id)


@router.post("/moderation/reports/{report_id}/uphold")
async def uphold_report(
    report_id: UUID,
    body: ReportDecision,
    moderator: CurrentModerator,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> ModerationReport:
    await decisions.uphold_report(session, storage, report_id, moderator.id, body.actions)
    return await queries.get_report(session, report_id, moderator.id)
