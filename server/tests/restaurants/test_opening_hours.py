from datetime import time

import pytest

from serba.restaurants.opening_hours import is_within_hours


@pytest.mark.parametrize(
    ("opens_at", "closes_at", "local_time", "is_expected_open"),
    [
        ("08:00", "21:00", "07:59", False),
        ("08:00", "21:00", "08:00", True),
        ("08:00", "21:00", "20:59", True),
        ("08:00", "21:00", "21:00", False),
        ("17:00", "02:00", "16:59", False),
        ("17:00", "02:00", "00:00", True),
        ("17:00", "02:00", "01:59", True),
        ("17:00", "02:00", "02:00", False),
        ("17:00", "00:00", "23:59", True),
        ("00:00", "00:00", "03:00", True),
    ],
)
def test_opening_hours_at_boundaries(opens_at, closes_at, local_time, is_expected_open):
    assert is_within_hours(*map(time.fromisoformat, (opens_at, closes_at, local_time))) is is_expected_open
