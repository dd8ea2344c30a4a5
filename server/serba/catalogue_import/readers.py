"""Reads the rows of a CSV or XLSX file."""

import csv
import zlib
from collections.abc import Iterable, Iterator, Sequence
from io import BytesIO, StringIO
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import openpyxl
from openpyxl.cell import Cell, MergedCell

from serba.catalogue_import.errors import ImportRejectedError, Problem

MAX_UNPACKED_BYTES = 150 * 1024 * 1024
CSV_DELIMITERS = ",;\t"
# Excel writes this in place of a carriage return, and openpyxl does not decode it.
ESCAPED_CARRIAGE_RETURN = "_x000D_"
# openpyxl has no exception type of its own for a corrupt file.
WORKBOOK_ERRORS = (
    BadZipFile,
    zlib.error,
    ParseError,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)

type Cells = Sequence[object]
type NumberedRows = Iterator[tuple[int, Cells]]


def read_csv_rows(text: str, delimiter: str) -> NumberedRows:
    row_number = 0
    try:
        reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True)
        for row_number, cells in enumerate(reader, 1):
            yield row_number, cells
    except csv.Error as error:
        raise ImportRejectedError(Problem("A quotation mark is misplaced or not closed", row_number + 1)) from error


def list_csv_candidates(content: bytes) -> Iterable[NumberedRows]:
    """Return the rows under each of CSV_DELIMITERS."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportRejectedError(Problem("The text is not UTF-8. Save the file as XLSX or as CSV UTF-8")) from error
    return [read_csv_rows(text, delimiter) for delimiter in CSV_DELIMITERS]


def get_cell_value(cell: Cell | MergedCell) -> object:
    # A cell that shows 20% stores 0.2.
    if isinstance(cell.value, int | float) and "%" in cell.number_format:
        return round(cell.value * 100, 6)
    if isinstance(cell.value, str):
        return cell.value.replace(ESCAPED_CARRIAGE_RETURN, "\r")
    return cell.value


def list_xlsx_candidates(content: bytes) -> Iterable[NumberedRows]:
    """Yield the rows of each sheet. Reading them can raise any of WORKBOOK_ERRORS."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ImportRejectedError(Problem("The workbook holds too much data. Split it into several files"))
    for sheet in openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets:
        # The declared dimensions can be wrong, which would drop rows silently.
        sheet.reset_dimensions()
        yield enumerate(([get_cell_value(cell) for cell in row] for row in sheet.iter_rows()), 1)
