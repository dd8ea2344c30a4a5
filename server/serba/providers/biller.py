from enum import StrEnum
from typing import Annotated, Literal, Protocol

from pydantic import Field

from serba.providers.signed_http import ProviderMessage, SignedHttpClient, verify_signature

Price = Annotated[int, Field(strict=True, gt=0)]
Fee = Annotated[int, Field(strict=True, ge=0)]
Month = Annotated[str, Field(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$")]


class FailureReason(StrEnum):
    UNKNOWN_NUMBER = "unknown_number"
    ALREADY_PAID = "already_paid"
    PRODUCT_UNAVAILABLE = "product_unavailable"
    REJECTED = "rejected"


class BillerProduct(ProviderMessage):
    code: str
    provider_code: str
    name: str
    amount: Price
    admin_fee: Fee


class ProductList(ProviderMessage):
    products: list[BillerProduct]


class AccountDetails(ProviderMessage):
    """What the biller knows about a customer's account. Receipts show the fields that are present."""

    customer_name: str | None = None
    periods: list[Month] = Field(default_factory=list)
    tariff_class: str | None = None
    energy_kwh: float | None = None
    participant_count: int | None = None


class InquiryRequest(ProviderMessage):
    provider_code: str
    customer_number: str
    secondary_id: str | None = None
    month_count: int | None = None


class OutstandingBill(ProviderMessage):
    inquiry_reference: str
    amount: Price
    admin_fee: Fee


class InquiryResult(ProviderMessage):
    """`bill` is absent for a prepaid account, and for a postpaid one with nothing to pay."""

    status: Literal["found", "unknown_number"]
    details: AccountDetails = AccountDetails()
    bill: OutstandingBill | None = None


class PaymentRequest(ProviderMessage):
    reference: str
    provider_code: str
    customer_number: str
    secondary_id: str | None
    product_code: str | None
    inquiry_reference: str | None
    amount: int


class PaymentStatusRequest(ProviderMessage):
    reference: str


class PaymentResult(ProviderMessage):
    reference: str
    status: Literal["not_received", "pending", "success", "failed"]
    token: str | None = None
    failure_reason: FailureReason = FailureReason.REJECTED
    details: AccountDetails = AccountDetails()


class Biller(Protocol):
    async def list_products(self) -> list[BillerProduct]: ...

    async def inquire_account(self, request: InquiryRequest) -> InquiryResult: ...

    async def send_payment(self, request: PaymentRequest) -> PaymentResult: ...

    async def get_payment_status(self, reference: str) -> PaymentResult: ...

    def verify_webhook(self, body: bytes, signature: str) -> None: ...


class HttpBiller:
    def __init__(self, client: SignedHttpClient) -> None:
        self.client = client

    async def list_products(self) -> list[BillerProduct]:
        return (await self.client.post_message("/products", ProviderMessage(), ProductList)).products

    async def inquire_account(self, request: InquiryRequest) -> InquiryResult:
        return await self.client.post_message("/inquiries", request, InquiryResult)

    async def send_payment(self, request: PaymentRequest) -> PaymentResult:
        return await self.client.post_message("/payments", request, PaymentResult)

    async def get_payment_status(self, reference: str) -> PaymentResult:
        request = PaymentStatusRequest(reference=reference)
        return await self.client.post_message("/payments/status", request, PaymentResult)

    def verify_webhook(self, body: bytes, signature: str) -> None:
        verify_signature(self.client.secret, body, signature)
