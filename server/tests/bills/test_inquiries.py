import pytest

from dev.logins import TEST_PIN
from serba.bills.tasks import delete_expired_inquiries


def create_inquiry(user, customer_number="512345678901", provider_code="pln_postpaid", **fields):
    return user.post("/bills/inquiries", {"providerCode": provider_code, "customerNumber": customer_number, **fields})


def pay_inquiry(user, inquiry_response, **fields):
    inquiry = inquiry_response.json()
    body = {"category": inquiry["provider"]["category"], "inquiryId": inquiry["id"], "pin": TEST_PIN}
    return user.post("/bills/payments", body | fields)


@pytest.mark.parametrize(
    ("category", "provider_code", "customer_number"),
    [
        ("electricity", "pln_postpaid", "512345678901"),
        ("insurance", "bpjs", "0001234567891"),
        ("water", "pam_jakarta", "10203040"),
        ("internet", "indihome", "122345678901"),
        ("gas", "pgn", "0110014601"),
        ("tv", "mnc_vision", "401234567891"),
    ],
)
async def test_postpaid_bill_is_paid(bill_payer, get_bill_payment, category, provider_code, customer_number):
    inquiry = await create_inquiry(bill_payer, customer_number, provider_code)

    payment = await get_bill_payment(await pay_inquiry(bill_payer, inquiry, customerNumber=customer_number))

    assert (payment["status"], payment["category"], payment["customerNumber"]) == ("success", category, customer_number)
    assert await bill_payer.get_balance() == 500_000 - inquiry.json()["total"]


async def test_insurance_inquiry_covers_the_month_count(bill_payer):
    inquiry = (await create_inquiry(bill_payer, "0001234567891", "bpjs", monthCount=2)).json()

    assert (inquiry["amount"], inquiry["adminFee"], len(inquiry["details"]["periods"])) == (210_000, 2_500, 2)


async def test_receipt_keeps_the_periods_of_the_inquiry(bill_payer, get_bill_payment):
    inquiry = await create_inquiry(bill_payer)

    payment = await get_bill_payment(await pay_inquiry(bill_payer, inquiry))

    assert payment["details"] == inquiry.json()["details"]


@pytest.mark.parametrize("typed_number", ["5123 4567 8901", "5123-4567-8901", "\u202a5123.4567\u20118901\u00a0\u202c"])
async def test_separators_are_removed(bill_payer, typed_number):
    assert (await create_inquiry(bill_payer, typed_number)).json()["customerNumber"] == "512345678901"


@pytest.mark.parametrize(
    ("customer_number", "status_code", "code"),
    [
        ("512345670000", 409, "customer_number_unknown"),
        ("512345670409", 409, "bill_already_paid"),
        ("512345670503", 503, "biller_unavailable"),
        ("51234567890", 422, "invalid_customer_number"),
        ("5123456789AB", 422, "invalid_customer_number"),
        ("\u0665" * 12, 422, "invalid_customer_number"),
    ],
)
async def test_each_refusal_has_its_own_code(bill_payer, customer_number, status_code, code):
    response = await create_inquiry(bill_payer, customer_number)

    assert (response.status_code, response.json()["code"]) == (status_code, code)


async def test_inquiry_expires_after_15_minutes(bill_payer, clock):
    inquiry = await create_inquiry(bill_payer)
    clock.advance(minutes=15)

    assert (await pay_inquiry(bill_payer, inquiry)).json()["code"] == "bill_inquiry_expired"


async def test_inquiry_is_deleted_a_day_after_expiry(bill_payer, clock, resources):
    inquiry = await create_inquiry(bill_payer)
    clock.advance(hours=25)

    await delete_expired_inquiries(resources)

    assert (await pay_inquiry(bill_payer, inquiry)).status_code == 404


async def test_inquiry_is_paid_at_most_once(bill_payer, clock):
    inquiry = await create_inquiry(bill_payer)
    await pay_inquiry(bill_payer, inquiry)
    clock.advance(minutes=3)

    assert (await pay_inquiry(bill_payer, inquiry)).json()["code"] == "bill_inquiry_used"


async def test_bill_with_a_pending_payment_is_not_paid_again(bill_payer, clock):
    await pay_inquiry(bill_payer, await create_inquiry(bill_payer, "512345678888"))
    clock.advance(hours=1)

    response = await pay_inquiry(bill_payer, await create_inquiry(bill_payer, "512345678888"))

    assert response.json()["code"] == "bill_payment_in_progress"


async def test_bill_paid_since_the_inquiry_is_not_paid_again(bill_payer, create_user, clock):
    other_payer = await create_user(balance=500_000, pin=TEST_PIN)
    inquiry = await create_inquiry(other_payer)
    await pay_inquiry(bill_payer, await create_inquiry(bill_payer))
    clock.advance(minutes=3)

    assert (await pay_inquiry(other_payer, inquiry)).json()["code"] == "bill_inquiry_expired"


async def test_inquiry_made_after_a_payment_is_payable(bill_payer, create_user, clock):
    other_payer = await create_user(balance=500_000, pin=TEST_PIN)
    await pay_inquiry(other_payer, await create_inquiry(other_payer))
    clock.advance(minutes=3)

    assert (await pay_inquiry(bill_payer, await create_inquiry(bill_payer))).status_code == 201


async def test_inquiry_of_another_user_returns_404(bill_payer, create_user):
    inquiry = await create_inquiry(await create_user())

    assert (await pay_inquiry(bill_payer, inquiry)).status_code == 404


@pytest.mark.parametrize("fields", [{"category": "water"}, {"customerNumber": "512345678902"}])
async def test_payment_that_contradicts_its_inquiry_returns_422(bill_payer, fields):
    assert (await pay_inquiry(bill_payer, await create_inquiry(bill_payer), **fields)).status_code == 422


async def test_prepaid_lookup_returns_the_account_holder(bill_payer):
    body = {"providerCode": "pln_prepaid", "customerNumber": "14235567890"}

    details = (await bill_payer.post("/bills/account-lookups", body)).json()

    assert details["customerName"].endswith("***")


async def test_inquiries_are_rate_limited(bill_payer):
    status_codes = [(await create_inquiry(bill_payer)).status_code for _ in range(31)]

    assert status_codes == [201] * 30 + [429]
