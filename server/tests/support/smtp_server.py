import base64
import email
import email.policy

from tests.support.loopback_server import LoopbackServer


class SmtpServer(LoopbackServer):
    """A minimal SMTP server that records what it receives."""

    def __init__(self, security="none", tls_context=None):
        super().__init__(tls_context if security == "tls" else None)
        self._security = security
        self._tls_context = tls_context
        self.credentials = []
        self.recipients = []
        self.messages = []
        self.encrypted_message_count = 0

    def apply_to_settings(self, settings, **overrides):
        address = {"smtp_host": "127.0.0.1", "smtp_port": self.port}
        return settings.model_copy(update={**address, "smtp_security": self._security, **overrides})

    def count_messages(self, recipient, subject):
        return [(item["To"], item["Subject"]) for item in self.messages].count((recipient, subject))

    async def serve_connection(self, reader, writer):
        writer.write(b"220 Ready\r\n")
        while line := await reader.readline():
            command, _, argument = line.decode().strip().partition(" ")
            match command.upper():
                case "EHLO":
                    starttls_line = b"250-STARTTLS\r\n" if self._security == "starttls" else b""
                    writer.write(b"250-localhost\r\n" + starttls_line + b"250 AUTH PLAIN\r\n")
                case "STARTTLS":
                    writer.write(b"220 Ready\r\n")
                    await writer.start_tls(self._tls_context)
                case "AUTH":
                    _, username, password = base64.b64decode(argument.split()[1]).split(b"\0")
                    self.credentials.append((username.decode(), password.decode()))
                    writer.write(b"235 OK\r\n")
                case "RCPT":
                    self.recipients.append(argument.partition(":")[2].strip("<>"))
                    writer.write(b"250 OK\r\n")
                case "DATA":
                    await self._receive_message(reader, writer)
                case "QUIT":
                    writer.write(b"221 Bye\r\n")
                case _:
                    writer.write(b"250 OK\r\n")

    async def _receive_message(self, reader, writer):
        writer.write(b"354 Continue\r\n")
        data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
        self.messages.append(email.message_from_bytes(data, policy=email.policy.default))
        if writer.get_extra_info("ssl_object"):
            self.encrypted_message_count += 1
        writer.write(b"250 OK\r\n")
