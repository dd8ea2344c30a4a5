from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyHeader

from serba.infrastructure.dependencies import ResourcesDep
from serba.providers.signed_http import SIGNATURE_HEADER

signature_scheme = APIKeyHeader(name=SIGNATURE_HEADER, scheme_name="GatewaySignature", auto_error=False)


async def verify_gateway_signature(
    request: Request, resources: ResourcesDep, signature: Annotated[str | None, Depends(signature_scheme)]
) -> None:
    resources.providers.payment_gateway.verify_webhook(await request.body(), signature or "")
