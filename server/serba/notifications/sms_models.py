from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class PendingSms(Entity):
    """An outbox row: written in the transaction of its cause, deleted once sent or expired."""

    __tablename__ = "pending_sms"

    # The user on whose behalf the message goes out.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    phone: Mapped[str]
    text: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
