import asyncio
import threading
from collections import Counter

import pytest

from dev.logins import TEST_PIN
from serba.infrastructure import hashing
from serba.wallet.freeze import set_operator_freeze
from tests.fixtures.payments import NEW_PIN, WRONG_PIN, enter_wrong_pins, verify_pin


@pytest.mark.parametrize("pin", ["111111", "123456", "654321", "567890"])
async def test_weak_pin_is_refused(payee, pin):
    assert (await payee.put("/me/pin", {"pin": pin})).json()["code"] == "weak_pin"


async def test_changed_pin_is_accepted(payer):
    await payer.put("/me/pin", {"pin": NEW_PIN, "currentPin": TEST_PIN})

    assert (await verify_pin(payer, NEW_PIN)).status_code == 204


async def test_changing_pin_requires_current_pin(payer):
    assert (await payer.put("/me/pin", {"pin": NEW_PIN})).json()["code"] == "current_pin_required"


async def test_payment_without_pin_returns_pin_not_set(payer, payee, send_transfer):
    assert (await send_transfer(payee, payer)).json()["code"] == "pin_not_set"


async def test_wrong_pins_count_down_attempts(payer):
    responses = await enter_wrong_pins(payer, 4)

    assert [response.json()["details"]["attemptsLeft"] for response in responses] == [4, 3, 2, 1]


async def test_correct_pin_resets_attempt_count(payer):
    await enter_wrong_pins(payer, 4)

    await verify_pin(payer, TEST_PIN)

    assert (await verify_pin(payer, WRONG_PIN)).json()["details"] == {"attemptsLeft": 4}


async def test_wrong_pins_on_different_operations_add_up(payer, payee, send_transfer, request_withdrawal):
    await verify_pin(payer, WRONG_PIN)
    await send_transfer(payer, payee, pin=WRONG_PIN)
    await request_withdrawal(payer, pin=WRONG_PIN)
    await payer.put("/me/pin", {"pin": NEW_PIN, "currentPin": WRONG_PIN})
    await payer.put("/me/biometric-credential", {"pin": WRONG_PIN})

    wallet = await payer.get_wallet()

    assert (wallet["status"], wallet["frozenForSeconds"]) == ("frozen", 1800)


@pytest.mark.parametrize(("minutes", "status_code"), [(29, 409), (30, 201)])
async def test_freeze_lasts_30_minutes(payer, payee, send_transfer, clock, minutes, status_code):
    await enter_wrong_pins(payer, 5)

    clock.advance(minutes=minutes)

    assert (await send_transfer(payer, payee)).status_code == status_code


async def test_frozen_wallet_receives_transfers(payer, create_user, send_transfer):
    frozen_user = await create_user(pin=TEST_PIN)
    await enter_wrong_pins(frozen_user, 5)

    await send_transfer(payer, frozen_user)

    assert await frozen_user.get_balance() == 50_000


@pytest.fixture
def verification_threads(monkeypatch):
    """Records the thread of each argon2 verification."""
    threads = []
    verify = hashing.crypt_context.verify

    def record_thread(*arguments):
        threads.append(threading.current_thread())
        return verify(*arguments)

    monkeypatch.setattr(hashing.crypt_context, "verify", record_thread)
    return threads


async def test_twenty_parallel_wrong_pins_are_evaluated_five_times(payer, verification_threads):
    responses = await asyncio.gather(*(verify_pin(payer, WRONG_PIN) for _ in range(20)))

    assert len(verification_threads) == 5
    assert Counter(response.json()["code"] for response in responses) == {"wrong_pin": 4, "wallet_frozen": 16}


async def test_pin_is_verified_outside_event_loop_thread(payer, verification_threads):
    await verify_pin(payer, TEST_PIN)

    [thread] = verification_threads
    assert thread is not threading.current_thread()


async def test_operator_freeze_refuses_payouts(payer, payee, send_transfer, open_uow):
    async with open_uow() as uow:
        await set_operator_freeze(uow, user_id=payer.id, is_frozen=True)

    assert (await send_transfer(payer, payee)).json()["code"] == "wallet_suspended"


async def test_ending_operator_freeze_allows_payouts(payer, payee, send_transfer, open_uow):
    for is_frozen in (True, False):
        async with open_uow() as uow:
            await set_operator_freeze(uow, user_id=payer.id, is_frozen=is_frozen)

    assert (await send_transfer(payer, payee)).status_code == 201
