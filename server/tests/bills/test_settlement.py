import asyncio
from uuid import UUID

import pytest

from dev.providers.webhooks import post_webhook
from serba.bills.errors import BillPaymentNotPendingError
from serba.bills.models import BillPayment
from serba.bills.settlement import resolve_payment
from serba.providers.biller import PaymentResult

WEBHOOK_PATH = "/webhooks/biller/payments"
FAILING_NUMBER = "14235569999"
PENDING_NUMBER = "14235568888"


@pytest.fixture
def send_callback(client):
    def send_callback(creation_response, status, **fields):
        result = PaymentResult(reference=creation_response.json()["reference"], status=status, **fields)
        return post_webhook(client, WEBHOOK_PATH, result)

    return send_callback


async def list_bill_transactions(user):
    return [
        (row["type"], row["status"], row["amount"]) for row in await user.list_transactions() if row["source"] == "bill"
    ]


async def test_failure_refunds_the_amount_and_the_fee(
    bill_payer, buy_electricity_token, get_bill_payment, run_bill_checks
):
    response = await buy_electricity_token(FAILING_NUMBER)

    await run_bill_checks()

    assert (await get_bill_payment(response))["status"] == "refunded"
    assert await bill_payer.get_balance() == 500_000
    assert await list_bill_transactions(bill_payer) == [("refund", "success", 102_500), ("payment", "success", 102_500)]


async def test_unknown_prepaid_number_is_refunded_with_the_reason(buy_electricity_token, get_bill_payment):
    payment = await get_bill_payment(await buy_electricity_token("14235560000"))

    assert (payment["status"], payment["failureReason"]) == ("refunded", "unknown_number")


async def test_failure_by_status_check_and_callback_refunds_once(
    bill_payer, buy_electricity_token, run_bill_checks, send_callback
):
    response = await buy_electricity_token(FAILING_NUMBER)

    _, _, *callbacks = await asyncio.gather(
        run_bill_checks(), run_bill_checks(), *(send_callback(response, "failed") for _ in range(4))
    )

    assert [callback.status_code for callback in callbacks] == [204] * 4
    assert await bill_payer.get_balance() == 500_000
    assert len(await bill_payer.list_transactions(type="refund")) == 1


async def test_pending_payment_is_never_refunded_by_time(
    bill_payer, buy_electricity_token, get_bill_payment, run_bill_checks
):
    response = await buy_electricity_token(PENDING_NUMBER)

    await run_bill_checks(after_seconds=7 * 24 * 3600)

    assert (await get_bill_payment(response))["status"] == "pending"
    assert await bill_payer.get_balance() == 397_500


@pytest.mark.parametrize(
    ("status", "expected_title"), [("success", "Pembayaran berhasil"), ("failed", "Dana dikembalikan")]
)
async def test_late_result_notifies_the_user(
    bill_payer, buy_electricity_token, send_callback, register_device, list_pushes, clock, status, expected_title
):
    await register_device(bill_payer)
    response = await buy_electricity_token(PENDING_NUMBER)
    clock.advance(hours=1)

    await send_callback(response, status)

    assert [push["title"] for push in await list_pushes(bill_payer)] == [expected_title]


async def test_result_is_published_on_the_socket(bill_payer, buy_electricity_token, send_callback, open_socket):
    response = await buy_electricity_token(PENDING_NUMBER)
    socket = await open_socket(bill_payer)

    await send_callback(response, "success", token="1234")

    assert (await socket.receive_event("bill:update"))["token"] == "1234"


@pytest.mark.parametrize("late_status", ["pending", "not_received", "failed"])
async def test_success_is_never_overwritten(
    bill_payer, buy_electricity_token, get_bill_payment, send_callback, late_status
):
    response = await buy_electricity_token()

    await send_callback(response, late_status)

    assert (await get_bill_payment(response))["status"] == "success"
    assert await bill_payer.get_balance() == 397_500


async def test_success_after_a_refund_is_flagged(buy_electricity_token, send_callback, open_uow):
    response = await buy_electricity_token(PENDING_NUMBER)
    await send_callback(response, "failed")

    await send_callback(response, "success")

    async with open_uow() as uow:
        payment = await uow.session.get_one(BillPayment, UUID(response.json()["id"]))
    assert (payment.status, payment.has_conflicting_result) == ("refunded", True)


async def test_token_that_follows_the_success_is_stored(buy_electricity_token, send_callback, get_bill_payment):
    response = await buy_electricity_token(PENDING_NUMBER)
    await send_callback(response, "success")

    await send_callback(response, "success", token="4821")

    assert (await get_bill_payment(response))["token"] == "4821"


async def test_unsigned_callback_returns_401(buy_electricity_token, client):
    reference = (await buy_electricity_token(PENDING_NUMBER)).json()["reference"]

    assert (await client.post(WEBHOOK_PATH, json={"reference": reference, "status": "failed"})).status_code == 401


@pytest.mark.parametrize(
    ("is_successful", "expected"), [(True, ("success", "4821", 397_500)), (False, ("refunded", None, 500_000))]
)
async def test_operator_resolves_a_stuck_payment(
    bill_payer, buy_electricity_token, get_bill_payment, open_uow, is_successful, expected
):
    response = await buy_electricity_token(PENDING_NUMBER)

    async with open_uow() as uow:
        await resolve_payment(uow, payment_id=UUID(response.json()["id"]), is_successful=is_successful, token="4821")

    payment = await get_bill_payment(response)
    assert (payment["status"], payment["token"], await bill_payer.get_balance()) == expected


async def test_operator_cannot_resolve_a_settled_payment(buy_electricity_token, open_uow):
    payment_id = UUID((await buy_electricity_token()).json()["id"])

    with pytest.raises(BillPaymentNotPendingError):
        async with open_uow() as uow:
            await resolve_payment(uow, payment_id=payment_id, is_successful=False)
