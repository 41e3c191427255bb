"""Builds the inputs of matching."""

from datetime import UTC, date, datetime, timedelta
from itertools import count

from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, Subtype
from liasse.procedures.checklist import Candidate, Choices
from liasse.procedures.matching import match_template
from liasse.procedures.rules import DocumentKind, TemplateCode
from liasse.procedures.templates import TEMPLATES

TODAY = date(2027, 1, 11)
_upload_indexes = count()


def create_candidate(kind, issued_at=None, **attributes):
    """Each call stands for a later upload. `kind` is a `DocType` or a `Subtype`."""
    index = next(_upload_indexes)
    if isinstance(kind, Subtype):
        document_kind = DocumentKind(DOC_TYPE_BY_SUBTYPE[kind], kind)
    else:
        document_kind = DocumentKind(kind)
    return Candidate(
        id=f"document-{index}",
        kind=document_kind,
        created_at=datetime(2027, 1, 1, tzinfo=UTC) + timedelta(seconds=index),
        issued_at=issued_at and date.fromisoformat(issued_at),
        **attributes,
    )


def match_candidates(
    candidates, template=TemplateCode.RENTAL_FILE, today=TODAY, appointment_date=None, **choices
):
    return match_template(
        TEMPLATES[template], candidates, Choices(**choices), today, appointment_date
    )


def match_requirement(code, candidates, **options):
    return next(m for m in match_candidates(candidates, **options).matches if m.code == code)
