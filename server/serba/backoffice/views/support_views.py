from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import ColumnElement
from starlette.requests import Request

from serba.backoffice.actions import Action
from serba.backoffice.columns import Cell, Column, create_user_column
from serba.backoffice.formatting import format_label, format_money, format_short_id
from serba.backoffice.forms import FormError
from serba.backoffice.record_view import MenuSection, RecordView, RelatedList, Tab
from serba.backoffice.rendering import open_transaction
from serba.backoffice.search import match_user
from serba.backoffice.urls import get_details_url
from serba.infrastructure.schemas import Amount, RequestModel
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.pricing.schemas import OrderKind
from serba.support.errors import RefundExceedsPaymentError
from serba.support.models import SupportMessage, SupportTicket, TicketStatus
from serba.support.refunds import calculate_refundable_amount
from serba.support.replies import close_ticket, reply_to_ticket
from serba.support.schemas import MessageText
from serba.wallet.models import TransactionSource

REFUNDABLE_SOURCES = (*OrderKind, TransactionSource.BILL)


class ReplyForm(RequestModel):
    # Excluded from the audit entry, which outlives the user's erasure.
    text: Annotated[MessageText, Field(title="Reply", description="The user reads this in the app.", exclude=True)]


class RefundForm(ReplyForm):
    amount: Annotated[Amount, Field(title="Refund (Rp)")]


async def reply_with_refund(uow: UnitOfWork, ticket: SupportTicket, form: RefundForm) -> None:
    try:
        await reply_to_ticket(uow, ticket.id, text=form.text, refund_amount=form.amount)
    except RefundExceedsPaymentError as error:
        refundable_amount = format_money(await calculate_refundable_amount(uow, ticket))
        raise FormError(amount=f"At most {refundable_amount} can still be refunded") from error


def describe_subject(ticket: SupportTicket) -> str:
    return f"{format_label(ticket.source)} {format_short_id(ticket.ref_id)}" if ticket.source else "Account"


def get_subject_url(ticket: SupportTicket) -> str:
    if ticket.source is None:
        return get_details_url("users", ticket.user_id)
    if ticket.source == TransactionSource.BILL:
        return get_details_url("bills", ticket.ref_id)
    if ticket.source in OrderKind:
        return get_details_url("orders", ticket.ref_id)
    return get_details_url("transactions", ticket.subject_id)


class TicketMessageView(RecordView, model=SupportMessage):
    slug = "ticket-messages"
    name = "Message"
    icon = "message"
    ordering = (SupportMessage.sequence_number.desc(),)
    list_columns = (
        Column("Sent", SupportMessage.created_at),
        Column("From", lambda message: "Serba" if message.is_from_operator else "User"),
        Column("Message", SupportMessage.text),
        Column("Refund", lambda message: message.refund_amount or None, "money"),
    )


class TicketView(RecordView, model=SupportTicket):
    slug = "tickets"
    name = "Help request"
    icon = "lifebuoy"
    menu_section = MenuSection.OPERATIONS
    search_hint = "Name or phone"
    empty_message = "No help requests here."
    ordering = (SupportTicket.updated_at,)
    tabs = (
        Tab("open", "Open", SupportTicket.status == TicketStatus.OPEN, dashboard_label="Help requests"),
        Tab("answered", "Answered", SupportTicket.status == TicketStatus.ANSWERED),
        Tab("closed", "Closed", SupportTicket.status == TicketStatus.CLOSED),
    )
    list_columns = (
        Column("Reason", lambda ticket: format_label(ticket.reason)),
        create_user_column("User", SupportTicket.user_id),
        Column("About", describe_subject, get_url=get_subject_url),
        Column("Amount", lambda ticket: ticket.amount or None, "money"),
        Column("Status", SupportTicket.status),
        Column("Since", SupportTicket.updated_at),
    )
    details_columns = (Column("Description", SupportTicket.title),)
    related_lists = (RelatedList("Conversation, newest first", TicketMessageView, SupportMessage.ticket_id),)
    record_actions = (
        Action(
            "reply",
            "Reply",
            lambda uow, ticket, form: reply_to_ticket(uow, ticket.id, text=form.text),
            "The reply is sent.",
            description="The user is notified, and can write back.",
            form_model=ReplyForm,
        ),
        Action(
            "refund",
            "Reply with a refund",
            reply_with_refund,
            "The refund and the reply are sent.",
            description="Serba pays the amount into the user's wallet at once. This cannot be undone.",
            form_model=RefundForm,
            is_available=lambda ticket: ticket.source in REFUNDABLE_SOURCES,
        ),
        Action(
            "close",
            "Close",
            lambda uow, ticket, form: close_ticket(uow, ticket.id),
            "The request is closed.",
            description="For a request that needs no further answer. The user's next message reopens it.",
            is_available=lambda ticket: ticket.status != TicketStatus.CLOSED,
        ),
    )

    def get_search_condition(self, term: str) -> ColumnElement[bool]:
        return match_user(SupportTicket.user_id, term)

    async def details_context(self, request: Request) -> dict[str, Any]:
        context = await super().details_context(request)
        async with open_transaction(request) as uow:
            ticket = (await uow.session.scalars(self.details_query(request))).one()
            refundable_amount = await calculate_refundable_amount(uow, ticket)
        context["labeled_cells"].append(
            ("Can still be refunded", Cell(format_money(refundable_amount), "money", None, None))
        )
        return context


VIEWS = [TicketView, TicketMessageView]
