import pytest

from tests.fixtures.codes import get_wrong_code
from tests.fixtures.orders import get_order
from tests.fixtures.safety import create_coded_parcel


@pytest.fixture
async def alert(customer, create_ride):
    ride = await create_ride(customer)
    return (await customer.post(f"/orders/{ride['id']}/safety-alerts", {})).json()


@pytest.fixture
async def locked_parcel(customer, create_driver, advance_order):
    driver = await create_driver()
    parcel = await create_coded_parcel(customer)
    await advance_order(parcel, driver, "picked_up")
    wrong_code = get_wrong_code(parcel["handover"]["code"])
    for _ in range(5):
        await driver.set_status(parcel, "delivered", handoverCode=wrong_code)
    return parcel


async def test_alert_is_at_top_of_dashboard(operator, customer, alert):
    text = (await operator.get("/")).visible_text

    assert text.index(customer.phone) < text.index("Orders today")


async def test_resolved_alert_leaves_dashboard(operator, customer, alert):
    await operator.run_action("safety-alerts", "resolve", alert["id"], note="Called; she is safe")

    assert customer.phone not in (await operator.get("/")).visible_text


@pytest.mark.parametrize("tab", ["locked", "outstanding"])
async def test_locked_code_is_listed(operator, locked_parcel, tab):
    assert "Siti Rahayu" in (await operator.get("/handover-codes/list", tab=tab)).visible_text


async def test_operator_waives_code(operator, customer, locked_parcel):
    await operator.run_action("handover-codes", "waive", locked_parcel["id"], reason="Called the recipient")

    assert (await get_order(customer, locked_parcel))["handover"] is None


async def test_open_alert_is_announced_on_other_pages(operator, alert):
    assert "Open safety alerts: 1" in (await operator.get("/promos/list")).visible_text
