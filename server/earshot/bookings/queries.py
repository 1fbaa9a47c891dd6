"""Loads slots, applications and messages, with the rows that they refer to."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from earshot.bookings.models import Application, Slot
from earshot.bookings.negotiation_models import Message
from earshot.bookings.parties import build_party_condition
from earshot.core.errors import NotFoundError


@cache
def select_slots() -> Select[Slot]:
    """Select slots, joined to and loaded with their venue."""
    return select(Slot).join(Slot.venue).options(contains_eager(Slot.venue))


@cache
def select_applications() -> Select[Application]:
    """Select applications, joined to and loaded with their band, slot and venue."""
    return (
        select(Application)
        .join(Application.band)
        .join(Application.slot)
        .join(Slot.venue)
        .options(
            contains_eager(Application.band),
            contains_eager(Application.slot).contains_eager(Slot.venue),
        )
    )


async def get_slot(session: AsyncSession, slot_id: UUID) -> Slot:
    slot = await session.scalar(
        select_slots().where(Slot.id == slot_id).execution_options(populate_existing=True)
    )
    if slot is None:
        raise NotFoundError("slot")
    return slot


async def get_published_slot(session: AsyncSession, slot_id: UUID, publisher_id: UUID) -> Slot:
    """Return the slot, or raise NotFoundError unless `publisher_id` published it."""
    slot = await get_slot(session, slot_id)
    if slot.publisher_id != publisher_id:
        raise NotFoundError("slot")
    return slot


async def get_application(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    """Return the application, or raise NotFoundError unless `user_id` is one of its parties."""
    application = await session.scalar(
        select_applications()
        .where(Application.id == application_id, build_party_condition(user_id))
        .execution_options(populate_existing=True)
    )
    if application is None:
        raise NotFoundError("application")
    return application


async def get_message(session: AsyncSession, message_id: UUID, user_id: UUID) -> Message:
    """Return the message, or raise NotFoundError unless `user_id` is a party to its thread."""
    message = await session.scalar(
        select(Message)
        .join(Application)
        .where(Message.id == message_id, build_party_condition(user_id))
    )
    if message is None:
        raise NotFoundError("message")
    return message
