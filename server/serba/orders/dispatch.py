"""Offers a searching order to one driver at a time."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from serba.geo.routing import Route
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work
from serba.notifications.service import queue_notification
from serba.orders.cancellation import end_unfulfilled_order
from serba.orders.candidates import iterate_locked_candidates
from serba.orders.models import Offer, Order
from serba.orders.notifications import NEW_OFFER, get_template_values
from serba.orders.offers import close_offer, lock_open_offer, publish_offer
from serba.orders.queries import try_lock_order
from serba.orders.rules import OFFER_TIMEOUT, SEARCH_RETRY_INTERVAL, SEARCH_TIMEOUT
from serba.orders.tracking import find_route
from serba.orders.values import OfferStatus, OrderStatus

INSERT_OFFER = insert(Offer).on_conflict_do_nothing().returning(Offer)


async def insert_offer(uow: UnitOfWork, order: Order, driver_id: UUID, pickup_route: Route) -> Offer | None:
    """Return None when a concurrent dispatch has just given the driver another offer."""
    now = uow.now
    values = {
        "order_id": order.id,
        "driver_id": driver_id,
        "customer_id": order.user_id,
        "is_discounted": order.discount > 0,
        "status": OfferStatus.OPEN,
        "created_at": now,
        "expires_at": now + OFFER_TIMEOUT,
        "pickup_distance_meters": pickup_route.distance_meters,
        "pickup_duration_seconds": pickup_route.duration_seconds,
        "pickup_polyline": pickup_route.polyline,
    }
    return await uow.session.scalar(INSERT_OFFER, values)


async def offer_to_nearest_driver(uow: UnitOfWork, order: Order) -> Offer | None:
    async for driver_id, position in iterate_locked_candidates(uow, order):
        pickup_route = find_route(uow.settings, position, order.pickup, order.vehicle)
        if pickup_route and (offer := await insert_offer(uow, order, driver_id, pickup_route)):
            publish_offer(uow, offer, order)
            queue_notification(uow, driver_id, NEW_OFFER, screen_params=None, **get_template_values(order))
            return offer
    return None


async def continue_search(uow: UnitOfWork, order: Order) -> None:
    """Take the next step of a locked order's search: wait for the open offer, make a new one or end the search."""
    if order.status != OrderStatus.SEARCHING or order.search_deadline is None:
        return
    if offer := await lock_open_offer(uow, Offer.order_id == order.id):
        if uow.now < offer.expires_at:
            order.next_check_at = offer.expires_at
            return
        close_offer(uow, offer, OfferStatus.EXPIRED)
    if uow.now >= order.search_deadline:
        await end_unfulfilled_order(uow, order, OrderStatus.NO_DRIVER)
    elif offer := await offer_to_nearest_driver(uow, order):
        order.next_check_at = offer.expires_at
    else:
        order.next_check_at = min(uow.now + SEARCH_RETRY_INTERVAL, order.search_deadline)


def schedule_dispatch(uow: UnitOfWork, order_id: UUID) -> None:
    """Send the next offer without waiting for the periodic task, which takes over if this call is lost."""

    async def dispatch_order() -> None:
        async with open_unit_of_work(uow.resources) as dispatch_uow:
            if order := await try_lock_order(dispatch_uow, order_id):
                await continue_search(dispatch_uow, order)

    uow.run_after_response(dispatch_order)


def start_search(uow: UnitOfWork, order: Order) -> None:
    now = uow.now
    order.search_deadline = now + SEARCH_TIMEOUT
    order.next_check_at = now + SEARCH_RETRY_INTERVAL
    schedule_dispatch(uow, order.id)
