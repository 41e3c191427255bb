"""The shape of a rule. Every string is a pattern for `patterns.compile_pattern`."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, DocType, Subtype

Patterns = tuple[str, ...]


@dataclass(frozen=True, kw_only=True)
class Rule:
    kind: DocType | Subtype
    # The document's name for itself. It scores by its size and position.
    heading: str
    # Each cue that is present adds a point, and each counter-cue removes one.
    cues: Patterns = ()
    counter_cues: Patterns = ()
    min_cue_count: int = 1
    # A catch-all rule has a low maximum, so that a specific rule with the same heading wins.
    max_cue_score: int = 6
    # Any of these disqualifies the rule.
    vetoes: Patterns = ()
    # A longer first page disqualifies it too.
    max_word_count: int | None = None
    # Groups of equivalent labels, the most reliable group first.
    issue_labels: tuple[Patterns, ...] = ()
    period_labels: tuple[Patterns, ...] = ()
    # These label a date or a range, whose end is taken. The most reliable label is first.
    expiry_labels: Patterns = ()
    # The same, for a statement that is dated by its closing when no issue label has a value.
    closing_labels: Patterns = ()
    # Labels both the opening and the closing balance. The later date is the last resort.
    balance_labels: Patterns = ()
    # Whether it covers a period that ends near its issue date, which exposes a late reprint.
    is_periodic: bool = False
    # Whether the date may be on a later page, beside the signatures.
    is_dated_at_end: bool = False
    # Captures `year`, which must precede the year of the issue date.
    income_year: str | None = None
    issuers: Mapping[str, str] = field(default_factory=dict)

    @property
    def subtype(self) -> Subtype | None:
        return self.kind if isinstance(self.kind, Subtype) else None

    @property
    def doc_type(self) -> DocType:
        return DOC_TYPE_BY_SUBTYPE[self.kind] if isinstance(self.kind, Subtype) else self.kind


@dataclass(frozen=True)
class MrzFormat:
    """`pattern` captures `birth` and, if present, `expiry`, each with its check digit."""

    pattern: str
    default_subtype: Subtype | None
    subtype_by_document_code: Mapping[str, Subtype] = field(default_factory=dict)
