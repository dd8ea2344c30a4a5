"""The driver's live position and the route to the next stop."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from serba.drivers.errors import DriverOfflineError
from serba.drivers.models import DriverProfile
from serba.drivers.positions import Position, find_last_position, get_positions, store_position
from serba.drivers.schemas import LocationReport
from serba.geo.errors import NoRouteError, PointTooFarFromRoadError
from serba.geo.routing import Route, get_router
from serba.geo.schemas import Coordinates, Location, Vehicle
from serba.infrastructure.events import get_user_channel
from serba.infrastructure.resources import Resources
from serba.infrastructure.settings import Settings
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.errors import DriverLocationUnknownError, NoActiveJobError
from serba.orders.models import IS_ACTIVE_JOB, Order
from serba.orders.rules import get_next_stop
from serba.orders.schemas import DriverLocation, DriverLocationEvent, OrderRoute
from serba.orders.values import OrderRole, OrderStatus, Stop

TRAVELLING_STATUSES = (OrderStatus.ACCEPTED, OrderStatus.PICKED_UP)
OFF_ROAD_ERRORS = (NoRouteError, PointTooFarFromRoadError)
ONLINE_DRIVER_BY_ID = (
    select(DriverProfile.vehicle, Order)
    .select_from(DriverProfile)
    .outerjoin(Order, and_(Order.driver_id == DriverProfile.user_id, IS_ACTIVE_JOB))
    .where(DriverProfile.user_id == bindparam("driver_id"), DriverProfile.online)
)


@dataclass(frozen=True)
class OnlineDriver:
    """All that handling a location needs from PostgreSQL. A socket keeps it between reports."""

    id: UUID
    vehicle: Vehicle
    job: Order | None


def get_next_stop_location(order: Order) -> Location:
    return order.pickup if get_next_stop(order) == Stop.PICKUP else order.dropoff


def find_route(settings: Settings, start: Coordinates, end: Coordinates, vehicle: Vehicle) -> Route | None:
    """Return None when a driver's position is off the road network."""
    try:
        return get_router(settings).calculate_route([start, end], vehicle)
    except OFF_ROAD_ERRORS:
        return None


def calculate_eta_seconds(settings: Settings, order: Order, position: Position) -> int | None:
    """Return None when the driver is waiting at a stop or is off the road network."""
    if order.status not in TRAVELLING_STATUSES:
        return None
    try:
        return get_router(settings).calculate_duration_seconds([position, get_next_stop_location(order)], order.vehicle)
    except OFF_ROAD_ERRORS:
        return None


def describe_location(resources: Resources, order: Order, position: Position) -> DriverLocation:
    return DriverLocation(
        order_id=order.id,
        lat=position.lat,
        lng=position.lng,
        heading=position.heading,
        recorded_at=position.received_at,
        age_seconds=max(0, int((resources.clock.now() - position.received_at).total_seconds())),
        eta_seconds=calculate_eta_seconds(resources.settings, order, position),
    )


async def get_driver_locations(resources: Resources, orders: list[Order]) -> dict[UUID, DriverLocation]:
    """Return the locations by order id. Only an order with an active job has one."""
    jobs = {order.driver_id: order for order in orders if order.driver_id and order.has_active_job}
    positions = await get_positions(resources, list(jobs))
    return {
        jobs[driver_id].id: describe_location(resources, jobs[driver_id], position)
        for driver_id, position in positions.items()
    }


async def load_online_driver(uow: UnitOfWork, driver_id: UUID) -> OnlineDriver:
    vehicle, job = (await uow.session.execute(ONLINE_DRIVER_BY_ID, {"driver_id": driver_id})).first() or (None, None)
    if vehicle is None:
        raise DriverOfflineError()
    return OnlineDriver(driver_id, vehicle, job)


async def publish_location(resources: Resources, order: Order, location: DriverLocation) -> None:
    channel = resources.get_redis_key(get_user_channel(order.user_id))
    await resources.redis.publish(channel, DriverLocationEvent(data=location).model_dump_json())


async def report_location(resources: Resources, driver: OnlineDriver, report: LocationReport) -> None:
    """Store the position and send it to the customer of the driver's job. This touches only Redis."""
    heading = None if report.heading is None or report.heading < 0 else report.heading
    position = Position(lat=report.lat, lng=report.lng, heading=heading, received_at=resources.clock.now())
    is_latest = await store_position(resources, driver.id, driver.vehicle, position, report.recorded_at)
    if is_latest and driver.job:
        await publish_location(resources, driver.job, describe_location(resources, driver.job, position))


def schedule_location_event(uow: UnitOfWork, order: Order) -> None:
    """Give the customer the position and arrival time for a new status without waiting for the next report."""

    async def publish_stored_location() -> None:
        for location in (await get_driver_locations(uow.resources, [order])).values():
            await publish_location(uow.resources, order, location)

    uow.run_after_response(publish_stored_location)


async def get_job_position(uow: UnitOfWork, order: Order) -> Position:
    if not order.has_active_job:
        raise NoActiveJobError(order_id=order.id)
    position = await find_last_position(uow, order.get_driver_id())
    if position is None:
        raise DriverLocationUnknownError(order_id=order.id)
    return position


async def get_remaining_route(uow: UnitOfWork, order: Order, role: OrderRole) -> OrderRoute:
    points = [await get_job_position(uow, order), get_next_stop_location(order)]
    route = get_router(uow.settings).calculate_route(points, order.vehicle, include_steps=role == OrderRole.DRIVER)
    return OrderRoute(
        stop=get_next_stop(order),
        polyline=route.polyline,
        distance_meters=route.distance_meters,
        duration_seconds=route.duration_seconds,
        steps=route.steps,
    )
