from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select

from serba.drivers.positions import find_last_position
from serba.geo.schemas import Coordinates
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.sms import queue_sms, sanitize_name
from serba.orders.models import Order
from serba.orders.queries import lock_order
from serba.orders.rules import can_share
from serba.orders.sharing import share_locked_order
from serba.pricing.schemas import OrderKind
from serba.safety.contacts import find_contact
from serba.safety.errors import AlertNotAllowedError
from serba.safety.models import EmergencyContact, SafetyAlert
from serba.users.models import Language

REPEAT_INTERVAL = timedelta(minutes=2)
# As many as one order can cause. More take a series of orders, which would let a user flood any number with SMS.
MAX_SMS_PER_HOUR = timedelta(hours=1) // REPEAT_INTERVAL
ALERT_TEXTS = {
    Language.INDONESIAN: "DARURAT Serba: {name} ({phone}) butuh bantuan{plate}. Hubungi dia atau 112. {url}",
    Language.ENGLISH: "Serba EMERGENCY: {name} ({phone}) needs help{plate}. Call them or 112. {url}",
}
PLATE_TEXTS = {Language.INDONESIAN: ", kendaraan {plate}", Language.ENGLISH: ", vehicle {plate}"}


async def find_recent_alert(uow: UnitOfWork, order_id: UUID) -> SafetyAlert | None:
    return await uow.session.scalar(
        select(SafetyAlert).where(
            SafetyAlert.order_id == order_id,
            SafetyAlert.resolved_at.is_(None),
            SafetyAlert.created_at > uow.now - REPEAT_INTERVAL,
        )
    )


async def count_open_alerts(uow: UnitOfWork) -> int:
    return await uow.session.scalar(select(func.count()).where(SafetyAlert.resolved_at.is_(None))) or 0


async def is_sms_limit_reached(uow: UnitOfWork, user_id: UUID) -> bool:
    statement = select(func.count()).where(
        SafetyAlert.user_id == user_id,
        SafetyAlert.contact_phone.is_not(None),
        SafetyAlert.created_at > uow.now - timedelta(hours=1),
    )
    return (await uow.session.scalars(statement)).one() >= MAX_SMS_PER_HOUR


async def build_alert(uow: UnitOfWork, order: Order, position: Coordinates | None) -> SafetyAlert:
    if position is None and order.has_active_job:
        position = await find_last_position(uow, order.get_driver_id())
    return SafetyAlert(
        id=uuid4(),
        created_at=uow.now,
        user_id=order.user_id,
        order_id=order.id,
        driver_id=order.driver_id,
        driver_plate=order.driver_plate,
        lat=position.lat if position else None,
        lng=position.lng if position else None,
    )


def notify_contact(uow: UnitOfWork, order: Order, contact: EmergencyContact) -> None:
    customer = order.customer
    text = ALERT_TEXTS[customer.language].format(
        name=sanitize_name(customer.name),
        phone=customer.phone,
        plate=PLATE_TEXTS[customer.language].format(plate=order.driver_plate) if order.driver_plate else "",
        url=share_locked_order(uow, order) if can_share(order) else "",
    )
    queue_sms(uow, user_id=customer.id, phone=contact.phone, text=text.rstrip())


async def raise_alert(
    uow: UnitOfWork, *, order_id: UUID, customer_id: UUID, position: Coordinates | None
) -> SafetyAlert:
    """Alert the operators and the emergency contact. A repeat within REPEAT_INTERVAL sends no second SMS."""
    order = await lock_order(uow, order_id, Order.user_id == customer_id)
    if order.kind == OrderKind.FOOD or not order.is_active:
        raise AlertNotAllowedError(kind=order.kind, status=order.status)

    alert = await find_recent_alert(uow, order.id) or await build_alert(uow, order, position)
    contact = await find_contact(uow, customer_id)
    if contact and alert.contact_phone is None and not await is_sms_limit_reached(uow, customer_id):
        alert.contact_name, alert.contact_phone = contact.name, contact.phone
        notify_contact(uow, order, contact)
    uow.session.add(alert)
    return alert


async def resolve_alert(uow: UnitOfWork, alert_id: UUID, *, note: str) -> SafetyAlert:
    """Close an alert with what the operator did. A repeat keeps the first note."""
    alert = await uow.session.scalar(with_row_lock(select(SafetyAlert).where(SafetyAlert.id == alert_id)))
    if alert is None:
        raise NotFoundError(resource="safety_alert")
    if alert.resolved_at is None:
        alert.resolved_at = uow.now
        alert.resolution_note = note
    return alert
