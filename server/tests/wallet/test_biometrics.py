import pytest

from dev.logins import TEST_PIN
from tests.fixtures.payments import WRONG_PIN, enter_wrong_pins, issue_credential


@pytest.fixture
async def credential(payer):
    return await issue_credential(payer)


async def test_credential_replaces_pin_in_transfer(payer, payee, send_transfer, credential):
    assert (await send_transfer(payer, payee, biometricCredential=credential)).status_code == 201


async def test_credential_requires_correct_pin(payer):
    assert (await payer.put("/me/biometric-credential", {"pin": WRONG_PIN})).json()["code"] == "wrong_pin"


async def test_other_users_credential_is_refused(create_user, payee, send_transfer, credential):
    other_user = await create_user(balance=100_000, pin=TEST_PIN)

    response = await send_transfer(other_user, payee, biometricCredential=credential)

    assert response.json()["code"] == "biometric_credential_invalid"


async def test_deleted_credential_is_refused(payer, payee, send_transfer, credential):
    await payer.delete("/me/biometric-credential")

    assert (await send_transfer(payer, payee, biometricCredential=credential)).status_code == 409


async def test_new_credential_replaces_previous_one(payer, payee, send_transfer, credential):
    await issue_credential(payer)

    assert (await send_transfer(payer, payee, biometricCredential=credential)).status_code == 409


async def test_signing_out_revokes_credential(payer, payee, create_user, send_transfer, credential):
    await payer.post("/auth/logout")
    new_session = await create_user(phone=payer.phone)

    assert (await send_transfer(new_session, payee, biometricCredential=credential)).status_code == 409


async def test_credential_does_not_bypass_freeze(payer, payee, send_transfer, credential):
    await enter_wrong_pins(payer, 5)

    assert (await send_transfer(payer, payee, biometricCredential=credential)).json()["code"] == "wallet_frozen"


async def test_withdrawal_does_not_accept_credential(payer, request_withdrawal, credential):
    assert (await request_withdrawal(payer, pin=None, biometricCredential=credential)).status_code == 422


async def test_transfer_without_pin_or_credential_returns_422(payer, payee, send_transfer):
    assert (await send_transfer(payer, payee, pin=None)).status_code == 422
