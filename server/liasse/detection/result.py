"""The values that detection reads from a document."""

from dataclasses import dataclass
from datetime import date

from liasse.documents.taxonomy import DocType, Subtype


@dataclass(frozen=True)
class Detection:
    """A field is None when the document does not print it or when the reading is ambiguous."""

    doc_type: DocType | None = None
    subtype: Subtype | None = None
    issued_at: date | None = None
    period_month: str | None = None
    expires_at: date | None = None
    issuer: str | None = None
