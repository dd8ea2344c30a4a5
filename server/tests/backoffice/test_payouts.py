import asyncio
from io import BytesIO

import openpyxl
import pytest

from serba.ledger.models import AccountType
from serba.ledger.service import Line, calculate_balance, record_posting

PERIOD = {"first_day": "2027-01-15", "last_day": "2027-01-15"}


@pytest.fixture
async def owed_restaurant(create_restaurant, create_partner, create_driver, payer, order_food, advance_order):
    """Is owed 50,000 for one delivered order."""
    restaurant, driver = await create_restaurant(name="=1+1"), await create_driver()
    restaurant.order = await order_food(payer, restaurant)
    await (await create_partner(restaurant)).post(f"/partner/orders/{restaurant.order['id']}/confirm")
    await advance_order(restaurant.order, driver, "delivered")
    return restaurant


@pytest.fixture
def record_payout(operator, owed_restaurant):
    return lambda amount, bank_reference="TRF-1": operator.run_action(
        "restaurants", "record-payout", owed_restaurant.id, amount=amount, bank_reference=bank_reference
    )


@pytest.fixture
def export_statement(operator, owed_restaurant):
    async def export_statement(**period):
        response = await operator.run_action("restaurants", "export-statement", owed_restaurant.id, **PERIOD | period)
        return openpyxl.load_workbook(BytesIO(response.content)).active

    return export_statement


async def test_payout_lowers_owed_amount(record_payout):
    assert "Owed Rp30.000" in (await record_payout("20.000")).visible_text


async def test_payout_above_owed_amount_is_refused(record_payout):
    assert "Only Rp50.000 is owed." in (await record_payout("50001")).visible_text


async def test_repeated_bank_reference_is_refused(record_payout):
    await record_payout("10000", "TRF-1")

    assert "already recorded" in (await record_payout("10000", "trf-1")).visible_text


async def test_simultaneous_payouts_cannot_overdraw(record_payout, owed_restaurant, open_uow):
    await asyncio.gather(record_payout("30000", "TRF-1"), record_payout("30000", "TRF-2"))

    async with open_uow() as uow:
        assert await calculate_balance(uow, AccountType.RESTAURANT, owed_restaurant.id) == 20_000


async def test_merchant_payout_uses_merchant_account(operator, register_merchant, open_uow):
    merchant = await register_merchant("dynamic")
    async with open_uow() as uow:
        lines = [Line(AccountType.MERCHANT, 25_000, merchant.id), Line(AccountType.GATEWAY, -25_000)]
        await record_posting(uow, "test", lines)

    response = await operator.run_action("merchants", "record-payout", merchant.id, amount="20000", bank_reference="A")

    assert "Owed Rp5.000" in response.visible_text


async def test_statement_has_running_balance(export_statement, record_payout, owed_restaurant):
    await record_payout("20000")

    sheet = await export_statement()

    assert list(sheet.iter_rows(min_row=2, min_col=3, values_only=True)) == [
        ("Opening balance", None, None, 0),
        ("Order", owed_restaurant.order["id"][:8].upper(), 50_000, 50_000),
        ("Payout", "TRF-1", -20_000, 30_000),
        ("Closing balance", None, None, 30_000),
    ]


async def test_statement_opens_with_earlier_balance(export_statement):
    sheet = await export_statement(first_day="2027-01-16", last_day="2027-01-31")

    assert (sheet["F2"].value, sheet.max_row) == (50_000, 3)


async def test_formula_in_name_stays_text_in_statement(export_statement):
    cell = (await export_statement())["B2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")
