from serba.auth.codes import consume_code
from serba.auth.schemas import SignInResponse
from serba.auth.sessions import create_session_token
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.ledger.service import open_account
from serba.users.models import User
from serba.users.schemas import ProfileResponse
from serba.users.service import find_user_by_phone


async def register_user(uow: UnitOfWork, phone: str) -> User:
    user = User(phone=phone, created_at=uow.now)
    uow.session.add(user)
    await uow.session.flush()
    open_account(uow, user.id)
    return user


async def sign_in(uow: UnitOfWork, *, phone: str, code: str) -> SignInResponse:
    await consume_code(uow, phone=phone, code=code)
    user = await find_user_by_phone(uow, phone) or await register_user(uow, phone)
    token = create_session_token(uow, user.id)
    return SignInResponse(token=token, is_new=not user.name, user=ProfileResponse.model_validate(user))
