"""All that the public page may show of an order. Templates never receive the order itself."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from serba.drivers.positions import MAX_POSITION_AGE
from serba.geo.builds import read_manifest
from serba.geo.schemas import Coordinates, Vehicle
from serba.infrastructure.resources import Resources
from serba.orders.models import Order
from serba.orders.schemas import OrderDriver
from serba.orders.serialization import serialize_driver
from serba.orders.tracking import get_driver_locations
from serba.orders.values import OrderStatus
from serba.pricing.schemas import OrderKind
from serba.safety.share_page.map_view import MapView, build_map_view

STEP_INDEXES = {
    OrderStatus.SEARCHING: 0,
    OrderStatus.ACCEPTED: 1,
    OrderStatus.ARRIVED_PICKUP: 1,
    OrderStatus.PICKED_UP: 2,
}


@dataclass(frozen=True)
class TripView:
    kind: OrderKind
    vehicle: Vehicle
    status: str
    step_index: int
    customer_name: str
    pickup: str
    dropoff: str
    driver: OrderDriver | None
    eta_minutes: int | None
    arrives_at: datetime | None
    # Set only while the position is too old to count as live.
    last_seen_at: datetime | None
    map: MapView


def get_first_name(name: str) -> str:
    return name.partition(" ")[0]


async def build_trip_view(resources: Resources, order: Order) -> TripView:
    location = (await get_driver_locations(resources, [order])).get(order.id)
    is_stale = location is not None and location.age_seconds > MAX_POSITION_AGE.total_seconds()
    eta_seconds = location.eta_seconds if location and not is_stale else None
    timezone = resources.settings.timezone
    now = resources.clock.now().astimezone(timezone)
    position = Coordinates(lat=location.lat, lng=location.lng) if location else None
    return TripView(
        kind=order.kind,
        vehicle=order.vehicle,
        status="under_review" if order.is_under_review else order.status,
        step_index=STEP_INDEXES[order.status],
        customer_name=get_first_name(order.courier.sender_name if order.courier else order.customer.name),
        pickup=order.pickup.text,
        dropoff=order.dropoff.text,
        driver=serialize_driver(order),
        eta_minutes=None if eta_seconds is None else max(1, ceil(eta_seconds / 60)),
        arrives_at=None if eta_seconds is None else now + timedelta(seconds=eta_seconds),
        last_seen_at=location.recorded_at.astimezone(timezone) if location and is_stale else None,
        map=build_map_view(order, position, read_manifest(resources.settings.map_directory)),
    )
