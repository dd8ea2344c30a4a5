from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from pydantic import StrictInt

from serba.providers.signed_http import ProviderMessage, SignedHttpClient, verify_signature


class ChargeRequest(ProviderMessage):
    reference: UUID
    amount: int
    method: str
    channel: str
    expires_at: datetime


class Charge(ProviderMessage):
    payment_code: str


class StatusRequest(ProviderMessage):
    reference: UUID


class ChargeStatus(ProviderMessage):
    reference: UUID
    status: Literal["pending", "success", "failed"]
    amount: StrictInt


class PaymentGateway(Protocol):
    async def create_charge(self, request: ChargeRequest) -> Charge: ...

    async def get_charge_status(self, reference: UUID) -> ChargeStatus: ...

    def verify_webhook(self, body: bytes, signature: str) -> None: ...


class HttpPaymentGateway:
    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    async def create_charge(self, request: ChargeRequest) -> Charge:
        return await self.client.post_message("/charges", request, Charge)

    async def get_charge_status(self, reference: UUID) -> ChargeStatus:
        return await self.client.post_message("/charges/status", StatusRequest(reference=reference), ChargeStatus)

    def verify_webhook(self, body: bytes, signature: str) -> None:
        verify_signature(self.client.secret, body, signature)
