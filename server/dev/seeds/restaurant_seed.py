import csv
from io import BytesIO
from pathlib import Path

from sqlalchemy import select

from dev.sample_food.artwork import EMOJI_DIRECTORY, draw_cover, draw_dish
from serba.infrastructure.storage import save_file
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.restaurants.catalogue import upsert_menu_items, upsert_restaurant
from serba.restaurants.models import PhotoMixin, Restaurant
from serba.restaurants.schemas import MenuItemInput, RestaurantInput

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "sample_food"

type Row = dict[str, str]


def read_rows(file_name: str) -> list[Row]:
    with (SAMPLE_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def parse_restaurant(row: Row) -> RestaurantInput:
    return RestaurantInput.model_validate({name: row[name] for name in RestaurantInput.model_fields if name in row})


def parse_dish(row: Row, sort_order: int) -> MenuItemInput:
    fields = {name: row[name] for name in MenuItemInput.model_fields if name in row}
    code = row["name"].lower().replace(" ", "-")
    return MenuItemInput.model_validate(fields | {"code": code, "sort_order": sort_order, "price": int(row["price"])})


async def attach_image(uow: UnitOfWork, owner: PhotoMixin, image: BytesIO) -> None:
    """The image is drawn at display size, so it skips the slower conversion of uploads."""
    owner.photo_key = owner.thumbnail_key = await save_file(uow.settings, image, suffix=".jpg", visibility="public")


async def create_sample_restaurant(uow: UnitOfWork, row: Row, dish_rows: list[Row]) -> None:
    restaurant = await upsert_restaurant(uow, parse_restaurant(row))
    dish_inputs = [parse_dish(dish_row, index) for index, dish_row in enumerate(dish_rows)]
    dishes = await upsert_menu_items(uow, restaurant, dish_inputs)
    # The emoji come with the app's packages. Without them the app shows its fallback illustration.
    if EMOJI_DIRECTORY.is_dir():
        await attach_image(uow, restaurant, draw_cover(row["artwork"], row["color"]))
        for dish, dish_row in zip(dishes, dish_rows, strict=True):
            await attach_image(uow, dish, draw_dish(dish_row["artwork"], row["color"]))


async def seed_data(uow: UnitOfWork) -> None:
    existing_codes = set(await uow.session.scalars(select(Restaurant.code)))
    all_dish_rows = read_rows("dishes.csv")
    for row in read_rows("restaurants.csv"):
        if row["code"] not in existing_codes:
            dish_rows = [dish for menu in row["menus"].split() for dish in all_dish_rows if dish["menu"] == menu]
            await create_sample_restaurant(uow, row, dish_rows)
