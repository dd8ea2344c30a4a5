from enum import StrEnum


class OrderKind(StrEnum):
    RIDE = "ride"
    FOOD = "food"
    COURIER = "courier"


class ParcelSize(StrEnum):
    SMALL = "S"
    MEDIUM = "M"
    LARGE = "L"
