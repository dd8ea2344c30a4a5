"""The production adapter and the payment flow, against a loopback server."""

import pytest

from serba.bills.payments import create_payment
from serba.bills.schemas import BillPaymentRequest
from serba.bills.tasks import refresh_products
from serba.providers.biller import HttpBiller
from serba.providers.errors import ProviderError
from serba.providers.signed_http import SIGNATURE_HEADER, sign_body


@pytest.fixture
def biller_server(provider_server, bill_payer, use_biller):
    use_biller(HttpBiller(provider_server.create_client()))
    return provider_server


def list_requests(biller_server):
    return [(request["path"], request["body"]["reference"]) for request in biller_server.requests]


async def test_products_replace_the_stored_list(biller_server, bill_payer, resources):
    product = {"code": "TSEL10", "providerCode": "telkomsel", "name": "Rp10.000", "amount": 10_200, "adminFee": 800}
    biller_server.reply_body = {"products": [product, {**product, "code": "OTHER", "providerCode": "unlisted"}]}

    await refresh_products(resources)

    assert (await bill_payer.get("/bills/products", category="mobile_credit")).json()["items"] == [
        {**product, "price": 11_000}
    ]


async def test_failed_refresh_keeps_the_stored_list(biller_server, bill_payer, resources):
    biller_server.reply_status = 500

    with pytest.raises(ProviderError):
        await refresh_products(resources)

    assert len((await bill_payer.get("/bills/products", category="electricity")).json()["items"]) == 6


async def test_inquiry_takes_the_amount_from_the_reply(biller_server, bill_payer):
    biller_server.reply_body = {
        "status": "found",
        "bill": {"inquiryReference": "T1", "amount": 88_000, "adminFee": 2_000},
    }

    response = await bill_payer.post("/bills/inquiries", {"providerCode": "pgn", "customerNumber": "0110014601"})

    assert response.json()["total"] == 90_000


async def test_payment_request_is_signed(biller_server, buy_electricity_token):
    reference = (await buy_electricity_token()).json()["reference"]

    expected_body = {
        "reference": reference,
        "providerCode": "pln_prepaid",
        "customerNumber": "14235567890",
        "secondaryId": None,
        "productCode": "pln_prepaid_100",
        "inquiryReference": None,
        "amount": 100_000,
    }
    assert biller_server.requests == [{"path": "/payments", "body": expected_body, "is_signed": True}]


async def test_timeout_leaves_the_payment_pending(biller_server, use_biller, buy_electricity_token, get_bill_payment):
    biller_server.is_unresponsive = True
    use_biller(HttpBiller(biller_server.create_client(timeout_seconds=0.05)))

    assert (await get_bill_payment(await buy_electricity_token()))["status"] == "pending"


@pytest.mark.parametrize(
    ("attribute", "value"), [("reply_status", 400), ("reply_status", 500), ("reply_secret", "other")]
)
async def test_unusable_failure_reply_refunds_nothing(
    biller_server, bill_payer, buy_electricity_token, run_bill_checks, attribute, value
):
    reference = (await buy_electricity_token()).json()["reference"]
    biller_server.reply_body = {"reference": reference, "status": "failed"}
    setattr(biller_server, attribute, value)

    await run_bill_checks()

    assert await bill_payer.get_balance() == 397_500


async def test_reply_for_another_reference_is_ignored(biller_server, bill_payer, buy_electricity_token):
    first_reference = (await buy_electricity_token("14235567891")).json()["reference"]
    biller_server.reply_body = {"reference": first_reference, "status": "failed"}

    await buy_electricity_token("14235567892")

    assert await bill_payer.get_balance() == 295_000


async def test_status_check_finds_a_success_whose_reply_was_lost(
    biller_server, buy_electricity_token, get_bill_payment, run_bill_checks
):
    response = await buy_electricity_token()
    reference = response.json()["reference"]
    biller_server.reply_body = {"reference": reference, "status": "success", "token": "4821"}

    await run_bill_checks()

    assert (await get_bill_payment(response))["token"] == "4821"
    assert list_requests(biller_server) == [("/payments", reference), ("/payments/status", reference)]


async def test_unreceived_payment_is_resent_under_the_same_reference(
    biller_server, buy_electricity_token, run_bill_checks
):
    reference = (await buy_electricity_token()).json()["reference"]
    biller_server.reply_body = {"reference": reference, "status": "not_received"}

    await run_bill_checks()

    assert list_requests(biller_server)[1:] == [("/payments/status", reference), ("/payments", reference)]


async def test_payment_committed_before_a_crash_is_sent_by_the_check(bill_payer, open_uow, run_bill_checks):
    request = BillPaymentRequest(
        category="mobile_credit", customer_number="081712345678", product_code="xl_5", pin="147258"
    )
    async with open_uow() as uow:
        payment = await create_payment(uow, user_id=bill_payer.id, request=request)

    await run_bill_checks()

    assert (await bill_payer.get(f"/bills/payments/{payment.id}")).json()["status"] == "success"


async def test_duplicated_and_late_callbacks_keep_the_first_result(
    biller_server, client, buy_electricity_token, get_bill_payment
):
    response = await buy_electricity_token()

    for status, token in [("success", "first"), ("success", "second"), ("pending", ""), ("failed", "")]:
        body = f'{{"reference": "{response.json()["reference"]}", "status": "{status}", "token": "{token}"}}'.encode()
        headers = {"Content-Type": "application/json", SIGNATURE_HEADER: sign_body(biller_server.reply_secret, body)}
        await client.post("/webhooks/biller/payments", content=body, headers=headers)

    payment = await get_bill_payment(response)
    assert (payment["status"], payment["token"]) == ("success", "first")
