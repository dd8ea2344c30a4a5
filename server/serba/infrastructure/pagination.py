from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import DateTime, Select, Uuid, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from serba.infrastructure.database import Entity
from serba.infrastructure.errors import InvalidRequestError
from serba.infrastructure.schemas import ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
CREATION_CURSOR = TypeAdapter(tuple[AwareDatetime, UUID])


class Page[T](ResponseModel):
    items: list[T]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDep = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor[T](adapter: TypeAdapter[T], sort_key: T) -> str:
    return urlsafe_b64encode(adapter.dump_json(sort_key)).decode()


def decode_cursor[T](adapter: TypeAdapter[T], cursor: str) -> T:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError(fields={"query.cursor": "Not a nextCursor value of this list"}) from error


class PagedQuery[T: Entity]:
    """The rows of `statement`, newest first. The table needs an index that ends in (created_at, id).

    Create it once and pass values as bound parameters, because building a statement costs as much as running it.
    """

    def __init__(self, statement: Select[T], model: type[Entity]) -> None:
        cursor = tuple_(bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid))
        self.first_page = statement.order_by(model.created_at.desc(), model.id.desc()).limit(bindparam("row_count"))
        self.next_page = self.first_page.where(tuple_(model.created_at, model.id) < cursor)

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> tuple[list[T], str | None]:
        """Return one page of rows and the next cursor."""
        statement = self.first_page
        if page.cursor:
            statement = self.next_page
            parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(CREATION_CURSOR, page.cursor)
        rows = list(await session.scalars(statement, {**parameters, "row_count": page.limit + 1}))
        if len(rows) <= page.limit:
            return rows, None
        last_row = rows[page.limit - 1]
        return rows[: page.limit], encode_cursor(CREATION_CURSOR, (last_row.created_at, last_row.id))
