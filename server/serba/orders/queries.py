from collections import Counter
from functools import cache
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, TextClause, bindparam, select, text
from sqlalchemy.orm import joinedload

from serba.geo.schemas import Location
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import PagedQuery, PageRequest
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import IS_ACTIVE_JOB, IS_ACTIVE_ORDER, IS_ORDER_PARTY, Order
from serba.orders.schemas import FrequentDestination
from serba.orders.values import OrderRole, OrderStatus
from serba.pricing.schemas import OrderKind

FREQUENT_DESTINATION_COUNT = 5
RECENT_RIDE_COUNT = 50
# Three decimals are about 110 m, which merges pins that were dropped at one entrance.
DESTINATION_DECIMALS = 3

type OrderState = Literal["active", "past"]

IS_PAST_ORDER = text(f"NOT {IS_ACTIVE_ORDER}")
ORDERS_WITH_PARTIES = select(Order).options(joinedload(Order.customer, innerjoin=True), joinedload(Order.driver))
ORDER_BY_ID = ORDERS_WITH_PARTIES.where(Order.id == bindparam("id")).execution_options(populate_existing=True)
PARTY_ORDER_BY_ID = ORDER_BY_ID.where(IS_ORDER_PARTY)
PARTY_ORDER_WITHOUT_USERS = select(Order).where(Order.id == bindparam("id"), IS_ORDER_PARTY)
ACTIVE_JOB_BY_DRIVER = ORDERS_WITH_PARTIES.where(Order.driver_id == bindparam("driver_id"), IS_ACTIVE_JOB)

RECENT_DROPOFFS = (
    select(Order.dropoff_json)
    .where(Order.user_id == bindparam("user_id"), Order.kind == OrderKind.RIDE, Order.status == OrderStatus.COMPLETED)
    .order_by(Order.created_at.desc())
    .limit(RECENT_RIDE_COUNT)
)


def get_role(order: Order, user_id: UUID) -> OrderRole:
    return OrderRole.CUSTOMER if order.user_id == user_id else OrderRole.DRIVER


async def get_party_order(uow: UnitOfWork, *, order_id: UUID, user_id: UUID, include_users: bool = True) -> Order:
    """Return an order of which the user is the customer or the current driver."""
    statement = PARTY_ORDER_BY_ID if include_users else PARTY_ORDER_WITHOUT_USERS
    order = await uow.session.scalar(statement, {"id": order_id, "user_id": user_id})
    if order is None:
        raise NotFoundError(resource="order")
    return order


async def try_lock_order(
    uow: UnitOfWork, order_id: UUID, *conditions: ColumnElement[bool], skip_locked: bool = False
) -> Order | None:
    statement = ORDER_BY_ID.where(*conditions).with_for_update(of=Order, key_share=True, skip_locked=skip_locked)
    order = await uow.session.scalar(statement, {"id": order_id})
    # A locking read that had to wait joins the rows of the earlier version, so it misses a newly assigned driver.
    if order and order.driver_id and order.driver is None:
        return await uow.session.scalar(ORDER_BY_ID, {"id": order_id})
    return order


async def lock_order(uow: UnitOfWork, order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    """`conditions` name the owner, such as `Order.user_id == customer_id`."""
    order = await try_lock_order(uow, order_id, *conditions)
    if order is None:
        raise NotFoundError(resource="order")
    return order


async def find_active_job(uow: UnitOfWork, driver_id: UUID) -> Order | None:
    return await uow.session.scalar(ACTIVE_JOB_BY_DRIVER, {"driver_id": driver_id})


def match_state(state: OrderState) -> TextClause:
    return IS_ACTIVE_ORDER if state == "active" else IS_PAST_ORDER


@cache
def build_history_query(state: OrderState | None, kind: OrderKind | None) -> PagedQuery[Order]:
    statement = ORDERS_WITH_PARTIES.where(Order.user_id == bindparam("user_id"))
    if state:
        statement = statement.where(match_state(state))
    if kind:
        statement = statement.where(Order.kind == kind)
    return PagedQuery(statement, Order)


async def list_orders(
    uow: UnitOfWork, *, customer_id: UUID, state: OrderState | None, kind: OrderKind | None, page: PageRequest
) -> tuple[list[Order], str | None]:
    return await build_history_query(state, kind).fetch_page(uow.session, page, user_id=customer_id)


async def list_frequent_destinations(uow: UnitOfWork, customer_id: UUID) -> list[FrequentDestination]:
    """Rank the drop-offs of recent completed rides by count, then by recency."""
    dropoffs = await uow.session.scalars(RECENT_DROPOFFS, {"user_id": customer_id})
    order_counts: Counter[tuple[float, float]] = Counter()
    latest_dropoffs = {}
    for dropoff in map(Location.model_validate, dropoffs):
        cell = round(dropoff.lat, DESTINATION_DECIMALS), round(dropoff.lng, DESTINATION_DECIMALS)
        order_counts[cell] += 1
        if cell not in latest_dropoffs:
            latest_dropoffs[cell] = dropoff
    return [
        FrequentDestination(**dict(latest_dropoffs[cell]), order_count=order_count)
        for cell, order_count in order_counts.most_common(FREQUENT_DESTINATION_COUNT)
    ]
