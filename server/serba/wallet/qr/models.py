from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class QrMerchant(Entity):
    """A merchant that the operator registered. The ledger account MERCHANT holds what the platform owes it."""

    __tablename__ = "qr_merchants"

    # The national merchant id, which every QRIS code of the merchant carries.
    nmid: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    city: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)


class QrPayment(Entity):
    __tablename__ = "qr_payments"
    __table_args__ = (Index(None, "merchant_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    merchant_id: Mapped[UUID] = mapped_column(ForeignKey("qr_merchants.id"))
    amount: Mapped[int]
    tip: Mapped[int]
    fee: Mapped[int]
    bill_number: Mapped[str | None]
    # Null for a static code. The constraint lets a dynamic code be paid once.
    dynamic_code_hash: Mapped[str | None] = mapped_column(unique=True)
