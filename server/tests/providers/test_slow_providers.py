import asyncio
from dataclasses import dataclass

import pytest

from dev.logins import TEST_PIN
from serba.providers.errors import ProviderError
from serba.wallet.topups.tasks import reconcile_topups

TOPUP = {"amount": 50_000, "method": "virtual_account"}
BANK_ACCOUNT = {"bank": "bca", "accountNumber": "1234567895"}
WITHDRAWAL = BANK_ACCOUNT | {"holderName": "SARI WULANDARI", "amount": 50_000, "pin": TEST_PIN}
METER = {"providerCode": "pln_prepaid", "customerNumber": "14235567890"}
BILL = {"providerCode": "pln_postpaid", "customerNumber": "512345678901"}


@dataclass
class ProviderRequest:
    path: str
    body: dict
    provider_name: str
    method_name: str


parametrize_provider_requests = pytest.mark.parametrize(
    "case",
    [
        ProviderRequest("/auth/code", {"phone": "081234500123"}, "sms", "send_sms"),
        ProviderRequest("/wallet/topups", TOPUP, "payment_gateway", "create_charge"),
        ProviderRequest("/wallet/bank-account-inquiries", BANK_ACCOUNT, "payment_gateway", "get_account_holder"),
        ProviderRequest("/wallet/withdrawals", WITHDRAWAL, "payment_gateway", "get_account_holder"),
        ProviderRequest("/bills/account-lookups", METER, "biller", "inquire_account"),
        ProviderRequest("/bills/inquiries", BILL, "biller", "inquire_account"),
    ],
    ids=lambda case: case.path,
)


@pytest.fixture
def intercept_call(providers):
    """Await `hook` before each call of a fake provider's method."""

    def intercept_call(provider_name, method_name, hook):
        provider = getattr(providers, provider_name)
        method = getattr(provider, method_name)

        async def call_after_hook(request):
            await hook()
            return await method(request)

        setattr(provider, method_name, call_after_hook)

    return intercept_call


@parametrize_provider_requests
async def test_request_holds_no_connection_during_provider_call(payer, resources, intercept_call, case):
    connection_counts = []

    async def count_connections():
        connection_counts.append(resources.engine.pool.checkedout())

    intercept_call(case.provider_name, case.method_name, count_connections)

    response = await payer.post(case.path, case.body)

    assert (response.is_success, connection_counts) == (True, [0])


@parametrize_provider_requests
async def test_provider_failure_returns_503_and_changes_no_wallet(payer, intercept_call, case):
    async def fail_call():
        raise ProviderError(case.provider_name, "TimeoutError")

    intercept_call(case.provider_name, case.method_name, fail_call)
    transactions = await payer.list_transactions()

    response = await payer.post(case.path, case.body)

    assert (response.status_code, await payer.list_transactions()) == (503, transactions)


@pytest.mark.parametrize(
    ("path", "body", "method_name"),
    [("/wallet/topups", TOPUP, "create_charge"), ("/wallet/withdrawals", WITHDRAWAL, "get_account_holder")],
)
async def test_repeat_during_provider_call_has_one_effect(payer, intercept_call, path, body, method_name):
    intercept_call("payment_gateway", method_name, asyncio.Barrier(2).wait)

    first, second = await asyncio.gather(payer.post(path, body, "key"), payer.post(path, body, "key"))

    assert first.json() == second.json()
    assert [row["status"] for row in await payer.list_transactions()] == ["pending", "success"]


async def test_slow_gateway_ends_the_batch_after_one_call(payer, resources, clock, intercept_call):
    call_times = []

    async def advance_clock_by_8_seconds():
        call_times.append(clock.now())
        clock.advance(seconds=8)

    for _ in range(3):
        await payer.post("/wallet/topups", TOPUP)
    intercept_call("payment_gateway", "get_charge_status", advance_clock_by_8_seconds)
    clock.advance(minutes=5)

    await reconcile_topups(resources)

    assert len(call_times) == 1
