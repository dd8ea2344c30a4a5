from datetime import time

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.restaurants.models import Restaurant


def get_local_time(uow: UnitOfWork) -> time:
    return uow.now.astimezone(uow.settings.timezone).time()


def is_within_hours(opens_at: time, closes_at: time, local_time: time) -> bool:
    if opens_at < closes_at:
        return opens_at <= local_time < closes_at
    return local_time >= opens_at or local_time < closes_at


def is_restaurant_open(restaurant: Restaurant, local_time: time) -> bool:
    return (
        restaurant.is_listed
        and restaurant.is_accepting_orders
        and is_within_hours(restaurant.opens_at, restaurant.closes_at, local_time)
    )
