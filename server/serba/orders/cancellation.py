"""The ways in which an order ends without a delivery."""

from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.errors import OrderNotCancellableError
from serba.orders.models import Offer, Order
from serba.orders.notifications import JOB_CANCELLED, notify_driver
from serba.orders.offers import close_offer, lock_open_offer
from serba.orders.queries import lock_order
from serba.orders.rules import can_customer_cancel
from serba.orders.settlement import compensate_restaurant, release_order_hold
from serba.orders.transitions import set_order_status
from serba.orders.values import CancelCause, OfferStatus, OrderStatus
from serba.promos.redemptions import release_promo


async def end_unfulfilled_order(uow: UnitOfWork, order: Order, status: OrderStatus) -> None:
    if offer := await lock_open_offer(uow, Offer.order_id == order.id):
        close_offer(uow, offer, OfferStatus.WITHDRAWN)
    await release_order_hold(uow, order)
    if order.promo_code:
        await release_promo(uow, order.id)
    await compensate_restaurant(uow, order)
    set_order_status(uow, order, status)


async def cancel_locked_order(uow: UnitOfWork, order: Order, cause: CancelCause, reason: str | None = None) -> None:
    order.cancel_cause = cause
    order.cancel_reason = reason or None
    if cause != CancelCause.NO_SHOW:
        notify_driver(uow, order, JOB_CANCELLED)
    await end_unfulfilled_order(uow, order, OrderStatus.CANCELLED)


async def cancel_order(uow: UnitOfWork, *, order_id: UUID, customer_id: UUID, reason: str | None) -> Order:
    """Cancel for the customer. A repeat returns the cancelled order."""
    order = await lock_order(uow, order_id, Order.user_id == customer_id)
    if order.cancel_cause == CancelCause.CUSTOMER:
        return order
    if not can_customer_cancel(order):
        raise OrderNotCancellableError(status=order.status)
    await cancel_locked_order(uow, order, CancelCause.CUSTOMER, reason)
    return order
