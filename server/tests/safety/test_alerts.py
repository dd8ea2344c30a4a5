import asyncio

import pytest
from sqlalchemy import select

from serba.safety.erasure import erase_safety_data
from serba.safety.models import SafetyAlert
from tests.fixtures.responses import get_refusal
from tests.fixtures.safety import share_order

CONTACT_PATH = "/me/emergency-contact"
CONTACT = {"name": "Ibu", "phone": "0811 2222 3333"}
CONTACT_PHONE = "+6281122223333"


def raise_alert(user, order, **body):
    return user.post(f"/orders/{order['id']}/safety-alerts", body)


@pytest.fixture
def list_alerts(open_uow):
    async def list_alerts():
        async with open_uow() as uow:
            return list(await uow.session.scalars(select(SafetyAlert)))

    return list_alerts


async def test_saving_contact_replaces_previous_one(customer):
    await customer.put(CONTACT_PATH, {"name": "Ayah", "phone": "081299998888"})

    await customer.put(CONTACT_PATH, CONTACT)

    assert (await customer.get(CONTACT_PATH)).json() == {"contact": {"name": "Ibu", "phone": CONTACT_PHONE}}


async def test_own_number_is_refused_as_contact(customer):
    response = await customer.put(CONTACT_PATH, {"name": "Saya", "phone": customer.phone})

    assert get_refusal(response) == (409, "own_emergency_contact")


async def test_alert_sends_sms_with_plate_and_link_to_contact(customer, ride, list_sms):
    await customer.put(CONTACT_PATH, CONTACT)

    await raise_alert(customer, ride)

    [text] = await list_sms(CONTACT_PHONE)
    assert ride["driver"]["plate"] in text
    assert text.endswith(await share_order(customer, ride))


async def test_alert_without_contact_reaches_operators_with_driver_position(customer, ride, list_alerts):
    response = await raise_alert(customer, ride)

    [alert] = await list_alerts()
    assert response.json()["contactName"] is None
    assert (alert.lat, alert.lng) == pytest.approx((ride["pickup"]["lat"], ride["pickup"]["lng"]))


async def test_alert_prefers_customer_position(customer, ride, list_alerts):
    await raise_alert(customer, ride, position={"lat": -6.2, "lng": 106.8})

    assert [(alert.lat, alert.lng) for alert in await list_alerts()] == [(-6.2, 106.8)]


async def test_simultaneous_alerts_send_one_sms(customer, ride, list_sms, list_alerts):
    await customer.put(CONTACT_PATH, CONTACT)

    await asyncio.gather(*(raise_alert(customer, ride) for _ in range(4)))

    assert (len(await list_sms(CONTACT_PHONE)), len(await list_alerts())) == (1, 1)


async def test_repeated_alert_sends_sms_to_contact_added_since(customer, ride, list_sms):
    await raise_alert(customer, ride)
    await customer.put(CONTACT_PATH, CONTACT)

    await raise_alert(customer, ride)

    assert len(await list_sms(CONTACT_PHONE)) == 1


async def test_alert_on_ended_order_is_refused(customer, driver, ride, advance_order):
    await advance_order(ride, driver, "completed")

    assert get_refusal(await raise_alert(customer, ride)) == (409, "alert_not_allowed")


async def test_alert_on_other_users_order_returns_404(create_user, ride):
    assert (await raise_alert(await create_user(), ride)).status_code == 404


async def test_erasure_removes_contact_alerts_and_unsent_sms(customer, ride, open_uow, list_sms, list_alerts):
    await customer.put(CONTACT_PATH, CONTACT)
    await raise_alert(customer, ride)

    async with open_uow() as uow:
        await erase_safety_data(uow, customer.id)

    assert (await customer.get(CONTACT_PATH)).json() == {"contact": None}
    assert (await list_alerts(), await list_sms(CONTACT_PHONE)) == ([], [])


async def test_alert_above_hourly_sms_limit_reaches_only_operators(customer, create_ride, list_sms, list_alerts):
    await customer.put(CONTACT_PATH, CONTACT)

    for _ in range(31):
        order = await create_ride(customer)
        await raise_alert(customer, order)
        await customer.post(f"/orders/{order['id']}/cancel", {})

    assert len(await list_sms(CONTACT_PHONE)) == 30
    assert len(await list_alerts()) == 31
