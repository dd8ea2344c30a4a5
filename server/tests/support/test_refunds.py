import asyncio
from uuid import UUID

import pytest

from serba.ledger.models import AccountType
from serba.ledger.service import calculate_balance
from serba.orders.reviews import resolve_order
from serba.support.errors import RefundExceedsPaymentError
from tests.fixtures.support import create_ticket


async def report_payment(user):
    [payment] = await user.list_transactions(type="payment")
    return await create_ticket(user, payment)


async def test_partial_refund_is_paid_by_platform(customer, driver, refundable_ticket, answer_ticket, open_uow):
    await answer_ticket(refundable_ticket, 5_000)

    assert (await customer.get_balance(), await driver.get_balance()) == (85_000, 16_000)
    async with open_uow() as uow:
        assert await calculate_balance(uow, AccountType.COMPENSATION) == -5_000


async def test_refunds_cannot_exceed_payment_in_total(refundable_ticket, answer_ticket):
    await answer_ticket(refundable_ticket, 15_000)

    with pytest.raises(RefundExceedsPaymentError, match="refundable_amount=5000"):
        await answer_ticket(refundable_ticket, 5_001)


async def test_simultaneous_full_refunds_on_two_tickets_pay_once(customer, refundable_ticket, answer_ticket):
    tickets = [refundable_ticket, await report_payment(customer)]

    await asyncio.gather(*(answer_ticket(ticket, 20_000) for ticket in tickets), return_exceptions=True)

    assert await customer.get_balance() == 100_000


async def test_driver_ticket_is_not_refundable(driver, refundable_ticket, answer_ticket):
    driver_ticket = await create_ticket(driver, {"id": refundable_ticket["refId"]})

    with pytest.raises(RefundExceedsPaymentError):
        await answer_ticket(driver_ticket, 1)


async def test_active_order_is_not_refundable(customer, create_ride, answer_ticket):
    ticket = await create_ticket(customer, await create_ride(customer))

    with pytest.raises(RefundExceedsPaymentError):
        await answer_ticket(ticket, 1)


async def test_cash_order_is_refunded_to_wallet(customer, driver, create_ride, advance_order, answer_ticket):
    ride = await advance_order(await create_ride(customer, payment_method="cash"), driver, "completed")

    await answer_ticket(await create_ticket(customer, ride), 20_000)

    assert await customer.get_balance() == 120_000


async def test_unpaid_cash_order_is_not_refundable(
    customer, driver, create_ride, advance_order, answer_ticket, open_uow
):
    ride = await advance_order(await create_ride(customer, payment_method="cash"), driver, "delivered")
    await driver.post(f"/driver/orders/{ride['id']}/problem", {"problem": "customer_did_not_pay"})
    async with open_uow() as uow:
        await resolve_order(uow, UUID(ride["id"]), outcome="complete")
    ticket = await create_ticket(customer, ride)

    with pytest.raises(RefundExceedsPaymentError):
        await answer_ticket(ticket, 1)


async def test_successful_bill_is_refunded_with_admin_fee(
    bill_payer, buy_electricity_token, run_bill_checks, answer_ticket
):
    await buy_electricity_token()
    await run_bill_checks()

    await answer_ticket(await report_payment(bill_payer), 102_500)

    assert await bill_payer.get_balance() == 500_000


@pytest.mark.parametrize("customer_number", ["14235568888", "14235569999"])
async def test_pending_or_failed_bill_is_not_refundable(
    bill_payer, buy_electricity_token, run_bill_checks, answer_ticket, customer_number
):
    await buy_electricity_token(customer_number)
    await run_bill_checks(after_seconds=60)
    ticket = await report_payment(bill_payer)

    with pytest.raises(RefundExceedsPaymentError):
        await answer_ticket(ticket, 1)
