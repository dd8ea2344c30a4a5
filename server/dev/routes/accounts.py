from fastapi import APIRouter

from dev.logins import LOGINS, TEST_PIN, ensure_user
from dev.resources import DevResourcesDep
from serba.auth.schemas import SignInResponse
from serba.auth.sessions import create_session_token
from serba.infrastructure.dependencies import UnitOfWorkDep
from serba.infrastructure.errors import NotFoundError
from serba.infrastructure.schemas import RequestModel
from serba.users.phone_numbers import normalize_phone_number
from serba.users.schemas import ProfileResponse

router = APIRouter()


class UserRequest(RequestModel):
    phone: str
    name: str
    balance: int = 0
    pin: str | None = TEST_PIN


@router.get("/sms")
async def get_latest_sms(phone: str, resources: DevResourcesDep) -> dict[str, str | None]:
    phone = normalize_phone_number(phone)
    messages = resources.providers.sms.log.read_messages(phone=phone)
    if not messages:
        raise NotFoundError(resource="sms")
    return {"code": resources.providers.sms.find_latest_code(phone), "text": messages[-1]["text"]}


@router.get("/logins")
async def list_logins() -> dict[str, list[dict[str, object]]]:
    return {"items": [login._asdict() | {"pin": TEST_PIN} for login in LOGINS]}


@router.post("/users")
async def create_signed_in_user(body: UserRequest, uow: UnitOfWorkDep) -> SignInResponse:
    """Register the user if absent, and open a session without an SMS code."""
    phone = normalize_phone_number(body.phone)
    user = await ensure_user(uow, phone=phone, name=body.name, balance=body.balance, pin=body.pin)
    return SignInResponse(
        token=create_session_token(uow, user.id), is_new=False, user=ProfileResponse.model_validate(user)
    )
