import httpx
import pytest

from serba.providers.errors import ProviderError

PHONE = "+6281234500123"


@pytest.fixture
def request_code(session_app, resources):
    async def request_code(phone, client_address="192.0.2.1"):
        transport = httpx.ASGITransport(session_app, client=(client_address, 50_000))
        async with httpx.AsyncClient(transport=transport, base_url="http://serba.test") as client:
            return await client.post("/auth/code", json={"phone": phone})

    return request_code


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_address_limit_counts_all_numbers_of_one_network(
    request_code, settings, monkeypatch, first_address, second_address, expected_status
):
    monkeypatch.setattr(settings, "codes_per_address_per_hour", 1)
    await request_code("081234500001", first_address)

    assert (await request_code("081234500002", second_address)).status_code == expected_status


async def test_total_limit_counts_all_addresses(request_code, settings, monkeypatch, providers):
    monkeypatch.setattr(settings, "codes_per_hour", 1)
    await request_code("081234500001", "192.0.2.1")

    response = await request_code(PHONE, "192.0.2.2")

    assert (response.status_code, response.json()["details"]["limitName"]) == (429, "codes_in_total")
    assert providers.sms.find_latest_code(PHONE) is None


async def test_refused_address_does_not_use_the_total_limit(request_code, settings, monkeypatch):
    monkeypatch.setattr(settings, "codes_per_address_per_hour", 1)
    monkeypatch.setattr(settings, "codes_per_hour", 2)
    await request_code("081234500001", "192.0.2.1")
    await request_code("081234500002", "192.0.2.1")

    assert (await request_code(PHONE, "192.0.2.2")).status_code == 200


async def test_failed_sms_leaves_the_previous_code_valid(client, request_code, providers):
    async def fail_sending(message):
        raise ProviderError("sms", "TimeoutError")

    await request_code(PHONE)
    providers.sms.send_sms = fail_sending
    await request_code(PHONE)

    response = await client.post("/auth/verify", json={"phone": PHONE, "code": providers.sms.find_latest_code(PHONE)})

    assert response.status_code == 200
