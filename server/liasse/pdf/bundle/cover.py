"""The cover page and its table of contents."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from itertools import groupby

from reportlab.pdfgen.canvas import Canvas

from liasse.pdf.bundle.request import BundleRequest
from liasse.pdf.bundle.typography import (
    BODY_FONT,
    DISPLAY_FONT,
    MARGIN,
    MUTED_COLOR,
    PAGE_HEIGHT,
    PRIMARY_COLOR,
    RIGHT_EDGE,
    STRONG_FONT,
    TEXT_WIDTH,
    clean_text,
    create_canvas,
    draw_divider,
    draw_text,
    format_french_date,
    truncate_text,
    wrap_text,
)

_HEADING_HEIGHT = 31
_ENTRY_HEIGHT = 18
_SECTION_GAP = 13
_CONTENTS_BOTTOM = 84
_CONTINUATION_TOP = PAGE_HEIGHT - MARGIN
_TITLE_WIDTH = TEXT_WIDTH - 48
_UNPRINTABLE_TITLE = "Document"


@dataclass(frozen=True)
class ContentsEntry:
    section_title: str
    title: str
    page_count: int


@dataclass(frozen=True)
class CoverLink:
    cover_page_index: int
    rectangle: tuple[float, float, float, float]
    target_page_index: int


@dataclass(frozen=True)
class Cover:
    content: bytes
    links: tuple[CoverLink, ...]


@dataclass(frozen=True)
class _Row:
    entry: ContentsEntry
    cover_page_index: int
    top: float
    bottom: float
    has_heading: bool
    # Pages between the end of the cover and this entry.
    page_offset: int


def draw_cover(request: BundleRequest, entries: Sequence[ContentsEntry]) -> Cover:
    output = BytesIO()
    canvas = create_canvas(output)
    rows = _lay_out_rows(entries, _draw_header(canvas, request))
    cover_page_count = rows[-1].cover_page_index + 1
    page_count = cover_page_count + sum(entry.page_count for entry in entries)
    links = []
    for cover_page_index, page_rows in groupby(rows, key=lambda row: row.cover_page_index):
        for row in page_rows:
            target_page_index = cover_page_count + row.page_offset
            _draw_row(canvas, row, page_number=target_page_index + 1)
            rectangle = (MARGIN, row.bottom, RIGHT_EDGE, row.top)
            links.append(CoverLink(cover_page_index, rectangle, target_page_index))
        _draw_footer(canvas, len(entries), page_count)
        canvas.showPage()
    canvas.save()
    return Cover(output.getvalue(), tuple(links))


def _draw_header(canvas: Canvas, request: BundleRequest) -> float:
    """Return the height at which the table of contents starts."""
    y = PAGE_HEIGHT - 96
    draw_text(
        canvas,
        format_french_date(request.built_on).upper(),
        MARGIN,
        y,
        STRONG_FONT,
        12,
        PRIMARY_COLOR,
    )
    for line in wrap_text(request.title, DISPLAY_FONT, 38, TEXT_WIDTH):
        y -= 46
        draw_text(canvas, line, MARGIN, y, DISPLAY_FONT, 38)
    y -= 6
    for line in wrap_text(clean_text(request.owner_name or ""), BODY_FONT, 17, TEXT_WIDTH):
        y -= 24
        draw_text(canvas, line, MARGIN, y, BODY_FONT, 17, MUTED_COLOR)
    # The cover has nothing to protect, so it states the watermark's text instead of bearing it.
    watermark_lines = wrap_text(clean_text(request.watermark_text or ""), BODY_FONT, 11, TEXT_WIDTH)
    for index, line in enumerate(watermark_lines):
        y -= 15 if index else 22
        draw_text(canvas, line, MARGIN, y, BODY_FONT, 11, PRIMARY_COLOR)
    y -= 52
    draw_text(canvas, "SOMMAIRE", MARGIN, y, STRONG_FONT, 9.5, MUTED_COLOR)
    draw_text(canvas, "PAGE", RIGHT_EDGE, y, STRONG_FONT, 9.5, MUTED_COLOR, is_right_aligned=True)
    return y - 11


def _lay_out_rows(entries: Sequence[ContentsEntry], top: float) -> list[_Row]:
    rows: list[_Row] = []
    cover_page_index = page_offset = 0
    for entry in entries:
        has_heading = not rows or entry.section_title != rows[-1].entry.section_title
        if has_heading and rows:
            top -= _SECTION_GAP
        if top - _ENTRY_HEIGHT - has_heading * _HEADING_HEIGHT < _CONTENTS_BOTTOM:
            cover_page_index, top, has_heading = cover_page_index + 1, _CONTINUATION_TOP, True
        bottom = top - _ENTRY_HEIGHT - has_heading * _HEADING_HEIGHT
        rows.append(_Row(entry, cover_page_index, top, bottom, has_heading, page_offset))
        top = bottom
        page_offset += entry.page_count
    return rows


def _draw_row(canvas: Canvas, row: _Row, page_number: int) -> None:
    baseline = row.bottom + 4
    if row.has_heading:
        draw_divider(canvas, row.top)
        draw_text(canvas, row.entry.section_title, MARGIN, baseline + 19, STRONG_FONT, 13.5)
    title = clean_text(row.entry.title) or _UNPRINTABLE_TITLE
    title = truncate_text(title, BODY_FONT, 10.5, _TITLE_WIDTH)
    draw_text(canvas, title, MARGIN, baseline, BODY_FONT, 10.5, MUTED_COLOR)
    draw_text(
        canvas, str(page_number), RIGHT_EDGE, baseline, STRONG_FONT, 11, is_right_aligned=True
    )


def _draw_footer(canvas: Canvas, document_count: int, page_count: int) -> None:
    plural = "s" if document_count > 1 else ""
    summary = f"{document_count} document{plural} · {page_count} pages"
    draw_text(canvas, summary, MARGIN, 48, BODY_FONT, 9, MUTED_COLOR)
    draw_text(
        canvas,
        "Assemblé avec Liasse",
        RIGHT_EDGE,
        48,
        size=9,
        color=MUTED_COLOR,
        is_right_aligned=True,
    )
