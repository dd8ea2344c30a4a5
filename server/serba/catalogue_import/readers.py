"""Reads the rows of a CSV or XLSX file."""

import csv
import zlib
from collections.abc import Iterable, Iterator, Sequence
from io import BytesIO, StringIO
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import openpyxl
from openpyxl.cell import Cell, MergedCell
from openpyxl.cell.cell import TYPE_FORMULA, TYPE_NUMERIC

from serba.catalogue_import.errors import ImportRejectedError, Problem

MAX_UNPACKED_BYTES = 150 * 1024 * 1024
CSV_DELIMITERS = ",;\t"
# Excel writes this in place of a carriage return, and openpyxl does not decode it.
ESCAPED_CARRIAGE_RETURN = "_x000D_"
# Stands for a formula that was saved uncalculated, which openpyxl reads as an empty cell.
MISSING_FORMULA_RESULT = "#N/A"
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

type SheetCell = Cell | MergedCell
type SheetRow = Sequence[SheetCell]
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


def get_cell_value(cell: SheetCell) -> object:
    # A cell that shows 20% stores 0.2.
    if isinstance(cell.value, int | float) and "%" in cell.number_format:
        return round(cell.value * 100, 6)
    if isinstance(cell.value, str):
        return cell.value.replace(ESCAPED_CARRIAGE_RETURN, "\r")
    return cell.value


def get_result_value(formula_cell: SheetCell, result_cell: SheetCell) -> object:
    # A formula whose result is empty text has the type "str".
    if formula_cell.data_type == TYPE_FORMULA and result_cell.value is None and result_cell.data_type == TYPE_NUMERIC:
        return MISSING_FORMULA_RESULT
    return get_cell_value(result_cell)


def read_sheet_rows(formula_rows: Iterable[SheetRow], result_rows: Iterable[SheetRow]) -> NumberedRows:
    """Consume `result_rows` only as far as the last row with a formula."""
    numbered_result_rows = enumerate(result_rows, 1)
    for row_number, row in enumerate(formula_rows, 1):
        if any(cell.data_type == TYPE_FORMULA for cell in row):
            result_row = next(cells for number, cells in numbered_result_rows if number == row_number)
            yield row_number, list(map(get_result_value, row, result_row))
        else:
            yield row_number, list(map(get_cell_value, row))


def list_xlsx_candidates(content: bytes) -> Iterable[NumberedRows]:
    """Yield the rows of each sheet. Reading them can raise any of WORKBOOK_ERRORS."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ImportRejectedError(Problem("The workbook holds too much data. Split it into several files"))
    # openpyxl reads either the formulas or their stored results.
    formula_workbook = openpyxl.load_workbook(BytesIO(content), read_only=True)
    result_workbook = openpyxl.load_workbook(BytesIO(content), read_only=True, data_only=True)
    for formula_sheet, result_sheet in zip(formula_workbook.worksheets, result_workbook.worksheets, strict=True):
        # The declared dimensions can be wrong, which would drop rows silently.
        formula_sheet.reset_dimensions()
        result_sheet.reset_dimensions()
        yield read_sheet_rows(formula_sheet.iter_rows(), result_sheet.iter_rows())
