import httpx

from serba.orders.queries import lock_order
from tests.fixtures.locks import start_blocked_call


async def test_customer_receives_each_status_with_increasing_version(customer, start_ride, open_socket):
    socket = await open_socket(customer)

    await start_ride("completed")

    events = [await socket.receive_event("order:status") for _ in range(6)]
    assert [(event["version"], event["status"]) for event in events] == [
        (1, "searching"),
        (2, "accepted"),
        (3, "arrived_pickup"),
        (4, "picked_up"),
        (5, "delivered"),
        (6, "completed"),
    ]


async def test_driver_receives_offer(customer, driver, create_ride, open_socket):
    socket = await open_socket(driver)

    await create_ride(customer)

    assert await socket.receive_event("order:offer") == await driver.get_offer()


async def test_cancellation_withdraws_offer(customer, driver, create_ride, open_socket):
    order = await create_ride(customer)
    socket = await open_socket(driver)

    await customer.post(f"/orders/{order['id']}/cancel")

    event = await socket.receive_event("order:offer_closed")
    assert (event["orderId"], event["status"]) == (order["id"], "withdrawn")


async def test_request_publishes_events_after_its_client_disconnects(
    customer, driver, create_ride, open_socket, open_uow, server_port
):
    order = await create_ride(customer)
    socket = await open_socket(driver)
    url = f"http://127.0.0.1:{server_port}/orders/{order['id']}/cancel"

    async with open_uow() as uow, httpx.AsyncClient(trust_env=False) as client:
        await lock_order(uow, order["id"])
        request = await start_blocked_call(uow, client.post(url, headers={"Authorization": f"Bearer {customer.token}"}))
        request.cancel()

    assert (await socket.receive_event("order:offer_closed"))["orderId"] == order["id"]


async def test_driver_receives_cancellation_of_job(customer, driver, start_ride, open_socket):
    order = await start_ride("accepted")
    socket = await open_socket(driver)

    await customer.post(f"/orders/{order['id']}/cancel")

    event = await socket.receive_event("order:status")
    assert (event["role"], event["status"], event["job"]["isActive"]) == ("driver", "cancelled", False)
