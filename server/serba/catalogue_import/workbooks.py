from collections.abc import Iterable, Sequence
from datetime import date, datetime, time
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from serba.catalogue_import.formats import FORMATS, ImportKind

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 24
NUMBER_FORMATS: dict[type, str] = {datetime: "dd/mm/yyyy hh:mm", date: "dd/mm/yyyy", time: "hh:mm"}


def create_workbook(headers: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return an XLSX file in which every string is a text cell, so `=1+1` is never a formula."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Serba")
    sheet.freeze_panes = "A2"
    for column_number in range(1, len(headers) + 1):
        sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH

    def create_cell(value: Any) -> Cell:  # noqa: ANN401
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value) if isinstance(value, str) else value)
        cell.number_format = NUMBER_FORMATS.get(type(value), "General")
        if isinstance(value, str):
            cell.data_type = "s"
            cell.quotePrefix = value.startswith(("=", "+", "-", "@"))
        return cell

    header_cells = [create_cell(header) for header in headers]
    for header_cell in header_cells:
        header_cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append([create_cell(value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_template(kind: ImportKind) -> bytes:
    columns = FORMATS[kind].columns
    return create_workbook([column.header for column in columns], [[column.example for column in columns]])
