"""Compares drafts with the stored records, then writes the differences in bulk.

Rows are dictionaries, because ORM instances of 100,000 records cost several times the CPU.
"""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from itertools import batched
from operator import itemgetter
from typing import Any
from uuid import UUID, uuid4

from pydantic import AnyUrl
from sqlalchemy import ColumnElement, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from serba.catalogue_import.drafts import Draft, Key
from serba.catalogue_import.errors import Problem
from serba.catalogue_import.formats import ImportFormat, RecordType
from serba.infrastructure.database import with_row_lock
from serba.promos.models import Promo
from serba.promos.service import recount_redemptions
from serba.restaurants.catalogue import build_search_values
from serba.restaurants.models import MenuItem, Restaurant

BATCH_SIZE = 1000
OUTCOMES = ("created", "updated", "unchanged")

type Row = dict[str, Any]


def get_key(record_type: RecordType, row: Row) -> Key:
    return tuple(row[field_name] for field_name in record_type.key_fields)


def get_column_values(draft: Draft) -> Row:
    return {name: str(value) if isinstance(value, AnyUrl) else value for name, value in draft.values.items()}


class CatalogueWriter:
    """Staging continues after a problem, so that one run reports every bad row."""

    def __init__(self, session: AsyncSession, now: datetime, import_format: ImportFormat) -> None:
        self.session = session
        self.now = now
        self.format = import_format
        self.problems: list[Problem] = []
        self.counts: Counter[tuple[str, str]] = Counter()
        self.inserts_by_model: dict[type, list[Row]] = defaultdict(list)
        self.updates_by_model: dict[type, dict[UUID, Row]] = defaultdict(dict)

    def stage_insert(self, record_type: RecordType, draft: Draft, extra_values: Row) -> Row:
        for field_name in record_type.required_fields:
            if field_name not in draft.row_numbers:
                header = record_type.get_header(field_name)
                self.problems.append(Problem("A new record needs this value", draft.row_number, header))
        row = {"id": uuid4(), "created_at": self.now} | record_type.defaults | extra_values | get_column_values(draft)
        self.inserts_by_model[record_type.model].append(row)
        self.counts[record_type.plural_name, "created"] += 1
        return row

    def stage_changes(self, model: type, stored_row: Row, values: Row) -> Row:
        """Only differing columns are written, so a concurrent change of another column survives."""
        changes = {name: value for name, value in values.items() if stored_row[name] != value}
        if changes:
            self.updates_by_model[model].setdefault(stored_row["id"], {"id": stored_row["id"]}).update(changes)
        return changes

    def stage_update(self, record_type: RecordType, draft: Draft, stored_row: Row) -> Row:
        changes = self.stage_changes(record_type.model, stored_row, get_column_values(draft))
        if "hls_url" in changes and stored_row["video_key"]:
            message = "This episode has an uploaded video. Replace it on the episode's page"
            self.problems.append(Problem(message, draft.row_number, record_type.get_header("hls_url")))
        self.counts[record_type.plural_name, "updated" if changes else "unchanged"] += 1
        return stored_row | changes

    def stage_row(self, record_type: RecordType, draft: Draft, stored_row: Row | None, **extra_values: object) -> Row:
        if stored_row is None:
            return self.stage_insert(record_type, draft, extra_values)
        return self.stage_update(record_type, draft, stored_row)

    def stage_children(self, parent_draft: Draft, parent_id: UUID, stored_rows: dict[Key, Row]) -> list[Row]:
        """Return all children of the parent, as they will be after the import."""
        record_type = self.format.child
        if record_type is None:
            return []
        rows = dict(stored_rows)
        last_sort_order = max((row.get("sort_order", 0) for row in rows.values()), default=0)
        for sort_order, (key, draft) in enumerate(parent_draft.children.items(), last_sort_order + 1):
            extra_values: Row = {record_type.parent_id_field: parent_id}
            if record_type.model is MenuItem:
                extra_values["sort_order"] = sort_order
            rows[key] = self.stage_row(record_type, draft, rows.get(key), **extra_values)
        return list(rows.values())

    def stage_search_text(self, restaurant: Row, dishes: list[Row], *, is_new: bool) -> None:
        dish_names = [dish["name"] for dish in sorted(dishes, key=itemgetter("sort_order"))]
        derived_values = build_search_values(restaurant["name"], dish_names)
        if is_new:
            restaurant.update(derived_values)
        else:
            self.stage_changes(Restaurant, restaurant, derived_values)

    async def load_rows(self, record_type: RecordType, *conditions: ColumnElement[bool]) -> list[Row]:
        statement = select(record_type.model.__table__).where(*conditions)
        if record_type.model is Restaurant:
            # An operator's menu edit takes this lock too, so it recomputes the search text after the import.
            statement = with_row_lock(statement)
        result = await self.session.execute(statement)
        return [dict(row) for row in result.mappings()]

    async def load_parents(self, keys: Sequence[Key]) -> dict[Key, Row]:
        record_type = self.format.parent
        conditions = [
            getattr(record_type.model, field_name).in_({key[index] for key in keys})
            for index, field_name in enumerate(record_type.key_fields)
        ]
        return {get_key(record_type, row): row for row in await self.load_rows(record_type, *conditions)}

    async def load_children(self, parent_ids: list[UUID]) -> dict[UUID, dict[Key, Row]]:
        rows_by_parent: dict[UUID, dict[Key, Row]] = defaultdict(dict)
        if (record_type := self.format.child) and parent_ids:
            parent_id_column = getattr(record_type.model, record_type.parent_id_field)
            for row in await self.load_rows(record_type, parent_id_column.in_(parent_ids)):
                rows_by_parent[row[record_type.parent_id_field]][get_key(record_type, row)] = row
        return rows_by_parent

    async def stage_batch(self, drafts: Sequence[tuple[Key, Draft]]) -> None:
        stored_parents = await self.load_parents([key for key, _ in drafts])
        stored_children = await self.load_children([row["id"] for row in stored_parents.values()])
        for key, draft in drafts:
            parent = self.stage_row(self.format.parent, draft, stored_parents.get(key))
            children = self.stage_children(draft, parent["id"], stored_children[parent["id"]])
            if self.format.parent.model is Restaurant and not self.problems:
                self.stage_search_text(parent, children, is_new=key not in stored_parents)

    async def write_changes(self) -> None:
        for promo_ids in batched(self.updates_by_model[Promo], BATCH_SIZE):
            await recount_redemptions(self.session, Promo.id.in_(promo_ids))
        for record_type in self.format.record_types:
            model = record_type.model
            for rows in batched(self.inserts_by_model[model], BATCH_SIZE):
                await self.session.execute(insert(model.__table__), rows)
            # Consecutive rows with the same columns share one statement.
            for rows in batched(sorted(self.updates_by_model[model].values(), key=tuple), BATCH_SIZE):
                await self.session.execute(update(model), list(rows))

    def describe_counts(self) -> list[str]:
        descriptions = []
        for record_type in self.format.record_types:
            counts = ", ".join(f"{self.counts[record_type.plural_name, outcome]} {outcome}" for outcome in OUTCOMES)
            descriptions.append(f"{record_type.plural_name}: {counts}.")
        return descriptions
