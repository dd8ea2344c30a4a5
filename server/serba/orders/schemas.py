from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from serba.geo.schemas import Location, RouteStep, Vehicle
from serba.infrastructure.events import Event
from serba.infrastructure.schemas import Amount, Name, Note, RequestModel, ResponseModel
from serba.orders.rules import MAX_TIP, MIN_TIP, TIP_PRESETS
from serba.orders.values import (
    CancelCause,
    CourierDetail,
    OrderRole,
    OrderStatus,
    PaymentMethod,
    RestaurantStatus,
    Stop,
    TimelineEntry,
)
from serba.pricing.schemas import OrderKind
from serba.restaurants.cart import CartLine
from serba.users.phone_numbers import TypedPhoneNumber


class CourierContacts(RequestModel):
    sender_name: Name
    sender_phone: TypedPhoneNumber
    recipient_name: Name
    recipient_phone: TypedPhoneNumber
    note: Note | None = None
    has_handover_code: bool = Field(default=False, description="The driver needs a code from the recipient to deliver.")


class OrderRequest(RequestModel):
    quote_id: UUID
    payment_method: PaymentMethod
    pickup_note: Note | None = None
    dropoff_note: Note | None = None
    courier: CourierContacts | None = Field(default=None, description="Required for a courier quote.")


class CancellationRequest(RequestModel):
    reason: Note | None = None


class DropoffChangeRequest(RequestModel):
    quote_id: UUID


class RatingRequest(RequestModel):
    rating: Annotated[int, Field(strict=True, ge=1, le=5)]


class TipRequest(RequestModel):
    amount: Amount


class TipOptions(ResponseModel):
    min_amount: int = MIN_TIP
    max_amount: int = MAX_TIP
    presets: list[int] = TIP_PRESETS


class OrderDriver(ResponseModel):
    name: str
    plate: str
    vehicle: Vehicle
    vehicle_model: str
    rating: float | None


class DriverLocation(ResponseModel):
    order_id: UUID
    lat: float
    lng: float
    heading: float | None
    recorded_at: datetime = Field(description="When the server received the position.")
    age_seconds: int
    eta_seconds: int | None = Field(description="Time to the next stop; null while the driver is at a stop.")


class FoodDetail(ResponseModel):
    restaurant_id: UUID
    items: list[CartLine]


class Handover(ResponseModel):
    code: str | None = Field(description="Null for the driver.")
    is_due: bool = Field(description="The driver's next status needs the code.")
    attempts_left: int = Field(description="At 0 only an operator can let the job continue.")


class Job(ResponseModel):
    """The driver's side of an order."""

    is_active: bool
    next_status: OrderStatus | None
    earning: int
    cash_to_collect: int
    cash_to_advance: int
    can_cancel: bool
    can_report_problem: bool
    no_show_in_seconds: int | None = Field(description="0 when a no-show may be reported; null where none applies.")


class OrderFields(ResponseModel):
    """The attributes of an Order that a response copies by name."""

    id: UUID
    version: int
    user_id: UUID
    driver_id: UUID | None
    kind: OrderKind
    vehicle: Vehicle
    status: OrderStatus
    is_active: bool
    is_under_review: bool
    timeline: list[TimelineEntry]
    pickup: Location
    dropoff: Location
    pickup_note: str | None
    dropoff_note: str | None
    is_dropoff_changed: bool
    polyline: str
    distance_km: float
    duration_seconds: int
    has_toll: bool
    payment_method: PaymentMethod
    fare_estimate: int
    fare: int
    fare_final: int | None
    subtotal: int
    discount: int
    total: int
    promo_code: str | None
    courier: CourierDetail | None
    restaurant_status: RestaurantStatus | None
    cancel_cause: CancelCause | None
    cancel_reason: str | None
    rating: int | None
    tip: int | None
    created_at: datetime


class OrderResponse(OrderFields):
    role: OrderRole
    customer_name: str
    food: FoodDetail | None
    driver: OrderDriver | None
    driver_location: DriverLocation | None = Field(
        default=None, description="Null in `order:status` events; `driver:location` events carry it."
    )
    search_remaining_seconds: int | None
    restaurant_remaining_seconds: int | None
    handover: Handover | None = Field(default=None, description="Null unless a handover code is outstanding.")
    can_share: bool = False
    is_shared: bool = False
    can_cancel: bool = False
    can_change_dropoff: bool = False
    can_rate: bool = False
    can_tip: bool = False
    tip_options: TipOptions
    job: Job | None = None


class OrderRoute(ResponseModel):
    stop: Stop
    polyline: str
    distance_meters: int
    duration_seconds: int
    steps: list[RouteStep] = Field(description="Empty for the customer.")


class FrequentDestination(ResponseModel):
    text: str
    lat: float
    lng: float
    order_count: int


class OrderStatusEvent(Event):
    type: Literal["order:status"] = "order:status"
    data: OrderResponse


class DriverLocationEvent(Event):
    type: Literal["driver:location"] = "driver:location"
    data: DriverLocation


class OrderReference(ResponseModel):
    order_id: UUID


class OrderUnassignedEvent(Event):
    """The order went back to searching without this driver."""

    type: Literal["order:unassigned"] = "order:unassigned"
    data: OrderReference
