"""Finds the table in a CSV or XLSX file."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from io import BytesIO, StringIO
from itertools import islice
from pathlib import PurePath
from typing import NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import openpyxl
from openpyxl.cell import Cell, MergedCell

from serba.catalogue_import.errors import ImportRejectedError, Problem
from serba.catalogue_import.formats import ImportFormat
from serba.catalogue_import.vocabulary import normalize_header

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_UNPACKED_BYTES = 15 * MAX_FILE_BYTES
MAX_ROW_COUNT = 50_000
MAX_HEADER_ROW_NUMBER = 30
CSV_DELIMITERS = ",;\t"

type Cells = Sequence[object]
type NumberedRows = Iterator[tuple[int, Cells]]


class Table(NamedTuple):
    indexes_by_header: dict[str, int]
    ignored_headers: list[str]
    # Indexes of the columns that have a header, known or not.
    named_indexes: set[int]
    rows: list[tuple[int, Cells]]


def is_empty(cell: object) -> bool:
    return cell is None or (isinstance(cell, str) and not cell.strip())


def read_csv_rows(text: str, delimiter: str) -> NumberedRows:
    row_number = 0
    try:
        reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True)
        for row_number, cells in enumerate(reader, 1):
            yield row_number, cells
    except csv.Error as error:
        raise ImportRejectedError(Problem("A quotation mark is misplaced or not closed", row_number + 1)) from error


def list_csv_candidates(content: bytes) -> Iterable[NumberedRows]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportRejectedError(Problem("The text is not UTF-8. Save the file as XLSX or as CSV UTF-8")) from error
    return [read_csv_rows(text, delimiter) for delimiter in CSV_DELIMITERS]


def get_cell_value(cell: Cell | MergedCell) -> object:
    """A cell that shows 20% stores 0.2."""
    if isinstance(cell.value, int | float) and "%" in cell.number_format:
        return round(cell.value * 100, 6)
    return cell.value


def list_xlsx_candidates(content: bytes) -> Iterable[NumberedRows]:
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ImportRejectedError(Problem("The workbook holds too much data. Split it into several files"))
    for sheet in openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets:
        # The declared dimensions can be wrong, which would drop rows silently.
        sheet.reset_dimensions()
        yield enumerate(([get_cell_value(cell) for cell in row] for row in sheet.iter_rows()), 1)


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


def read_table(file_name: str, content: bytes, import_format: ImportFormat) -> Table:
    """Use the first delimiter, or the first sheet, that has a header row."""
    if len(content) > MAX_FILE_BYTES:
        raise ImportRejectedError(Problem(f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it"))
    suffix = PurePath(file_name).suffix.lower()
    if suffix not in (".csv", ".tsv", ".txt", ".xlsx"):
        raise ImportRejectedError(Problem("Save the file as XLSX or CSV"))
    try:
        for rows in list_xlsx_candidates(content) if suffix == ".xlsx" else list_csv_candidates(content):
            if header := find_header(rows, import_format):
                return create_table(rows, import_format, *header)
    except (BadZipFile, KeyError, OSError, ParseError, ValueError) as error:
        raise ImportRejectedError(
            Problem("The workbook is damaged or has a password. Save it again as XLSX")
        ) from error
    key_headers = " and ".join(import_format.key_headers)
    raise ImportRejectedError(Problem(f"No header row names {key_headers}. Start from the template"))
