"""Creates a payment and debits the wallet. The biller is called only after that commits (see biller_requests)."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, or_, select

from serba.bills.accounts import normalize_customer_number, parse_account
from serba.bills.catalogue import get_provider
from serba.bills.errors import (
    BillInquiryExpiredError,
    BillInquiryUsedError,
    BillPaymentInProgressError,
    BillPriceChangedError,
    DuplicateBillPaymentError,
)
from serba.bills.inquiries import INQUIRY_LIFETIME, get_valid_inquiry
from serba.bills.models import BillInquiry, BillPayment, BillPaymentStatus
from serba.bills.products import get_product
from serba.bills.schemas import BillPaymentRequest
from serba.infrastructure.clock import get_remaining_seconds
from serba.infrastructure.database import acquire_advisory_lock
from serba.infrastructure.errors import InvalidRequestError, NotFoundError
from serba.infrastructure.pagination import PagedQuery, PageRequest
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.wallet.models import TransactionSource, TransactionType
from serba.wallet.postings import TransactionDetails, debit_wallet

DUPLICATE_WINDOW = timedelta(minutes=2)
# Crockford's Base32, which has no characters that look alike.
REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 12

PAYMENTS_BY_USER = PagedQuery(select(BillPayment).where(BillPayment.user_id == bindparam("user_id")), BillPayment)
RECENT_PAYMENTS = (
    select(BillPayment)
    .where(
        BillPayment.customer_number == bindparam("customer_number"),
        BillPayment.category == bindparam("category"),
        or_(BillPayment.settled_at > bindparam("settled_after"), BillPayment.status == BillPaymentStatus.PENDING),
    )
    .order_by(BillPayment.created_at.desc())
)


async def build_product_payment(uow: UnitOfWork, request: BillPaymentRequest, product_code: str) -> BillPayment:
    product = await get_product(uow, category=request.category, product_code=product_code)
    account = parse_account(get_provider(product.provider_code), request.customer_number or "", request.secondary_id)
    return BillPayment(
        provider_code=product.provider_code,
        customer_number=account.customer_number,
        secondary_id=account.secondary_id,
        product_code=product.code,
        product_name=product.name,
        amount=product.amount,
        admin_fee=product.admin_fee,
        details={},
    )


def build_inquiry_payment(request: BillPaymentRequest, inquiry: BillInquiry) -> BillPayment:
    number_format = inquiry.provider.number_format
    customer_number = normalize_customer_number(number_format, request.customer_number or inquiry.customer_number)
    if (request.category, customer_number) != (inquiry.provider.category, inquiry.customer_number):
        raise InvalidRequestError(fields={"body.inquiryId": "The inquiry is for another category or customerNumber"})
    return BillPayment(
        provider_code=inquiry.provider_code,
        customer_number=inquiry.customer_number,
        secondary_id=inquiry.secondary_id,
        inquiry_id=inquiry.id,
        inquiry_reference=inquiry.inquiry_reference,
        amount=inquiry.amount,
        admin_fee=inquiry.admin_fee,
        details=inquiry.details,
    )


def reject_outdated_inquiry(inquiry: BillInquiry, earlier_payment: BillPayment) -> None:
    """Reject an inquiry whose bill `earlier_payment` is still paying, or paid after the inquiry was made."""
    if earlier_payment.provider_code != inquiry.provider_code or earlier_payment.status == BillPaymentStatus.REFUNDED:
        return
    if earlier_payment.settled_at is None:
        raise BillPaymentInProgressError(provider_code=inquiry.provider_code)
    if earlier_payment.settled_at >= inquiry.created_at:
        raise BillInquiryExpiredError(inquiry_id=inquiry.id)


async def reject_duplicate_payment(uow: UnitOfWork, payment: BillPayment, inquiry: BillInquiry | None) -> None:
    """Compare with every user's payments of the number. The lock serializes them until the transaction ends."""
    await acquire_advisory_lock(uow.session, f"bill:{payment.category}:{payment.customer_number}")
    now = uow.now
    parameters = {
        "customer_number": payment.customer_number,
        "category": payment.category,
        "settled_after": now - INQUIRY_LIFETIME,
    }
    for earlier_payment in await uow.session.scalars(RECENT_PAYMENTS, parameters):
        if inquiry and earlier_payment.inquiry_id == inquiry.id:
            raise BillInquiryUsedError(inquiry_id=inquiry.id)
        remaining_seconds = get_remaining_seconds(earlier_payment.created_at + DUPLICATE_WINDOW, now)
        if remaining_seconds and earlier_payment.status != BillPaymentStatus.REFUNDED:
            raise DuplicateBillPaymentError(retry_after_seconds=remaining_seconds)
        if inquiry:
            reject_outdated_inquiry(inquiry, earlier_payment)


def get_transaction_details(payment: BillPayment, transaction_type: TransactionType) -> TransactionDetails:
    return TransactionDetails(transaction_type, TransactionSource.BILL, payment.id, payment.category, payment.title)


async def create_payment(uow: UnitOfWork, *, user_id: UUID, request: BillPaymentRequest) -> BillPayment:
    inquiry = None
    if request.inquiry_id:
        inquiry = await get_valid_inquiry(uow, user_id=user_id, inquiry_id=request.inquiry_id)
        payment = build_inquiry_payment(request, inquiry)
    else:
        payment = await build_product_payment(uow, request, request.product_code or "")
    if request.expected_total not in (None, payment.total):
        raise BillPriceChangedError(total=payment.total, expected_total=request.expected_total)
    payment.category = request.category
    await reject_duplicate_payment(uow, payment, inquiry)

    payment.id = uuid4()
    payment.user_id = user_id
    payment.reference = "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(REFERENCE_LENGTH))
    payment.status = BillPaymentStatus.PENDING
    payment.created_at = payment.next_check_at = uow.now
    await debit_wallet(
        uow,
        user_id=user_id,
        credit_lines=[Line(AccountType.BILLER, payment.amount), Line(AccountType.REVENUE, payment.admin_fee)],
        reference=f"bill:{payment.id}",
        details=get_transaction_details(payment, TransactionType.PAYMENT),
    )
    uow.session.add(payment)
    return payment


async def get_payment(uow: UnitOfWork, *, user_id: UUID, payment_id: UUID) -> BillPayment:
    payment = await uow.session.get(BillPayment, payment_id)
    if payment is None or payment.user_id != user_id:
        raise NotFoundError(resource="bill_payment")
    return payment


async def list_payments(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> tuple[list[BillPayment], str | None]:
    return await PAYMENTS_BY_USER.fetch_page(uow.session, page, user_id=user_id)
