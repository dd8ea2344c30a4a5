"""Finds the header row and the data rows of a CSV or XLSX file."""

from itertools import islice
from pathlib import PurePath
from typing import NamedTuple

from serba.catalogue_import.errors import ImportRejectedError, Problem
from serba.catalogue_import.formats import ImportFormat
from serba.catalogue_import.readers import (
    WORKBOOK_ERRORS,
    Cells,
    NumberedRows,
    list_csv_candidates,
    list_xlsx_candidates,
)
from serba.catalogue_import.vocabulary import normalize_header

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

MAX_ROW_COUNT = 50_000
MAX_HEADER_ROW_NUMBER = 30


class Table(NamedTuple):
    indexes_by_header: dict[str, int]
    ignored_headers: list[str]
    # Indexes of the columns that have a header, known or not.
    named_indexes: set[int]
    rows: list[tuple[int, Cells]]


def is_empty(cell: object) -> bool:
    return cell is None or (isinstance(cell, str) and not cell.strip())


def find_header(rows: NumberedRows, import_format: ImportFormat) -> tuple[int, Cells] | None:
    """Consume `rows` up to the first one that names the key columns."""
    headers_by_spelling = import_format.index_headers()
    try:
        for row_number, cells in islice(rows, MAX_HEADER_ROW_NUMBER):
            headers = {headers_by_spelling.get(normalize_header(cell)) for cell in cells}
            if headers.issuperset(import_format.key_headers):
                return row_number, cells
    except ImportRejectedError:
        # Quotation marks look misplaced under the wrong delimiter.
        return None
    return None


def read_data_rows(rows: NumberedRows, header_cells: Cells) -> list[tuple[int, Cells]]:
    data_rows = (row for row in rows if row[1] != header_cells and not all(map(is_empty, row[1])))
    limited_rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(limited_rows) > MAX_ROW_COUNT:
        raise ImportRejectedError(Problem(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it"))
    if not limited_rows:
        raise ImportRejectedError(Problem("The file has no rows below its header"))
    return limited_rows


def create_table(rows: NumberedRows, import_format: ImportFormat, row_number: int, header_cells: Cells) -> Table:
    headers_by_spelling = import_format.index_headers()
    named_cells = {index: cell for index, cell in enumerate(header_cells) if not is_empty(cell)}
    indexes_by_header: dict[str, int] = {}
    ignored_headers = []
    for index, cell in named_cells.items():
        header = headers_by_spelling.get(normalize_header(cell))
        if header is None:
            ignored_headers.append(str(cell).strip())
        elif indexes_by_header.setdefault(header, index) != index:
            raise ImportRejectedError(Problem("The header has this column twice", row_number, header))
    return Table(indexes_by_header, ignored_headers, set(named_cells), read_data_rows(rows, header_cells))


def find_csv_table(content: bytes, import_format: ImportFormat) -> Table | None:
    """Use the first delimiter under which the file has a header row."""
    for rows in list_csv_candidates(content):
        if header := find_header(rows, import_format):
            return create_table(rows, import_format, *header)
    return None


def find_xlsx_table(content: bytes, import_format: ImportFormat) -> Table | None:
    """Use the one sheet that has a header row."""
    try:
        sheets = [
            (rows, header) for rows in list_xlsx_candidates(content) if (header := find_header(rows, import_format))
        ]
        if not sheets:
            return None
        if len(sheets) > 1:
            raise ImportRejectedError(
                Problem(f"{len(sheets)} sheets have a header row. Put all rows on one sheet, and delete the others")
            )
        [(rows, header)] = sheets
        return create_table(rows, import_format, *header)
    except WORKBOOK_ERRORS as error:
        raise ImportRejectedError(
            Problem("The workbook is damaged or has a password. Save it again as XLSX")
        ) from error


def read_table(file_name: str, content: bytes, import_format: ImportFormat) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise ImportRejectedError(Problem(f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it"))
    suffix = PurePath(file_name).suffix.lower()
    if suffix not in (".csv", ".tsv", ".txt", ".xlsx"):
        raise ImportRejectedError(Problem("Save the file as XLSX or CSV"))
    table = find_xlsx_table(content, import_format) if suffix == ".xlsx" else find_csv_table(content, import_format)
    if table is None:
        key_headers = " and ".join(import_format.key_headers)
        raise ImportRejectedError(Problem(f"No header row names {key_headers}. Start from the template"))
    return table
