"""The Indonesian and English words that a cell may contain. Keys are in the form that `normalize_term` returns."""

import re

BOOLEANS = {
    **dict.fromkeys(("yes", "y", "true", "1", "ya", "benar"), True),
    **dict.fromkeys(("no", "n", "false", "0", "tidak", "salah"), False),
}
# By the first three letters of the name.
MONTHS = {
    **{"jan": 1, "feb": 2, "mar": 3, "apr": 4, "may": 5, "jun": 6, "jul": 7, "aug": 8, "sep": 9, "oct": 10, "nov": 11},
    **{"dec": 12, "mei": 5, "agu": 8, "agt": 8, "ags": 8, "okt": 10, "nop": 11, "des": 12},
}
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
