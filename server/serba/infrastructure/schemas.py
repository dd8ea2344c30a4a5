from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT = 1_000_000_000

# PostgreSQL cannot store the NUL character.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(min_length=1, max_length=80)]
Note = Annotated[Text, Field(max_length=200)]
Amount = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT)]
SixDigits = Annotated[str, Field(pattern=r"^[0-9]{6}$", max_length=6)]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid")
