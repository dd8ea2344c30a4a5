import pytest


@pytest.fixture
async def frozen_user(pending_user, operator):
    await operator.run_action("users", "freeze-wallet", pending_user.id, reason="Suspected fraud")
    return pending_user


@pytest.fixture
async def alerted_ride(create_user, create_driver, create_ride, advance_order):
    """A completed ride with an open alert. Both of its parties have requested deletion."""
    customer, driver = await create_user(), await create_driver(balance=4_000)
    ride = await create_ride(customer, payment_method="cash")
    await advance_order(ride, driver, "picked_up")
    alert = (await customer.post(f"/orders/{ride['id']}/safety-alerts", {})).json()
    await driver.set_status(ride, "delivered", overrideReason="Stopped early")
    await driver.set_status(ride, "completed")
    for user in (customer, driver):
        assert (await user.post("/me/deletion-request")).status_code == 204
    return {"customer": customer, "driver": driver, "alert_id": alert["id"]}


@pytest.mark.parametrize("role", ["customer", "driver"])
async def test_open_alert_postpones_erasure(alerted_ride, run_erasure, is_erased, role):
    await run_erasure(days=14)

    assert not await is_erased(alerted_ride[role])


async def test_resolved_alert_lets_erasure_continue(alerted_ride, operator, run_erasure, is_erased):
    await operator.run_action("safety-alerts", "resolve", alerted_ride["alert_id"], note="She is safe")

    await run_erasure(days=14)

    assert await is_erased(alerted_ride["driver"])


async def test_operator_freeze_postpones_erasure(frozen_user, run_erasure, is_erased):
    await run_erasure(days=14)

    assert not await is_erased(frozen_user)


async def test_postponed_request_is_listed(frozen_user, operator):
    assert "Siti Rahayu" in (await operator.get("/deletions/list", tab="investigated")).visible_text


async def test_frozen_wallet_gets_no_final_payout(frozen_user, send_refund, operator):
    await send_refund(frozen_user, 20_000)

    page = await operator.run_action("deletions", "record-payout", frozen_user.id, amount="20000", bank_reference="T")

    assert "This is no longer possible" in page.visible_text
