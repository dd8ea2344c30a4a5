"""What an operator does with QR merchants."""

from sqlalchemy import select

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.wallet.qr.emv import encode_payload
from serba.wallet.qr.models import QrMerchant
from serba.wallet.qr.qris import NATIONAL_NETWORK, build_static_fields
from serba.wallet.qr.schemas import MerchantInput


async def upsert_merchant(uow: UnitOfWork, merchant_input: MerchantInput) -> QrMerchant:
    """Register a merchant, or update the one with the same NMID."""
    merchant = await uow.session.scalar(select(QrMerchant).where(QrMerchant.nmid == merchant_input.nmid))
    merchant = merchant or QrMerchant(created_at=uow.now)
    merchant.assign_values(dict(merchant_input))
    uow.session.add(merchant)
    await uow.session.flush()
    return merchant


def build_merchant_payload(merchant: QrMerchant, extra_fields: dict[str, str] | None = None) -> str:
    """Return a static code to print. `extra_fields` add or replace QRIS tags, such as the amount."""
    fields = build_static_fields(
        network=NATIONAL_NETWORK, account_id=merchant.nmid, name=merchant.name, city=merchant.city
    )
    return encode_payload(fields | (extra_fields or {}))
