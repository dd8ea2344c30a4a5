from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class Language(StrEnum):
    INDONESIAN = "id"
    ENGLISH = "en"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (Index(None, "created_at"),)

    # E.164. Null after erasure, when only the anonymous id remains.
    phone: Mapped[str | None] = mapped_column(unique=True)
    # Empty until profile setup is complete.
    name: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.INDONESIAN)
    pin_hash: Mapped[str | None]
    biometric_enabled: Mapped[bool] = mapped_column(default=False)
    is_ride_code_enabled: Mapped[bool] = mapped_column(default=False)
    is_driver: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None]

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None


class Address(Entity):
    __tablename__ = "addresses"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    label: Mapped[str]
    text: Mapped[str]
    note: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
