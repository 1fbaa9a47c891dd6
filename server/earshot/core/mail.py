"""Outgoing email."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Annotated, Protocol

from fastapi import Depends, Request

from earshot.core.errors import ApiError
from earshot.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
MAX_SMTP_CONNECTION_COUNT = 16


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    message = "We couldn't send the email. Check the address and try again in a moment."


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str | None = None


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email` to the mail server, or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()
        # A slow mail server must not exhaust the default executor, which hashing and files use.
        self._executor = ThreadPoolExecutor(MAX_SMTP_CONNECTION_COUNT)

    async def send_email(self, email: Email) -> None:
        loop = asyncio.get_running_loop()
        try:
            await loop.run_in_executor(self._executor, self._transmit_email, email)
        except OSError as error:
            unavailable_error = MailUnavailableError()
            # The cause is reduced to its class because SMTP replies quote the recipient address.
            unavailable_error.add_note(f"SMTP delivery raised {type(error).__name__}")
            raise unavailable_error from None

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = email.recipient
        # The header parser decodes RFC 2047 encoded words. A zero-width space keeps them literal.
        message["Subject"] = " ".join(email.subject.split()).replace("=?", "=\u200b?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(email.text, cte="quoted-printable")
        if email.html:
            message.add_alternative(email.html, subtype="html", cte="quoted-printable")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        address = (self._settings.smtp_host, self._settings.smtp_port)
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)

    def _transmit_email(self, email: Email) -> None:
        message = self._build_message(email)
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)


async def _get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(_get_mailer)]
