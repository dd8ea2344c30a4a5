import pytest

from tests.fixtures.orders import get_status


@pytest.fixture
async def reviewed_ride(create_user, create_driver, create_ride, advance_order):
    driver, customer = await create_driver(), await create_user(balance=50_000)
    order = await create_ride(customer)
    await advance_order(order, driver, "picked_up")
    await driver.post(f"/driver/orders/{order['id']}/problem", {"problem": "breakdown", "note": "Ban bocor"})
    return order, customer, driver


async def test_dashboard_counts_orders_and_drivers(operator, reviewed_ride):
    text = (await operator.get("/")).visible_text

    assert "Orders today 1 Active orders 1 Drivers online 1" in text
    assert "Orders under review 1" in text


async def test_order_page_shows_incident(operator, reviewed_ride):
    order, _, _ = reviewed_ride

    assert "Ban bocor" in (await operator.get(f"/orders/details/{order['id']}")).visible_text


async def test_complete_review_pays_driver(operator, reviewed_ride):
    order, customer, driver = reviewed_ride

    await operator.run_action("orders", "complete-review", order["id"])

    assert (await customer.get_balance(), await driver.get_balance()) == (30_000, 16_000)


async def test_cancel_review_reimburses_driver(operator, reviewed_ride):
    order, customer, driver = reviewed_ride

    await operator.run_action("orders", "cancel-review", order["id"], reason="Motor mogok", reimbursement="Rp 7.500")

    assert (await customer.get_balance(), await driver.get_balance()) == (50_000, 7_500)


async def test_cancel_ends_active_order(operator, payer, create_ride):
    order = await create_ride(payer)

    await operator.run_action("orders", "cancel", order["id"], reason="Permintaan pelanggan")

    assert await get_status(payer, order) == "cancelled"
