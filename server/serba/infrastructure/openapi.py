from collections.abc import Iterator
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from serba.infrastructure.errors import ApiError
from serba.infrastructure.events import Event
from serba.infrastructure.schemas import ResponseModel

SCHEMA_REFERENCE = "#/components/schemas/{model}"


class ErrorResponse(ResponseModel):
    code: str
    message: str
    details: dict[str, Any]


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request is refused"},
    "5XX": {"model": ErrorResponse, "description": "The server or a provider failed"},
}


def iterate_subclasses[T](parent: type[T]) -> Iterator[type[T]]:
    for subclass in parent.__subclasses__():
        yield subclass
        yield from iterate_subclasses(subclass)


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Extend FastAPI's document with the error codes and the socket messages."""
    document = app.openapi()
    schemas = document["components"]["schemas"]
    error_codes = sorted({error.code for error in iterate_subclasses(ApiError) if hasattr(error, "code")})
    schemas["ErrorCode"] = {"type": "string", "enum": error_codes}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": SCHEMA_REFERENCE.format(model="ErrorCode")}
    _, event_schema = models_json_schema(
        [(event, "serialization") for event in iterate_subclasses(Event)], ref_template=SCHEMA_REFERENCE
    )
    document["components"]["schemas"] = dict(sorted((event_schema["$defs"] | schemas).items()))
    return document
