"""The operator's side of a ticket."""

from dataclasses import replace
from uuid import UUID

from serba.infrastructure.unit_of_work import UnitOfWork
from serba.notifications.models import NotificationChannel
from serba.notifications.service import NotificationTemplate, format_rupiah, queue_notification
from serba.support.models import SupportMessage, SupportTicket, TicketStatus
from serba.support.refunds import refund_ticket
from serba.support.schemas import TicketSummary, TicketUpdateEvent
from serba.support.tickets import lock_ticket

REPLY_NOTIFICATION = NotificationTemplate(
    NotificationChannel.CHAT,
    screen="HelpTicket",
    indonesian=("Laporanmu sudah dibalas", "Ketuk untuk membaca jawaban tim Serba."),
    english=("Your report has an answer", "Tap to read the Serba team's reply."),
)
REFUND_NOTIFICATION = replace(
    REPLY_NOTIFICATION,
    channel=NotificationChannel.WALLET,
    indonesian=("Laporanmu sudah dibalas", "{amount} sudah dikembalikan ke saldomu."),
    english=("Your report has an answer", "{amount} was refunded to your balance."),
)


def set_ticket_status(uow: UnitOfWork, ticket: SupportTicket, status: TicketStatus) -> None:
    ticket.status = status
    ticket.updated_at = uow.now
    uow.publish_event(ticket.user_id, TicketUpdateEvent(data=TicketSummary.model_validate(ticket)))


async def reply_to_ticket(uow: UnitOfWork, ticket_id: UUID, *, text: str, refund_amount: int = 0) -> SupportTicket:
    """Answer, and refund `refund_amount` with the answer."""
    ticket = await lock_ticket(uow, ticket_id)
    if refund_amount:
        await refund_ticket(uow, ticket, amount=refund_amount)
    uow.session.add(
        SupportMessage(
            ticket_id=ticket.id,
            is_from_operator=True,
            text=text,
            refund_amount=refund_amount,
            created_at=uow.now,
        )
    )
    ticket.has_unread_reply = True
    set_ticket_status(uow, ticket, TicketStatus.ANSWERED)
    queue_notification(
        uow,
        ticket.user_id,
        REFUND_NOTIFICATION if refund_amount else REPLY_NOTIFICATION,
        screen_params={"ticketId": str(ticket.id)},
        amount=format_rupiah(refund_amount),
    )
    return ticket


async def close_ticket(uow: UnitOfWork, ticket_id: UUID) -> SupportTicket:
    """Take a ticket that needs no further answer out of the queue. The user's next message reopens it."""
    ticket = await lock_ticket(uow, ticket_id)
    set_ticket_status(uow, ticket, TicketStatus.CLOSED)
    return ticket
