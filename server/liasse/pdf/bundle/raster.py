"""Renders pages to pixels: the only way to make a watermark inseparable from its page."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from threading import Lock

import pypdfium2 as pdfium
from PIL import Image
from pypdf import PageObject

from liasse.pdf.bundle.pages import create_image_page
from liasse.pdf.bundle.watermark import Watermark, apply_watermark
from liasse.pdf.images.encoding import build_jpeg_xobject
from liasse.pdf.images.pages import open_page_photo
from liasse.pdf.normalization.geometry import read_geometry
from liasse.pdf.writing import create_writer, serialize_pdf

# pdfium is not thread-safe, even across documents.
_PDFIUM_LOCK = Lock()

_A4_LONG_SIDE_PIXELS_AT_200_DPI = 2338
_MAX_DPI = 400
# At a lower share of the page's resolution, a photo's own pixels would blur the watermark.
_MIN_PHOTO_SCALE_RATIO = 0.6


@contextmanager
def open_in_pdfium(pages: Sequence[PageObject]) -> Iterator[pdfium.PdfDocument]:
    writer = create_writer()
    for page in pages:
        writer.add_page(page)
    content = serialize_pdf(writer)
    with _PDFIUM_LOCK, pdfium.PdfDocument(content) as document:
        yield document


def render_pixels(page: PageObject, scale: float, *, is_transparent: bool = False) -> Image.Image:
    fill_color, bitmap_format = (
        ((0, 0, 0, 0), pdfium.raw.FPDFBitmap_BGRA)
        if is_transparent
        else ((255, 255, 255, 255), pdfium.raw.FPDFBitmap_BGR)
    )
    with open_in_pdfium([page]) as document:
        bitmap = document[0].render(scale, fill_color=fill_color, force_bitmap_format=bitmap_format)
        # The pixels are in a buffer that Python owns, so `image` outlives the bitmap.
        image: Image.Image = bitmap.to_pil()
        bitmap.close()
    return image


def burn_watermark(page: PageObject, watermark: Watermark) -> PageObject:
    """Return a page of the same displayed size that holds only a watermarked picture of `page`."""
    width, height = read_geometry(page).displayed_size
    unit = float(page.user_unit)
    scale = min(_A4_LONG_SIDE_PIXELS_AT_200_DPI / max(width, height), _MAX_DPI / 72 * unit)
    photo = open_page_photo(page)
    photo_scale = max(photo.width / width, photo.height / height) if photo else 0
    if photo and _MIN_PHOTO_SCALE_RATIO <= round(photo_scale / scale, 2) <= 1:
        pixels = _draw_on_photo(photo, (width, height), photo_scale, watermark)
    else:
        apply_watermark(page, watermark)
        pixels = render_pixels(page, scale)
    # Optimized Huffman tables would double the encoding time, to save 4% of one page.
    xobject = build_jpeg_xobject(pixels, is_optimized=False)
    return create_image_page(xobject, width * unit, height * unit)


def _draw_on_photo(
    photo: Image.Image, page_size: tuple[float, float], scale: float, watermark: Watermark
) -> Image.Image:
    """Keeps the photo's own pixels, which pdfium would spend most of its time resampling."""
    blank_page = PageObject.create_blank_page(None, *page_size)
    apply_watermark(blank_page, watermark)
    layer = render_pixels(blank_page, scale, is_transparent=True)
    pixels = Image.new("RGB", layer.size, "white")
    pixels.paste(photo, ((pixels.width - photo.width) // 2, (pixels.height - photo.height) // 2))
    pixels.paste(layer, mask=layer)
    return pixels
