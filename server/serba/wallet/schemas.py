from datetime import datetime
from typing import Literal
from uuid import UUID

from serba.infrastructure.events import Event
from serba.infrastructure.schemas import RequestModel, ResponseModel, SixDigits
from serba.wallet.models import TransactionSource, TransactionStatus, TransactionType


class WalletTotals(ResponseModel):
    balance: int
    held_amount: int
    commission_debt: int
    version: int


class WalletResponse(WalletTotals):
    status: Literal["active", "frozen"]
    # Null while the wallet is active, and for an operator's freeze, which has no end time.
    frozen_for_seconds: int | None


class WalletUpdateEvent(Event):
    type: Literal["wallet:update"] = "wallet:update"
    data: WalletTotals


class TransactionResponse(ResponseModel):
    id: UUID
    type: TransactionType
    status: TransactionStatus
    amount: int
    is_credit: bool
    source: TransactionSource
    ref_id: UUID
    variant: str | None
    title: str | None
    note: str | None
    counterparty_name: str | None = None
    counterparty_phone: str | None = None
    created_at: datetime


class PinUpdate(RequestModel):
    pin: SixDigits
    current_pin: SixDigits | None = None
