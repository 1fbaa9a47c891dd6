from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import ReadPosition
from earshot.notifications.inbox import mark_thread_notifications_read


async def advance_read_position(
    session: AsyncSession, application: Application, user_id: UUID, sequence_number: int
) -> None:
    """Move the position forward only, and never beyond the thread's last entry."""
    position = min(sequence_number, application.last_sequence_number)
    await session.execute(
        insert(ReadPosition)
        .values(application_id=application.id, user_id=user_id, sequence_number=position)
        .on_conflict_do_update(
            index_elements=[ReadPosition.application_id, ReadPosition.user_id],
            set_={"sequence_number": position},
            where=ReadPosition.sequence_number < position,
        )
    )
    if position == application.last_sequence_number:
        await mark_thread_notifications_read(session, user_id, application.id)
