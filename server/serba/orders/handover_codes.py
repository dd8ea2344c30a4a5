"""The 4-digit code that a driver needs to start a ride or to deliver a parcel."""

import secrets
from uuid import UUID

from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work
from serba.orders import errors, rules
from serba.orders.models import Order
from serba.orders.notifications import HANDOVER_CODE_WAIVED, notify_driver
from serba.orders.queries import lock_order
from serba.orders.transitions import publish_order, record_incident
from serba.orders.values import IncidentType


def assign_handover_code(order: Order) -> None:
    order.handover_code = f"{secrets.randbelow(10_000):04}"
    order.handover_attempts_left = rules.MAX_HANDOVER_ATTEMPTS


async def check_handover_code(resources: Resources, *, order_id: UUID, driver_id: UUID, code: str) -> None:
    """Evaluate one attempt in its own transaction, so that a refusal cannot roll back the count.

    The caller must not hold the order's lock.
    """
    async with open_unit_of_work(resources, resources.create_attempt_session) as uow:
        order = await lock_order(uow, order_id, Order.driver_id == driver_id)
        if order.handover_code is None or not order.has_active_job:
            return
        if order.is_handover_code_locked:
            raise errors.HandoverCodeLockedError(order_id=order.id)
        if secrets.compare_digest(code, order.handover_code):
            return
        order.handover_attempts_left -= 1
        if order.handover_attempts_left == 0:
            record_incident(uow, order, IncidentType.HANDOVER_CODE_LOCKED)
        publish_order(uow, order)
    if order.handover_attempts_left == 0:
        raise errors.HandoverCodeLockedError(order_id=order.id)
    raise errors.WrongHandoverCodeError(attempts_left=order.handover_attempts_left)


def consume_handover_code(order: Order, checked_code: str | None) -> None:
    """Refuse the driver's next status if it needs a code and `checked_code` is not that code."""
    if not rules.is_handover_code_due(order):
        return
    if order.is_handover_code_locked:
        raise errors.HandoverCodeLockedError(order_id=order.id)
    if checked_code != order.handover_code:
        raise errors.HandoverCodeRequiredError(order_id=order.id)
    order.handover_code = None


async def waive_handover_code(uow: UnitOfWork, order_id: UUID, *, reason: str) -> Order:
    """An operator's override: the driver continues without the code."""
    order = await lock_order(uow, order_id)
    if order.handover_code is None or not order.has_active_job:
        raise errors.NoHandoverCodeError(order_id=order.id)
    order.handover_code = None
    record_incident(uow, order, IncidentType.HANDOVER_CODE_WAIVED, reason)
    publish_order(uow, order)
    notify_driver(uow, order, HANDOVER_CODE_WAIVED)
    return order
