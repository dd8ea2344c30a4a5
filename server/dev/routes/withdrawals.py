from uuid import UUID

from fastapi import APIRouter

from dev.resources import DevResourcesDep
from dev.simulators.payout_simulator import finish_payout
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.wallet.withdrawals.models import Withdrawal

router = APIRouter(prefix="/withdrawals")


@router.post("/{withdrawal_id}/confirm", status_code=204)
async def confirm_withdrawal(withdrawal_id: UUID, resources: DevResourcesDep, uow: UnitOfWorkDep) -> None:
    await finish_payout(resources, await uow.session.get_one(Withdrawal, withdrawal_id), "success")


@router.post("/{withdrawal_id}/fail", status_code=204)
async def fail_withdrawal(withdrawal_id: UUID, resources: DevResourcesDep, uow: UnitOfWorkDep) -> None:
    await finish_payout(resources, await uow.session.get_one(Withdrawal, withdrawal_id), "failed")
