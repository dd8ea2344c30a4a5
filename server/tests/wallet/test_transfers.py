import asyncio
from collections import Counter

import pytest

from dev.logins import TEST_PIN, fund_wallet
from serba.users.models import User
from tests.fixtures.payments import issue_credential


def count_outcomes(responses):
    return Counter(response.json().get("code", "success") for response in responses)


@pytest.fixture
def request_deletion(open_uow):
    async def request_deletion(user):
        async with open_uow() as uow:
            (await uow.session.get_one(User, user.id)).deletion_requested_at = uow.now

    return request_deletion


@pytest.fixture
async def high_balance_payer(create_user, open_uow):
    """Earnings and refunds can take a balance above the cap."""
    user = await create_user(pin=TEST_PIN)
    async with open_uow() as uow:
        await fund_wallet(uow, await uow.session.get_one(User, user.id), 50_000_000)
    return user


async def test_transfer_moves_amount(payer, payee, send_transfer):
    response = await send_transfer(payer, payee)

    assert response.json()["status"] == "success"
    assert (await payer.get_balance(), await payee.get_balance()) == (450_000, 50_000)


async def test_recipient_history_shows_sender_and_note(payer, payee, send_transfer):
    await send_transfer(payer, payee, note=" <b>Patungan</b> kopi ")

    [row] = await payee.list_transactions()

    assert (row["type"], row["amount"], row["counterpartyName"]) == ("transfer_in", 50_000, "Sari Wulandari")
    assert row["note"] == "<b>Patungan</b> kopi"


async def test_recipient_socket_receives_transfer(payer, payee, send_transfer, open_socket):
    socket = await open_socket(payee)

    await send_transfer(payer, payee)

    event = await socket.receive_event("transfer:received")
    assert (event["amount"], event["senderName"]) == (50_000, "Sari Wulandari")


async def test_recipient_gets_push(payer, payee, send_transfer, register_device, list_pushes):
    await register_device(payee)

    await send_transfer(payer, payee)

    assert [push["body"] for push in await list_pushes(payee)] == ["Sari Wulandari mengirim Rp50.000 untukmu."]


async def test_repeated_key_transfers_once(payer, payee, send_transfer):
    responses = await asyncio.gather(*(send_transfer(payer, payee, idempotency_key="key") for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await payee.get_balance() == 50_000


async def test_reopened_receipt_equals_first_response(payer, payee, send_transfer):
    receipt = (await send_transfer(payer, payee, note="Kopi")).json()

    assert (await payer.get(f"/wallet/transactions/{receipt['id']}/receipt")).json() == receipt


async def test_other_users_receipt_returns_404(payer, payee, send_transfer):
    transaction_id = (await send_transfer(payer, payee)).json()["id"]

    assert (await payee.get(f"/wallet/transactions/{transaction_id}/receipt")).status_code == 404


@pytest.mark.parametrize(
    ("amount", "code"),
    [(9_999, "amount_below_minimum"), (10_000, None), (10_000_000, None), (10_000_001, "amount_above_maximum")],
)
async def test_amount_is_10000_to_10000000(high_balance_payer, payee, send_transfer, amount, code):
    assert (await send_transfer(high_balance_payer, payee, amount)).json().get("code") == code


@pytest.mark.parametrize("amount", ["50.000", 50_000.5, -50_000, True])
async def test_amount_that_is_not_positive_integer_returns_422(payer, payee, send_transfer, amount):
    assert (await send_transfer(payer, payee, amount)).status_code == 422


async def test_insufficient_balance_reports_missing_amount(payer, payee, send_transfer):
    assert (await send_transfer(payer, payee, 515_000)).json()["details"]["missingAmount"] == 15_000


async def test_self_transfer_is_refused(payer, send_transfer):
    assert (await send_transfer(payer, payer)).json()["code"] == "self_transfer"


async def test_unknown_recipient_is_refused(payer, payee, send_transfer):
    assert (await send_transfer(payer, payee, recipientPhone="081299990000")).json()["code"] == "recipient_not_found"


async def test_transfer_to_account_awaiting_deletion_is_refused(payer, payee, send_transfer, request_deletion):
    await request_deletion(payee)

    assert (await send_transfer(payer, payee)).json()["code"] == "recipient_not_found"


async def test_account_awaiting_deletion_pays_nothing_out(
    payer, payee, send_transfer, request_withdrawal, request_deletion
):
    await request_deletion(payer)

    responses = [await send_transfer(payer, payee), await request_withdrawal(payer)]

    assert count_outcomes(responses) == {"deletion_pending": 2}


async def test_recipient_cap_counts_pending_topup_and_discloses_no_amount(payer, payee, send_transfer):
    await payee.post("/wallet/topups", {"amount": 19_960_000, "method": "virtual_account"})

    error = (await send_transfer(payer, payee)).json()

    assert (error["code"], error["details"]) == ("recipient_cap_exceeded", {})


@pytest.mark.parametrize(("minutes", "code"), [(59, "daily_limit_exceeded"), (60, None)])
async def test_daily_limit_resets_at_midnight_in_jakarta(
    high_balance_payer, create_user, send_transfer, clock, minutes, code
):
    for _ in range(2):
        await send_transfer(high_balance_payer, await create_user(), 10_000_000)

    clock.advance(hours=13, minutes=minutes)

    assert (await send_transfer(high_balance_payer, await create_user())).json().get("code") == code


@pytest.mark.parametrize(("amount", "code"), [(10_000, None), (10_001, "daily_limit_exceeded")])
async def test_daily_limit_is_20000000(high_balance_payer, create_user, send_transfer, amount, code):
    for earlier_amount in (10_000_000, 9_990_000):
        await send_transfer(high_balance_payer, await create_user(), earlier_amount)

    response = await send_transfer(high_balance_payer, await create_user(), amount)

    assert response.json().get("code") == code


async def test_limits_report_remaining_amount(payer, payee, send_transfer):
    await send_transfer(payer, payee)

    assert (await payer.get("/wallet/transfer-limits")).json()["remainingAmount"] == 19_950_000


async def test_opposite_parallel_transfers_do_not_deadlock(payer, create_user, send_transfer):
    other_payer = await create_user(balance=500_000, pin=TEST_PIN)

    pairs = [(payer, other_payer), (other_payer, payer)] * 10
    responses = await asyncio.gather(*(send_transfer(sender, recipient) for sender, recipient in pairs))

    assert count_outcomes(responses) == {"success": 20}
    assert (await payer.get_balance(), await other_payer.get_balance()) == (500_000, 500_000)


@pytest.fixture
def send_parallel_transfers(send_transfer):
    """Use biometric credentials, because the PIN's row lock would stagger the requests."""

    async def send_parallel_transfers(pairs, amount):
        credentials = {sender.id: await issue_credential(sender) for sender, _ in pairs}
        return await asyncio.gather(
            *(
                send_transfer(sender, recipient, amount, biometricCredential=credentials[sender.id])
                for sender, recipient in pairs
            )
        )

    return send_parallel_transfers


async def test_parallel_transfers_do_not_overdraw(payer, create_user, send_parallel_transfers):
    responses = await send_parallel_transfers([(payer, await create_user()) for _ in range(8)], 200_000)

    assert count_outcomes(responses) == {"success": 2, "insufficient_balance": 6}


async def test_parallel_transfers_do_not_pass_daily_limit(high_balance_payer, create_user, send_parallel_transfers):
    responses = await send_parallel_transfers([(high_balance_payer, await create_user()) for _ in range(8)], 6_000_000)

    assert count_outcomes(responses) == {"success": 3, "daily_limit_exceeded": 5}


async def test_parallel_transfers_do_not_pass_balance_cap(payee, create_user, send_parallel_transfers):
    pairs = [(await create_user(balance=6_000_000, pin=TEST_PIN), payee) for _ in range(6)]

    responses = await send_parallel_transfers(pairs, 6_000_000)

    assert count_outcomes(responses) == {"success": 3, "recipient_cap_exceeded": 3}
