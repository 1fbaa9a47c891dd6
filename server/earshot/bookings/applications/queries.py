"""Lists and counts a user's applications."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.applications.responses import build_application_responses
from earshot.bookings.applications.schemas import ApplicationResponse
from earshot.bookings.models import OPEN_APPLICATION_STATES, Application, Slot
from earshot.bookings.parties import build_party_condition
from earshot.bookings.queries import select_applications
from earshot.bookings.unanswered import build_unanswered_condition
from earshot.core.clock import CURRENT_TIME
from earshot.core.pagination import Page, PageRequest, fetch_page, restrict_to_ids

IS_UNANSWERED = build_unanswered_condition(bindparam("viewer_id"))
IS_OPEN = and_(Application.state.in_(OPEN_APPLICATION_STATES), Slot.starts_at > CURRENT_TIME)
PRIORITY = case((IS_UNANSWERED, 2), (IS_OPEN, 1), else_=0)
SELECT_APPLICATIONS = restrict_to_ids(select_applications(), Application.id)


@dataclass(frozen=True)
class ApplicationFilter:
    band_id: UUID | None
    venue_id: UUID | None
    unanswered_only: bool


async def list_applications(
    session: AsyncSession, user_id: UUID, filters: ApplicationFilter, page: PageRequest
) -> Page[ApplicationResponse]:
    """List unanswered, then open, then other applications, each group from the newest."""
    statement = select(Application.id).join(Application.slot).where(build_party_condition(user_id))
    if filters.band_id:
        statement = statement.where(
            Application.band_id == filters.band_id, Application.band_user_id == user_id
        )
    if filters.venue_id:
        statement = statement.where(
            Slot.venue_id == filters.venue_id, Application.venue_user_id == user_id
        )
    if filters.unanswered_only:
        statement = statement.where(IS_UNANSWERED)

    rows, next_cursor = await fetch_page(
        session,
        statement.params(viewer_id=user_id),
        page,
        sort_columns=[PRIORITY, Application.created_at, Application.id],
        descending=True,
    )
    applications = await session.scalars(SELECT_APPLICATIONS, {"ids": [row.id for row in rows]})
    items = await build_application_responses(session, applications.all(), user_id)
    return Page(items=items, next_cursor=next_cursor)


async def count_unanswered_applications(session: AsyncSession, user_id: UUID) -> dict[UUID, int]:
    """Return the counts by the id of the user's band or venue."""
    profile_id = case(
        (Application.band_user_id == user_id, Application.band_id), else_=Slot.venue_id
    ).label("profile_id")
    rows = await session.execute(
        select(profile_id, func.count().label("application_count"))
        .join_from(Application, Slot)
        .where(build_party_condition(user_id), build_unanswered_condition(user_id))
        .group_by(profile_id)
    )
    return {row.profile_id: row.application_count for row in rows}
