from datetime import UTC, datetime
from uuid import uuid4

import pytest

from serba.providers.errors import ProviderError
from serba.providers.payment_gateway import ChargeRequest, HttpPaymentGateway, PayoutRequest
from serba.providers.push import HttpPushSender, PushMessage
from serba.providers.sms import HttpSmsSender, SmsMessage

SMS = SmsMessage(phone="+6281234500123", text="Halo")
CHARGE = ChargeRequest(
    reference=uuid4(),
    amount=50_000,
    method="virtual_account",
    channel="bca",
    expires_at=datetime(2027, 1, 1, tzinfo=UTC),
)


async def test_sms_is_posted_with_signature(provider_server):
    await HttpSmsSender(provider_server.create_client()).send_sms(SMS)

    assert provider_server.requests == [
        {"path": "/messages", "body": {"phone": "+6281234500123", "text": "Halo"}, "is_signed": True}
    ]


async def test_push_returns_token_validity(provider_server):
    provider_server.reply_body = {"isTokenValid": False}
    message = PushMessage(id="1", token="token", platform="ios", channel="chat", title="Budi", body="Halo", data={})

    assert (await HttpPushSender(provider_server.create_client()).send_push(message)).is_token_valid is False


async def test_charge_returns_payment_code(provider_server):
    provider_server.reply_body = {"paymentCode": "8808123"}

    assert (await HttpPaymentGateway(provider_server.create_client()).create_charge(CHARGE)).payment_code == "8808123"


async def test_charge_status_is_parsed(provider_server):
    provider_server.reply_body = {"reference": str(CHARGE.reference), "status": "success", "amount": 50_000}

    charge = await HttpPaymentGateway(provider_server.create_client()).get_charge_status(CHARGE.reference)

    assert (charge.status, charge.amount) == ("success", 50_000)


@pytest.mark.parametrize(
    ("attribute", "value", "cause"),
    [
        ("reply_status", 503, "HTTPStatusError"),
        ("reply_secret", "other-secret", "InvalidSignatureError"),
        ("reply_body", {"unexpected": 1}, "ValidationError"),
    ],
)
async def test_unusable_reply_raises_provider_error(provider_server, attribute, value, cause):
    setattr(provider_server, attribute, value)

    with pytest.raises(ProviderError, match=cause):
        await HttpPaymentGateway(provider_server.create_client()).create_charge(CHARGE)


async def test_slow_reply_raises_provider_error(provider_server):
    provider_server.is_unresponsive = True

    with pytest.raises(ProviderError, match="Timeout"):
        await HttpSmsSender(provider_server.create_client(timeout_seconds=0.05)).send_sms(SMS)


async def test_unterminated_reply_exceeds_the_overall_timeout(provider_server):
    provider_server.is_reply_unterminated = True

    with pytest.raises(ProviderError, match="TimeoutError"):
        await HttpSmsSender(provider_server.create_client(timeout_seconds=0.3)).send_sms(SMS)


@pytest.mark.parametrize("method_name", ["get_charge_status", "get_payout_status"])
async def test_reply_for_another_reference_raises_provider_error(provider_server, method_name):
    provider_server.reply_body = {"reference": str(uuid4()), "status": "success", "amount": 50_000}
    gateway = HttpPaymentGateway(provider_server.create_client())

    with pytest.raises(ProviderError, match="got a reply for"):
        await getattr(gateway, method_name)(CHARGE.reference)


async def test_payout_is_posted_with_signature(provider_server):
    request = PayoutRequest(reference=uuid4(), amount=50_000, bank="bca", account_number="0123456", holder_name="SARI")
    provider_server.reply_body = {"reference": str(request.reference), "status": "pending"}

    payout = await HttpPaymentGateway(provider_server.create_client()).create_payout(request)

    assert payout.status == "pending"
    assert provider_server.requests == [
        {"path": "/payouts", "body": request.model_dump(mode="json"), "is_signed": True}
    ]
