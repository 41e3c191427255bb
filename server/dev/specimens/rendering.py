"""Renders a layout to a text PDF, with the values that a reader would take from it."""

import random
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from io import BytesIO
from typing import Literal

from dateutil.relativedelta import relativedelta
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from dev.specimens import mrz
from dev.specimens.blocks import Content, Text, draw_stack
from dev.specimens.page import Font, Page, build_palette
from dev.specimens.placeholders import AmountPlaceholder, DatePlaceholder
from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, DocType, Subtype

MARGIN = 38
FOOTER_HEIGHT = 56


@dataclass(frozen=True)
class Layout:
    """A document as data. Its text may use the placeholders of `build_placeholder_values`.

    `period` selects the month covered: the month of issue, the last complete month, or
    (`payroll`) the month of issue unless the payment falls in its first half.
    """

    category: DocType | Subtype
    issuer: str
    accent: str
    pages: Sequence[Content]
    footer: str = ""
    font: Font = "Helvetica"
    period: Literal["current", "complete", "payroll"] | None = None
    validity: relativedelta | None = None
    total_range: tuple[float, float] = (40, 140)
    page_size: tuple[float, float] = A4


@dataclass(frozen=True)
class Specimen:
    content: bytes
    doc_type: DocType
    subtype: Subtype | None
    issued_at: date
    period_month: str | None
    expires_at: date | None


def compute_period_start(layout: Layout, issued_at: date) -> date:
    is_month_end = (issued_at + relativedelta(days=1)).day == 1
    is_previous_month = (layout.period == "complete" and not is_month_end) or (
        layout.period == "payroll" and issued_at.day <= 15
    )
    month_start = issued_at.replace(day=1)
    return (month_start - timedelta(days=1)).replace(day=1) if is_previous_month else month_start


def build_placeholder_values(
    layout: Layout, issued_at: date, holder_name: str, issuer: str
) -> dict[str, object]:
    generator = random.Random(f"{issuer} {holder_name} {issued_at}")
    given_name, _, surname = holder_name.partition(" ")
    born_at = date(1975, 1, 1) + relativedelta(days=random.Random(holder_name).randrange(7500))
    expires_at = issued_at + (layout.validity or relativedelta())
    number = f"{issued_at:%y}XK{generator.randrange(10**5):05}"
    identity = mrz.Identity(surname, given_name, born_at, number, issued_at, expires_at)
    period_start = compute_period_start(layout, issued_at)
    return {
        "issuer": issuer,
        "holder": holder_name,
        "given_name": given_name,
        "surname": surname.upper(),
        "address": "18 rue des Tisserands\n69004 Lyon",
        "reference": str(generator.randrange(10**9, 10**10)),
        "total": AmountPlaceholder(round(generator.uniform(*layout.total_range), 2)),
        "issued": DatePlaceholder(issued_at),
        "expires": DatePlaceholder(expires_at),
        "born": DatePlaceholder(born_at),
        "start": DatePlaceholder(period_start),
        "end": DatePlaceholder(period_start + relativedelta(day=31)),
        "document_number": number,
        "card_zone": mrz.build_td1_zone(identity, "ID", "FRA"),
        "permit_zone": mrz.build_td1_zone(identity, "IR", "MAR"),
        "passport_zone": mrz.build_td3_zone(identity),
        "legacy_card_zone": mrz.build_legacy_card_zone(identity),
    }


def render_layout(
    layout: Layout, issued_at: date, holder_name: str, issuer: str | None = None
) -> Specimen:
    values = build_placeholder_values(layout, issued_at, holder_name, issuer or layout.issuer)
    page_width, page_height = layout.page_size
    width, footer_top = page_width - 2 * MARGIN, page_height - FOOTER_HEIGHT
    output = BytesIO()
    canvas = Canvas(output, layout.page_size, invariant=True)
    for page_number, content in enumerate(layout.pages, start=1):
        page = Page(canvas, page_height, layout.font, build_palette(layout.accent), values)
        overflow = MARGIN + draw_stack(content, page, MARGIN, MARGIN, width) - footer_top
        if overflow > 0:
            raise ValueError(f"Page {page_number} of {layout.issuer} overflows by {overflow} pt")
        mark = f"SPÉCIMEN · {page_number}/{len(layout.pages)}"
        footer = [Text(text, 6.5, "muted", "center") for text in (layout.footer, mark)]
        draw_stack(footer, page, MARGIN, footer_top + 6, width, spacing=3)
        page.flush_operations()
    canvas.save()
    category = layout.category
    return Specimen(
        content=output.getvalue(),
        doc_type=DOC_TYPE_BY_SUBTYPE[category] if isinstance(category, Subtype) else category,
        subtype=category if isinstance(category, Subtype) else None,
        issued_at=issued_at,
        period_month=f"{values['start']:y-MM}" if layout.period else None,
        expires_at=issued_at + layout.validity if layout.validity else None,
    )
