"""Writes to restaurants and dishes. Rows are found by their codes, so repeating a write changes nothing."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.storage import delete_file_after_commit, save_image
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.restaurants.models import MenuItem, PhotoMixin, Restaurant
from serba.restaurants.schemas import MenuItemInput, RestaurantInput
from serba.restaurants.search_text import build_search_text, list_pair_keys

PHOTO_MAX_SIDE = 1200
THUMBNAIL_MAX_SIDE = 400


def build_search_values(restaurant_name: str, dish_names: list[str]) -> dict[str, object]:
    """Return the restaurant's derived columns by name."""
    search_text = build_search_text(restaurant_name, dish_names)
    return {"dish_names": dish_names, "search_text": search_text, "word_pair_keys": list_pair_keys(search_text)}


async def refresh_search_texts(session: AsyncSession, restaurants: Sequence[Restaurant]) -> None:
    """Call after a restaurant is renamed, or one of its dishes is added, renamed or deleted."""
    restaurant_ids = [restaurant.id for restaurant in restaurants]
    await session.execute(with_row_lock(select(Restaurant.id).where(Restaurant.id.in_(restaurant_ids))))
    statement = select(MenuItem.restaurant_id, MenuItem.name).where(MenuItem.restaurant_id.in_(restaurant_ids))
    dish_names: dict[UUID, list[str]] = defaultdict(list)
    for restaurant_id, dish_name in await session.execute(statement.order_by(MenuItem.sort_order)):
        dish_names[restaurant_id].append(dish_name)
    for restaurant in restaurants:
        restaurant.assign_values(build_search_values(restaurant.name, dish_names[restaurant.id]))


async def upsert_restaurant(uow: UnitOfWork, restaurant_input: RestaurantInput) -> Restaurant:
    values = restaurant_input.model_dump(by_alias=False)
    statement = insert(Restaurant).values(created_at=uow.now, **values)
    statement = statement.on_conflict_do_update(index_elements=["code"], set_=values)
    result = await uow.session.scalars(statement.returning(Restaurant).execution_options(populate_existing=True))
    restaurant = result.one()
    await refresh_search_texts(uow.session, [restaurant])
    return restaurant


async def upsert_menu_items(uow: UnitOfWork, restaurant: Restaurant, inputs: Sequence[MenuItemInput]) -> list[MenuItem]:
    """Return the dishes in the order of `inputs`. Dishes that `inputs` omits are kept."""
    statement = select(MenuItem).where(MenuItem.restaurant_id == restaurant.id)
    dishes_by_code = {dish.code: dish for dish in await uow.session.scalars(statement)}
    for dish_input in inputs:
        dish = dishes_by_code.setdefault(dish_input.code, MenuItem(restaurant_id=restaurant.id, created_at=uow.now))
        dish.assign_values(dict(dish_input))
        uow.session.add(dish)
    await refresh_search_texts(uow.session, [restaurant])
    return [dishes_by_code[dish_input.code] for dish_input in inputs]


def delete_photo_files(uow: UnitOfWork, owner: PhotoMixin) -> None:
    delete_file_after_commit(uow, owner.photo_key)
    delete_file_after_commit(uow, owner.thumbnail_key)


async def delete_menu_item(uow: UnitOfWork, dish: MenuItem) -> None:
    restaurant = await uow.session.get_one(Restaurant, dish.restaurant_id)
    delete_photo_files(uow, dish)
    await uow.session.delete(dish)
    await refresh_search_texts(uow.session, [restaurant])


async def set_photo(uow: UnitOfWork, owner: PhotoMixin, content: bytes) -> None:
    """Store a restaurant's or dish's photo at the two sizes that the app shows."""
    delete_photo_files(uow, owner)
    owner.photo_key = await save_image(uow.settings, content, max_side=PHOTO_MAX_SIDE, visibility="public")
    owner.thumbnail_key = await save_image(uow.settings, content, max_side=THUMBNAIL_MAX_SIDE, visibility="public")
