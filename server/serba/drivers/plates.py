import re

from serba.drivers.errors import InvalidPlateError
from serba.infrastructure.separators import remove_separators

PLATE_PATTERN = re.compile(r"([A-Z]{1,2})([1-9][0-9]{0,3})([A-Z]{0,3})")


def normalize_plate(typed_plate: str) -> str:
    """Return a plate typed in any case and with any separators in the form `B 1234 XYZ`."""
    match = PLATE_PATTERN.fullmatch(remove_separators(typed_plate).upper())
    if match is None:
        raise InvalidPlateError()
    return " ".join(match.groups()).rstrip()
