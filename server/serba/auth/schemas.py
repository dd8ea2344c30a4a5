from typing import Any, Literal
from uuid import UUID

from serba.infrastructure.events import Event
from serba.infrastructure.schemas import RequestModel, ResponseModel, SixDigits
from serba.users.models import Language
from serba.users.phone_numbers import TypedPhoneNumber
from serba.users.schemas import ProfileResponse


class CodeRequest(RequestModel):
    phone: TypedPhoneNumber
    language: Language = Language.INDONESIAN


class CodeResponse(ResponseModel):
    phone: str
    resend_in_seconds: int
    expires_in_seconds: int


class VerifyRequest(RequestModel):
    phone: TypedPhoneNumber
    code: SixDigits


class SignInResponse(ResponseModel):
    token: str
    is_new: bool
    user: ProfileResponse


class StoredResponse(ResponseModel):
    status_code: int
    body: dict[str, Any] | None


class RevokedSessions(ResponseModel):
    session_ids: list[UUID]


class SessionRevokedEvent(Event):
    type: Literal["session:revoked"] = "session:revoked"
    data: RevokedSessions
