import pytest

from serba.orders import rules
from tests.fixtures.orders import quote_parcel, quote_ride
from tests.fixtures.responses import get_refusal
from tests.geo.grid_map import DROPOFF, ISLAND, OFF_ROAD, PICKUP, TOLL_DROPOFF, TOLL_PICKUP, create_location


def request_quote(customer, path="/quotes/ride", dropoff=DROPOFF, **fields):
    return customer.post(path, {"pickup": PICKUP.model_dump(), "dropoff": dropoff.model_dump(), **fields})


async def test_4_km_ride_costs_20000_by_motorcycle_and_33000_by_car(customer):
    options = (await request_quote(customer)).json()["options"]

    assert [(option["vehicle"], option["distanceKm"], option["total"]) for option in options] == [
        ("motorcycle", 4, 20_000),
        ("car", 4, 33_000),
    ]


@pytest.mark.parametrize(("vehicle", "expected"), [("motorcycle", False), ("car", True)])
async def test_only_car_option_reports_toll(customer, vehicle, expected):
    option = await quote_ride(customer, vehicle=vehicle, pickup=TOLL_PICKUP, dropoff=TOLL_DROPOFF)

    assert option["hasToll"] is expected


@pytest.mark.parametrize(
    ("dropoff", "expected_code"),
    [(create_location(49), "stops_too_close"), (OFF_ROAD, "point_too_far_from_road"), (ISLAND, "no_route")],
)
async def test_unusable_dropoff_is_refused_with_its_reason(customer, dropoff, expected_code):
    assert get_refusal(await request_quote(customer, dropoff=dropoff)) == (409, expected_code)


async def test_route_above_distance_limit_is_refused(customer, monkeypatch):
    # The test map is smaller than the real limit.
    monkeypatch.setattr(rules, "MAX_ROUTE_KM", 3)

    assert get_refusal(await request_quote(customer)) == (409, "route_too_long")


async def test_promo_lowers_total_but_not_fare(customer, create_promo):
    await create_promo()

    option = await quote_ride(customer, promo_code=" hemat20 ")

    assert (option["fare"], option["discount"], option["total"]) == (20_000, 4_000, 16_000)


async def test_unusable_promo_still_returns_price_with_reason(customer, create_promo):
    await create_promo(min_spend=28_000)

    option = await quote_ride(customer, promo_code="HEMAT20")

    assert (option["total"], option["promoErrorCode"]) == (20_000, "promo_below_min_spend")
    assert option["promoErrorDetails"]["missingAmount"] == 8_000


async def test_large_parcel_adds_10000(customer):
    assert (await quote_parcel(customer, size="L"))["total"] == 30_000


@pytest.mark.parametrize(("weight_kg", "expected_status"), [(0.9, 422), (1, 200), (20, 200), (20.1, 422)])
async def test_parcel_weight_is_1_to_20_kg(customer, weight_kg, expected_status):
    response = await request_quote(customer, "/quotes/courier", size="S", weightKg=weight_kg)

    assert response.status_code == expected_status
