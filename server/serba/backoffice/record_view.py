"""The base of every view. SQLAdmin pages and searches the records; its own create, edit and delete are off."""

from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, ClassVar, NamedTuple
from uuid import UUID

from sqladmin import ModelView, expose
from sqlalchemy import ColumnElement, Select, String, Uuid, cast, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, class_mapper
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response

from serba.backoffice.action_page import ActionPage, parse_id
from serba.backoffice.actions import Action
from serba.backoffice.columns import Column, Row, get_record_id, load_rows
from serba.backoffice.formatting import format_short_id
from serba.backoffice.rendering import get_resources, open_transaction
from serba.backoffice.urls import get_list_url
from serba.infrastructure.database import Base
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork

PREVIEW_ROW_COUNT = 10


class MenuSection(StrEnum):
    OPERATIONS = "Operations"
    CATALOGUE = "Catalogue"
    FINANCE = "Finance"
    ADMINISTRATION = "Administration"


@dataclass(frozen=True)
class Tab:
    """A filter above a list. A list opens on its first tab."""

    name: str
    label: str
    # An SQL condition, or a function of the current local time that returns one.
    condition: Any = None
    # With a label, the dashboard counts the tab's records as awaiting review.
    dashboard_label: str | None = None
    # The dashboard lists an urgent tab's records above everything else.
    is_urgent: bool = False

    def get_condition(self, resources: Resources) -> ColumnElement[bool]:
        now = resources.clock.now().astimezone(resources.settings.timezone)
        condition = self.condition(now) if callable(self.condition) else self.condition
        return true() if condition is None else condition


@dataclass(frozen=True)
class RelatedList:
    """On a details page, the records of another view whose `foreign_key` holds this record's id."""

    title: str
    view: type["RecordView"]
    foreign_key: InstrumentedAttribute[Any]
    # Where the foreign key holds another id of the record, such as its user's.
    get_id: Callable[[Any], UUID] = get_record_id


class Preview(NamedTuple):
    title: str
    view: type["RecordView"]
    rows: list[Row]
    url: str
    has_more: bool


class RecordView(ModelView):
    slug: ClassVar[str]
    # A view without a section is reached only through links.
    menu_section: ClassVar[MenuSection | None] = None
    list_columns: ClassVar[Sequence[Column]]
    # Shown on the details page after `list_columns`.
    details_columns: ClassVar[Sequence[Column]] = ()
    tabs: ClassVar[Sequence[Tab]] = ()
    related_lists: ClassVar[Sequence[RelatedList]] = ()
    list_actions: ClassVar[Sequence[Action]] = ()
    record_actions: ClassVar[Sequence[Action]] = ()
    # ORDER BY expressions. The default is newest first.
    ordering: ClassVar[Sequence[Any]] = ()
    search_hint: ClassVar[str] = ""
    empty_message: ClassVar[str] = "Nothing here yet."

    can_create = can_edit = can_delete = can_export = False
    page_size = 25
    # A full count would read the whole of a growing table. Later rows are reached by searching.
    max_row_count = 10_000
    list_template = "list.html"
    details_template = "details.html"

    @classmethod
    def get_ordering(cls) -> Sequence[Any]:
        return cls.ordering or [class_mapper(cls.model).columns.created_at.desc()]

    @classmethod
    async def load_preview(cls, uow: UnitOfWork, title: str, condition: ColumnElement[bool], url: str) -> Preview:
        statement: Select[Base] = select(cls.model).where(condition).order_by(*cls.get_ordering())
        records = (await uow.session.scalars(statement.limit(PREVIEW_ROW_COUNT + 1))).all()
        rows = await load_rows(uow, records[:PREVIEW_ROW_COUNT], cls.list_columns)
        return Preview(title, cls, rows, url, has_more=len(records) > PREVIEW_ROW_COUNT)

    def get_title(self, record: Any) -> str:  # noqa: ANN401
        return getattr(record, "name", None) or f"{self.name} {format_short_id(get_record_id(record))}"

    def get_parent_url(self, record: Any) -> str:  # noqa: ANN401
        """The page to show after the record is deleted."""
        return get_list_url(self.slug)

    def get_id_filters(self, request: Request) -> dict[str, UUID]:
        """Read parameters such as `user_id`, with which a related list links to all of its records."""
        names = [column.key for column in class_mapper(self.model).columns if isinstance(column.type, Uuid)]
        return {name: parse_id(request.query_params[name]) for name in names if name in request.query_params}

    def get_active_tab(self, request: Request) -> Tab | None:
        """A search or an id filter covers all tabs."""
        if request.query_params.get("search") or self.get_id_filters(request) or not self.tabs:
            return None
        return next((tab for tab in self.tabs if tab.name == request.query_params.get("tab")), self.tabs[0])

    def list_query(self, request: Request) -> Select[Any]:
        statement: Select[Any] = select(self.model).filter_by(**self.get_id_filters(request))
        tab = self.get_active_tab(request)
        return statement.where(tab.get_condition(get_resources(request))) if tab else statement

    async def count(self, request: Request, stmt: Select[Any] | None = None) -> int:
        rows = self.list_query(request)
        if term := request.query_params.get("search"):
            rows = self.search_query(rows, term)
        return await super().count(request, select(func.count()).select_from(rows.limit(self.max_row_count).subquery()))

    def sort_query(self, stmt: Select[Any], request: Request) -> Select[Any]:
        return stmt.order_by(*self.get_ordering(), *self.pk_columns)

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        term = term.replace("\x00", "").strip()
        with suppress(ValueError):
            if isinstance(self.pk_columns[0].type, Uuid):
                return stmt.where(self.pk_columns[0] == UUID(term))
        condition = self.get_search_condition(term)
        return super().search_query(stmt, term) if condition is None else stmt.where(condition)

    def get_search_condition(self, term: str) -> ColumnElement[bool] | None:
        """Override to search in another way than through `column_searchable_list`."""
        return None

    def search_expression(self, field: ColumnElement[Any], term: str) -> ColumnElement[bool]:
        return cast(field, String).icontains(term, autoescape=True)

    def details_query(self, request: Request) -> Select[Any]:
        return select(self.model).where(self.pk_columns[0] == parse_id(request.path_params["pk"]))

    async def load_record(self, request: Request) -> Any:  # noqa: ANN401
        """Return the record that the path parameter `pk` names."""
        record = await self.get_object_for_details(request)
        if record is None:
            raise HTTPException(404)
        return record

    async def list_available_actions(self, uow: UnitOfWork, record: Base) -> list[Action]:
        actions = [action for action in self.record_actions if action.is_available(record)]
        if not actions:
            return []
        conditions = [true() if action.condition is None else action.condition for action in actions]
        statement = select(*conditions).select_from(self.model).where(self.pk_columns[0] == get_record_id(record))
        results = (await uow.session.execute(statement)).one()
        return [action for action, is_met in zip(actions, results, strict=True) if is_met]

    async def load_list_rows(self, request: Request, records: Sequence[Base]) -> list[Row]:
        async with open_transaction(request) as uow:
            return await load_rows(uow, records, self.list_columns)

    async def load_related_list(self, uow: UnitOfWork, related_list: RelatedList, record: Base) -> Preview:
        view, foreign_key, related_id = related_list.view, related_list.foreign_key, related_list.get_id(record)
        url = get_list_url(view.slug, **{foreign_key.key: related_id})
        return await view.load_preview(uow, related_list.title, foreign_key == related_id, url)

    async def details_context(self, request: Request) -> dict[str, Any]:
        columns = [column for column in self.list_columns if column.style != "thumbnail"] + [*self.details_columns]
        record = await self.load_record(request)
        async with open_transaction(request) as uow:
            [row] = await load_rows(uow, [record], columns)
            related_lists = [*self.related_lists, request.app.state.audit_list]
            return {
                "labeled_cells": [(column.label, cell) for column, cell in zip(columns, row.cells, strict=True)],
                "actions": await self.list_available_actions(uow, record),
                "previews": [await self.load_related_list(uow, related_list, record) for related_list in related_lists],
            }

    @expose("/actions/{action_name}", methods=["GET", "POST"])
    async def handle_action(self, request: Request) -> Response:
        record_id = parse_id(request.query_params["id"]) if "id" in request.query_params else None
        for action in self.record_actions if record_id else self.list_actions:
            if action.name == request.path_params["action_name"]:
                page = ActionPage(request, self, action, record_id)
                return await (page.submit_form() if request.method == "POST" else page.render_form())
        raise HTTPException(404)
