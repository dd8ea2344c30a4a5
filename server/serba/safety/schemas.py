from datetime import datetime
from uuid import UUID

from pydantic import Field

from serba.geo.schemas import Coordinates
from serba.infrastructure.schemas import Name, RequestModel, ResponseModel
from serba.users.phone_numbers import TypedPhoneNumber


class EmergencyContactRequest(RequestModel):
    name: Name
    phone: TypedPhoneNumber


class EmergencyContactResponse(ResponseModel):
    name: str
    phone: str


class CurrentEmergencyContact(ResponseModel):
    contact: EmergencyContactResponse | None


class ShareLinkResponse(ResponseModel):
    url: str


class SafetyAlertRequest(RequestModel):
    position: Coordinates | None = Field(default=None, description="Where the customer's phone is.")


class SafetyAlertResponse(ResponseModel):
    id: UUID
    contact_name: str | None = Field(description="Who gets the SMS; null without an emergency contact.")
    created_at: datetime
