import asyncio

from tests.fixtures.orders import place_order
from tests.fixtures.partner import quote_food


async def test_food_discount_applies_to_subtotal_plus_delivery_fee(create_user, create_promo, create_restaurant):
    await create_promo(min_spend=60_000)

    quote = await quote_food(await create_user(), await create_restaurant(), promo_code="HEMAT20")

    assert (quote["subtotal"], quote["fare"], quote["discount"], quote["total"]) == (50_000, 10_000, 12_000, 48_000)


async def test_two_simultaneous_orders_share_one_use(create_user, create_promo, create_restaurant):
    customer, restaurant = await create_user(balance=200_000), await create_restaurant()
    await create_promo()
    quotes = [await quote_food(customer, restaurant, promo_code="HEMAT20") for _ in range(2)]

    responses = await asyncio.gather(*[place_order(customer, quote) for quote in quotes])

    assert {response.json().get("code") for response in responses} == {None, "promo_limit_reached"}
    assert await customer.get_balance() == 152_000


async def test_quote_from_before_midnight_is_refused_after_it(create_user, create_promo, create_restaurant, clock):
    customer, restaurant = await create_user(balance=100_000), await create_restaurant()
    await create_promo()
    clock.advance(hours=13, minutes=59)
    quote = await quote_food(customer, restaurant, promo_code="HEMAT20")
    clock.advance(minutes=1)

    response = await place_order(customer, quote)

    assert response.json()["code"] == "promo_not_valid_today"


async def test_refused_order_keeps_promo_use(create_user, create_promo, create_restaurant):
    customer = await create_user(balance=0)
    await create_promo()

    await place_order(customer, await quote_food(customer, await create_restaurant(), promo_code="HEMAT20"))

    assert (await customer.get("/promos")).json()["items"][0]["remainingUses"] == 1


async def test_cancellation_returns_promo_use(create_user, create_promo, create_restaurant, order_food):
    customer = await create_user(balance=100_000)
    await create_promo()
    order = await order_food(customer, await create_restaurant(), promo_code="HEMAT20")

    await customer.post(f"/orders/{order['id']}/cancel", {})

    assert (await customer.get("/promos")).json()["items"][0]["remainingUses"] == 1


async def test_quote_with_unusable_promo_is_refused_with_reason(create_user, create_promo, create_restaurant):
    customer = await create_user(balance=100_000)
    await create_promo(min_spend=100_000)
    quote = await quote_food(customer, await create_restaurant(), promo_code="HEMAT20")

    response = await place_order(customer, quote)

    assert response.json()["code"] == "promo_below_min_spend"


async def test_unusable_promo_comes_with_orderable_quote(create_user, create_promo, create_restaurant):
    customer = await create_user(balance=100_000)
    await create_promo(min_spend=100_000)
    quote = await quote_food(customer, await create_restaurant(), promo_code="HEMAT20")

    order = (await place_order(customer, {"quoteId": quote["quoteIdWithoutPromo"]})).json()

    assert (order["promoCode"], order["total"]) == (None, 60_000)
