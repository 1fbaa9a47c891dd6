"""Builds agreement and proposal responses from rows whose relationships are loaded."""

from datetime import datetime
from uuid import UUID

from earshot.bands.schemas import BandSummary
from earshot.bookings.agreements.rules import (
    calculate_cancel_deadline,
    calculate_current_state,
    get_signature_time,
)
from earshot.bookings.agreements.schemas import (
    AgreementAction,
    AgreementResponse,
    ProposalResponse,
)
from earshot.bookings.negotiation_models import Agreement, AgreementState, Party, Proposal
from earshot.bookings.parties import get_party
from earshot.core.clock import get_current_time
from earshot.core.local_time import convert_to_local_time
from earshot.venues.schemas import VenueSummary


def build_proposal_response(proposal: Proposal) -> ProposalResponse:
    slot = proposal.application.slot
    cancel_deadline = calculate_cancel_deadline(proposal.date, proposal.cancel_notice_days)
    return ProposalResponse(
        id=proposal.id,
        application_id=proposal.application_id,
        sequence_number=proposal.sequence_number,
        version=proposal.version,
        author_id=proposal.author_id,
        author_party=get_party(proposal.application, proposal.author_id),
        date=proposal.date,
        date_local=convert_to_local_time(proposal.date, slot.time_zone),
        time_zone=slot.time_zone,
        fee=proposal.fee,
        currency=slot.currency,
        cancel_notice_days=proposal.cancel_notice_days,
        cancel_deadline=cancel_deadline,
        cancel_deadline_local=convert_to_local_time(cancel_deadline, slot.time_zone),
        created_at=proposal.created_at,
        created_at_local=convert_to_local_time(proposal.created_at, slot.time_zone),
    )


def build_agreement_response(
    agreement: Agreement, viewer_id: UUID, gig_id: UUID | None
) -> AgreementResponse:
    application = agreement.application
    slot = application.slot
    cancel_deadline = calculate_cancel_deadline(agreement.starts_at, agreement.cancel_notice_days)
    cancelled_by = agreement.cancelled_by
    now = get_current_time()

    def convert_optional_time(instant: datetime | None) -> datetime | None:
        return convert_to_local_time(instant, slot.time_zone) if instant else None

    return AgreementResponse(
        id=agreement.id,
        application_id=application.id,
        slot_id=slot.id,
        band_id=agreement.band_id,
        venue_id=agreement.venue_id,
        gig_id=gig_id,
        band=BandSummary.model_validate(application.band),
        venue=VenueSummary.model_validate(slot.venue),
        state=calculate_current_state(agreement, slot, now),
        starts_at=agreement.starts_at,
        time_zone=slot.time_zone,
        duration_minutes=slot.duration_minutes,
        fee=agreement.fee,
        currency=slot.currency,
        cancel_notice_days=agreement.cancel_notice_days,
        cancel_deadline=cancel_deadline,
        cancel_deadline_local=convert_to_local_time(cancel_deadline, slot.time_zone),
        band_signed_at=agreement.band_signed_at,
        band_signed_at_local=convert_optional_time(agreement.band_signed_at),
        venue_signed_at=agreement.venue_signed_at,
        venue_signed_at_local=convert_optional_time(agreement.venue_signed_at),
        cancelled_by=cancelled_by,
        cancelled_by_party=get_party(application, cancelled_by) if cancelled_by else None,
        cancelled_at=agreement.cancelled_at,
        cancelled_at_local=convert_optional_time(agreement.cancelled_at),
        cancel_reason=agreement.cancel_reason,
        late_cancel=agreement.late_cancel,
        viewer_party=get_party(application, viewer_id),
        allowed_actions=_list_allowed_actions(agreement, viewer_id, now),
    )


def _list_allowed_actions(
    agreement: Agreement, viewer_id: UUID, now: datetime
) -> list[AgreementAction]:
    slot = agreement.application.slot
    party = get_party(agreement.application, viewer_id)
    state = calculate_current_state(agreement, slot, now)
    is_pending = state == AgreementState.PENDING_SIGNATURES
    is_upcoming = agreement.starts_at > now
    was_signed = agreement.band_signed_at is not None and agreement.venue_signed_at is not None
    owns_venue = party == Party.VENUE and slot.venue.verified and slot.venue.claimed_by == viewer_id
    conditions = {
        AgreementAction.MESSAGE: is_pending or was_signed,
        AgreementAction.COUNTER: is_pending,
        AgreementAction.SIGN: is_pending
        and is_upcoming
        and not get_signature_time(agreement, party),
        AgreementAction.CANCEL: state == AgreementState.ACTIVE,
        AgreementAction.REOPEN: was_signed and owns_venue and slot.is_reopenable,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
