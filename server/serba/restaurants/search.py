import math
from datetime import time
from itertools import pairwise
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ARRAY, ColumnElement, Float, Select, Text, cast, func, literal, literal_column, select, tuple_
from sqlalchemy.orm import undefer

from serba.geo.distance import calculate_distance_meters
from serba.geo.schemas import Coordinates
from serba.infrastructure.pagination import Page, PageRequest, decode_cursor, encode_cursor
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.pricing.fares import round_to_km
from serba.restaurants.models import MERCATOR_POINT_SQL, Cuisine, Restaurant
from serba.restaurants.opening_hours import get_local_time
from serba.restaurants.schemas import NearbyRestaurant
from serba.restaurants.search_text import build_pair_keys, find_matching_dishes, split_words
from serba.restaurants.service import is_within_delivery_radius, serialize_restaurant

MAX_WORD_COUNT = 8
MAX_MATCHED_DISH_COUNT = 2
DISTANCE_CURSOR = TypeAdapter(tuple[FiniteFloat, UUID])


def match_words(words: list[str]) -> list[ColumnElement[bool]]:
    """Each word must start a word of one name, in any order. `words` hold only letters and digits."""
    # Inline patterns let the planner choose the trigram index for a rare word and the distance index for a common one.
    if len(words) == 1:
        return [Restaurant.search_text.like(literal(f"% {words[0]}%", literal_execute=True))]
    patterns = [f"(?n) {first}.* {second}| {second}.* {first}" for first, second in pairwise(words)]
    # Most menus have any two common words somewhere; the keys skip those in which they share no name.
    pair_keys = cast(literal(build_pair_keys(pairwise(words)), ARRAY(Text), literal_execute=True), ARRAY(Text))
    return [
        Restaurant.word_pair_keys.contains(pair_keys),
        *(Restaurant.search_text.regexp_match(literal(pattern, literal_execute=True)) for pattern in patterns),
    ]


def select_nearest(origin: Coordinates, page: PageRequest) -> Select[Restaurant, float]:
    """Select without a radius: PostgreSQL underestimates that condition, and would sort every row inside it."""
    center = func.point(math.radians(origin.lng), math.asinh(math.tan(math.radians(origin.lat))))
    distance = literal_column(MERCATOR_POINT_SQL, Text).op("<->", return_type=Float())(center)
    statement = select(Restaurant, distance).where(Restaurant.is_listed)
    if page.cursor:
        statement = statement.where(tuple_(distance, Restaurant.id) > decode_cursor(DISTANCE_CURSOR, page.cursor))
    # A second sort column would stop the GiST index from supplying the order, so the caller sorts the ties.
    return statement.order_by(distance).fetch(page.limit + 1, with_ties=True)


def serialize_result(
    restaurant: Restaurant, *, origin: Coordinates, words: list[str], local_time: time
) -> NearbyRestaurant:
    dish_names = find_matching_dishes(restaurant.search_text, restaurant.dish_names, words) if words else []
    return NearbyRestaurant(
        **dict(serialize_restaurant(restaurant, local_time)),
        distance_km=round_to_km(round(calculate_distance_meters(origin, restaurant.location))),
        matched_dish_names=dish_names[:MAX_MATCHED_DISH_COUNT],
    )


async def search_restaurants(
    uow: UnitOfWork, *, origin: Coordinates, query: str, cuisine: Cuisine | None, page: PageRequest
) -> Page[NearbyRestaurant]:
    words = split_words(query)[:MAX_WORD_COUNT]
    if query.strip() and not words:
        return Page(items=[])
    statement = select_nearest(origin, page)
    if cuisine:
        statement = statement.where(Restaurant.cuisine == cuisine)
    if words:
        statement = statement.where(*match_words(words))
        statement = statement.options(undefer(Restaurant.search_text), undefer(Restaurant.dish_names))

    restaurants = {
        (distance, restaurant.id): restaurant
        for restaurant, distance in await uow.session.execute(statement)
        if is_within_delivery_radius(restaurant, origin)
    }
    sort_keys = sorted(restaurants)[: page.limit]
    local_time = get_local_time(uow)
    return Page(
        items=[
            serialize_result(restaurants[key], origin=origin, words=words, local_time=local_time) for key in sort_keys
        ],
        next_cursor=encode_cursor(DISTANCE_CURSOR, sort_keys[-1]) if len(restaurants) > page.limit else None,
    )
