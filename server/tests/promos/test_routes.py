from datetime import UTC, date, datetime

import pytest


async def check_code(customer, code="HEMAT20", service="ride", total=20_000):
    return (await customer.get("/promos/discount", code=code, service=service, total=total)).json()


async def test_list_returns_terms_and_remaining_uses(create_user, create_promo):
    customer = await create_user()
    promo = await create_promo(min_spend=20_000, services=["ride"])

    response = await customer.get("/promos", date="2027-01-15")

    assert response.json()["items"] == [
        {
            "id": str(promo.id),
            "code": "HEMAT20",
            "title": "Diskon 20%",
            "discountPct": 20,
            "maxDiscount": 15_000,
            "minSpend": 20_000,
            "services": ["ride"],
            "validDate": "2027-01-15",
            "perUserLimit": 1,
            "remainingUses": 1,
            "isSoldOut": False,
        }
    ]


async def test_list_omits_other_days(create_user, create_promo):
    await create_promo(valid_date=date(2027, 1, 14))

    response = await (await create_user()).get("/promos")

    assert response.json()["items"] == []


async def test_list_expires_at_jakarta_midnight(create_user):
    response = await (await create_user()).get("/promos")

    assert response.json()["expiresInSeconds"] == 14 * 3600


@pytest.mark.parametrize(
    ("day", "expected_status"), [("kemarin", 422), ("2027-02-30", 422), ("9999-12-31", 422), ("0001-01-01", 200)]
)
async def test_list_validates_date(create_user, day, expected_status):
    response = await (await create_user()).get("/promos", date=day)

    assert response.status_code == expected_status


async def test_offers_rank_by_saving_then_missing_amount(create_user, create_promo):
    await create_promo(code="RIDEONLY", services=["ride"], discount_pct=90)
    await create_promo(code="FAR", min_spend=100_000)
    await create_promo(code="NEAR", min_spend=58_000)
    await create_promo(code="CAPPED", discount_pct=50, max_discount=5_000)
    await create_promo(code="BEST")

    response = await (await create_user()).get("/promos/offers", service="food", total=50_000)

    assert [
        (offer["promo"]["code"], offer["discount"], offer["errorCode"], offer["missingAmount"])
        for offer in response.json()["items"]
    ] == [
        ("BEST", 10_000, None, None),
        ("CAPPED", 5_000, None, None),
        ("NEAR", 0, "promo_below_min_spend", 8_000),
        ("FAR", 0, "promo_below_min_spend", 50_000),
        ("RIDEONLY", 0, "promo_wrong_service", None),
    ]


async def test_code_ignores_case_and_surrounding_spaces(create_user, create_promo):
    await create_promo()

    assert await check_code(await create_user(), code="  hemat20 ") == {"code": "HEMAT20", "discount": 4_000}


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"code": "LAIN"}, "promo_unknown"),
        ({"valid_date": date(2027, 1, 16)}, "promo_not_valid_today"),
        ({"services": ["food"]}, "promo_wrong_service"),
        ({"min_spend": 20_001}, "promo_below_min_spend"),
        ({"total_quota": 0}, "promo_sold_out"),
    ],
)
async def test_each_refusal_has_its_own_code(create_user, create_promo, fields, expected_code):
    await create_promo(**fields)

    assert (await check_code(await create_user()))["code"] == expected_code


@pytest.mark.parametrize("code", ["", "   ", "A" * 33, "A\x00"])
async def test_malformed_code_is_refused(create_user, code):
    assert (await check_code(await create_user(), code=code))["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("now", "expected_code"),
    [
        (datetime(2027, 1, 14, 16, 59, tzinfo=UTC), "promo_not_valid_today"),
        (datetime(2027, 1, 14, 17, 30, tzinfo=UTC), "HEMAT20"),
        (datetime(2027, 1, 15, 16, 59, tzinfo=UTC), "HEMAT20"),
        (datetime(2027, 1, 15, 17, 0, tzinfo=UTC), "promo_not_valid_today"),
    ],
    ids=["14th 23.59 WIB", "15th 00.30 WIB", "15th 23.59 WIB", "16th 00.00 WIB"],
)
async def test_promo_day_follows_jakarta_time(create_user, create_promo, clock, now, expected_code):
    await create_promo(valid_date=date(2027, 1, 15))
    clock.current_time = now

    assert (await check_code(await create_user()))["code"] == expected_code
