from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Agreement, AgreementState
from earshot.bookings.negotiations.notifications import notify_unavailability
from earshot.bookings.parties import build_party_condition, get_party, list_unavailable_parties
from earshot.bookings.queries import select_applications
from earshot.core.clock import get_current_time


async def notify_counterparties(session: AsyncSession, user_id: UUID) -> None:
    """Notify the other party of each future agreement in which `user_id` is unavailable."""
    rows = await session.execute(
        select_applications()
        .add_columns(Agreement)
        .join(Agreement, Agreement.application_id == Application.id)
        .where(
            build_party_condition(user_id),
            Agreement.state == AgreementState.ACTIVE,
            Agreement.starts_at > get_current_time(),
        )
        .execution_options(populate_existing=True)
    )
    for application, agreement in rows.all():
        if get_party(application, user_id) in list_unavailable_parties(application):
            await notify_unavailability(session, agreement, user_id)
