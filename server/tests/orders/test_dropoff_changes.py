import asyncio

import pytest

from tests.fixtures.orders import get_order, place_order
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import create_location

TWO_KM_SOUTH = create_location(0, -2000, "Sarinah")
SIX_KM_SOUTH = create_location(0, -6000, "Senayan")


def request_quote(customer, order, dropoff=SIX_KM_SOUTH):
    return customer.post(f"/orders/{order['id']}/dropoff-quotes", {"dropoff": dropoff.model_dump()})


def confirm_quote(customer, order, quote_response):
    return customer.post(f"/orders/{order['id']}/dropoff", {"quoteId": quote_response.json()["quoteId"]})


async def change_dropoff(customer, order, dropoff=SIX_KM_SOUTH):
    return await confirm_quote(customer, order, await request_quote(customer, order, dropoff))


async def test_quote_alone_changes_nothing(customer, start_ride):
    order = await start_ride("accepted")

    quote = (await request_quote(customer, order)).json()

    assert (quote["previousTotal"], quote["total"]) == (20_000, 25_000)
    assert ((await get_order(customer, order))["total"], await customer.get_balance()) == (20_000, 80_000)


@pytest.mark.parametrize(("dropoff", "expected_fare"), [(SIX_KM_SOUTH, 25_000), (TWO_KM_SOUTH, 15_000)])
async def test_change_adjusts_hold(customer, start_ride, dropoff, expected_fare):
    order = (await change_dropoff(customer, await start_ride("accepted"), dropoff)).json()

    assert (order["fareEstimate"], order["fareFinal"]) == (20_000, expected_fare)
    assert (await customer.get_wallet())["heldAmount"] == expected_fare


async def test_distance_after_pickup_passes_through_driver_position(customer, driver, start_ride):
    order = await start_ride("picked_up")
    await driver.send_location(create_location(0, -3000))

    quote = (await request_quote(customer, order, TWO_KM_SOUTH)).json()

    assert (quote["distanceKm"], quote["fare"]) == (4, 20_000)


async def test_stale_driver_position_is_not_priced(customer, start_ride, clock):
    order = await start_ride("picked_up")
    clock.advance(seconds=31)

    assert get_refusal(await request_quote(customer, order)) == (409, "driver_location_unknown")


async def test_driver_earns_from_new_fare(customer, driver, start_ride, advance_order):
    order = await start_ride("picked_up")
    await change_dropoff(customer, order)

    await advance_order(order, driver, "completed")

    assert (await customer.get_balance(), await driver.get_balance()) == (75_000, 30_000)


@pytest.mark.parametrize(("dropoff", "expected_discount"), [(SIX_KM_SOUTH, 5_000), (TWO_KM_SOUTH, 0)])
async def test_discount_is_recomputed(customer, start_ride, create_promo, dropoff, expected_discount):
    await create_promo(min_spend=20_000)
    order = await start_ride("accepted", promo_code="HEMAT20")

    assert (await change_dropoff(customer, order, dropoff)).json()["discount"] == expected_discount


@pytest.mark.parametrize(
    ("max_discount", "dropoff", "expected_held"), [(20_000, SIX_KM_SOUTH, 5_000), (15_000, TWO_KM_SOUTH, 0)]
)
async def test_total_may_change_from_or_to_0(customer, create_ride, create_promo, max_discount, dropoff, expected_held):
    await create_promo(discount_pct=100, max_discount=max_discount)
    order = await create_ride(customer, promo_code="HEMAT20")

    await change_dropoff(customer, order, dropoff)

    assert (await customer.get_wallet())["heldAmount"] == expected_held


async def test_parcel_keeps_size_surcharge(customer, create_parcel):
    order = await create_parcel(customer, size="M")

    assert (await change_dropoff(customer, order)).json()["total"] == 30_000


async def test_insufficient_balance_keeps_dropoff(create_user, create_ride):
    customer = await create_user(balance=24_000)
    order = await create_ride(customer)

    assert get_refusal(await change_dropoff(customer, order)) == (409, "insufficient_balance")
    assert (await get_order(customer, order))["dropoff"] == order["dropoff"]


async def test_concurrent_changes_apply_once(customer, start_ride):
    order = await start_ride("accepted")
    quotes = [await request_quote(customer, order, dropoff) for dropoff in (SIX_KM_SOUTH, TWO_KM_SOUTH)]

    responses = await asyncio.gather(*(confirm_quote(customer, order, quote) for quote in quotes))

    assert sorted(response.json().get("code", "") for response in responses) == ["", "dropoff_not_changeable"]


async def test_change_after_delivery_is_refused(customer, start_ride):
    order = await start_ride("delivered", payment_method="cash")

    assert get_refusal(await request_quote(customer, order)) == (409, "dropoff_not_changeable")


async def test_quote_from_before_pickup_expires_at_pickup(customer, driver, start_ride, advance_order):
    order = await start_ride("arrived_pickup")
    quote = await request_quote(customer, order)
    await advance_order(order, driver, "picked_up")

    assert get_refusal(await confirm_quote(customer, order, quote)) == (409, "quote_expired")


async def test_dropoff_quote_cannot_create_order(customer, create_parcel):
    quote = await request_quote(customer, await create_parcel(customer))

    assert (await place_order(customer, quote.json())).status_code == 404


async def test_driver_is_notified(customer, driver, start_ride, register_device, list_pushes):
    order = await start_ride("accepted")
    await register_device(driver)

    await change_dropoff(customer, order)

    assert "Tujuan baru: Senayan. Tarifnya jadi Rp25.000." in [push["body"] for push in await list_pushes(driver)]
