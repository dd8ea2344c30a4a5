from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer

from serba.geo.schemas import MAX_LOCATION_TEXT_LENGTH, Coordinates
from serba.infrastructure.pagination import Page
from serba.infrastructure.schemas import Name, Note, RequestModel, ResponseModel, Text
from serba.restaurants.models import Cuisine

MAX_DISH_PRICE = 10_000_000


def reject_time_zone(value: time) -> time:
    if value.tzinfo:
        raise ValueError("An opening time is local and takes no time zone")
    return value


CatalogueCode = Annotated[Text, Field(min_length=1, max_length=64)]
DishPrice = Annotated[int, Field(strict=True, ge=1, le=MAX_DISH_PRICE)]
LocalTime = Annotated[time, AfterValidator(reject_time_zone)]
# OpenAPI's time format requires an offset, so a local time is a plain HH:MM string.
LocalTimeText = Annotated[time, PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json")]


class RestaurantInput(Coordinates):
    code: CatalogueCode
    name: Name
    cuisine: Cuisine
    address: Annotated[Text, Field(min_length=1, max_length=MAX_LOCATION_TEXT_LENGTH)]
    opens_at: LocalTime = time.min
    closes_at: LocalTime = time.min
    is_listed: bool = True


class MenuItemInput(RequestModel):
    code: CatalogueCode
    section: Name
    sort_order: Annotated[int, Field(strict=True, ge=0, le=1_000_000)] = 0
    name: Name
    description: Note = ""
    price: DishPrice
    available: bool = True


class RestaurantProfile(ResponseModel):
    id: UUID
    name: str
    cuisine: Cuisine
    address: str
    lat: float
    lng: float
    photo_url: str | None
    thumbnail_url: str | None
    opens_at: LocalTimeText
    closes_at: LocalTimeText
    is_accepting_orders: bool


class RestaurantResponse(RestaurantProfile):
    is_open: bool


class NearbyRestaurant(RestaurantResponse):
    distance_km: float = Field(description="Straight-line distance.")
    matched_dish_names: list[str] = Field(description="Up to two dishes that match `query`.")


class MenuItemResponse(ResponseModel):
    id: UUID
    section: str
    name: str
    description: str
    price: int
    available: bool
    photo_url: str | None
    thumbnail_url: str | None


class MenuResponse(Page[MenuItemResponse]):
    """The whole menu in one page."""

    restaurant: RestaurantResponse
    min_delivery_fee: int
