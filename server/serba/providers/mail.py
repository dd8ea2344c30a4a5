from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from serba.providers.calls import TIMEOUT_SECONDS, guard_call


class MailSender(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None: ...


class SmtpMailSender:
    """`smtps://` connects with TLS; `smtp://` uses STARTTLS when the server offers it."""

    def __init__(self, url: str, sender: str, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self.url = urlsplit(url)
        self.sender = sender
        self.timeout_seconds = timeout_seconds

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message.set_content(text)
        async with guard_call("mail", "SMTP", self.timeout_seconds, (aiosmtplib.SMTPException, OSError)):
            await aiosmtplib.send(
                message,
                hostname=self.url.hostname,
                port=self.url.port,
                username=self.url.username and unquote(self.url.username),
                password=self.url.password and unquote(self.url.password),
                use_tls=self.url.scheme == "smtps",
            )
