"""Chooses the driver for an offer. Redis ranks by distance, and PostgreSQL decides who is eligible."""

from collections.abc import AsyncIterator
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, exists, func, select

from serba.drivers.debt import DEBT_LIMIT
from serba.drivers.models import DriverProfile
from serba.drivers.positions import Position, get_positions, search_nearby_drivers
from serba.infrastructure.clock import get_day_start
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.models import UserAccount
from serba.orders.models import IS_ACTIVE_JOB, IS_OPEN_OFFER, Offer, Order
from serba.orders.rules import MAX_DAILY_DISCOUNTED_OFFERS_PER_PAIR, SEARCH_RADIUS_METERS
from serba.orders.values import PaymentMethod

FIRST_SEARCH_LIMIT = 16
SEARCH_LIMIT_FACTOR = 4


@cache
def build_candidate_statement(*, is_cash: bool, is_discounted: bool) -> Select[UUID]:
    """Lock the first eligible driver of `driver_ids`. A driver whom another transaction has locked is skipped."""
    driver_id = DriverProfile.user_id
    driver_ids = bindparam("driver_ids", type_=ARRAY(Uuid))
    # With NOT EXISTS, a plan that was made while few jobs were active reads every active job for each driver.
    active_job_id = select(Order.id).where(Order.driver_id == driver_id, IS_ACTIVE_JOB).scalar_subquery()
    statement = select(driver_id).where(
        driver_id == any_(driver_ids),
        DriverProfile.online,
        DriverProfile.suspension_reason.is_(None),
        DriverProfile.vehicle == bindparam("vehicle"),
        DriverProfile.services.contains(bindparam("services")),
        driver_id != bindparam("customer_id"),
        active_job_id.is_(None),
        ~exists().where(Offer.driver_id == driver_id, IS_OPEN_OFFER),
        ~exists().where(Offer.driver_id == driver_id, Offer.order_id == bindparam("order_id")),
    )
    if is_cash:
        debt = select(UserAccount.commission_debt).where(UserAccount.user_id == driver_id)
        statement = statement.where(debt.scalar_subquery() < DEBT_LIMIT)
    if is_discounted:
        discounted_offer_count = select(func.count()).where(
            Offer.driver_id == driver_id,
            Offer.customer_id == bindparam("customer_id"),
            Offer.is_discounted,
            Offer.created_at >= bindparam("day_start"),
        )
        statement = statement.where(discounted_offer_count.scalar_subquery() < MAX_DAILY_DISCOUNTED_OFFERS_PER_PAIR)
    return with_row_lock(statement.order_by(func.array_position(driver_ids, driver_id)).limit(1), skip_locked=True)


async def iterate_position_batches(uow: UnitOfWork, order: Order) -> AsyncIterator[dict[UUID, Position]]:
    """Yield the fresh positions within the radius in growing batches, nearest first."""
    seen_ids: set[UUID] = set()
    limit = FIRST_SEARCH_LIMIT
    while True:
        driver_ids = await search_nearby_drivers(
            uow.resources, order.pickup, order.vehicle, radius_meters=SEARCH_RADIUS_METERS, limit=limit
        )
        positions = await get_positions(uow.resources, [key for key in driver_ids if key not in seen_ids])
        now = uow.now
        if fresh_positions := {key: position for key, position in positions.items() if position.is_fresh(now)}:
            yield fresh_positions
        if len(driver_ids) < limit:
            return
        seen_ids.update(driver_ids)
        limit *= SEARCH_LIMIT_FACTOR


async def iterate_locked_candidates(uow: UnitOfWork, order: Order) -> AsyncIterator[tuple[UUID, Position]]:
    """Lock and yield each eligible driver, nearest first."""
    statement = build_candidate_statement(
        is_cash=order.payment_method == PaymentMethod.CASH, is_discounted=order.discount > 0
    )
    parameters = {
        "order_id": order.id,
        "customer_id": order.user_id,
        "vehicle": order.vehicle,
        "services": [order.kind.value],
        "day_start": get_day_start(uow.today, uow.settings.timezone),
    }
    async for positions in iterate_position_batches(uow, order):
        while driver_id := await uow.session.scalar(statement, {**parameters, "driver_ids": list(positions)}):
            yield driver_id, positions.pop(driver_id)
