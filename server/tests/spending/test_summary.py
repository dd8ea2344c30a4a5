import pytest

from dev.logins import TEST_PIN
from tests.fixtures.payments import QRIS_SAMPLES
from tests.fixtures.responses import get_body
from tests.fixtures.support import create_ticket


async def get_summary(user, **params):
    return get_body(await user.get("/wallet/spending", **params))


@pytest.fixture
async def complete_ride(create_driver, create_ride, advance_order):
    driver = await create_driver()

    async def complete_ride(customer, **fields):
        await driver.go_online()
        return await advance_order(await create_ride(customer, **fields), driver, "completed")

    return complete_ride


async def test_services_are_summed_largest_first(bill_payer, complete_ride, buy_electricity_token, run_bill_checks):
    await complete_ride(bill_payer)
    await complete_ride(bill_payer, payment_method="cash")
    await buy_electricity_token()
    await run_bill_checks()

    summary = await get_summary(bill_payer)

    assert summary["total"] == 142_500
    assert summary["services"] == [
        {"service": "bill", "amount": 102_500, "paymentCount": 1},
        {"service": "ride", "amount": 40_000, "paymentCount": 2},
    ]


async def test_qr_payment_counts_what_left_the_wallet(payer, register_merchant):
    sample = QRIS_SAMPLES["fixed_fee"]
    await register_merchant(sample["id"])
    get_body(await payer.post("/wallet/qr-payments", {"payload": sample["payload"], "pin": TEST_PIN}))

    [spending] = (await get_summary(payer))["services"]

    assert spending == {"service": "qr_payment", "amount": 500_000 - await payer.get_balance(), "paymentCount": 1}


async def test_discount_counts_as_savings(payer, complete_ride, create_promo):
    await create_promo()
    await complete_ride(payer, promo_code="HEMAT20")

    summary = await get_summary(payer)

    assert (summary["total"], summary["promoSavings"]) == (16_000, 4_000)


async def test_tip_counts_with_its_order(payer, complete_ride):
    order = await complete_ride(payer)

    await payer.post(f"/orders/{order['id']}/tip", {"amount": 3_000})

    assert (await get_summary(payer))["total"] == 23_000


async def test_refund_lowers_the_spending(payer, complete_ride, answer_ticket):
    ticket = await create_ticket(payer, await complete_ride(payer))

    await answer_ticket(ticket, 5_000)

    assert (await get_summary(payer))["total"] == 15_000


async def test_unfinished_orders_and_transfers_are_not_spending(payer, payee, create_ride, send_transfer):
    await create_ride(payer)
    await send_transfer(payer, payee)

    assert (await get_summary(payer))["services"] == []


async def test_month_ends_at_midnight_in_jakarta(payer, complete_ride, clock):
    clock.advance(days=16, hours=14, minutes=30)  # 1 February, 00.30 WIB, is still January in UTC.
    await complete_ride(payer)

    assert [(await get_summary(payer, month=month))["total"] for month in ("2027-01", "2027-02")] == [0, 20_000]


async def test_months_run_from_registration_to_today(payee, clock):
    clock.advance(days=31)

    summaries = [await get_summary(payee, month="2027-01"), await get_summary(payee)]

    assert [(summary["previousMonth"], summary["nextMonth"]) for summary in summaries] == [
        (None, "2027-02"),
        ("2027-01", None),
    ]


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "0000-01", "january"])
async def test_malformed_month_returns_422(payee, month):
    assert (await payee.get("/wallet/spending", month=month)).status_code == 422
