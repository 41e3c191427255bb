"""Builds the normalized PDF that replaces an original whose pages cannot be copied."""

import pypdfium2 as pdfium

from liasse.pdf.pdfium_documents import save_decrypted


def build_pdf_rendition(content: bytes, document: pdfium.PdfDocument) -> bytes | None:
    document.init_forms()
    if document.formenv:
        for page in document:
            page.flatten()
    return save_decrypted(document)
