"""Dismisses and upholds reports. A report's lock is taken after the account locks."""

from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.account_locking import lock_accounts
from earshot.core.clock import get_current_time
from earshot.core.database import lock_rows
from earshot.core.file_storage import FileStorage
from earshot.moderation.counterparties import notify_counterparties
from earshot.moderation.models import ModerationAction, Report, ReportState
from earshot.moderation.reports.errors import ActionUnavailableError, ReportAlreadyDecidedError
from earshot.moderation.reports.queries import get_report
from earshot.moderation.reports.schemas import ModerationReport
from earshot.moderation.suspensions.service import suspend_user
from earshot.moderation.takedowns import take_down_content
from earshot.moderation.verification import revoke_verification

logger = structlog.get_logger()


async def dismiss_report(session: AsyncSession, report_id: UUID, moderator_id: UUID) -> None:
    await _lock_open_report(session, report_id, moderator_id)
    await _close_reports(session, Report.id == report_id, set())
    logger.info("report_dismissed", report_id=str(report_id), moderator_id=str(moderator_id))


async def uphold_report(
    session: AsyncSession,
    storage: FileStorage,
    report_id: UUID,
    moderator_id: UUID,
    actions: set[ModerationAction],
) -> None:
    """Apply all of `actions` or none. A takedown also closes the content's other reports."""
    await _lock_affected_rows(session, await get_report(session, report_id, moderator_id))
    report = await _lock_open_report(session, report_id, moderator_id)
    if not actions.issubset(report.allowed_actions):
        raise ActionUnavailableError

    await _close_reports(session, Report.id == report.id, actions)
    if report.venue and ModerationAction.REVOKE_VERIFICATION in actions:
        await revoke_verification(session, report.venue.id)
    if ModerationAction.TAKE_DOWN in actions:
        await take_down_content(session, storage, report.target_type, report.target_id)
        await _close_reports(
            session, Report.target_id == report.target_id, {ModerationAction.TAKE_DOWN}
        )
    # After the other actions, because a suspended account receives no notifications.
    if report.author and ModerationAction.SUSPEND in actions:
        await suspend_user(session, report.author.id, report.reason)
    if report.author and actions - {ModerationAction.TAKE_DOWN}:
        await notify_counterparties(session, report.author.id)
    logger.info("report_upheld", report_id=str(report_id), moderator_id=str(moderator_id))


async def _lock_affected_rows(session: AsyncSession, report: ModerationReport) -> None:
    user_ids = [report.author.id] if report.author else []
    await lock_accounts(session, user_ids, [report.venue.id] if report.venue else [])


async def _lock_open_report(
    session: AsyncSession, report_id: UUID, moderator_id: UUID
) -> ModerationReport:
    await lock_rows(session, Report, [report_id])
    report = await get_report(session, report_id, moderator_id)
    if report.state != ReportState.OPEN:
        raise ReportAlreadyDecidedError
    return report


async def _close_reports(
    session: AsyncSession, condition: ColumnElement[bool], actions: set[ModerationAction]
) -> None:
    await session.execute(
        update(Report)
        .where(condition, Report.state == ReportState.OPEN)
        .values(
            state=ReportState.UPHELD if actions else ReportState.DISMISSED,
            applied_actions=[action for action in ModerationAction if action in actions],
            decided_at=get_current_time(),
        )
    )
