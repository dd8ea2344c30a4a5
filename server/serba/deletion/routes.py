from fastapi import APIRouter

from serba.auth.dependencies import CurrentUser
from serba.deletion import service
from serba.deletion.schemas import DeletionConfirmation, DeletionStatus
from serba.infrastructure.dependencies import UnitOfWorkDep

router = APIRouter(prefix="/me/deletion-request", tags=["deletion"])


@router.get("")
async def get_deletion_status(user: CurrentUser, uow: UnitOfWorkDep) -> DeletionStatus:
    return await service.get_deletion_status(uow, user.id)


@router.post("", status_code=204)
async def request_deletion(user: CurrentUser, uow: UnitOfWorkDep, body: DeletionConfirmation | None = None) -> None:
    """Schedule the erasure and revoke all sessions. `forfeitAmount` repeats the status's, as the user's consent."""
    await service.request_deletion(uow, user.id, confirmed_forfeit_amount=body.forfeit_amount if body else 0)


@router.delete("", status_code=204)
async def cancel_deletion(user: CurrentUser, uow: UnitOfWorkDep) -> None:
    await service.cancel_deletion(uow, user.id)
