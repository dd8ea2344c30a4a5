from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class ChatMessage(Entity):
    __tablename__ = "chat_messages"
    __table_args__ = (
        Index(None, "order_id", "created_at", "id"),
        UniqueConstraint("sender_id", "order_id", "client_id"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Stored so that an order's next driver cannot read what was written to the previous one.
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    client_id: Mapped[UUID]
    text: Mapped[str]
    read_at: Mapped[datetime | None]

    @property
    def sent_at(self) -> datetime:
        return self.created_at
