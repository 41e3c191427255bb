from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import ID_LENGTH, Base, OwnerId, PrimaryId
from liasse.documents.models import Document
from liasse.procedures.rules import TemplateCode


class BundleJobState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class BundleErrorCode(StrEnum):
    DOCUMENT_NOT_BUNDLEABLE = "document_not_bundleable"
    BUNDLE_TOO_LARGE = "bundle_too_large"
    QUOTA_STORAGE = "quota_storage"
    PROCEDURE_NOT_READY = "procedure_not_ready"
    INTERNAL_ERROR = "internal_error"


class Procedure(Base):
    """Holds the user's choices only. The match and the state are computed on every read."""

    __tablename__ = "procedures"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    template_code: Mapped[TemplateCode]
    encrypted_label: Mapped[bytes | None]
    encrypted_form: Mapped[bytes | None]
    # These ids have no foreign key: matching ignores those of deleted documents.
    picks: Mapped[dict[str, list[str]]] = mapped_column(JSON, default=dict)
    extra_doc_ids: Mapped[list[str]] = mapped_column(JSON, default=list)
    skipped_codes: Mapped[list[str]] = mapped_column(JSON, default=list)
    completed_steps: Mapped[list[str]] = mapped_column(JSON, default=list)
    bundle_doc_id: Mapped[str | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL")
    )
    # The `BundleManifest` of `bundle_doc_id`.
    encrypted_bundle_manifest: Mapped[bytes | None]
    frozen_checklist: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    closed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class BundleJob(Base):
    """The latest bundle job of a procedure."""

    __tablename__ = "bundle_jobs"
    __table_args__ = (Index(None, "state", "updated_at"),)

    id: Mapped[PrimaryId]
    procedure_id: Mapped[str] = mapped_column(
        ForeignKey("procedures.id", ondelete="CASCADE"), unique=True
    )
    encrypted_options: Mapped[bytes]
    state: Mapped[BundleJobState]
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress_percent: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[BundleErrorCode | None]
    failed_doc_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    smallest_size_bytes: Mapped[int | None]
    updated_at: Mapped[datetime]


ACTIVE_JOB_STATES = (BundleJobState.QUEUED, BundleJobState.RUNNING)

# Lets the candidate query find the few unusable documents of a large safe.
Index(
    "ix_documents_usability",
    Document.user_id,
    Document.is_bundleable,
    Document.processing_state,
    Document.created_at,
)
