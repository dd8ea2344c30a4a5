from datetime import date, datetime, time, timedelta

import pytest

from serba.catalogue_import.cells import parse_date, parse_integer, parse_text, parse_time


@pytest.mark.parametrize(
    "cell", ["25000", "25.000", "25,000", "Rp 25.000", "Rp.25.000,-", "Rp\xa025.000,00", "IDR 25,000.00", 25000.0]
)
def test_each_integer_notation_is_parsed(cell):
    assert parse_integer(cell) == 25_000


@pytest.mark.parametrize("cell", ["25,5", "25.000,50", "2.50.000", "0.250", "25rb", "25,000.000", 25.125, True])
def test_fraction_or_ambiguous_integer_is_refused(cell):
    with pytest.raises(ValueError, match="whole number"):
        parse_integer(cell)


@pytest.mark.parametrize(
    "cell",
    ["01/05/2027", "1-5-27", "2027-05-01", "1 Mei 2027", "01-May-27", datetime.combine(date(2027, 5, 1), time.min)],
)
def test_each_date_notation_is_parsed(cell):
    assert parse_date(cell) == date(2027, 5, 1)


@pytest.mark.parametrize("cell", ["01/15/2027", "31/02/2027", "besok", 46402])
def test_month_first_or_impossible_date_is_refused(cell):
    with pytest.raises(ValueError, match="day/month/year"):
        parse_date(cell)


@pytest.mark.parametrize("cell", ["21.30", "21:30:00", "9:30 PM", time(21, 30)])
def test_each_time_notation_is_parsed(cell):
    assert parse_time(cell) == time(21, 30)


def test_impossible_hour_with_period_is_rejected():
    with pytest.raises(ValueError, match="Enter a time"):
        parse_time("25:00 PM")


def test_duration_in_text_column_is_rejected():
    with pytest.raises(ValueError, match="Format the cell as text"):
        parse_text(timedelta(hours=25))


def test_numeric_code_has_no_decimal_point():
    assert parse_text(101.0) == "101"


def test_line_break_in_name_becomes_space():
    assert parse_text("Nasi\r\nGoreng\t Spesial") == "Nasi Goreng Spesial"


def test_formula_error_is_refused():
    with pytest.raises(ValueError, match="formula has an error"):
        parse_text("#N/A")
