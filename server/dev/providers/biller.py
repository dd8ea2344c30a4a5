"""A biller that decides by the last four digits of the customer number. Any other ending succeeds at once."""

from datetime import UTC, datetime
from pathlib import Path
from random import Random
from uuid import uuid4

from dev.providers.biller_products import PRODUCTS
from dev.providers.message_log import MessageLog
from dev.providers.webhooks import WEBHOOK_SECRET
from serba.bills.catalogue import BillCategory, TokenType, get_provider
from serba.providers.biller import (
    AccountDetails,
    BillerProduct,
    FailureReason,
    InquiryRequest,
    InquiryResult,
    OutstandingBill,
    PaymentRequest,
    PaymentResult,
)
from serba.providers.errors import ProviderError
from serba.providers.signed_http import verify_signature

UNKNOWN_SUFFIX = "0000"
UNAVAILABLE_SUFFIX = "0503"
ALREADY_PAID_SUFFIX = "0409"
PENDING_SUFFIX = "8888"
FAILING_SUFFIX = "9999"

CUSTOMER_NAMES = ["SITI R*****", "BUDI S******", "DEWI L******", "AHMAD F****", "RINA W********"]
ADMIN_FEE = 2_500
INSURANCE_PREMIUM = 35_000
PARTICIPANT_COUNT = 3
RUPIAH_PER_KWH = 1_490


def list_months(month_count: int) -> list[str]:
    today = datetime.now(UTC)
    month_indexes = (today.year * 12 + today.month - 1 + offset for offset in range(month_count))
    return [f"{index // 12}-{index % 12 + 1:02}" for index in month_indexes]


def describe_account(provider_code: str, customer_number: str) -> AccountDetails:
    provider = get_provider(provider_code)
    has_name = provider.has_name_lookup or not provider.is_prepaid
    return AccountDetails(
        customer_name=Random(customer_number).choice(CUSTOMER_NAMES) if has_name else None,
        tariff_class="R1 / 1300 VA" if provider.category == BillCategory.ELECTRICITY else None,
        participant_count=PARTICIPANT_COUNT if provider.category == BillCategory.INSURANCE else None,
    )


def create_success(request: PaymentRequest) -> PaymentResult:
    random = Random(request.reference)
    details = describe_account(request.provider_code, request.customer_number)
    match get_provider(request.provider_code).token_type:
        case TokenType.ELECTRICITY_TOKEN:
            token = f"{random.randrange(10**20):020}"
            details = details.model_copy(update={"energy_kwh": round(request.amount / RUPIAH_PER_KWH, 1)})
        case TokenType.VOUCHER_CODE:
            token = random.randbytes(8).hex("-", 2).upper()
        case TokenType.SERIAL_NUMBER:
            token = f"{random.randrange(10**16):016}"
    return PaymentResult(reference=request.reference, status="success", token=token, details=details)


def decide_result(request: PaymentRequest) -> PaymentResult:
    suffix = request.customer_number[-4:]
    if suffix == UNKNOWN_SUFFIX:
        return PaymentResult(reference=request.reference, status="failed", failure_reason=FailureReason.UNKNOWN_NUMBER)
    if suffix in (PENDING_SUFFIX, FAILING_SUFFIX):
        return PaymentResult(reference=request.reference, status="pending" if suffix == PENDING_SUFFIX else "failed")
    return create_success(request)


class FakeBiller:
    def __init__(self, state_directory: Path) -> None:
        self.payment_log = MessageLog(state_directory / "bill_payments.jsonl")

    async def list_products(self) -> list[BillerProduct]:
        return PRODUCTS

    async def inquire_account(self, request: InquiryRequest) -> InquiryResult:
        suffix = request.customer_number[-4:]
        if suffix == UNAVAILABLE_SUFFIX:
            raise ProviderError("biller", f"customer_number ends in UNAVAILABLE_SUFFIX={UNAVAILABLE_SUFFIX}")
        if suffix == UNKNOWN_SUFFIX:
            return InquiryResult(status="unknown_number")
        details = describe_account(request.provider_code, request.customer_number)
        if get_provider(request.provider_code).is_prepaid or suffix == ALREADY_PAID_SUFFIX:
            return InquiryResult(status="found", details=details)

        if request.month_count:
            amount = INSURANCE_PREMIUM * PARTICIPANT_COUNT * request.month_count
        else:
            amount = Random(request.customer_number).randrange(60_000, 240_000, 100)
        return InquiryResult(
            status="found",
            details=details.model_copy(update={"periods": list_months(request.month_count or 1)}),
            bill=OutstandingBill(inquiry_reference=uuid4().hex, amount=amount, admin_fee=ADMIN_FEE),
        )

    async def send_payment(self, request: PaymentRequest) -> PaymentResult:
        self.payment_log.append_message(request.model_dump())
        if request.customer_number.endswith(FAILING_SUFFIX):
            return PaymentResult(reference=request.reference, status="pending")
        return decide_result(request)

    async def get_payment_status(self, reference: str) -> PaymentResult:
        messages = self.payment_log.read_messages(reference=reference)
        if not messages:
            return PaymentResult(reference=reference, status="not_received")
        return decide_result(PaymentRequest.model_validate(messages[0]))

    def verify_webhook(self, body: bytes, signature: str) -> None:
        verify_signature(WEBHOOK_SECRET, body, signature)
