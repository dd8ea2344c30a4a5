"""Turns names and queries into comparable words."""

import re
import unicodedata
from itertools import pairwise

# Each name is indexed under every spelling in its group, so a query needs no expansion.
SYNONYM_GROUPS = [
    ("jalan", "jl", "jln"),
    ("gang", "gg"),
    ("stasiun", "st", "sta", "stn", "station"),
    ("rumah sakit", "rs", "rsu", "rsud", "rsup", "hospital"),
    ("universitas", "univ", "kampus", "university"),
    ("bandar udara", "bandara", "airport"),
    ("mal", "mall"),
    ("plaza", "plasa"),
    ("pasar", "ps", "psr"),
    ("gedung", "gd", "gdg"),
    ("masjid", "mesjid"),
    ("apartemen", "apartment", "apt"),
    ("kompleks", "komplek", "komp"),
    ("perumahan", "perum"),
    ("kampung", "kp"),
    ("tanjung", "tj", "tg"),
    ("pondok", "pd"),
    ("kebon", "kb", "kebun"),
    ("taman", "tmn"),
    ("kelurahan", "kel"),
    ("kecamatan", "kec"),
    ("jenderal", "jend", "jendral"),
    ("letnan jenderal", "letjen"),
    ("dokter", "doktor", "dr"),
    ("profesor", "prof"),
    ("insinyur", "ir"),
    ("kyai haji", "kiai haji", "kh"),
    ("haji", "h"),
    ("mohammad", "muhammad", "moh"),
    ("sma negeri", "sman"),
    ("smp negeri", "smpn"),
    ("smk negeri", "smkn"),
    ("sd negeri", "sdn"),
    ("i", "1"),
    ("ii", "2"),
    ("iii", "3"),
    ("iv", "4"),
    ("v", "5"),
    ("vi", "6"),
    ("vii", "7"),
    ("viii", "8"),
    ("ix", "9"),
    ("x", "10"),
]
SYNONYMS = {spelling: " ".join(group).split() for group in SYNONYM_GROUPS for spelling in group}

# Words that people add or omit freely. They affect the ranking but exclude no result.
GENERIC_WORDS = frozenset({"jalan", "jl", "jln", "raya", "jenderal", "jend", "dki", "jakarta", "kel", "kec", "di"})
MAX_QUERY_WORD_COUNT = 8

WORD_PATTERN = re.compile(r"[a-z]+|[0-9]+")
# Parts of a postal address that few places have: house and block numbers, the postcode and the municipality.
UNINDEXED_ADDRESS_PATTERN = re.compile(
    r"\b(?:(?:no|nomor|kav|kavling|rt|rw|lt|lantai)(?: \d+)+(?: [a-z])?|no$|\d{5}"
    r"|(?:kota )?jakarta (?:pusat|utara|selatan|barat|timur)|jak(?:pus|ut|sel|bar|tim))\b"
)
INITIALS_PATTERN = re.compile(r"\b[a-z](?: [a-z]\b)+")


def normalize_text(text: str) -> str:
    """Return lower-case ASCII words, with initials joined: "Jl. M.H. Thamrin" becomes "jl mh thamrin"."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode().lower().replace("'", "")
    words = " ".join(WORD_PATTERN.findall(ascii_text))
    return INITIALS_PATTERN.sub(lambda match: match.group().replace(" ", ""), words)


def split_query(query: str) -> tuple[list[str], list[str]]:
    """Return the words that a result must match, and those that only raise its rank.

    In a pasted address, the name or street comes before the first comma.
    """
    subject, _, remainder = query.strip(", ").partition(",")
    subject_words = _split_words(subject) or normalize_text(subject).split()
    required_words = [word for word in subject_words if word not in GENERIC_WORDS] or subject_words
    optional_words = [word for word in subject_words + _split_words(remainder) if word not in required_words]
    return required_words[:MAX_QUERY_WORD_COUNT], optional_words[:MAX_QUERY_WORD_COUNT]


def _split_words(text: str) -> list[str]:
    return UNINDEXED_ADDRESS_PATTERN.sub("", normalize_text(text)).split()


def get_synonyms(words: list[str]) -> list[str]:
    phrases = [*words, *map(" ".join, pairwise(words))]
    return [synonym for phrase in phrases for synonym in SYNONYMS.get(phrase, ())]


def get_contractions(words: list[str]) -> list[str]:
    """Return a name's initials with and without its last word ("rscm", "mh"), and its first two words joined."""
    if len(words) < 2:
        return []
    initials = "".join(word[0] for word in words)
    return [contraction for contraction in (initials, initials[:-1], words[0] + words[1]) if len(contraction) > 1]
