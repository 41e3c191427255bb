"""Normalizes text as people type and paste it."""

import re
import unicodedata

# Zero-width spaces and direction marks, which contact and mail apps add to copied text.
_INVISIBLE_CHARACTERS = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
_SEPARATOR_RUN = re.compile(r"[\s\x00-\x1f\x7f]+")


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_CHARACTERS.sub("", text)


def normalize_line(text: str) -> str:
    """Compose accents, and collapse whitespace and control characters to single spaces."""
    composed_text = unicodedata.normalize("NFC", remove_invisible_characters(text))
    return _SEPARATOR_RUN.sub(" ", composed_text).strip()
