import asyncio

import pytest

from tests.fixtures.orders import COURIER_CONTACTS, place_order, quote_parcel, quote_ride
from tests.fixtures.responses import get_refusal


async def count_orders(customer):
    return len((await customer.get("/orders")).json()["items"])


async def test_wallet_order_holds_total(customer, create_ride):
    await create_ride(customer)

    wallet = await customer.get_wallet()
    assert (wallet["balance"], wallet["heldAmount"]) == (80_000, 20_000)


async def test_cash_order_needs_no_balance(create_user, create_ride):
    order = await create_ride(await create_user(), payment_method="cash")

    assert order["status"] == "searching"


async def test_insufficient_balance_creates_no_order(create_user):
    customer = await create_user(balance=5_000)

    response = await place_order(customer, await quote_ride(customer))

    assert get_refusal(response) == (409, "insufficient_balance")
    assert await count_orders(customer) == 0


async def test_double_tap_creates_one_order_and_one_hold(customer):
    quote = await quote_ride(customer)

    first, second = await asyncio.gather(*(place_order(customer, quote, idempotency_key="key") for _ in range(2)))

    assert first.json() == second.json()
    assert (await count_orders(customer), await customer.get_balance()) == (1, 80_000)


async def test_retry_after_quote_expired_returns_first_order(customer, clock):
    quote = await quote_ride(customer)
    first = await place_order(customer, quote, idempotency_key="key")
    clock.advance(minutes=20)

    assert (await place_order(customer, quote, idempotency_key="key")).json() == first.json()


async def test_quote_is_used_once_by_concurrent_requests(customer):
    quote = await quote_parcel(customer)

    responses = await asyncio.gather(*(place_order(customer, quote, courier=COURIER_CONTACTS) for _ in range(3)))

    assert sorted(response.json().get("code", "") for response in responses) == ["", *["quote_already_used"] * 2]


@pytest.mark.parametrize(("age_seconds", "expected_code"), [(299, None), (300, "quote_expired")])
async def test_quote_is_valid_for_5_minutes(customer, clock, age_seconds, expected_code):
    quote = await quote_ride(customer)
    clock.advance(seconds=age_seconds)

    assert (await place_order(customer, quote)).json().get("code") == expected_code


async def test_other_users_quote_returns_404(customer, create_user):
    quote = await quote_ride(await create_user())

    assert (await place_order(customer, quote)).status_code == 404


async def test_concurrent_cash_rides_leave_one_active(customer):
    quotes = [await quote_ride(customer) for _ in range(2)]

    responses = await asyncio.gather(*(place_order(customer, quote, "cash") for quote in quotes))

    assert sorted(response.json().get("code", "") for response in responses) == ["", "active_ride_exists"]


async def test_sixth_active_order_is_refused(customer, create_parcel):
    for _ in range(5):
        await create_parcel(customer, payment_method="cash")

    response = await place_order(customer, await quote_ride(customer))

    assert get_refusal(response) == (409, "active_order_limit_reached")


async def test_parcel_without_contacts_returns_422(customer):
    assert (await place_order(customer, await quote_parcel(customer))).status_code == 422


async def test_parcel_contact_numbers_are_normalized(customer, create_parcel):
    courier = (await create_parcel(customer))["courier"]

    assert (courier["senderPhone"], courier["recipientPhone"]) == ("+6281234567890", "+6285711112222")


async def test_simultaneous_orders_share_limit_1_promo_once(customer, create_promo):
    await create_promo()
    quotes = [await quote_parcel(customer, promo_code="HEMAT20") for _ in range(2)]

    responses = await asyncio.gather(*(place_order(customer, quote, courier=COURIER_CONTACTS) for quote in quotes))

    assert sorted(response.json().get("code", "") for response in responses) == ["", "promo_limit_reached"]
    assert await customer.get_balance() == 84_000


async def test_promo_quoted_before_midnight_is_refused_after_it(customer, create_promo, clock):
    await create_promo()
    clock.advance(hours=13, minutes=59)
    quote = await quote_ride(customer, promo_code="HEMAT20")
    clock.advance(minutes=1)

    assert get_refusal(await place_order(customer, quote)) == (409, "promo_not_valid_today")


async def test_discount_that_changed_since_quote_holds_nothing(customer, create_promo):
    await create_promo()
    quote = await quote_ride(customer, promo_code="HEMAT20")
    await create_promo(discount_pct=10)

    assert get_refusal(await place_order(customer, quote)) == (409, "quote_expired")
    assert await customer.get_balance() == 100_000


async def test_refused_order_keeps_promo_use(create_user, create_promo):
    await create_promo()
    customer = await create_user()
    quote = await quote_ride(customer, promo_code="HEMAT20")
    await place_order(customer, quote, "wallet")

    assert (await place_order(customer, quote, "cash")).json()["discount"] == 4_000
