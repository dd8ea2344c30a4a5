import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from serba.drivers.debt import DEBT_LIMIT
from serba.drivers.schemas import DebtLevel, VehicleResponse
from serba.geo.schemas import Location, Vehicle
from serba.infrastructure.events import Event
from serba.infrastructure.schemas import Note, RequestModel, ResponseModel
from serba.orders.schemas import OrderResponse
from serba.orders.values import OfferStatus, OrderStatus, PaymentMethod
from serba.pricing.schemas import OrderKind, ParcelSize


class DriverResponse(ResponseModel):
    """A user who has not registered has no vehicles."""

    vehicles: list[VehicleResponse]
    online: bool = False
    vehicle: Vehicle | None = None
    services: list[OrderKind] = Field(default_factory=list)
    is_suspended: bool = False
    suspension_reason: str | None = None
    rating: float | None = None
    rating_count: int = 0
    commission_debt: int = 0
    debt_level: DebtLevel = DebtLevel.NONE
    debt_limit: int = DEBT_LIMIT
    active_job: OrderResponse | None = None


class OfferResponse(ResponseModel):
    id: UUID
    order_id: UUID
    kind: OrderKind
    vehicle: Vehicle
    payment_method: PaymentMethod
    fare: int
    earning: int
    cash_to_collect: int
    cash_to_advance: int
    pickup: Location
    dropoff: Location
    pickup_distance_km: float
    pickup_duration_seconds: int
    pickup_polyline: str
    distance_km: float
    duration_seconds: int
    polyline: str
    parcel_size: ParcelSize | None
    weight_kg: float | None
    item_count: int
    expires_in_seconds: int
    timeout_seconds: int


class CurrentOffer(ResponseModel):
    offer: OfferResponse | None


class OfferEvent(Event):
    type: Literal["order:offer"] = "order:offer"
    data: OfferResponse


class ClosedOffer(ResponseModel):
    id: UUID
    order_id: UUID
    status: OfferStatus


class OfferClosedEvent(Event):
    type: Literal["order:offer_closed"] = "order:offer_closed"
    data: ClosedOffer


class JobStatusRequest(RequestModel):
    status: OrderStatus
    override_reason: Note | None = None
    handover_code: Annotated[str, Field(pattern=r"^[0-9]{4}$", max_length=4)] | None = None


class JobCancellationRequest(RequestModel):
    reason: Annotated[Note, Field(min_length=1)]


class JobProblemRequest(RequestModel):
    problem: Literal["recipient_absent", "customer_did_not_pay", "breakdown", "other"]
    note: Note | None = None


class EarningTotals(ResponseModel):
    job_count: int
    earning: int
    tips: int
    total: int = Field(description="earning + tips")
    cash_kept: int
    wallet_change: int = Field(description="total - cashKept")


class DailyEarnings(EarningTotals):
    date: dt.date
    is_today: bool


class EarningsResponse(ResponseModel):
    today: EarningTotals
    week: EarningTotals
    days: list[DailyEarnings] = Field(description="Monday to Sunday of this week.")
    commission_debt: int
    debt_level: DebtLevel
    debt_limit: int = DEBT_LIMIT


class JobEarningResponse(ResponseModel):
    order_id: UUID
    kind: OrderKind
    vehicle: Vehicle
    payment_method: PaymentMethod
    pickup_text: str
    dropoff_text: str
    distance_km: float
    fare: int
    discount: int
    commission: int
    earning: int
    tip: int
    total: int
    cash_collected: int
    cash_advanced: int
    cash_kept: int
    wallet_change: int
    created_at: dt.datetime
