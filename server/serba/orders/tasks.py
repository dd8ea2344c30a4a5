"""Every deadline of an order is its `next_check_at` column, so a restart or a Redis flush loses none."""

from uuid import UUID

from sqlalchemy import select

from serba.drivers.positions import find_last_position
from serba.infrastructure.periodic import PeriodicTask, Queue, process_due_rows
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders import rules
from serba.orders.cancellation import cancel_locked_order
from serba.orders.dispatch import continue_search
from serba.orders.jobs import unassign_driver
from serba.orders.models import Order
from serba.orders.notifications import JOB_REASSIGNED, notify_driver
from serba.orders.queries import try_lock_order
from serba.orders.settlement import complete_order
from serba.orders.transitions import queue_for_review
from serba.orders.values import CancelCause, IncidentType, OrderStatus, RestaurantStatus


async def check_driver_progress(uow: UnitOfWork, order: Order) -> None:
    """Before pickup, replace a driver who stopped sending locations or never moves the job on."""
    position = await find_last_position(uow, order.get_driver_id())
    last_seen_at = max(position.received_at, order.status_changed_at) if position else order.status_changed_at
    location_deadline = last_seen_at + rules.LOCATION_TIMEOUT
    job_deadline = order.status_changed_at + rules.JOB_TIMEOUT
    order.next_check_at = min(location_deadline, job_deadline)
    if uow.now >= order.next_check_at:
        notify_driver(uow, order, JOB_REASSIGNED)
        is_location_timeout = location_deadline <= job_deadline
        unassign_driver(uow, order, IncidentType.LOCATION_TIMEOUT if is_location_timeout else IncidentType.JOB_TIMEOUT)


async def check_order(uow: UnitOfWork, order_id: UUID) -> None:
    order = await try_lock_order(uow, order_id, Order.next_check_at <= uow.now, skip_locked=True)
    if order is None:
        return
    match order.status:
        case OrderStatus.SEARCHING if order.restaurant_status == RestaurantStatus.PENDING:
            order.restaurant_status = RestaurantStatus.REJECTED
            await cancel_locked_order(uow, order, CancelCause.RESTAURANT_TIMEOUT)
        case OrderStatus.SEARCHING:
            await continue_search(uow, order)
        case OrderStatus.ACCEPTED | OrderStatus.ARRIVED_PICKUP:
            await check_driver_progress(uow, order)
        case OrderStatus.PICKED_UP:
            queue_for_review(uow, order, IncidentType.JOB_TIMEOUT)
        case OrderStatus.DELIVERED:
            await complete_order(uow, order)


async def check_due_orders(resources: Resources) -> None:
    due_ids = select(Order.id).where(Order.next_check_at <= resources.clock.now()).order_by(Order.next_check_at)
    await process_due_rows(resources, due_ids, check_order)


PERIODIC_TASKS = [PeriodicTask(check_due_orders, interval_seconds=0.5, queue=Queue.DEADLINES)]
