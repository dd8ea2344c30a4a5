"""Orders keep their amounts, statuses and times, which the other party and the accounts still need."""

from uuid import UUID

from sqlalchemy import delete, or_, select, update

from serba.chat.models import ChatMessage
from serba.deletion.references import select_order_ids
from serba.drivers.models import DriverLastPosition, DriverProfile, DriverVehicle
from serba.drivers.positions import remove_positions
from serba.drivers.service import delete_vehicle
from serba.geo.schemas import Location
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.orders.models import Offer, Order, OrderIncident
from serba.pricing.schemas import OrderKind
from serba.safety.models import SafetyAlert

ERASED_LOCATION = Location(text="—", lat=0, lng=0)
ERASED_COURIER_FIELDS = {
    "sender_name": "",
    "sender_phone": None,
    "recipient_name": "",
    "recipient_phone": None,
    "note": "",
}


def anonymize_order(order: Order) -> None:
    # A food order's pickup is the restaurant.
    if order.kind != OrderKind.FOOD:
        order.pickup = ERASED_LOCATION
    order.dropoff = ERASED_LOCATION
    order.polyline = ""
    order.pickup_note = order.dropoff_note = order.cancel_reason = None
    order.handover_code = order.share_token = None
    order.items = [item.model_copy(update={"note": ""}) for item in order.items]
    if order.courier:
        order.courier = order.courier.model_copy(update=ERASED_COURIER_FIELDS)


async def erase_orders(uow: UnitOfWork, user_id: UUID) -> None:
    for order in await uow.session.scalars(select(Order).where(Order.user_id == user_id)):
        anonymize_order(order)
    await uow.session.execute(
        update(Order).where(Order.driver_id == user_id).values(driver_plate=None, driver_vehicle_model=None)
    )


async def erase_order_records(uow: UnitOfWork, user_id: UUID) -> None:
    """Erase the routes to the pickup, the incident notes and both sides of each chat."""
    order_ids = select_order_ids(user_id)
    for offer_condition in (Offer.order_id.in_(order_ids), Offer.driver_id == user_id):
        await uow.session.execute(update(Offer).where(offer_condition).values(pickup_polyline=""))
    for incident_condition in (OrderIncident.order_id.in_(order_ids), OrderIncident.driver_id == user_id):
        await uow.session.execute(update(OrderIncident).where(incident_condition).values(note=None))
    await uow.session.execute(
        delete(ChatMessage).where(or_(ChatMessage.sender_id == user_id, ChatMessage.recipient_id == user_id))
    )


async def erase_driver_data(uow: UnitOfWork, user_id: UUID) -> None:
    """The profile row stays, because rating a past job locks it."""
    for registration in await uow.session.scalars(select(DriverVehicle).where(DriverVehicle.driver_id == user_id)):
        await delete_vehicle(uow, registration)
    await uow.session.execute(delete(DriverLastPosition).where(DriverLastPosition.driver_id == user_id))
    await uow.session.execute(
        update(DriverProfile).where(DriverProfile.user_id == user_id).values(suspension_reason=None)
    )
    await uow.session.execute(
        update(SafetyAlert).where(SafetyAlert.driver_id == user_id).values(driver_plate=None, resolution_note=None)
    )
    uow.run_after_commit(lambda: remove_positions(uow.resources, [user_id]))
