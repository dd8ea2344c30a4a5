"""Applies a file to the catalogue in the caller's transaction, with a few statements per batch of records."""

import asyncio
from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from itertools import batched
from typing import Any
from uuid import UUID, uuid4

from pydantic import AnyUrl
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from serba.catalogue_import.drafts import Draft, Key, parse_drafts
from serba.catalogue_import.errors import ImportRejectedError, Problem
from serba.catalogue_import.formats import FORMATS, ImportFormat, ImportKind, RecordType
from serba.catalogue_import.tables import read_table
from serba.dramas.models import Episode
from serba.infrastructure.database import Entity
from serba.restaurants.catalogue import refresh_search_texts
from serba.restaurants.models import MenuItem, Restaurant

BATCH_SIZE = 500
OUTCOMES = ("created", "updated", "unchanged")


def get_key(record_type: RecordType, record: Entity) -> Key:
    return tuple(getattr(record, field_name) for field_name in record_type.key_fields)


class CatalogueWriter:
    """After the first problem it only checks, so that one run reports every bad row."""

    def __init__(self, session: AsyncSession, now: datetime, import_format: ImportFormat) -> None:
        self.session = session
        self.now = now
        self.format = import_format
        self.problems: list[Problem] = []
        self.counts: Counter[tuple[str, str]] = Counter()

    def create_record(self, record_type: RecordType, draft: Draft, **extra_values: object) -> Entity | None:
        for column in record_type.columns:
            if column.field_name not in draft.row_numbers and record_type.is_required(column.field_name):
                self.problems.append(Problem("A new record needs this value", draft.row_number, column.header))
        if self.problems:
            return None
        defaults = {name: field.default for name, field in record_type.input_model.model_fields.items()}
        record: Entity = record_type.model(id=uuid4(), created_at=self.now, **(defaults | extra_values | draft.values))
        self.session.add(record)
        self.counts[record_type.plural_name, "created"] += 1
        return record

    def update_record(self, record_type: RecordType, draft: Draft, record: Entity) -> None:
        """Only differing columns are written, so a concurrent change of another column survives."""
        changes = {name: value for name, value in draft.values.items() if getattr(record, name) != value}
        if isinstance(record, Episode) and record.video_key and "hls_url" in changes:
            message = "This episode has an uploaded video. Replace it on the episode's page"
            self.problems.append(Problem(message, draft.row_number, record_type.get_header("hls_url")))
        if not self.problems:
            for name, value in changes.items():
                setattr(record, name, value)
        self.counts[record_type.plural_name, "updated" if changes else "unchanged"] += 1

    def save_record(
        self, record_type: RecordType, draft: Draft, record: Entity | None, **extra_values: object
    ) -> Entity | None:
        draft.values = {
            name: str(value) if isinstance(value, AnyUrl) else value for name, value in draft.values.items()
        }
        if record is None:
            return self.create_record(record_type, draft, **extra_values)
        self.update_record(record_type, draft, record)
        return record

    async def load_parents(self, keys: Sequence[Key]) -> dict[Key, Entity]:
        record_type = self.format.parent
        conditions = [
            getattr(record_type.model, field_name).in_({key[index] for key in keys})
            for index, field_name in enumerate(record_type.key_fields)
        ]
        records = await self.session.scalars(select(record_type.model).where(*conditions))
        return {get_key(record_type, record): record for record in records}

    async def save_children(self, record_type: RecordType, parents: list[tuple[Draft, Entity | None]]) -> None:
        parent_id_column = getattr(record_type.model, record_type.parent_id_field)
        statement = select(record_type.model).where(
            parent_id_column.in_([parent.id for _, parent in parents if parent])
        )
        children_by_parent: dict[UUID | None, dict[Key, Any]] = defaultdict(dict)
        # The query also flushes the new parents, which the children's foreign keys need.
        for child in await self.session.scalars(statement):
            children_by_parent[getattr(child, record_type.parent_id_field)][get_key(record_type, child)] = child
        for parent_draft, parent in parents:
            parent_id = parent.id if parent else None
            children = children_by_parent[parent_id]
            last_sort_order = max((getattr(child, "sort_order", 0) for child in children.values()), default=0)
            for sort_order, (key, draft) in enumerate(parent_draft.children.items(), last_sort_order + 1):
                extra_values: dict[str, object] = {record_type.parent_id_field: parent_id}
                if record_type.model is MenuItem:
                    extra_values["sort_order"] = sort_order
                self.save_record(record_type, draft, children.get(key), **extra_values)

    async def save_batch(self, drafts: Sequence[tuple[Key, Draft]]) -> None:
        records = await self.load_parents([key for key, _ in drafts])
        parents = [(draft, self.save_record(self.format.parent, draft, records.get(key))) for key, draft in drafts]
        if self.format.child:
            await self.save_children(self.format.child, parents)
        restaurants = [parent for _, parent in parents if isinstance(parent, Restaurant)]
        if restaurants and not self.problems:
            await refresh_search_texts(self.session, restaurants)
        await self.session.flush()

    def describe_counts(self) -> list[str]:
        names = [record_type.plural_name for record_type in self.format.record_types]
        return [
            f"{name}: {', '.join(f'{self.counts[name, outcome]} {outcome}' for outcome in OUTCOMES)}." for name in names
        ]


async def import_catalogue(
    session: AsyncSession, kind: ImportKind, *, file_name: str, content: bytes, now: datetime
) -> str:
    """Return a summary for the operator, or raise ImportRejectedError."""
    writer = CatalogueWriter(session, now, FORMATS[kind])
    table = await asyncio.to_thread(read_table, file_name, content, writer.format)
    drafts = await asyncio.to_thread(parse_drafts, table, writer.format, writer.problems)
    # Simultaneous imports of one kind would both create the same records.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"catalogue_import:{kind}"))))
    for batch in batched(drafts.items(), BATCH_SIZE):
        await writer.save_batch(batch)
    if writer.problems:
        raise ImportRejectedError(*writer.problems)
    ignored = [f"Ignored columns: {', '.join(table.ignored_headers):.300}."] if table.ignored_headers else []
    return " ".join(writer.describe_counts() + ignored)
