"""The vocabulary in which templates are written."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from liasse.documents.taxonomy import DocType, Subtype


class TemplateCode(StrEnum):
    ID_CARD_RENEWAL = "id_card_renewal"
    PASSPORT_RENEWAL = "passport_renewal"
    POWER_OF_ATTORNEY = "power_of_attorney"
    RENTAL_FILE = "rental_file"
    LOAN_FILE = "loan_file"


class RequirementCode(StrEnum):
    IDENTITY = "identity"
    PROOF_OF_ADDRESS = "proof_of_address"
    FISCAL_STAMP = "fiscal_stamp"
    RENT_RECEIPTS = "rent_receipts"
    PAYSLIPS = "payslips"
    TAX_NOTICE = "tax_notice"
    BANK_STATEMENTS = "bank_statements"
    EMPLOYMENT = "employment"


class StepCode(StrEnum):
    PHOTO = "photo"
    BUY_FISCAL_STAMP = "buy_fiscal_stamp"
    PRE_APPLICATION = "pre_application"
    TOWN_HALL_APPOINTMENT = "town_hall_appointment"
    BRING_ORIGINALS = "bring_originals"
    PRINT_AND_SIGN = "print_and_sign"
    PROXY_BRINGS_ID = "proxy_brings_id"
    PROXY_BRINGS_NOTICE = "proxy_brings_notice"


class NoteCode(StrEnum):
    TAX_NOTICE_NOT_PROOF_OF_ADDRESS = "tax_notice_not_proof_of_address"
    REGISTERED_LETTER_HELD_15_DAYS = "registered_letter_held_15_days"
    BANK_STATEMENTS_FORBIDDEN = "bank_statements_forbidden"
    COMMON_BANK_PRACTICE = "common_bank_practice"


class PeriodUnit(StrEnum):
    MONTH = "month"
    YEAR = "year"


class DocumentKind(NamedTuple):
    """A `subtype` of None is the untyped kind of `doc_type`, not a wildcard."""

    doc_type: DocType
    subtype: Subtype | None = None


@dataclass(frozen=True)
class Series:
    unit: PeriodUnit
    period_count: int


@dataclass(frozen=True)
class Requirement:
    code: RequirementCode
    french_title: str
    accepted_kinds: tuple[DocumentKind, ...]
    is_required: bool = True
    can_be_waived: bool = False
    series: Series | None = None
    max_age_months: int | None = None
    # 0 means "not expired"; None means that the expiry date is not checked.
    max_years_expired: int | None = None

    @property
    def is_skippable(self) -> bool:
        return self.can_be_waived or not self.is_required


@dataclass(frozen=True)
class TemplateSource:
    reference: str
    url: str


@dataclass(frozen=True)
class Template:
    code: TemplateCode
    title: str
    french_title: str
    requirements: tuple[Requirement, ...]
    sources: tuple[TemplateSource, ...]
    checked_at: date
    steps: tuple[StepCode, ...] = ()
    notes: tuple[NoteCode, ...] = ()
    forbidden_types: tuple[DocType, ...] = ()
    has_form: bool = False
    suggested_deadline_days: int | None = None
    default_watermark_text: str | None = None
