"""The watermark: drawn once as a form XObject, then placed on each page."""

import zlib
from dataclasses import dataclass
from datetime import date
from io import BytesIO

from pypdf import PageObject, PdfReader, Transformation
from pypdf.generic import FloatObject, NameObject, PdfObject, RectangleObject, StreamObject

from liasse.pdf.bundle.pages import (
    create_dictionary,
    create_stream,
    select_entries,
)
from liasse.pdf.bundle.typography import (
    MUTED_COLOR,
    PAGE_WIDTH,
    STRONG_FONT,
    clean_text,
    create_canvas,
    format_french_date,
    wrap_text,
)
from liasse.pdf.normalization.content_streams import read_page_content
from liasse.pdf.normalization.geometry import PageGeometry, read_geometry
from liasse.pdf.normalization.objects import get_dictionary, get_encoded_data, get_entry
from liasse.pdf.writing import create_writer

_ANGLE_DEGREES = 30
_FORM_EXTENT = 2 * PAGE_WIDTH


@dataclass(frozen=True)
class WatermarkStyle:
    """Lengths are in points on a page whose short side is that of A4."""

    opacity: float
    font_size: float
    text_width: float
    centers: tuple[tuple[float, float], ...]


OVERLAY_STYLE = WatermarkStyle(0.2, 25, 540, ((0, 260), (0, 0), (0, -260)))
# Dense enough to cross an ID card wherever it lies on the page.
BURNT_STYLE = WatermarkStyle(
    0.36,
    13,
    250,
    tuple(
        (column * 225, row * 84 + column % 2 * 42)
        for column in range(-2, 3)
        for row in range(-6, 7)
    ),
)


@dataclass(frozen=True)
class Watermark:
    form: PdfObject
    opacity: float


def draw_watermark(text: str, built_on: date, style: WatermarkStyle) -> Watermark:
    """The form is centred on the origin."""
    lines = wrap_text(clean_text(text), STRONG_FONT, style.font_size, style.text_width)
    lines.append(format_french_date(built_on))
    line_height = style.font_size * 1.25
    output = BytesIO()
    canvas = create_canvas(output)
    canvas.beginForm("watermark", -_FORM_EXTENT, -_FORM_EXTENT, _FORM_EXTENT, _FORM_EXTENT)
    canvas.setFillColor(MUTED_COLOR)
    canvas.setFont(STRONG_FONT, style.font_size)
    for center in style.centers:
        canvas.saveState()
        canvas.translate(*center)
        canvas.rotate(_ANGLE_DEGREES)
        for index, line in enumerate(lines):
            canvas.drawCentredString(0, (len(lines) / 2 - index - 0.75) * line_height, line)
        canvas.restoreState()
    canvas.endForm()
    canvas.doForm("watermark")
    canvas.save()
    resources = get_dictionary(PdfReader(output).pages[0], "/Resources")
    (form,) = get_dictionary(resources, "/XObject").values()
    # Unlike a reader, which parses on demand, a writer can be read by several threads.
    return Watermark(form.clone(create_writer()), style.opacity)


def apply_watermark(page: PageObject, watermark: Watermark) -> None:
    geometry = read_geometry(page)
    left, bottom, right, top = geometry.crop_box
    scale = min(geometry.displayed_size) / PAGE_WIDTH
    placement = (
        Transformation()
        .scale(scale)
        .rotate(geometry.rotation)
        .translate((left + right) / 2, (bottom + top) / 2)
    )
    matrix = " ".join(f"{value:f}" for value in placement.ctm)
    # A nested form with no resources of its own reads the page's, so those are kept.
    resources = create_dictionary(get_dictionary(page, "/Resources"))
    additions: dict[str, dict[str, PdfObject]] = {
        "/XObject": {
            "/LiasseSource": _convert_to_form(page, geometry),
            "/LiasseWatermark": watermark.form,
        },
        "/ExtGState": {
            "/LiasseOpacity": create_dictionary({"/ca": FloatObject(watermark.opacity)}),
        },
    }
    for category, entries in additions.items():
        resources[NameObject(category)] = create_dictionary(
            {**get_dictionary(resources, category), **entries}
        )
    page[NameObject("/Resources")] = resources
    page[NameObject("/Contents")] = create_stream(
        f"q /LiasseSource Do Q q /LiasseOpacity gs {matrix} cm /LiasseWatermark Do Q".encode(), {}
    )


def _convert_to_form(page: PageObject, geometry: PageGeometry) -> StreamObject:
    """A form isolates the graphics state even when its q and Q operators are unbalanced."""
    entries: dict[str, PdfObject] = {
        "/Type": NameObject("/XObject"),
        "/Subtype": NameObject("/Form"),
        "/BBox": RectangleObject(geometry.crop_box),
        **select_entries(page, "/Resources"),
    }
    contents = get_entry(page, "/Contents")
    if isinstance(contents, StreamObject):
        encoding = select_entries(contents, "/Filter", "/DecodeParms")
        return create_stream(get_encoded_data(contents), entries | encoding)
    data = zlib.compress(read_page_content(page), 3)
    return create_stream(data, entries | {"/Filter": NameObject("/FlateDecode")})
