"""Draws the annotations that have no appearance stream and that pdfium does not draw."""

import re
from functools import cache
from importlib.resources import files
from io import BytesIO
from itertools import pairwise

from pypdf import PageObject, PdfReader
from pypdf.generic import DictionaryObject, NameObject, RectangleObject, StreamObject
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import getFont, registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from liasse.pdf.normalization.content_streams import read_page_content
from liasse.pdf.normalization.objects import (
    Rectangle,
    build_dictionary,
    get_dictionary,
    get_entry,
    get_field_entry,
    get_number,
    get_numbers,
)
from liasse.pdf.writing import build_stream

_FONT_SIZE_OPERATION = re.compile(r"(\d*\.?\d+)\s+Tf")
_DEFAULT_FONT_SIZE, _MIN_FONT_SIZE = 12.0, 4.0
_LINE_HEIGHT, _CAP_HEIGHT, _PADDING = 1.15, 0.73, 2
_MULTILINE_FLAG, _PASSWORD_FLAG, _COMB_FLAG = 1 << 12, 1 << 13, 1 << 24


def has_missing_characters(annotation: DictionaryObject, form: StreamObject) -> bool:
    """Return whether `form` omits characters of the field's value that the fallback can draw.

    An appearance that pdfium generates drops what the form's fonts cannot encode.
    """
    if get_field_entry(annotation, "/FT") != "/Tx":
        return False
    text = _get_text(annotation)
    characters = set(text) - set(text.encode("cp1252", "ignore").decode("cp1252"))
    glyphs = getFont(_register_font()).face.charToGlyph if characters else {}
    if not characters or any(ord(character) not in glyphs for character in characters):
        return False
    page = PageObject()
    page.update(build_dictionary(Contents=form, Resources=get_dictionary(form, "/Resources")))
    return not characters <= set(page.extract_text())


def _get_text(annotation: DictionaryObject) -> str:
    """Return the text of a text box or a form field, or "" for any other annotation."""
    is_field = get_field_entry(annotation, "/FT") in ("/Tx", "/Ch")
    if get_entry(annotation, "/Subtype") == "/FreeText":
        value = get_entry(annotation, "/Contents")
    elif is_field and not _get_field_integer(annotation, "/Ff") & _PASSWORD_FLAG:
        value = get_field_entry(annotation, "/V")
    else:
        return ""
    return "\n".join(value.splitlines()) if isinstance(value, str) else ""


def build_fallback_appearance(
    annotation: DictionaryObject, rectangle: Rectangle
) -> StreamObject | None:
    text = _get_text(annotation)
    is_line = get_entry(annotation, "/Subtype") in ("/Line", "/PolyLine", "/Polygon")
    if not text and not is_line:
        return None
    left, bottom, right, top = rectangle
    output = BytesIO()
    canvas = Canvas(output, initialFontName=_register_font())
    if is_line:
        _draw_lines(canvas, annotation)
    else:
        rotation = get_number(get_dictionary(annotation, "/MK"), "/R")
        width, height = right - left, top - bottom
        canvas.translate(left + width / 2, bottom + height / 2)
        canvas.rotate(rotation)
        width, height = (height, width) if rotation % 180 else (width, height)
        canvas.translate(-width / 2, -height / 2)
        _draw_text(canvas, annotation, text, width, height)
    canvas.showPage()
    canvas.save()

    page = PdfReader(output).pages[0]
    form = build_stream(read_page_content(page))
    form[NameObject("/BBox")] = RectangleObject(rectangle)
    form[NameObject("/Resources")] = get_dictionary(page, "/Resources")
    return form


def _draw_lines(canvas: Canvas, annotation: DictionaryObject) -> None:
    coordinates = get_numbers(annotation, "/L") or get_numbers(annotation, "/Vertices")
    points = list(zip(coordinates[0::2], coordinates[1::2], strict=False))
    if get_entry(annotation, "/Subtype") == "/Polygon":
        points += points[:1]
    if len(color := get_numbers(annotation, "/C")) == 3:
        canvas.setStrokeColorRGB(*color)
    canvas.setLineWidth(get_number(get_dictionary(annotation, "/BS"), "/W", default=1))
    canvas.lines([(*start, *end) for start, end in pairwise(points)])


def _draw_text(
    canvas: Canvas, annotation: DictionaryObject, text: str, width: float, height: float
) -> None:
    flags = _get_field_integer(annotation, "/Ff")
    is_multiline = get_entry(annotation, "/Subtype") == "/FreeText" or bool(flags & _MULTILINE_FLAG)
    match = _FONT_SIZE_OPERATION.search(str(get_field_entry(annotation, "/DA")))
    # A size of 0 means automatic.
    max_font_size = (float(match[1]) if match else 0) or _DEFAULT_FONT_SIZE
    font_size, lines = _fit_text(text, max_font_size, width - 2 * _PADDING, height, is_multiline)
    canvas.setFont(_register_font(), font_size)
    baseline = height - font_size if is_multiline else (height - font_size * _CAP_HEIGHT) / 2

    cell_count = _get_field_integer(annotation, "/MaxLen") if flags & _COMB_FLAG else 0
    if cell_count > 0:
        for index, character in enumerate(text):
            canvas.drawCentredString((index + 0.5) * width / cell_count, baseline, character)
        return
    # /Q is 0, 1 or 2 for left, centred or right.
    alignment = _get_field_integer(annotation, "/Q") / 2
    for index, line in enumerate(lines):
        free_width = width - 2 * _PADDING - canvas.stringWidth(line)
        y = baseline - index * font_size * _LINE_HEIGHT
        canvas.drawString(_PADDING + free_width * alignment, y, line)


def _fit_text(
    text: str, font_size: float, width: float, height: float, is_multiline: bool
) -> tuple[float, list[str]]:
    """Return the largest size, up to `font_size`, at which `text` is whole, and its lines."""
    font_name = _register_font()
    while True:
        lines = simpleSplit(text, font_name, font_size, width if is_multiline else None)
        lines = lines if is_multiline else [" ".join(lines)]
        fits_width = all(stringWidth(line, font_name, font_size) <= width for line in lines)
        fits_height = len(lines) * font_size * _LINE_HEIGHT <= height
        if (fits_width and fits_height) or font_size <= _MIN_FONT_SIZE:
            return font_size, lines
        font_size *= 0.95


def _get_field_integer(annotation: DictionaryObject, key: str) -> int:
    value = get_field_entry(annotation, key)
    return int(value) if isinstance(value, int) else 0


@cache
def _register_font() -> str:
    font_name = "AnnotationText"
    font_content = (files("liasse") / "assets/fonts/Inter-Regular.ttf").read_bytes()
    registerFont(TTFont(font_name, BytesIO(font_content)))
    return font_name
