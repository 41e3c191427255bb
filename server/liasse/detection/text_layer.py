"""Extracts positioned words from a PDF page's text layer."""

import math
from collections import defaultdict
from collections.abc import Iterator

import pypdfium2
import pypdfium2.raw as pdfium_c

from liasse.detection.layout import Word

MAX_CHARACTER_COUNT = 20_000


def extract_words(page: pypdfium2.PdfPage) -> list[Word]:
    """Return the words of the dominant text direction, in upright coordinates.

    Margin notes and diagonal watermarks are dropped, as they would cut through the rows.
    """
    text_page = page.get_textpage()
    words_by_rotation: dict[int, list[Word]] = defaultdict(list)
    for start_index, text in _split_words(text_page):
        angle = math.degrees(pdfium_c.FPDFText_GetCharAngle(text_page, start_index))
        quarter_turns = round(angle / 90)
        if abs(angle - 90 * quarter_turns) < 20:
            word = _locate_word(text_page, start_index, text, quarter_turns % 4)
            words_by_rotation[quarter_turns % 4].append(word)
    return max(words_by_rotation.values(), key=len, default=[])


def _split_words(text_page: pypdfium2.PdfTextPage) -> Iterator[tuple[int, str]]:
    """Yield each word with its character index, which `get_text_range` does not preserve."""
    character_count = min(text_page.count_chars(), MAX_CHARACTER_COUNT)
    text = ""
    for index in range(character_count):
        code_point = pdfium_c.FPDFText_GetUnicode(text_page, index)
        character = chr(code_point) if code_point <= 0xFFFF else " "
        if character.isprintable() and not character.isspace():
            text += character
        elif text:
            yield index - len(text), text
            text = ""
    if text:
        yield character_count - len(text), text


def _locate_word(
    text_page: pypdfium2.PdfTextPage, start_index: int, text: str, quarter_turns: int
) -> Word:
    first = text_page.get_charbox(start_index, loose=True)
    last = text_page.get_charbox(start_index + len(text) - 1, loose=True)
    left, right = min(first[0], last[0]), max(first[2], last[2])
    top, bottom = -max(first[3], last[3]), -min(first[1], last[1])
    for _ in range(quarter_turns):
        left, top, right, bottom = top, -right, bottom, -left
    return Word(text, left, top, right, bottom)
