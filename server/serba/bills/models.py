from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from serba.bills.catalogue import PROVIDERS_BY_CODE, BillCategory, BillProvider
from serba.infrastructure.database import Base, Entity
from serba.providers.biller import FailureReason


class BillPaymentStatus(StrEnum):
    """A failure and its refund commit together, so no payment is stored with a failed status."""

    PENDING = "pending"
    SUCCESS = "success"
    REFUNDED = "refunded"


class PriceMixin:
    amount: Mapped[int]
    admin_fee: Mapped[int]

    @hybrid_property
    def total(self) -> int:
        return self.amount + self.admin_fee


class AccountMixin:
    provider_code: Mapped[str]
    customer_number: Mapped[str]
    secondary_id: Mapped[str | None]

    @property
    def provider(self) -> BillProvider:
        return PROVIDERS_BY_CODE[self.provider_code]


class BillProduct(PriceMixin, Base):
    """A copy of the biller's price list."""

    __tablename__ = "bill_products"

    code: Mapped[str] = mapped_column(primary_key=True)
    provider_code: Mapped[str]
    name: Mapped[str]


class BillInquiry(AccountMixin, PriceMixin, Entity):
    __tablename__ = "bill_inquiries"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    inquiry_reference: Mapped[str]
    details: Mapped[dict[str, Any]]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class BillPayment(AccountMixin, PriceMixin, Entity):
    __tablename__ = "bill_payments"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "customer_number", "category", "created_at"),
        Index(None, "next_check_at", postgresql_where=text("status = 'pending'")),
        Index("ix_bill_payments_conflicts", "created_at", postgresql_where=text("has_conflicting_result")),
        CheckConstraint("amount > 0 AND admin_fee >= 0", "valid_price"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Identifies the payment to the biller, and on the receipt.
    reference: Mapped[str] = mapped_column(unique=True)
    category: Mapped[BillCategory]
    product_code: Mapped[str | None]
    product_name: Mapped[str | None]
    # Not a foreign key, because inquiries are deleted after they expire.
    inquiry_id: Mapped[UUID | None] = mapped_column(unique=True)
    inquiry_reference: Mapped[str | None]
    details: Mapped[dict[str, Any]]
    status: Mapped[BillPaymentStatus]
    token: Mapped[str | None]
    failure_reason: Mapped[FailureReason | None]
    # The biller reported the opposite result after the payment was settled, so an operator must reconcile it.
    has_conflicting_result: Mapped[bool] = mapped_column(default=False)
    next_check_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]

    @property
    def title(self) -> str:
        return f"{self.provider.name} {self.product_name}" if self.product_name else self.provider.name


class SavedBill(AccountMixin, Entity):
    __tablename__ = "saved_bills"
    __table_args__ = (UniqueConstraint("user_id", "provider_code", "customer_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    nickname: Mapped[str]
