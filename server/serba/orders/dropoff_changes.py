"""A change of drop-off: the customer gets a quote and then confirms it."""

from uuid import UUID

import polyline

from serba.geo.routing import Route, get_router
from serba.geo.schemas import Location
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.checkout import apply_quoted_trip
from serba.orders.errors import DriverLocationUnknownError, DropoffNotChangeableError, QuoteExpiredError
from serba.orders.models import Offer, Order
from serba.orders.notifications import DROPOFF_CHANGED, notify_driver
from serba.orders.offers import lock_open_offer, publish_offer
from serba.orders.queries import get_party_order, lock_order
from serba.orders.quote_schemas import DropoffQuote
from serba.orders.quote_store import Parcel, get_valid_quote, save_quotes
from serba.orders.quotes import build_quote, serialize_quote
from serba.orders.rules import can_change_dropoff
from serba.orders.settlement import hold_order_total
from serba.orders.tracking import find_route, get_job_position, schedule_location_event
from serba.orders.transitions import publish_order
from serba.orders.values import OrderStatus
from serba.promos.redemptions import recalculate_discount


def require_changeable_dropoff(order: Order) -> None:
    if not can_change_dropoff(order):
        raise DropoffNotChangeableError(status=order.status)


async def calculate_route_via_driver(uow: UnitOfWork, order: Order, dropoff: Location) -> Route:
    """Join the route from the pickup to the driver's position with the one from there to `dropoff`."""
    position = await get_job_position(uow, order)
    driven_route = find_route(uow.settings, order.pickup, position, order.vehicle)
    if driven_route is None or not position.is_fresh(uow.now):
        raise DriverLocationUnknownError(order_id=order.id)
    remaining_route = get_router(uow.settings).calculate_route([position, dropoff], order.vehicle)
    return Route(
        distance_meters=driven_route.distance_meters + remaining_route.distance_meters,
        duration_seconds=driven_route.duration_seconds + remaining_route.duration_seconds,
        polyline=polyline.encode(polyline.decode(driven_route.polyline) + polyline.decode(remaining_route.polyline)),
        has_toll=driven_route.has_toll or remaining_route.has_toll,
        steps=[],
    )


async def create_dropoff_quote(
    uow: UnitOfWork, *, order_id: UUID, customer_id: UUID, dropoff: Location
) -> DropoffQuote:
    order = await get_party_order(uow, order_id=order_id, user_id=customer_id)
    if order.user_id != customer_id:
        raise NotFoundError(resource="order")
    require_changeable_dropoff(order)

    is_after_pickup = order.status == OrderStatus.PICKED_UP
    quote = build_quote(
        uow,
        user_id=customer_id,
        kind=order.kind,
        vehicle=order.vehicle,
        pickup=order.pickup,
        dropoff=dropoff,
        parcel=Parcel(size=order.courier.size, weight_kg=order.courier.weight_kg) if order.courier else None,
        route=await calculate_route_via_driver(uow, order, dropoff) if is_after_pickup else None,
    )
    quote.order_id, quote.is_after_pickup, quote.promo_code = order.id, is_after_pickup, order.promo_code
    if order.promo_code:
        quote.discount = await recalculate_discount(uow, order_id=order.id, total=quote.fare)
    await save_quotes(uow.resources, [quote])
    return DropoffQuote(**dict(serialize_quote(quote)), previous_total=order.total)


async def change_dropoff(uow: UnitOfWork, *, order_id: UUID, customer_id: UUID, quote_id: UUID) -> Order:
    order = await lock_order(uow, order_id, Order.user_id == customer_id)
    require_changeable_dropoff(order)
    quote = await get_valid_quote(uow.resources, quote_id, user_id=customer_id, order_id=order.id)
    if quote.is_after_pickup != (order.status == OrderStatus.PICKED_UP):
        raise QuoteExpiredError(quote_id=quote_id)

    apply_quoted_trip(order, quote)
    order.is_dropoff_changed = True
    # The note described the previous drop-off.
    order.dropoff_note = None
    if offer := await lock_open_offer(uow, Offer.order_id == order.id):
        offer.is_discounted = order.discount > 0
        publish_offer(uow, offer, order)
    await hold_order_total(uow, order)
    publish_order(uow, order)
    schedule_location_event(uow, order)
    notify_driver(uow, order, DROPOFF_CHANGED)
    return order
