import asyncio
import socket
from email import message_from_bytes

import pytest
from aiosmtpd.smtp import SMTP

from serba.providers.errors import ProviderError
from serba.providers.mail import SmtpMailSender


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content))
        return self.reply


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def sender(handler):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0) as server:
        yield SmtpMailSender(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}", "halo@serba.test")


async def test_mail_reaches_server(sender, handler):
    await sender.send_mail(recipient="siti@example.com", subject="Halo", text="Isi")

    assert [(message["To"], message["Subject"]) for message in handler.messages] == [("siti@example.com", "Halo")]


async def test_refused_mail_raises_provider_error(sender, handler):
    handler.reply = "451 Try again later"

    with pytest.raises(ProviderError, match="SMTPDataError"):
        await sender.send_mail(recipient="siti@example.com", subject="Halo", text="Isi")


async def test_unresponsive_server_exceeds_the_overall_timeout():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        sender = SmtpMailSender(f"smtp://127.0.0.1:{listener.getsockname()[1]}", "halo@serba.test", timeout_seconds=0.1)

        with pytest.raises(ProviderError, match="TimeoutError"):
            await sender.send_mail(recipient="siti@serba.test", subject="Halo", text="Halo")
