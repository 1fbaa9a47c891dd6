"""Loads the resource that a realtime event names, as its recipient may see it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Proposal
from earshot.bookings.negotiations.responses import build_proposal_response, select_proposals
from earshot.bookings.negotiations.schemas import MessageResponse, ProposalResponse
from earshot.bookings.parties import build_party_condition
from earshot.bookings.queries import get_message


async def load_message(
    session: AsyncSession, message_id: UUID, recipient_id: UUID
) -> MessageResponse:
    return MessageResponse.model_validate(await get_message(session, message_id, recipient_id))


async def load_proposal(
    session: AsyncSession, proposal_id: UUID, recipient_id: UUID
) -> ProposalResponse:
    proposals = await session.scalars(
        select_proposals()
        .join(Application)
        .where(Proposal.id == proposal_id, build_party_condition(recipient_id))
    )
    return build_proposal_response(proposals.one())
