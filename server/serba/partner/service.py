from uuid import UUID

from sqlalchemy import select

from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import Page, PageRequest, fetch_newest_first
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import Order
from serba.orders.queries import OrderState, match_state
from serba.partner.schemas import MenuItemUpdate, PartnerOrder
from serba.restaurants.models import MenuItem


async def list_restaurant_orders(
    uow: UnitOfWork, *, restaurant_id: UUID, state: OrderState | None, page: PageRequest
) -> Page[PartnerOrder]:
    statement = select(Order).where(Order.restaurant_id == restaurant_id)
    if state:
        statement = statement.where(match_state(state))
    orders, next_cursor = await fetch_newest_first(uow.session, statement, Order, page)
    return Page(items=[PartnerOrder.model_validate(order) for order in orders], next_cursor=next_cursor)


async def get_restaurant_order(uow: UnitOfWork, *, restaurant_id: UUID, order_id: UUID) -> Order:
    order = await uow.session.scalar(select(Order).where(Order.id == order_id, Order.restaurant_id == restaurant_id))
    if order is None:
        raise NotFoundError(resource="order")
    return order


def update_menu_item(menu_item: MenuItem, update: MenuItemUpdate) -> None:
    for field_name, value in update.model_dump(by_alias=False, exclude_none=True).items():
        setattr(menu_item, field_name, value)
