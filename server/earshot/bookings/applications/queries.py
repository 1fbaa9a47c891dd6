"""Lists a user's applications."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, case
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.applications.responses import build_application_responses
from earshot.bookings.applications.schemas import ApplicationResponse
from earshot.bookings.applications.unanswered import build_unanswered_condition
from earshot.bookings.models import OPEN_APPLICATION_STATES, Application, Slot
from earshot.bookings.parties import build_party_condition
from earshot.bookings.queries import select_applications
from earshot.core.clock import get_current_time
from earshot.core.pagination import Page, PageRequest, fetch_page


@dataclass(frozen=True)
class ApplicationFilter:
    band_id: UUID | None
    venue_id: UUID | None
    unanswered_only: bool


async def list_applications(
    session: AsyncSession, user_id: UUID, filters: ApplicationFilter, page: PageRequest
) -> Page[ApplicationResponse]:
    """List unanswered, then open, then other applications, each group from the newest."""
    is_unanswered = build_unanswered_condition(user_id)
    is_open = and_(
        Application.state.in_(OPEN_APPLICATION_STATES), Slot.starts_at > get_current_time()
    )
    priority = case((is_unanswered, 2), (is_open, 1), else_=0)

    statement = select_applications().where(build_party_condition(user_id))
    if filters.band_id:
        statement = statement.where(
            Application.band_id == filters.band_id, Application.band_user_id == user_id
        )
    if filters.venue_id:
        statement = statement.where(
            Slot.venue_id == filters.venue_id, Application.venue_user_id == user_id
        )
    if filters.unanswered_only:
        statement = statement.where(is_unanswered)

    rows, next_cursor = await fetch_page(
        session,
        statement,
        page,
        sort_columns=[priority, Application.created_at, Application.id],
        descending=True,
    )
    items = await build_application_responses(session, [row.Application for row in rows], user_id)
    return Page(items=items, next_cursor=next_cursor)
