from uuid import UUID

from fastapi import APIRouter

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery
from earshot.plans import service
from earshot.plans.schemas import PlanRequest, PlanResponse, PlanUpdate

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[PlanResponse]:
    return await service.list_plans(session, user, page)


@router.post("/plans", status_code=201)
async def add_plan(body: PlanRequest, user: CurrentUser, session: DatabaseSession) -> PlanResponse:
    await service.add_plan(session, user, body.gig_id)
    return await service.get_plan(session, user, body.gig_id)


@router.patch("/plans/{gig_id}")
async def update_plan(
    gig_id: UUID, body: PlanUpdate, user: CurrentUser, session: DatabaseSession
) -> PlanResponse:
    await service.set_calendar_event_id(session, user, gig_id, body.calendar_event_id)
    return await service.get_plan(session, user, gig_id)


@router.delete("/plans/{gig_id}", status_code=204)
async def remove_plan(gig_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.remove_plan(session, user, gig_id)
