from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from serba.bills.catalogue import BillCategory, NumberType, TokenType
from serba.bills.models import BillPaymentStatus
from serba.infrastructure.events import Event
from serba.infrastructure.schemas import Amount, RequestModel, ResponseModel, SixDigits, Text
from serba.providers.biller import AccountDetails, FailureReason

Code = Annotated[Text, Field(min_length=1, max_length=64)]
TypedNumber = Annotated[Text, Field(min_length=1, max_length=40)]
SecondaryId = Annotated[str, Field(pattern=r"^[0-9]{1,8}$", max_length=8)]


class BillNumberFormat(ResponseModel):
    type: NumberType
    min_length: int
    max_length: int


class BillProviderResponse(ResponseModel):
    code: str
    category: BillCategory
    name: str
    number_format: BillNumberFormat
    is_prepaid: bool
    has_name_lookup: bool
    has_secondary_id: bool
    max_month_count: int | None
    phone_prefixes: list[str]
    token_type: TokenType


class BillProductResponse(ResponseModel):
    code: str
    provider_code: str
    name: str
    amount: int
    admin_fee: int
    price: int = Field(validation_alias="total")


class BillAccountRequest(RequestModel):
    provider_code: Code
    customer_number: TypedNumber
    secondary_id: SecondaryId | None = None


class BillInquiryRequest(BillAccountRequest):
    month_count: Annotated[int, Field(strict=True, ge=1, le=12)] = 1


class BillAccountResponse(ResponseModel):
    id: UUID
    provider: BillProviderResponse
    customer_number: str
    secondary_id: str | None


class BillInquiryResponse(BillAccountResponse):
    details: AccountDetails
    amount: int
    admin_fee: int
    total: int
    expires_at: datetime


class BillPaymentRequest(RequestModel):
    category: BillCategory
    customer_number: TypedNumber | None = None
    secondary_id: SecondaryId | None = None
    product_code: Code | None = None
    inquiry_id: UUID | None = None
    expected_total: Amount | None = Field(default=None, description="The total that the user saw; never the charge")
    pin: SixDigits

    @model_validator(mode="after")
    def require_product_or_inquiry(self) -> Self:
        if (self.product_code is None) == (self.inquiry_id is None):
            raise ValueError("Exactly one of productCode and inquiryId is required")
        return self


class BillPaymentResponse(BillAccountResponse):
    reference: str
    category: BillCategory
    product_code: str | None
    product_name: str | None
    details: AccountDetails
    amount: int
    admin_fee: int
    total: int
    status: BillPaymentStatus
    token: str | None
    failure_reason: FailureReason | None
    created_at: datetime


class BillUpdateEvent(Event):
    type: Literal["bill:update"] = "bill:update"
    data: BillPaymentResponse


class SavedBillRequest(BillAccountRequest):
    nickname: Annotated[Text, Field(min_length=1, max_length=30)]


class SavedBillResponse(BillAccountResponse):
    nickname: str
