from uuid import uuid4

import pytest


def submit_refund(operator, ticket, amount, **fields):
    return operator.run_action("tickets", "refund", ticket["id"], text="Maaf, ya.", amount=amount, **fields)


async def test_ticket_page_shows_conversation_and_refundable_amount(operator, refundable_ticket):
    page = await submit_refund(operator, refundable_ticket, "5.000")

    for expected_text in ["Tarifnya terlalu mahal", "Maaf, ya.", "Can still be refunded Rp15.000"]:
        assert expected_text in page.visible_text


async def test_form_submitted_twice_refunds_once(operator, customer, refundable_ticket):
    submission_id = str(uuid4())

    for _ in range(2):
        await submit_refund(operator, refundable_ticket, "5000", submission_id=submission_id)

    assert await customer.get_balance() == 85_000


async def test_second_full_refund_is_refused(operator, customer, refundable_ticket):
    await submit_refund(operator, refundable_ticket, "20000")

    page = await submit_refund(operator, refundable_ticket, "20000")

    assert "At most Rp0 can still be refunded" in page.visible_text
    assert await customer.get_balance() == 100_000


async def test_audit_entry_keeps_amount_but_not_reply(operator, refundable_ticket, list_audit_entries):
    await submit_refund(operator, refundable_ticket, "5000")

    assert [entry.details for entry in await list_audit_entries("tickets")] == [{"amount": 5_000}]


@pytest.mark.parametrize(("action_name", "fields"), [("reply", {"text": "Sudah kami cek."}), ("close", {})])
async def test_handled_ticket_leaves_queue(operator, refundable_ticket, action_name, fields):
    assert "Wrong charge" in (await operator.get("/tickets/list")).visible_text

    await operator.run_action("tickets", action_name, refundable_ticket["id"], **fields)

    assert "Wrong charge" not in (await operator.get("/tickets/list")).visible_text
