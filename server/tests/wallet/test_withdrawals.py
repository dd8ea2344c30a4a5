import asyncio
from uuid import UUID

import pytest

from dev.logins import TEST_PIN
from dev.providers.webhooks import post_webhook
from serba.providers.errors import ProviderError
from serba.providers.payment_gateway import PayoutStatus
from serba.wallet.withdrawals.models import Withdrawal
from serba.wallet.withdrawals.tasks import process_withdrawals

WEBHOOK_PATH = "/webhooks/gateway/payouts"


@pytest.fixture
async def receipt(payer, request_withdrawal):
    return (await request_withdrawal(payer)).json()


@pytest.fixture
def send_webhook(client, receipt):
    return lambda status, amount=100_000: post_webhook(
        client, WEBHOOK_PATH, PayoutStatus(reference=receipt["refId"], status=status, amount=amount)
    )


async def get_totals(user):
    wallet = await user.get_wallet()
    return wallet["balance"], wallet["heldAmount"]


def create_inquiry(user, account_number):
    return user.post("/wallet/bank-account-inquiries", {"bank": "bca", "accountNumber": account_number})


async def test_inquiry_accepts_separators(payer):
    assert (await create_inquiry(payer, " 0123-456 7.895 ")).json() == {
        "bank": "bca",
        "accountNumber": "01234567895",
        "holderName": "SARI WULANDARI",
        "isOwnName": True,
    }


async def test_21st_inquiry_in_an_hour_returns_429(payer):
    status_codes = [(await create_inquiry(payer, "1234567891")).status_code for _ in range(21)]

    assert status_codes.index(429) == 20


async def test_inquiry_reports_other_holder(payer):
    assert (await create_inquiry(payer, "1234567891")).json()["isOwnName"] is False


async def test_unknown_account_is_refused(payer):
    assert (await create_inquiry(payer, "1234560000")).json()["code"] == "bank_account_not_found"


async def test_different_holder_name_is_refused(payer, request_withdrawal):
    assert (await request_withdrawal(payer, holderName="BUDI SANTOSO")).json()["code"] == "holder_name_mismatch"


async def test_pending_withdrawal_is_held(payer, receipt):
    assert receipt["status"] == "pending"
    assert await get_totals(payer) == (400_000, 100_000)


async def test_repeated_key_holds_once(payer, request_withdrawal):
    await asyncio.gather(*(request_withdrawal(payer, idempotency_key="key") for _ in range(3)))

    assert await get_totals(payer) == (400_000, 100_000)


async def test_simultaneous_confirmations_capture_once(payer, send_webhook):
    responses = await asyncio.gather(*(send_webhook("success") for _ in range(5)))

    assert {response.status_code for response in responses} == {204}
    assert await get_totals(payer) == (400_000, 0)


async def test_simultaneous_failures_return_amount_once(payer, send_webhook):
    await asyncio.gather(*(send_webhook("failed") for _ in range(5)))

    assert await get_totals(payer) == (500_000, 0)


async def test_failure_after_success_returns_nothing(payer, send_webhook):
    await send_webhook("success")

    await send_webhook("failed")

    assert await get_totals(payer) == (400_000, 0)


@pytest.mark.parametrize(("second_status", "expected"), [("success", True), ("failed", False)])
async def test_only_opposite_status_is_flagged(receipt, send_webhook, open_uow, second_status, expected):
    await send_webhook("failed")

    await send_webhook(second_status)

    async with open_uow() as uow:
        assert (await uow.session.get_one(Withdrawal, UUID(receipt["refId"]))).has_conflicting_result is expected


async def test_success_with_other_amount_keeps_hold(payer, send_webhook):
    assert (await send_webhook("success", amount=10_000)).status_code == 409
    assert await get_totals(payer) == (400_000, 100_000)


async def test_unsigned_webhook_returns_401(client, receipt):
    response = await client.post(WEBHOOK_PATH, json={"reference": receipt["refId"], "status": "failed"})

    assert response.status_code == 401


async def test_failure_notifies_user(payer, send_webhook, register_device, list_pushes):
    await register_device(payer)

    await send_webhook("failed")

    assert [push["body"] for push in await list_pushes(payer)] == ["Rp100.000 sudah kembali ke saldomu."]


async def test_withdrawal_counts_toward_daily_transfer_limit(create_user, payee, request_withdrawal, send_transfer):
    user = await create_user(balance=25_000_000, pin=TEST_PIN)
    await request_withdrawal(user, 10_000_000)
    await send_transfer(user, payee, 10_000_000)

    assert (await request_withdrawal(user, 10_000)).json()["code"] == "daily_limit_exceeded"


async def test_failed_withdrawal_frees_daily_limit(payer, send_webhook):
    await send_webhook("failed")

    assert (await payer.get("/wallet/transfer-limits")).json()["remainingAmount"] == 20_000_000


@pytest.mark.usefixtures("receipt")
async def test_options_list_used_account(payer):
    options = (await payer.get("/wallet/withdrawal-options")).json()

    assert [account["accountNumber"] for account in options["recentAccounts"]] == ["1234567895"]


@pytest.fixture
def payout_requests(providers, monkeypatch):
    """Records each payout. The gateway accepts it, but the reply is lost."""
    requests = []
    create_payout = providers.payment_gateway.create_payout

    async def create_payout_and_time_out(request):
        requests.append(request)
        await create_payout(request)
        raise ProviderError("payment_gateway", "timeout")

    monkeypatch.setattr(providers.payment_gateway, "create_payout", create_payout_and_time_out)
    return requests


@pytest.mark.usefixtures("receipt")
async def test_timeout_neither_repeats_payout_nor_returns_amount(payer, resources, clock, payout_requests):
    for _ in range(2):
        await asyncio.gather(process_withdrawals(resources), process_withdrawals(resources))
        clock.advance(minutes=1)

    assert [(request.amount, request.account_number) for request in payout_requests] == [(100_000, "1234567895")]
    assert await get_totals(payer) == (400_000, 100_000)


async def test_status_check_replaces_lost_webhook(payer, receipt, resources, providers):
    payout = PayoutStatus(reference=receipt["refId"], status="success", amount=100_000)
    providers.payment_gateway.record_payout_status(payout)

    await process_withdrawals(resources)

    assert (await payer.get(f"/wallet/transactions/{receipt['id']}/receipt")).json()["status"] == "success"
