from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.chat import service
from serba.chat.schemas import MessagePage, MessageRequest, MessageResponse
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import PageRequestDep

router = APIRouter(prefix="/orders/{order_id}/messages", tags=["chat"])


@router.get("")
async def list_messages(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep, page: PageRequestDep) -> MessagePage:
    return await service.list_messages(uow, order_id=order_id, user_id=user.id, page=page)


@router.post("", status_code=201)
async def send_message(order_id: UUID, body: MessageRequest, user: CurrentUser, uow: UnitOfWorkDep) -> MessageResponse:
    return await service.send_message(uow, order_id=order_id, sender=user, request=body)


@router.post("/read", status_code=204)
async def mark_messages_read(order_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await service.mark_messages_read(uow, order_id=order_id, user_id=user.id)
