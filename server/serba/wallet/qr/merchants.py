"""What an operator does with QR merchants."""

from uuid import UUID

from sqlalchemy import select

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import AccountType
from serba.ledger.service import Line, calculate_balance, record_posting
from serba.wallet.qr.emv import encode_payload
from serba.wallet.qr.errors import MerchantPayoutTooLargeError
from serba.wallet.qr.models import QrMerchant
from serba.wallet.qr.qris import NATIONAL_NETWORK, build_static_fields
from serba.wallet.qr.schemas import MerchantInput


async def upsert_merchant(uow: UnitOfWork, merchant_input: MerchantInput) -> QrMerchant:
    """Register a merchant, or update the one with the same NMID."""
    merchant = await uow.session.scalar(select(QrMerchant).where(QrMerchant.nmid == merchant_input.nmid))
    merchant = merchant or QrMerchant(created_at=uow.now)
    for field_name, value in merchant_input:
        setattr(merchant, field_name, value)
    uow.session.add(merchant)
    await uow.session.flush()
    return merchant


def build_merchant_payload(merchant: QrMerchant, extra_fields: dict[str, str] | None = None) -> str:
    """Return a static code to print. `extra_fields` add or replace QRIS tags, such as the amount."""
    fields = build_static_fields(
        network=NATIONAL_NETWORK, account_id=merchant.nmid, name=merchant.name, city=merchant.city
    )
    return encode_payload(fields | (extra_fields or {}))


async def calculate_merchant_balance(uow: UnitOfWork, merchant_id: UUID) -> int:
    return await calculate_balance(uow, AccountType.MERCHANT, merchant_id)


async def record_merchant_payout(uow: UnitOfWork, *, merchant_id: UUID, amount: int, payout_id: UUID) -> None:
    """Record a bank payment that the operator made. The ledger refuses a repeated `payout_id`."""
    (await uow.session.scalars(with_row_lock(select(QrMerchant).where(QrMerchant.id == merchant_id)))).one()
    balance = await calculate_merchant_balance(uow, merchant_id)
    if not 0 < amount <= balance:
        raise MerchantPayoutTooLargeError(amount=amount, balance=balance)
    lines = [Line(AccountType.MERCHANT, -amount, merchant_id), Line(AccountType.PAYOUTS, amount)]
    await record_posting(uow, f"merchant_payout:{payout_id}", lines)
