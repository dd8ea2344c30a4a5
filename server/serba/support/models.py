from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.infrastructure.database import Entity
from serba.users.models import User
from serba.wallet.models import TransactionSource


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class TicketReason(StrEnum):
    WRONG_CHARGE = "wrong_charge"
    DRIVER_CONDUCT = "driver_conduct"
    CUSTOMER_CONDUCT = "customer_conduct"
    LOST_ITEM = "lost_item"
    WRONG_ITEMS = "wrong_items"
    DAMAGED = "damaged"
    NOT_RECEIVED = "not_received"
    MONEY_NOT_RECEIVED = "money_not_received"
    UNRECOGNIZED = "unrecognized"
    WALLET_FROZEN = "wallet_frozen"
    APP_PROBLEM = "app_problem"
    OTHER = "other"


class SupportTicket(Entity):
    """A user's conversation with the operators about an order, a wallet transaction or the account."""

    __tablename__ = "support_tickets"
    __table_args__ = (
        UniqueConstraint("user_id", "subject_id"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "status", "updated_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The id of the order, the wallet transaction or, for the account, the user.
    subject_id: Mapped[UUID]
    # The subject at the time of the report, in the terms of a WalletTransaction. The account has no source.
    source: Mapped[TransactionSource | None]
    ref_id: Mapped[UUID]
    variant: Mapped[str | None]
    title: Mapped[str | None]
    amount: Mapped[int]
    occurred_at: Mapped[datetime]

    reason: Mapped[TicketReason]
    status: Mapped[TicketStatus]
    has_unread_reply: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")


class SupportMessage(Entity):
    __tablename__ = "support_messages"
    __table_args__ = (Index(None, "ticket_id", "sequence_number"),)

    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("support_tickets.id", ondelete="CASCADE"))
    sequence_number: Mapped[int] = mapped_column(Identity())
    is_from_operator: Mapped[bool]
    text: Mapped[str]
    refund_amount: Mapped[int] = mapped_column(default=0)
