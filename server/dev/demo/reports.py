"""Seeds open reports for the moderator to decide."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.dates import build_instant
from dev.demo.profiles import Profiles
from earshot.bands.models import Track
from earshot.moderation.reports.schemas import ReportCreate
from earshot.moderation.reports.submission import submit_report

REPORTER_NAME = "Gus Tanner"


async def seed_reports(session: AsyncSession, profiles: Profiles) -> None:
    requests = [
        ReportCreate(
            target_type="venue",
            target_id=profiles.venues["Velvet Room"].id,
            reason="misleading",
            note="This place changed hands last month. The old manager still runs this page.",
        ),
        ReportCreate(
            target_type="track",
            target_id=await session.scalar(select(Track.id).where(Track.title == "Parallax")),
            reason="copyright",
            note="The main loop is taken from a record that I produced.",
        ),
        ReportCreate(
            target_type="band", target_id=profiles.bands["Peach Arcade"].id, reason="spam"
        ),
    ]
    for day_offset, request in enumerate(requests, start=-len(requests)):
        report = await submit_report(session, profiles.users[REPORTER_NAME], request)
        report.created_at = build_instant(day_offset)
