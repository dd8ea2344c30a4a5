from pathlib import Path
from uuid import UUID

from dev.providers.message_log import MessageLog
from dev.providers.webhooks import WEBHOOK_SECRET
from serba.providers.errors import ProviderError
from serba.providers.payment_gateway import (
    AccountHolder,
    BankAccountReference,
    Charge,
    ChargeRequest,
    ChargeStatus,
    PayoutRequest,
    PayoutStatus,
)
from serba.providers.signed_http import verify_signature

UNKNOWN_ACCOUNT_SUFFIX = "0000"
HOLDER_NAMES_BY_LAST_DIGIT = {"1": "DEWI LESTARI", "2": "RIZKY PRATAMA", "3": "AGUS WIJAYA"}
DEFAULT_HOLDER_NAME = "SARI WULANDARI"


class FakePaymentGateway:
    def __init__(self, state_directory: Path) -> None:
        self.charge_log = MessageLog(state_directory / "charges.jsonl")
        self.payout_log = MessageLog(state_directory / "payouts.jsonl")

    def record_charge_status(self, charge: ChargeStatus) -> None:
        self.charge_log.append_message(charge.model_dump(mode="json"))

    async def create_charge(self, request: ChargeRequest) -> Charge:
        self.record_charge_status(ChargeStatus(reference=request.reference, status="pending", amount=request.amount))
        return Charge(payment_code=f"8808{request.reference.int % 10**12:012}")

    async def get_charge_status(self, reference: UUID) -> ChargeStatus:
        messages = self.charge_log.read_messages(reference=str(reference))
        if not messages:
            raise ProviderError("payment_gateway", f"reference={reference} is unknown")
        return ChargeStatus.model_validate(messages[-1])

    async def get_account_holder(self, account: BankAccountReference) -> AccountHolder:
        if account.account_number.endswith(UNKNOWN_ACCOUNT_SUFFIX):
            return AccountHolder(name=None)
        return AccountHolder(name=HOLDER_NAMES_BY_LAST_DIGIT.get(account.account_number[-1], DEFAULT_HOLDER_NAME))

    def record_payout_status(self, payout: PayoutStatus) -> None:
        self.payout_log.append_message(payout.model_dump(mode="json"))

    async def create_payout(self, request: PayoutRequest) -> PayoutStatus:
        payout = PayoutStatus(reference=request.reference, status="pending", amount=request.amount)
        self.record_payout_status(payout)
        return payout

    async def get_payout_status(self, reference: UUID) -> PayoutStatus:
        messages = self.payout_log.read_messages(reference=str(reference))
        if not messages:
            return PayoutStatus(reference=reference, status="not_received")
        return PayoutStatus.model_validate(messages[-1])

    def verify_webhook(self, body: bytes, signature: str) -> None:
        verify_signature(WEBHOOK_SECRET, body, signature)
