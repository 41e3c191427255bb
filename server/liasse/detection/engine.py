"""Applies the rules to a document's pages."""

from datetime import date

from liasse.detection.layout import Page
from liasse.detection.patterns import compile_pattern
from liasse.detection.result import Detection
from liasse.documents.taxonomy import DocType

_HEADINGS = {
    DocType.PAYSLIP: "bulletin de (paie|salaire)",
    DocType.TAX: "avis d impot",
    DocType.BANK_STATEMENT: "releve de compte",
}


def detect_from_pages(pages: list[Page], today: date) -> Detection:
    for doc_type, heading in _HEADINGS.items():
        if any(compile_pattern(heading).search(page.text) for page in pages):
            return Detection(doc_type)
    return Detection()
