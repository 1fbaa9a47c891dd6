from typing import Any
from uuid import UUID

from sqlalchemy import Double, Row, Select, and_, case, cast, delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.accounts.service import lock_active_user
from earshot.checkins.models import CheckIn
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.models import Gig, GigState, Plan
from earshot.gigs.queries import build_gig_detail, select_gig_details
from earshot.gigs.timing import build_ended_condition
from earshot.plans.errors import CancelledGigPlanError
from earshot.plans.schemas import PlanResponse


def _select_plans(user: User) -> Select[*tuple[Any, ...]]:
    is_past = build_ended_condition(Gig.starts_at)
    return (
        select_gig_details()
        .add_columns(Plan, CheckIn.at.label("checked_in_at"), is_past.label("is_past"))
        .join(Plan, Plan.gig_id == Gig.id)
        .outerjoin(CheckIn, and_(CheckIn.user_id == user.id, CheckIn.gig_id == Gig.id))
        .where(Plan.user_id == user.id)
    )


def _build_plan_response(row: Row[*tuple[Any, ...]]) -> PlanResponse:
    return PlanResponse(
        gig_id=row.Plan.gig_id,
        calendar_event_id=row.Plan.calendar_event_id,
        created_at=row.Plan.created_at,
        checked_in_at=row.checked_in_at,
        is_past=row.is_past,
        gig=build_gig_detail(row),
    )


async def list_plans(session: AsyncSession, user: User, page: PageRequest) -> Page[PlanResponse]:
    """List upcoming plans, soonest first, and then past plans, latest first."""
    statement = _select_plans(user)
    is_past = statement.selected_columns.is_past
    start_seconds = cast(func.extract("epoch", Gig.starts_at), Double)
    start_order = case((is_past, -start_seconds), else_=start_seconds)
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[is_past, start_order, Gig.id]
    )
    return Page(items=[_build_plan_response(row) for row in rows], next_cursor=next_cursor)


async def get_plan(session: AsyncSession, user: User, gig_id: UUID) -> PlanResponse:
    result = await session.execute(_select_plans(user).where(Gig.id == gig_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("plan")
    return _build_plan_response(row)


async def add_plan(session: AsyncSession, user: User, gig_id: UUID) -> None:
    await lock_active_user(session, user)
    # The shared lock makes a concurrent cancellation wait, so that it notifies this user too.
    gig = await session.get(Gig, gig_id, with_for_update={"read": True})
    if gig is None or gig.removed_at:
        raise NotFoundError("gig")
    if await session.get(Plan, (user.id, gig_id)):
        return
    if gig.state == GigState.CANCELLED:
        raise CancelledGigPlanError
    session.add(Plan(user_id=user.id, gig_id=gig_id))


async def set_calendar_event_id(
    session: AsyncSession, user: User, gig_id: UUID, calendar_event_id: str | None
) -> None:
    await session.execute(
        update(Plan)
        .where(Plan.user_id == user.id, Plan.gig_id == gig_id)
        .values(calendar_event_id=calendar_event_id)
    )


async def remove_plan(session: AsyncSession, user: User, gig_id: UUID) -> None:
    await session.execute(delete(Plan).where(Plan.user_id == user.id, Plan.gig_id == gig_id))
