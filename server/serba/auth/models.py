from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.infrastructure.database import Entity
from serba.users.models import User


class SmsCode(Entity):
    __tablename__ = "sms_codes"
    __table_args__ = (Index(None, "phone_hash", "created_at"), Index(None, "created_at"))

    phone_hash: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]


class UserSession(Entity):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    user: Mapped[User] = relationship(lazy="raise")
