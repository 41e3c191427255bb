from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from liasse.documents.intake import MAX_FILE_SIZE_BYTES
from liasse.documents.schemas import Document
from liasse.documents.taxonomy import DocType, Subtype
from liasse.pdf.bundle.request import PostalItemKind
from liasse.procedures.checklist import MissingReason, RequirementStatus
from liasse.procedures.models import BundleErrorCode, BundleJobState
from liasse.procedures.rules import NoteCode, PeriodUnit, RequirementCode, StepCode, TemplateCode
from liasse.schemas import ApiModel, Instant, Line, Page, RecordId
from liasse.text import normalize_line

MAX_BUNDLE_DOCUMENT_COUNT = 100
MAX_SHORT_LENGTH = 100


def _normalize_address(address: str) -> str:
    return "\n".join(filter(None, map(normalize_line, address.splitlines())))


DocIds = Annotated[list[RecordId], Field(max_length=MAX_BUNDLE_DOCUMENT_COUNT)]
ShortLine = Annotated[str, Field(max_length=MAX_SHORT_LENGTH), AfterValidator(normalize_line)]
SizeLimit = Annotated[int, Field(gt=0, le=MAX_FILE_SIZE_BYTES)]


class ProcedureState(StrEnum):
    DRAFT = "draft"
    READY = "ready"
    BUNDLED = "bundled"
    CLOSED = "closed"


class AcceptedType(ApiModel):
    """A null `subtype` means a document of `docType` that has no subtype."""

    doc_type: DocType
    subtype: Subtype | None


class RequirementSeries(ApiModel):
    unit: PeriodUnit
    period_count: int


class TemplateRequirement(ApiModel):
    code: RequirementCode
    is_required: bool
    is_skippable: bool
    accepted_types: list[AcceptedType] = Field(description="The first is the preset for an upload.")
    series: RequirementSeries | None
    max_age_months: int | None
    max_years_expired: int | None = Field(description="0: must not be expired. Null: unchecked.")


class TemplateReference(ApiModel):
    reference: str
    url: str


class Readiness(ApiModel):
    """Counts required requirements. A skipped one is satisfied."""

    required_count: int
    satisfied_count: int
    missing_count: int


class ProcedureTemplate(ApiModel):
    code: TemplateCode
    title: str
    requirements: list[TemplateRequirement]
    steps: list[StepCode]
    notes: list[NoteCode]
    forbidden_types: list[DocType]
    has_form: bool
    sources: list[TemplateReference]
    checked_at: date
    readiness: Readiness


class ProcedureTemplatePage(Page[ProcedureTemplate]):
    pass


class RequirementPeriod(ApiModel):
    period: str = Field(description="`YYYY-MM` or `YYYY`.")
    is_present: bool
    doc_ids: list[str]


class ProcedureRequirement(TemplateRequirement):
    status: RequirementStatus
    reason: MissingReason | None
    doc_ids: list[str] = Field(description="What the bundle takes, also from an incomplete series.")
    valid_until: date | None = Field(description="Of the match, or else of the nearest candidate.")
    nearest_doc_id: str | None
    nearest_age_months: int | None = Field(description="Whole months at the reference date.")
    sync_connection_id: str | None = Field(description="A connection that may have a newer one.")
    periods: list[RequirementPeriod] = Field(description="Oldest first.")
    missing_periods: list[str]
    is_picked: bool
    picked_doc_ids: list[str]
    needs_expiry_date: bool
    is_expiry_estimated: bool
    is_too_old_at_appointment: bool = Field(description="Usable today, but not on that day.")


class ProcedureStep(ApiModel):
    code: StepCode
    is_done: bool


class PowerOfAttorneyForm(ApiModel):
    """May be saved incomplete. Only `trackingNumber` may stay empty in the letter."""

    principal_name: ShortLine = ""
    principal_address: Annotated[str, Field(max_length=200), AfterValidator(_normalize_address)] = (
        ""
    )
    proxy_name: ShortLine = ""
    item_kind: PostalItemKind = PostalItemKind.LETTER
    tracking_number: Annotated[str, Field(max_length=40), AfterValidator(normalize_line)] = ""
    town: ShortLine = ""

    @property
    def is_complete(self) -> bool:
        return all((self.principal_name, self.principal_address, self.proxy_name, self.town))


class BundleOptions(ApiModel):
    has_cover_page: bool = True
    watermark_text: ShortLine | None = Field(
        None, description="Null or empty for none. When omitted, the template's default."
    )
    max_size_bytes: SizeLimit = MAX_FILE_SIZE_BYTES


class BundleJob(ApiModel):
    state: BundleJobState
    progress_percent: int
    error_code: BundleErrorCode | None
    failed_doc_id: str | None = Field(description="With `document_not_bundleable`.")
    smallest_size_bytes: int | None = Field(description="With `bundle_too_large`.")


class BuiltBundle(ApiModel):
    document: Document
    options: BundleOptions
    valid_until: date | None
    limiting_requirement_code: RequirementCode | None


class Procedure(ApiModel):
    id: str
    user_id: str
    template_code: TemplateCode
    label: str | None
    state: ProcedureState
    deadline_at: datetime | None
    appointment_at: datetime | None
    suggested_deadline_at: datetime | None
    reference_date: date = Field(description="The day on which the age limits are checked.")
    readiness: Readiness
    requirements: list[ProcedureRequirement]
    steps: list[ProcedureStep]
    notes: list[NoteCode]
    forbidden_types: list[DocType]
    form: PowerOfAttorneyForm | None
    is_form_missing: bool
    matched_doc_ids: list[str]
    extra_doc_ids: list[str]
    ordered_doc_ids: list[str] = Field(description="The documents of the next bundle, in order.")
    page_count: int = Field(description="Of the next bundle, without its cover.")
    documents: list[Document] = Field(description="Every existing document that an id here names.")
    can_build_bundle: bool
    bundle_options: BundleOptions = Field(description="The last requested, else the defaults.")
    suggested_watermark_text: str
    bundle_job: BundleJob | None
    bundle_doc_id: str | None
    bundle: BuiltBundle | None
    is_bundle_outdated: bool
    closed_at: datetime | None
    created_at: datetime


class ProcedurePage(Page[Procedure]):
    closed_count: int


class ProcedureCreation(ApiModel):
    id: RecordId | None = Field(None, description="Client-generated; makes a retry harmless.")
    template_code: TemplateCode
    label: Line | None = None


class ProcedureUpdate(ApiModel):
    """An omitted field is unchanged, also within `form`. Null clears a label or a date."""

    label: Line | None = None
    deadline_at: Instant | None = None
    appointment_at: Instant | None = None
    extra_doc_ids: DocIds | None = None
    completed_steps: list[StepCode] | None = None
    form: PowerOfAttorneyForm | None = None
    is_closed: bool | None = None


class RequirementChoice(ApiModel):
    """An omitted field is unchanged, except that picking documents ends a skip."""

    doc_ids: DocIds | None = Field(None, description="Null or empty restores automatic matching.")
    is_skipped: bool | None = None


class ExtraDocument(ApiModel):
    doc_id: RecordId
