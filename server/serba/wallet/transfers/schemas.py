from typing import Literal
from uuid import UUID

from serba.infrastructure.events import Event
from serba.infrastructure.schemas import Amount, Note, RequestModel, ResponseModel
from serba.users.phone_numbers import TypedPhoneNumber
from serba.wallet.schemas import PinOrBiometricRequest


class RecipientRequest(RequestModel):
    phone: TypedPhoneNumber


class RecipientResponse(ResponseModel):
    phone: str
    masked_name: str


class TransferRequest(PinOrBiometricRequest):
    recipient_phone: TypedPhoneNumber
    amount: Amount
    note: Note | None = None


class ReceivedTransfer(ResponseModel):
    transaction_id: UUID
    amount: int
    sender_name: str


class TransferReceivedEvent(Event):
    type: Literal["transfer:received"] = "transfer:received"
    data: ReceivedTransfer
