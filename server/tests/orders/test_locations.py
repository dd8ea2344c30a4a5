from datetime import timedelta

import pytest

from serba.drivers.models import DriverLastPosition
from serba.drivers.positions import list_tracked_drivers
from serba.drivers.tasks import save_driver_positions
from tests.fixtures.orders import NEAR_PICKUP, get_order
from tests.fixtures.redis_keys import flush_redis
from tests.geo.grid_map import create_location

POINT = create_location(500)


@pytest.fixture
def send_location(clock):
    async def send_location(socket, location=POINT, offset_seconds=0):
        recorded_at = (clock.now() + timedelta(seconds=offset_seconds)).isoformat()
        await socket.send_message(
            "driver:location", {"lat": location.lat, "lng": location.lng, "recordedAt": recorded_at}
        )
        return await socket.receive_pending_messages()

    return send_location


@pytest.mark.parametrize("transport", ["http", "socket"])
async def test_customer_receives_same_point(customer, driver, start_ride, open_socket, send_location, transport):
    order = await start_ride("accepted")
    customer_socket = await open_socket(customer)
    point = POINT.model_copy(update={"lat": -6.2, "lng": 106.8})

    await (driver.send_location(point) if transport == "http" else send_location(await open_socket(driver), point))

    location = await customer_socket.receive_event("driver:location")
    assert (location["orderId"], location["lat"], location["lng"]) == (order["id"], -6.2, 106.8)


async def test_arrival_time_falls_as_driver_approaches(customer, driver, start_ride, open_socket):
    await start_ride("accepted")
    socket = await open_socket(customer)

    for east_meters in (2000, 500):
        await driver.send_location(create_location(east_meters))

    first_eta_seconds, second_eta_seconds = [
        (await socket.receive_event("driver:location"))["etaSeconds"] for _ in range(2)
    ]
    assert first_eta_seconds > second_eta_seconds > 0


async def test_out_of_order_position_is_ignored(customer, driver, start_ride, open_socket, send_location):
    await start_ride("accepted")
    customer_socket, driver_socket = await open_socket(customer), await open_socket(driver)
    points = {seconds: create_location(100 * seconds) for seconds in (10, 5, 15)}

    for seconds, point in points.items():
        await send_location(driver_socket, point, seconds)

    longitudes = [(await customer_socket.receive_event("driver:location"))["lng"] for _ in range(2)]
    assert longitudes == [points[10].lng, points[15].lng]


async def test_future_device_time_blocks_reports_for_at_most_30_seconds(customer, driver, start_ride, clock):
    order = await start_ride("accepted")
    await driver.send_location(recorded_at=clock.now() + timedelta(days=1))
    clock.advance(seconds=31)

    await driver.send_location(POINT)

    assert (await get_order(customer, order))["driverLocation"]["lng"] == POINT.lng


async def test_stationary_driver_who_repeats_one_report_gets_offers(customer, driver, create_ride, clock):
    recorded_at = clock.now()
    for _ in range(2):
        await driver.send_location(recorded_at=recorded_at)
        clock.advance(seconds=25)

    await create_ride(customer)

    assert await driver.get_offer()


async def test_socket_locations_run_no_sql(driver, start_ride, open_socket, send_location, sql_statements):
    await start_ride("accepted")
    socket = await open_socket(driver)
    await send_location(socket)
    sql_statements.clear()

    refusals = [await send_location(socket) for _ in range(5)]

    assert (refusals, sql_statements) == ([[]] * 5, [])


async def test_open_socket_starts_relaying_at_acceptance(customer, driver, start_ride, open_socket, send_location):
    driver_socket = await open_socket(driver)
    await send_location(driver_socket, NEAR_PICKUP)
    await start_ride("accepted")
    await driver_socket.receive_event("order:status")
    customer_socket = await open_socket(customer)

    await send_location(driver_socket)

    assert (await customer_socket.receive_event("driver:location"))["lng"] == POINT.lng


async def test_open_socket_stops_relaying_when_job_ends(
    customer, driver, start_ride, create_ride, open_socket, send_location
):
    order = await start_ride("accepted")
    driver_socket = await open_socket(driver)
    await send_location(driver_socket)
    await customer.post(f"/orders/{order['id']}/cancel")
    await driver_socket.receive_event("order:status")
    customer_socket = await open_socket(customer)

    await send_location(driver_socket)

    # The new order's event follows any relayed location on the same channel.
    await create_ride(customer, payment_method="cash")
    assert (await customer_socket.receive_message())["type"] == "order:status"


async def test_socket_location_restores_index_after_redis_flush(
    customer, driver, create_ride, open_socket, send_location, resources
):
    socket = await open_socket(driver)
    await send_location(socket)
    await flush_redis(resources)

    await send_location(socket)

    await create_ride(customer)
    assert await driver.get_offer()


async def test_location_from_non_driver_is_refused(customer, open_socket, send_location):
    assert await send_location(await open_socket(customer)) == [{"type": "error", "data": {"code": "driver_offline"}}]


async def test_swapped_coordinates_are_refused(driver, open_socket, send_location):
    swapped_point = POINT.model_copy(update={"lat": 106.8, "lng": -6.2})

    messages = await send_location(await open_socket(driver), swapped_point)

    assert messages == [{"type": "error", "data": {"code": "invalid_request"}}]


async def test_driver_without_reports_is_saved_and_leaves_index(driver, resources, clock, open_uow):
    clock.advance(minutes=11)

    await save_driver_positions(resources)

    async with open_uow() as uow:
        assert (await uow.session.get_one(DriverLastPosition, driver.id)).last_lng == NEAR_PICKUP.lng
    assert await list_tracked_drivers(resources) == []
