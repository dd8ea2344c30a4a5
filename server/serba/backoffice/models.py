from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from serba.infrastructure.database import Entity


class Operator(Entity):
    __tablename__ = "operators"

    # Lower case.
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)


class OperatorSession(Entity):
    __tablename__ = "operator_sessions"

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"), index=True)
    expires_at: Mapped[datetime]


class AuditEntry(Entity):
    """Written in the transaction of its action. It names its target by id only, so it can outlive an erasure."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "target_id", "created_at"),
        Index(None, "operator_id", "created_at"),
    )

    # Null for the command line.
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    view_slug: Mapped[str]
    action_name: Mapped[str]
    target_id: Mapped[UUID | None]
    details: Mapped[dict[str, Any]] = mapped_column(default=dict)
