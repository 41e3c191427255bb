"""Derives what is stored beside an original: its thumbnail and, if needed, its rendition."""

from contextlib import closing
from dataclasses import dataclass, field

from PIL import Image

from liasse.pdf.errors import reject_parser_errors
from liasse.pdf.images.decoding import decode_image
from liasse.pdf.images.encoding import encode_jpeg
from liasse.pdf.images.pages import MAX_PAGE_PIXELS, add_image_page, build_page_xobject
from liasse.pdf.media_types import MediaType, detect_media_type
from liasse.pdf.normalization.copy_check import is_copyable
from liasse.pdf.normalization.rendition import build_pdf_rendition
from liasse.pdf.pdfium_documents import open_pdf, render_page
from liasse.pdf.placeholders import has_real_pages
from liasse.pdf.writing import create_writer, serialize_pdf

THUMBNAIL_LONG_SIDE = 360
# pdfium drops thin strokes at thumbnail size, so pages are rendered larger and scaled down.
_THUMBNAIL_OVERSAMPLING = 2


@dataclass(frozen=True)
class DerivedAssets:
    thumbnail: bytes = field(repr=False)
    page_count: int
    is_bundleable: bool
    # A normalized PDF, or None when the original's pages can be copied as they are.
    rendition: bytes | None = field(repr=False)


def derive_assets(content: bytes) -> DerivedAssets:
    """`content` is the original, or its unlocked copy if it has a user password."""
    media_type = detect_media_type(content)
    if media_type is MediaType.PDF:
        with reject_parser_errors(media_type.name):
            return _derive_pdf_assets(content)
    image = decode_image(content, media_type, MAX_PAGE_PIXELS)
    writer = create_writer()
    add_image_page(writer, build_page_xobject(image, media_type))
    return DerivedAssets(_build_thumbnail(image), 1, True, serialize_pdf(writer))


def _derive_pdf_assets(content: bytes) -> DerivedAssets:
    with closing(open_pdf(content)) as document:
        page_count, is_bundleable = len(document), has_real_pages(document)
        needs_rendition = is_bundleable and not is_copyable(content, document)
        rendition = build_pdf_rendition(document) if needs_rendition else None
    with closing(open_pdf(rendition or content)) as document:
        first_page = render_page(document, 0, THUMBNAIL_LONG_SIDE * _THUMBNAIL_OVERSAMPLING)
    return DerivedAssets(_build_thumbnail(first_page), page_count, is_bundleable, rendition)


def _build_thumbnail(image: Image.Image) -> bytes:
    """Scales `image` down in place."""
    image.thumbnail((THUMBNAIL_LONG_SIDE, THUMBNAIL_LONG_SIDE), Image.Resampling.LANCZOS)
    return encode_jpeg(image)
