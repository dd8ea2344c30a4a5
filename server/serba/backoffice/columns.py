"""What a page shows of a record. Templates escape every value."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Literal, NamedTuple
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, inspect, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from serba.backoffice.formatting import format_money, format_short_id, format_value
from serba.backoffice.urls import get_details_url
from serba.infrastructure.database import Base
from serba.infrastructure.unit_of_work import UnitOfWork
from serba.users.models import User

BADGE_TONES = {
    **dict.fromkeys(("approved", "completed", "success", "resolved", "confirmed", "ready"), "success"),
    **dict.fromkeys(("pending", "searching", "open", "accepted", "arrived_pickup", "picked_up"), "pending"),
    **dict.fromkeys(("rejected", "cancelled", "no_driver", "failed", "refunded"), "error"),
}

type Style = Literal["text", "money", "code", "thumbnail", "image", "external_link"]


@dataclass(frozen=True)
class Column:
    label: str
    # An SQL expression on the view's model, or a function of the record.
    source: SQLColumnExpression[Any] | Callable[[Any], object]
    style: Style = "text"
    get_url: Callable[[Any], str | None] | None = None


class Cell(NamedTuple):
    text: str
    style: str
    url: str | None
    tone: str | None


class Row(NamedTuple):
    record: Any
    cells: list[Cell]


def get_record_id(record: Base) -> UUID:
    record_id: UUID = inspect(type(record)).primary_key_from_instance(record)[0]
    return record_id


def create_cell(uow: UnitOfWork, column: Column, record: Base, value: Any) -> Cell:  # noqa: ANN401
    text = format_money(int(value)) if column.style == "money" and value is not None else format_value(uow, value)
    tone = BADGE_TONES.get(value, "neutral") if isinstance(value, StrEnum) else None
    return Cell(text, column.style, column.get_url(record) if column.get_url else None, tone)


async def load_rows(uow: UnitOfWork, records: Sequence[Base], columns: Sequence[Column]) -> list[Row]:
    """Evaluate the SQL columns of all records in one statement."""
    expressions = [column.source for column in columns if isinstance(column.source, SQLColumnExpression)]
    values_by_id = {}
    if records and expressions:
        primary_key = inspect(type(records[0])).primary_key[0]
        statement = select(primary_key, *expressions).where(primary_key.in_(map(get_record_id, records)))
        values_by_id = {record_id: values for record_id, *values in await uow.session.execute(statement)}

    def create_row(record: Base) -> Row:
        sql_values = iter(values_by_id.get(get_record_id(record), ()))
        values = [
            next(sql_values, None) if isinstance(column.source, SQLColumnExpression) else column.source(record)
            for column in columns
        ]
        return Row(
            record, [create_cell(uow, column, record, value) for column, value in zip(columns, values, strict=True)]
        )

    return [create_row(record) for record in records]


def create_link_getter(view_slug: str, foreign_key: InstrumentedAttribute[Any]) -> Callable[[Any], str | None]:
    def get_url(record: Base) -> str | None:
        target_id = getattr(record, foreign_key.key)
        return get_details_url(view_slug, target_id) if target_id else None

    return get_url


def create_user_column(label: str, foreign_key: InstrumentedAttribute[Any]) -> Column:
    """The user's name, linked to the user's page."""
    user = aliased(User)
    name = func.coalesce(func.nullif(user.name, ""), user.phone, "Erased user")
    source = select(name).where(user.id == foreign_key).scalar_subquery()
    return Column(label, source, get_url=create_link_getter("users", foreign_key))


def create_reference_column(label: str, view_slug: str, foreign_key: InstrumentedAttribute[Any]) -> Column:
    """The start of another record's id, linked to its page."""

    def get_text(record: Base) -> str | None:
        target_id = getattr(record, foreign_key.key)
        return format_short_id(target_id) if target_id else None

    return Column(label, get_text, "code", create_link_getter(view_slug, foreign_key))
