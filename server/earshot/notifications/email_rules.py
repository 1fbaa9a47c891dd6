"""Decides which notifications also go out by email, and when."""

from datetime import timedelta

from earshot.accounts.models import User, UserState
from earshot.notifications.models import Notification, NotificationType

CANCELLATION_TYPES = {NotificationType.AGREEMENT_CANCELLED, NotificationType.GIG_CANCELLED}
EMAILED_TYPES = CANCELLATION_TYPES | {
    NotificationType.CLAIM_DECISION,
    NotificationType.MATCHING_OFFER,
    NotificationType.SLOT_REOPENED,
    NotificationType.NEW_APPLICATION,
    NotificationType.APPLICATION_DECISION,
    NotificationType.MESSAGE,
    NotificationType.PROPOSAL,
    NotificationType.SIGNATURE,
    NotificationType.AGREEMENT_ACTIVE,
    NotificationType.PARTY_UNAVAILABLE,
}

# A recipient who reads a message within this delay gets no email for it.
MESSAGE_EMAIL_DELAY = timedelta(minutes=5)


def get_email_delay(notification_type: NotificationType) -> timedelta:
    return MESSAGE_EMAIL_DELAY if notification_type == NotificationType.MESSAGE else timedelta()


def should_send_email(notification: Notification, user: User) -> bool:
    """Evaluated at each attempt, so that a changed setting also applies to queued emails."""
    if user.state != UserState.ACTIVE:
        return False
    if notification.type == NotificationType.MESSAGE and notification.read_at:
        return False
    return user.email_notifications_enabled or notification.type in CANCELLATION_TYPES
