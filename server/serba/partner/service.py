from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select

from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import Page, PagedQuery, PageRequest
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import Order
from serba.orders.queries import OrderState, match_state
from serba.partner.schemas import MenuItemUpdate, PartnerOrder
from serba.restaurants.models import MenuItem

RESTAURANT_ORDERS = select(Order).where(Order.restaurant_id == bindparam("restaurant_id"))
RESTAURANT_ORDER_BY_ID = RESTAURANT_ORDERS.where(Order.id == bindparam("id"))


@cache
def build_orders_query(state: OrderState | None) -> PagedQuery[Order]:
    return PagedQuery(RESTAURANT_ORDERS.where(match_state(state)) if state else RESTAURANT_ORDERS, Order)


async def list_restaurant_orders(
    uow: UnitOfWork, *, restaurant_id: UUID, state: OrderState | None, page: PageRequest
) -> Page[PartnerOrder]:
    orders, next_cursor = await build_orders_query(state).fetch_page(uow.session, page, restaurant_id=restaurant_id)
    return Page(items=[PartnerOrder.model_validate(order) for order in orders], next_cursor=next_cursor)


async def get_restaurant_order(uow: UnitOfWork, *, restaurant_id: UUID, order_id: UUID) -> Order:
    order = await uow.session.scalar(RESTAURANT_ORDER_BY_ID, {"id": order_id, "restaurant_id": restaurant_id})
    if order is None:
        raise NotFoundError(resource="order")
    return order


def update_menu_item(menu_item: MenuItem, update: MenuItemUpdate) -> None:
    menu_item.assign_values(update.model_dump(by_alias=False, exclude_none=True))
