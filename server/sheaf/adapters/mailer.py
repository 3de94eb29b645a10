import asyncio
import smtplib
import ssl
from dataclasses import dataclass, field
from email import policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None: ...


class SmtpMailer:
    def __init__(self, smtp_url: str, sender: str) -> None:
        self.url = urlsplit(smtp_url)
        self.sender = sender

    async def send_email(self, email: Email) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._build_message(email))
        except OSError as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage(policy.SMTP.clone(refold_source="none"))
        message["From"] = self.sender
        message["To"] = email.recipient
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        for name, value in email.headers.items():
            # Folding would encode a long URL as RFC 2047 words, which mail clients do not follow.
            message.set_raw(name, value)
        message.set_content(email.text, cte="quoted-printable")
        message.add_alternative(email.html, subtype="html", cte="quoted-printable")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        host = self.url.hostname or ""
        port = self.url.port or DEFAULT_PORTS[self.url.scheme]
        if self.url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _send_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self.url.scheme == "smtp+starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            connection.send_message(message)
