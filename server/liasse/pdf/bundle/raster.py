"""Renders pages to pixels: the only way to make a watermark inseparable from its page."""

from threading import Lock

import pypdfium2 as pdfium
from PIL import Image
from pypdf import PageObject

from liasse.pdf.bundle.pages import create_image_page
from liasse.pdf.images.encoding import build_jpeg_xobject
from liasse.pdf.normalization.geometry import read_geometry
from liasse.pdf.writing import create_writer, serialize_pdf

# pdfium is not thread-safe, even across documents.
PDFIUM_LOCK = Lock()

_A4_LONG_SIDE_PIXELS_AT_200_DPI = 2338
_MAX_DPI = 400


def render_pixels(page: PageObject, scale: float) -> Image.Image:
    writer = create_writer()
    writer.add_page(page)
    content = serialize_pdf(writer)
    with PDFIUM_LOCK, pdfium.PdfDocument(content) as document:
        bitmap = document[0].render(scale=scale, force_bitmap_format=pdfium.raw.FPDFBitmap_BGR)
        # Pillow copies a 3-byte bitmap, so `image` outlives it.
        image: Image.Image = bitmap.to_pil()
        bitmap.close()
    return image


def rasterize_page(page: PageObject) -> PageObject:
    """Return a page of the same displayed size that holds only a picture of `page`."""
    width, height = read_geometry(page).displayed_size
    unit = float(page.user_unit)
    scale = min(_A4_LONG_SIDE_PIXELS_AT_200_DPI / max(width, height), _MAX_DPI / 72 * unit)
    return create_image_page(
        build_jpeg_xobject(render_pixels(page, scale)), width * unit, height * unit
    )
