from uuid import UUID

from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.wallet.receipts.schemas import PaymentReceipt
from serba.wallet.receipts.service import get_receipt

router = APIRouter(tags=["wallet"])


@router.get("/wallet/transactions/{transaction_id}/receipt")
async def get_payment_receipt(transaction_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> PaymentReceipt:
    return await get_receipt(uow, user_id=user.id, transaction_id=transaction_id)
