from uuid import UUID

from sqlalchemy import select

from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.restaurants.models import MenuItem, Restaurant

DELIVERY_RADIUS_KM = 10


async def get_restaurant(uow: UnitOfWork, restaurant_id: UUID) -> Restaurant:
    restaurant = await uow.session.get(Restaurant, restaurant_id)
    if restaurant is None:
        raise NotFoundError(resource="restaurant")
    return restaurant


async def list_menu_items(uow: UnitOfWork, restaurant_id: UUID) -> list[MenuItem]:
    statement = select(MenuItem).where(MenuItem.restaurant_id == restaurant_id)
    return list(await uow.session.scalars(statement.order_by(MenuItem.sort_order, MenuItem.name)))


async def get_menu_item(uow: UnitOfWork, *, restaurant_id: UUID, menu_item_id: UUID) -> MenuItem:
    menu_item = await uow.session.get(MenuItem, menu_item_id)
    if menu_item is None or menu_item.restaurant_id != restaurant_id:
        raise NotFoundError(resource="menu_item")
    return menu_item
