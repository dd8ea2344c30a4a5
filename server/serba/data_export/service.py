from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, DateTime, ScalarSelect, Text, func, literal_column, select

from serba.data_export.sections import LIST_SECTIONS, RECORD_SECTIONS, Query
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork

EXPORT_LIMIT = RateLimit("data_export", max_count=5, window=timedelta(hours=1))
# The format of the API's other timestamps. PostgreSQL's own depends on the connection's time zone.
TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""", Text)


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(column.op("AT TIME ZONE")(literal_column("'UTC'")), TIMESTAMP_FORMAT)
    return column


def select_json_objects(query: Query) -> ScalarSelect[Any]:
    """Select each row of `query` as one JSON object with camelCase keys."""
    arguments: list[ColumnElement[Any]] = []
    for name, column in query.selected_columns.items():
        arguments += [literal_column(f"'{to_camel(name)}'"), format_column(column)]
    return query.with_only_columns(func.json_build_object(*arguments, type_=JSON)).scalar_subquery()


# One statement, so that all sections show the same instant.
EXPORT = select(
    *(select_json_objects(query).label(to_camel(name)) for name, query in RECORD_SECTIONS.items()),
    *(
        func.to_json(func.array(select_json_objects(query)), type_=JSON).label(to_camel(name))
        for name, query in LIST_SECTIONS.items()
    ),
)


async def export_user_data(uow: UnitOfWork, user_id: UUID) -> dict[str, Any]:
    await consume_rate_limit(uow.resources, EXPORT_LIMIT, user_id)
    sections = (await uow.session.execute(EXPORT, {"user_id": user_id})).mappings().one()
    return {"exportedAt": uow.now, **sections}
