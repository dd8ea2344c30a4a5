"""The enumerations and embedded documents that the order tables and the API share."""

from datetime import datetime
from enum import StrEnum

from serba.infrastructure.schemas import ResponseModel
from serba.pricing.schemas import ParcelSize


class OrderStatus(StrEnum):
    SEARCHING = "searching"
    ACCEPTED = "accepted"
    ARRIVED_PICKUP = "arrived_pickup"
    PICKED_UP = "picked_up"
    DELIVERED = "delivered"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_DRIVER = "no_driver"


PRE_PICKUP_JOB_STATUSES = (OrderStatus.ACCEPTED, OrderStatus.ARRIVED_PICKUP)
POST_PICKUP_JOB_STATUSES = (OrderStatus.PICKED_UP, OrderStatus.DELIVERED)
JOB_STATUSES = (*PRE_PICKUP_JOB_STATUSES, *POST_PICKUP_JOB_STATUSES)
ACTIVE_STATUSES = (OrderStatus.SEARCHING, *JOB_STATUSES)


class OrderRole(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"


class Stop(StrEnum):
    PICKUP = "pickup"
    DROPOFF = "dropoff"


class PaymentMethod(StrEnum):
    WALLET = "wallet"
    CASH = "cash"


def get_cash_amount(payment_method: PaymentMethod, amount: int) -> int:
    return amount if payment_method == PaymentMethod.CASH else 0


class RestaurantStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    READY = "ready"
    REJECTED = "rejected"


class CancelCause(StrEnum):
    CUSTOMER = "customer"
    NO_SHOW = "no_show"
    RESTAURANT_REJECTED = "restaurant_rejected"
    RESTAURANT_TIMEOUT = "restaurant_timeout"
    OPERATOR = "operator"


class OfferStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    WITHDRAWN = "withdrawn"


class IncidentType(StrEnum):
    DRIVER_CANCELLATION = "driver_cancellation"
    LOCATION_TIMEOUT = "location_timeout"
    ARRIVAL_OVERRIDE = "arrival_override"
    DELIVERY_OVERRIDE = "delivery_override"
    HANDOVER_CODE_LOCKED = "handover_code_locked"
    HANDOVER_CODE_WAIVED = "handover_code_waived"
    NO_SHOW = "no_show"
    JOB_TIMEOUT = "job_timeout"
    RECIPIENT_ABSENT = "recipient_absent"
    CUSTOMER_DID_NOT_PAY = "customer_did_not_pay"
    BREAKDOWN = "breakdown"
    OTHER = "other"


class TimelineEntry(ResponseModel):
    status: OrderStatus
    created_at: datetime


class CourierDetail(ResponseModel):
    sender_name: str
    sender_phone: str | None
    recipient_name: str
    recipient_phone: str | None
    size: ParcelSize
    weight_kg: float
    note: str
    has_handover_code: bool = False
