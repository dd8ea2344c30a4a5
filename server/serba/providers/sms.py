from typing import Protocol

from serba.providers.signed_http import ProviderMessage, SignedHttpClient


class SmsMessage(ProviderMessage):
    phone: str
    text: str


class SmsSender(Protocol):
    async def send_sms(self, message: SmsMessage) -> None: ...


class HttpSmsSender:
    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    async def send_sms(self, message: SmsMessage) -> None:
        await self.client.post_message("/messages", message, ProviderMessage)
