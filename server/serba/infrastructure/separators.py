import re

# Spaces, dots, hyphens, dashes, and the invisible direction marks that come with pasted text.
SEPARATOR_PATTERN = re.compile(r"[\s.\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]")


def remove_separators(typed_text: str) -> str:
    """Reduce a typed or pasted account number or plate to its letters and digits."""
    return SEPARATOR_PATTERN.sub("", typed_text)
