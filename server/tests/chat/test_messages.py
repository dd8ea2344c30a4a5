import asyncio
from uuid import uuid4

import pytest

from tests.geo.grid_map import create_location


@pytest.fixture
async def order(start_ride):
    return await start_ride("accepted")


@pytest.fixture
def send_message(order):
    return lambda user, text="Saya di lobi", client_id=None: user.post(
        f"/orders/{order['id']}/messages", {"clientId": client_id or str(uuid4()), "text": text}
    )


@pytest.fixture
def get_messages(order):
    async def get_messages(user):
        return (await user.get(f"/orders/{order['id']}/messages")).json()

    return get_messages


async def test_message_reaches_socket_of_other_party(customer, driver, send_message, open_socket):
    socket = await open_socket(driver)

    await send_message(customer, "<b>Halo</b>")

    assert (await socket.receive_event("chat:message"))["text"] == "<b>Halo</b>"


async def test_message_sends_push_to_other_party(customer, driver, send_message, register_device, list_pushes):
    await register_device(customer)

    await send_message(driver, "Sudah dekat")

    assert [push["body"] for push in await list_pushes(customer) if push["channel"] == "chat"] == ["Sudah dekat"]


async def test_history_lists_both_parties_newest_first(customer, driver, send_message, get_messages):
    await send_message(customer, "Halo")
    await send_message(driver, "Siap")

    assert [message["text"] for message in (await get_messages(customer))["items"]] == ["Siap", "Halo"]


async def test_repeated_client_id_stores_one_message(customer, driver, send_message, get_messages):
    client_id = str(uuid4())

    responses = await asyncio.gather(*(send_message(customer, client_id=client_id) for _ in range(3)))

    assert {response.status_code for response in responses} == {201}
    assert len((await get_messages(driver))["items"]) == 1


async def test_unread_count_excludes_own_messages(customer, driver, send_message, get_messages):
    await send_message(customer)

    assert [(await get_messages(user))["unreadCount"] for user in (customer, driver)] == [0, 1]


async def test_marking_read_clears_unread_count(customer, driver, order, send_message, get_messages):
    await send_message(customer)

    await driver.post(f"/orders/{order['id']}/messages/read")

    assert (await get_messages(driver))["unreadCount"] == 0


async def test_other_user_cannot_read(create_user, get_messages):
    assert (await get_messages(await create_user()))["code"] == "not_found"


async def test_other_user_cannot_send(create_user, customer, send_message, get_messages):
    response = await send_message(await create_user())

    assert (response.status_code, (await get_messages(customer))["items"]) == (404, [])


async def test_31st_message_in_a_minute_returns_429(customer, send_message):
    status_codes = [(await send_message(customer)).status_code for _ in range(31)]

    assert status_codes.index(429) == 30


async def test_completed_order_refuses_messages(customer, driver, order, advance_order, send_message):
    await advance_order(order, driver, "completed")

    assert (await send_message(customer)).json()["code"] == "chat_closed"


async def test_next_driver_cannot_read_earlier_messages(
    customer, driver, order, create_driver, send_message, get_messages
):
    await send_message(customer)
    next_driver = await create_driver(location=create_location(east_meters=1500))
    await driver.post(f"/driver/orders/{order['id']}/cancel", {"reason": "Ban bocor"})

    await next_driver.answer_offer("accept")

    assert (await get_messages(next_driver))["items"] == []


@pytest.mark.parametrize("text", ["", "   ", "x" * 501])
async def test_empty_or_long_text_returns_422(customer, send_message, text):
    assert (await send_message(customer, text)).status_code == 422
