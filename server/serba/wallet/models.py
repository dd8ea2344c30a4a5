from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.infrastructure.database import Base, Entity
from serba.users.models import User

# The variant of a transfer by QR code, whose parties do not learn each other's phone number.
QR_TRANSFER_VARIANT = "qr_code"


class TransactionType(StrEnum):
    TOPUP = "topup"
    TRANSFER_IN = "transfer_in"
    TRANSFER_OUT = "transfer_out"
    PAYMENT = "payment"
    REFUND = "refund"
    EARNING = "earning"
    TIP = "tip"
    COMMISSION = "commission"
    WITHDRAWAL = "withdrawal"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"


class TransactionSource(StrEnum):
    """What a transaction's `ref_id` identifies."""

    RIDE = "ride"
    FOOD = "food"
    COURIER = "courier"
    BILL = "bill"
    QR_PAYMENT = "qr_payment"
    TRANSFER = "transfer"
    TOPUP = "topup"
    WITHDRAWAL = "withdrawal"
    COMMISSION_DEBT = "commission_debt"
    BALANCE_FORFEIT = "balance_forfeit"
    FINAL_PAYOUT = "final_payout"


class WalletSecurity(Base):
    """PIN attempts, freezes and the payout block after a PIN reset. A user without a row has none of them."""

    __tablename__ = "wallet_security"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    failed_pin_count: Mapped[int] = mapped_column(default=0)
    frozen_until: Mapped[datetime | None]
    is_frozen_by_operator: Mapped[bool] = mapped_column(default=False)
    payouts_blocked_until: Mapped[datetime | None]


class BiometricCredential(Base):
    """A random secret that replaces the PIN. It belongs to one session, so signing out revokes it."""

    __tablename__ = "biometric_credentials"

    credential_hash: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class WalletTransaction(Entity):
    """A row of the history that users see. A pending payment or withdrawal is an open hold."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "type", "created_at", "id"),
        CheckConstraint("amount > 0", "positive_amount"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    amount: Mapped[int]
    is_credit: Mapped[bool]
    source: Mapped[TransactionSource]
    ref_id: Mapped[UUID] = mapped_column(index=True)
    # A code that refines `source`, which the app translates: a vehicle, a bill category or a top-up channel.
    variant: Mapped[str | None]
    # A proper name: the destination, restaurant, merchant or product.
    title: Mapped[str | None]
    note: Mapped[str | None]
    counterparty_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    counterparty: Mapped[User | None] = relationship(foreign_keys=[counterparty_id], lazy="raise_on_sql")
