"""Draws form fields, text boxes and lines as appearance streams."""

import re
from functools import cache
from importlib.resources import files
from io import BytesIO
from itertools import pairwise

from pypdf import PdfReader
from pypdf.generic import DictionaryObject, RectangleObject, StreamObject
from reportlab.lib.colors import CMYKColor, Color, black
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from liasse.pdf.normalization.content_streams import read_page_content
from liasse.pdf.normalization.fields import (
    FieldFlag,
    get_appearance_state,
    get_displayed_text,
    get_field_entry,
    get_field_integer,
    has_field_flag,
)
from liasse.pdf.normalization.objects import (
    Rectangle,
    build_dictionary,
    get_dictionary,
    get_entry,
    get_number,
    get_numbers,
    get_rectangle,
)
from liasse.pdf.writing import build_stream

LINE_SUBTYPES = ("/Line", "/PolyLine", "/Polygon")

_FONT_SIZE_OPERATION = re.compile(r"(\d*\.?\d+)\s+Tf")
_COLOR_OPERATION = re.compile(r"(?<!\S)((?:\d*\.?\d+\s+){1,4})(?:g|rg|k)\b")
_DEFAULT_FONT_SIZE, _MIN_FONT_SIZE = 12.0, 4.0
_LINE_HEIGHT, _CAP_HEIGHT, _PADDING = 1.15, 0.73, 2
# In a unit square centred on the box.
_CHECK_MARK_POINTS = ((-0.3, 0.0), (-0.08, -0.25), (0.32, 0.28))


def can_draw_text(text: str) -> bool:
    glyphs = _load_font().face.charToGlyph
    return all(ord(character) in glyphs for character in text if not character.isspace())


def draw_appearances(
    annotations: list[DictionaryObject], form: DictionaryObject
) -> list[StreamObject]:
    """Return one appearance for each annotation. They share one embedded font subset."""
    if not annotations:
        return []
    output = BytesIO()
    canvas = Canvas(output, initialFontName=_load_font().fontName, pageCompression=False)
    rectangles = [get_rectangle(annotation, "/Rect") or (0, 0, 1, 1) for annotation in annotations]
    for annotation, rectangle in zip(annotations, rectangles, strict=True):
        if get_entry(annotation, "/Subtype") in LINE_SUBTYPES:
            _draw_lines(canvas, annotation)
        else:
            _draw_box(canvas, annotation, rectangle, form)
        canvas.showPage()
    canvas.save()

    appearances: list[StreamObject] = []
    for page, rectangle in zip(PdfReader(output).pages, rectangles, strict=True):
        appearance = build_stream(read_page_content(page))
        resources = get_dictionary(page, "/Resources")
        appearance.update(build_dictionary(BBox=RectangleObject(rectangle), Resources=resources))
        appearances.append(appearance)
    return appearances


def _draw_lines(canvas: Canvas, annotation: DictionaryObject) -> None:
    coordinates = get_numbers(annotation, "/L") or get_numbers(annotation, "/Vertices")
    points = list(zip(coordinates[0::2], coordinates[1::2], strict=False))
    if get_entry(annotation, "/Subtype") == "/Polygon":
        points += points[:1]
    canvas.setStrokeColor(_convert_color(get_numbers(annotation, "/C")) or black)
    canvas.setLineWidth(get_number(get_dictionary(annotation, "/BS"), "/W", default=1))
    canvas.lines([(*start, *end) for start, end in pairwise(points)])


def _draw_box(
    canvas: Canvas, annotation: DictionaryObject, rectangle: Rectangle, form: DictionaryObject
) -> None:
    left, bottom, right, top = rectangle
    width, height = right - left, top - bottom
    rotation = get_number(get_dictionary(annotation, "/MK"), "/R")
    canvas.translate(left + width / 2, bottom + height / 2)
    canvas.rotate(rotation)
    width, height = (height, width) if rotation % 180 else (width, height)
    canvas.translate(-width / 2, -height / 2)

    _draw_frame(canvas, annotation, width, height)
    if get_field_entry(annotation, "/FT") == "/Btn":
        if get_appearance_state(annotation).removeprefix("/") != "Off":
            _draw_check_mark(canvas, width, height)
    elif text := get_displayed_text(annotation):
        style = str(get_field_entry(annotation, "/DA") or get_entry(form, "/DA"))
        _draw_text(canvas, annotation, text, style, width, height)


def _draw_frame(canvas: Canvas, annotation: DictionaryObject, width: float, height: float) -> None:
    colors, border = get_dictionary(annotation, "/MK"), get_dictionary(annotation, "/BS")
    if background_color := _convert_color(get_numbers(colors, "/BG")):
        canvas.setFillColor(background_color)
        canvas.rect(0, 0, width, height, stroke=False, fill=True)
    border_color = _convert_color(get_numbers(colors, "/BC"))
    border_width = get_number(border, "/W", default=1)
    if not border_color or border_width <= 0:
        return
    canvas.setStrokeColor(border_color)
    # The outer half of the stroke is clipped by the appearance's bounding box.
    canvas.setLineWidth(2 * border_width)
    if get_entry(border, "/S") == "/U":
        canvas.line(0, 0, width, 0)
    else:
        canvas.rect(0, 0, width, height)


def _draw_check_mark(canvas: Canvas, width: float, height: float) -> None:
    side = min(width, height)
    points = [(width / 2 + x * side, height / 2 + y * side) for x, y in _CHECK_MARK_POINTS]
    canvas.setStrokeColor(black)
    canvas.setLineWidth(side / 8)
    canvas.setLineCap(1)
    canvas.lines([(*start, *end) for start, end in pairwise(points)])


def _draw_text(
    canvas: Canvas, annotation: DictionaryObject, text: str, style: str, width: float, height: float
) -> None:
    """`style` is a default appearance string, such as `/Helv 10 Tf 0 g`."""
    is_text_box = get_entry(annotation, "/Subtype") == "/FreeText"
    is_multiline = is_text_box or has_field_flag(annotation, FieldFlag.MULTILINE)
    size_match, color_match = _FONT_SIZE_OPERATION.search(style), _COLOR_OPERATION.search(style)
    # A size of 0 means automatic.
    max_font_size = (float(size_match[1]) if size_match else 0) or _DEFAULT_FONT_SIZE
    font_size, lines = _fit_text(text, max_font_size, width - 2 * _PADDING, height, is_multiline)
    canvas.setFont(_load_font().fontName, font_size)
    components = [float(value) for value in color_match[1].split()] if color_match else []
    canvas.setFillColor(_convert_color(components) or black)
    baseline = height - font_size if is_multiline else (height - font_size * _CAP_HEIGHT) / 2

    cell_count = get_field_integer(annotation, "/MaxLen")
    if has_field_flag(annotation, FieldFlag.COMB) and len(text) <= cell_count:
        for index, character in enumerate(text):
            canvas.drawCentredString((index + 0.5) * width / cell_count, baseline, character)
        return
    # /Q is 0, 1 or 2 for left, centred or right.
    alignment = get_field_integer(annotation, "/Q") / 2
    for index, line in enumerate(lines):
        free_width = width - 2 * _PADDING - canvas.stringWidth(line)
        y = baseline - index * font_size * _LINE_HEIGHT
        canvas.drawString(_PADDING + free_width * alignment, y, line)


def _fit_text(
    text: str, font_size: float, width: float, height: float, is_multiline: bool
) -> tuple[float, list[str]]:
    """Return the largest size, up to `font_size`, at which `text` is whole, and its lines."""
    font = _load_font()
    while True:
        lines = simpleSplit(text, font.fontName, font_size, width if is_multiline else None)
        lines = lines if is_multiline else [" ".join(lines)]
        fits_width = all(font.stringWidth(line, font_size) <= width for line in lines)
        fits_height = len(lines) * font_size * _LINE_HEIGHT <= height
        if (fits_width and fits_height) or font_size <= _MIN_FONT_SIZE:
            return font_size, lines
        font_size *= 0.95


def _convert_color(components: list[float]) -> Color | None:
    """Return None for a transparent colour, which has no components."""
    match components:
        case [grey]:
            return Color(grey, grey, grey)
        case [_, _, _]:
            return Color(*components)
        case [_, _, _, _]:
            return CMYKColor(*components)
    return None


@cache
def _load_font() -> TTFont:
    font_content = (files("liasse") / "assets/fonts/Inter-Regular.ttf").read_bytes()
    font = TTFont("AnnotationText", BytesIO(font_content))
    registerFont(font)
    return font
