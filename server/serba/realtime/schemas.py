from typing import Annotated, Any, Literal

from pydantic import Field, TypeAdapter

from serba.drivers.schemas import LocationReport
from serba.infrastructure.events import Event
from serba.infrastructure.schemas import RequestModel


class AuthData(RequestModel):
    token: Annotated[str, Field(max_length=1000)]


class AuthMessage(Event):
    type: Literal["auth"]
    data: AuthData


class EmptyEvent(Event):
    data: dict[str, Any] = Field(default_factory=dict)


class AuthOkEvent(EmptyEvent):
    type: Literal["auth:ok"] = "auth:ok"


class PingMessage(EmptyEvent):
    type: Literal["ping"]


class PongEvent(EmptyEvent):
    type: Literal["pong"] = "pong"


class LocationMessage(Event):
    type: Literal["driver:location"]
    data: LocationReport


class InvalidMessageEvent(EmptyEvent):
    type: Literal["error"] = "error"


CLIENT_MESSAGE: TypeAdapter[PingMessage | LocationMessage] = TypeAdapter(
    Annotated[PingMessage | LocationMessage, Field(discriminator="type")]
)
