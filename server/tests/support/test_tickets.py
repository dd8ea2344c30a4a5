import pytest

from serba.support.erasure import erase_support_data
from tests.fixtures.support import create_ticket, report_problem


@pytest.fixture
async def ride(customer, create_ride):
    return await create_ride(customer)


@pytest.fixture
async def ticket(customer, ride):
    return await create_ticket(customer, ride)


async def get_ticket(user, ticket):
    return (await user.get(f"/support/tickets/{ticket['id']}")).json()


async def test_subject_lists_reasons_that_fit_order(customer, ride):
    subject = (await customer.get(f"/support/subjects/{ride['id']}")).json()

    assert subject["reasons"] == ["wrong_charge", "driver_conduct", "lost_item", "other"]


async def test_transaction_can_be_reported(customer, ride):
    [payment] = await customer.list_transactions(type="payment")

    ticket = await create_ticket(customer, payment)

    assert (ticket["status"], ticket["refId"], ticket["amount"]) == ("open", ride["id"], 20_000)


async def test_account_can_be_reported(customer):
    ticket = await create_ticket(customer, {"id": str(customer.id)})

    assert (ticket["status"], ticket["source"]) == ("open", None)


async def test_user_sees_operator_reply(customer, ticket, answer_ticket):
    await answer_ticket(ticket)

    ticket = await get_ticket(customer, ticket)

    assert (ticket["status"], ticket["hasUnreadReply"]) == ("answered", True)
    assert [(message["isFromOperator"], message["text"]) for message in ticket["messages"]] == [
        (False, "Tarifnya terlalu mahal"),
        (True, "Maaf, ya."),
    ]


async def test_reply_sends_push_that_opens_ticket(customer, ticket, answer_ticket, register_device, list_pushes):
    await register_device(customer)

    await answer_ticket(ticket)

    [push] = await list_pushes(customer)
    assert push["data"] == {"screen": "HelpTicket", "params": {"ticketId": ticket["id"]}}


async def test_reading_clears_unread_flag(customer, ticket, answer_ticket):
    await answer_ticket(ticket)

    await customer.post(f"/support/tickets/{ticket['id']}/read")

    assert (await get_ticket(customer, ticket))["hasUnreadReply"] is False


async def test_user_message_reopens_answered_ticket(customer, ticket, answer_ticket):
    await answer_ticket(ticket)

    response = await customer.post(f"/support/tickets/{ticket['id']}/messages", {"text": "Belum beres"})

    assert response.json()["status"] == "open"


async def test_second_report_continues_ticket(customer, ride, ticket):
    second_ticket = await create_ticket(customer, ride)

    assert (second_ticket["id"], len(second_ticket["messages"])) == (ticket["id"], 2)


async def test_31st_message_in_an_hour_returns_429(customer, ride):
    status_codes = [(await report_problem(customer, ride)).status_code for _ in range(31)]

    assert status_codes.index(429) == 30


async def test_repeated_request_adds_one_message(customer, ride):
    await report_problem(customer, ride, "key")

    ticket = (await report_problem(customer, ride, "key")).json()

    assert len((await get_ticket(customer, ticket))["messages"]) == 1


@pytest.mark.parametrize("text", ["", "   ", "x" * 1001])
async def test_empty_or_overlong_text_returns_422(customer, ride, text):
    assert (await report_problem(customer, ride, text=text)).status_code == 422


async def test_other_users_order_and_ticket_return_404(create_user, ride, ticket):
    other_user = await create_user()
    path = f"/support/tickets/{ticket['id']}"

    responses = [
        await report_problem(other_user, ride),
        await other_user.get(path),
        await other_user.post(f"{path}/messages", {"text": "Halo"}),
        await other_user.post(f"{path}/read"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


async def test_erasure_removes_tickets(customer, ticket, open_uow):
    async with open_uow() as uow:
        await erase_support_data(uow, customer.id)

    assert (await customer.get("/support/tickets")).json()["items"] == []
