from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from serba.infrastructure.events import Event
from serba.infrastructure.pagination import Page
from serba.infrastructure.schemas import RequestModel, ResponseModel, Text

MAX_MESSAGE_LENGTH = 500


class MessageRequest(RequestModel):
    """The app chooses `clientId`, so that sending a message again stores it once."""

    client_id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class MessageResponse(ResponseModel):
    id: UUID
    client_id: UUID
    order_id: UUID
    sender_id: UUID
    text: str
    sent_at: datetime
    read_at: datetime | None


class MessagePage(Page[MessageResponse]):
    unread_count: int


class ChatMessageEvent(Event):
    type: Literal["chat:message"] = "chat:message"
    data: MessageResponse


class ReadReceipt(ResponseModel):
    order_id: UUID
    read_at: datetime


class ChatReadEvent(Event):
    type: Literal["chat:read"] = "chat:read"
    data: ReadReceipt
