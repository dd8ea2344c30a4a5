from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from serba.pricing.fares import (
    CAR_TARIFF,
    FOOD_DELIVERY_TARIFF,
    MOTORCYCLE_TARIFF,
    calculate_earning,
    calculate_fare,
    round_to_km,
)
from serba.pricing.schemas import ParcelSize

distances = st.integers(0, 100_000)
tariffs = st.sampled_from([MOTORCYCLE_TARIFF, CAR_TARIFF, FOOD_DELIVERY_TARIFF])


@pytest.mark.parametrize(("meters", "expected_km"), [(0, 0), (49, 0), (50, 0.1), (3949, 3.9), (3950, 4), (4250, 4.3)])
def test_distance_rounds_half_up_to_tenth_of_km(meters, expected_km):
    assert round_to_km(meters) == expected_km


@pytest.mark.parametrize(
    ("meters", "expected_fare"),
    [(0, 10_000), (50, 10_500), (4000, 20_000), (4049, 20_000), (4050, 20_500), (4200, 20_500), (100_000, 260_000)],
)
def test_motorcycle_fare_follows_tariff(meters, expected_fare):
    assert calculate_fare(MOTORCYCLE_TARIFF, meters) == expected_fare


@pytest.mark.parametrize(("meters", "expected_fare"), [(0, 15_000), (4000, 33_000), (4100, 33_500), (4200, 34_000)])
def test_car_fare_follows_tariff(meters, expected_fare):
    assert calculate_fare(CAR_TARIFF, meters) == expected_fare


@pytest.mark.parametrize(("meters", "expected_fee"), [(100, 8_000), (3049, 8_000), (3050, 8_500), (4000, 10_000)])
def test_delivery_fee_charges_only_beyond_3_km(meters, expected_fee):
    assert calculate_fare(FOOD_DELIVERY_TARIFF, meters) == expected_fee


@pytest.mark.parametrize(("size", "expected_fare"), [("S", 20_000), ("M", 25_000), ("L", 30_000)])
def test_parcel_size_adds_surcharge(size, expected_fare):
    assert calculate_fare(MOTORCYCLE_TARIFF, 4000, ParcelSize(size)) == expected_fare


def test_earning_rounds_down():
    assert calculate_earning(10_501, commission_pct=20) == 8_400


@given(tariffs, distances)
def test_fare_is_smallest_multiple_of_500_that_covers_displayed_distance(tariff, meters):
    charged_km = max(0, Fraction(str(round_to_km(meters))) - tariff.included_km)
    exact_fare = tariff.base_fare + tariff.fare_per_km * charged_km

    fare = calculate_fare(tariff, meters)

    assert fare % 500 == 0
    assert exact_fare <= fare < exact_fare + 500


@given(tariffs, distances, distances)
def test_longer_trip_never_costs_less(tariff, meters, extra_meters):
    assert calculate_fare(tariff, meters) <= calculate_fare(tariff, meters + extra_meters)
