import asyncio

import pytest

from tests.fixtures.orders import get_order, get_status
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import DROPOFF, create_location


async def test_wallet_ride_completes_at_dropoff_with_full_timeline(customer, start_ride):
    order = await get_order(customer, await start_ride("delivered"))

    assert [entry["status"] for entry in order["timeline"]] == [
        "searching",
        "accepted",
        "arrived_pickup",
        "picked_up",
        "delivered",
        "completed",
    ]
    assert order["fareFinal"] == 20_000


async def test_cash_ride_waits_for_cash_confirmation(start_ride):
    order = await start_ride("delivered", payment_method="cash")

    assert (order["status"], order["job"]["cashToCollect"]) == ("delivered", 20_000)


async def test_customer_sees_driver_and_plate(customer, start_ride):
    driver = (await get_order(customer, await start_ride("accepted")))["driver"]

    assert (driver["name"], driver["plate"], driver["vehicleModel"]) == ("Budi Santoso", "B 3821 KQZ", "Honda Vario")


@pytest.mark.parametrize("status", ["searching", "picked_up", "delivered", "completed", "cancelled", "no_driver"])
async def test_illegal_status_change_changes_nothing(customer, driver, start_ride, status):
    order = await start_ride("accepted")

    response = await driver.set_status(order, status, overrideReason="Uji")

    assert get_refusal(response) == (409, "invalid_status_transition")
    assert (await get_order(customer, order))["version"] == order["version"]


async def test_concurrent_dropoff_taps_settle_once(driver, start_ride):
    order = await start_ride("picked_up")
    await driver.send_location(DROPOFF)

    responses = await asyncio.gather(*(driver.set_status(order, "delivered") for _ in range(4)))

    assert {response.json()["status"] for response in responses} == {"completed"}
    assert await driver.get_balance() == 26_000


@pytest.mark.parametrize(("distance_meters", "expected_code"), [(495, None), (505, "too_far_from_stop")])
async def test_arrival_needs_driver_within_500_meters(driver, start_ride, distance_meters, expected_code):
    order = await start_ride("accepted")
    await driver.send_location(create_location(distance_meters))

    assert (await driver.set_status(order, "arrived_pickup")).json().get("code") == expected_code


async def test_distant_delivery_with_blank_reason_is_refused(driver, start_ride):
    order = await start_ride("picked_up")

    assert get_refusal(await driver.set_status(order, "delivered", overrideReason=" ")) == (409, "too_far_from_stop")


async def test_distant_delivery_records_reason_for_operators(customer, driver, start_ride, list_incidents):
    order = await start_ride("picked_up")

    await driver.set_status(order, "delivered", overrideReason="Minta turun di sini")

    assert await get_status(customer, order) == "completed"
    assert await list_incidents() == [("delivery_override", "Minta turun di sini")]


@pytest.mark.parametrize(("status", "expected"), [("accepted", ("pickup", 1)), ("picked_up", ("dropoff", 4))], ids=str)
async def test_driver_gets_route_to_next_stop_with_steps(driver, start_ride, status, expected):
    order = await start_ride(status)

    route = (await driver.get(f"/orders/{order['id']}/route")).json()

    assert (route["stop"], round(route["distanceMeters"] / 1000, 1)) == expected
    assert route["steps"][-1]["maneuverType"] == "arrive"


async def test_customer_is_notified_of_driver_arrival_and_completion(
    customer, start_ride, register_device, list_pushes
):
    await register_device(customer)

    await start_ride("completed")

    titles = {push["title"] for push in await list_pushes(customer)}
    assert titles == {"Pengemudi ditemukan", "Budi Santoso sudah sampai", "Pesanan selesai"}


async def test_driver_is_notified_of_offer(customer, driver, create_ride, register_device, list_pushes):
    await register_device(driver)

    await create_ride(customer)

    assert [push["title"] for push in await list_pushes(driver)] == ["Pesanan baru, Rp20.000"]
