from dataclasses import dataclass

import pytest
from sqlalchemy import select

from serba.ledger.models import AccountType
from serba.ledger.service import calculate_balance
from serba.orders.food import confirm_food_order
from serba.orders.models import OrderIncident
from serba.orders.tasks import check_due_orders
from tests.fixtures.orders import place_order
from tests.fixtures.partner import quote_food
from tests.fixtures.responses import get_body
from tests.geo.grid_map import create_location

# Within the 3 km that the base delivery fee of 8,000 covers.
FOOD_DROPOFF = create_location(north_meters=-2000, text="Rumah")


@pytest.fixture
async def driver(create_driver):
    """Has a balance that covers the commission of a cash order."""
    return await create_driver(balance=10_000)


@pytest.fixture
def advance_time(clock, resources):
    """Move the clock, then run the deadline task twice, which must equal running it once."""

    async def advance_time(**duration):
        clock.advance(**duration)
        await check_due_orders(resources)
        await check_due_orders(resources)

    return advance_time


@pytest.fixture
def get_account_balance(open_uow):
    async def get_account_balance(account_type, owner_id=None):
        async with open_uow() as uow:
            return await calculate_balance(uow, AccountType(account_type), owner_id)

    return get_account_balance


@pytest.fixture
def list_incidents(open_uow):
    async def list_incidents():
        async with open_uow() as uow:
            return [tuple(row) for row in await uow.session.execute(select(OrderIncident.type, OrderIncident.note))]

    return list_incidents


@dataclass
class FoodScenario:
    """By default two dishes of 25,000 with a delivery fee of 8,000."""

    customer: object
    restaurant: object
    open_uow: object

    async def get_quote(self, **fields):
        return await quote_food(self.customer, self.restaurant, note="Pedas", dropoff=FOOD_DROPOFF, **fields)

    async def create_order(self, payment_method="wallet", **quote_fields):
        return get_body(await place_order(self.customer, await self.get_quote(**quote_fields), payment_method))

    async def answer_order(self, answer, order, **fields):
        async with self.open_uow() as uow:
            await answer(uow, restaurant_id=self.restaurant.id, order_id=order["id"], **fields)

    async def create_confirmed_order(self, payment_method="wallet", **quote_fields):
        order = await self.create_order(payment_method, **quote_fields)
        await self.answer_order(confirm_food_order, order)
        return order


@pytest.fixture
async def food(customer, create_restaurant, open_uow):
    return FoodScenario(customer, await create_restaurant(), open_uow)
