from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import Role, User
from earshot.core.rate_limits import RateLimit, consume_rate_limit
from earshot.moderation.locking import lock_caller_and_author
from earshot.moderation.models import Report, ReportState
from earshot.moderation.reports.errors import AlreadyReportedError, OwnContentError
from earshot.moderation.reports.schemas import ReportCreate
from earshot.moderation.reports.snapshots import capture_content
from earshot.notifications.models import NotificationType
from earshot.notifications.service import NotificationContent, notify_users

REPORT_LIMIT = RateLimit("reports", 20, timedelta(days=1), "You can send up to 20 reports a day.")


async def submit_report(session: AsyncSession, reporter: User, request: ReportCreate) -> Report:
    snapshot = await capture_content(session, request.target_type, request.target_id, reporter.id)
    if snapshot.author_id == reporter.id:
        raise OwnContentError
    await lock_caller_and_author(session, reporter, snapshot.author_id)
    open_reports = await session.scalars(
        select(Report).where(
            Report.target_id == request.target_id, Report.state == ReportState.OPEN
        )
    )
    earlier_reporter_ids = {report.reporter_id for report in open_reports}
    if reporter.id in earlier_reporter_ids:
        raise AlreadyReportedError
    await consume_rate_limit(session, REPORT_LIMIT, reporter.id)

    report = Report(reporter_id=reporter.id, **vars(request), **asdict(snapshot))
    session.add(report)
    await session.flush()
    if not earlier_reporter_ids:
        await _notify_moderators(session, report)
    return report


async def _notify_moderators(session: AsyncSession, report: Report) -> None:
    """The text has no name, so that an account deletion has nothing to erase from it."""
    moderator_ids = select(User.id).where(
        User.roles.contains([Role.MODERATOR]), User.id.is_distinct_from(report.author_id)
    )
    content = NotificationContent(
        type=NotificationType.REPORT_SUBMITTED,
        title="A report needs review",
        body=f"Someone reported a {report.target_type}.",
    )
    await notify_users(session, moderator_ids, content)
