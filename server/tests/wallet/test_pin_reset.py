import pytest

from dev.logins import TEST_PIN
from tests.fixtures.codes import get_wrong_code
from tests.fixtures.payments import NEW_PIN, enter_wrong_pins, issue_credential, verify_pin


@pytest.fixture
def reset_pin(client, providers):
    async def reset_pin(user, **fields):
        await client.post("/auth/code", json={"phone": user.phone})
        body = {"code": providers.sms.find_latest_code(user.phone), "pin": NEW_PIN}
        return await user.post("/me/pin/reset", body | fields)

    return reset_pin


async def test_reset_replaces_pin(payer, reset_pin):
    await reset_pin(payer)

    assert [(await verify_pin(payer, pin)).status_code for pin in (TEST_PIN, NEW_PIN)] == [409, 204]


async def test_reset_with_wrong_code_keeps_pin(payer, client, providers):
    await client.post("/auth/code", json={"phone": payer.phone})
    wrong_code = get_wrong_code(providers.sms.find_latest_code(payer.phone))

    response = await payer.post("/me/pin/reset", {"code": wrong_code, "pin": NEW_PIN})

    assert response.json()["code"] == "wrong_code"
    assert (await verify_pin(payer, TEST_PIN)).status_code == 204


async def test_reset_does_not_end_freeze(payer, reset_pin):
    await enter_wrong_pins(payer, 5)

    await reset_pin(payer)

    assert (await payer.get_wallet())["status"] == "frozen"


async def test_reset_revokes_other_sessions_only(payer, create_user, reset_pin):
    other_device = await create_user(phone=payer.phone)

    await reset_pin(payer)

    assert [(await device.get("/me")).status_code for device in (payer, other_device)] == [200, 401]


async def test_reset_revokes_biometric_credential(payer, payee, send_transfer, reset_pin, clock):
    credential = await issue_credential(payer)
    await reset_pin(payer)
    clock.advance(hours=24)

    response = await send_transfer(payer, payee, biometricCredential=credential)

    assert response.json()["code"] == "biometric_credential_invalid"


async def test_reset_blocks_every_payout(payer, payee, send_transfer, request_withdrawal, reset_pin, clock):
    payload = (await payee.get("/wallet/qr-code")).json()["payload"]
    await reset_pin(payer)
    clock.advance(hours=23, minutes=59)

    responses = [
        await send_transfer(payer, payee, pin=NEW_PIN),
        await request_withdrawal(payer, pin=NEW_PIN),
        await payer.post("/wallet/qr-payments", {"payload": payload, "amount": 10_000, "pin": NEW_PIN}),
    ]

    assert {response.json()["code"] for response in responses} == {"payouts_blocked"}


async def test_wallet_reports_remaining_payout_block(payer, reset_pin, clock):
    await reset_pin(payer)

    clock.advance(hours=23)

    assert (await payer.get_wallet())["payoutsBlockedForSeconds"] == 3600


async def test_payout_block_ends_after_24_hours(payer, payee, send_transfer, reset_pin, clock):
    await reset_pin(payer)

    clock.advance(hours=24)

    assert (await send_transfer(payer, payee, pin=NEW_PIN)).status_code == 201
