import pytest

from serba.bills.settlement import apply_payment_result
from serba.providers.biller import PaymentResult
from serba.providers.payment_gateway import PayoutStatus
from serba.wallet.withdrawals.service import apply_payout_status


@pytest.fixture
async def pending_bill(buy_electricity_token):
    return await buy_electricity_token("14235568888")


@pytest.fixture
async def withdrawal_id(payer, request_withdrawal):
    await request_withdrawal(payer)
    return (await payer.list_transactions())[0]["refId"]


async def test_bill_is_stuck_after_10_minutes(operator, pending_bill, clock):
    assert "Stuck bill payments 0" in (await operator.get("/")).visible_text

    clock.advance(minutes=10)

    assert "Stuck bill payments 1" in (await operator.get("/")).visible_text


async def test_refund_restores_wallet(operator, pending_bill, bill_payer):
    await operator.run_action("bills", "refund", pending_bill.json()["id"])

    assert await bill_payer.get_balance() == 500_000


async def test_mark_paid_delivers_token(operator, pending_bill, get_bill_payment):
    await operator.run_action("bills", "mark-paid", pending_bill.json()["id"], token="12345678901234567890")

    payment = await get_bill_payment(pending_bill)
    assert (payment["status"], payment["token"]) == ("success", "12345678901234567890")


async def test_close_conflict_empties_queue(operator, pending_bill, open_uow):
    payment = pending_bill.json()
    await operator.run_action("bills", "refund", payment["id"])
    async with open_uow() as uow:
        await apply_payment_result(uow, PaymentResult(reference=payment["reference"], status="success"))

    response = await operator.run_action("bills", "close-conflict", payment["id"], resolution="Credit note")

    assert response.status_code == 200
    assert "Biller conflicts 0" in (await operator.get("/")).visible_text


@pytest.mark.parametrize(("action_name", "expected_balance"), [("mark-sent", 400_000), ("return", 500_000)])
async def test_withdrawal_action_resolves_hold(operator, payer, withdrawal_id, action_name, expected_balance):
    await operator.run_action("withdrawals", action_name, withdrawal_id)

    wallet = await payer.get_wallet()
    assert (wallet["balance"], wallet["heldAmount"]) == (expected_balance, 0)


async def test_close_withdrawal_conflict_empties_queue(operator, withdrawal_id, open_uow):
    await operator.run_action("withdrawals", "mark-sent", withdrawal_id)
    async with open_uow() as uow:
        await apply_payout_status(uow, PayoutStatus(reference=withdrawal_id, status="failed"))
    assert "Withdrawal conflicts 1" in (await operator.get("/")).visible_text

    await operator.run_action("withdrawals", "close-conflict", withdrawal_id, resolution="Sent again")

    assert "Withdrawal conflicts 0" in (await operator.get("/")).visible_text


async def test_bill_is_found_by_reference_as_printed_on_receipt(operator, pending_bill):
    reference = pending_bill.json()["reference"]

    page = await operator.get(f"/bills/list?search={reference[:4]}-{reference[4:8]}-{reference[8:]}")

    assert "PLN Prabayar" in page.visible_text


async def test_withdrawal_is_found_by_reference_as_printed_on_receipt(operator, withdrawal_id):
    page = await operator.get(f"/withdrawals/list?search={withdrawal_id[:4]}-{withdrawal_id[4:13]}")

    assert "BCA" in page.visible_text
