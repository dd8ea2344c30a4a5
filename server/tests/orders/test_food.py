import asyncio

import pytest
from sqlalchemy import update

from serba.infrastructure.errors import NotFoundError
from serba.orders.errors import InvalidStatusTransitionError
from serba.orders.food import confirm_food_order, mark_food_ready, reject_food_order
from serba.orders.reviews import cancel_order_as_operator
from serba.restaurants.models import MenuItem
from tests.fixtures.orders import get_order, get_status, place_order
from tests.fixtures.responses import get_refusal


@pytest.fixture
def get_restaurant_balance(food, get_account_balance):
    return lambda: get_account_balance("restaurant", food.restaurant.id)


async def test_promo_applies_to_subtotal_plus_delivery_fee(food, create_promo):
    await create_promo()

    quote = await food.get_quote(promo_code="HEMAT20")

    assert (quote["subtotal"], quote["fare"], quote["discount"], quote["total"]) == (50_000, 8_000, 11_600, 46_400)


@pytest.mark.parametrize(
    ("change", "expected_code"), [({"price": 30_000}, "dish_price_changed"), ({"available": False}, "dish_unavailable")]
)
async def test_changed_dish_is_refused_and_nothing_is_held(customer, food, open_uow, change, expected_code):
    quote = await food.get_quote()
    async with open_uow() as uow:
        await uow.session.execute(update(MenuItem).values(change))

    error = (await place_order(customer, quote)).json()

    assert (error["code"], error["details"]["menuItemIds"]) == (expected_code, [str(food.restaurant.dishes[0].id)])
    assert await customer.get_balance() == 100_000


@pytest.mark.parametrize(("qty", "expected_code"), [(6, None), (7, "cash_limit_exceeded")])
async def test_cash_subtotal_is_at_most_150000(customer, food, qty, expected_code):
    quote = await food.get_quote(qty=qty)

    assert (await place_order(customer, quote, "cash")).json().get("code") == expected_code
    assert quote["isCashAllowed"] is (expected_code is None)


async def test_no_offer_before_confirmation(driver, food, advance_time):
    order = await food.create_order()

    await advance_time(seconds=10)

    assert (order["status"], order["restaurantStatus"]) == ("searching", "pending")
    assert await driver.get_offer() is None


async def test_confirmed_cash_order_offers_amount_to_advance(driver, food):
    await food.create_confirmed_order("cash")

    offer = await driver.get_offer()

    assert (offer["cashToAdvance"], offer["cashToCollect"], offer["earning"]) == (50_000, 58_000, 6_400)


async def test_search_time_starts_at_confirmation(customer, food, advance_time):
    order = await food.create_order()
    await advance_time(minutes=4)

    await food.answer_order(confirm_food_order, order)

    assert (await get_order(customer, order))["searchRemainingSeconds"] == 180


async def test_rejection_cancels_with_full_refund(customer, food):
    order = await food.create_order()

    await food.answer_order(reject_food_order, order, reason="Bahan habis")

    order = await get_order(customer, order)
    assert (order["status"], order["restaurantStatus"], order["cancelReason"]) == (
        "cancelled",
        "rejected",
        "Bahan habis",
    )
    assert await customer.get_balance() == 100_000


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(299, (None, 42_000)), (300, ("restaurant_timeout", 100_000))]
)
async def test_restaurant_timeout_of_5_minutes_counts_as_rejection(
    customer, food, advance_time, elapsed_seconds, expected
):
    order = await food.create_order()

    await advance_time(seconds=elapsed_seconds)

    assert ((await get_order(customer, order))["cancelCause"], await customer.get_balance()) == expected


async def test_late_confirmation_is_refused_before_periodic_task_runs(food, clock):
    order = await food.create_order()
    clock.advance(minutes=5)

    with pytest.raises(InvalidStatusTransitionError):
        await food.answer_order(confirm_food_order, order)


async def test_unconfirmed_order_cannot_be_ready(food):
    with pytest.raises(InvalidStatusTransitionError):
        await food.answer_order(mark_food_ready, await food.create_order())


async def test_picked_up_order_cannot_be_rejected(driver, food, advance_order):
    order = await advance_order(await food.create_confirmed_order(), driver, "picked_up")

    with pytest.raises(InvalidStatusTransitionError):
        await food.answer_order(reject_food_order, order, reason="Uji")


async def test_other_restaurant_cannot_confirm(food, create_restaurant, open_uow):
    order = await food.create_order()
    other_restaurant = await create_restaurant()

    with pytest.raises(NotFoundError):
        async with open_uow() as uow:
            await confirm_food_order(uow, restaurant_id=other_restaurant.id, order_id=order["id"])


async def test_driver_sees_dishes_and_readiness(driver, food, advance_order):
    order = await advance_order(await food.create_confirmed_order(), driver, "accepted")

    await food.answer_order(mark_food_ready, order)

    order = await get_order(driver, order)
    [item] = order["food"]["items"]
    assert (item["name"], item["qty"], item["note"], order["restaurantStatus"]) == ("Nasi Goreng", 2, "Pedas", "ready")


async def test_discounted_wallet_order_owes_restaurant_full_subtotal(
    customer, driver, food, create_promo, advance_order, get_restaurant_balance
):
    await create_promo()

    await advance_order(await food.create_confirmed_order(promo_code="HEMAT20"), driver, "completed")

    assert (await customer.get_balance(), await driver.get_balance()) == (53_600, 16_400)
    assert await get_restaurant_balance() == 50_000


async def test_cash_discount_above_fee_is_repaid_to_driver(
    driver, food, create_promo, advance_order, get_restaurant_balance
):
    await create_promo()

    await advance_order(await food.create_confirmed_order("cash", promo_code="HEMAT20"), driver, "completed")

    # The driver advanced 50,000, collected 46,400 and earned 6,400.
    assert (await driver.get_balance(), await get_restaurant_balance()) == (20_000, 0)


async def test_confirmed_order_without_driver_is_owed_to_restaurant(
    customer, food, advance_time, get_restaurant_balance
):
    order = await food.create_confirmed_order()

    await advance_time(minutes=3)

    assert (await get_status(customer, order), await customer.get_balance()) == ("no_driver", 100_000)
    assert await get_restaurant_balance() == 50_000


async def test_concurrent_cancel_and_confirm_owe_restaurant_only_if_it_confirmed(
    customer, food, get_restaurant_balance
):
    order = await food.create_order()

    confirmation_error, _ = await asyncio.gather(
        food.answer_order(confirm_food_order, order),
        customer.post(f"/orders/{order['id']}/cancel"),
        return_exceptions=True,
    )

    assert (await get_status(customer, order), await customer.get_balance()) == ("cancelled", 100_000)
    assert await get_restaurant_balance() == (0 if confirmation_error else 50_000)


async def test_rejection_after_confirmation_owes_nothing(food, get_restaurant_balance):
    await food.answer_order(reject_food_order, await food.create_confirmed_order(), reason="Gas habis")

    assert await get_restaurant_balance() == 0


async def test_restaurant_paid_in_cash_is_not_paid_again(driver, food, advance_order, open_uow, get_restaurant_balance):
    order = await advance_order(await food.create_confirmed_order("cash"), driver, "picked_up")

    async with open_uow() as uow:
        await cancel_order_as_operator(uow, order["id"], reason="Penerima tidak ada")

    assert await get_restaurant_balance() == 0


async def test_food_dropoff_cannot_change(customer, food):
    order = await food.create_order()

    response = await customer.post(f"/orders/{order['id']}/dropoff-quotes", {"dropoff": order["dropoff"]})

    assert get_refusal(response) == (409, "dropoff_not_changeable")
