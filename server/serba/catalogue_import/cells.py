"""Parses a spreadsheet cell or a form value in Indonesian or English notation."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from enum import StrEnum

from openpyxl.cell.cell import ERROR_CODES

from serba.catalogue_import.vocabulary import BOOLEANS, CHOICE_ALIASES, MONTHS, normalize_term

# A whole number has no fraction, so three digits after a separator are thousands in both Indonesian and English.
INTEGER_PATTERN = re.compile(
    r"(?:rp\.?|idr)?(?P<digits>-?\d{1,12}|-?[1-9]\d{0,2}(?P<separator>[.,])\d{3}(?:(?P=separator)\d{3}){0,2})"
    r"(?:[.,](?:0{1,2}|-))?(?:%|idr|rp)?"
)
DAY_FIRST_PATTERN = re.compile(r"(?P<day>\d{1,2})[-/. ]+(?P<month>\d{1,2}|[a-z]+)[-/., ]+(?P<year>\d{4}|\d{2})")
YEAR_FIRST_PATTERN = re.compile(r"(?P<year>\d{4})[-/.](?P<month>\d{1,2})[-/.](?P<day>\d{1,2})")
MIDNIGHT_SUFFIX_PATTERN = re.compile(r"[ t]0?0[:.]00([:.]00)?$")
TIME_PATTERN = re.compile(r"(?P<hour>\d{1,2})[:.](?P<minute>\d{2})(?:[:.]00)?\s*(?P<period>am|pm)?")
TWO_DIGIT_YEAR_BASE = 2000


def parse_multiline_text(cell: object) -> str:
    if cell in ERROR_CODES:
        raise ValueError("The cell's formula has an error or no result. Correct it in Excel and save the file again")
    if isinstance(cell, date | time | timedelta):
        raise ValueError("Excel stored this as a date or time. Format the cell as text and type it again")
    text = str(int(cell) if isinstance(cell, float) and cell.is_integer() else cell)
    return unicodedata.normalize("NFC", text).replace("\xa0", " ").replace("\r\n", "\n").strip()


def parse_text(cell: object) -> str:
    return " ".join(parse_multiline_text(cell).split())


def parse_integer(cell: object) -> int:
    if isinstance(cell, int | float) and not isinstance(cell, bool) and cell % 1 == 0:
        return int(cell)
    if isinstance(cell, str) and (match := INTEGER_PATTERN.fullmatch("".join(cell.casefold().split()))):
        return int(re.sub(r"[.,]", "", match["digits"]))
    raise ValueError("Enter a whole number, such as 25000 or 25.000")


def parse_decimal(cell: object) -> float:
    with suppress(ValueError):
        return float(str(cell).replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    raise ValueError("Enter a number, such as -6,1754 or -6.1754")


def parse_boolean(cell: object) -> bool:
    value = BOOLEANS.get(normalize_term(parse_text(cell)))
    if value is None:
        raise ValueError("Enter yes or no (ya or tidak)")
    return value


def parse_date(cell: object) -> date:
    text = MIDNIGHT_SUFFIX_PATTERN.sub("", str(cell).strip().casefold())
    if match := YEAR_FIRST_PATTERN.fullmatch(text) or DAY_FIRST_PATTERN.fullmatch(text):
        year = int(match["year"]) + (TWO_DIGIT_YEAR_BASE if len(match["year"]) == 2 else 0)
        with suppress(ValueError):
            return date(year, int(MONTHS.get(match["month"][:3], match["month"])), int(match["day"]))
    raise ValueError("Enter a date as day/month/year, such as 15/01/2027")


def parse_time(cell: object) -> time:
    if isinstance(cell, datetime):
        return cell.time()
    if match := TIME_PATTERN.fullmatch(str(cell).strip().casefold()):
        hour, minute = int(match["hour"]), int(match["minute"])
        if match["period"] and hour <= 12:
            hour = hour % 12 + (12 if match["period"] == "pm" else 0)
        with suppress(ValueError):
            return time.min if (hour, minute) == (24, 0) else time(hour, minute)
    raise ValueError("Enter a time, such as 08.30 or 08:30")


def parse_choice(choices: type[StrEnum], cell: object) -> StrEnum:
    term = normalize_term(parse_text(cell))
    for choice in choices:
        if term == normalize_term(choice) or CHOICE_ALIASES.get(term) == choice:
            return choice
    raise ValueError(f"Enter one of: {', '.join(choices)}")
