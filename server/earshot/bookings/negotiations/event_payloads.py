"""Loads the resource that a realtime event names, as its recipient may see it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Message, Proposal
from earshot.bookings.negotiations.responses import build_proposal_response, select_proposals
from earshot.bookings.negotiations.schemas import MessageResponse, ProposalResponse
from earshot.bookings.parties import build_party_condition


async def load_message(
    session: AsyncSession, message_id: UUID, recipient_id: UUID
) -> MessageResponse:
    messages = await session.scalars(
        select(Message)
        .join(Application)
        .where(Message.id == message_id, build_party_condition(recipient_id))
    )
    return MessageResponse.model_validate(messages.one())


async def load_proposal(
    session: AsyncSession, proposal_id: UUID, recipient_id: UUID
) -> ProposalResponse:
    proposals = await session.scalars(
        select_proposals()
        .join(Application)
        .where(Proposal.id == proposal_id, build_party_condition(recipient_id))
    )
    return build_proposal_response(proposals.one())
