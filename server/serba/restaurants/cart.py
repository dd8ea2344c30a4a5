from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, select

from serba.geo.schemas import Coordinates
from serba.infrastructure.schemas import Note, RequestModel, ResponseModel
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.restaurants import errors
from serba.restaurants.models import MenuItem, Restaurant
from serba.restaurants.opening_hours import get_local_time, is_restaurant_open
from serba.restaurants.service import DELIVERY_RADIUS_KM, get_restaurant, is_within_delivery_radius

MAX_LINE_QUANTITY = 50
MAX_LINE_COUNT = 50

AVAILABLE_DISHES = select(MenuItem).where(
    MenuItem.restaurant_id == bindparam("restaurant_id"), MenuItem.id.in_(bindparam("dish_ids")), MenuItem.available
)


class CartItem(RequestModel):
    menu_item_id: UUID
    qty: Annotated[int, Field(strict=True, ge=1, le=MAX_LINE_QUANTITY)]
    note: Note | None = None


CartItems = Annotated[list[CartItem], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class CartLine(ResponseModel):
    """A cart item with the dish's name and unit price at the time of the quote."""

    menu_item_id: UUID
    name: str
    qty: int
    price: int
    note: str


@dataclass(frozen=True)
class PricedCart:
    restaurant: Restaurant
    lines: list[CartLine]

    @property
    def subtotal(self) -> int:
        return sum(line.price * line.qty for line in self.lines)


async def get_open_restaurant(uow: UnitOfWork, restaurant_id: UUID) -> Restaurant:
    restaurant = await get_restaurant(uow, restaurant_id)
    if not is_restaurant_open(restaurant, get_local_time(uow)):
        raise errors.RestaurantClosedError(restaurant_id=restaurant_id)
    return restaurant


async def get_available_dishes(uow: UnitOfWork, restaurant_id: UUID, dish_ids: list[UUID]) -> dict[UUID, MenuItem]:
    parameters = {"restaurant_id": restaurant_id, "dish_ids": dish_ids}
    dishes = {dish.id: dish for dish in await uow.session.scalars(AVAILABLE_DISHES, parameters)}
    if unavailable_ids := [str(dish_id) for dish_id in dish_ids if dish_id not in dishes]:
        raise errors.DishUnavailableError(menu_item_ids=unavailable_ids)
    return dishes


async def price_cart(
    uow: UnitOfWork, *, restaurant_id: UUID, items: Sequence[CartItem], dropoff: Coordinates
) -> PricedCart:
    restaurant = await get_open_restaurant(uow, restaurant_id)
    if not is_within_delivery_radius(restaurant, dropoff):
        raise errors.RestaurantTooFarError(max_distance_km=DELIVERY_RADIUS_KM)
    dishes = await get_available_dishes(uow, restaurant_id, [item.menu_item_id for item in items])
    lines = []
    for item in items:
        dish = dishes[item.menu_item_id]
        lines.append(
            CartLine(menu_item_id=dish.id, name=dish.name, qty=item.qty, price=dish.price, note=item.note or "")
        )
    return PricedCart(restaurant, lines)


async def verify_cart(uow: UnitOfWork, *, restaurant_id: UUID, lines: Sequence[CartLine]) -> Restaurant:
    """Refuse quoted lines that can no longer be ordered at their quoted prices."""
    restaurant = await get_open_restaurant(uow, restaurant_id)
    dishes = await get_available_dishes(uow, restaurant_id, [line.menu_item_id for line in lines])
    if changed_ids := [str(line.menu_item_id) for line in lines if dishes[line.menu_item_id].price != line.price]:
        raise errors.DishPriceChangedError(menu_item_ids=changed_ids)
    return restaurant
