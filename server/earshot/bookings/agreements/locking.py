from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.agreements.queries import select_agreements
from earshot.bookings.locking import lock_application
from earshot.bookings.models import Application
from earshot.bookings.negotiation_models import Agreement
from earshot.bookings.parties import build_party_condition
from earshot.core.database import lock_rows
from earshot.core.errors import NotFoundError
from earshot.venues.models import Venue


async def lock_agreement(session: AsyncSession, agreement_id: UUID, user_id: UUID) -> Agreement:
    """Take the application's locks and then the venue's, and read the agreement under them."""
    application_id = await session.scalar(
        select(Application.id)
        .join(Agreement)
        .where(Agreement.id == agreement_id, build_party_condition(user_id))
    )
    if application_id is None:
        raise NotFoundError("agreement")
    application = await lock_application(session, application_id, user_id)
    await lock_rows(session, Venue, [application.slot.venue_id])
    result = await session.execute(
        select_agreements(user_id)
        .where(Agreement.id == agreement_id)
        .execution_options(populate_existing=True)
    )
    agreement, _gig_id = result.one()
    return agreement
