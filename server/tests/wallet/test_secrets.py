import logging
import re

import pytest
from sqlalchemy import text

from dev.logins import TEST_PIN
from serba.infrastructure.database import Base
from tests.fixtures.payments import NEW_PIN, WRONG_PIN, issue_credential


@pytest.fixture
async def secret_flow(payer, payee, client, providers, send_transfer, caplog):
    """Send each kind of secret in accepted, refused and malformed requests. Return the secrets and the responses."""
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    credential = await issue_credential(payer)
    await client.post("/auth/code", json={"phone": payer.phone})
    code = providers.sms.find_latest_code(payer.phone)
    responses = [
        await send_transfer(payer, payee),
        await send_transfer(payer, payee, biometricCredential=credential),
        await send_transfer(payer, payee, pin=WRONG_PIN),
        await send_transfer(payer, payee, pin=f"{TEST_PIN}x"),
        await send_transfer(payer, payee, pin=TEST_PIN, biometricCredential=credential),
        await payer.post("/me/pin/reset", {"code": code, "pin": NEW_PIN, "token": payer.token}),
        await payer.post("/me/pin/reset", {"code": code, "pin": NEW_PIN}),
    ]
    return [TEST_PIN, WRONG_PIN, NEW_PIN, code, credential, payer.token], responses


def find_secrets(secrets, content):
    # Six digits can occur by chance inside an id, a hash or a timestamp.
    return [secret for secret in secrets if re.search(rf"(?<![\w.]){re.escape(secret)}(?![0-9a-f])", content)]


async def test_responses_contain_no_secret(secret_flow):
    secrets, responses = secret_flow

    assert [response.status_code for response in responses] == [201, 201, 409, 422, 422, 422, 204]
    assert find_secrets(secrets, "\n".join(response.text for response in responses)) == []


async def test_logs_contain_no_secret(secret_flow, caplog):
    secrets, _ = secret_flow
    log_text = "\n".join(record.getMessage() for record in caplog.get_records("setup"))

    assert "/wallet/transfers" in log_text
    assert find_secrets(secrets, log_text) == []


async def test_database_contains_no_secret(secret_flow, open_uow):
    secrets, _ = secret_flow

    async with open_uow() as uow:
        rows = [
            row
            for table in Base.metadata.sorted_tables
            for row in await uow.session.scalars(text(f"SELECT to_jsonb(item)::text FROM {table.name} item"))
        ]

    assert find_secrets(secrets, "\n".join(rows)) == []
