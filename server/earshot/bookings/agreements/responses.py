"""Builds agreement responses from rows whose relationships are loaded."""

from datetime import datetime
from uuid import UUID

from earshot.bookings.agreements.schemas import AgreementAction, AgreementResponse
from earshot.bookings.deadlines import calculate_cancel_deadline, is_notice_waived
from earshot.bookings.negotiation_models import Agreement, AgreementState, Party
from earshot.bookings.parties import get_party, list_unavailable_parties
from earshot.bookings.slots.nested_responses import NestedResponseBuilder
from earshot.core.clock import get_current_time
from earshot.core.local_time import convert_to_local_time


def build_agreement_response(
    agreement: Agreement, viewer_id: UUID, gig_id: UUID | None, builder: NestedResponseBuilder
) -> AgreementResponse:
    application = agreement.application
    slot = application.slot
    time_zone = slot.time_zone
    cancel_deadline = calculate_cancel_deadline(agreement.starts_at, agreement.cancel_notice_days)
    state = agreement.current_state
    cancelled_by = agreement.cancelled_by
    viewer_party = get_party(application, viewer_id)

    def convert_optional_time(instant: datetime | None) -> datetime | None:
        return convert_to_local_time(instant, time_zone) if instant else None

    return AgreementResponse(
        id=agreement.id,
        application_id=application.id,
        slot_id=slot.id,
        band_id=agreement.band_id,
        venue_id=agreement.venue_id,
        gig_id=gig_id,
        band=builder.build_band(application.band),
        venue=builder.build_venue(slot.venue),
        state=state,
        starts_at=agreement.starts_at,
        time_zone=time_zone,
        duration_minutes=slot.duration_minutes,
        fee=agreement.fee,
        currency=slot.currency,
        cancel_notice_days=agreement.cancel_notice_days,
        cancel_deadline=cancel_deadline,
        cancel_deadline_local=convert_to_local_time(cancel_deadline, time_zone),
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
        is_notice_waived=state == AgreementState.ACTIVE
        and is_notice_waived(application, viewer_id, is_gig_removed=gig_id is None),
        viewer_party=viewer_party,
        unavailable_parties=list_unavailable_parties(application),
        allowed_actions=_list_allowed_actions(agreement, state, viewer_party),
    )


def _list_allowed_actions(
    agreement: Agreement, state: AgreementState, party: Party
) -> list[AgreementAction]:
    application = agreement.application
    slot = application.slot
    is_pending = state == AgreementState.PENDING_SIGNATURES
    is_thread_open = is_pending or agreement.is_fully_signed
    is_upcoming = agreement.starts_at > get_current_time()
    manages_venue = party == Party.VENUE and slot.venue.is_owned_by(application.venue_user_id)
    is_date_free = agreement.is_fully_signed and slot.is_reopenable
    conditions = {
        AgreementAction.MESSAGE: is_thread_open and not list_unavailable_parties(application),
        AgreementAction.COUNTER: is_pending,
        AgreementAction.SIGN: is_pending and is_upcoming and not agreement.is_signed_by(party),
        AgreementAction.CANCEL: state == AgreementState.ACTIVE,
        AgreementAction.REOPEN: manages_venue and is_date_free,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
