from enum import StrEnum
from typing import Annotated, Literal

from fastapi import UploadFile
from pydantic import AwareDatetime, Field

from serba.drivers.models import Approval
from serba.geo.schemas import Coordinates, Latitude, Longitude, Vehicle
from serba.infrastructure.events import Event
from serba.infrastructure.schemas import RequestModel, ResponseModel, Text
from serba.pricing.schemas import OrderKind


class DebtLevel(StrEnum):
    NONE = "none"
    OWING = "owing"
    WARNING = "warning"
    RESTRICTED = "restricted"


class VehicleRegistration(RequestModel):
    vehicle: Vehicle
    model: Annotated[Text, Field(min_length=1, max_length=40)]
    plate: Annotated[Text, Field(max_length=20)]
    licence_photo: UploadFile


class VehicleResponse(ResponseModel):
    vehicle: Vehicle
    model: str
    plate: str
    approval: Approval
    rejection_reason: str | None
    services: list[OrderKind] = Field(description="The services that this vehicle can perform.")


class AvailabilityRequest(RequestModel):
    """Going offline needs only `online`."""

    online: Annotated[bool, Field(strict=True)]
    vehicle: Vehicle | None = None
    services: list[OrderKind] = Field(default_factory=list, max_length=len(OrderKind))
    lat: Latitude | None = None
    lng: Longitude | None = None


class LocationReport(Coordinates):
    heading: Annotated[float, Field(ge=-1, le=360, description="Degrees from north; -1 means unknown.")] | None = None
    recorded_at: AwareDatetime = Field(description="The device's time. It only orders reports.")


class DriverUpdateEvent(Event):
    """The driver's availability, approval or suspension changed."""

    type: Literal["driver:update"] = "driver:update"
    data: dict[str, str] = Field(default_factory=dict)
