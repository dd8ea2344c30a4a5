from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, bindparam, or_, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from serba.geo.schemas import Location, Vehicle
from serba.infrastructure.database import Entity
from serba.orders.documents import Document
from serba.orders.values import (
    ACTIVE_STATUSES,
    JOB_STATUSES,
    CancelCause,
    CourierDetail,
    IncidentType,
    OfferStatus,
    OrderStatus,
    PaymentMethod,
    RestaurantStatus,
    TimelineEntry,
    get_cash_amount,
)
from serba.pricing.fares import calculate_earning, round_to_km
from serba.pricing.schemas import OrderKind
from serba.restaurants.cart import CartLine
from serba.users.models import User


def format_sql_list(statuses: tuple[OrderStatus, ...]) -> str:
    return ", ".join(f"'{status}'" for status in statuses)


# The predicates of the partial indexes. Queries reuse them because a bound parameter cannot match a partial index.
IS_ACTIVE_ORDER = text(f"orders.status IN ({format_sql_list(ACTIVE_STATUSES)})")
IS_ACTIVE_JOB = text(f"orders.status IN ({format_sql_list(JOB_STATUSES)}) AND orders.review_requested_at IS NULL")
IS_UNDER_REVIEW = text(f"orders.status IN ({format_sql_list(JOB_STATUSES)}) AND orders.review_requested_at IS NOT NULL")
HAS_LOCKED_HANDOVER_CODE = text(
    f"{IS_ACTIVE_JOB} AND orders.handover_code IS NOT NULL AND orders.handover_attempts_left = 0"
)
IS_OPEN_OFFER = text(f"offers.status = '{OfferStatus.OPEN}'")


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "kind", "created_at", "id"),
        Index(None, "driver_id", "created_at", "id"),
        Index(None, "restaurant_id", "created_at", "id", postgresql_where=text("restaurant_id IS NOT NULL")),
        Index(None, "created_at", "id"),
        Index(None, "next_check_at", postgresql_where=text("next_check_at IS NOT NULL")),
        Index("ix_orders_active", "user_id", postgresql_where=IS_ACTIVE_ORDER),
        Index("ix_orders_under_review", "review_requested_at", postgresql_where=IS_UNDER_REVIEW),
        Index("uq_orders_active_job", "driver_id", unique=True, postgresql_where=IS_ACTIVE_JOB),
        Index("ix_orders_locked_handover", "created_at", postgresql_where=HAS_LOCKED_HANDOVER_CODE),
        Index("uq_orders_share_token", "share_token", unique=True, postgresql_where=text("share_token IS NOT NULL")),
        CheckConstraint("discount >= 0 AND discount <= subtotal + fare", "discount_within_total"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    quote_id: Mapped[UUID] = mapped_column(unique=True)
    kind: Mapped[OrderKind]
    vehicle: Mapped[Vehicle]
    status: Mapped[OrderStatus]
    version: Mapped[int]
    timeline_json: Mapped[list[object]] = mapped_column("timeline", JSONB)

    pickup_json: Mapped[object] = mapped_column("pickup", JSONB)
    dropoff_json: Mapped[object] = mapped_column("dropoff", JSONB)
    pickup_note: Mapped[str | None]
    dropoff_note: Mapped[str | None]
    polyline: Mapped[str]
    distance_meters: Mapped[int]
    duration_seconds: Mapped[int]
    has_toll: Mapped[bool]
    is_dropoff_changed: Mapped[bool]

    payment_method: Mapped[PaymentMethod]
    # Null for a cash order and for a total of 0.
    hold_id: Mapped[UUID | None]
    fare_estimate: Mapped[int]
    # Undiscounted; for food, the delivery fee. Only a change of drop-off makes it differ from the estimate.
    fare: Mapped[int]
    subtotal: Mapped[int]
    discount: Mapped[int]
    promo_code: Mapped[str | None]
    commission_pct: Mapped[int]

    courier_json: Mapped[object | None] = mapped_column("courier", JSONB(none_as_null=True))
    restaurant_id: Mapped[UUID | None] = mapped_column(ForeignKey("restaurants.id"))
    restaurant_status: Mapped[RestaurantStatus | None]
    items_json: Mapped[object] = mapped_column("items", JSONB)

    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Copied at acceptance, so that history keeps the vehicle that really came.
    driver_plate: Mapped[str | None]
    driver_vehicle_model: Mapped[str | None]
    driver_rating: Mapped[float | None]
    is_arrival_overridden: Mapped[bool] = mapped_column(default=False)

    # Null when the customer asked for none, and once the driver entered it or an operator waived it.
    handover_code: Mapped[str | None]
    handover_attempts_left: Mapped[int] = mapped_column(default=0)
    # The secret of the public tracking page. Null until the order is shared, and after a revocation.
    share_token: Mapped[str | None]

    # Null until the restaurant confirms.
    search_deadline: Mapped[datetime | None]
    # When the periodic task next looks at the order. Null once it has ended or waits for an operator.
    next_check_at: Mapped[datetime | None]
    review_requested_at: Mapped[datetime | None]
    reimbursement: Mapped[int] = mapped_column(default=0)
    cancel_cause: Mapped[CancelCause | None]
    cancel_reason: Mapped[str | None]
    rating: Mapped[int | None]
    tip: Mapped[int | None]

    customer: Mapped[User] = relationship(foreign_keys=[user_id], lazy="raise")
    driver: Mapped[User | None] = relationship(foreign_keys=[driver_id], lazy="raise")

    timeline = Document(TypeAdapter(list[TimelineEntry]))
    pickup = Document(TypeAdapter(Location))
    dropoff = Document(TypeAdapter(Location))
    courier = Document[CourierDetail | None](TypeAdapter(CourierDetail | None))
    items = Document(TypeAdapter(list[CartLine]))

    @hybrid_property
    def total(self) -> int:
        return self.subtotal + self.fare - self.discount

    @property
    def fare_final(self) -> int | None:
        return self.fare if self.status == OrderStatus.COMPLETED or self.is_dropoff_changed else None

    @property
    def earning(self) -> int:
        return calculate_earning(self.fare, self.commission_pct)

    @property
    def cash_to_collect(self) -> int:
        return get_cash_amount(self.payment_method, self.total)

    @property
    def cash_to_advance(self) -> int:
        """What the driver pays the restaurant at pickup."""
        return get_cash_amount(self.payment_method, self.subtotal)

    @property
    def distance_km(self) -> float:
        return round_to_km(self.distance_meters)

    @property
    def status_changed_at(self) -> datetime:
        return TimelineEntry.model_validate(self.timeline_json[-1]).created_at

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_STATUSES

    @property
    def is_under_review(self) -> bool:
        return self.is_active and self.review_requested_at is not None

    @property
    def has_active_job(self) -> bool:
        return self.status in JOB_STATUSES and self.review_requested_at is None

    @property
    def is_handover_code_locked(self) -> bool:
        return self.handover_code is not None and self.handover_attempts_left == 0

    def get_driver_id(self) -> UUID:
        if self.driver_id is None:
            raise ValueError(f"order_id={self.id} with status={self.status} has no driver")
        return self.driver_id


IS_ORDER_PARTY = or_(Order.user_id == bindparam("user_id"), Order.driver_id == bindparam("user_id"))


class Offer(Entity):
    __tablename__ = "offers"
    __table_args__ = (
        UniqueConstraint("order_id", "driver_id"),
        Index(None, "driver_id", "customer_id", "created_at"),
        Index("uq_offers_open_order", "order_id", unique=True, postgresql_where=IS_OPEN_OFFER),
        Index("uq_offers_open_driver", "driver_id", unique=True, postgresql_where=IS_OPEN_OFFER),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    customer_id: Mapped[UUID]
    is_discounted: Mapped[bool]
    status: Mapped[OfferStatus]
    expires_at: Mapped[datetime]
    pickup_distance_meters: Mapped[int]
    pickup_duration_seconds: Mapped[int]
    pickup_polyline: Mapped[str]


class OrderIncident(Entity):
    """Something irregular on a job, with the driver's reason. Only operators see it."""

    __tablename__ = "order_incidents"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[IncidentType]
    note: Mapped[str | None]


class JobEarning(Entity):
    """What a completed order paid its driver. `created_at` is the completion time, which also dates the tip."""

    __tablename__ = "job_earnings"
    __table_args__ = (Index(None, "driver_id", "created_at", "id"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    earning: Mapped[int]
    cash_kept: Mapped[int]
    tip: Mapped[int] = mapped_column(default=0)
