from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from earshot.accounts.dependencies import CurrentUser
from earshot.bookings.agreements import ending, queries, signing
from earshot.bookings.agreements.schemas import (
    AgreementDetail,
    AgreementResponse,
    CancelRequest,
    SignRequest,
)
from earshot.core.database import DatabaseSession
from earshot.core.pagination import Page, PageQuery

router = APIRouter(tags=["agreements"])


@router.get("/agreements")
async def list_agreements(
    user: CurrentUser,
    session: DatabaseSession,
    page: PageQuery,
    band_id: Annotated[UUID | None, Query(alias="bandId")] = None,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
) -> Page[AgreementResponse]:
    return await queries.list_agreements(session, user.id, page, band_id=band_id, venue_id=venue_id)


@router.get("/agreements/{agreement_id}")
async def get_agreement(
    agreement_id: UUID, user: CurrentUser, session: DatabaseSession
) -> AgreementDetail:
    return await queries.get_agreement_detail(session, agreement_id, user.id)


@router.post("/agreements/{agreement_id}/sign")
async def sign_agreement(
    agreement_id: UUID, body: SignRequest, user: CurrentUser, session: DatabaseSession
) -> AgreementDetail:
    await signing.sign_agreement(session, agreement_id, user.id, body.proposal_id)
    return await queries.get_agreement_detail(session, agreement_id, user.id)


@router.post("/agreements/{agreement_id}/cancel")
async def cancel_agreement(
    agreement_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    body: CancelRequest | None = None,
) -> AgreementDetail:
    await ending.cancel_agreement(session, agreement_id, user.id, body.reason if body else "")
    return await queries.get_agreement_detail(session, agreement_id, user.id)
