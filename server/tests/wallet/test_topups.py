import asyncio

import pytest

from dev.providers.webhooks import post_webhook
from serba.providers.payment_gateway import ChargeStatus

WEBHOOK_PATH = "/webhooks/gateway/charges"


def request_topup(user, amount=100_000):
    return user.post("/wallet/topups", {"amount": amount, "method": "virtual_account"})


@pytest.fixture
async def topup_id(user):
    return (await request_topup(user)).json()["id"]


@pytest.fixture
def send_webhook(client, topup_id):
    return lambda status, amount=100_000: post_webhook(
        client, WEBHOOK_PATH, ChargeStatus(reference=topup_id, status=status, amount=amount)
    )


async def get_status(user, topup_id):
    return (await user.get(f"/wallet/topups/{topup_id}")).json()["status"]


@pytest.mark.usefixtures("topup_id")
async def test_pending_topup_does_not_change_balance(user):
    assert await user.get_balance() == 0


async def test_ten_simultaneous_confirmations_credit_once(user, send_webhook):
    responses = await asyncio.gather(*(send_webhook("success") for _ in range(10)))

    assert {response.status_code for response in responses} == {204}
    assert await user.get_balance() == 100_000
    assert [(row["type"], row["status"]) for row in await user.list_transactions()] == [("topup", "success")]


async def test_failure_after_success_keeps_success(user, topup_id, send_webhook):
    await send_webhook("success")

    await send_webhook("failed")

    assert await get_status(user, topup_id) == "success"


async def test_confirmation_after_expiry_is_credited(user, send_webhook, clock, run_periodic_tasks):
    clock.advance(hours=25)
    await run_periodic_tasks()

    await send_webhook("success")

    assert await user.get_balance() == 100_000


async def test_unpaid_topup_fails_after_24_hours(user, topup_id, clock, run_periodic_tasks):
    clock.advance(hours=24)

    await run_periodic_tasks()

    assert await get_status(user, topup_id) == "failed"


async def test_status_check_credits_topup_whose_webhook_was_lost(user, topup_id, providers, clock, run_periodic_tasks):
    providers.payment_gateway.record_charge_status(ChargeStatus(reference=topup_id, status="success", amount=100_000))
    clock.advance(minutes=5)

    await run_periodic_tasks()

    assert await user.get_balance() == 100_000


async def test_confirmation_with_other_amount_is_refused(user, send_webhook):
    response = await send_webhook("success", amount=1_000_000)

    assert (response.json()["code"], await user.get_balance()) == ("topup_amount_mismatch", 0)


async def test_webhook_with_wrong_signature_returns_401(client, user, topup_id):
    body = {"reference": topup_id, "status": "success", "amount": 100_000}

    response = await client.post(WEBHOOK_PATH, json=body, headers={"X-Signature": "0" * 64})

    assert (response.status_code, await user.get_balance()) == (401, 0)


async def test_confirmation_publishes_wallet_update(user, send_webhook, open_socket):
    socket = await open_socket(user)

    await send_webhook("success")

    assert (await socket.receive_event("wallet:update"))["balance"] == 100_000


async def test_confirmation_sends_push(user, send_webhook, register_device, list_pushes):
    await register_device(user)

    await send_webhook("success")

    assert [push["body"] for push in await list_pushes(user)] == ["Rp100.000 sudah masuk ke saldomu."]


@pytest.mark.parametrize(("amount", "status_code"), [(9_999, 409), (10_000, 201), (20_000_000, 201), (20_000_001, 409)])
async def test_amount_is_10000_to_20000000(user, amount, status_code):
    assert (await request_topup(user, amount)).status_code == status_code


@pytest.mark.parametrize("amount", ["50.000", 50_000.5, True, -50_000, 10**30])
async def test_malformed_amount_returns_422(user, amount):
    assert (await request_topup(user, amount)).status_code == 422


async def test_parallel_topups_cannot_exceed_balance_cap(create_user):
    user = await create_user(balance=5_000_000)

    responses = await asyncio.gather(*(request_topup(user, 7_000_000) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409]


async def test_expired_topup_does_not_count_toward_balance_cap(user, clock):
    await request_topup(user, 20_000_000)
    clock.advance(hours=24)

    assert (await request_topup(user)).status_code == 201


async def test_topup_of_other_user_returns_404(create_user, topup_id):
    other_user = await create_user()

    assert (await other_user.get(f"/wallet/topups/{topup_id}")).status_code == 404
