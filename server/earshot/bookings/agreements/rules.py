"""The time rules of an agreement, as pure functions."""

from datetime import datetime, timedelta

from earshot.bookings.models import Slot
from earshot.bookings.negotiation_models import Agreement, AgreementState, Party
from earshot.gigs.models import GIG_DURATION


def calculate_cancel_deadline(starts_at: datetime, cancel_notice_days: int) -> datetime:
    """Return the last instant of an on-time cancellation. A notice day is 24 hours."""
    return starts_at - timedelta(hours=24 * cancel_notice_days)


def calculate_current_state(agreement: Agreement, slot: Slot, now: datetime) -> AgreementState:
    """Return the state at `now`, which the stored state reaches only after a job has run."""
    if agreement.state == AgreementState.ACTIVE and now >= agreement.starts_at + GIG_DURATION:
        return AgreementState.COMPLETED
    if agreement.state == AgreementState.PENDING_SIGNATURES and now >= slot.starts_at:
        return AgreementState.CANCELLED
    return agreement.state


def get_signature_time(agreement: Agreement, party: Party) -> datetime | None:
    return agreement.band_signed_at if party == Party.BAND else agreement.venue_signed_at
