from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, Select, bindparam, delete, select
from sqlalchemy.orm import joinedload

from serba.auth.models import UserSession
from serba.auth.schemas import RevokedSessions, SessionRevokedEvent
from serba.infrastructure.errors import UnauthorizedError
from serba.infrastructure.settings import Settings
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User

TOKEN_ALGORITHM = "HS256"
SESSION_BY_ID = (
    select(UserSession).options(joinedload(UserSession.user, innerjoin=True)).where(UserSession.id == bindparam("id"))
)
USER_BY_SESSION_ID = select(User).join(UserSession).where(UserSession.id == bindparam("id"))


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(uow: UnitOfWork, user_id: UUID) -> str:
    user_session = UserSession(id=uuid4(), user_id=user_id, created_at=uow.now)
    uow.session.add(user_session)
    return jwt.encode({"sid": str(user_session.id)}, get_signing_key(uow.settings), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, get_signing_key(settings), [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError() from error
    return UUID(claims["sid"])


async def get_token_row[T](uow: UnitOfWork, statement: Select[T], token: str) -> T:
    row = await uow.session.scalar(statement, {"id": decode_session_id(uow.settings, token)})
    if row is None:
        raise UnauthorizedError()
    return row


async def authenticate_token(uow: UnitOfWork, token: str) -> UserSession:
    return await get_token_row(uow, SESSION_BY_ID, token)


async def authenticate_user(uow: UnitOfWork, token: str) -> User:
    return await get_token_row(uow, USER_BY_SESSION_ID, token)


async def revoke_sessions(uow: UnitOfWork, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revoke the user's sessions that match `conditions`, or all of them, and close their sockets."""
    statement = delete(UserSession).where(UserSession.user_id == user_id, *conditions).returning(UserSession.id)
    session_ids = list(await uow.session.scalars(statement))
    uow.publish_event(user_id, SessionRevokedEvent(data=RevokedSessions(session_ids=session_ids)))
