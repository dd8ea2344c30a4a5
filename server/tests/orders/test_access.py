from uuid import uuid4

import pytest

from tests.fixtures.orders import get_order
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import DROPOFF

CUSTOMER_REQUESTS = [
    ("POST", "/orders/{id}/cancel", {}),
    ("POST", "/orders/{id}/rating", {"rating": 5}),
    ("POST", "/orders/{id}/tip", {"amount": 5_000}),
    ("POST", "/orders/{id}/dropoff-quotes", {"dropoff": DROPOFF.model_dump()}),
    ("POST", "/orders/{id}/dropoff", {"quoteId": "00000000-0000-4000-8000-000000000000"}),
]
DRIVER_REQUESTS = [
    ("POST", "/driver/orders/{id}/status", {"status": "arrived_pickup", "overrideReason": "Uji"}),
    ("POST", "/driver/orders/{id}/cancel", {"reason": "Uji"}),
    ("POST", "/driver/orders/{id}/no-show", None),
    ("POST", "/driver/orders/{id}/problem", {"problem": "breakdown"}),
]
READ_REQUESTS = [("GET", "/orders/{id}", None), ("GET", "/orders/{id}/route", None)]


async def collect_status_codes(user, order, requests):
    return {
        (await user.request(method, path.format(**order), {"Idempotency-Key": str(uuid4())}, json=body)).status_code
        for method, path, body in requests
    }


async def test_other_users_order_returns_404_and_stays_unchanged(customer, start_ride, create_driver):
    order = await start_ride("accepted")
    requests = READ_REQUESTS + CUSTOMER_REQUESTS + DRIVER_REQUESTS

    assert await collect_status_codes(await create_driver(), order, requests) == {404}
    assert (await get_order(customer, order))["version"] == order["version"]


async def test_driver_cannot_act_as_customer(driver, start_ride):
    assert await collect_status_codes(driver, await start_ride("accepted"), CUSTOMER_REQUESTS) == {404}


async def test_customer_cannot_act_as_driver(customer, start_ride):
    assert await collect_status_codes(customer, await start_ride("accepted"), DRIVER_REQUESTS) == {404}


async def test_parties_never_receive_account_phone_numbers(customer, driver, start_ride):
    order = await start_ride("accepted")

    assert driver.phone not in str(await get_order(customer, order))
    assert customer.phone not in str(await get_order(driver, order))


@pytest.mark.parametrize(("status", "expected_phone"), [("picked_up", "+6285711112222"), ("completed", None)])
async def test_driver_sees_parcel_contacts_only_during_job(
    customer, driver, create_parcel, advance_order, status, expected_phone
):
    order = await advance_order(await create_parcel(customer), driver, status)

    assert order["courier"]["recipientPhone"] == expected_phone


async def test_driver_position_is_hidden_after_completion(customer, start_ride):
    order = await start_ride("completed")

    assert (await get_order(customer, order))["driverLocation"] is None
    assert get_refusal(await customer.get(f"/orders/{order['id']}/route")) == (409, "no_active_job")
