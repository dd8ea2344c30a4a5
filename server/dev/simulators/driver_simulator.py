"""Sends a simulated driver online near each order that has no candidate driver.

A person who is online in Driver mode gets the first offer, because that offer is sent before this simulator polls.
"""

import asyncio
import logging
import math
import random
from collections import deque
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select

from dev.drivers import SampleVehicle, ensure_driver
from dev.logins import ensure_user
from dev.resources import DevResources
from dev.simulators.driver_shift import DriverShift
from serba.auth.sessions import create_session_token
from serba.drivers.models import DriverProfile
from serba.drivers.positions import find_last_position
from serba.geo.distance import METERS_PER_DEGREE
from serba.geo.routing import get_router
from serba.geo.schemas import Coordinates, Vehicle
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.orders.models import IS_ACTIVE_JOB, IS_ACTIVE_ORDER, IS_OPEN_OFFER, Offer, Order
from serba.orders.tracking import find_route
from serba.orders.values import OrderStatus

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1
START_DISTANCE_METERS = 700
START_DIRECTION_COUNT = 8
STARTING_BALANCE = 1_000_000
STARTING_RATING_COUNT = 100
SAMPLE_DRIVERS = {
    "Budi Santoso": SampleVehicle(Vehicle.MOTORCYCLE, "Honda Vario", "B 3917 KQA"),
    "Joko Susilo": SampleVehicle(Vehicle.MOTORCYCLE, "Yamaha NMAX", "B 4410 TFN"),
    "Sri Wahyuni": SampleVehicle(Vehicle.MOTORCYCLE, "Honda Scoopy", "B 6235 PUL"),
    "Dedi Kurniawan": SampleVehicle(Vehicle.MOTORCYCLE, "Honda BeAT", "B 5082 SGE"),
    "Asep Saepudin": SampleVehicle(Vehicle.MOTORCYCLE, "Yamaha Aerox", "B 3356 UWM"),
    "Wayan Sudarma": SampleVehicle(Vehicle.MOTORCYCLE, "Honda PCX", "B 6774 BRT"),
    "Rahmat Hidayat": SampleVehicle(Vehicle.MOTORCYCLE, "Yamaha Mio", "B 4598 EJK"),
    "Hendra Gunawan": SampleVehicle(Vehicle.CAR, "Toyota Avanza", "B 1263 PZC"),
    "Ratna Sari": SampleVehicle(Vehicle.CAR, "Honda Brio", "B 2049 SYH"),
    "Tigor Simanjuntak": SampleVehicle(Vehicle.CAR, "Mitsubishi Xpander", "B 1887 TRV"),
}


@dataclass(frozen=True)
class SimulatedDriver:
    id: UUID
    vehicle: Vehicle
    token: str


async def sign_in_drivers(resources: DevResources) -> list[SimulatedDriver]:
    drivers = []
    async with open_unit_of_work(resources) as uow:
        for index, (name, sample) in enumerate(SAMPLE_DRIVERS.items()):
            user = await ensure_user(
                uow, phone=f"+62811990001{index:02}", name=name, balance=STARTING_BALANCE, pin=None
            )
            await ensure_driver(uow, user, sample)
            profile = await uow.session.get_one(DriverProfile, user.id)
            if not profile.rating_count:
                profile.rating_count, profile.rating_sum = STARTING_RATING_COUNT, 492 - 2 * index
            drivers.append(SimulatedDriver(user.id, sample.vehicle, create_session_token(uow, user.id)))
    return drivers


def choose_start(resources: DevResources, order: Order) -> Coordinates:
    """Return a point on a road from which the pickup can be reached."""
    offset_degrees = START_DISTANCE_METERS / METERS_PER_DEGREE
    for _ in range(START_DIRECTION_COUNT):
        angle = random.uniform(0, math.tau)
        point = Coordinates(
            lat=order.pickup.lat + offset_degrees * math.cos(angle),
            lng=order.pickup.lng + offset_degrees * math.sin(angle),
        )
        if find_route(resources.settings, point, order.pickup, order.vehicle):
            return get_router(resources.settings).find_nearest_roads(point, order.vehicle)[0].location
    return Coordinates(lat=order.pickup.lat, lng=order.pickup.lng)


class Fleet:
    def __init__(self, resources: DevResources, drivers: list[SimulatedDriver], task_group: asyncio.TaskGroup) -> None:
        self.resources = resources
        self.task_group = task_group
        self.idle_drivers = deque(drivers)
        self.shifts_by_order: dict[UUID, DriverShift] = {}

    def start_shift(self, driver: SimulatedDriver, order_id: UUID, start: Coordinates) -> None:
        shift = self.shifts_by_order[order_id] = DriverShift(self.resources, driver.token)
        self.idle_drivers.remove(driver)

        async def run_shift() -> None:
            try:
                await shift.run_shift(driver.vehicle, start)
            except Exception:
                logger.exception("The shift of driver_id=%s failed", driver.id)
            if self.shifts_by_order.get(order_id) is shift:
                del self.shifts_by_order[order_id]
            self.idle_drivers.append(driver)

        self.task_group.create_task(run_shift())

    async def resume_jobs(self) -> None:
        """Continue the jobs that a restart or a failed shift interrupted."""
        drivers = {driver.id: driver for driver in self.idle_drivers}
        async with open_unit_of_work(self.resources) as uow:
            for job in await uow.session.scalars(select(Order).where(Order.driver_id.in_(drivers), IS_ACTIVE_JOB)):
                position = await find_last_position(uow, job.get_driver_id()) or job.pickup
                self.start_shift(drivers[job.get_driver_id()], job.id, Coordinates(lat=position.lat, lng=position.lng))

    async def serve_waiting_orders(self) -> None:
        statement = select(Order).where(
            IS_ACTIVE_ORDER,
            Order.status == OrderStatus.SEARCHING,
            Order.search_deadline.is_not(None),
            ~exists().where(Offer.order_id == Order.id, IS_OPEN_OFFER),
        )
        async with self.resources.create_session() as session:
            orders = list(await session.scalars(statement))
        for order in orders:
            shift = self.shifts_by_order.get(order.id)
            is_driver_waiting = shift is not None and shift.order is None
            driver = next((driver for driver in self.idle_drivers if driver.vehicle == order.vehicle), None)
            if driver and not is_driver_waiting:
                self.start_shift(driver, order.id, choose_start(self.resources, order))


async def run_simulator(resources: DevResources) -> None:
    drivers = await sign_in_drivers(resources)
    async with asyncio.TaskGroup() as task_group:
        fleet = Fleet(resources, drivers, task_group)
        while True:
            await fleet.resume_jobs()
            await fleet.serve_waiting_orders()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
