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


async def test_driver_receives_cancellation_of_job(customer, driver, start_ride, open_socket):
    order = await start_ride("accepted")
    socket = await open_socket(driver)

    await customer.post(f"/orders/{order['id']}/cancel")

    event = await socket.receive_event("order:status")
    assert (event["role"], event["status"], event["job"]["isActive"]) == ("driver", "cancelled", False)
