"""Detects PDFs whose pages only stand in for content that needs Adobe's viewer."""

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw


def has_real_pages(document: pdfium.PdfDocument) -> bool:
    return bool(document.get_formtype() != pdfium_raw.FORMTYPE_XFA_FULL)
