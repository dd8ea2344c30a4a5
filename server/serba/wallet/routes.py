from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.pagination import Page, PageRequestDep
from serba.wallet import service
from serba.wallet.models import TransactionType
from serba.wallet.schemas import TransactionResponse, WalletResponse

router = APIRouter(tags=["wallet"])


@router.get("/wallet")
async def get_wallet(user: CurrentUser, uow: UnitOfWorkDep) -> WalletResponse:
    return await service.get_wallet(uow, user.id)


@router.get("/wallet/transactions")
async def list_transactions(
    user: CurrentUser,
    uow: UnitOfWorkDep,
    page: PageRequestDep,
    types: Annotated[list[TransactionType] | None, Query(alias="type", max_length=len(TransactionType))] = None,
) -> Page[TransactionResponse]:
    """Repeat `type` to select several types."""
    return await service.list_transactions(uow, user_id=user.id, types=types, page=page)


@router.get("/wallet/transactions/{transaction_id}")
async def get_transaction(transaction_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> TransactionResponse:
    transaction = await service.get_transaction(uow, user_id=user.id, transaction_id=transaction_id)
    return service.serialize_transaction(transaction)
