import asyncio
from collections import Counter
from uuid import UUID

import pytest

from serba.orders.handover_codes import waive_handover_code
from tests.fixtures.codes import get_wrong_code
from tests.fixtures.orders import get_order, get_status
from tests.fixtures.responses import get_refusal
from tests.fixtures.safety import RECIPIENT_PHONE, create_coded_parcel
from tests.geo.grid_map import DROPOFF


@pytest.fixture
async def coded_ride(customer, driver, create_ride, advance_order):
    """The customer's view of a ride whose driver waits at the pickup."""
    await customer.patch("/me", {"isRideCodeEnabled": True})
    order = await create_ride(customer)
    await advance_order(order, driver, "arrived_pickup")
    return order


def send_correct_code(driver, order, status="picked_up"):
    return driver.set_status(order, status, handoverCode=order["handover"]["code"])


def send_wrong_code(driver, order):
    return driver.set_status(order, "picked_up", handoverCode=get_wrong_code(order["handover"]["code"]))


async def lock_code(driver, order):
    for _ in range(5):
        await send_wrong_code(driver, order)


async def test_orders_have_no_code_by_default(customer, create_ride, create_parcel):
    assert [(await create(customer))["handover"] for create in (create_ride, create_parcel)] == [None, None]


async def test_driver_never_receives_code(driver, coded_ride):
    assert (await get_order(driver, coded_ride))["handover"] == {"code": None, "isDue": True, "attemptsLeft": 5}


async def test_ride_does_not_start_without_code(driver, coded_ride):
    assert get_refusal(await driver.set_status(coded_ride, "picked_up")) == (409, "handover_code_required")


async def test_correct_code_starts_ride(driver, coded_ride):
    order = (await send_correct_code(driver, coded_ride)).json()

    assert (order["status"], order["handover"]) == ("picked_up", None)


async def test_repeated_correct_code_is_idempotent(driver, coded_ride):
    await send_correct_code(driver, coded_ride)

    assert (await send_correct_code(driver, coded_ride)).status_code == 200


async def test_wrong_code_is_refused_with_attempts_left(driver, coded_ride):
    response = await send_wrong_code(driver, coded_ride)

    assert get_refusal(response) == (409, "wrong_handover_code")
    assert response.json()["details"] == {"attemptsLeft": 4}


async def test_correct_code_is_refused_after_five_wrong_ones(driver, coded_ride):
    await lock_code(driver, coded_ride)

    assert get_refusal(await send_correct_code(driver, coded_ride)) == (409, "handover_code_locked")


async def test_parallel_wrong_codes_get_five_attempts(driver, coded_ride):
    responses = await asyncio.gather(*(send_wrong_code(driver, coded_ride) for _ in range(20)))

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"wrong_handover_code": 4, "handover_code_locked": 16}


async def test_other_driver_cannot_consume_attempts(customer, create_driver, coded_ride):
    response = await send_wrong_code(await create_driver(), coded_ride)

    assert response.status_code == 404
    assert (await get_order(customer, coded_ride))["handover"]["attemptsLeft"] == 5


async def test_customer_can_cancel_ride_with_locked_code(customer, driver, coded_ride):
    await lock_code(driver, coded_ride)

    await customer.post(f"/orders/{coded_ride['id']}/cancel", {})

    assert await get_status(customer, coded_ride) == "cancelled"


async def test_next_driver_gets_five_attempts(customer, driver, coded_ride):
    await lock_code(driver, coded_ride)

    await driver.post(f"/driver/orders/{coded_ride['id']}/cancel", {"reason": "Kode salah"})

    assert (await get_order(customer, coded_ride))["handover"]["attemptsLeft"] == 5


async def test_operator_override_lets_driver_continue(driver, coded_ride, open_uow):
    await lock_code(driver, coded_ride)

    async with open_uow() as uow:
        await waive_handover_code(uow, UUID(coded_ride["id"]), reason="Confirmed by phone")

    assert (await driver.set_status(coded_ride, "picked_up")).json()["status"] == "picked_up"


@pytest.fixture
async def coded_parcel(customer, driver, advance_order):
    """The customer's view of a parcel whose driver is at the drop-off."""
    parcel = await create_coded_parcel(customer)
    await advance_order(parcel, driver, "picked_up")
    await driver.send_location(DROPOFF)
    return parcel


async def test_parcel_is_not_delivered_without_code(driver, coded_parcel):
    assert get_refusal(await driver.set_status(coded_parcel, "delivered")) == (409, "handover_code_required")


async def test_correct_code_completes_parcel(driver, coded_parcel):
    assert (await send_correct_code(driver, coded_parcel, "delivered")).json()["status"] == "completed"


async def test_recipient_gets_parcel_code_by_sms(coded_parcel, list_sms):
    [text] = await list_sms(RECIPIENT_PHONE)

    assert f"kode {coded_parcel['handover']['code']}" in text


async def test_delivered_parcel_keeps_choice_of_code(customer, driver, advance_order):
    parcel = await create_coded_parcel(customer)
    await advance_order(parcel, driver, "picked_up")
    await driver.send_location(DROPOFF)

    await send_correct_code(driver, parcel, "delivered")

    assert (await get_order(customer, parcel))["courier"]["hasHandoverCode"] is True
