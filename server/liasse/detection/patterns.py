"""Text normalization, and the regular expression dialect in which rules are written."""

import re
import unicodedata
from functools import cache

_REPLACEMENTS = str.maketrans(
    {"œ": "oe", "º": "°", "€": " eur"}
    | dict.fromkeys("'’\u2018`\u00b4", " ")
    | dict.fromkeys("\u2010\u2011\u2012–—\u2212", "-")
)
_SPACE_OUTSIDE_CHARACTER_CLASS = re.compile(r" (?![^\[]*\])")


def normalize_text(text: str) -> str:
    """Return `text` in lower case without accents, apostrophes or repeated spaces."""
    decomposed = unicodedata.normalize("NFKD", text.lower().translate(_REPLACEMENTS))
    return " ".join("".join(c for c in decomposed if not unicodedata.combining(c)).split())


@cache
def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile a rule's `pattern`, which matches whole words of normalized text.

    A space matches a space, a line break or nothing, since lines wrap and OCR drops spaces.
    `^` and `$` are the edges of a cell, and `.` stays within a cell.
    """
    body = _SPACE_OUTSIDE_CHARACTER_CLASS.sub(r"\\s?", pattern)
    return re.compile(rf"(?<![a-z])(?:{body})(?![a-z])", re.MULTILINE)
