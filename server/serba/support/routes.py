from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.support import subjects, tickets
from serba.support.schemas import SupportSubject, TicketMessageRequest, TicketRequest, TicketResponse, TicketSummary

router = APIRouter(prefix="/support", tags=["support"])


@router.get("/subjects/{subject_id}")
async def get_support_subject(subject_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> SupportSubject:
    """Describe the order, wallet transaction or account that the user wants to report."""
    subject = await subjects.get_subject(uow, user_id=user.id, subject_id=subject_id)
    subject.ticket_id = await tickets.find_ticket_id(uow, user_id=user.id, subject_id=subject_id)
    return subject


@router.post("/tickets", status_code=201)
async def create_ticket(
    body: TicketRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> TicketResponse:
    await idempotency.claim_key(body)
    ticket = await tickets.create_ticket(uow, user.id, body)
    return await idempotency.store_response(await tickets.build_ticket_response(uow, ticket))


@router.get("/tickets")
async def list_tickets(page: PageRequestDep, user: CurrentUser, uow: UnitOfWorkDep) -> Page[TicketSummary]:
    return await tickets.list_tickets(uow, user.id, page)


@router.get("/tickets/{ticket_id}")
async def get_ticket(ticket_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> TicketResponse:
    ticket = await tickets.get_ticket(uow, ticket_id=ticket_id, user_id=user.id)
    return await tickets.build_ticket_response(uow, ticket)


@router.post("/tickets/{ticket_id}/messages", status_code=201)
async def send_ticket_message(
    ticket_id: UUID, body: TicketMessageRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> TicketResponse:
    await idempotency.claim_key(body)
    ticket = await tickets.send_message(uow, ticket_id=ticket_id, user_id=user.id, text=body.text)
    return await idempotency.store_response(await tickets.build_ticket_response(uow, ticket))


@router.post("/tickets/{ticket_id}/read", status_code=204)
async def mark_ticket_read(ticket_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    ticket = await tickets.get_ticket(uow, ticket_id=ticket_id, user_id=user.id)
    ticket.has_unread_reply = False
