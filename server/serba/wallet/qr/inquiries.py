"""Resolve a scanned code to its payee and its price."""

from dataclasses import dataclass
from hashlib import sha256
from math import ceil
from uuid import UUID

from sqlalchemy import exists, select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User
from serba.wallet.errors import AmountAboveMaximumError
from serba.wallet.qr import errors
from serba.wallet.qr.emv import CRC_LENGTH, encode_payload
from serba.wallet.qr.models import QrMerchant, QrPayment
from serba.wallet.qr.qris import RUPIAH_CURRENCY, SERBA_NETWORK, QrisCode, build_static_fields, parse_qris
from serba.wallet.qr.schemas import QrInquiryRequest, QrInquiryResponse
from serba.wallet.transfers.recipients import mask_name, require_recipient

MAX_QR_PAYMENT_AMOUNT = 10_000_000


@dataclass(frozen=True)
class Inquiry:
    """`payee` is None for a merchant that does not accept Serba, and `amount` until the payer enters one."""

    code: QrisCode
    payee: QrMerchant | User | None
    dynamic_code_hash: str | None
    amount: int | None
    tip: int
    fee: int

    @property
    def total(self) -> int:
        return (self.amount or 0) + self.tip + self.fee


def build_user_payload(user_id: UUID) -> str:
    """The code holds neither a name nor a phone number, so it is safe to show in public."""
    return encode_payload(build_static_fields(network=SERBA_NETWORK, account_id=user_id.hex, name="Serba", city="-"))


def parse_payable_code(payload: str) -> QrisCode:
    code = parse_qris(payload)
    if code.currency != RUPIAH_CURRENCY:
        raise errors.QrCurrencyUnsupportedError(currency=code.currency)
    if code.is_transfer:
        raise errors.QrTransferUnsupportedError()
    # Codes of users are static and carry no amount, tip or fee, so only the exact code is accepted.
    if code.serba_account_id is not None and payload != build_user_payload(parse_user_id(code.serba_account_id)):
        raise errors.QrDamagedError(reason="a user's code was altered")
    return code


def parse_user_id(account_id: str) -> UUID:
    try:
        return UUID(account_id)
    except ValueError as error:
        raise errors.QrDamagedError(reason="the account id is not a UUID") from error


async def find_payee(uow: UnitOfWork, code: QrisCode, payer_id: UUID) -> QrMerchant | User | None:
    if code.serba_account_id is not None:
        return require_recipient(await uow.session.get(User, parse_user_id(code.serba_account_id)), payer_id)
    return await uow.session.scalar(select(QrMerchant).where(QrMerchant.nmid == code.nmid, QrMerchant.is_active))


def resolve_amount(code: QrisCode, request: QrInquiryRequest) -> int | None:
    if request.tip and not code.is_tip_requested:
        raise errors.QrAmountInvalidError(reason="the code asks for no tip")
    if code.amount is None:
        return request.amount
    if request.amount not in (None, ceil(code.amount)):
        raise errors.QrAmountInvalidError(reason="the code has a different amount")
    return ceil(code.amount)


async def create_inquiry(uow: UnitOfWork, *, payer_id: UUID, request: QrInquiryRequest) -> Inquiry:
    payload = request.payload.strip()
    code = parse_payable_code(payload)
    amount = resolve_amount(code, request)
    inquiry = Inquiry(
        code=code,
        payee=await find_payee(uow, code, payer_id),
        # The CRC is left out because it is valid in either letter case.
        dynamic_code_hash=sha256(payload[:-CRC_LENGTH].encode()).hexdigest() if code.is_dynamic else None,
        amount=amount,
        tip=request.tip,
        fee=code.calculate_fee(amount) if amount else 0,
    )
    if inquiry.payee and inquiry.total > MAX_QR_PAYMENT_AMOUNT:
        raise AmountAboveMaximumError(amount=inquiry.total, max_amount=MAX_QR_PAYMENT_AMOUNT)
    is_paid = exists().where(QrPayment.dynamic_code_hash == inquiry.dynamic_code_hash)
    if code.is_dynamic and await uow.session.scalar(select(is_paid)):
        raise errors.QrAlreadyPaidError()
    return inquiry


def serialize_inquiry(inquiry: Inquiry) -> QrInquiryResponse:
    """Anyone can write any name into a code, so a payee is shown under its registered name."""
    match inquiry.payee:
        case User(name=user_name):
            name, city = mask_name(user_name), None
        case QrMerchant(name=merchant_name, city=merchant_city):
            name, city = merchant_name, merchant_city
        case None:
            name, city = inquiry.code.merchant_name, inquiry.code.merchant_city
    return QrInquiryResponse(
        payee_type="user" if isinstance(inquiry.payee, User) else "merchant",
        merchant_name=name,
        merchant_city=city,
        is_payable=inquiry.payee is not None,
        is_amount_fixed=inquiry.code.amount is not None,
        is_tip_requested=inquiry.code.is_tip_requested,
        amount=inquiry.amount,
        tip=inquiry.tip,
        fee=inquiry.fee,
        total=inquiry.total if inquiry.amount else None,
    )
