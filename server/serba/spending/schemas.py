from enum import StrEnum
from typing import Annotated

from pydantic import Field

from serba.infrastructure.schemas import ResponseModel

Month = Annotated[str, Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$", max_length=7)]


class SpendingService(StrEnum):
    RIDE = "ride"
    FOOD = "food"
    COURIER = "courier"
    BILL = "bill"
    QR_PAYMENT = "qr_payment"


class ServiceSpending(ResponseModel):
    service: SpendingService
    amount: int
    payment_count: int


class SpendingSummary(ResponseModel):
    month: str = Field(description="YYYY-MM in the server's time zone.")
    previous_month: str | None = Field(description="Null in the month in which the user registered.")
    next_month: str | None = Field(description="Null in the current month.")
    total: int
    promo_savings: int
    services: list[ServiceSpending] = Field(description="The services that were used, largest amount first.")
