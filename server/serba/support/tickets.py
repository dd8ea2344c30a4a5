"""The user's side of a ticket."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from serba.infrastructure.database import with_row_lock
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.pagination import Page, PagedQuery, PageRequest
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.support.models import SupportMessage, SupportTicket, TicketStatus
from serba.support.schemas import SubjectSummary, TicketRequest, TicketResponse, TicketSummary
from serba.support.subjects import get_subject

MESSAGE_LIMIT = RateLimit("support_messages", max_count=30, window=timedelta(hours=1))
MAX_LISTED_MESSAGE_COUNT = 100

IS_OWN_TICKET = SupportTicket.user_id == bindparam("user_id")
TICKETS_BY_USER = PagedQuery(select(SupportTicket).where(IS_OWN_TICKET), SupportTicket)
OWN_TICKET = select(SupportTicket).where(IS_OWN_TICKET, SupportTicket.id == bindparam("id"))
TICKET_ID_BY_SUBJECT = select(SupportTicket.id).where(
    IS_OWN_TICKET, SupportTicket.subject_id == bindparam("subject_id")
)
LATEST_MESSAGES = (
    select(SupportMessage)
    .where(SupportMessage.ticket_id == bindparam("ticket_id"))
    .order_by(SupportMessage.sequence_number.desc())
    .limit(MAX_LISTED_MESSAGE_COUNT)
)


async def find_ticket_id(uow: UnitOfWork, *, user_id: UUID, subject_id: UUID) -> UUID | None:
    return await uow.session.scalar(TICKET_ID_BY_SUBJECT, {"user_id": user_id, "subject_id": subject_id})


async def get_ticket(uow: UnitOfWork, *, ticket_id: UUID, user_id: UUID) -> SupportTicket:
    ticket = await uow.session.scalar(OWN_TICKET, {"id": ticket_id, "user_id": user_id})
    if ticket is None:
        raise NotFoundError(resource="ticket")
    return ticket


async def lock_ticket(uow: UnitOfWork, ticket_id: UUID, *conditions: ColumnElement[bool]) -> SupportTicket:
    statement = select(SupportTicket).where(SupportTicket.id == ticket_id, *conditions)
    ticket = await uow.session.scalar(with_row_lock(statement))
    if ticket is None:
        raise NotFoundError(resource="ticket")
    return ticket


async def list_tickets(uow: UnitOfWork, user_id: UUID, page: PageRequest) -> Page[TicketSummary]:
    tickets, next_cursor = await TICKETS_BY_USER.fetch_page(uow.session, page, user_id=user_id)
    return Page(items=[TicketSummary.model_validate(ticket) for ticket in tickets], next_cursor=next_cursor)


async def list_messages(uow: UnitOfWork, ticket_id: UUID) -> list[SupportMessage]:
    return list(await uow.session.scalars(LATEST_MESSAGES, {"ticket_id": ticket_id}))[::-1]


async def build_ticket_response(uow: UnitOfWork, ticket: SupportTicket) -> TicketResponse:
    return TicketResponse(**dict(TicketSummary.model_validate(ticket)), messages=await list_messages(uow, ticket.id))


async def add_user_message(uow: UnitOfWork, ticket: SupportTicket, text: str) -> None:
    """Append to a locked ticket, which returns to the operators' queue. A waiting ticket keeps its position."""
    await consume_rate_limit(uow.resources, MESSAGE_LIMIT, ticket.user_id)
    uow.session.add(SupportMessage(ticket_id=ticket.id, is_from_operator=False, text=text, created_at=uow.now))
    if ticket.status != TicketStatus.OPEN:
        ticket.status = TicketStatus.OPEN
        ticket.updated_at = uow.now


async def create_ticket(uow: UnitOfWork, user_id: UUID, request: TicketRequest) -> SupportTicket:
    """Open a ticket, or continue the user's earlier one on the same subject."""
    subject = await get_subject(uow, user_id=user_id, subject_id=request.subject_id)
    statement = insert(SupportTicket).values(
        **{name: getattr(subject, name) for name in SubjectSummary.model_fields},
        user_id=user_id,
        reason=request.reason,
        status=TicketStatus.OPEN,
        created_at=uow.now,
        updated_at=uow.now,
    )
    upsert = statement.on_conflict_do_update(index_elements=["user_id", "subject_id"], set_={"reason": request.reason})
    ticket = (await uow.session.scalars(upsert.returning(SupportTicket))).one()
    await add_user_message(uow, ticket, request.text)
    return ticket


async def send_message(uow: UnitOfWork, *, ticket_id: UUID, user_id: UUID, text: str) -> SupportTicket:
    ticket = await lock_ticket(uow, ticket_id, SupportTicket.user_id == user_id)
    await add_user_message(uow, ticket, text)
    return ticket
