from uuid import UUID

from fastapi import APIRouter

from dev.resources import DevResourcesDep
from dev.simulators.gateway_simulator import finish_charge

router = APIRouter(prefix="/topups")


@router.post("/{topup_id}/confirm", status_code=204)
async def confirm_topup(topup_id: UUID, resources: DevResourcesDep) -> None:
    await finish_charge(resources, topup_id, "success")


@router.post("/{topup_id}/fail", status_code=204)
async def fail_topup(topup_id: UUID, resources: DevResourcesDep) -> None:
    await finish_charge(resources, topup_id, "failed")
