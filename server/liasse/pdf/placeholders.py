"""Detects PDFs whose pages only stand in for content that needs Adobe's viewer."""

import re
from io import BytesIO

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_raw
from pypdf import PdfReader

from liasse.pdf.pdfium_documents import save_decrypted

# In any language, the "Please wait" page tells the reader to install this viewer.
_PLACEHOLDER_TEXT = re.compile(r"Adobe\s+(?:Acrobat\s+)?Reader|Please\s+wait", re.IGNORECASE)


def has_real_pages(document: pdfium.PdfDocument) -> bool:
    return len(document) > 1 or not (_is_dynamic_xfa_form(document) or _is_portfolio(document))


def _is_dynamic_xfa_form(document: pdfium.PdfDocument) -> bool:
    form_type = document.get_formtype()
    if form_type == pdfium_raw.FORMTYPE_XFA_FOREGROUND:
        # Some dynamic forms lack /NeedsRendering, which pdfium goes by.
        page = document[0]
        has_fields = pdfium_raw.FPDFPage_GetAnnotCount(page) > 0
        return not has_fields and bool(
            _PLACEHOLDER_TEXT.search(page.get_textpage().get_text_range())
        )
    return bool(form_type == pdfium_raw.FORMTYPE_XFA_FULL)


def _is_portfolio(document: pdfium.PdfDocument) -> bool:
    """A portfolio's documents are attachments behind a cover sheet."""
    if not document.count_attachments():
        return False
    return "/Collection" in PdfReader(BytesIO(save_decrypted(document))).root_object
