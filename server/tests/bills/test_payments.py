import asyncio

import pytest

from dev.logins import TEST_PIN
from serba.bills.catalogue import BillCategory


@pytest.mark.parametrize(
    ("fields", "expected_total"),
    [
        ({"category": "mobile_credit", "productCode": "xl_25", "customerNumber": "+62 817-1234-5678"}, 26_000),
        ({"category": "electricity", "productCode": "pln_prepaid_100", "customerNumber": "1423 5567 890"}, 102_500),
        ({"category": "emoney", "productCode": "brizzi_50", "customerNumber": "6013-5001-2345-6789"}, 51_500),
        ({"category": "game_voucher", "productCode": "steam_50", "customerNumber": "081234500123"}, 50_000),
    ],
)
async def test_prepaid_product_is_paid(bill_payer, get_bill_payment, fields, expected_total):
    payment = await get_bill_payment(await bill_payer.post("/bills/payments", {**fields, "pin": TEST_PIN}))

    assert (payment["status"], payment["total"], bool(payment["token"])) == ("success", expected_total, True)
    assert await bill_payer.get_balance() == 500_000 - expected_total


async def test_every_category_has_a_provider(bill_payer):
    providers = (await bill_payer.get("/bills/providers")).json()["items"]

    assert {provider["category"] for provider in providers} == set(BillCategory)


async def test_products_are_listed_cheapest_first_with_the_fee_included(bill_payer):
    response = await bill_payer.get("/bills/products", category="mobile_credit", providerCode="tri")

    assert [product["price"] for product in response.json()["items"]] == [
        6_000,
        11_000,
        21_000,
        26_000,
        51_000,
        101_000,
    ]


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"amount": 1}, "invalid_request"),
        ({"productCode": None}, "invalid_request"),
        ({"customerNumber": None}, "invalid_customer_number"),
        ({"productCode": "xl_25"}, "bill_product_unavailable"),
        ({"productCode": "pln_prepaid_500"}, "insufficient_balance"),
        ({"expectedTotal": 101_000}, "bill_price_changed"),
        ({"pin": "000111"}, "wrong_pin"),
        (
            {"category": "mobile_credit", "productCode": "xl_25", "customerNumber": "081234500123"},
            "mobile_operator_mismatch",
        ),
        ({"category": "game_voucher", "productCode": "mobile_legends_86"}, "invalid_request"),
    ],
)
async def test_refused_payment_moves_no_money(bill_payer, buy_electricity_token, providers, fields, code):
    response = await buy_electricity_token(**fields)

    assert response.json()["code"] == code
    assert await bill_payer.get_balance() == 500_000
    assert providers.biller.payment_log.read_messages() == []


async def test_secondary_id_reaches_the_biller(buy_electricity_token, providers):
    await buy_electricity_token(
        "12345678", category="game_voucher", productCode="mobile_legends_86", secondaryId="2041"
    )

    assert providers.biller.payment_log.read_messages()[0]["secondaryId"] == "2041"


async def test_repeated_idempotency_key_reaches_the_biller_once(buy_electricity_token, providers):
    first_response = await buy_electricity_token(idempotency_key="key")

    second_response = await buy_electricity_token(idempotency_key="key")

    assert second_response.json() == first_response.json()
    assert len(providers.biller.payment_log.read_messages()) == 1


async def test_same_number_is_refused_within_2_minutes(buy_electricity_token, clock):
    await buy_electricity_token("14235567890")
    clock.advance(seconds=119)

    error = (await buy_electricity_token("1423-5567-890", productCode="pln_prepaid_20")).json()

    assert (error["code"], error["details"]) == ("duplicate_bill_payment", {"retryAfterSeconds": 1})


async def test_same_number_is_accepted_after_2_minutes(buy_electricity_token, clock):
    await buy_electricity_token()
    clock.advance(minutes=2)

    assert (await buy_electricity_token()).status_code == 201


async def test_refunded_payment_can_be_retried_at_once(buy_electricity_token, run_bill_checks):
    await buy_electricity_token("14235569999")
    await run_bill_checks()

    assert (await buy_electricity_token("14235569999")).status_code == 201


async def test_parallel_payments_of_one_number_succeed_once(buy_electricity_token, create_user):
    users = [await create_user(balance=500_000, pin=TEST_PIN) for _ in range(3)]

    responses = await asyncio.gather(*(buy_electricity_token(user=user) for user in users * 2))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


async def test_payment_of_another_user_returns_404(buy_electricity_token, create_user):
    payment_id = (await buy_electricity_token()).json()["id"]

    assert (await (await create_user()).get(f"/bills/payments/{payment_id}")).status_code == 404


async def test_payments_are_listed_newest_first(bill_payer, buy_electricity_token):
    await buy_electricity_token("14235567891")
    await buy_electricity_token("14235567892")

    payments = (await bill_payer.get("/bills/payments")).json()["items"]

    assert [payment["customerNumber"] for payment in payments] == ["14235567892", "14235567891"]
