from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import IS_SLOT_UNFILLED, Slot
from earshot.bookings.queries import select_slots
from earshot.bookings.transitions import expire_slot
from earshot.core.clock import get_current_time

EXPIRY_BATCH_SIZE = 500


async def expire_slots(session: AsyncSession) -> None:
    """Store the expiry of unfilled slots that have started. The next run takes any remainder."""
    slots = await session.scalars(
        select_slots()
        .where(IS_SLOT_UNFILLED, Slot.starts_at <= get_current_time())
        .order_by(Slot.starts_at)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, of=Slot, skip_locked=True)
    )
    for slot in slots.all():
        await expire_slot(session, slot)
