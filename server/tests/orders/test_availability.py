import asyncio

import pytest

from serba.orders.availability import reinstate_driver, suspend_driver
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import create_location


def go_offline(driver):
    return driver.put("/driver/availability", {"online": False})


@pytest.fixture
def suspend_test_driver(open_uow, driver):
    async def suspend_test_driver():
        async with open_uow() as uow:
            await suspend_driver(uow, driver.id, reason="Laporan pelanggan")

    return suspend_test_driver


@pytest.mark.parametrize("approval", ["pending", "rejected"])
async def test_unapproved_driver_cannot_go_online(create_driver, approval):
    driver = await create_driver(approval=approval)

    assert get_refusal(await driver.go_online()) == (403, "driver_not_approved")


async def test_unregistered_vehicle_cannot_go_online(driver):
    assert get_refusal(await driver.go_online(vehicle="car")) == (403, "driver_not_approved")


async def test_going_online_needs_location(driver):
    response = await driver.put("/driver/availability", {"online": True, "vehicle": "motorcycle", "services": ["ride"]})

    assert get_refusal(response) == (409, "location_required")


async def test_car_needs_ride_service(create_driver):
    driver = await create_driver(vehicle="car", is_online=False)

    assert get_refusal(await driver.go_online(vehicle="car", services=["food"])) == (409, "no_service_selected")


async def test_offline_driver_gets_no_offer(customer, driver, create_ride):
    await go_offline(driver)

    await create_ride(customer)

    assert await driver.get_offer() is None


async def test_offline_driver_cannot_send_location(driver):
    await go_offline(driver)

    assert get_refusal(await driver.send_location()) == (409, "driver_offline")


async def test_going_offline_passes_offer_to_next_driver(customer, driver, create_driver, create_ride):
    next_driver = await create_driver(location=create_location(2000))
    await create_ride(customer)

    await go_offline(driver)

    assert await next_driver.get_offer()


async def test_going_offline_during_job_is_refused(driver, start_ride):
    await start_ride("accepted")

    assert get_refusal(await go_offline(driver)) == (409, "driver_has_active_job")


async def test_concurrent_accept_and_going_offline_have_one_winner(customer, driver, create_ride):
    await create_ride(customer)
    offer = await driver.get_offer()

    responses = await asyncio.gather(driver.answer_offer("accept", offer), go_offline(driver))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_driver_state_carries_active_job(driver, start_ride):
    order = await start_ride("picked_up")

    job = (await driver.get("/driver")).json()["activeJob"]

    assert (job["id"], job["job"]["nextStatus"]) == (order["id"], "delivered")


async def test_suspended_driver_cannot_go_online(driver, suspend_test_driver):
    await suspend_test_driver()

    assert get_refusal(await driver.go_online()) == (403, "driver_suspended")


async def test_driver_suspended_during_job_finishes_it_and_gets_no_more_offers(
    customer, driver, start_ride, suspend_test_driver, advance_order, create_ride
):
    order = await start_ride("picked_up")
    await suspend_test_driver()
    await advance_order(order, driver, "completed")

    await create_ride(customer)

    assert await driver.get_offer() is None


async def test_reinstated_driver_can_go_online(driver, suspend_test_driver, open_uow):
    await suspend_test_driver()

    async with open_uow() as uow:
        await reinstate_driver(uow, driver.id)

    assert (await driver.go_online()).json()["online"] is True
