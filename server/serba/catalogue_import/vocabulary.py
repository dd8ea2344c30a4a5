"""The Indonesian and English words that a cell may contain. Keys are in the form that `normalize_term` returns."""

import re

BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "1", "ya", "benar"), True),
    **dict.fromkeys(("no", "n", "false", "0", "tidak", "salah"), False),
}
# The first three letters of each month's names, from January.
MONTH_PREFIXES = (
    "jan",
    "feb",
    "mar",
    "apr",
    "may mei",
    "jun",
    "jul",
    "aug agu agt ags",
    "sep",
    "oct okt",
    "nov nop",
    "dec des",
)
MONTHS = {prefix: month for month, prefixes in enumerate(MONTH_PREFIXES, 1) for prefix in prefixes.split()}
CHOICE_ALIASES = {
    "indonesia": "indonesian",
    "nusantara": "indonesian",
    "ayam": "chicken",
    "mi": "noodles",
    "mie": "noodles",
    "sate": "satay",
    "jepang": "japanese",
    "korea": "korean",
    "barat": "western",
    "sehat": "healthy",
    "camilan": "snacks",
    "minuman": "drinks",
    "lainnya": "other",
    "ojek": "ride",
    "makanan": "food",
    "kurir": "courier",
    "aksi": "action",
    "komedi": "comedy",
    "keluarga": "family",
    "horor": "horror",
    "misteri": "mystery",
    "romansa": "romance",
    "fiksiilmiah": "science_fiction",
}


def normalize_term(text: str) -> str:
    """Ignore letter case, spaces and punctuation."""
    return re.sub(r"[\W_]+", "", text.casefold())


def normalize_header(cell: object) -> str:
    """Also ignore a unit in parentheses, as in `Harga (Rp)`."""
    return normalize_term(re.sub(r"\([^()]*\)", "", str(cell)))
