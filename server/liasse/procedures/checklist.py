"""The inputs and the result of matching."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum

from liasse.procedures.rules import DocumentKind, RequirementCode


class RequirementStatus(StrEnum):
    MATCHED = "matched"
    MISSING = "missing"
    SKIPPED = "skipped"


class MissingReason(StrEnum):
    NO_CANDIDATE = "no_candidate"
    MAX_AGE_EXCEEDED = "max_age_exceeded"
    EXPIRED = "expired"
    ISSUE_DATE_MISSING = "issue_date_missing"
    INCOMPLETE_SERIES = "incomplete_series"
    NOT_BUNDLEABLE = "not_bundleable"
    PROCESSING = "processing"


@dataclass(frozen=True, slots=True)
class Candidate:
    """The attributes of a document that matching reads."""

    id: str
    kind: DocumentKind
    created_at: datetime
    issued_at: date | None = None
    expires_at: date | None = None
    period_month: str | None = None
    is_bundle: bool = False
    is_bundleable: bool = True
    is_processing: bool = False


@dataclass(frozen=True)
class Choices:
    picks: Mapping[RequirementCode, tuple[str, ...]] = field(default_factory=dict)
    skipped_codes: frozenset[RequirementCode] = frozenset()
    extra_doc_ids: tuple[str, ...] = ()


@dataclass(frozen=True)
class Period:
    """One month (`YYYY-MM`) or year (`YYYY`) of a series; missing when `doc_ids` is empty."""

    name: str
    doc_ids: tuple[str, ...]


@dataclass(frozen=True)
class RequirementMatch:
    code: RequirementCode
    status: RequirementStatus
    reason: MissingReason | None = None
    # The documents to bundle, newest first. An incomplete series lists those that it has.
    doc_ids: tuple[str, ...] = ()
    nearest_doc_id: str | None = None
    valid_until: date | None = None
    periods: tuple[Period, ...] = ()
    picked_doc_ids: tuple[str, ...] = ()
    needs_expiry_date: bool = False
    is_expiry_estimated: bool = False
    is_too_old_at_appointment: bool = False


@dataclass(frozen=True)
class Checklist:
    reference_date: date
    matches: tuple[RequirementMatch, ...]
    extra_doc_ids: tuple[str, ...]
    required_count: int
    missing_required_count: int

    @property
    def matched_doc_ids(self) -> list[str]:
        return list(dict.fromkeys(doc_id for match in self.matches for doc_id in match.doc_ids))

    @property
    def bundle_doc_ids(self) -> list[str]:
        return list(dict.fromkeys([*self.matched_doc_ids, *self.extra_doc_ids]))

    @property
    def referenced_doc_ids(self) -> list[str]:
        doc_ids = self.bundle_doc_ids
        for match in self.matches:
            doc_ids.extend(match.picked_doc_ids)
            if match.nearest_doc_id:
                doc_ids.append(match.nearest_doc_id)
        return list(dict.fromkeys(doc_ids))

    def find_limiting_match(self) -> RequirementMatch | None:
        """Return the bundled requirement with the earliest `valid_until`."""
        dated = (match for match in self.matches if match.doc_ids and match.valid_until)
        return min(dated, key=lambda match: match.valid_until or date.max, default=None)
