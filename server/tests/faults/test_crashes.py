"""Runs the workload once while processes are killed; each test then checks one invariant."""

import asyncio
import os
from collections import Counter
from contextlib import suppress
from itertools import cycle
from random import Random

import pytest
from sqlalchemy import func, select

from dev.drivers import SAMPLE_VEHICLES, ensure_driver
from dev.logins import TEST_PIN
from serba.geo.schemas import Vehicle
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.ledger.models import UserAccount
from serba.ledger.verification import find_ledger_violations
from serba.orders.models import Order
from serba.partner.keys import create_partner_key
from serba.restaurants.catalogue import upsert_menu_items, upsert_restaurant
from serba.restaurants.schemas import MenuItemInput, RestaurantInput
from serba.users.models import User
from tests.faults import invariants
from tests.faults.drivers import DriverClient
from tests.faults.network import UnreliableNetwork
from tests.faults.processes import wait_until
from tests.faults.workload import WEIGHTS_BY_KIND, Workload
from tests.fixtures.payments import issue_credential
from tests.fixtures.responses import get_body
from tests.fixtures.restaurants import DEFAULT_RESTAURANT
from tests.fixtures.users import SignedInUser
from tests.geo.grid_map import PICKUP

pytestmark = pytest.mark.xdist_group("faults")

OPERATION_COUNT = int(os.environ.get("FAULT_TEST_OPERATION_COUNT", "300"))
KILL_COUNT = int(os.environ.get("FAULT_TEST_KILL_COUNT", "5"))
KILL_ORDER = ("postgres", "api_1", "redis", "worker_1", "beat", "api_2", "worker_2")
CUSTOMER_COUNT = max(12, OPERATION_COUNT // 200)
DRIVER_COUNT = 10
CLIENT_COUNT = 6
INITIAL_BALANCE = 3_000_000
MAX_DOWNTIME_SECONDS = 2
RUN_TIMEOUT_SECONDS = 300 + OPERATION_COUNT // 5


async def create_workload(cluster, vendor, create_user, seed):
    customers = [await create_user(balance=INITIAL_BALANCE, pin=TEST_PIN) for _ in range(CUSTOMER_COUNT)]
    credentials = {customer.id: await issue_credential(customer) for customer in customers}
    async with open_unit_of_work(cluster.resources) as uow:
        restaurant_input = RestaurantInput(**DEFAULT_RESTAURANT, code="dapur", lat=PICKUP.lat, lng=PICKUP.lng)
        restaurant = await upsert_restaurant(uow, restaurant_input)
        dish_input = MenuItemInput(code="nasi", name="Nasi Goreng", section="Menu", sort_order=0, price=25_000)
        [dish] = await upsert_menu_items(uow, restaurant, [dish_input])
        partner = SignedInUser(None, restaurant.id, "", await create_partner_key(uow, restaurant.id))

    async def has_bill_products():
        return get_body(await customers[0].get("/bills/products", category="electricity"))["items"]

    await wait_until(has_bill_products)
    return Workload(UnreliableNetwork(cluster, seed), vendor, seed, customers, credentials, partner, str(dish.id))


async def create_driver_client(cluster, network, user, random):
    async with open_unit_of_work(cluster.resources) as uow:
        await ensure_driver(uow, await uow.session.get_one(User, user.id), SAMPLE_VEHICLES[Vehicle.MOTORCYCLE])
    return DriverClient(network, user, random)


async def kill_processes(cluster, workload, random):
    """Spread the kills over the operations, and let some operations start between any two."""
    for index, name in zip(range(1, KILL_COUNT + 1), cycle(KILL_ORDER), strict=False):
        due_count = max(index * OPERATION_COUNT // (KILL_COUNT + 1), len(workload.operations) + 2 * CLIENT_COUNT)

        async def is_due(due_count=due_count):
            return len(workload.operations) >= due_count

        await wait_until(is_due)
        cluster.processes[name].kill()
        workload.network.counts["kills"] += 1
        await asyncio.sleep(random.uniform(0, MAX_DOWNTIME_SECONDS))
        await cluster.start_processes(name)


async def run_under_faults(cluster, workload, drivers, random):
    async def run_client():
        while len(workload.operations) < OPERATION_COUNT or workload.network.counts["kills"] < KILL_COUNT:
            await workload.run_next_operation()

    async with asyncio.timeout(RUN_TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
        driver_tasks = [task_group.create_task(driver.run()) for driver in drivers]
        client_tasks = [task_group.create_task(run_client()) for _ in range(CLIENT_COUNT)]
        await asyncio.wait([*client_tasks, task_group.create_task(kill_processes(cluster, workload, random))])
        # The drivers disconnect during their jobs, which only the workers can then end.
        for task in driver_tasks:
            task.cancel()


async def wait_for_deadlines(resources):
    """Advance the clock only while nothing finishes, because a jump ends the batch that a worker is processing."""
    previous_counts = None

    async def is_finished():
        nonlocal previous_counts
        async with resources.create_session() as session:
            row_counts = await invariants.count_unfinished_rows(session)
        if row_counts == previous_counts:
            resources.clock.advance(600)
        previous_counts = row_counts
        return not any(row_counts.values())

    with suppress(TimeoutError):
        await wait_until(is_finished)


@pytest.fixture(scope="module")
async def workload(cluster, vendor, create_cluster_user, seed):
    workload = await create_workload(cluster, vendor, create_cluster_user, seed)
    drivers = [
        await create_driver_client(cluster, workload.network, await create_cluster_user(), Random(f"{seed}:{index}"))
        for index in range(DRIVER_COUNT)
    ]
    await run_under_faults(cluster, workload, drivers, Random(seed))
    await workload.resolve_refused_operations()
    await wait_for_deadlines(cluster.resources)
    acknowledged_counts = Counter(operation.kind for operation in workload.operations if operation.result)
    print(f"{len(workload.operations)} operations", acknowledged_counts, workload.network.counts, sep="\n")
    return workload


@pytest.fixture
async def session(cluster, workload):
    async with cluster.resources.create_session() as session:
        yield session


@pytest.fixture
async def orders(session):
    return list(await session.scalars(select(Order)))


def test_every_kind_of_operation_succeeded(workload):
    assert {operation.kind for operation in workload.operations if operation.result} == WEIGHTS_BY_KIND.keys()


def test_drivers_completed_orders(orders):
    status_counts = Counter(order.status.value for order in orders)
    print(status_counts)

    assert status_counts["completed"] > 0


def test_no_transaction_deadlocked(cluster, workload):
    assert cluster.processes["postgres"].log_path.read_text().count("deadlock detected") == 0


async def test_every_acknowledged_operation_exists_exactly_once(session, workload):
    assert await invariants.load_stored_ids(session) == invariants.list_acknowledged_ids(workload.operations)


async def test_ledger_is_balanced(session):
    assert await find_ledger_violations(session) == []


async def test_no_balance_is_negative(session):
    assert await session.scalar(select(func.min(UserAccount.balance))) >= 0


async def test_every_balance_matches_the_acknowledged_operations(session, workload, orders):
    expected_balances = invariants.calculate_expected_balances(workload, orders, INITIAL_BALANCE)

    assert await invariants.load_net_balances(session) == expected_balances


async def test_every_payment_and_order_ended_or_awaits_an_operator(session):
    assert await invariants.count_unfinished_rows(session) == {"orders": 0, "topups": 0, "bills": 0}


async def test_only_orders_that_await_an_operator_hold_money(session, orders):
    assert await invariants.load_held_amounts(session) == invariants.calculate_expected_holds(orders)
