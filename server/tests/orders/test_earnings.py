import pytest


@pytest.fixture
def complete_ride(driver, start_ride):
    async def complete_ride(**ride_fields):
        await driver.send_location()
        return await start_ride("completed", **ride_fields)

    return complete_ride


async def get_earnings(driver):
    return (await driver.get("/driver/earnings")).json()


async def test_wallet_and_cash_ride_earn_32000_and_add_12000(driver, complete_ride):
    await complete_ride()
    await complete_ride(payment_method="cash")

    today = (await get_earnings(driver))["today"]

    assert today == {
        "jobCount": 2,
        "earning": 32_000,
        "tips": 0,
        "total": 32_000,
        "cashKept": 20_000,
        "walletChange": 12_000,
    }
    assert await driver.get_balance() == 22_000


async def test_day_ends_at_jakarta_midnight(driver, complete_ride, clock):
    clock.advance(hours=13, minutes=59)
    await complete_ride()
    clock.advance(minutes=1)
    await complete_ride()

    days = (await get_earnings(driver))["days"]

    assert [(day["date"], day["total"], day["isToday"]) for day in days if day["jobCount"]] == [
        ("2027-01-15", 16_000, False),
        ("2027-01-16", 16_000, True),
    ]


@pytest.mark.parametrize(("elapsed_minutes", "expected_total"), [(62 * 60 - 1, 16_000), (62 * 60, 0)])
async def test_week_starts_on_monday(driver, complete_ride, clock, elapsed_minutes, expected_total):
    await complete_ride()

    clock.advance(minutes=elapsed_minutes)

    assert (await get_earnings(driver))["week"]["total"] == expected_total


async def test_tip_counts_toward_earnings(customer, driver, complete_ride):
    order = await complete_ride()

    await customer.post(f"/orders/{order['id']}/tip", {"amount": 5_000})

    today = (await get_earnings(driver))["today"]
    assert (today["tips"], today["total"]) == (5_000, 21_000)


async def test_jobs_are_paged_newest_first(driver, complete_ride):
    older, newer = await complete_ride(), await complete_ride()

    first_page = (await driver.get("/driver/earnings/jobs", limit=1)).json()
    second_page = (await driver.get("/driver/earnings/jobs", limit=1, cursor=first_page["nextCursor"])).json()

    assert [job["orderId"] for job in first_page["items"] + second_page["items"]] == [newer["id"], older["id"]]
