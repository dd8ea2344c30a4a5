from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.security import APIKeyHeader

from serba.bills.settlement import apply_payment_result
from serba.infrastructure.dependencies import ResourcesDep, UnitOfWorkDep
from serba.providers.biller import PaymentResult
from serba.providers.signed_http import SIGNATURE_HEADER

router = APIRouter(tags=["bills"])
signature_scheme = APIKeyHeader(name=SIGNATURE_HEADER, scheme_name="BillerSignature", auto_error=False)


async def verify_biller_signature(
    request: Request, resources: ResourcesDep, signature: Annotated[str | None, Depends(signature_scheme)]
) -> None:
    resources.providers.biller.verify_webhook(await request.body(), signature or "")


@router.post("/webhooks/biller/payments", status_code=204, dependencies=[Depends(verify_biller_signature)])
async def receive_bill_payment_result(body: PaymentResult, uow: UnitOfWorkDep) -> None:
    await apply_payment_result(uow, body)
