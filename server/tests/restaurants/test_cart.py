from datetime import time

import pytest

from serba.restaurants import errors
from serba.restaurants.cart import CartItem, price_cart, verify_cart
from tests.geo.grid_map import DROPOFF, create_location


@pytest.fixture
def price_dishes(open_uow):
    async def price_dishes(restaurant, dishes, dropoff=DROPOFF):
        items = [CartItem(menu_item_id=dish.id, qty=2) for dish in dishes]
        async with open_uow() as uow:
            return await price_cart(uow, restaurant_id=restaurant.id, items=items, dropoff=dropoff)

    return price_dishes


async def test_subtotal_sums_price_times_quantity(create_restaurant, price_dishes):
    restaurant = await create_restaurant()

    cart = await price_dishes(restaurant, restaurant.dishes)

    assert cart.subtotal == 62_000


async def test_refusal_names_sold_out_dish(create_restaurant, price_dishes):
    restaurant = await create_restaurant(dishes=[{"name": "Soto"}, {"name": "Batagor", "available": False}])

    with pytest.raises(errors.DishUnavailableError) as refusal:
        await price_dishes(restaurant, restaurant.dishes)

    assert refusal.value.details == {"menu_item_ids": [str(restaurant.dishes[1].id)]}


async def test_dish_of_another_restaurant_is_refused(create_restaurant, price_dishes):
    restaurant, other_restaurant = await create_restaurant(), await create_restaurant()

    with pytest.raises(errors.DishUnavailableError):
        await price_dishes(restaurant, other_restaurant.dishes)


@pytest.mark.parametrize(
    "fields", [{"is_accepting_orders": False}, {"is_listed": False}, {"opens_at": time(17), "closes_at": time(2)}]
)
async def test_closed_restaurant_is_refused(create_restaurant, price_dishes, fields):
    restaurant = await create_restaurant(**fields)

    with pytest.raises(errors.RestaurantClosedError):
        await price_dishes(restaurant, restaurant.dishes)


async def test_dropoff_beyond_delivery_radius_is_refused(create_restaurant, price_dishes):
    restaurant = await create_restaurant()

    with pytest.raises(errors.RestaurantTooFarError):
        await price_dishes(restaurant, restaurant.dishes, create_location(east_meters=10_100))


async def test_verification_names_dish_whose_price_changed(create_restaurant, price_dishes, open_uow):
    restaurant = await create_restaurant(code="sari")
    cart = await price_dishes(restaurant, restaurant.dishes)
    await create_restaurant(code="sari", dishes=[{"name": "Nasi Goreng", "price": 30_000}])

    with pytest.raises(errors.DishPriceChangedError) as refusal:
        async with open_uow() as uow:
            await verify_cart(uow, restaurant_id=restaurant.id, lines=cart.lines)

    assert refusal.value.details == {"menu_item_ids": [str(restaurant.dishes[0].id)]}
