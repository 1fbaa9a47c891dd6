"""Loads and locks bookings.

Locks are taken first, in the order users, slots, bands, applications. A slot's lock guards the
states of the slot, its applications and their agreements. A user's lock serializes an action
against the suspension or deletion of that account.
"""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from earshot.accounts.models import User
from earshot.accounts.service import lock_active_user
from earshot.bands.models import Band
from earshot.bookings.models import Application, Slot
from earshot.bookings.parties import build_party_condition
from earshot.core.database import lock_rows
from earshot.core.errors import NotFoundError


def select_slots() -> Select[Slot]:
    """Select slots, joined to and loaded with their venue."""
    return select(Slot).join(Slot.venue).options(contains_eager(Slot.venue))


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


async def lock_published_slot(session: AsyncSession, slot_id: UUID, publisher: User) -> Slot:
    """Lock the publisher and the slot, and return the slot as re-read under the locks."""
    await get_published_slot(session, slot_id, publisher.id)
    await lock_active_user(session, publisher)
    await lock_rows(session, Slot, [slot_id])
    return await get_slot(session, slot_id)


async def lock_booking_rows(
    session: AsyncSession, user_ids: list[UUID], slot_id: UUID, band_id: UUID
) -> None:
    await lock_rows(session, User, user_ids)
    await lock_rows(session, Slot, [slot_id])
    await lock_rows(session, Band, [band_id])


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


async def lock_application(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    """Lock both parties, the slot, the band and the application, and re-read them."""
    application = await get_application(session, application_id, user_id)
    await lock_booking_rows(
        session, application.party_ids, application.slot_id, application.band_id
    )
    await lock_rows(session, Application, [application_id])
    return await get_application(session, application_id, user_id)
