"""Every change of an order passes through here: its version, timeline, next deadline, events and notifications."""

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders import rules
from serba.orders.errors import InvalidStatusTransitionError
from serba.orders.models import Order, OrderIncident
from serba.orders.notifications import UNDER_REVIEW, find_status_template, notify_customer
from serba.orders.schemas import OrderStatusEvent
from serba.orders.serialization import serialize_order
from serba.orders.values import IncidentType, OrderRole, OrderStatus, TimelineEntry

FIRST_CHECK_DELAYS = {
    OrderStatus.SEARCHING: rules.SEARCH_RETRY_INTERVAL,
    OrderStatus.ACCEPTED: rules.LOCATION_TIMEOUT,
    OrderStatus.ARRIVED_PICKUP: rules.LOCATION_TIMEOUT,
    OrderStatus.PICKED_UP: rules.JOB_TIMEOUT,
    OrderStatus.DELIVERED: rules.CASH_CONFIRMATION_TIMEOUT,
}


def publish_order(uow: UnitOfWork, order: Order) -> None:
    """Increment the version and send each party its view of the order as it is now."""
    order.version += 1
    for user_id, role in ((order.user_id, OrderRole.CUSTOMER), (order.driver_id, OrderRole.DRIVER)):
        if user_id:
            uow.publish_event(user_id, OrderStatusEvent(data=serialize_order(order, role, uow.now)))


def set_order_status(uow: UnitOfWork, order: Order, status: OrderStatus) -> None:
    """Call this on a locked order, after setting the fields that change together with the status."""
    if status not in rules.TRANSITIONS.get(order.status, ()):
        raise InvalidStatusTransitionError(status=order.status, requested_status=status)
    now = uow.now
    order.status = status
    order.timeline = [*order.timeline, TimelineEntry(status=status, created_at=now)]
    order.next_check_at = now + FIRST_CHECK_DELAYS[status] if order.is_active else None
    publish_order(uow, order)
    if template := find_status_template(order):
        notify_customer(uow, order, template)


def record_incident(uow: UnitOfWork, order: Order, incident_type: IncidentType, note: str | None = None) -> None:
    uow.session.add(
        OrderIncident(order_id=order.id, driver_id=order.driver_id, type=incident_type, note=note, created_at=uow.now)
    )


def queue_for_review(uow: UnitOfWork, order: Order, incident_type: IncidentType, note: str | None = None) -> None:
    """Free the driver. The status and the hold stay until an operator completes or cancels the order."""
    record_incident(uow, order, incident_type, note)
    order.review_requested_at = uow.now
    order.next_check_at = None
    publish_order(uow, order)
    notify_customer(uow, order, UNDER_REVIEW)
