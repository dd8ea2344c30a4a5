from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.infrastructure.database import Base, Entity
from serba.orders.models import Order


class EmergencyContact(Base):
    __tablename__ = "emergency_contacts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    name: Mapped[str]
    phone: Mapped[str]


class SafetyAlert(Entity):
    """A customer's emergency alert. It copies the contact, driver and position, which can all change afterwards."""

    __tablename__ = "safety_alerts"
    __table_args__ = (Index("ix_safety_alerts_open", "created_at", postgresql_where=text("resolved_at IS NULL")),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    driver_plate: Mapped[str | None]
    contact_name: Mapped[str | None]
    contact_phone: Mapped[str | None]
    # The customer's position if the app sent one, otherwise the driver's last.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]

    order: Mapped[Order] = relationship(lazy="raise")
