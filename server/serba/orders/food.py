"""A restaurant's answers to a food order. Repeating the latest answer returns the order."""

from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.cancellation import cancel_locked_order
from serba.orders.dispatch import start_search
from serba.orders.errors import InvalidStatusTransitionError
from serba.orders.models import Order
from serba.orders.notifications import FOOD_READY, RESTAURANT_CONFIRMED, notify_customer, notify_driver
from serba.orders.queries import lock_order
from serba.orders.rules import get_restaurant_deadline
from serba.orders.transitions import publish_order
from serba.orders.values import POST_PICKUP_JOB_STATUSES, CancelCause, OrderStatus, RestaurantStatus


def require_restaurant_status(order: Order, requested_status: RestaurantStatus, *allowed: RestaurantStatus) -> None:
    if not order.is_active:
        raise InvalidStatusTransitionError(status=order.status, requested_status=requested_status)
    if order.restaurant_status not in allowed:
        raise InvalidStatusTransitionError(status=order.restaurant_status, requested_status=requested_status)


async def confirm_food_order(uow: UnitOfWork, *, restaurant_id: UUID, order_id: UUID) -> Order:
    order = await lock_order(uow, order_id, Order.restaurant_id == restaurant_id)
    if order.is_active and order.restaurant_status == RestaurantStatus.CONFIRMED:
        return order
    require_restaurant_status(order, RestaurantStatus.CONFIRMED, RestaurantStatus.PENDING)
    if uow.now >= get_restaurant_deadline(order):
        raise InvalidStatusTransitionError(status=OrderStatus.CANCELLED, requested_status=RestaurantStatus.CONFIRMED)

    order.restaurant_status = RestaurantStatus.CONFIRMED
    start_search(uow, order)
    publish_order(uow, order)
    notify_customer(uow, order, RESTAURANT_CONFIRMED)
    return order


async def mark_food_ready(uow: UnitOfWork, *, restaurant_id: UUID, order_id: UUID) -> Order:
    order = await lock_order(uow, order_id, Order.restaurant_id == restaurant_id)
    if order.restaurant_status == RestaurantStatus.READY:
        return order
    require_restaurant_status(order, RestaurantStatus.READY, RestaurantStatus.CONFIRMED)

    order.restaurant_status = RestaurantStatus.READY
    publish_order(uow, order)
    if order.status not in POST_PICKUP_JOB_STATUSES:
        notify_driver(uow, order, FOOD_READY)
    return order


async def reject_food_order(uow: UnitOfWork, *, restaurant_id: UUID, order_id: UUID, reason: str | None) -> Order:
    """A restaurant may still reject a confirmed order until the food is ready or picked up; it is then owed nothing."""
    order = await lock_order(uow, order_id, Order.restaurant_id == restaurant_id)
    if order.restaurant_status == RestaurantStatus.REJECTED:
        return order
    require_restaurant_status(order, RestaurantStatus.REJECTED, RestaurantStatus.PENDING, RestaurantStatus.CONFIRMED)
    if order.status in POST_PICKUP_JOB_STATUSES:
        raise InvalidStatusTransitionError(status=order.status, requested_status=RestaurantStatus.REJECTED)

    order.restaurant_status = RestaurantStatus.REJECTED
    await cancel_locked_order(uow, order, CancelCause.RESTAURANT_REJECTED, reason)
    return order
