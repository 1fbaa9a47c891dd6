from earshot.core.mail import Email, MailUnavailableError


class FakeMailer:
    """Records emails instead of sending them."""

    def __init__(self) -> None:
        self.sent_emails: list[Email] = []
        self.is_available = True

    async def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise MailUnavailableError
        self.sent_emails.append(email)
