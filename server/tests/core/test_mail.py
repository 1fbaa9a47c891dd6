import ssl
import subprocess

import pytest
from pydantic import SecretStr

from earshot.core.mail import Email, MailUnavailableError, SmtpMailer
from tests.support.smtp_server import SmtpServer

EMAIL = Email("noor@example.com", "Søren signed", "Søren & the <3 Club", "<p>Søren</p>")
ENCRYPTED_MODES = ["starttls", "tls"]


@pytest.fixture
def create_tls_context(tmp_path, monkeypatch):
    def create_context(subject_alt_name="IP:127.0.0.1", is_trusted=True):
        certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
        command = ["openssl", "req", "-x509", "-newkey", "ed25519", "-nodes", "-subj", "/CN=smtp"]
        command += ["-addext", f"subjectAltName={subject_alt_name}"]
        command += ["-out", certificate_path, "-keyout", key_path]
        subprocess.run(command, check=True, capture_output=True)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        context.load_cert_chain(certificate_path, key_path)
        return context

    return create_context


async def deliver_email(smtp_server, settings, email=EMAIL, **setting_overrides):
    async with smtp_server:
        mailer = SmtpMailer(smtp_server.apply_to_settings(settings, **setting_overrides))
        await mailer.send_email(email)
    return smtp_server


async def test_email_arrives_with_text_and_html_parts(settings):
    [message] = (await deliver_email(SmtpServer(), settings)).messages

    assert (message["To"], message["Subject"]) == (EMAIL.recipient, EMAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [EMAIL.text, EMAIL.html]


@pytest.mark.parametrize("security", ENCRYPTED_MODES)
async def test_email_is_encrypted(settings, create_tls_context, security):
    smtp_server = await deliver_email(SmtpServer(security, create_tls_context()), settings)

    assert smtp_server.encrypted_message_count == 1


@pytest.mark.parametrize("security", ENCRYPTED_MODES)
@pytest.mark.parametrize(
    "certificate_options", [{"is_trusted": False}, {"subject_alt_name": "DNS:other.example.com"}]
)
async def test_invalid_certificate_is_refused(
    settings, create_tls_context, security, certificate_options
):
    smtp_server = SmtpServer(security, create_tls_context(**certificate_options))

    with pytest.raises(MailUnavailableError, match="SSLCertVerificationError"):
        await deliver_email(smtp_server, settings)


async def test_starttls_never_falls_back_to_plain_text(settings):
    with pytest.raises(MailUnavailableError, match="SMTPNotSupportedError"):
        await deliver_email(SmtpServer("none"), settings, smtp_security="starttls")


async def test_mailer_logs_in_with_the_configured_credentials(settings, create_tls_context):
    smtp_server = SmtpServer("starttls", create_tls_context())

    await deliver_email(smtp_server, settings, smtp_username="user", smtp_password=SecretStr("pw"))

    assert smtp_server.credentials == [("user", "pw")]


@pytest.mark.parametrize(
    "subject",
    [
        "Band\r\nBcc: other@example.com",
        "Band\u2028Bcc: other@example.com",
        "=?utf-8?q?Band=0D=0ABcc:_other@example.com?=",
    ],
)
async def test_subject_cannot_add_a_header(settings, subject):
    email = Email(EMAIL.recipient, subject, "Text")

    smtp_server = await deliver_email(SmtpServer(), settings, email)

    assert "Bcc" not in smtp_server.messages[0]
    assert smtp_server.recipients == [EMAIL.recipient]
