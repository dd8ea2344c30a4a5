import pytest

from serba.restaurants.catalogue import delete_menu_item, set_photo
from serba.restaurants.models import MenuItem
from tests.fixtures.backoffice import create_png


@pytest.fixture
async def dish(create_restaurant, open_uow):
    """A dish with a photo."""
    restaurant = await create_restaurant()
    async with open_uow() as uow:
        dish = await uow.session.get_one(MenuItem, restaurant.dishes[0].id)
        await set_photo(uow, dish, create_png())
    return dish


async def get_photo_statuses(client, dish):
    return [(await client.get(url)).status_code for url in (dish.photo_url, dish.thumbnail_url)]


async def test_replaced_photo_is_no_longer_served(client, dish, open_uow):
    async with open_uow() as uow:
        updated_dish = await uow.session.get_one(MenuItem, dish.id)
        await set_photo(uow, updated_dish, create_png())

    assert await get_photo_statuses(client, dish) == [404, 404]
    assert await get_photo_statuses(client, updated_dish) == [200, 200]


async def test_photo_of_deleted_dish_is_no_longer_served(client, dish, open_uow):
    async with open_uow() as uow:
        await delete_menu_item(uow, await uow.session.get_one(MenuItem, dish.id))

    assert await get_photo_statuses(client, dish) == [404, 404]
