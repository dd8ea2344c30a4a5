from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Base, Entity


class PushPlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class NotificationChannel(StrEnum):
    """The Android notification channels that the app creates."""

    ORDERS = "orders"
    OFFERS = "offers"
    CHAT = "chat"
    WALLET = "wallet"


class PushToken(Base):
    """Bound to a session, so that signing out stops the device's notifications."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[PushPlatform]


class PendingNotification(Entity):
    """An outbox row: written in the transaction of its cause, deleted once sent or expired."""

    __tablename__ = "pending_notifications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    channel: Mapped[NotificationChannel]
    texts_by_language: Mapped[dict[str, Any]]
    data: Mapped[dict[str, Any]]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
