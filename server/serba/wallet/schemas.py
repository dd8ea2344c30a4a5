from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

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
    # The time left of the payout block after a PIN reset; null without one.
    payouts_blocked_for_seconds: int | None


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


class PinConfirmation(RequestModel):
    pin: SixDigits


class PinReset(RequestModel):
    code: SixDigits
    pin: SixDigits


class BiometricCredentialResponse(ResponseModel):
    credential: str


class PinOrBiometricRequest(RequestModel):
    """Exactly one of `pin` and `biometricCredential` is required."""

    pin: SixDigits | None = None
    biometric_credential: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$", max_length=100)] | None = None

    @model_validator(mode="after")
    def check_single_secret(self) -> Self:
        if (self.pin is None) == (self.biometric_credential is None):
            raise ValueError("Exactly one of pin and biometricCredential is required")
        return self


class TransferLimits(ResponseModel):
    min_amount: int
    max_amount: int
    daily_limit: int
    remaining_amount: int
