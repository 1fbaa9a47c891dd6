from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.bookings import queries as booking_queries
from earshot.bookings.applications import queries, service
from earshot.bookings.applications.comparison import ComparisonOrder, compare_applications
from earshot.bookings.applications.responses import build_application_response
from earshot.bookings.applications.schemas import (
    ApplicationCreate,
    ApplicationResponse,
    ComparedApplication,
    ComparisonColumn,
    UnansweredCounts,
)
from earshot.bookings.negotiations import proposals
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery

router = APIRouter(tags=["applications"])


@router.post("/applications", status_code=201)
async def create_application(
    body: ApplicationCreate, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await service.create_application(session, user, body)
    return await build_application_response(session, application, user.id)


@router.get("/applications")
async def list_applications(
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    band_id: Annotated[UUID | None, Query(alias="bandId")] = None,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
    unanswered_only: Annotated[bool, Query(alias="unansweredOnly")] = False,
) -> Page[ApplicationResponse]:
    filters = queries.ApplicationFilter(band_id, venue_id, unanswered_only)
    return await queries.list_applications(session, user.id, filters, page)


@router.get("/me/unanswered-counts")
async def get_unanswered_counts(user: CurrentUser, session: DatabaseSession) -> UnansweredCounts:
    return UnansweredCounts(counts=await queries.count_unanswered_applications(session, user.id))


@router.get("/slots/{slot_id}/applications")
async def list_slot_applications(
    slot_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    sort: ComparisonColumn = ComparisonColumn.RIDER_MATCH,
    descending: bool = True,
) -> Page[ComparedApplication]:
    slot = await booking_queries.get_published_slot(session, slot_id, user.id)
    return await compare_applications(session, slot, ComparisonOrder(sort, descending), page)


@router.get("/applications/{application_id}")
async def get_application(
    application_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await booking_queries.get_application(session, application_id, user.id)
    return await build_application_response(session, application, user.id)


@router.post("/applications/{application_id}/shortlist")
async def shortlist_application(
    application_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await service.set_shortlisted(
        session, application_id, user.id, is_shortlisted=True
    )
    return await build_application_response(session, application, user.id)


@router.post("/applications/{application_id}/unshortlist")
async def unshortlist_application(
    application_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await service.set_shortlisted(
        session, application_id, user.id, is_shortlisted=False
    )
    return await build_application_response(session, application, user.id)


@router.post("/applications/{application_id}/negotiate")
async def open_negotiation(
    application_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await proposals.open_negotiation(session, application_id, user.id)
    return await build_application_response(session, application, user.id)


@router.post("/applications/{application_id}/reject")
async def reject_application(
    application_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await service.reject_as_venue(session, application_id, user.id)
    return await build_application_response(session, application, user.id)


@router.post("/applications/{application_id}/withdraw")
async def withdraw_application(
    application_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ApplicationResponse:
    application = await service.withdraw_as_band(session, application_id, user.id)
    return await build_application_response(session, application, user.id)
