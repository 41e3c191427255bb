"""Assembles a bundle. Equal requests give equal bytes."""

from collections.abc import Callable, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from functools import partial
from io import BytesIO

from pypdf import PageObject, PdfReader, PdfWriter
from pypdf.annotations import Link
from pypdf.generic import NameObject, TextStringObject

from liasse.allocator import limit_retained_memory, retain_page_buffers
from liasse.pdf.bundle.cover import ContentsEntry, CoverLink, draw_cover
from liasse.pdf.bundle.images import ReducibleImage, find_reducible_images
from liasse.pdf.bundle.letter import LETTER_SECTION_TITLE, LETTER_TITLE, draw_letter
from liasse.pdf.bundle.pages import copy_drawing
from liasse.pdf.bundle.raster import burn_watermark
from liasse.pdf.bundle.request import Bundle, BundleRequest, BundleSource, attribute_errors_to
from liasse.pdf.bundle.size_limit import write_within_limit
from liasse.pdf.bundle.watermark import (
    BURNT_STYLE,
    OVERLAY_STYLE,
    Watermark,
    apply_watermark,
    draw_watermark,
)
from liasse.pdf.writing import create_writer

# Images, fonts and forms may carry these too, at any depth below a page.
_METADATA_KEYS = ("/Metadata", "/PieceInfo", "/AF", "/LastModified", "/StructParent")
_COPIED_PERCENT = 40
_REDUCTION_PERCENT = 55
_BURN_THREAD_COUNT = 2
_SMALL_BUILD_BYTES = 25_000_000
_SMALL_BUILD_PAGE_COUNT = 50


def build_bundle(
    request: BundleRequest,
    contents: dict[str, bytes],
    on_progress: Callable[[int], None] = lambda _percent: None,
) -> Bundle:
    """Raise `SourceUnusableError` or `BundleTooLargeError` rather than leave anything out.

    `contents` maps each document id to its rendition, or to its original if it needs none. It is
    emptied as the sources are copied, so that no source is in memory twice.
    """
    _tune_allocator(request, sum(map(len, contents.values())))
    writer = create_writer()
    entries = [
        ContentsEntry(source.section_title, source.title, source.page_count)
        for source in request.sources
    ]
    if request.power_of_attorney:
        entries.insert(0, ContentsEntry(LETTER_SECTION_TITLE, LETTER_TITLE, 1))
    links: Sequence[CoverLink] = ()
    # pdfium releases the GIL, so identity pages render while the others are drawn and copied.
    with ThreadPoolExecutor(_BURN_THREAD_COUNT) as executor:
        burns = _start_burns(executor, request, contents)
        if request.has_cover_page:
            cover = draw_cover(request, entries)
            _append_pages(writer, _read_pages(BytesIO(cover.content), watermark=None))
            links = cover.links
        first_entry_index = len(writer.pages)
        overlay = _draw_overlay(request)
        if request.power_of_attorney:
            letter = draw_letter(request.power_of_attorney, request.built_on)
            _append_pages(writer, _read_pages(BytesIO(letter), overlay))
        pages_by_source = _append_sources(writer, request, contents, burns, overlay, on_progress)
    _add_navigation(writer, entries, first_entry_index, links)
    writer.metadata = {"/Title": request.title, "/Producer": "Liasse"}
    writer.root_object[NameObject("/Lang")] = TextStringObject("fr-FR")

    content = write_within_limit(
        writer,
        partial(_find_images, pages_by_source),
        request.max_size_bytes,
        lambda fraction: on_progress(_COPIED_PERCENT + int(_REDUCTION_PERCENT * fraction)),
    )
    return Bundle(content, len(writer.pages))


def _tune_allocator(request: BundleRequest, input_size_bytes: int) -> None:
    """Page faults would take a third of a small build's time. Any other build needs the memory."""
    page_count = sum(source.page_count for source in request.sources)
    is_within_limit = input_size_bytes < min(request.max_size_bytes, _SMALL_BUILD_BYTES)
    if is_within_limit and page_count <= _SMALL_BUILD_PAGE_COUNT:
        retain_page_buffers()
    else:
        limit_retained_memory()


def _draw_overlay(request: BundleRequest) -> Watermark | None:
    if not request.watermark_text:
        return None
    return draw_watermark(request.watermark_text, request.built_on, OVERLAY_STYLE)


def _start_burns(
    executor: ThreadPoolExecutor, request: BundleRequest, contents: dict[str, bytes]
) -> dict[BundleSource, Future[list[PageObject]]]:
    return {
        source: executor.submit(
            _burn_source,
            source,
            contents.pop(source.document_id),
            draw_watermark(request.watermark_text, request.built_on, BURNT_STYLE),
        )
        for source in request.sources
        if source.is_identity and request.watermark_text
    }


def _append_sources(
    writer: PdfWriter,
    request: BundleRequest,
    contents: dict[str, bytes],
    burns: dict[BundleSource, Future[list[PageObject]]],
    overlay: Watermark | None,
    on_progress: Callable[[int], None],
) -> dict[BundleSource, list[PageObject]]:
    pages_by_source = {}
    page_index = len(writer.pages)
    for index, source in enumerate(request.sources):
        if source not in burns:
            content = contents.pop(source.document_id)
            pages_by_source[source] = _copy_source(writer, source, content, overlay)
            on_progress(_COPIED_PERCENT * (index + 1) // len(request.sources))
    for source in request.sources:
        if source in burns:
            pages_by_source[source] = [
                writer.insert_page(page, page_index + offset)
                for offset, page in enumerate(burns[source].result())
            ]
        page_index += source.page_count
    return pages_by_source


def _find_images(pages_by_source: dict[BundleSource, list[PageObject]]) -> list[ReducibleImage]:
    images = []
    for source, pages in pages_by_source.items():
        with attribute_errors_to(source.document_id):
            images += find_reducible_images(source.document_id, pages)
    return images


def _copy_source(
    writer: PdfWriter, source: BundleSource, content: bytes, overlay: Watermark | None
) -> list[PageObject]:
    # `writer` keeps a reference to the reader, so only closing the stream releases `content`.
    with attribute_errors_to(source.document_id), BytesIO(content) as stream:
        return _append_pages(writer, _read_source(source, stream, overlay))


def _burn_source(source: BundleSource, content: bytes, watermark: Watermark) -> list[PageObject]:
    with attribute_errors_to(source.document_id):
        pages = _read_source(source, BytesIO(content), watermark=None)
        return [burn_watermark(page, watermark) for page in pages]


def _read_source(
    source: BundleSource, stream: BytesIO, watermark: Watermark | None
) -> list[PageObject]:
    pages = _read_pages(stream, watermark)
    if len(pages) != source.page_count:
        raise ValueError(f"read {len(pages)} pages, but page_count={source.page_count}")
    return pages


def _read_pages(stream: BytesIO, watermark: Watermark | None) -> list[PageObject]:
    pages = [copy_drawing(page) for page in PdfReader(stream).pages]
    if watermark:
        for page in pages:
            apply_watermark(page, watermark)
    return pages


def _append_pages(writer: PdfWriter, pages: Sequence[PageObject]) -> list[PageObject]:
    return [writer.add_page(page, excluded_keys=_METADATA_KEYS) for page in pages]


def _add_navigation(
    writer: PdfWriter, entries: Sequence[ContentsEntry], page_index: int, links: Sequence[CoverLink]
) -> None:
    for entry in entries:
        writer.add_outline_item(f"{entry.section_title} – {entry.title}", page_index)
        page_index += entry.page_count
    for link in links:
        annotation = Link(rect=link.rectangle, target_page_index=link.target_page_index)
        writer.add_annotation(link.cover_page_index, annotation)
