"""Derives a cell parser from a Pydantic field, so that imports and forms apply the same constraints."""

import re
from collections.abc import Callable
from datetime import date, time
from enum import StrEnum
from functools import cache
from types import UnionType
from typing import Annotated, Any, Union, get_args, get_origin

from pydantic import BaseModel, TypeAdapter, ValidationError
from pydantic.fields import FieldInfo

from serba.catalogue_import.cells import (
    parse_boolean,
    parse_choice,
    parse_date,
    parse_decimal,
    parse_integer,
    parse_multiline_text,
    parse_text,
    parse_time,
)

MULTILINE_MIN_LENGTH = 500
PARSERS: dict[object, Callable[[object], object]] = {
    int: parse_integer,
    float: parse_decimal,
    bool: parse_boolean,
    date: parse_date,
    time: parse_time,
}


def get_value_type(annotation: object) -> object:
    """Remove constraints and `| None` from an annotation."""
    if get_origin(annotation) in (Annotated, Union, UnionType):
        return get_value_type(get_args(annotation)[0])
    return annotation


def get_choices(value_type: object) -> type[StrEnum] | None:
    """Return the enum of a field that takes one or several of its members."""
    item_type = get_args(value_type)[0] if get_origin(value_type) is list else value_type
    return item_type if isinstance(item_type, type) and issubclass(item_type, StrEnum) else None


def is_multiline(field: FieldInfo) -> bool:
    return any((getattr(constraint, "max_length", None) or 0) >= MULTILINE_MIN_LENGTH for constraint in field.metadata)


def get_default_values(input_model: type[BaseModel]) -> dict[str, Any]:
    return {name: field.default for name, field in input_model.model_fields.items() if not field.is_required()}


def select_parser(field: FieldInfo) -> Callable[[object], object]:
    if is_multiline(field):
        return parse_multiline_text
    value_type = get_value_type(field.annotation)
    choices = get_choices(value_type)
    if choices is None:
        return PARSERS.get(value_type, parse_text)
    if value_type is choices:
        return lambda cell: parse_choice(choices, cell)
    return lambda cell: sorted({parse_choice(choices, term) for term in re.findall(r"\w+", parse_text(cell))})


@cache
def create_field_parser(input_model: type[BaseModel], field_name: str) -> Callable[[object], Any]:
    """The parser applies the field's own constraints, and raises a ValueError whose text is meant for the operator."""
    field = input_model.model_fields[field_name]
    parse_cell = select_parser(field)
    adapter: TypeAdapter[Any] = TypeAdapter(field.rebuild_annotation())

    def parse_field(cell: object) -> object:
        try:
            return adapter.validate_python(parse_cell(cell))
        except ValidationError as error:
            raise ValueError(describe_validation_error(error)) from error

    return parse_field


def describe_validation_error(error: ValidationError) -> str:
    details = error.errors()[0]
    if details["type"] == "string_pattern_mismatch":
        return "This contains characters that are not allowed here"
    return re.sub(r"^(Input|String) should", "This must", details["msg"].removeprefix("Value error, "))
