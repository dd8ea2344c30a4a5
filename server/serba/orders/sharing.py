"""The link to an order's public tracking page. An order has at most one link at a time."""

import re
import secrets
from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.sms import queue_sms, sanitize_name
from serba.orders.errors import OrderNotShareableError
from serba.orders.models import Order
from serba.orders.queries import ORDERS_WITH_PARTIES, lock_order
from serba.orders.rules import can_share
from serba.orders.transitions import publish_order
from serba.users.models import Language

SHARE_PATH = "/share"
TOKEN_BYTES = 16
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{22}")
PICKUP_TEXTS = {
    Language.INDONESIAN: "Serba: paket dari {sender} sedang diantar ({plate}).{code_text} Lacak: {url}",
    Language.ENGLISH: "Serba: a parcel from {sender} is on its way ({plate}).{code_text} Track it: {url}",
}
CODE_TEXTS = {
    Language.INDONESIAN: " Sebutkan kode {code} saat paket diterima.",
    Language.ENGLISH: " Give code {code} when you receive it.",
}


async def find_shared_order(uow: UnitOfWork, token: str) -> Order | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    return await uow.session.scalar(ORDERS_WITH_PARTIES.where(Order.share_token == token))


def ensure_share_url(uow: UnitOfWork, order: Order) -> str:
    """Return the link of a locked order, creating it if absent. The caller publishes the order."""
    order.share_token = order.share_token or secrets.token_urlsafe(TOKEN_BYTES)
    return f"{uow.settings.public_url.rstrip('/')}{SHARE_PATH}/{order.share_token}"


def share_locked_order(uow: UnitOfWork, order: Order) -> str:
    if not can_share(order):
        raise OrderNotShareableError(kind=order.kind, status=order.status)
    url = ensure_share_url(uow, order)
    publish_order(uow, order)
    return url


async def share_order(uow: UnitOfWork, *, order_id: UUID, customer_id: UUID) -> str:
    return share_locked_order(uow, await lock_order(uow, order_id, Order.user_id == customer_id))


async def revoke_share_link(uow: UnitOfWork, *, order_id: UUID, customer_id: UUID) -> Order:
    order = await lock_order(uow, order_id, Order.user_id == customer_id)
    order.share_token = None
    publish_order(uow, order)
    return order


def notify_parcel_recipient(uow: UnitOfWork, order: Order) -> None:
    """Queue the pickup SMS with the link and the handover code, in the sender's language."""
    if order.courier is None or order.courier.recipient_phone is None:
        return
    language = order.customer.language
    text = PICKUP_TEXTS[language].format(
        sender=sanitize_name(order.courier.sender_name),
        plate=order.driver_plate,
        code_text=CODE_TEXTS[language].format(code=order.handover_code) if order.handover_code else "",
        url=ensure_share_url(uow, order),
    )
    queue_sms(uow, user_id=order.user_id, phone=order.courier.recipient_phone, text=text)
