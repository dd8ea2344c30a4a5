from sqlalchemy import select

from serba.auth.codes import consume_code
from serba.auth.schemas import SignInResponse
from serba.auth.sessions import create_session_token
from serba.infrastructure.database import with_row_lock
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import open_account
from serba.users.models import User
from serba.users.schemas import ProfileResponse


async def register_user(uow: UnitOfWork, phone: str) -> User:
    user = User(phone=phone, created_at=uow.now)
    uow.session.add(user)
    await uow.session.flush()
    open_account(uow, user.id)
    return user


async def sign_in(uow: UnitOfWork, *, phone: str, code: str) -> SignInResponse:
    await consume_code(uow, phone=phone, code=code)
    # The lock waits for a running erasure, after which the phone number is free for a new account.
    existing_user = await uow.session.scalar(with_row_lock(select(User).where(User.phone == phone)))
    user = existing_user or await register_user(uow, phone)
    token = create_session_token(uow, user.id)
    return SignInResponse(token=token, is_new=not user.name, user=ProfileResponse.model_validate(user))
