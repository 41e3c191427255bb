"""Renders pages to pixels: the only way to make a watermark inseparable from its page."""

import ctypes
import math
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from threading import Lock

import pypdfium2 as pdfium
from PIL import Image
from pypdf import PageObject

from liasse.pdf.bundle.pages import create_image_page, serialize_pages
from liasse.pdf.bundle.watermark import Watermark, apply_watermark
from liasse.pdf.images.encoding import build_jpeg_xobject
from liasse.pdf.images.pages import open_page_photo
from liasse.pdf.normalization.geometry import read_geometry

# pdfium is not thread-safe, even across documents.
_PDFIUM_LOCK = Lock()

_A4_LONG_SIDE_PIXELS_AT_200_DPI = 2338
_MAX_DPI = 400
# At a lower share of the page's resolution, a photo's own pixels would blur the watermark.
_MIN_PHOTO_SCALE_RATIO = 0.6


@contextmanager
def open_in_pdfium(pages: Sequence[PageObject]) -> Iterator[pdfium.PdfDocument]:
    content = serialize_pages(pages)
    with _PDFIUM_LOCK, pdfium.PdfDocument(content) as document:
        yield document


@contextmanager
def _open_page_in_pdfium(page: PageObject) -> Iterator[pdfium.PdfPage]:
    # Left unreferenced, the page could be closed by a garbage collection in another thread.
    with open_in_pdfium([page]) as document, closing(document[0]) as pdfium_page:
        yield pdfium_page


def render_pixels(page: PageObject, scale: float) -> Image.Image:
    with _open_page_in_pdfium(page) as pdfium_page:
        bitmap = pdfium_page.render(scale, force_bitmap_format=pdfium.raw.FPDFBitmap_BGR)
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
    size = math.ceil(page_size[0] * scale), math.ceil(page_size[1] * scale)
    pixels = Image.new("RGB", size, "white")
    pixels.paste(photo, ((pixels.width - photo.width) // 2, (pixels.height - photo.height) // 2))
    with _open_page_in_pdfium(blank_page) as pdfium_page:
        bitmap = pdfium.PdfBitmap.new_native(*size, pdfium.raw.FPDFBitmap_BGRx, rev_byteorder=True)
        ctypes.memmove(bitmap.buffer, pixels.tobytes("raw", "RGBX"), len(bitmap.buffer))
        # `PdfPage.render` would clear the bitmap first.
        pdfium.raw.FPDF_RenderPageBitmap(
            bitmap, pdfium_page, 0, 0, *size, 0, pdfium.raw.FPDF_REVERSE_BYTE_ORDER
        )
        image: Image.Image = bitmap.to_pil()
        bitmap.close()
    return image
