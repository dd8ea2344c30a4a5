"""Every socket message type of the OpenAPI file, from a client that may not send or receive it."""

from tests.contract.operations import SOCKET_MESSAGE_TYPES
from tests.fixtures.orders import NEAR_PICKUP

LOCATION = {"lat": NEAR_PICKUP.lat, "lng": NEAR_PICKUP.lng, "recordedAt": "2027-01-15T03:00:00Z"}
CLIENT_MESSAGE_TYPES = {"ping", "driver:location"}


async def test_any_first_message_without_a_token_closes_with_4401(open_socket):
    close_codes = set()

    for message_type in SOCKET_MESSAGE_TYPES:
        socket = await open_socket()
        await socket.send_message(message_type, LOCATION)
        close_codes.add(await socket.wait_for_close_code())

    assert close_codes == {4401}


async def test_partner_key_closes_with_4401(open_socket, create_restaurant, create_partner):
    partner = await create_partner(await create_restaurant())
    socket = await open_socket()

    await socket.send_message("auth", {"token": partner.token})

    assert await socket.wait_for_close_code() == 4401


async def test_client_cannot_send_a_server_event_or_authenticate_again(open_socket, create_user):
    socket = await open_socket(await create_user())
    other_token = (await create_user()).token
    replies = []

    for message_type in set(SOCKET_MESSAGE_TYPES) - CLIENT_MESSAGE_TYPES:
        await socket.send_message(message_type, {"token": other_token})
        replies.append(await socket.receive_message())

    assert {(reply["type"], reply["data"]["code"]) for reply in replies} == {("error", "invalid_request")}


async def test_customer_cannot_report_a_location(open_socket, create_user):
    socket = await open_socket(await create_user())

    await socket.send_message("driver:location", LOCATION)

    assert await socket.receive_event("error") == {"code": "driver_offline"}


async def test_unrelated_user_receives_no_event_of_other_users(
    open_socket, unrelated_user, bill_payer, create_scenario
):
    unrelated_user_socket, customer_socket = await open_socket(unrelated_user), await open_socket(bill_payer)

    await create_scenario()

    await customer_socket.receive_event("bill:update")
    assert await unrelated_user_socket.receive_pending_messages() == []
