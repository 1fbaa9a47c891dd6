from datetime import datetime, timedelta


def calculate_cancel_deadline(starts_at: datetime, cancel_notice_days: int) -> datetime:
    """Return the last instant of an on-time cancellation. A notice day is 24 hours."""
    return starts_at - timedelta(hours=24 * cancel_notice_days)
