from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, and_, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from earshot.bookings.agreements.responses import build_agreement_response
from earshot.bookings.applications.schemas import NegotiationSummary
from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Agreement, Proposal
from earshot.bookings.negotiations.responses import build_proposal_response
from earshot.bookings.slots.nested_responses import NestedResponseBuilder
from earshot.bookings.unanswered import build_unread_count
from earshot.gigs.models import Gig


def _build_summary_statement() -> Select[*tuple[Any, ...]]:
    latest_proposal_id = (
        select(Proposal.id)
        .where(Proposal.application_id == Application.id)
        .order_by(Proposal.version.desc())
        .limit(1)
        .correlate(Application)
        .scalar_subquery()
    )
    unread_count = build_unread_count(bindparam("viewer_id"))
    return (
        select(Application.id, Agreement, Gig.id, Proposal, unread_count)
        .select_from(Application)
        .outerjoin(Agreement, Agreement.application_id == Application.id)
        .outerjoin(Gig, and_(Gig.agreement_id == Agreement.id, Gig.removed_at.is_(None)))
        .outerjoin(Proposal, Proposal.id == latest_proposal_id)
        .options(joinedload(Proposal.previous_proposal))
        .where(Application.id == any_(bindparam("application_ids", type_=ARRAY(Uuid))))
    )


SELECT_SUMMARIES = _build_summary_statement()


async def load_negotiation_summaries(
    session: AsyncSession,
    applications: Sequence[Application],
    viewer_id: UUID,
    builder: NestedResponseBuilder,
) -> dict[UUID, NegotiationSummary]:
    """Return summaries by application id. `applications` are the viewer's, loaded in `session`."""
    rows = await session.execute(
        SELECT_SUMMARIES,
        {"application_ids": [item.id for item in applications], "viewer_id": viewer_id},
    )
    return {
        application_id: NegotiationSummary(
            latest_proposal=proposal and build_proposal_response(proposal),
            agreement=agreement and build_agreement_response(agreement, viewer_id, gig_id, builder),
            unread_count=unread_count,
        )
        for application_id, agreement, gig_id, proposal, unread_count in rows
    }
