import pytest

from tests.fixtures.orders import place_order
from tests.fixtures.partner import quote_food


async def test_price_change_after_quote_refuses_order_and_holds_nothing(partner, customer, restaurant):
    quote = await quote_food(customer, restaurant)
    await partner.patch(f"/partner/menu-items/{restaurant.dishes[0].id}", {"price": 30_000})

    response = await place_order(customer, quote)

    assert (response.json()["code"], await customer.get_balance()) == ("dish_price_changed", 100_000)


async def test_quote_after_price_change_has_new_total(partner, customer, restaurant):
    await partner.patch(f"/partner/menu-items/{restaurant.dishes[0].id}", {"price": 30_000})

    assert (await quote_food(customer, restaurant))["total"] == 70_000


async def test_dish_sold_out_after_quote_refuses_order(partner, customer, restaurant):
    quote = await quote_food(customer, restaurant)
    await partner.patch(f"/partner/menu-items/{restaurant.dishes[0].id}", {"available": False})

    response = await place_order(customer, quote)

    assert response.json()["code"] == "dish_unavailable"


async def test_closing_after_quote_refuses_order(partner, customer, restaurant):
    quote = await quote_food(customer, restaurant)
    await partner.patch("/partner/restaurant", {"isAcceptingOrders": False})

    response = await place_order(customer, quote)

    assert response.json()["code"] == "restaurant_closed"


async def test_placed_order_keeps_its_price(partner, customer, restaurant, order_food):
    order = await order_food(customer, restaurant)

    await partner.patch(f"/partner/menu-items/{restaurant.dishes[0].id}", {"price": 30_000})

    assert (await partner.get(f"/partner/orders/{order['id']}")).json()["items"][0]["price"] == 25_000


async def test_availability_update_keeps_price(partner, restaurant):
    response = await partner.patch(f"/partner/menu-items/{restaurant.dishes[0].id}", {"available": False})

    assert (response.json()["price"], response.json()["available"]) == (25_000, False)


@pytest.mark.parametrize(
    "body", [{"price": 0}, {"price": 1.5}, {"price": 10_000_001}, {"available": "no"}, {"name": "x"}]
)
async def test_malformed_dish_update_returns_422(partner, restaurant, body):
    response = await partner.patch(f"/partner/menu-items/{restaurant.dishes[0].id}", body)

    assert response.status_code == 422
