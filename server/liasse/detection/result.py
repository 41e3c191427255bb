"""The values that detection reads from a document."""

from dataclasses import dataclass
from datetime import date

from liasse.documents.taxonomy import DocType, Subtype

# Their issue date is a payment, closing or delivery date, which means nothing on other types.
_TYPES_WITH_OWN_DATE_RULES = {DocType.PAYSLIP, DocType.BANK_STATEMENT, DocType.ID_DOCUMENT}


@dataclass(frozen=True)
class Detection:
    """A field is None when the document does not print it or when the reading is ambiguous."""

    doc_type: DocType | None = None
    subtype: Subtype | None = None
    issued_at: date | None = None
    period_month: str | None = None
    expires_at: date | None = None
    issuer: str | None = None


def restrict_to_type(detection: Detection, doc_type: DocType) -> Detection:
    """Return the values that still hold when the user says that the document is a `doc_type`."""
    if detection.doc_type is doc_type:
        return detection
    if {detection.doc_type, doc_type} & _TYPES_WITH_OWN_DATE_RULES:
        return Detection()
    return Detection(issued_at=detection.issued_at)
