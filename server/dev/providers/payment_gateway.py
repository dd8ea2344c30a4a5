from pathlib import Path
from uuid import UUID

from dev.providers.message_log import MessageLog
from dev.providers.webhooks import WEBHOOK_SECRET
from serba.providers.errors import ProviderError
from serba.providers.payment_gateway import Charge, ChargeRequest, ChargeStatus
from serba.providers.signed_http import verify_signature


class FakePaymentGateway:
    def __init__(self, state_directory: Path) -> None:
        self.charge_log = MessageLog(state_directory / "charges.jsonl")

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

    def verify_webhook(self, body: bytes, signature: str) -> None:
        verify_signature(WEBHOOK_SECRET, body, signature)
