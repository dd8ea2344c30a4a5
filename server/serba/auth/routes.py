from typing import Annotated

from fastapi import APIRouter, Path, Request

from serba.auth import codes, service
from serba.auth.dependencies import IDEMPOTENCY_KEY_PATTERN, MAX_IDEMPOTENCY_KEY_LENGTH, CurrentSession, CurrentUser
from serba.auth.models import UserSession
from serba.auth.schemas import CodeRequest, CodeResponse, SignInResponse, StoredResponse, VerifyRequest
from serba.auth.sessions import revoke_sessions
from serba.infrastructure.dependencies import ResourcesDep, UnitOfWorkDep
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.idempotency_models import IdempotencyKey
from serba.users.phone_numbers import normalize_phone_number

router = APIRouter(tags=["auth"])


@router.post("/auth/code")
async def request_code(body: CodeRequest, request: Request, resources: ResourcesDep) -> CodeResponse:
    return await codes.send_code(
        resources,
        phone=normalize_phone_number(body.phone),
        language=body.language,
        client_address=request.client.host if request.client else "",
    )


@router.post("/auth/verify")
async def verify_code(body: VerifyRequest, uow: UnitOfWorkDep) -> SignInResponse:
    return await service.sign_in(uow, phone=normalize_phone_number(body.phone), code=body.code)


@router.post("/auth/logout", status_code=204)
async def sign_out(user_session: CurrentSession, uow: UnitOfWorkDep) -> None:
    await revoke_sessions(uow, user_session.user_id, UserSession.id == user_session.id)


@router.get("/idempotency-keys/{key}")
async def get_stored_response(
    key: Annotated[str, Path(pattern=IDEMPOTENCY_KEY_PATTERN, max_length=MAX_IDEMPOTENCY_KEY_LENGTH)],
    user: CurrentUser,
    uow: UnitOfWorkDep,
) -> StoredResponse:
    """A 404 means that no request with this key has committed; repeating it under the same key is safe."""
    record = await uow.session.get(IdempotencyKey, (user.id, key))
    if record is None:
        raise NotFoundError(resource="idempotency_key")
    return StoredResponse(status_code=record.status_code, body=record.response_body)
