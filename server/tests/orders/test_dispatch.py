import asyncio

import pytest

from serba.orders.tasks import check_due_orders
from tests.fixtures.orders import get_order, get_status, quote_ride
from tests.fixtures.redis_keys import flush_redis
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import PICKUP, create_location


@pytest.fixture
async def farther_driver(create_driver):
    return await create_driver(location=create_location(2000))


async def test_only_nearest_driver_gets_offer_without_periodic_task(customer, farther_driver, driver, create_ride):
    order = await create_ride(customer)

    offer = await driver.get_offer()
    assert (offer["orderId"], offer["fare"], offer["earning"]) == (order["id"], 20_000, 16_000)
    assert offer["expiresInSeconds"] == 15
    assert await farther_driver.get_offer() is None


async def test_offer_shows_road_distance_to_pickup(customer, create_driver, create_ride):
    driver = await create_driver(location=create_location(1000, 1000))

    await create_ride(customer)

    assert (await driver.get_offer())["pickupDistanceKm"] == 2


@pytest.mark.parametrize(("distance_meters", "is_offered"), [(4950, True), (5050, False)])
async def test_search_radius_is_5_km(customer, create_driver, create_ride, distance_meters, is_offered):
    driver = await create_driver(location=create_location(distance_meters))

    await create_ride(customer)

    assert bool(await driver.get_offer()) is is_offered


@pytest.mark.parametrize(("age_seconds", "is_offered"), [(29, True), (31, False)])
async def test_location_must_be_at_most_30_seconds_old(customer, driver, create_ride, clock, age_seconds, is_offered):
    clock.advance(seconds=age_seconds)

    await create_ride(customer)

    assert bool(await driver.get_offer()) is is_offered


async def test_car_driver_gets_no_motorcycle_order(customer, create_driver, create_ride):
    driver = await create_driver(vehicle="car")

    await create_ride(customer)

    assert await driver.get_offer() is None


async def test_driver_gets_only_selected_services(customer, driver, create_parcel):
    await driver.go_online(services=["ride", "food"])

    await create_parcel(customer)

    assert await driver.get_offer() is None


async def test_driver_is_not_offered_own_order(driver, create_ride):
    await create_ride(driver, payment_method="cash")

    assert await driver.get_offer() is None


async def test_driver_with_job_gets_no_offer(customer, driver, start_ride, create_parcel):
    await start_ride("accepted")

    await create_parcel(customer)

    assert await driver.get_offer() is None


async def test_concurrent_orders_go_to_different_drivers(create_user, driver, farther_driver, create_ride):
    customers = [await create_user(balance=20_000) for _ in range(2)]

    orders = await asyncio.gather(*(create_ride(customer) for customer in customers))

    offered_ids = {(await candidate.get_offer())["orderId"] for candidate in (driver, farther_driver)}
    assert offered_ids == {order["id"] for order in orders}


async def test_search_passes_many_ineligible_nearer_drivers(customer, create_driver, farther_driver, create_ride):
    for _ in range(17):
        await (await create_driver(is_online=False)).go_online(PICKUP, services=["food"])

    await create_ride(customer)

    assert await farther_driver.get_offer()


async def test_nearest_driver_without_road_to_pickup_is_skipped(customer, create_driver, create_ride):
    await create_driver(location=create_location(6600))
    reachable_driver = await create_driver(location=create_location(4000))

    await create_ride(customer, pickup=create_location(6000))

    assert await reachable_driver.get_offer()


async def test_decline_sends_next_offer_at_once(customer, driver, farther_driver, create_ride):
    await create_ride(customer)

    await driver.answer_offer("decline")

    assert await farther_driver.get_offer()


async def test_driver_is_offered_an_order_once(customer, driver, create_ride, advance_time):
    await create_ride(customer)
    await driver.answer_offer("decline")

    await advance_time(seconds=3)

    assert await driver.get_offer() is None


async def test_search_without_candidate_is_retried_after_2_seconds(customer, create_driver, create_ride, advance_time):
    await create_ride(customer)
    driver = await create_driver()

    await advance_time(seconds=2)

    assert await driver.get_offer()


async def test_expired_offer_is_refused_before_periodic_task_runs(customer, driver, create_ride, clock):
    await create_ride(customer)
    offer = await driver.get_offer()
    clock.advance(seconds=15)

    assert get_refusal(await driver.answer_offer("accept", offer)) == (409, "offer_closed")


async def test_second_driver_wins_when_both_accept_after_first_offer_expired(
    customer, driver, farther_driver, create_ride, advance_time
):
    order = await create_ride(customer)
    expired_offer = await driver.get_offer()
    await advance_time(seconds=15)
    open_offer = await farther_driver.get_offer()

    responses = await asyncio.gather(
        driver.answer_offer("accept", expired_offer), farther_driver.answer_offer("accept", open_offer)
    )

    assert [response.status_code for response in responses] == [409, 200]
    assert (await get_order(customer, order))["driverId"] == str(farther_driver.id)


async def test_concurrent_task_runs_make_one_offer(customer, create_driver, create_ride, clock, resources):
    await create_ride(customer)
    drivers = [await create_driver() for _ in range(3)]
    clock.advance(seconds=2)

    await asyncio.gather(*(check_due_orders(resources) for _ in range(3)))

    assert [bool(await driver.get_offer()) for driver in drivers].count(True) == 1


async def test_repeated_accept_returns_same_order(customer, driver, create_ride):
    await create_ride(customer)
    offer = await driver.get_offer()

    responses = await asyncio.gather(*(driver.answer_offer("accept", offer) for _ in range(2)))

    assert [(response.json()["status"], response.json()["version"]) for response in responses] == [("accepted", 2)] * 2


@pytest.mark.parametrize("answer", ["accept", "decline"])
async def test_other_drivers_offer_returns_404(customer, driver, farther_driver, create_ride, answer):
    await create_ride(customer)

    assert (await farther_driver.answer_offer(answer, await driver.get_offer())).status_code == 404
    assert await driver.get_offer()


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(179, ("searching", 80_000)), (180, ("no_driver", 100_000))], ids=str
)
async def test_search_ends_after_3_minutes_and_releases_hold(
    customer, create_ride, advance_time, elapsed_seconds, expected
):
    order = await create_ride(customer)

    await advance_time(seconds=elapsed_seconds)

    assert (await get_status(customer, order), await customer.get_balance()) == expected


async def test_no_driver_returns_promo_use(customer, create_promo, create_ride, advance_time):
    await create_promo()
    await create_ride(customer, promo_code="HEMAT20")

    await advance_time(minutes=4)

    assert (await quote_ride(customer, promo_code="HEMAT20"))["discount"] == 4_000


async def test_offer_open_at_search_deadline_runs_its_full_time(customer, create_driver, create_ride, advance_time):
    await create_ride(customer)
    await advance_time(seconds=176)
    driver = await create_driver()
    await advance_time(seconds=2)

    await advance_time(seconds=14)

    assert (await driver.answer_offer("accept")).json()["status"] == "accepted"


async def test_search_continues_after_redis_flush(customer, create_driver, create_ride, resources, advance_time):
    await create_ride(customer)
    driver = await create_driver()
    await flush_redis(resources)

    await driver.send_location()
    await advance_time(seconds=2)

    assert await driver.get_offer()


@pytest.fixture
async def exhausted_pair_limit(customer, driver, create_promo, create_ride):
    await create_promo()
    for _ in range(2):
        order = await create_ride(customer, promo_code="HEMAT20")
        assert await driver.get_offer()
        await customer.post(f"/orders/{order['id']}/cancel")


@pytest.mark.usefixtures("exhausted_pair_limit")
@pytest.mark.parametrize(("promo_code", "is_offered"), [("HEMAT20", False), (None, True)])
async def test_pair_gets_two_discounted_offers_a_day(customer, driver, create_ride, promo_code, is_offered):
    await create_ride(customer, promo_code=promo_code)

    assert bool(await driver.get_offer()) is is_offered


@pytest.mark.usefixtures("exhausted_pair_limit")
async def test_pair_limit_resets_at_jakarta_midnight(customer, driver, create_promo, create_ride, clock):
    clock.advance(hours=14)
    await create_promo()
    await driver.send_location()

    await create_ride(customer, promo_code="HEMAT20")

    assert await driver.get_offer()
