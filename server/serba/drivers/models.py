from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from serba.geo.schemas import Vehicle
from serba.infrastructure.database import Base, Entity
from serba.pricing.schemas import OrderKind

SERVICES_BY_VEHICLE = {Vehicle.MOTORCYCLE: list(OrderKind), Vehicle.CAR: [OrderKind.RIDE]}


class Approval(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class DriverProfile(Base):
    """Its row lock is the driver lock."""

    __tablename__ = "driver_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    online: Mapped[bool] = mapped_column(default=False)
    # The vehicle and the OrderKind values that the driver last went online with.
    vehicle: Mapped[Vehicle | None]
    services: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    suspension_reason: Mapped[str | None]
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)

    @property
    def is_suspended(self) -> bool:
        return self.suspension_reason is not None

    @property
    def rating(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 1) if self.rating_count else None


class DriverVehicle(Entity):
    """A registration. `created_at` is the time of the latest submission."""

    __tablename__ = "driver_vehicles"
    __table_args__ = (UniqueConstraint("driver_id", "vehicle"), Index(None, "approval", "created_at", "id"))

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"))
    vehicle: Mapped[Vehicle]
    model: Mapped[str]
    plate: Mapped[str]
    licence_photo_key: Mapped[str]
    approval: Mapped[Approval]
    rejection_reason: Mapped[str | None]

    @property
    def services(self) -> list[OrderKind]:
        return SERVICES_BY_VEHICLE[self.vehicle]


class DriverLastPosition(Base):
    """A periodic copy of the position in Redis. It has its own table so that batch writes never hold a driver lock."""

    __tablename__ = "driver_last_positions"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("driver_profiles.user_id"), primary_key=True)
    last_lat: Mapped[float]
    last_lng: Mapped[float]
    last_seen_at: Mapped[datetime]
