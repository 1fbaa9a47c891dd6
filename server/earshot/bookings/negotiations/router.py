from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.bookings.negotiations import proposals, read_positions, timeline
from earshot.bookings.negotiations.responses import build_proposal_response
from earshot.bookings.negotiations.schemas import (
    MessageResponse,
    ProposalCreate,
    ProposalResponse,
    ReadPositionUpdate,
    SequenceNumber,
    TimelineEntry,
)
from earshot.bookings.queries import get_application
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery

router = APIRouter(tags=["negotiations"])


@router.post("/proposals", status_code=201)
async def create_proposal(
    body: ProposalCreate, user: CurrentUser, session: DatabaseSession
) -> ProposalResponse:
    return build_proposal_response(await proposals.create_counter_proposal(session, user.id, body))


@router.get("/applications/{application_id}/timeline")
async def list_timeline_entries(
    application_id: UUID, user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[TimelineEntry]:
    application = await get_application(session, application_id, user.id)
    return await timeline.list_timeline_entries(session, application.id, page)


@router.get("/applications/{application_id}/messages")
async def list_messages(
    application_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    after_sequence_number: Annotated[SequenceNumber, Query(alias="afterSequenceNumber")] = 0,
) -> Page[MessageResponse]:
    application = await get_application(session, application_id, user.id)
    return await timeline.list_messages(session, application.id, after_sequence_number, page)


@router.post("/applications/{application_id}/read", status_code=204)
async def mark_thread_read(
    application_id: UUID, body: ReadPositionUpdate, user: CurrentUser, session: DatabaseSession
) -> None:
    application = await get_application(session, application_id, user.id)
    await read_positions.advance_read_position(session, application, user.id, body.sequence_number)
