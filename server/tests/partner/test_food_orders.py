import pytest

from tests.fixtures.orders import get_order, place_order
from tests.fixtures.partner import quote_food


async def answer_order(partner, order, action, body=None):
    return await partner.post(f"/partner/orders/{order['id']}/{action}", body)


async def get_amount_owed(partner):
    return (await partner.get("/partner/balance")).json()["amountOwed"]


async def test_incoming_order_has_dishes_and_no_customer_data(partner, customer, restaurant, order_food):
    order = await order_food(customer, restaurant, note=" Tidak pedas ")

    response = await partner.get("/partner/orders", state="active")

    dish = {"menuItemId": str(restaurant.dishes[0].id), "name": "Nasi Goreng", "qty": 2, "price": 25_000}
    assert response.json()["items"] == [
        {
            "id": order["id"],
            "createdAt": order["createdAt"],
            "version": order["version"],
            "status": "searching",
            "restaurantStatus": "pending",
            "cancelCause": None,
            "items": [dish | {"note": "Tidak pedas"}],
            "subtotal": 50_000,
            "paymentMethod": "wallet",
            "driverPlate": None,
        }
    ]


async def test_dispatch_starts_only_after_confirmation(
    partner, customer, restaurant, order_food, create_driver, run_periodic_tasks
):
    driver = await create_driver()
    order = await order_food(customer, restaurant)
    await run_periodic_tasks()
    offer_before_confirmation = await driver.get_offer()

    await answer_order(partner, order, "confirm")

    assert (offer_before_confirmation, (await driver.get_offer())["orderId"]) == (None, order["id"])


async def test_rejection_cancels_with_full_refund(partner, customer, restaurant, order_food):
    order = await order_food(customer, restaurant)

    await answer_order(partner, order, "reject", {"reason": "Ayam habis"})

    order = await get_order(customer, order)
    assert (order["status"], order["cancelReason"]) == ("cancelled", "Ayam habis")
    assert (await customer.get_balance(), await get_amount_owed(partner)) == (100_000, 0)


async def test_rejection_needs_reason(partner, customer, restaurant, order_food):
    response = await answer_order(partner, await order_food(customer, restaurant), "reject", {"reason": " "})

    assert response.status_code == 422


async def test_response_timeout_of_5_minutes_cancels_with_full_refund(
    partner, customer, restaurant, order_food, clock, run_periodic_tasks
):
    order = await order_food(customer, restaurant)

    clock.advance(minutes=5)
    await run_periodic_tasks()

    assert (await get_order(customer, order))["cancelCause"] == "restaurant_timeout"
    assert (await customer.get_balance(), await get_amount_owed(partner)) == (100_000, 0)


async def test_ready_before_confirmation_returns_409(partner, customer, restaurant, order_food):
    response = await answer_order(partner, await order_food(customer, restaurant), "ready")

    assert response.json()["code"] == "invalid_status_transition"


async def test_confirmation_of_cancelled_order_returns_409(partner, customer, restaurant, order_food):
    order = await order_food(customer, restaurant)
    await customer.post(f"/orders/{order['id']}/cancel", {})

    response = await answer_order(partner, order, "confirm")

    assert response.json()["code"] == "invalid_status_transition"


async def test_restaurant_sees_cancellation_and_is_owed_subtotal(partner, customer, restaurant, order_food):
    order = await order_food(customer, restaurant)
    await answer_order(partner, order, "confirm")

    await customer.post(f"/orders/{order['id']}/cancel", {})

    [past_order] = (await partner.get("/partner/orders", state="past")).json()["items"]
    assert (past_order["status"], past_order["cancelCause"]) == ("cancelled", "customer")
    assert (await customer.get_balance(), await get_amount_owed(partner)) == (100_000, 50_000)


async def test_restaurant_sees_no_driver_and_is_owed_subtotal(
    partner, customer, restaurant, order_food, clock, run_periodic_tasks
):
    order = await order_food(customer, restaurant)
    await answer_order(partner, order, "confirm")

    clock.advance(minutes=3)
    await run_periodic_tasks()

    assert (await partner.get(f"/partner/orders/{order['id']}")).json()["status"] == "no_driver"
    assert (await customer.get_balance(), await get_amount_owed(partner)) == (100_000, 50_000)


@pytest.mark.parametrize(
    ("payment_method", "expected_balances"),
    [
        ("wallet", {"customer": 52_000, "driver": 8_000, "restaurant": 50_000}),
        # The driver pays the restaurant 50,000, collects 48,000 and earns 8,000.
        ("cash", {"customer": 100_000, "driver": 10_000, "restaurant": 0}),
    ],
)
async def test_platform_funds_discount_of_delivered_order(
    partner,
    customer,
    restaurant,
    order_food,
    create_driver,
    create_promo,
    advance_order,
    payment_method,
    expected_balances,
):
    driver = await create_driver()
    await create_promo()
    order = await order_food(customer, restaurant, payment_method=payment_method, promo_code="hemat20")
    await answer_order(partner, order, "confirm")
    await answer_order(partner, order, "ready")

    await advance_order(order, driver, "completed")

    assert {
        "customer": await customer.get_balance(),
        "driver": await driver.get_balance(),
        "restaurant": await get_amount_owed(partner),
    } == expected_balances


@pytest.mark.parametrize(("qty", "expected_code"), [(6, None), (7, "cash_limit_exceeded")])
async def test_cash_subtotal_is_at_most_150_000(customer, restaurant, qty, expected_code):
    response = await place_order(customer, await quote_food(customer, restaurant, qty=qty), "cash")

    assert response.json().get("code") == expected_code
