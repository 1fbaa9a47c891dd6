"""Renders a notification as a text and HTML email."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from earshot.accounts.models import User
from earshot.core.mail import Email
from earshot.notifications.email_rules import CANCELLATION_TYPES
from earshot.notifications.models import Notification

templates = Environment(
    loader=PackageLoader("earshot.notifications"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_notification_email(notification: Notification, user: User) -> Email:
    assert user.email is not None, f"user_id={user.id} has no email"
    context = {
        "notification": notification,
        "display_name": user.display_name,
        "is_cancellation": notification.type in CANCELLATION_TYPES,
        "app_url": f"earshot://inbox?notificationId={notification.id}",
    }
    return Email(
        recipient=user.email,
        subject=notification.title,
        text=templates.get_template("notification.txt").render(context),
        html=templates.get_template("notification.html").render(context),
    )
