"""Reports as a moderator sees them. A moderator never sees a report of their own content."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User, UserState
from earshot.bands.models import Band, Track
from earshot.bookings.negotiation_models import Message
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.models import Gig
from earshot.moderation.models import ModerationAction, Report, ReportState, ReportTargetType
from earshot.moderation.reports.schemas import ModerationReport, ReportRecord
from earshot.venues.models import Venue


async def list_reports(
    session: AsyncSession, state: ReportState, moderator_id: UUID, page: PageRequest
) -> Page[ModerationReport]:
    """List open reports oldest first, or decided reports newest first."""
    rows, next_cursor = await fetch_page(
        session,
        _select_reports(moderator_id).where(Report.state == state),
        page,
        sort_columns=(Report.created_at, Report.id),
        descending=state != ReportState.OPEN,
    )
    return Page(items=[_build_report(row) for row in rows], next_cursor=next_cursor)


async def get_report(
    session: AsyncSession, report_id: UUID, moderator_id: UUID
) -> ModerationReport:
    result = await session.execute(
        _select_reports(moderator_id)
        .where(Report.id == report_id)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("report")
    return _build_report(row)


def _select_reports(moderator_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(Report, User, Band, Venue, Track)
        .add_columns(Gig.id.label("gig_id"), Message.id.label("message_id"))
        .select_from(Report)
        .outerjoin(User, User.id == Report.author_id)
        .outerjoin(Band, and_(Band.id == Report.band_id, Band.removed_at.is_(None)))
        .outerjoin(Venue, and_(Venue.id == Report.venue_id, Venue.removed_at.is_(None)))
        .outerjoin(Track, Track.id == Report.target_id)
        .outerjoin(Gig, and_(Gig.id == Report.target_id, Gig.removed_at.is_(None)))
        .outerjoin(Message, and_(Message.id == Report.target_id, Message.removed_at.is_(None)))
        .where(Report.author_id.is_distinct_from(moderator_id))
    )


def _build_report(row: Row[*tuple[Any, ...]]) -> ModerationReport:
    return ModerationReport(
        **vars(ReportRecord.model_validate(row.Report)),
        author=row.User,
        band=row.Band,
        venue=row.Venue,
        track=row.Track,
        allowed_actions=_list_allowed_actions(row) if row.Report.state == ReportState.OPEN else [],
    )


def _list_allowed_actions(row: Row[*tuple[Any, ...]]) -> list[ModerationAction]:
    published_targets = {
        ReportTargetType.GIG: row.gig_id,
        ReportTargetType.BAND: row.Band,
        ReportTargetType.TRACK: row.Track,
        ReportTargetType.VENUE: row.Venue,
        ReportTargetType.MESSAGE: row.message_id,
    }
    is_author_venue_owner = row.Venue and row.Venue.is_owned_by(row.Report.author_id)
    conditions = {
        ModerationAction.TAKE_DOWN: published_targets[row.Report.target_type] is not None,
        ModerationAction.REVOKE_VERIFICATION: is_author_venue_owner,
        ModerationAction.SUSPEND: row.User and row.User.state == UserState.ACTIVE,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
