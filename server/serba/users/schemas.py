from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import EmailStr, Field

from serba.infrastructure.schemas import Name, Note, RequestModel, ResponseModel, Text
from serba.users.models import Language


class ProfileResponse(ResponseModel):
    id: UUID
    phone: str
    name: str
    email: str | None
    language: Language
    has_pin: bool
    biometric_enabled: bool
    is_ride_code_enabled: bool
    is_driver: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class ProfileUpdate(RequestModel):
    """An omitted field keeps its value. A null `email` removes the address."""

    name: Name | None = None
    email: Annotated[EmailStr, Field(max_length=254)] | None = None
    language: Language | None = None
    is_ride_code_enabled: bool | None = None


class AddressRequest(RequestModel):
    label: Annotated[Text, Field(min_length=1, max_length=30)]
    text: Annotated[Text, Field(min_length=1, max_length=300)]
    note: Note | None = None
    lat: Annotated[float, Field(strict=True, ge=-85, le=85)]
    lng: Annotated[float, Field(strict=True, ge=-180, le=180)]


class AddressResponse(ResponseModel):
    id: UUID
    label: str
    text: str
    note: str | None
    lat: float
    lng: float
