"""The limits and deadlines of orders, and what each party may do. Services enforce them and responses report them."""

from datetime import datetime, timedelta

from serba.infrastructure.clock import get_remaining_seconds
from serba.orders.models import Order
from serba.orders.values import POST_PICKUP_JOB_STATUSES, PRE_PICKUP_JOB_STATUSES, OrderStatus, Stop
from serba.pricing.schemas import OrderKind

QUOTE_LIFETIME = timedelta(minutes=5)
MAX_ROUTE_KM = 100
MIN_STOP_SEPARATION_METERS = 50
MAX_ACTIVE_ORDER_COUNT = 5
MAX_CASH_SUBTOTAL = 150_000

SEARCH_RADIUS_METERS = 5_000
SEARCH_TIMEOUT = timedelta(minutes=3)
SEARCH_RETRY_INTERVAL = timedelta(seconds=2)
OFFER_TIMEOUT = timedelta(seconds=15)
MAX_DAILY_DISCOUNTED_OFFERS_PER_PAIR = 2

RESTAURANT_TIMEOUT = timedelta(minutes=5)
LOCATION_TIMEOUT = timedelta(minutes=5)
NO_SHOW_DELAY = timedelta(minutes=10)
CASH_CONFIRMATION_TIMEOUT = timedelta(minutes=10)
JOB_TIMEOUT = timedelta(hours=4)
MAX_STOP_DISTANCE_METERS = 500
MAX_HANDOVER_ATTEMPTS = 5

FEEDBACK_PERIOD = timedelta(hours=24)
MIN_TIP = 1_000
MAX_TIP = 100_000
TIP_PRESETS = [2_000, 5_000, 10_000]

TRANSITIONS = {
    OrderStatus.SEARCHING: {OrderStatus.ACCEPTED, OrderStatus.CANCELLED, OrderStatus.NO_DRIVER},
    OrderStatus.ACCEPTED: {OrderStatus.ARRIVED_PICKUP, OrderStatus.SEARCHING, OrderStatus.CANCELLED},
    OrderStatus.ARRIVED_PICKUP: {OrderStatus.PICKED_UP, OrderStatus.SEARCHING, OrderStatus.CANCELLED},
    # Only an operator completes or cancels a picked-up order without a delivery.
    OrderStatus.PICKED_UP: {OrderStatus.DELIVERED, OrderStatus.COMPLETED, OrderStatus.CANCELLED},
    OrderStatus.DELIVERED: {OrderStatus.COMPLETED, OrderStatus.CANCELLED},
}
NEXT_JOB_STATUSES = {
    OrderStatus.ACCEPTED: OrderStatus.ARRIVED_PICKUP,
    OrderStatus.ARRIVED_PICKUP: OrderStatus.PICKED_UP,
    OrderStatus.PICKED_UP: OrderStatus.DELIVERED,
    OrderStatus.DELIVERED: OrderStatus.COMPLETED,
}
# The status that a driver can set only with the order's handover code.
HANDOVER_STATUSES = {OrderKind.RIDE: OrderStatus.PICKED_UP, OrderKind.COURIER: OrderStatus.DELIVERED}
SHAREABLE_STATUSES = (OrderStatus.SEARCHING, *PRE_PICKUP_JOB_STATUSES, OrderStatus.PICKED_UP)


def can_customer_cancel(order: Order) -> bool:
    if order.status == OrderStatus.ARRIVED_PICKUP:
        return order.is_arrival_overridden or order.is_handover_code_locked
    return order.status in (OrderStatus.SEARCHING, OrderStatus.ACCEPTED)


def can_change_dropoff(order: Order) -> bool:
    is_before_delivery = order.is_active and order.status != OrderStatus.DELIVERED and not order.is_under_review
    return is_before_delivery and order.kind != OrderKind.FOOD and not order.is_dropoff_changed


def is_feedback_open(order: Order, now: datetime) -> bool:
    return order.status == OrderStatus.COMPLETED and now - order.status_changed_at <= FEEDBACK_PERIOD


def can_rate(order: Order, now: datetime) -> bool:
    return order.rating is None and is_feedback_open(order, now)


def can_tip(order: Order, now: datetime) -> bool:
    return order.tip is None and is_feedback_open(order, now)


def can_driver_cancel(order: Order) -> bool:
    return order.has_active_job and order.status in PRE_PICKUP_JOB_STATUSES


def can_report_problem(order: Order) -> bool:
    return order.has_active_job and order.status in POST_PICKUP_JOB_STATUSES


def get_next_job_status(order: Order) -> OrderStatus | None:
    return NEXT_JOB_STATUSES[order.status] if order.has_active_job else None


def is_handover_code_due(order: Order) -> bool:
    return order.handover_code is not None and get_next_job_status(order) == HANDOVER_STATUSES[order.kind]


def can_share(order: Order) -> bool:
    return order.kind != OrderKind.FOOD and order.status in SHAREABLE_STATUSES


def get_next_stop(order: Order) -> Stop:
    return Stop.PICKUP if order.status == OrderStatus.ACCEPTED else Stop.DROPOFF


def get_no_show_seconds(order: Order, now: datetime) -> int | None:
    """Return how long the driver must still wait before reporting a no-show, or None where none applies."""
    if order.status != OrderStatus.ARRIVED_PICKUP or order.kind == OrderKind.FOOD:
        return None
    return get_remaining_seconds(order.status_changed_at + NO_SHOW_DELAY, now)


def get_restaurant_deadline(order: Order) -> datetime:
    return order.created_at + RESTAURANT_TIMEOUT
