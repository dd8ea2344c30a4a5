import asyncio

import pytest

from serba.ledger.models import AccountType
from serba.ledger.service import Line
from serba.wallet.postings import get_charge_lines, post_lines
from tests.geo.grid_map import DROPOFF


async def get_job_breakdown(driver):
    [job] = (await driver.get("/driver/earnings/jobs")).json()["items"]
    return job["earning"], job["cashKept"], job["walletChange"]


@pytest.fixture
def charge_driver(open_uow):
    async def charge_driver(driver, amount):
        async with open_uow() as uow:
            lines = await get_charge_lines(uow, driver.id, amount)
            await post_lines(uow, "earlier_commission", [*lines, Line(AccountType.REVENUE, amount)])

    return charge_driver


async def test_20000_wallet_ride_adds_16000(driver, start_ride):
    await start_ride("completed")

    assert await get_job_breakdown(driver) == (16_000, 0, 16_000)
    assert await driver.get_balance() == 26_000


async def test_20000_cash_ride_subtracts_4000(driver, start_ride):
    await start_ride("completed", payment_method="cash")

    assert await get_job_breakdown(driver) == (16_000, 20_000, -4_000)
    assert await driver.get_balance() == 6_000


async def test_20000_cash_ride_with_5000_discount_adds_1000(driver, start_ride, create_promo):
    await create_promo(discount_pct=25)

    await start_ride("completed", payment_method="cash", promo_code="HEMAT20")

    assert await get_job_breakdown(driver) == (16_000, 15_000, 1_000)
    assert await driver.get_balance() == 11_000


async def test_50000_cash_food_with_8000_fee_subtracts_1600(driver, food, advance_order):
    await advance_order(await food.create_confirmed_order("cash"), driver, "completed")

    assert await get_job_breakdown(driver) == (6_400, 8_000, -1_600)
    assert await driver.get_balance() == 8_400


async def test_completion_captures_hold(customer, start_ride):
    await start_ride("completed")

    wallet = await customer.get_wallet()
    [payment] = await customer.list_transactions(type="payment")
    assert (wallet["balance"], wallet["heldAmount"], payment["status"]) == (80_000, 0, "success")


async def test_platform_funds_discount(driver, start_ride, create_promo, get_account_balance):
    await create_promo()

    await start_ride("completed", promo_code="HEMAT20")

    assert (await driver.get_balance(), await get_account_balance("promotions")) == (26_000, -4_000)


async def test_fully_discounted_wallet_ride_pays_driver(customer, driver, start_ride, create_promo):
    await create_promo(discount_pct=100, max_discount=20_000)

    await start_ride("completed", promo_code="HEMAT20")

    assert (await customer.get_balance(), await driver.get_balance()) == (100_000, 26_000)


async def test_cash_ride_without_wallet_change_completes(driver, start_ride, create_promo):
    await create_promo()

    await start_ride("completed", payment_method="cash", promo_code="HEMAT20")

    assert await get_job_breakdown(driver) == (16_000, 16_000, 0)


async def test_commission_rate_is_fixed_when_order_is_placed(driver, start_ride, advance_order, settings, monkeypatch):
    order = await start_ride("accepted")
    monkeypatch.setattr(settings, "commission_pct", 50)

    await advance_order(order, driver, "completed")

    assert await driver.get_balance() == 26_000


async def test_uncovered_commission_becomes_debt(driver, start_ride, charge_driver):
    await charge_driver(driver, 9_000)

    await start_ride("completed", payment_method="cash")

    wallet = await driver.get_wallet()
    assert (wallet["balance"], wallet["commissionDebt"]) == (0, 3_000)


async def test_next_earning_repays_debt(driver, start_ride, charge_driver):
    await charge_driver(driver, 13_000)

    await start_ride("completed")

    wallet = await driver.get_wallet()
    assert (wallet["balance"], wallet["commissionDebt"]) == (13_000, 0)


@pytest.mark.parametrize(
    ("debt", "expected_level"), [(29_999, "owing"), (30_000, "warning"), (49_999, "warning"), (50_000, "restricted")]
)
async def test_debt_level_follows_debt_amount(create_driver, charge_driver, debt, expected_level):
    driver = await create_driver()

    await charge_driver(driver, debt)

    assert (await driver.get("/driver")).json()["debtLevel"] == expected_level


@pytest.mark.parametrize(
    ("debt", "payment_method", "is_offered"),
    [(49_999, "cash", True), (50_000, "cash", False), (50_000, "wallet", True)],
)
async def test_debt_of_50000_limits_offers_to_wallet_orders(
    customer, create_driver, charge_driver, create_ride, debt, payment_method, is_offered
):
    driver = await create_driver()
    await charge_driver(driver, debt)

    await create_ride(customer, payment_method=payment_method)

    assert bool(await driver.get_offer()) is is_offered


async def test_two_drivers_who_serve_each_other_settle_concurrently(create_driver, create_parcel, advance_order):
    first, second = await create_driver(balance=20_000), await create_driver(balance=20_000)
    first_job = await advance_order(await create_parcel(second), first, "picked_up")
    second_job = await advance_order(await create_parcel(first), second, "picked_up")
    await asyncio.gather(first.send_location(DROPOFF), second.send_location(DROPOFF))

    await asyncio.gather(first.set_status(first_job, "delivered"), second.set_status(second_job, "delivered"))

    assert (await first.get_balance(), await second.get_balance()) == (16_000, 16_000)
