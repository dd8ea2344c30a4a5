from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.infrastructure.database import Entity
from serba.wallet.models import TransactionStatus, WalletTransaction


class Bank(StrEnum):
    BCA = "bca"
    MANDIRI = "mandiri"
    BRI = "bri"
    BNI = "bni"
    BSI = "bsi"
    CIMB = "cimb"
    PERMATA = "permata"
    BTN = "btn"


class Withdrawal(Entity):
    __tablename__ = "withdrawals"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "user_id", "created_at"),
        Index(None, "next_check_at", postgresql_where=text("status = 'pending'")),
        Index("ix_withdrawals_conflicts", "created_at", postgresql_where=text("has_conflicting_result")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    hold_id: Mapped[UUID] = mapped_column(ForeignKey("wallet_transactions.id"), unique=True)
    amount: Mapped[int]
    bank: Mapped[Bank]
    account_number: Mapped[str]
    holder_name: Mapped[str]
    status: Mapped[TransactionStatus]
    # The gateway reported the opposite of the final status, so an operator must reconcile it.
    has_conflicting_result: Mapped[bool] = mapped_column(default=False)
    next_check_at: Mapped[datetime]

    hold: Mapped[WalletTransaction] = relationship(lazy="raise")
