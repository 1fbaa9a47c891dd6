"""When a cancellation is late."""

from datetime import datetime, timedelta
from uuid import UUID

from earshot.bookings.models import Application
from earshot.bookings.parties import get_other_user_id, get_party, list_unavailable_parties


def calculate_cancel_deadline(starts_at: datetime, cancel_notice_days: int) -> datetime:
    """Return the last instant of an on-time cancellation. A notice day is 24 hours."""
    return starts_at - timedelta(hours=24 * cancel_notice_days)


def is_notice_waived(application: Application, user_id: UUID, *, is_gig_removed: bool) -> bool:
    """A user owes no notice to an unavailable party, or for a gig that a moderator took down."""
    other_party = get_party(application, get_other_user_id(application, user_id))
    return is_gig_removed or other_party in list_unavailable_parties(application)
