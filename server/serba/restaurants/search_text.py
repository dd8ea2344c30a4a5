"""A restaurant's search text has one line for its name and one for each dish. Every word follows a space."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from itertools import combinations

SPELLING_VARIANTS = {"mie": "mi", "bakmie": "bakmi", "baso": "bakso", "satay": "sate", "kwetiaw": "kwetiau"}
PAIR_PREFIX_LENGTH = 2


def split_words(text: str) -> list[str]:
    """Ignore letter case, accents, punctuation and common spelling variants."""
    plain_text = re.sub(r"[\u0300-\u036f'\u2019]", "", unicodedata.normalize("NFKD", text).casefold())
    return [SPELLING_VARIANTS.get(word, word) for word in re.findall(r"[^\W_]+", plain_text)]


def build_search_text(restaurant_name: str, dish_names: Iterable[str]) -> str:
    return "\n".join(f" {' '.join(split_words(name))}" for name in [restaurant_name, *dish_names])


def build_pair_keys(word_pairs: Iterable[tuple[str, str]]) -> list[str]:
    """Return the starts of both words, in either order: "nasi goreng" and "gor nas" both give "gona"."""
    return sorted(
        {
            "".join(sorted(word[:PAIR_PREFIX_LENGTH] for word in pair))
            for pair in word_pairs
            if min(map(len, pair)) >= PAIR_PREFIX_LENGTH
        }
    )


def list_pair_keys(search_text: str) -> list[str]:
    """Return a key for every two words that share a name."""
    return build_pair_keys(pair for line in search_text.split("\n") for pair in combinations(line.split(), 2))


def find_matching_dishes(search_text: str, dish_names: Iterable[str], words: Sequence[str]) -> list[str]:
    _, *dish_lines = search_text.split("\n")
    word_starts = [f" {word}" for word in words]
    return [
        dish_name
        for dish_name, line in zip(dish_names, dish_lines, strict=True)
        if word_starts[0] in line and all(word_start in line for word_start in word_starts)
    ]
