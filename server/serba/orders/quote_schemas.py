from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from serba.geo.schemas import Location, Vehicle
from serba.infrastructure.schemas import RequestModel, ResponseModel
from serba.pricing.schemas import ParcelSize
from serba.promos.schemas import PromoCode
from serba.restaurants.cart import CartItems, CartLine

MIN_PARCEL_WEIGHT_KG = 1
MAX_PARCEL_WEIGHT_KG = 20


class RideQuoteRequest(RequestModel):
    pickup: Location
    dropoff: Location
    promo_code: PromoCode | None = None


class CourierQuoteRequest(RideQuoteRequest):
    size: ParcelSize
    weight_kg: Annotated[float, Field(strict=True, ge=MIN_PARCEL_WEIGHT_KG, le=MAX_PARCEL_WEIGHT_KG)]


class FoodQuoteRequest(RequestModel):
    restaurant_id: UUID
    items: CartItems
    dropoff: Location
    promo_code: PromoCode | None = None


class DropoffQuoteRequest(RequestModel):
    dropoff: Location


class QuoteOption(ResponseModel):
    quote_id: UUID
    vehicle: Vehicle
    distance_km: float
    duration_seconds: int
    polyline: str
    has_toll: bool
    fare: int = Field(description="Before the discount; for food, the delivery fee.")
    discount: int
    total: int
    promo_code: str | None
    promo_error_code: str | None = Field(description="Why the code gives no discount. Ordering it is refused.")
    promo_error_details: dict[str, Any] | None
    quote_id_without_promo: UUID | None = Field(
        default=None, description="With a `promoErrorCode`, a quote at the same total that can be ordered."
    )
    expires_in_seconds: int


class RideQuote(ResponseModel):
    options: list[QuoteOption] = Field(description="A vehicle without a route is left out.")


class FoodQuote(QuoteOption):
    subtotal: int
    items: list[CartLine]
    max_cash_subtotal: int
    is_cash_allowed: bool


class DropoffQuote(QuoteOption):
    previous_total: int
