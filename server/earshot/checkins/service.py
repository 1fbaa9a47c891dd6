from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.accounts.service import lock_active_user
from earshot.badges.rules import POINTS_PER_CHECK_IN, get_rank_tier
from earshot.badges.schemas import AwardedBadge
from earshot.badges.service import MetricCounts, award_badges, build_rank, list_badge_progress
from earshot.checkins.errors import (
    AlreadyCheckedInError,
    CancelledGigCheckInError,
    CheckInClosedError,
    CheckInNotOpenError,
    OutsideCheckInRadiusError,
)
from earshot.checkins.models import CheckIn
from earshot.checkins.schemas import (
    CheckInRequest,
    CheckInResponse,
    CheckInResult,
    ProgressResponse,
)
from earshot.core.clock import get_current_time
from earshot.core.errors import NotFoundError
from earshot.core.geography import Point, build_distance_expression
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.check_in_terms import build_check_in_terms
from earshot.gigs.models import Gig, GigState
from earshot.gigs.queries import build_gig_summary, select_gig_summaries
from earshot.gigs.schemas import GigSummary


async def check_in_user(
    session: AsyncSession, user: User, request: CheckInRequest
) -> CheckInResult:
    # The user's row lock serializes parallel requests, so points and badges are added once.
    await lock_active_user(session, user)
    gig, distance_meters = await _get_gig_and_distance(session, request)
    if await session.scalar(
        select(exists().where(CheckIn.user_id == user.id, CheckIn.gig_id == gig.id))
    ):
        raise AlreadyCheckedInError
    current_time = get_current_time()
    _validate_check_in(gig, distance_meters, current_time)

    previous_tier = get_rank_tier(user.rank_points)
    check_in = CheckIn(
        user_id=user.id, gig_id=gig.id, lat=request.lat, lng=request.lng, at=current_time
    )
    new_badges = await record_check_in(session, user, check_in)
    return CheckInResult(
        **vars(_build_check_in_response(check_in, gig)),
        new_badges=new_badges,
        rank_points=user.rank_points,
        rank=build_rank(user.rank_points),
        is_new_rank=get_rank_tier(user.rank_points) != previous_tier,
    )


async def _get_gig_and_distance(
    session: AsyncSession, request: CheckInRequest
) -> tuple[GigSummary, float]:
    distance_km = build_distance_expression(Gig.lat, Gig.lng, Point(request.lat, request.lng))
    result = await session.execute(
        select_gig_summaries()
        .add_columns(distance_km.label("distance_km"))
        .where(Gig.id == request.gig_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("gig")
    # Rounding to millimetres keeps floating-point error from refusing the limit itself.
    return build_gig_summary(row), round(row.distance_km * 1000, 3)


def _validate_check_in(gig: GigSummary, distance_meters: float, current_time: datetime) -> None:
    terms = build_check_in_terms(gig.starts_at, gig.time_zone)
    if gig.state == GigState.CANCELLED:
        raise CancelledGigCheckInError
    if current_time < terms.opens_at:
        raise CheckInNotOpenError(terms.opens_at, gig.time_zone)
    if current_time > terms.closes_at:
        raise CheckInClosedError
    if distance_meters > terms.radius_meters:
        raise OutsideCheckInRadiusError(distance_meters)


async def record_check_in(
    session: AsyncSession, user: User, check_in: CheckIn
) -> list[AwardedBadge]:
    """Save a valid `check_in` of the locked `user` with its points. Return the new badges."""
    session.add(check_in)
    user.rank_points += POINTS_PER_CHECK_IN
    user.check_in_count += 1
    return await award_badges(session, user.id, await _count_metrics(session, user), check_in.at)


async def _count_metrics(session: AsyncSession, user: User) -> MetricCounts:
    result = await session.execute(
        select(func.count(Gig.style.distinct())).join(CheckIn).where(CheckIn.user_id == user.id)
    )
    return {"gigs": user.check_in_count, "styles": result.scalar_one()}


async def get_progress(session: AsyncSession, user: User) -> ProgressResponse:
    return ProgressResponse(
        rank_points=user.rank_points,
        check_in_count=user.check_in_count,
        rank=build_rank(user.rank_points),
        badges=await list_badge_progress(session, user.id, await _count_metrics(session, user)),
    )


async def list_check_ins(
    session: AsyncSession, user: User, gig_id: UUID | None, page: PageRequest
) -> Page[CheckInResponse]:
    statement = (
        select_gig_summaries()
        .add_columns(CheckIn)
        .join(CheckIn, CheckIn.gig_id == Gig.id)
        .where(CheckIn.user_id == user.id)
    )
    if gig_id is not None:
        statement = statement.where(CheckIn.gig_id == gig_id)
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[CheckIn.at, CheckIn.id], descending=True
    )
    items = [_build_check_in_response(row.CheckIn, build_gig_summary(row)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def _build_check_in_response(check_in: CheckIn, gig: GigSummary) -> CheckInResponse:
    return CheckInResponse(
        id=check_in.id, gig_id=gig.id, at=check_in.at, points=POINTS_PER_CHECK_IN, gig=gig
    )
