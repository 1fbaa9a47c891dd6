"""Reads a thread. Callers have checked that the user is a party to the application."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from earshot.bookings.negotiation_models import Message, Proposal, Signature
from earshot.bookings.negotiations.responses import build_proposal_response, select_proposals
from earshot.bookings.negotiations.schemas import MessageResponse, SignatureResponse, TimelineEntry
from earshot.core.pagination import Page, PageRequest, fetch_page


async def list_timeline_entries(
    session: AsyncSession, application_id: UUID, page: PageRequest
) -> Page[TimelineEntry]:
    """List messages, proposals and signatures together, newest first."""
    entries = union_all(
        *(
            select(model.id, model.application_id, model.sequence_number)
            for model in (Message, Proposal, Signature)
        )
    ).subquery()
    statement = (
        select_proposals()
        .add_columns(Message, Signature, entries.c.sequence_number)
        .select_from(entries)
        .outerjoin(Message, Message.id == entries.c.id)
        .outerjoin(Proposal, Proposal.id == entries.c.id)
        .outerjoin(Signature, Signature.id == entries.c.id)
        .options(joinedload(Signature.proposal))
        .where(entries.c.application_id == application_id)
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[entries.c.sequence_number], descending=True
    )
    items = [
        TimelineEntry(
            sequence_number=row.sequence_number,
            message=row.Message and MessageResponse.model_validate(row.Message),
            proposal=row.Proposal and build_proposal_response(row.Proposal),
            signature=row.Signature and SignatureResponse.model_validate(row.Signature),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_messages(
    session: AsyncSession, application_id: UUID, after_sequence_number: int, page: PageRequest
) -> Page[MessageResponse]:
    """List the messages after `after_sequence_number`, oldest first."""
    statement = select(Message).where(
        Message.application_id == application_id, Message.sequence_number > after_sequence_number
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, sort_columns=[Message.sequence_number]
    )
    return Page(
        items=[MessageResponse.model_validate(row.Message) for row in rows], next_cursor=next_cursor
    )
