import math
from datetime import time
from itertools import pairwise
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Float,
    Select,
    SQLColumnExpression,
    Text,
    func,
    literal,
    literal_column,
    select,
    tuple_,
    union,
)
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
SCANNED_ROW_COUNT = 300
DISTANCE_CURSOR = TypeAdapter(tuple[FiniteFloat, UUID])


def inline_pattern(pattern: str) -> ColumnElement[str]:
    """An inline value lets the planner estimate how many rows match it."""
    return literal(pattern, literal_execute=True)


def match_words(search_text: SQLColumnExpression[str], words: list[str]) -> list[ColumnElement[bool]]:
    """Each word must start a word of one name, in any order. `words` hold only letters and digits."""
    pair_patterns = [f"(?n) {first}.* {second}| {second}.* {first}" for first, second in pairwise(words)]
    return [
        *(search_text.like(inline_pattern(f"% {word}%")) for word in words),
        # IS TRUE keeps a pattern from the trigram index, which would return every menu that has both words anywhere.
        *(search_text.regexp_match(inline_pattern(pattern)).is_(True) for pattern in pair_patterns),
    ]


def select_nearest(origin: Coordinates, cuisine: Cuisine | None, page: PageRequest) -> Select[Restaurant, float]:
    """Select without a radius: PostgreSQL underestimates that condition, and would sort every row inside it."""
    center = func.point(math.radians(origin.lng), math.asinh(math.tan(math.radians(origin.lat))))
    distance = literal_column(MERCATOR_POINT_SQL, Text).op("<->", return_type=Float())(center).label("distance")
    statement = select(Restaurant, distance).where(Restaurant.is_listed)
    if cuisine:
        statement = statement.where(Restaurant.cuisine == cuisine)
    if page.cursor:
        statement = statement.where(tuple_(distance, Restaurant.id) > decode_cursor(DISTANCE_CURSOR, page.cursor))
    # A second sort column would stop the GiST index from supplying the order, so the caller sorts the ties.
    return statement.order_by(distance).fetch(page.limit + 1, with_ties=True)


def select_matches(nearest: Select[Restaurant, float], words: list[str], row_count: int) -> Select[Restaurant, float]:
    """Scan the nearest restaurants, and use the text indexes only if that finds fewer than `row_count`.

    The planner cannot choose between the two, because it takes the words of one dish name to be independent.
    """
    nearest_ids = nearest.with_only_columns(Restaurant.id, nearest.selected_columns.distance)
    scanned = nearest_ids.add_columns(Restaurant.search_text).fetch(SCANNED_ROW_COUNT, with_ties=True).subquery()
    scanned_matches = (
        select(scanned.c.id, scanned.c.distance)
        .where(*match_words(scanned.c.search_text, words))
        .order_by(scanned.c.distance)
        .fetch(row_count, with_ties=True)
        .cte()
    )
    indexed_matches = nearest_ids.where(
        select(func.count()).select_from(scanned_matches).scalar_subquery() < row_count,
        *match_words(Restaurant.search_text, words),
    )
    # Most menus have any two common words somewhere; the keys skip those in which they share no name.
    if pair_keys := build_pair_keys(pairwise(words)):
        # The subquery hides the values from the planner, which would scan the table for a frequent key.
        hidden_keys = select(literal(pair_keys, ARRAY(Text))).scalar_subquery()
        indexed_matches = indexed_matches.where(Restaurant.word_pair_keys.contains(hidden_keys))
    matches = union(select(scanned_matches), indexed_matches).subquery()
    return (
        select(Restaurant, matches.c.distance)
        .join(matches, matches.c.id == Restaurant.id)
        .options(undefer(Restaurant.search_text), undefer(Restaurant.dish_names))
    )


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
    statement = select_nearest(origin, cuisine, page)
    if words:
        statement = select_matches(statement, words, page.limit + 1)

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
