from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Base


class AccountType(StrEnum):
    # Owned by a user, with the totals stored in UserAccount.
    BALANCE = "balance"
    HOLD = "hold"
    COMMISSION_DEBT = "commission_debt"
    # Owned by a restaurant or a QR merchant: what the platform owes it.
    RESTAURANT = "restaurant"
    MERCHANT = "merchant"
    # Platform accounts, without an owner.
    GATEWAY = "gateway"
    BILLER = "biller"
    REVENUE = "revenue"
    PROMOTIONS = "promotions"
    COMPENSATION = "compensation"
    PAYOUTS = "payouts"


class UserAccount(Base):
    """The running totals of a user's three ledger accounts. Its row lock is the wallet lock."""

    __tablename__ = "ledger_user_accounts"
    __table_args__ = (CheckConstraint("balance >= 0 AND held_amount >= 0 AND commission_debt >= 0", "non_negative"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance: Mapped[int] = mapped_column(default=0)
    held_amount: Mapped[int] = mapped_column(default=0)
    commission_debt: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=0)


class LedgerEntry(Base):
    """One line of a posting. The primary key makes a posting's reference unique; a trigger forbids changes."""

    __tablename__ = "ledger_entries"
    __table_args__ = (Index(None, "account_type", "owner_id", "created_at"), Index(None, "created_at"))

    reference: Mapped[str] = mapped_column(primary_key=True)
    line_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    account_type: Mapped[AccountType]
    owner_id: Mapped[UUID | None]
    amount: Mapped[int]
    created_at: Mapped[datetime]
