import asyncio

import pytest

from tests.fixtures.orders import get_order, get_status, quote_ride
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import PICKUP, create_location


def cancel_order(user, order, reason=None):
    return user.post(f"/orders/{order['id']}/cancel", {"reason": reason})


def cancel_job(driver, order):
    return driver.post(f"/driver/orders/{order['id']}/cancel", {"reason": "Ban bocor"})


def report_no_show(driver, order):
    return driver.post(f"/driver/orders/{order['id']}/no-show")


async def test_cancellation_after_acceptance_releases_hold(customer, start_ride):
    order = await start_ride("accepted")

    cancelled = (await cancel_order(customer, order, "Salah alamat")).json()

    assert (cancelled["status"], cancelled["cancelReason"]) == ("cancelled", "Salah alamat")
    assert await customer.get_balance() == 100_000


async def test_concurrent_cancellations_release_hold_once(customer, create_ride):
    order = await create_ride(customer)

    responses = await asyncio.gather(*(cancel_order(customer, order) for _ in range(4)))

    assert {response.status_code for response in responses} == {200}
    assert await customer.get_balance() == 100_000


async def test_cancellation_returns_promo_use(customer, create_promo, create_ride):
    await create_promo()

    await cancel_order(customer, await create_ride(customer, promo_code="HEMAT20"))

    assert (await quote_ride(customer, promo_code="HEMAT20"))["discount"] == 4_000


@pytest.mark.parametrize("status", ["arrived_pickup", "picked_up", "completed"])
async def test_customer_cannot_cancel_from_arrival_on(customer, start_ride, status):
    order = await start_ride(status)

    assert get_refusal(await cancel_order(customer, order)) == (409, "order_not_cancellable")


async def test_customer_can_cancel_after_overridden_arrival(customer, driver, start_ride):
    order = await start_ride("accepted")
    await driver.set_status(order, "arrived_pickup", overrideReason="GPS tidak akurat")

    assert (await cancel_order(customer, order)).json()["status"] == "cancelled"


async def test_accept_after_cancellation_is_refused(customer, driver, create_ride):
    order = await create_ride(customer)
    offer = await driver.get_offer()
    await cancel_order(customer, order)

    assert get_refusal(await driver.answer_offer("accept", offer)) == (409, "offer_closed")


async def test_concurrent_cancel_and_accept_end_cancelled_with_driver_free(customer, driver, create_ride):
    order = await create_ride(customer)
    offer = await driver.get_offer()

    await asyncio.gather(driver.answer_offer("accept", offer), cancel_order(customer, order))

    assert (await get_status(customer, order), await customer.get_balance()) == ("cancelled", 100_000)
    next_order = await create_ride(customer)
    assert (await driver.get_offer())["orderId"] == next_order["id"]


async def test_concurrent_cancel_and_arrival_have_one_winner(customer, driver, start_ride):
    order = await start_ride("accepted")
    await driver.send_location(PICKUP)

    responses = await asyncio.gather(driver.set_status(order, "arrived_pickup"), cancel_order(customer, order))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_driver_cancellation_offers_order_to_another_driver(driver, start_ride, create_driver):
    order = await start_ride("arrived_pickup")
    next_driver = await create_driver(location=create_location(2000))

    await cancel_job(driver, order)

    assert await driver.get_offer() is None
    assert (await next_driver.get_offer())["orderId"] == order["id"]


async def test_driver_cancellation_restarts_search_and_keeps_hold(customer, driver, start_ride, clock):
    order = await start_ride("accepted")
    clock.advance(minutes=4)

    await cancel_job(driver, order)

    order = await get_order(customer, order)
    assert (order["status"], order["driver"], order["searchRemainingSeconds"]) == ("searching", None, 180)
    assert await customer.get_balance() == 80_000


async def test_driver_who_cancelled_no_longer_sees_order(driver, start_ride):
    order = await start_ride("accepted")

    await cancel_job(driver, order)

    assert (await driver.get(f"/orders/{order['id']}")).status_code == 404


async def test_driver_cannot_cancel_after_pickup(driver, start_ride):
    assert get_refusal(await cancel_job(driver, await start_ride("picked_up"))) == (409, "order_not_cancellable")


async def test_no_show_before_10_minutes_is_refused(driver, start_ride, clock):
    order = await start_ride("arrived_pickup")
    clock.advance(seconds=599)

    assert get_refusal(await report_no_show(driver, order)) == (409, "no_show_not_allowed")


async def test_no_show_after_10_minutes_cancels_and_releases_hold(customer, driver, start_ride, clock):
    order = await start_ride("arrived_pickup")
    clock.advance(minutes=10)

    cancelled = (await report_no_show(driver, order)).json()

    assert (cancelled["status"], cancelled["cancelCause"]) == ("cancelled", "no_show")
    assert await customer.get_balance() == 100_000


async def test_food_order_has_no_no_show(driver, food, advance_order, clock):
    order = await advance_order(await food.create_confirmed_order(), driver, "arrived_pickup")
    clock.advance(minutes=10)

    assert get_refusal(await report_no_show(driver, order)) == (409, "no_show_not_allowed")
