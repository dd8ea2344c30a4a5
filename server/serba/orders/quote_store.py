"""Quotes live in Redis: losing one costs only a new quote, and the order table keeps each from being used twice."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from serba.geo.routing import Route
from serba.geo.schemas import Location, Vehicle
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.resources import Resources
from serba.orders.errors import QuoteExpiredError
from serba.orders.rules import QUOTE_LIFETIME
from serba.pricing.schemas import OrderKind, ParcelSize
from serba.restaurants.cart import CartLine


class Parcel(BaseModel):
    size: ParcelSize
    weight_kg: float


class Quote(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    user_id: UUID
    created_at: datetime
    kind: OrderKind
    vehicle: Vehicle
    pickup: Location
    dropoff: Location
    route: Route
    fare: int
    discount: int = 0
    promo_code: str | None = None
    parcel: Parcel | None = None
    restaurant_id: UUID | None = None
    items: list[CartLine] = []
    # Set on the quote for a change of this order's drop-off.
    order_id: UUID | None = None
    is_after_pickup: bool = False

    @property
    def subtotal(self) -> int:
        return sum(item.price * item.qty for item in self.items)

    @property
    def undiscounted_total(self) -> int:
        return self.subtotal + self.fare


def get_quote_key(resources: Resources, quote_id: UUID) -> str:
    return resources.get_redis_key(f"quote:{quote_id}")


async def save_quotes(resources: Resources, quotes: list[Quote]) -> None:
    async with resources.redis.pipeline(transaction=False) as pipeline:
        for quote in quotes:
            # The Redis expiry frees memory only; `created_at` decides.
            pipeline.set(get_quote_key(resources, quote.id), quote.model_dump_json(), ex=2 * QUOTE_LIFETIME)
        await pipeline.execute()


async def get_valid_quote(
    resources: Resources, quote_id: UUID, *, user_id: UUID, order_id: UUID | None = None
) -> Quote:
    stored_quote = await resources.redis.get(get_quote_key(resources, quote_id))
    if stored_quote is None:
        raise QuoteExpiredError(quote_id=quote_id)
    quote = Quote.model_validate_json(stored_quote)
    if quote.user_id != user_id or quote.order_id != order_id:
        raise NotFoundError(resource="quote")
    if resources.clock.now() >= quote.created_at + QUOTE_LIFETIME:
        raise QuoteExpiredError(quote_id=quote_id)
    return quote
