"""Loads the documents that can affect a match, so that its cost does not grow with the safe."""

from collections.abc import Collection
from datetime import date, datetime
from functools import lru_cache
from typing import Any

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, CompoundSelect, Select, bindparam, false, select, true, union

from liasse.database.transaction import Transaction
from liasse.documents.models import Document, DocumentSource, ProcessingState
from liasse.documents.taxonomy import DocType, Subtype
from liasse.procedures.checklist import Candidate
from liasse.procedures.rules import DocumentKind, PeriodUnit, Requirement, Series, TemplateCode
from liasse.procedures.schemas import MAX_BUNDLE_DOCUMENT_COUNT
from liasse.procedures.templates import TEMPLATES

# The newest ID may have expired before an older one.
_IDENTITY_ROW_LIMIT = 10
# Read beside a series' recent documents, to name the nearest when none is recent.
_SERIES_ROW_LIMIT = 12
# A document may be issued this long before or after its period.
_ISSUE_DELAY_MONTHS = 4
_UNUSABLE_ROW_LIMIT = 25
_UNDATED_ROW_LIMIT = 3


def load_candidates(
    transaction: Transaction,
    user_id: str,
    template_codes: Collection[TemplateCode],
    chosen_doc_ids: Collection[str],
) -> list[Candidate]:
    rows = transaction.session.connection().execute(
        _build_query(frozenset(template_codes), transaction.today),
        {"user_id": user_id, "chosen_doc_ids": list(chosen_doc_ids)},
    )
    return [_build_candidate(*row) for row in rows.all()]


def _build_candidate(
    doc_id: str,
    doc_type: DocType,
    subtype: Subtype | None,
    issued_at: date | None,
    expires_at: date | None,
    period_month: str | None,
    source: DocumentSource,
    is_bundleable: bool,
    processing_state: ProcessingState,
    created_at: datetime,
) -> Candidate:
    return Candidate(
        id=doc_id,
        kind=DocumentKind(doc_type, subtype),
        created_at=created_at,
        issued_at=issued_at,
        expires_at=expires_at,
        period_month=period_month,
        is_bundle=source is DocumentSource.BUNDLE,
        is_bundleable=is_bundleable,
        is_processing=processing_state is ProcessingState.PENDING,
    )


@lru_cache(maxsize=64)
def _build_query(
    template_codes: frozenset[TemplateCode], today: date
) -> CompoundSelect[*tuple[Any, ...]]:
    """Each branch reads a few rows from the end of an index range."""
    row_limits: dict[DocumentKind, int] = {}
    series_starts: dict[DocumentKind, date] = {}
    for code in sorted(template_codes):
        for requirement in TEMPLATES[code].requirements:
            for kind in requirement.accepted_kinds:
                row_limits[kind] = max(row_limits.get(kind, 0), _get_row_limit(requirement))
                if requirement.series:
                    start = _get_series_start(requirement.series, requirement.max_age_months, today)
                    series_starts[kind] = min(series_starts.get(kind, start), start)
    is_bundleable = Document.is_bundleable == true()
    is_ready = Document.processing_state == ProcessingState.READY
    is_pending = Document.processing_state == ProcessingState.PENDING
    latest_upload = (Document.created_at.desc(), Document.id.desc())
    branches = [_select_documents(Document.id.in_(bindparam("chosen_doc_ids", expanding=True)))]
    for conditions in ([Document.is_bundleable == false()], [is_bundleable, is_pending]):
        # In the order of ix_documents_usability, or MySQL scans the safe by upload time.
        unusable = _select_documents(*conditions).order_by(
            Document.processing_state.desc(), *latest_upload
        )
        branches.append(unusable.limit(_UNUSABLE_ROW_LIMIT))
    for kind, row_limit in row_limits.items():
        usable = _select_documents(
            Document.doc_type == kind.doc_type,
            Document.subtype == kind.subtype,
            is_bundleable,
            is_ready,
            Document.source != DocumentSource.BUNDLE,
        ).order_by(Document.issued_at.desc(), *latest_upload)
        branches.append(usable.limit(row_limit))
        undated = usable.where(Document.issued_at.is_(None))
        branches.append(undated.limit(_UNDATED_ROW_LIMIT))
        if kind in series_starts:
            recent = usable.where(Document.issued_at >= series_starts[kind])
            branches.append(recent.limit(MAX_BUNDLE_DOCUMENT_COUNT))
            # Its period places an undated document in a series, whenever it was uploaded.
            with_period = undated.where(Document.period_month.is_not(None)).order_by(None)
            with_period = with_period.order_by(Document.period_month.desc())
            branches.append(with_period.limit(MAX_BUNDLE_DOCUMENT_COUNT))
    return union(*branches)


def _get_series_start(series: Series, max_age_months: int | None, today: date) -> date:
    """Return the earliest issue date of a member, when the series' newest is within its limit."""
    if max_age_months is None:
        return date.min
    span_months = series.period_count * (12 if series.unit is PeriodUnit.YEAR else 1)
    start: date = today - relativedelta(months=max_age_months + span_months + _ISSUE_DELAY_MONTHS)
    return start


def _get_row_limit(requirement: Requirement) -> int:
    if requirement.series:
        return _SERIES_ROW_LIMIT
    return 1 if requirement.max_years_expired is None else _IDENTITY_ROW_LIMIT


def _select_documents(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    columns = (
        Document.id,
        Document.doc_type,
        Document.subtype,
        Document.issued_at,
        Document.expires_at,
        Document.period_month,
        Document.source,
        Document.is_bundleable,
        Document.processing_state,
        Document.created_at,
    )
    return select(*columns).where(Document.user_id == bindparam("user_id"), *conditions)
