"""What a driver does with an offer and with the job that follows."""

from uuid import UUID

from sqlalchemy import select

from serba.drivers.positions import find_last_position
from serba.drivers.service import find_vehicle, lock_driver
from serba.geo.distance import calculate_distance_meters
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders import errors, rules
from serba.orders.cancellation import cancel_locked_order
from serba.orders.dispatch import schedule_dispatch, start_search
from serba.orders.driver_schemas import JobProblemRequest, JobStatusRequest
from serba.orders.handover_codes import check_handover_code, consume_handover_code
from serba.orders.models import Offer, Order
from serba.orders.offers import close_offer, lock_open_offer
from serba.orders.queries import lock_order
from serba.orders.schemas import OrderReference, OrderUnassignedEvent
from serba.orders.settlement import complete_order
from serba.orders.sharing import notify_parcel_recipient
from serba.orders.tracking import get_next_stop_location, schedule_location_event
from serba.orders.transitions import queue_for_review, record_incident, set_order_status
from serba.orders.values import CancelCause, IncidentType, OfferStatus, OrderStatus, PaymentMethod
from serba.users.models import User

OVERRIDE_INCIDENTS = {
    OrderStatus.ARRIVED_PICKUP: IncidentType.ARRIVAL_OVERRIDE,
    OrderStatus.DELIVERED: IncidentType.DELIVERY_OVERRIDE,
}


async def get_offered_order_id(uow: UnitOfWork, offer_id: UUID, driver_id: UUID) -> UUID:
    order_id = await uow.session.scalar(
        select(Offer.order_id).where(Offer.id == offer_id, Offer.driver_id == driver_id)
    )
    if order_id is None:
        raise NotFoundError(resource="offer")
    return order_id


async def accept_offer(uow: UnitOfWork, *, offer_id: UUID, driver: User) -> Order:
    """Assign the driver. A repeat during the job returns the order."""
    order = await lock_order(uow, await get_offered_order_id(uow, offer_id, driver.id))
    if order.driver_id == driver.id and order.has_active_job:
        return order
    profile = await lock_driver(uow, driver.id)
    offer = await lock_open_offer(uow, Offer.id == offer_id)
    registration = await find_vehicle(uow, driver.id, order.vehicle)
    if offer is None or registration is None or uow.now >= offer.expires_at:
        raise errors.OfferClosedError(offer_id=offer_id)

    order.driver_id, order.driver = driver.id, driver
    order.driver_plate = registration.plate
    order.driver_vehicle_model = registration.model
    order.driver_rating = profile.rating
    set_order_status(uow, order, OrderStatus.ACCEPTED)
    close_offer(uow, offer, OfferStatus.ACCEPTED)
    schedule_location_event(uow, order)
    return order


async def decline_offer(uow: UnitOfWork, *, offer_id: UUID, driver_id: UUID) -> None:
    order_id = await get_offered_order_id(uow, offer_id, driver_id)
    offer = await lock_open_offer(uow, Offer.id == offer_id)
    if offer is None:
        raise errors.OfferClosedError(offer_id=offer_id)
    close_offer(uow, offer, OfferStatus.DECLINED)
    schedule_dispatch(uow, order_id)


async def check_stop_distance(uow: UnitOfWork, order: Order, request: JobStatusRequest) -> None:
    position = await find_last_position(uow, order.get_driver_id())
    distance_meters = round(calculate_distance_meters(position, get_next_stop_location(order))) if position else None
    if distance_meters is not None and distance_meters <= rules.MAX_STOP_DISTANCE_METERS:
        return
    if not request.override_reason:
        raise errors.TooFarFromStopError(
            distance_meters=distance_meters, max_distance_meters=rules.MAX_STOP_DISTANCE_METERS
        )
    record_incident(uow, order, OVERRIDE_INCIDENTS[request.status], request.override_reason)
    if request.status == OrderStatus.ARRIVED_PICKUP:
        order.is_arrival_overridden = True


def is_repeated_status(order: Order, status: OrderStatus) -> bool:
    if status not in rules.NEXT_JOB_STATUSES.values():
        return False
    return status == order.status or (status == OrderStatus.DELIVERED and order.status == OrderStatus.COMPLETED)


async def set_job_status(uow: UnitOfWork, *, order_id: UUID, driver_id: UUID, request: JobStatusRequest) -> Order:
    """Advance the job by one status. A repeat of the latest step returns the order."""
    if request.handover_code:
        await check_handover_code(uow.resources, order_id=order_id, driver_id=driver_id, code=request.handover_code)
    order = await lock_order(uow, order_id, Order.driver_id == driver_id)
    if is_repeated_status(order, request.status):
        return order
    if request.status != rules.get_next_job_status(order):
        raise errors.InvalidStatusTransitionError(status=order.status, requested_status=request.status)
    if request.status in OVERRIDE_INCIDENTS:
        await check_stop_distance(uow, order, request)
    consume_handover_code(order, request.handover_code)

    if request.status == OrderStatus.COMPLETED:
        await complete_order(uow, order)
        return order
    if request.status == OrderStatus.PICKED_UP:
        notify_parcel_recipient(uow, order)
    set_order_status(uow, order, request.status)
    if request.status == OrderStatus.DELIVERED and order.payment_method == PaymentMethod.WALLET:
        await complete_order(uow, order)
    schedule_location_event(uow, order)
    return order


def unassign_driver(uow: UnitOfWork, order: Order, incident_type: IncidentType, note: str | None = None) -> None:
    """Search again with a new deadline. The earlier offer keeps this driver from getting the order again."""
    record_incident(uow, order, incident_type, note)
    uow.publish_event(order.get_driver_id(), OrderUnassignedEvent(data=OrderReference(order_id=order.id)))
    order.driver_id = order.driver = None
    order.driver_plate = order.driver_vehicle_model = order.driver_rating = None
    order.is_arrival_overridden = False
    order.handover_attempts_left = rules.MAX_HANDOVER_ATTEMPTS
    start_search(uow, order)
    set_order_status(uow, order, OrderStatus.SEARCHING)


async def cancel_job(uow: UnitOfWork, *, order_id: UUID, driver_id: UUID, reason: str) -> None:
    order = await lock_order(uow, order_id, Order.driver_id == driver_id)
    if not rules.can_driver_cancel(order):
        raise errors.OrderNotCancellableError(status=order.status)
    unassign_driver(uow, order, IncidentType.DRIVER_CANCELLATION, reason)


async def report_no_show(uow: UnitOfWork, *, order_id: UUID, driver_id: UUID) -> Order:
    order = await lock_order(uow, order_id, Order.driver_id == driver_id)
    remaining_seconds = rules.get_no_show_seconds(order, uow.now)
    if remaining_seconds != 0:
        raise errors.NoShowNotAllowedError(remaining_seconds=remaining_seconds)
    record_incident(uow, order, IncidentType.NO_SHOW)
    await cancel_locked_order(uow, order, CancelCause.NO_SHOW)
    return order


async def report_problem(uow: UnitOfWork, *, order_id: UUID, driver_id: UUID, request: JobProblemRequest) -> Order:
    order = await lock_order(uow, order_id, Order.driver_id == driver_id)
    if not rules.can_report_problem(order):
        raise errors.ProblemReportNotAllowedError(status=order.status)
    queue_for_review(uow, order, IncidentType(request.problem), request.note)
    return order
