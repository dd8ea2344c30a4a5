import pytest

from serba.drivers.tasks import save_driver_positions
from tests.fixtures.orders import get_order, get_status
from tests.fixtures.redis_keys import flush_redis


@pytest.mark.parametrize(("location_age_seconds", "expected_status"), [(299, "accepted"), (300, "searching")])
async def test_driver_without_location_for_5_minutes_is_replaced(
    customer, driver, start_ride, advance_time, location_age_seconds, expected_status
):
    order = await start_ride("accepted")
    await advance_time(minutes=2)
    await driver.send_location()

    await advance_time(seconds=location_age_seconds)

    assert await get_status(customer, order) == expected_status


async def test_redis_flush_does_not_replace_reporting_driver(customer, driver, start_ride, advance_time, resources):
    order = await start_ride("accepted")
    await advance_time(minutes=4)
    await driver.send_location()
    await save_driver_positions(resources)
    await save_driver_positions(resources)
    await flush_redis(resources)

    await advance_time(minutes=1)

    assert await get_status(customer, order) == "accepted"


async def test_driver_who_never_picks_up_is_replaced_after_4_hours(customer, driver, start_ride, clock, advance_time):
    order = await start_ride("arrived_pickup")
    clock.advance(hours=4)
    await driver.send_location()

    await advance_time(seconds=1)

    assert await get_status(customer, order) == "searching"


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(599, ("delivered", 10_000)), (600, ("completed", 6_000))])
async def test_unconfirmed_cash_order_completes_after_10_minutes(
    customer, driver, start_ride, advance_time, elapsed_seconds, expected
):
    order = await start_ride("delivered", payment_method="cash")

    await advance_time(seconds=elapsed_seconds)

    assert (await get_status(customer, order), await driver.get_balance()) == expected


@pytest.mark.parametrize(("elapsed_minutes", "expected_incidents"), [(239, []), (240, [("job_timeout", None)])])
async def test_order_picked_up_for_4_hours_is_queued(
    customer, start_ride, advance_time, list_incidents, elapsed_minutes, expected_incidents
):
    order = await start_ride("picked_up")

    await advance_time(minutes=elapsed_minutes)

    assert await list_incidents() == expected_incidents
    assert (await get_order(customer, order))["isUnderReview"] is bool(expected_incidents)
