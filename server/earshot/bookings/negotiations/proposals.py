"""Opens a negotiation and adds counter-proposals."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.locking import lock_application
from earshot.bookings.models import Application, ApplicationState
from earshot.bookings.negotiation_models import Agreement, Proposal
from earshot.bookings.negotiations.errors import (
    NegotiationClosedError,
    ProposalLimitError,
    UnchangedTermsError,
)
from earshot.bookings.negotiations.notifications import notify_proposal
from earshot.bookings.negotiations.schemas import ProposalCreate
from earshot.bookings.negotiations.threads import (
    allocate_sequence_number,
    require_available_parties,
)
from earshot.bookings.transitions import (
    require_open_application,
    require_unfilled_slot,
    start_negotiation,
)
from earshot.core.clock import get_current_time
from earshot.core.errors import ForbiddenError, InvalidInputError
from earshot.core.events import EventType, publish_event
from earshot.core.local_time import convert_to_instant
from earshot.venues.errors import VenueNotVerifiedError

# Bounds the agreement detail, which carries every proposal.
MAX_PROPOSAL_COUNT = 100


async def open_negotiation(
    session: AsyncSession, application_id: UUID, user_id: UUID
) -> Application:
    """Create proposal 1 and the pending agreement. Repeating the call changes nothing."""
    application = await lock_application(session, application_id, user_id)
    if user_id != application.venue_user_id:
        raise ForbiddenError("Only the venue can open a negotiation.")
    await require_negotiable_application(session, application)
    if application.state == ApplicationState.NEGOTIATING:
        return application

    slot = application.slot
    start_negotiation(application)
    agreement = Agreement(
        application_id=application.id,
        slot_id=slot.id,
        band_id=application.band_id,
        venue_id=slot.venue_id,
    )
    proposal = Proposal(
        application=application,
        author_id=user_id,
        version=1,
        previous_proposal=None,
        date=slot.starts_at,
        fee=application.asking_fee,
        cancel_notice_days=slot.cancel_notice_days,
    )
    await _apply_proposal(session, agreement, proposal)
    return application


async def create_counter_proposal(
    session: AsyncSession, author_id: UUID, request: ProposalCreate
) -> Proposal:
    application = await lock_application(session, request.application_id, author_id)
    await require_negotiable_application(session, application)
    if application.state != ApplicationState.NEGOTIATING:
        raise NegotiationClosedError
    date = convert_to_instant(
        request.date_local, application.slot.time_zone, field_name="dateLocal"
    )
    if date <= get_current_time():
        raise InvalidInputError({"dateLocal": "Choose a date and time in the future."})
    latest_proposal = await get_latest_proposal(session, application.id)
    latest_terms = (latest_proposal.date, latest_proposal.fee, latest_proposal.cancel_notice_days)
    if (date, request.fee, request.cancel_notice_days) == latest_terms:
        raise UnchangedTermsError
    if latest_proposal.version >= MAX_PROPOSAL_COUNT:
        raise ProposalLimitError(MAX_PROPOSAL_COUNT)

    agreements = await session.scalars(select(Agreement).filter_by(application_id=application.id))
    proposal = Proposal(
        application=application,
        author_id=author_id,
        version=latest_proposal.version + 1,
        previous_proposal=latest_proposal,
        date=date,
        fee=request.fee,
        cancel_notice_days=request.cancel_notice_days,
    )
    await _apply_proposal(session, agreements.one(), proposal)
    return proposal


async def require_negotiable_application(session: AsyncSession, application: Application) -> None:
    # The slot comes first, so that a band that lost the slot is refused with `slot_filled`.
    require_unfilled_slot(application.slot)
    require_open_application(application)
    if not application.slot.venue.verified:
        raise VenueNotVerifiedError
    await require_available_parties(session, application)


async def get_latest_proposal(session: AsyncSession, application_id: UUID) -> Proposal:
    proposals = await session.scalars(
        select(Proposal)
        .where(Proposal.application_id == application_id)
        .order_by(Proposal.version.desc())
        .limit(1)
    )
    return proposals.one()


async def _apply_proposal(session: AsyncSession, agreement: Agreement, proposal: Proposal) -> None:
    """Append `proposal` to the thread, copy its terms to `agreement` and clear both signatures."""
    application = proposal.application
    proposal.sequence_number = allocate_sequence_number(application)
    agreement.starts_at = proposal.date
    agreement.fee = proposal.fee
    agreement.cancel_notice_days = proposal.cancel_notice_days
    agreement.band_signed_at = None
    agreement.venue_signed_at = None
    session.add_all([proposal, agreement])
    await session.flush()

    await publish_event(session, EventType.PROPOSAL_CREATED, proposal.id, application.party_ids)
    await publish_event(session, EventType.AGREEMENT_UPDATED, agreement.id, application.party_ids)
    await notify_proposal(session, proposal)
