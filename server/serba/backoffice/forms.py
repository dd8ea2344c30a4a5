"""HTML forms from Pydantic models, so that a domain's input rules are declared once."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, time
from typing import Annotated, Any, NamedTuple, get_origin

from fastapi import UploadFile
from pydantic import BaseModel, Field, ValidationError
from pydantic.fields import FieldInfo
from sqlalchemy import ColumnElement, exists, select
from starlette import datastructures

from serba.backoffice.formatting import MONEY_FIELDS, format_field_name
from serba.catalogue_import.fields import (
    create_field_parser,
    describe_validation_error,
    get_choices,
    get_value_type,
    is_multiline,
)
from serba.infrastructure.schemas import Note, RequestModel
from serba.infrastructure.storage import MAX_PHOTO_BYTES
from serba.infrastructure.unit_of_work import UnitOfWork

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_VIDEO_BYTES = 500 * BYTES_PER_MEGABYTE
REQUIRED_MESSAGE = "This is required"
WIDGETS: dict[object, str] = {bool: "checkbox", int: "integer", date: "date", time: "time", UploadFile: "file"}


@dataclass(frozen=True)
class UploadLimit:
    accept: str
    max_bytes: int

    @property
    def message(self) -> str:
        return f"Choose a file of at most {self.max_bytes // BYTES_PER_MEGABYTE} MB"


PhotoUpload = Annotated[
    UploadFile | None,
    UploadLimit("image/jpeg,image/png,image/webp", MAX_PHOTO_BYTES),
    Field(description="JPEG, PNG or WebP, up to 10 MB. Without a file, the current picture stays."),
]
VideoUpload = Annotated[UploadFile | None, UploadLimit("video/mp4", MAX_VIDEO_BYTES)]
Reason = Annotated[Note, Field(min_length=1)]


class EmptyForm(RequestModel):
    """An action that only needs a confirmation."""


class FormError(Exception):
    """Messages for the operator by field name. A message under any other name is shown above the form."""

    def __init__(self, **messages: str) -> None:
        super().__init__(messages)
        self.messages = messages


class FormField(NamedTuple):
    name: str
    label: str
    hint: str | None
    widget: str
    is_required: bool
    choices: list[str]
    upload_limit: UploadLimit | None


def select_widget(field: FieldInfo) -> str:
    value_type = get_value_type(field.annotation)
    if get_choices(value_type):
        return "checkboxes" if get_origin(value_type) is list else "select"
    if is_multiline(field):
        return "textarea"
    return WIDGETS.get(value_type, "text")


def list_form_fields(form_model: type[BaseModel]) -> list[FormField]:
    return [
        FormField(
            name=name,
            label=field.title or format_field_name(name) + (" (Rp)" if name in MONEY_FIELDS else ""),
            hint=field.description,
            widget=select_widget(field),
            is_required=field.is_required(),
            choices=list(get_choices(get_value_type(field.annotation)) or ()),
            upload_limit=next((item for item in field.metadata if isinstance(item, UploadLimit)), None),
        )
        for name, field in form_model.model_fields.items()
    ]


def read_submitted_values(fields: list[FormField], form_data: datastructures.FormData) -> dict[str, Any]:
    def read_value(field: FormField) -> object:
        match field.widget:
            case "checkbox":
                return field.name in form_data
            case "checkboxes":
                return form_data.getlist(field.name)
            case _:
                return form_data.get(field.name)

    return {field.name: read_value(field) for field in fields}


def parse_value(form_model: type[BaseModel], field: FormField, value: object) -> object:
    """Return None for an empty field."""
    if field.upload_limit:
        if not isinstance(value, datastructures.UploadFile) or not value.filename:
            return None
        if (value.size or 0) > field.upload_limit.max_bytes:
            raise ValueError(field.upload_limit.message)
        return value
    text = ",".join(map(str, value)) if isinstance(value, list) else "" if value is None else str(value)
    return create_field_parser(form_model, field.name)(text) if text.strip() else None


def parse_form(form_model: type[BaseModel], fields: list[FormField], values: Mapping[str, object]) -> BaseModel:
    parsed_values, messages = {}, {}
    for field in fields:
        try:
            if (value := parse_value(form_model, field, values[field.name])) is not None:
                parsed_values[field.name] = value
            elif field.is_required:
                messages[field.name] = REQUIRED_MESSAGE
        except ValueError as error:
            messages[field.name] = str(error)
    if messages:
        raise FormError(**messages)
    try:
        return form_model.model_validate(parsed_values)
    except ValidationError as error:
        raise FormError(form=describe_validation_error(error)) from error


async def require_unique_key(
    uow: UnitOfWork, field_name: str, *conditions: ColumnElement[bool], message: str = "This already exists"
) -> None:
    """The catalogue's services update a record with the same key, which an Add form must not do."""
    if await uow.session.scalar(select(exists().where(*conditions))):
        raise FormError(**{field_name: message})


def extract_input[T: BaseModel](form: object, input_model: type[T]) -> T:
    """Return the fields that a domain service takes, without the form's uploads."""
    return input_model.model_validate({name: getattr(form, name) for name in input_model.model_fields})


def serialize_form(form: BaseModel) -> dict[str, Any]:
    """Return the values for the audit log, with file names in place of uploads."""
    file_names = {name: value.filename for name, value in form if isinstance(value, datastructures.UploadFile)}
    values = form.model_dump(mode="json", by_alias=False, exclude=set(file_names), exclude_none=True)
    return values | {name: str(file_name).replace("\x00", "") for name, file_name in file_names.items()}
