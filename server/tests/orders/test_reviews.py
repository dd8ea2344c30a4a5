import pytest

from serba.orders.errors import OrderNotUnderReviewError
from serba.orders.reviews import cancel_order_as_operator, resolve_order
from tests.fixtures.orders import get_status
from tests.fixtures.responses import get_refusal


def report_problem(driver, order):
    return driver.post(f"/driver/orders/{order['id']}/problem", {"problem": "breakdown", "note": "Rantai putus"})


@pytest.fixture
async def queued_order(driver, start_ride):
    return (await report_problem(driver, await start_ride("picked_up"))).json()


@pytest.fixture
def resolve_review(open_uow):
    async def resolve_review(order, **decision):
        async with open_uow() as uow:
            await resolve_order(uow, order["id"], **decision)

    return resolve_review


async def test_problem_before_pickup_is_refused(driver, start_ride):
    response = await report_problem(driver, await start_ride("arrived_pickup"))

    assert get_refusal(response) == (409, "problem_report_not_allowed")


async def test_problem_report_frees_both_parties_for_another_ride(customer, driver, queued_order, create_ride):
    next_order = await create_ride(customer)

    assert (await driver.answer_offer("accept")).json()["id"] == next_order["id"]


async def test_driver_cannot_advance_queued_order(driver, queued_order):
    response = await driver.set_status(queued_order, "delivered", overrideReason="Uji")

    assert get_refusal(response) == (409, "invalid_status_transition")


async def test_unpaid_cash_order_waits_for_operator(customer, driver, start_ride, advance_time):
    order = await start_ride("delivered", payment_method="cash")
    await driver.post(f"/driver/orders/{order['id']}/problem", {"problem": "customer_did_not_pay"})

    await advance_time(hours=1)

    assert (await get_status(customer, order), await driver.get_balance()) == ("delivered", 10_000)


async def test_operator_completes_queued_order(customer, driver, queued_order, resolve_review):
    await resolve_review(queued_order, outcome="complete")

    assert (await get_status(customer, queued_order), await driver.get_balance()) == ("completed", 26_000)


async def test_operator_cancels_queued_order_and_reimburses_driver(customer, driver, queued_order, resolve_review):
    await resolve_review(queued_order, outcome="cancel", reimbursement=7_000)

    assert (await customer.get_balance(), await driver.get_balance()) == (100_000, 17_000)


async def test_queued_order_is_resolved_once(queued_order, resolve_review):
    await resolve_review(queued_order, outcome="cancel", reimbursement=7_000)

    with pytest.raises(OrderNotUnderReviewError):
        await resolve_review(queued_order, outcome="cancel", reimbursement=7_000)


async def test_operator_cancels_order_that_customer_cannot(customer, start_ride, open_uow):
    order = await start_ride("arrived_pickup")

    async with open_uow() as uow:
        await cancel_order_as_operator(uow, order["id"], reason="Permintaan pelanggan")

    assert (await get_status(customer, order), await customer.get_balance()) == ("cancelled", 100_000)
