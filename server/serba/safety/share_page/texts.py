import json
from pathlib import Path
from typing import Any

from serba.users.models import Language

LOCALE_DIRECTORY = Path(__file__).parent / "locales"
TEXTS_BY_LANGUAGE: dict[Language, dict[str, Any]] = {
    language: json.loads((LOCALE_DIRECTORY / f"{language}.json").read_bytes()) for language in Language
}


def choose_language(accept_language: str) -> Language:
    """Return the first supported language of the header, which browsers list in order of preference."""
    codes = (entry.split(";")[0].split("-")[0].strip().lower() for entry in accept_language.split(","))
    return next((Language(code) for code in codes if code in Language), Language.INDONESIAN)
