"""Parses a table's cells and merges the rows that describe the same record."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any, NamedTuple

from serba.catalogue_import.errors import Problem
from serba.catalogue_import.fields import create_field_parser
from serba.catalogue_import.formats import ImportFormat, RecordType
from serba.catalogue_import.readers import Cells
from serba.catalogue_import.tables import Table, is_empty

type Key = tuple[object, ...]


@dataclass(slots=True)
class Draft:
    """The file's values for one record. An empty cell sets no value."""

    row_number: int
    values: dict[str, Any] = field(default_factory=dict)
    # The first row that filled each field, whether or not its value was valid.
    row_numbers: dict[str, int] = field(default_factory=dict)
    children: dict[Key, "Draft"] = field(default_factory=dict)


class ColumnReader(NamedTuple):
    cell_index: int
    field_name: str
    parse: Callable[[object], Any]


def create_cached_parser(record_type: RecordType, field_name: str) -> Callable[[object], Any]:
    """Most cells repeat a recent one in their column, such as the restaurant's address on each of its dishes."""
    return lru_cache(typed=True)(create_field_parser(record_type.input_model, field_name))


class RecordReader:
    def __init__(self, record_type: RecordType, table: Table, problems: list[Problem]) -> None:
        self.record_type = record_type
        self.problems = problems
        self.columns = [
            ColumnReader(index, column.field_name, create_cached_parser(record_type, column.field_name))
            for column in record_type.columns
            if (index := table.indexes_by_header.get(column.header)) is not None
        ]

    def add_problem(self, message: str, row_number: int, field_name: str) -> None:
        self.problems.append(Problem(message, row_number, self.record_type.get_header(field_name)))

    def parse_row(self, row_number: int, cells: Cells) -> Draft:
        draft = Draft(row_number)
        for index, field_name, parse in self.columns:
            if index < len(cells) and not is_empty(cells[index]):
                draft.row_numbers[field_name] = row_number
                try:
                    draft.values[field_name] = parse(cells[index])
                except ValueError as error:
                    self.add_problem(f"{error} (found “{cells[index]!s:.40}”)", row_number, field_name)
        return draft

    def merge_row(self, row: Draft, drafts: dict[Key, Draft]) -> Draft | None:
        """Return the draft of the row's record, or None if the row has no valid key."""
        for field_name in self.record_type.key_fields:
            if field_name not in row.row_numbers:
                self.add_problem("Every row needs this value", row.row_number, field_name)
            if field_name not in row.values:
                return None
        draft = drafts.setdefault(tuple(row.values[name] for name in self.record_type.key_fields), row)
        draft.row_numbers = row.row_numbers | draft.row_numbers
        for field_name, value in row.values.items():
            if draft.values.setdefault(field_name, value) != value:
                message = f"Row {draft.row_numbers[field_name]} gives the same record another value"
                self.add_problem(message, row.row_number, field_name)
        return draft


def has_unnamed_value(table: Table, cells: Cells) -> bool:
    return any(index not in table.named_indexes and not is_empty(cell) for index, cell in enumerate(cells))


def parse_drafts(table: Table, import_format: ImportFormat, problems: list[Problem]) -> dict[Key, Draft]:
    parent_reader = RecordReader(import_format.parent, table, problems)
    child_reader = RecordReader(import_format.child, table, problems) if import_format.child else None
    drafts: dict[Key, Draft] = {}
    for row_number, cells in table.rows:
        # An unquoted delimiter, as in a decimal comma, shifts every later value into the wrong column.
        if has_unnamed_value(table, cells):
            problems.append(Problem("A value is in a column that has no header", row_number))
            continue
        parent = parent_reader.merge_row(parent_reader.parse_row(row_number, cells), drafts)
        if child_reader and (child_row := child_reader.parse_row(row_number, cells)).row_numbers:
            child_reader.merge_row(child_row, parent.children if parent else {})
    return drafts
