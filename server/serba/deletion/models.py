from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Base


class DeletionRequest(Base):
    """Exists while `User.deletion_requested_at` is set. Cancelling deletes it; after erasure it is the record."""

    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("erased_at IS NULL")),
        Index(None, "erased_at", postgresql_where=text("confirmation_email IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
    due_at: Mapped[datetime]
    # The balance that the user agreed to forfeit. It stays in the wallet until erasure, so cancelling keeps it.
    forfeit_amount: Mapped[int]
    erased_at: Mapped[datetime | None]
    # Set from erasure until the confirmation is sent or abandoned.
    confirmation_email: Mapped[str | None]
