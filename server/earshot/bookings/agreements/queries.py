"""Reads agreements and proposals. Each agreement query is scoped to one of its parties."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Select, and_, case, cast, extract, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from earshot.bookings.agreements.responses import build_agreement_response
from earshot.bookings.agreements.schemas import AgreementDetail, AgreementResponse
from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import Agreement, AgreementState, Proposal
from earshot.bookings.negotiations.responses import build_proposal_response, select_proposals
from earshot.bookings.parties import build_party_condition
from earshot.bookings.slots.nested_responses import NestedResponseBuilder
from earshot.core.clock import CURRENT_TIME
from earshot.core.errors import NotFoundError
from earshot.core.pagination import Page, PageRequest, fetch_page
from earshot.gigs.models import Gig
from earshot.gigs.timing import build_ended_condition

IS_CURRENT = or_(
    and_(Agreement.state == AgreementState.ACTIVE, ~build_ended_condition(Agreement.starts_at)),
    and_(Agreement.state == AgreementState.PENDING_SIGNATURES, Slot.starts_at > CURRENT_TIME),
)
START_SECONDS = cast(extract("epoch", Agreement.starts_at), Double)
SORT_COLUMNS = (
    case((IS_CURRENT, 0), else_=1),
    case((IS_CURRENT, START_SECONDS), else_=-START_SECONDS),
    Agreement.id,
)


def select_agreements(viewer_id: UUID) -> Select[Agreement, UUID]:
    """Select agreements and gig ids, loaded with their application, band, slot and venue."""
    return _build_agreements_statement().where(build_party_condition(viewer_id))


@cache
def _build_agreements_statement() -> Select[Agreement, UUID]:
    application = contains_eager(Agreement.application)
    return (
        select(Agreement, Gig.id.label("gig_id"))
        .join(Agreement.application)
        .join(Application.slot)
        .outerjoin(Gig, and_(Gig.agreement_id == Agreement.id, Gig.removed_at.is_(None)))
        .options(
            application.joinedload(Application.band),
            application.contains_eager(Application.slot).joinedload(Slot.venue),
        )
    )


def _build_responses(rows: Sequence[Any], viewer_id: UUID) -> list[AgreementResponse]:
    builder = NestedResponseBuilder()
    return [build_agreement_response(row.Agreement, viewer_id, row.gig_id, builder) for row in rows]


async def find_agreements(
    session: AsyncSession, viewer_id: UUID, condition: ColumnElement[bool]
) -> list[AgreementResponse]:
    result = await session.execute(select_agreements(viewer_id).where(condition))
    return _build_responses(result.all(), viewer_id)


async def get_agreement_detail(
    session: AsyncSession, agreement_id: UUID, viewer_id: UUID
) -> AgreementDetail:
    agreements = await find_agreements(session, viewer_id, Agreement.id == agreement_id)
    if not agreements:
        raise NotFoundError("agreement")
    [agreement] = agreements
    proposals = await session.scalars(
        select_proposals()
        .where(Proposal.application_id == agreement.application_id)
        .order_by(Proposal.version)
    )
    return AgreementDetail(
        **vars(agreement), proposals=[build_proposal_response(item) for item in proposals]
    )


async def list_agreements(
    session: AsyncSession,
    viewer_id: UUID,
    page: PageRequest,
    *,
    band_id: UUID | None,
    venue_id: UUID | None,
) -> Page[AgreementResponse]:
    """List pending and active agreements, earliest first, and then the others, latest first."""
    statement = select_agreements(viewer_id)
    if band_id:
        statement = statement.where(Agreement.band_id == band_id)
    if venue_id:
        statement = statement.where(Agreement.venue_id == venue_id)

    rows, next_cursor = await fetch_page(session, statement, page, sort_columns=SORT_COLUMNS)
    return Page(items=_build_responses(rows, viewer_id), next_cursor=next_cursor)
