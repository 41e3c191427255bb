"""Repairs OCR errors in the words that headings and labels depend on."""

from dataclasses import replace
from difflib import get_close_matches

from liasse.detection.layout import Word
from liasse.detection.patterns import normalize_text
from liasse.detection.rules.labels import KEYWORDS

# A word that Tesseract reads with more confidence is taken as printed.
MAX_CONFIDENCE = 88
MIN_SIMILARITY = 0.82


def correct_spelling(words: list[Word]) -> list[Word]:
    return [_correct_word(word) if word.confidence <= MAX_CONFIDENCE else word for word in words]


def _correct_word(word: Word) -> Word:
    parts = normalize_text(word.text).split()
    return replace(word, text=" ".join(_find_keyword(part) for part in parts))


def _find_keyword(text: str) -> str:
    if not text.isalpha() or any(keyword in text for keyword in KEYWORDS):
        return text
    return next(iter(get_close_matches(text, KEYWORDS, n=1, cutoff=MIN_SIMILARITY)), text)
