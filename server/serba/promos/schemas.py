from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from serba.infrastructure.pagination import Page
from serba.infrastructure.schemas import MAX_AMOUNT, Amount, Name, RequestModel, ResponseModel, Text
from serba.pricing.schemas import OrderKind

MAX_CODE_LENGTH = 32
MAX_PER_USER_LIMIT = 100

PromoCode = Annotated[Text, Field(min_length=1, max_length=MAX_CODE_LENGTH), AfterValidator(str.upper)]


class PromoInput(RequestModel):
    """`code` and `valid_date` together identify a promo."""

    code: PromoCode
    valid_date: date
    title: Name
    discount_pct: Annotated[int, Field(strict=True, ge=1, le=100)]
    max_discount: Amount
    min_spend: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)] = 0
    services: Annotated[list[OrderKind], Field(min_length=1, max_length=len(OrderKind))]
    per_user_limit: Annotated[int, Field(strict=True, ge=1, le=MAX_PER_USER_LIMIT)] = 1
    total_quota: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)] | None = None


class PromoTerms(ResponseModel):
    id: UUID
    code: str
    title: str
    discount_pct: int
    max_discount: int
    min_spend: int
    services: list[OrderKind]
    valid_date: date
    per_user_limit: int


class PromoResponse(PromoTerms):
    remaining_uses: int = Field(description="How many more times the caller may use the promo.")
    is_sold_out: bool


class PromoPage(Page[PromoResponse]):
    expires_in_seconds: int = Field(description="Time until the requested date ends in the service's time zone.")


class PromoOffer(ResponseModel):
    """What a promo saves on one order, or why it does not apply."""

    promo: PromoResponse
    discount: int
    error_code: str | None
    missing_amount: int | None


class PromoDiscount(ResponseModel):
    code: str
    discount: int
