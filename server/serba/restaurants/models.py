from datetime import time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from serba.geo.schemas import Location
from serba.infrastructure.database import Entity
from serba.infrastructure.storage import get_media_url

# Mercator preserves angles, so planar distances near one point differ from true distances by a constant factor.
MERCATOR_POINT_SQL = "point(radians(lng), asinh(tan(radians(lat))))"


class Cuisine(StrEnum):
    INDONESIAN = "indonesian"
    PADANG = "padang"
    CHICKEN = "chicken"
    NOODLES = "noodles"
    SATAY = "satay"
    SEAFOOD = "seafood"
    CHINESE = "chinese"
    JAPANESE = "japanese"
    KOREAN = "korean"
    WESTERN = "western"
    HEALTHY = "healthy"
    SNACKS = "snacks"
    DRINKS = "drinks"
    OTHER = "other"


class PhotoMixin:
    photo_key: Mapped[str | None]
    thumbnail_key: Mapped[str | None]

    @property
    def photo_url(self) -> str | None:
        return self.photo_key and get_media_url(self.photo_key)

    @property
    def thumbnail_url(self) -> str | None:
        return self.thumbnail_key and get_media_url(self.thumbnail_key)


class Restaurant(PhotoMixin, Entity):
    __tablename__ = "restaurants"
    __table_args__ = (
        Index("ix_restaurants_position", text(MERCATOR_POINT_SQL), postgresql_using="gist"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
        Index(None, "word_pair_keys", postgresql_using="gin"),
    )

    # The operator's identifier, by which imports find the row.
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(index=True)
    cuisine: Mapped[Cuisine] = mapped_column(index=True)
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # Local times. An earlier closes_at falls on the next day, and equal times mean open all day.
    opens_at: Mapped[time]
    closes_at: Mapped[time]
    # The partner's switch.
    is_accepting_orders: Mapped[bool] = mapped_column(default=True)
    # The operator's switch. An unlisted restaurant is hidden and takes no orders.
    is_listed: Mapped[bool] = mapped_column(default=True)
    # Derived by refresh_search_texts, so that a search reads no menu_items rows.
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    word_pair_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)
    dish_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, deferred=True)

    @property
    def location(self) -> Location:
        return Location(text=self.name, lat=self.lat, lng=self.lng)


class MenuItem(PhotoMixin, Entity):
    __tablename__ = "menu_items"
    __table_args__ = (UniqueConstraint("restaurant_id", "code"), CheckConstraint("price > 0", name="positive_price"))

    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id", ondelete="CASCADE"))
    # The operator's identifier within the restaurant.
    code: Mapped[str]
    section: Mapped[str]
    sort_order: Mapped[int] = mapped_column(default=0)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price: Mapped[int]
    available: Mapped[bool] = mapped_column(default=True)
