from datetime import timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from serba.data_export.sections import LIST_SECTIONS, RECORD_SECTIONS, Query
from serba.infrastructure.rate_limits import RateLimit, consume_rate_limit
from serba.infrastructure.unit_of_work import UnitOfWork

EXPORT_LIMIT = RateLimit("data_export", max_count=5, window=timedelta(hours=1))


async def fetch_rows(uow: UnitOfWork, query: Query, user_id: UUID) -> list[dict[str, Any]]:
    result = await uow.session.execute(query, {"user_id": user_id})
    keys = list(map(to_camel, result.keys()))
    return [dict(zip(keys, row, strict=True)) for row in result]


async def export_user_data(uow: UnitOfWork, user_id: UUID) -> dict[str, Any]:
    await consume_rate_limit(uow.resources, EXPORT_LIMIT, user_id)
    export: dict[str, Any] = {"exportedAt": uow.now}
    for name, query in RECORD_SECTIONS.items():
        export[to_camel(name)] = next(iter(await fetch_rows(uow, query, user_id)), None)
    for name, query in LIST_SECTIONS.items():
        export[to_camel(name)] = await fetch_rows(uow, query, user_id)
    return export
