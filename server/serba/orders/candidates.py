"""Chooses the driver for an offer. Redis ranks by distance, and PostgreSQL decides who is eligible."""

from collections.abc import AsyncIterator
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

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


def build_eligibility_conditions(uow: UnitOfWork, order: Order) -> list[ColumnElement[bool]]:
    driver_id = DriverProfile.user_id
    conditions = [
        DriverProfile.online.is_(True),
        DriverProfile.suspension_reason.is_(None),
        DriverProfile.vehicle == order.vehicle,
        DriverProfile.services.contains([order.kind.value]),
        driver_id != order.user_id,
        ~exists().where(Order.driver_id == driver_id, IS_ACTIVE_JOB),
        ~exists().where(Offer.driver_id == driver_id, IS_OPEN_OFFER),
        ~exists().where(Offer.driver_id == driver_id, Offer.order_id == order.id),
    ]
    if order.payment_method == PaymentMethod.CASH:
        debt = select(UserAccount.commission_debt).where(UserAccount.user_id == driver_id)
        conditions.append(debt.scalar_subquery() < DEBT_LIMIT)
    if order.discount:
        discounted_offer_count = select(func.count()).where(
            Offer.driver_id == driver_id,
            Offer.customer_id == order.user_id,
            Offer.is_discounted,
            Offer.created_at >= get_day_start(uow.today, uow.settings.timezone),
        )
        conditions.append(discounted_offer_count.scalar_subquery() < MAX_DAILY_DISCOUNTED_OFFERS_PER_PAIR)
    return conditions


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
    """Lock and yield each eligible driver, nearest first. A driver whom another transaction has locked is skipped."""
    eligible_drivers = select(DriverProfile.user_id).where(*build_eligibility_conditions(uow, order))
    async for positions in iterate_position_batches(uow, order):
        eligible_ids = set(await uow.session.scalars(eligible_drivers.where(DriverProfile.user_id.in_(positions))))
        for driver_id, position in positions.items():
            if driver_id not in eligible_ids:
                continue
            statement = with_row_lock(eligible_drivers.where(DriverProfile.user_id == driver_id), skip_locked=True)
            if await uow.session.scalar(statement):
                yield driver_id, position
