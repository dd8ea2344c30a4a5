from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from serba.infrastructure.events import Event
from serba.infrastructure.schemas import RequestModel, ResponseModel, Text
from serba.support.models import TicketReason, TicketStatus
from serba.wallet.models import TransactionSource

MAX_MESSAGE_LENGTH = 1000

MessageText = Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class TicketMessageRequest(RequestModel):
    text: MessageText


class TicketRequest(TicketMessageRequest):
    subject_id: UUID = Field(description="The id of an order, a wallet transaction or, for the account, the user.")
    reason: TicketReason


class SubjectSummary(ResponseModel):
    subject_id: UUID
    source: TransactionSource | None = Field(description="Null for the account.")
    ref_id: UUID
    variant: str | None
    title: str | None
    amount: int
    occurred_at: datetime


class SupportSubject(SubjectSummary):
    reasons: list[TicketReason]
    ticket_id: UUID | None = Field(default=None, description="The user's earlier report on this subject.")


class TicketSummary(SubjectSummary):
    id: UUID
    reason: TicketReason
    status: TicketStatus
    has_unread_reply: bool
    updated_at: datetime


class TicketMessage(ResponseModel):
    id: UUID
    is_from_operator: bool
    text: str
    refund_amount: int
    created_at: datetime


class TicketResponse(TicketSummary):
    messages: list[TicketMessage] = Field(description="The latest 100, oldest first.")


class TicketUpdateEvent(Event):
    type: Literal["support:update"] = "support:update"
    data: TicketSummary
