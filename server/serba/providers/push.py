from typing import Any, Protocol

from serba.providers.signed_http import ProviderMessage, SignedHttpClient


class PushMessage(ProviderMessage):
    id: str
    token: str
    platform: str
    channel: str
    title: str
    body: str
    data: dict[str, Any]


class PushResult(ProviderMessage):
    is_token_valid: bool


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> PushResult: ...


class HttpPushSender:
    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    async def send_push(self, message: PushMessage) -> PushResult:
        return await self.client.post_message("/notifications", message, PushResult)
