from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from earshot.bookings.agreements.errors import (
    BandDoubleBookedError,
    ProposalDatePassedError,
    StaleProposalError,
)
from earshot.bookings.agreements.locking import lock_agreement
from earshot.bookings.models import Slot
from earshot.bookings.negotiation_models import Agreement, AgreementState, Party, Signature
from earshot.bookings.negotiations.notifications import notify_activation, notify_signature
from earshot.bookings.negotiations.proposals import (
    get_latest_proposal,
    require_negotiable_application,
)
from earshot.bookings.negotiations.threads import allocate_sequence_number
from earshot.bookings.parties import get_party
from earshot.bookings.transitions import fill_slot
from earshot.core.clock import get_current_time
from earshot.core.events import EventType, publish_event
from earshot.gigs.lifecycle import publish_gig
from earshot.gigs.models import Gig, GigSource


async def sign_agreement(
    session: AsyncSession, agreement_id: UUID, user_id: UUID, proposal_id: UUID
) -> None:
    """Sign the latest proposal. The second signature activates; a repeated one changes nothing."""
    agreement = await lock_agreement(session, agreement_id, user_id)
    application = agreement.application
    party = get_party(application, user_id)

    if not agreement.is_fully_signed:
        await require_negotiable_application(session, application)
    if proposal_id != (await get_latest_proposal(session, application.id)).id:
        raise StaleProposalError
    if agreement.is_signed_by(party):
        return
    await _require_signable_terms(session, agreement, party)

    _add_signature(session, agreement, party, proposal_id)
    if agreement.is_fully_signed:
        await _activate_agreement(session, agreement)
    else:
        await notify_signature(session, agreement, user_id)
    await publish_event(session, EventType.AGREEMENT_UPDATED, agreement.id, application.party_ids)


async def _require_signable_terms(
    session: AsyncSession, agreement: Agreement, party: Party
) -> None:
    application = agreement.application
    if agreement.starts_at <= get_current_time():
        raise ProposalDatePassedError
    # A venue can sign first: the band may still cancel its other booking.
    binds_band = party == Party.BAND or agreement.is_signed_by(Party.BAND)
    if binds_band and await _has_overlapping_agreement(session, agreement):
        raise BandDoubleBookedError(application.band.name)


async def _has_overlapping_agreement(session: AsyncSession, agreement: Agreement) -> bool:
    ends_at = agreement.starts_at + timedelta(minutes=agreement.application.slot.duration_minutes)
    overlap = exists().where(
        Agreement.band_id == agreement.band_id,
        # A long slot outlasts the completion of its agreement.
        Agreement.state.in_([AgreementState.ACTIVE, AgreementState.COMPLETED]),
        Agreement.slot_id == Slot.id,
        Agreement.starts_at < ends_at,
        Agreement.starts_at + Slot.duration_minutes * timedelta(minutes=1) > agreement.starts_at,
    )
    return bool(await session.scalar(select(overlap)))


def _add_signature(
    session: AsyncSession, agreement: Agreement, party: Party, proposal_id: UUID
) -> None:
    signature = Signature(
        application_id=agreement.application_id,
        sequence_number=allocate_sequence_number(agreement.application),
        proposal_id=proposal_id,
        party=party,
        signed_at=get_current_time(),
    )
    session.add(signature)
    if party == Party.BAND:
        agreement.band_signed_at = signature.signed_at
    else:
        agreement.venue_signed_at = signature.signed_at


async def _activate_agreement(session: AsyncSession, agreement: Agreement) -> None:
    application = agreement.application
    agreement.state = AgreementState.ACTIVE
    application.band.agreement_count += 1
    application.slot.venue.agreement_count += 1
    await fill_slot(session, application, agreement.starts_at)
    await publish_gig(session, _build_gig(agreement), application.band)
    await notify_activation(session, agreement)


def _build_gig(agreement: Agreement) -> Gig:
    band = agreement.application.band
    slot = agreement.application.slot
    return Gig(
        band_id=band.id,
        venue_id=slot.venue_id,
        place_name=slot.venue.name,
        lat=slot.venue.lat,
        lng=slot.venue.lng,
        time_zone=slot.time_zone,
        starts_at=agreement.starts_at,
        style=slot.get_shared_style(band),
        price_note=slot.price_note,
        source=GigSource.AGREEMENT,
        agreement_id=agreement.id,
    )
