import asyncio

import pytest

from dev.logins import TEST_PIN
from serba.ledger.models import AccountType
from serba.ledger.service import calculate_balance
from serba.wallet.qr.emv import decode_payload, encode_payload
from serba.wallet.qr.merchants import build_merchant_payload
from tests.fixtures.payments import QRIS_SAMPLES

PAYLOADS = {sample_id: sample["payload"] for sample_id, sample in QRIS_SAMPLES.items()}
TOTALS = {
    key: sample["expected"]["total_idr"] for key, sample in QRIS_SAMPLES.items() if sample["expected"]["total_idr"]
}


def create_inquiry(user, payload, **fields):
    return user.post("/wallet/qr-inquiries", {"payload": payload, **fields})


def pay_qr_code(user, payload, **fields):
    return user.post("/wallet/qr-payments", {"payload": payload, "pin": TEST_PIN, **fields})


async def get_own_payload(user):
    return (await user.get("/wallet/qr-code")).json()["payload"]


@pytest.mark.parametrize(("sample_id", "total"), TOTALS.items())
async def test_sample_moves_its_total_to_merchant(payer, register_merchant, open_uow, sample_id, total):
    merchant = await register_merchant(sample_id)

    await pay_qr_code(payer, PAYLOADS[sample_id])

    assert await payer.get_balance() == 500_000 - total
    async with open_uow() as uow:
        assert await calculate_balance(uow, AccountType.MERCHANT, merchant.id) == total


async def test_static_code_can_be_paid_repeatedly(payer, register_merchant):
    await register_merchant("static")

    for amount in (15_000, 500):
        await pay_qr_code(payer, PAYLOADS["static"], amount=amount)

    assert await payer.get_balance() == 484_500


async def test_inquiry_calculates_fee_for_entered_amount(payer, register_merchant):
    payload = build_merchant_payload(await register_merchant("static"), {"55": "03", "57": "0.7"})

    inquiry = (await create_inquiry(payer, payload, amount=10_001)).json()

    assert (inquiry["fee"], inquiry["total"]) == (71, 10_072)


async def test_receipt_itemizes_tip(payer, register_merchant):
    await register_merchant("tip_prompt")

    receipt = (await pay_qr_code(payer, PAYLOADS["tip_prompt"], tip=5_000)).json()

    assert receipt["amount"] == 35_000
    assert receipt["qrPayment"] == {"amount": 30_000, "tip": 5_000, "fee": 0, "billNumber": "INV0006"}


@pytest.mark.parametrize(
    ("sample_id", "fields"), [("static", {}), ("dynamic", {"amount": 1_000}), ("dynamic", {"tip": 1_000})]
)
async def test_amount_that_does_not_fit_code_is_refused(payer, register_merchant, sample_id, fields):
    await register_merchant(sample_id)

    assert (await pay_qr_code(payer, PAYLOADS[sample_id], **fields)).json()["code"] == "qr_amount_invalid"


async def test_total_above_qris_limit_is_refused(payer, register_merchant):
    await register_merchant("static")

    assert (await pay_qr_code(payer, PAYLOADS["static"], amount=10_000_001)).json()["code"] == "amount_above_maximum"


async def test_dynamic_code_is_paid_once_by_parallel_payers(create_user, register_merchant):
    await register_merchant("dynamic")
    payers = [await create_user(balance=25_000, pin=TEST_PIN) for _ in range(5)]

    await asyncio.gather(*(pay_qr_code(payer, PAYLOADS["dynamic"]) for payer in payers))

    assert sorted([await payer.get_balance() for payer in payers]) == [0, 25_000, 25_000, 25_000, 25_000]


async def test_paid_code_is_recognized_in_either_crc_case(payer, register_merchant):
    await register_merchant("lowercase_crc")
    await pay_qr_code(payer, PAYLOADS["lowercase_crc"])

    assert (await create_inquiry(payer, PAYLOADS["lowercase_crc"].upper())).json()["code"] == "qr_already_paid"


async def test_refused_payment_leaves_dynamic_code_payable(payer, create_user, register_merchant):
    await register_merchant("dynamic")
    await pay_qr_code(await create_user(pin=TEST_PIN), PAYLOADS["dynamic"])

    assert (await pay_qr_code(payer, PAYLOADS["dynamic"])).status_code == 201


async def test_inquiry_names_unknown_merchant(payer):
    inquiry = (await create_inquiry(payer, PAYLOADS["dynamic"])).json()

    assert (inquiry["merchantName"], inquiry["amount"], inquiry["isPayable"]) == ("TOKO FIKTIF DUA", 25_000, False)


async def test_inactive_merchant_is_not_paid(payer, register_merchant):
    await register_merchant("dynamic")
    await register_merchant("dynamic", is_active=False)

    assert (await pay_qr_code(payer, PAYLOADS["dynamic"])).json()["code"] == "qr_merchant_unknown"


async def test_inquiry_shows_registered_name(payer, register_merchant):
    await register_merchant("dynamic", name="Toko Asli")

    assert (await create_inquiry(payer, PAYLOADS["dynamic"])).json()["merchantName"] == "Toko Asli"


@pytest.mark.parametrize(
    ("payload", "code"),
    [
        (PAYLOADS["non_idr_currency"], "qr_currency_unsupported"),
        (PAYLOADS["static"][:-6], "qr_damaged"),
        ("https://example.com", "qr_not_recognized"),
        (
            encode_payload({"40": "0001X", "53": "360", "59": "A", "60": "B", "62": "0804DMCT"}),
            "qr_transfer_unsupported",
        ),
    ],
)
async def test_unusable_code_has_its_own_error(payer, payload, code):
    assert (await create_inquiry(payer, payload)).json()["code"] == code


async def test_users_code_shows_masked_name(payer, payee):
    inquiry = (await create_inquiry(payer, await get_own_payload(payee))).json()

    assert (inquiry["payeeType"], inquiry["merchantName"], inquiry["isPayable"]) == ("user", "De** Le*****", True)


async def test_users_code_is_paid_as_transfer(payer, payee):
    await pay_qr_code(payer, await get_own_payload(payee), amount=20_000)

    assert [(row["type"], row["amount"]) for row in await payee.list_transactions()] == [("transfer_in", 20_000)]


async def test_transfer_by_code_discloses_no_phone_number(payer, payee):
    receipt = (await pay_qr_code(payer, await get_own_payload(payee), amount=20_000)).json()

    assert receipt["counterpartyPhone"] is None
    assert (await payee.list_transactions())[0]["counterpartyPhone"] is None
    assert (await payer.get("/wallet/recent-recipients")).json()["items"] == []


async def test_transfer_limits_apply_to_users_code(payer, payee):
    response = await pay_qr_code(payer, await get_own_payload(payee), amount=9_999)

    assert response.json()["code"] == "amount_below_minimum"


async def test_own_code_is_refused(payer):
    assert (await create_inquiry(payer, await get_own_payload(payer))).json()["code"] == "self_transfer"


async def test_users_code_with_added_fee_is_damaged(payer, payee):
    fields = decode_payload(await get_own_payload(payee))
    del fields["00"], fields["63"]

    response = await create_inquiry(payer, encode_payload(fields | {"55": "02", "56": "500"}))

    assert response.json()["code"] == "qr_damaged"
