"""Assembles a bundle. Equal requests give equal bytes."""

from collections.abc import Callable, Sequence
from io import BytesIO

from pypdf import PdfReader, PdfWriter
from pypdf.annotations import Link
from pypdf.generic import NameObject, TextStringObject

from liasse.allocator import limit_retained_memory, retain_page_buffers
from liasse.pdf.bundle import limits
from liasse.pdf.bundle.copying import SourceCopier, insert_pages, read_pages
from liasse.pdf.bundle.cover import ContentsEntry, CoverLink, draw_cover
from liasse.pdf.bundle.executor import BudgetedExecutor
from liasse.pdf.bundle.letter import LETTER_SECTION_TITLE, LETTER_TITLE, draw_letter
from liasse.pdf.bundle.request import Bundle, BundleRequest, BundleTooLargeError
from liasse.pdf.bundle.size_limit import write_within_limit
from liasse.pdf.bundle.watermark import (
    BURNT_STYLE,
    OVERLAY_STYLE,
    Watermark,
    WatermarkStyle,
    draw_watermark,
)
from liasse.pdf.writing import create_writer

_COPIED_PERCENT = 40
_REDUCTION_PERCENT = 55
_SMALL_BUILD_BYTES = 25_000_000


def build_bundle(
    request: BundleRequest,
    read_input: Callable[[str], bytes],
    on_progress: Callable[[int], None] = lambda _percent: None,
) -> Bundle:
    """Raise `SourceUnusableError` or `BundleTooLargeError` rather than leave anything out.

    `read_input` takes a document id, and returns its rendition, or its original if it has none.
    It is called again for the sources whose images must be reduced.
    """
    _check_page_counts(request)
    writer = create_writer()
    executor = BudgetedExecutor(limits.TASK_MEMORY_BUDGET_BYTES)
    copier = SourceCopier(writer, request, read_input, executor)
    # Page faults would otherwise take a third of the time.
    retain_page_buffers()
    try:
        _add_pages(writer, request, copier, lambda share: on_progress(int(_COPIED_PERCENT * share)))
        writer.metadata = {"/Title": request.title, "/Producer": "Liasse"}
        writer.root_object[NameObject("/Lang")] = TextStringObject("fr-FR")
        content = write_within_limit(
            writer,
            copier,
            executor,
            request.max_size_bytes,
            lambda share: on_progress(_COPIED_PERCENT + int(_REDUCTION_PERCENT * share)),
        )
    finally:
        executor.shutdown(cancel_futures=True)
        # The caller needs the memory to store a large bundle. A small build leaves it to the next.
        if copier.input_bytes > _SMALL_BUILD_BYTES:
            limit_retained_memory()
    return Bundle(content, len(writer.pages))


def _add_pages(
    writer: PdfWriter,
    request: BundleRequest,
    copier: SourceCopier,
    on_progress: Callable[[float], None],
) -> None:
    identity_sources = [source for source in request.sources if source.is_identity]
    if identity_sources and (watermark := _draw_watermark(request, BURNT_STYLE)):
        copier.start_burns(identity_sources, watermark)
    entries = [
        ContentsEntry(source.section_title, source.title, source.page_count)
        for source in request.sources
    ]
    if request.power_of_attorney:
        entries.insert(0, ContentsEntry(LETTER_SECTION_TITLE, LETTER_TITLE, 1))
    links: Sequence[CoverLink] = ()
    if request.has_cover_page:
        cover = draw_cover(request, entries)
        _append_generated_pdf(writer, cover.content, watermark=None)
        links = cover.links
    first_entry_index = len(writer.pages)
    overlay = _draw_watermark(request, OVERLAY_STYLE)
    if request.power_of_attorney:
        letter = draw_letter(request.power_of_attorney, request.built_on)
        _append_generated_pdf(writer, letter, overlay)
    copier.append_sources(overlay, on_progress)
    _add_navigation(writer, entries, first_entry_index, links)


def _check_page_counts(request: BundleRequest) -> None:
    page_count = sum(source.page_count for source in request.sources)
    identity_page_count = sum(source.page_count for source in request.sources if source.is_identity)
    if page_count > limits.MAX_INPUT_PAGE_COUNT or (
        request.watermark_text and identity_page_count > limits.MAX_BURNT_PAGE_COUNT
    ):
        raise BundleTooLargeError(None)


def _append_generated_pdf(writer: PdfWriter, content: bytes, watermark: Watermark | None) -> None:
    insert_pages(writer, read_pages(PdfReader(BytesIO(content)), watermark), len(writer.pages))


def _draw_watermark(request: BundleRequest, style: WatermarkStyle) -> Watermark | None:
    if not request.watermark_text:
        return None
    return draw_watermark(request.watermark_text, request.built_on, style)


def _add_navigation(
    writer: PdfWriter, entries: Sequence[ContentsEntry], page_index: int, links: Sequence[CoverLink]
) -> None:
    for entry in entries:
        titles = dict.fromkeys([entry.section_title, entry.title])
        writer.add_outline_item(" – ".join(titles), page_index)
        page_index += entry.page_count
    for link in links:
        annotation = Link(rect=link.rectangle, target_page_index=link.target_page_index)
        writer.add_annotation(link.cover_page_index, annotation)
