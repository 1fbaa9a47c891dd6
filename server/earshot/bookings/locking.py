"""Locks bookings.

Every transaction takes its locks in the order users, slots, bands, applications, venues, gigs. A
slot's lock guards the states of the slot, its applications and their agreements. A user's lock
serializes an action against the suspension or deletion of that account.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.accounts.models import User
from earshot.accounts.service import lock_active_user
from earshot.bands.models import Band
from earshot.bookings.models import Application, Slot
from earshot.bookings.queries import get_application, get_published_slot, get_slot
from earshot.core.database import lock_rows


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
