from typing import Annotated, Literal

from pydantic import Field

from serba.infrastructure.schemas import MAX_AMOUNT, Amount, Name, RequestModel, ResponseModel, Text
from serba.wallet.schemas import PinOrBiometricRequest

# The capacity of the largest QR code, so that a long link is "not recognized" rather than malformed.
MAX_PAYLOAD_LENGTH = 7089


class QrInquiryRequest(RequestModel):
    """`amount` is for a code that has none, and `tip` for a code that asks for one."""

    payload: Annotated[str, Field(min_length=1, max_length=MAX_PAYLOAD_LENGTH)]
    amount: Amount | None = None
    tip: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)] = 0


class QrPaymentRequest(QrInquiryRequest, PinOrBiometricRequest):
    pass


class QrInquiryResponse(ResponseModel):
    """For another user's code, `merchantName` is the masked name and the payment is a transfer."""

    payee_type: Literal["merchant", "user"]
    merchant_name: str
    merchant_city: str | None
    is_payable: bool
    is_amount_fixed: bool
    is_tip_requested: bool
    amount: int | None
    tip: int
    fee: int
    total: int | None


class OwnQrCode(ResponseModel):
    payload: str


class MerchantInput(RequestModel):
    nmid: Annotated[Text, Field(pattern=r"^[A-Z0-9]{1,20}$")]
    name: Name
    city: Name
    is_active: bool = True
