"""A restaurant's search text has one line for its name and one for each dish. Every word follows a space."""

import re
import unicodedata
from collections.abc import Iterable

SPELLING_VARIANTS = {"mie": "mi", "bakmie": "bakmi", "baso": "bakso", "satay": "sate", "kwetiaw": "kwetiau"}


def split_words(text: str) -> list[str]:
    """Ignore letter case, accents, punctuation and common spelling variants."""
    plain_text = re.sub(r"[\u0300-\u036f'\u2019]", "", unicodedata.normalize("NFKD", text).casefold())
    return [SPELLING_VARIANTS.get(word, word) for word in re.findall(r"[^\W_]+", plain_text)]


def build_search_text(restaurant_name: str, dish_names: Iterable[str]) -> str:
    return "\n".join(f" {' '.join(split_words(name))}" for name in [restaurant_name, *dish_names])
