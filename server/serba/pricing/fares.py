"""Fares in rupiah. A distance is a whole number of hectometers (0.1 km), so no float touches an amount."""

from typing import NamedTuple

from serba.pricing.schemas import ParcelSize

METERS_PER_HECTOMETER = 100
HECTOMETERS_PER_KM = 10
FARE_STEP = 500


class Tariff(NamedTuple):
    base_fare: int
    fare_per_km: int
    min_fare: int
    included_km: int = 0


MOTORCYCLE_TARIFF = Tariff(base_fare=10_000, fare_per_km=2_500, min_fare=10_000)
CAR_TARIFF = Tariff(base_fare=15_000, fare_per_km=4_500, min_fare=15_000)
FOOD_DELIVERY_TARIFF = Tariff(base_fare=8_000, fare_per_km=2_000, min_fare=8_000, included_km=3)
PARCEL_SURCHARGES = {ParcelSize.SMALL: 0, ParcelSize.MEDIUM: 5_000, ParcelSize.LARGE: 10_000}


def round_to_hectometers(distance_meters: int) -> int:
    """Round half up."""
    return (distance_meters + METERS_PER_HECTOMETER // 2) // METERS_PER_HECTOMETER


def round_to_km(distance_meters: int) -> float:
    """Return the distance that users see, which is the one that the fare uses."""
    return round_to_hectometers(distance_meters) / HECTOMETERS_PER_KM


def calculate_fare(tariff: Tariff, distance_meters: int, parcel_size: ParcelSize | None = None) -> int:
    charged_hectometers = max(0, round_to_hectometers(distance_meters) - tariff.included_km * HECTOMETERS_PER_KM)
    distance_fare = tariff.fare_per_km * charged_hectometers // HECTOMETERS_PER_KM
    surcharge = PARCEL_SURCHARGES[parcel_size] if parcel_size else 0
    fare = max(tariff.base_fare + distance_fare, tariff.min_fare) + surcharge
    return (fare + FARE_STEP - 1) // FARE_STEP * FARE_STEP


def calculate_earning(fare: int, commission_pct: int) -> int:
    """Return the driver's share of the undiscounted fare, rounded down."""
    return fare * (100 - commission_pct) // 100
