"""Fonts, colours and text layout of the pages that Liasse generates."""

import unicodedata
from datetime import date
from pathlib import Path
from typing import BinaryIO

from babel.dates import format_date
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.pdfbase.pdfmetrics import getFont, registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

BODY_FONT = "Inter-Regular"
STRONG_FONT = "Inter-SemiBold"
DISPLAY_FONT = "PlusJakartaSans-ExtraBold"

TEXT_COLOR = HexColor("#0f172a")
MUTED_COLOR = HexColor("#5b687c")
DIVIDER_COLOR = HexColor("#d5dce8")
PRIMARY_COLOR = HexColor("#2745d6")

PAGE_WIDTH: float = A4[0]
PAGE_HEIGHT: float = A4[1]
MARGIN = 64
RIGHT_EDGE = PAGE_WIDTH - MARGIN
TEXT_WIDTH = RIGHT_EDGE - MARGIN

_FONT_DIRECTORY = Path(__file__).parents[2] / "assets" / "fonts"

for _font_name in (BODY_FONT, STRONG_FONT, DISPLAY_FONT):
    registerFont(TTFont(_font_name, _FONT_DIRECTORY / f"{_font_name}.ttf"))


def create_canvas(output: BinaryIO) -> Canvas:
    # The default initial font is Helvetica, which would be listed without being embedded.
    return Canvas(output, pagesize=A4, invariant=True, initialFontName=BODY_FONT)


def format_french_date(day: date) -> str:
    return format_date(day, "d'er' MMMM y" if day.day == 1 else "d MMMM y", locale="fr")


def clean_text(text: str) -> str:
    """Compose accents, collapse whitespace and drop the characters that the font lacks."""
    words = (
        "".join(filter(_has_glyph, word)) for word in unicodedata.normalize("NFC", text).split()
    )
    return " ".join(filter(None, words))


def has_unprintable_letters(text: str) -> bool:
    return any(character.isalpha() and not _has_glyph(character) for character in text)


def _has_glyph(character: str) -> bool:
    return character.isprintable() and ord(character) in getFont(BODY_FONT).face.charToGlyph


def truncate_text(text: str, font: str, size: float, max_width: float) -> str:
    if stringWidth(text, font, size) <= max_width:
        return text
    return text[: _count_fitting(text, font, size, max_width - size)].rstrip() + "…"


def wrap_text(text: str, font: str, size: float, max_width: float) -> list[str]:
    """Break at spaces, and inside a word that is wider than `max_width`."""
    lines = []
    while text:
        end = _count_fitting(text, font, size, max_width)
        if end < len(text) and (space_index := text.rfind(" ", 0, end + 1)) > 0:
            end = space_index
        lines.append(text[:end])
        text = text[end:].lstrip(" ")
    return lines


def draw_text(
    canvas: Canvas,
    text: str,
    x: float,
    y: float,
    font: str = BODY_FONT,
    size: float = 11,
    color: object = TEXT_COLOR,
    *,
    is_right_aligned: bool = False,
) -> None:
    canvas.setFont(font, size)
    canvas.setFillColor(color)
    (canvas.drawRightString if is_right_aligned else canvas.drawString)(x, y, text)


def draw_divider(canvas: Canvas, y: float) -> None:
    canvas.setStrokeColor(DIVIDER_COLOR)
    canvas.setLineWidth(0.75)
    canvas.line(MARGIN, y, RIGHT_EDGE, y)


def _count_fitting(text: str, font: str, size: float, max_width: float) -> int:
    width = 0.0
    for index, character in enumerate(text):
        width += stringWidth(character, font, size)
        if width > max_width:
            return max(index, 1)
    return len(text)
