"""Confirms each food order after a few seconds, then marks it ready. A dish note of "tolak" makes it reject."""

import asyncio
from datetime import datetime, timedelta

from sqlalchemy import select

from dev.fake_restaurant import RestaurantAnswer, answer_order
from dev.resources import DevResources
from serba.orders.models import IS_ACTIVE_ORDER, Order
from serba.orders.values import RestaurantStatus

CONFIRMATION_DELAY = timedelta(seconds=4)
COOKING_TIME = timedelta(seconds=15)
REJECTION_NOTE = "tolak"
POLL_INTERVAL_SECONDS = 1


def choose_answer(order: Order, now: datetime) -> RestaurantAnswer | None:
    age = now - order.created_at
    if order.restaurant_status == RestaurantStatus.PENDING and age >= CONFIRMATION_DELAY:
        return "rejected" if any(line.note.lower() == REJECTION_NOTE for line in order.items) else "confirmed"
    if order.restaurant_status == RestaurantStatus.CONFIRMED and age >= CONFIRMATION_DELAY + COOKING_TIME:
        return "ready"
    return None


async def run_simulator(resources: DevResources) -> None:
    while True:
        async with resources.create_session() as session:
            orders = list(await session.scalars(select(Order).where(IS_ACTIVE_ORDER)))
        for order in orders:
            if order.restaurant_id and (answer := choose_answer(order, resources.clock.now())):
                # A refusal means that the order has just ended.
                await answer_order(resources, restaurant_id=order.restaurant_id, order_id=order.id, answer=answer)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
