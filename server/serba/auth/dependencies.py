from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from serba.auth.models import UserSession
from serba.auth.sessions import authenticate_token, authenticate_user
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.errors import UnauthorizedError
from serba.infrastructure.idempotency import Idempotency
from serba.users.models import User

IDEMPOTENCY_KEY_PATTERN = r"^[A-Za-z0-9._:-]+$"
MAX_IDEMPOTENCY_KEY_LENGTH = 128

bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError()
    return credentials.credentials


async def get_current_session(uow: UnitOfWorkDep, credentials: BearerCredentials) -> UserSession:
    return await authenticate_token(uow, require_token(credentials))


async def get_current_user(uow: UnitOfWorkDep, credentials: BearerCredentials) -> User:
    return await authenticate_user(uow, require_token(credentials))


CurrentSession = Annotated[UserSession, Depends(get_current_session)]
CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_idempotency(
    request: Request,
    uow: UnitOfWorkDep,
    user: CurrentUser,
    key: Annotated[
        str, Header(alias="Idempotency-Key", pattern=IDEMPOTENCY_KEY_PATTERN, max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    ],
) -> Idempotency:
    return Idempotency(uow, user.id, key, request.url.path, status_code=request.scope["route"].status_code or 200)


IdempotencyDep = Annotated[Idempotency, Depends(get_idempotency)]
