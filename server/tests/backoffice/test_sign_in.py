import asyncio
from dataclasses import replace

import pytest
from typer.testing import CliRunner

from dev.operators import OPERATOR_EMAIL
from serba import production
from serba.api import create_api
from serba.backoffice import cli, operators
from serba.infrastructure.clock import SystemClock
from serba.infrastructure.errors import RateLimitedError
from serba.infrastructure.resources import Resources

SIGN_IN_PATH = "/admin/login"


@pytest.fixture
def run_command(resources, monkeypatch):
    def create_resources():
        return Resources(resources.settings, resources.providers, SystemClock())

    monkeypatch.setattr(production, "create_production_resources", create_resources)
    return lambda *arguments, password="": asyncio.to_thread(
        CliRunner().invoke, cli.cli, arguments, input=f"{password}\n{password}\n"
    )


async def test_sign_in_ignores_email_case(signed_out_operator):
    response = await signed_out_operator.sign_in(email=f" {OPERATOR_EMAIL.upper()} ")

    assert response.url.path == "/admin/"


async def test_wrong_password_is_refused(signed_out_operator):
    response = await signed_out_operator.sign_in(password="wrong")

    assert response.status_code == 401
    assert (await signed_out_operator.get("/")).url.path == SIGN_IN_PATH


async def test_eleventh_attempt_is_rate_limited(signed_out_operator):
    for _ in range(10):
        await signed_out_operator.sign_in(password="wrong")

    response = await signed_out_operator.sign_in()

    assert response.status_code == 429
    assert "Try again in 15 min." in response.visible_text


async def test_addresses_of_one_ipv6_subscriber_share_sign_in_limit(open_uow, monkeypatch):
    monkeypatch.setattr(operators, "ADDRESS_SIGN_IN_LIMIT", replace(operators.ADDRESS_SIGN_IN_LIMIT, max_count=1))
    async with open_uow() as uow:
        await operators.sign_in(uow, email="a@serba.test", password="wrong", client_address="2001:db8::1")

        with pytest.raises(RateLimitedError):
            await operators.sign_in(uow, email="b@serba.test", password="wrong", client_address="2001:db8::2")


async def test_session_expires_after_12_hours(operator, clock):
    clock.advance(hours=12)

    assert (await operator.get("/")).url.path == SIGN_IN_PATH


async def test_sign_out_invalidates_copied_cookie(operator):
    cookies = dict(operator.client.cookies)
    await operator.post("/admin/logout")

    operator.client.cookies = cookies

    assert (await operator.get("/")).url.path == SIGN_IN_PATH


async def test_sign_in_is_audited(operator, list_audit_entries):
    assert [entry.action_name for entry in await list_audit_entries("operators")] == ["create", "sign-in"]


async def test_create_command_makes_working_account(signed_out_operator, run_command):
    await run_command("create", "ani@serba.test", "Ani", password="correct horse battery")

    response = await signed_out_operator.sign_in("ani@serba.test", "correct horse battery")

    assert response.url.path == "/admin/"


async def test_create_command_refuses_short_password(run_command):
    result = await run_command("create", "ani@serba.test", "Ani", password="short")

    assert result.exit_code == 2
    assert "MIN_PASSWORD_LENGTH=12" in result.output


async def test_deactivate_command_ends_session(operator, run_command):
    await run_command("deactivate", OPERATOR_EMAIL)

    assert (await operator.get("/")).url.path == SIGN_IN_PATH


async def test_reset_password_command_ends_session(operator, run_command):
    await run_command("reset-password", OPERATOR_EMAIL, password="correct horse battery")

    assert (await operator.get("/")).url.path == SIGN_IN_PATH


def test_openapi_has_no_operator_route():
    assert [path for path in create_api().openapi()["paths"] if path.startswith("/admin")] == []
