from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.core.errors import ConflictError
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.moderation.locking import lock_caller_and_author
from earshot.moderation.models import Report, ReportState
from earshot.moderation.reports.schemas import ReportCreate
from earshot.moderation.reports.snapshots import capture_content

REPORT_LIMIT = RateLimit("reports", 20, timedelta(days=1), "You can send up to 20 reports a day.")


class OwnContentError(ConflictError):
    code = "own_content"
    message = "That's your own, so you can't report it."


class AlreadyReportedError(ConflictError):
    code = "already_reported"
    message = "You've already reported this. A moderator will look at it."


async def submit_report(session: AsyncSession, reporter: User, request: ReportCreate) -> Report:
    snapshot = await capture_content(session, request.target_type, request.target_id, reporter.id)
    if snapshot.author_id == reporter.id:
        raise OwnContentError
    await lock_caller_and_author(session, reporter, snapshot.author_id)
    open_report_id = await session.scalar(
        select(Report.id).where(
            Report.target_id == request.target_id,
            Report.reporter_id == reporter.id,
            Report.state == ReportState.OPEN,
        )
    )
    if open_report_id:
        raise AlreadyReportedError
    await consume_rate_limit(session, REPORT_LIMIT, reporter.id)

    report = Report(reporter_id=reporter.id, **dict(request), **asdict(snapshot))
    session.add(report)
    await session.flush()
    return report
