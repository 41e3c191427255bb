from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from liasse.documents.models import DetectableField, DocumentSource, ProcessingState
from liasse.documents.taxonomy import DocType, Subtype
from liasse.pdf.media_types import MediaType
from liasse.schemas import ApiModel, CalendarDate, Line, Page, RecordId, RequiredLine

PeriodMonth = Annotated[str, StringConstraints(pattern=r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$")]
FilePassword = Annotated[str, Field(min_length=1, max_length=256)]


class Document(ApiModel):
    id: str
    user_id: str
    connection_id: str | None
    folder: str = Field(description="Empty when the document is in no folder.")
    title: str
    file_name: str = Field(description="The name under which to save the original.")
    issuer: str | None
    doc_type: DocType
    subtype: Subtype | None
    issued_at: date | None
    expires_at: date | None
    period_month: str | None
    detected_fields: list[DetectableField] = Field(
        description="Fields read from the file, which the user has not set or confirmed."
    )
    size_bytes: int
    mime: MediaType
    storage_path: str = Field(
        description="The API path of the original. Its key in the object store is never returned."
    )
    sha256: str
    source: DocumentSource
    page_count: int | None
    is_bundleable: bool
    is_password_required: bool
    has_thumbnail: bool
    processing_state: ProcessingState
    created_at: datetime


class DocumentPage(Page[Document]):
    pass


class DocumentChanges(ApiModel):
    """Apply `deletedIds`, then `items`. While `hasMore`, ask again from `revision`."""

    items: list[Document]
    deleted_ids: list[str]
    revision: int
    has_more: bool


class DocumentUpdate(ApiModel):
    """An omitted field is unchanged, and null clears a field. A subtype implies its type."""

    title: RequiredLine | None = None
    folder: Line | None = None
    connection_id: RecordId | None = None
    doc_type: DocType | None = None
    subtype: Subtype | None = None
    issued_at: CalendarDate | None = Field(None, description="At most today, in Paris.")
    expires_at: CalendarDate | None = Field(None, description="Not before issuedAt.")
    period_month: PeriodMonth | None = Field(
        None, description="At most next month; this month for a pay slip or a bank statement."
    )


class UploadFields(DocumentUpdate):
    """The text parts of an upload. An empty part counts as omitted."""

    id: RecordId | None = Field(None, description="Client-generated; makes a retry harmless.")
    source: Literal["upload", "scan"] = "upload"
    password: FilePassword | None = None
    sha256: str | None = Field(
        None, description="Of the file, or comma-separated for a scan's pages. Checked on arrival."
    )
    rotations: str | None = Field(
        None,
        pattern=r"^(0|90|180|270)(,(0|90|180|270))*$",
        description="For a scan: each page's clockwise rotation in degrees, comma-separated.",
    )


class DocumentUnlock(ApiModel):
    password: FilePassword
