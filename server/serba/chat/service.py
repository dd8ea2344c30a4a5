from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from serba.chat.errors import ChatClosedError
from serba.chat.models import ChatMessage
from serba.chat.schemas import (
    ChatMessageEvent,
    ChatReadEvent,
    MessagePage,
    MessageRequest,
    MessageResponse,
    ReadReceipt,
)
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import PagedQuery, PageRequest
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, queue_notification
from serba.orders.models import IS_ORDER_PARTY, Order
from serba.orders.queries import get_party_order
from serba.users.models import User

MESSAGE_RATE_LIMIT = RateLimit("chat_messages", max_count=30, window=timedelta(minutes=1))
MESSAGE_RECEIVED = NotificationTemplate(
    NotificationChannel.CHAT,
    screen="Chat",
    indonesian=("Pesan dari {sender_name}", "{text}"),
    english=("Message from {sender_name}", "{text}"),
    lifetime=timedelta(minutes=30),
)


def match_unread_messages(
    user_id: UUID | ColumnElement[UUID], order_id: UUID | ColumnElement[UUID]
) -> ColumnElement[bool]:
    return and_(ChatMessage.order_id == order_id, ChatMessage.recipient_id == user_id, ChatMessage.read_at.is_(None))


USER_ID, ORDER_ID = bindparam("user_id", type_=Uuid), bindparam("order_id", type_=Uuid)
# Has no row for a user who is not a party of the order.
UNREAD_COUNT = select(select(func.count()).where(match_unread_messages(USER_ID, ORDER_ID)).scalar_subquery()).where(
    Order.id == ORDER_ID, IS_ORDER_PARTY
)
OWN_MESSAGES = PagedQuery(
    select(ChatMessage).where(
        ChatMessage.order_id == ORDER_ID, or_(ChatMessage.sender_id == USER_ID, ChatMessage.recipient_id == USER_ID)
    ),
    ChatMessage,
)


async def list_messages(uow: UnitOfWork, *, order_id: UUID, user_id: UUID, page: PageRequest) -> MessagePage:
    unread_count = await uow.session.scalar(UNREAD_COUNT, {"order_id": order_id, "user_id": user_id})
    if unread_count is None:
        raise NotFoundError(resource="order")
    messages, next_cursor = await OWN_MESSAGES.fetch_page(uow.session, page, order_id=order_id, user_id=user_id)
    return MessagePage(
        items=[MessageResponse.model_validate(message) for message in messages],
        next_cursor=next_cursor,
        unread_count=unread_count,
    )


async def send_message(uow: UnitOfWork, *, order_id: UUID, sender: User, request: MessageRequest) -> MessageResponse:
    order = await get_party_order(uow, order_id=order_id, user_id=sender.id)
    if not order.has_active_job:
        raise ChatClosedError(order_id=order.id, status=order.status)
    await consume_rate_limit(uow.resources, MESSAGE_RATE_LIMIT, sender.id)

    recipient_id = order.get_driver_id() if sender.id == order.user_id else order.user_id
    identity = {"sender_id": sender.id, "order_id": order_id, "client_id": request.client_id}
    statement = insert(ChatMessage).values(**identity, recipient_id=recipient_id, text=request.text, created_at=uow.now)
    new_message = await uow.session.scalar(statement.on_conflict_do_nothing().returning(ChatMessage))
    if new_message is None:
        return MessageResponse.model_validate(await uow.session.scalar(select(ChatMessage).filter_by(**identity)))

    response = MessageResponse.model_validate(new_message)
    for user_id in (sender.id, recipient_id):
        uow.publish_event(user_id, ChatMessageEvent(data=response))
    queue_notification(
        uow,
        recipient_id,
        MESSAGE_RECEIVED,
        screen_params={"orderId": str(order_id)},
        sender_name=sender.name,
        text=request.text,
    )
    return response


async def mark_messages_read(uow: UnitOfWork, *, order_id: UUID, user_id: UUID) -> None:
    await get_party_order(uow, order_id=order_id, user_id=user_id)
    receipt = ReadReceipt(order_id=order_id, read_at=uow.now)
    statement = update(ChatMessage).where(match_unread_messages(user_id, order_id)).values(read_at=receipt.read_at)
    for sender_id in set(await uow.session.scalars(statement.returning(ChatMessage.sender_id))):
        uow.publish_event(sender_id, ChatReadEvent(data=receipt))
