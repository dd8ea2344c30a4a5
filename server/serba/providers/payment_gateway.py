from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from pydantic import StrictInt

from serba.providers.errors import ProviderError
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


class BankAccountReference(ProviderMessage):
    bank: str
    account_number: str


class AccountHolder(ProviderMessage):
    """`name` is null if the bank has no such account."""

    name: str | None


class PayoutRequest(BankAccountReference):
    reference: UUID
    amount: int
    holder_name: str


class PayoutStatus(ProviderMessage):
    """The statuses `success` and `failed` are final. `amount` is required with `success`."""

    reference: UUID
    status: Literal["not_received", "pending", "success", "failed"]
    amount: StrictInt | None = None


class PaymentGateway(Protocol):
    async def create_charge(self, request: ChargeRequest) -> Charge: ...

    async def get_charge_status(self, reference: UUID) -> ChargeStatus: ...

    async def get_account_holder(self, account: BankAccountReference) -> AccountHolder: ...

    async def create_payout(self, request: PayoutRequest) -> PayoutStatus: ...

    async def get_payout_status(self, reference: UUID) -> PayoutStatus: ...

    def verify_webhook(self, body: bytes, signature: str) -> None: ...


def require_reference[T: (ChargeStatus, PayoutStatus)](reply: T, reference: UUID) -> T:
    if reply.reference != reference:
        raise ProviderError("payment_gateway", f"reference={reference} got a reply for reference={reply.reference}")
    return reply


class HttpPaymentGateway:
    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    async def create_charge(self, request: ChargeRequest) -> Charge:
        return await self.client.post_message("/charges", request, Charge)

    async def get_charge_status(self, reference: UUID) -> ChargeStatus:
        reply = await self.client.post_message("/charges/status", StatusRequest(reference=reference), ChargeStatus)
        return require_reference(reply, reference)

    async def get_account_holder(self, account: BankAccountReference) -> AccountHolder:
        return await self.client.post_message("/bank-accounts/holder", account, AccountHolder)

    async def create_payout(self, request: PayoutRequest) -> PayoutStatus:
        return require_reference(await self.client.post_message("/payouts", request, PayoutStatus), request.reference)

    async def get_payout_status(self, reference: UUID) -> PayoutStatus:
        reply = await self.client.post_message("/payouts/status", StatusRequest(reference=reference), PayoutStatus)
        return require_reference(reply, reference)

    def verify_webhook(self, body: bytes, signature: str) -> None:
        verify_signature(self.client.secret, body, signature)
