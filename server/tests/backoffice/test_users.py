import pytest


@pytest.mark.parametrize("term", ["0812-3456-7890", "+62 812 3456 7890", "wulan"])
async def test_search_finds_user(operator, create_user, term):
    await create_user(name="Sari Wulandari", phone="+6281234567890")
    await create_user(name="Dewi Lestari")

    text = (await operator.get("/users/list", search=term)).visible_text

    assert "Sari Wulandari" in text
    assert "Dewi Lestari" not in text


async def test_details_show_orders_and_transactions(operator, create_user, create_ride):
    user = await create_user(balance=50_000)
    order = await create_ride(user)

    text = (await operator.get(f"/users/details/{user.id}")).visible_text

    assert order["id"][:8].upper() in text
    assert "Payment Ride Pending -Rp20.000" in text


async def test_id_filter_lists_one_user(operator, create_user):
    user = await create_user(name="Sari Wulandari", balance=50_000)
    await create_user(name="Dewi Lestari", balance=50_000)

    text = (await operator.get("/transactions/list", user_id=str(user.id))).visible_text

    assert "Sari Wulandari" in text
    assert "Dewi Lestari" not in text


async def test_frozen_wallet_refuses_transfer(operator, payer, payee, send_transfer):
    await operator.run_action("users", "freeze-wallet", payer.id, reason="Lost phone")

    assert (await send_transfer(payer, payee)).json()["code"] == "wallet_suspended"


async def test_unfrozen_wallet_transfers(operator, payer, payee, send_transfer):
    await operator.run_action("users", "freeze-wallet", payer.id, reason="Lost phone")
    await operator.run_action("users", "unfreeze-wallet", payer.id, reason="Found it")

    assert (await send_transfer(payer, payee)).is_success


async def test_unavailable_action_is_refused(operator, payee):
    response = await operator.run_action("users", "unfreeze-wallet", payee.id, reason="Found it")

    assert "no longer possible" in response.visible_text


async def test_revoke_sessions_signs_user_out(operator, payee):
    await operator.run_action("users", "revoke-sessions", payee.id, reason="Lost phone")

    assert (await payee.get("/me")).status_code == 401
