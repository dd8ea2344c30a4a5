from datetime import time
from uuid import UUID

from sqlalchemy import bindparam, select

from serba.geo.distance import calculate_distance_meters
from serba.geo.schemas import Coordinates
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.pricing.fares import FOOD_DELIVERY_TARIFF
from serba.restaurants.models import MenuItem, Restaurant
from serba.restaurants.opening_hours import get_local_time, is_restaurant_open
from serba.restaurants.schemas import MenuItemResponse, MenuResponse, RestaurantProfile, RestaurantResponse

DELIVERY_RADIUS_KM = 10

RESTAURANT_BY_ID = select(Restaurant).where(Restaurant.id == bindparam("id"))
MENU_ITEMS_BY_RESTAURANT = (
    select(MenuItem)
    .where(MenuItem.restaurant_id == bindparam("restaurant_id"))
    .order_by(MenuItem.sort_order, MenuItem.name)
)


def is_within_delivery_radius(restaurant: Restaurant, point: Coordinates) -> bool:
    return calculate_distance_meters(restaurant.location, point) <= DELIVERY_RADIUS_KM * 1000


async def get_restaurant(uow: UnitOfWork, restaurant_id: UUID) -> Restaurant:
    restaurant = await uow.session.scalar(RESTAURANT_BY_ID, {"id": restaurant_id})
    if restaurant is None:
        raise NotFoundError(resource="restaurant")
    return restaurant


async def list_menu_items(uow: UnitOfWork, restaurant_id: UUID) -> list[MenuItem]:
    return list(await uow.session.scalars(MENU_ITEMS_BY_RESTAURANT, {"restaurant_id": restaurant_id}))


async def get_menu_item(uow: UnitOfWork, *, restaurant_id: UUID, menu_item_id: UUID) -> MenuItem:
    menu_item = await uow.session.get(MenuItem, menu_item_id)
    if menu_item is None or menu_item.restaurant_id != restaurant_id:
        raise NotFoundError(resource="menu_item")
    return menu_item


def serialize_restaurant(restaurant: Restaurant, local_time: time) -> RestaurantResponse:
    profile = RestaurantProfile.model_validate(restaurant)
    return RestaurantResponse(**dict(profile), is_open=is_restaurant_open(restaurant, local_time))


async def load_menu(uow: UnitOfWork, restaurant: Restaurant) -> MenuResponse:
    return MenuResponse(
        items=[MenuItemResponse.model_validate(dish) for dish in await list_menu_items(uow, restaurant.id)],
        restaurant=serialize_restaurant(restaurant, get_local_time(uow)),
        min_delivery_fee=FOOD_DELIVERY_TARIFF.min_fare,
    )
