from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.agreements.queries import find_agreements, select_proposals
from earshot.bookings.agreements.responses import build_proposal_response
from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Agreement, Proposal
from earshot.bookings.negotiations.read_positions import build_unread_count
from earshot.bookings.negotiations.schemas import NegotiationSummary


async def load_negotiation_summaries(
    session: AsyncSession, application_ids: Sequence[UUID], viewer_id: UUID
) -> dict[UUID, NegotiationSummary]:
    """Return a summary for each of the viewer's `application_ids`, in three queries."""
    agreements = await find_agreements(
        session, viewer_id, Agreement.application_id.in_(application_ids)
    )
    latest_proposals = await session.scalars(
        select_proposals()
        .where(Proposal.application_id.in_(application_ids))
        .ext(distinct_on(Proposal.application_id))
        .order_by(Proposal.application_id, Proposal.version.desc())
    )
    unread_counts = await session.execute(
        select(Application.id, build_unread_count(viewer_id)).where(
            Application.id.in_(application_ids)
        )
    )
    agreement_by_application = {item.application_id: item for item in agreements}
    proposal_by_application = {
        item.application_id: build_proposal_response(item) for item in latest_proposals
    }
    return {
        application_id: NegotiationSummary(
            latest_proposal=proposal_by_application.get(application_id),
            agreement=agreement_by_application.get(application_id),
            unread_count=unread_count,
        )
        for application_id, unread_count in unread_counts
    }
