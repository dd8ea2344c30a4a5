from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from serba.bills.accounts import CustomerAccount, parse_account
from serba.bills.catalogue import get_provider
from serba.bills.errors import (
    BillAlreadyPaidError,
    BillerUnavailableError,
    BillInquiryExpiredError,
    CustomerNumberUnknownError,
)
from serba.bills.models import BillInquiry
from serba.bills.schemas import BillAccountRequest, BillInquiryRequest
from serba.infrastructure.errors import InvalidRequestError, NotFoundError
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.providers.biller import AccountDetails, InquiryRequest, InquiryResult
from serba.providers.errors import ProviderError

INQUIRY_LIFETIME = timedelta(minutes=15)
# An inquiry reveals an account holder's name, so a user cannot scan numbers.
INQUIRY_RATE_LIMIT = RateLimit("bill_inquiry", max_count=30, window=timedelta(minutes=10))

OWN_INQUIRY = select(BillInquiry).where(BillInquiry.id == bindparam("id"), BillInquiry.user_id == bindparam("user_id"))


async def inquire_account(
    uow: UnitOfWork, user_id: UUID, account: CustomerAccount, month_count: int | None = None
) -> InquiryResult:
    await uow.release_connection()
    await consume_rate_limit(uow.resources, INQUIRY_RATE_LIMIT, user_id)
    request = InquiryRequest(
        provider_code=account.provider.code,
        customer_number=account.customer_number,
        secondary_id=account.secondary_id,
        month_count=month_count,
    )
    try:
        result = await uow.providers.biller.inquire_account(request)
    except ProviderError as error:
        raise BillerUnavailableError(provider_code=request.provider_code) from error
    if result.status == "unknown_number":
        raise CustomerNumberUnknownError(provider_code=request.provider_code)
    return result


async def look_up_account(uow: UnitOfWork, *, user_id: UUID, request: BillAccountRequest) -> AccountDetails:
    """Return the holder of a prepaid account, so that the user can check the number before buying."""
    provider = get_provider(request.provider_code)
    if not provider.has_name_lookup:
        raise InvalidRequestError(fields={"body.providerCode": "This provider has no name lookup"})
    account = parse_account(provider, request.customer_number, request.secondary_id)
    return (await inquire_account(uow, user_id, account)).details


async def create_inquiry(uow: UnitOfWork, *, user_id: UUID, request: BillInquiryRequest) -> BillInquiry:
    provider = get_provider(request.provider_code)
    if provider.is_prepaid:
        raise InvalidRequestError(fields={"body.providerCode": "A prepaid provider issues no bills"})
    account = parse_account(provider, request.customer_number, request.secondary_id)
    result = await inquire_account(uow, user_id, account, request.month_count if provider.max_month_count else None)
    if result.bill is None:
        raise BillAlreadyPaidError(provider_code=provider.code)

    now = uow.now
    inquiry = BillInquiry(
        id=uuid4(),
        user_id=user_id,
        provider_code=provider.code,
        customer_number=account.customer_number,
        secondary_id=account.secondary_id,
        inquiry_reference=result.bill.inquiry_reference,
        amount=result.bill.amount,
        admin_fee=result.bill.admin_fee,
        details=result.details.model_dump(),
        created_at=now,
        expires_at=now + INQUIRY_LIFETIME,
    )
    uow.session.add(inquiry)
    return inquiry


async def get_valid_inquiry(uow: UnitOfWork, *, user_id: UUID, inquiry_id: UUID) -> BillInquiry:
    inquiry = await uow.session.scalar(OWN_INQUIRY, {"id": inquiry_id, "user_id": user_id})
    if inquiry is None:
        raise NotFoundError(resource="bill_inquiry")
    if uow.now >= inquiry.expires_at:
        raise BillInquiryExpiredError(inquiry_id=inquiry_id)
    return inquiry
