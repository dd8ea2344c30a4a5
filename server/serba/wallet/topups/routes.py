from uuid import UUID

from fastapi import APIRouter, Depends

from serba.auth.dependencies import CurrentUser, IdempotencyDep
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.providers.payment_gateway import ChargeStatus
from serba.wallet.gateway_webhooks import verify_gateway_signature
from serba.wallet.topups import service
from serba.wallet.topups.schemas import TopupOptions, TopupRequest, TopupResponse

router = APIRouter(tags=["top-ups"])


@router.get("/wallet/topup-options")
async def get_topup_options(user: CurrentUser, uow: UnitOfWorkDep) -> TopupOptions:
    return await service.get_topup_options(uow, user.id)


@router.post("/wallet/topups", status_code=201)
async def create_topup(
    body: TopupRequest, user: CurrentUser, uow: UnitOfWorkDep, idempotency: IdempotencyDep
) -> TopupResponse:
    await idempotency.replay_if_repeated(body)
    topup = await service.request_charge(uow, user_id=user.id, request=body)
    await idempotency.claim_key(body)
    await service.record_topup(uow, topup)
    return await idempotency.store_response(service.serialize_topup(topup, uow.now))


@router.get("/wallet/topups/{topup_id}")
async def get_topup(topup_id: UUID, user: CurrentUser, uow: UnitOfWorkDep) -> TopupResponse:
    return service.serialize_topup(await service.get_topup(uow, user_id=user.id, topup_id=topup_id), uow.now)


@router.post("/webhooks/gateway/charges", status_code=204, dependencies=[Depends(verify_gateway_signature)])
async def receive_charge_status(body: ChargeStatus, uow: UnitOfWorkDep) -> None:
    await service.apply_charge_status(uow, body)
