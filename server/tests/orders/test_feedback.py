import asyncio

import pytest

from tests.fixtures.orders import get_order
from tests.fixtures.responses import get_refusal


def rate_order(customer, order, rating=5):
    return customer.post(f"/orders/{order['id']}/rating", {"rating": rating})


def tip_order(customer, order, amount=5_000):
    return customer.post(f"/orders/{order['id']}/tip", {"amount": amount})


@pytest.fixture
async def order(start_ride):
    return await start_ride("completed", payment_method="cash")


async def test_next_customer_sees_average_rating(customer, start_ride):
    for rating in (5, 4):
        await rate_order(customer, await start_ride("completed"), rating)

    assert (await get_order(customer, await start_ride("accepted")))["driver"]["rating"] == 4.5


async def test_concurrent_ratings_count_once(customer, driver, order):
    await asyncio.gather(*(rate_order(customer, order) for _ in range(3)))

    assert (await driver.get("/driver")).json()["ratingCount"] == 1


async def test_driver_does_not_see_single_rating(customer, driver, order):
    await rate_order(customer, order, 1)

    assert (await get_order(driver, order))["rating"] is None


async def test_unfinished_order_cannot_be_rated(customer, start_ride):
    assert get_refusal(await rate_order(customer, await start_ride("picked_up"))) == (409, "rating_not_allowed")


async def test_rating_leaves_tip_open(customer, order):
    rated = (await rate_order(customer, order)).json()

    assert (rated["canRate"], rated["canTip"]) == (False, True)


async def test_concurrent_tips_move_money_once(customer, driver, order):
    await asyncio.gather(*(tip_order(customer, order) for _ in range(3)))

    assert (await customer.get_balance(), await driver.get_balance()) == (95_000, 11_000)


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [(999, "tip_out_of_range"), (1_000, None), (100_000, None), (100_001, "tip_out_of_range")],
)
async def test_tip_is_1000_to_100000(customer, order, amount, expected_code):
    assert (await tip_order(customer, order, amount)).json().get("code") == expected_code


async def test_tip_above_balance_credits_nothing(customer, driver, start_ride):
    order = await start_ride("completed")

    assert get_refusal(await tip_order(customer, order, 90_000)) == (409, "insufficient_balance")
    assert await driver.list_transactions(type="tip") == []


@pytest.mark.parametrize("send_feedback", [rate_order, tip_order])
@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(86_399, 200), (86_401, 409)])
async def test_feedback_closes_after_24_hours(customer, order, clock, send_feedback, elapsed_seconds, expected_status):
    clock.advance(seconds=elapsed_seconds)

    assert (await send_feedback(customer, order)).status_code == expected_status
