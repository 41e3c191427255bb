from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import ID_LENGTH, Base, OwnerId, PrimaryId
from liasse.documents.taxonomy import DocType, Subtype
from liasse.pdf.media_types import MediaType


class DocumentSource(StrEnum):
    COLLECTED = "collected"
    UPLOAD = "upload"
    SCAN = "scan"
    BUNDLE = "bundle"


class ProcessingState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class DetectableField(StrEnum):
    """Member names are the attribute names in upper case; values are the API's names."""

    TITLE = "title"
    DOC_TYPE = "docType"
    SUBTYPE = "subtype"
    ISSUED_AT = "issuedAt"
    PERIOD_MONTH = "periodMonth"
    EXPIRES_AT = "expiresAt"


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("user_id", "sha256"),
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "created_at"),
        Index(None, "connection_id", "issued_at", "created_at"),
        Index(None, "user_id", "doc_type", "subtype", "issued_at", "created_at"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    connection_id: Mapped[str | None] = mapped_column(ForeignKey("connections.id"))
    encrypted_title: Mapped[bytes]
    encrypted_folder: Mapped[bytes | None]
    encrypted_issuer: Mapped[bytes | None]
    doc_type: Mapped[DocType] = mapped_column(default=DocType.OTHER)
    subtype: Mapped[Subtype | None]
    issued_at: Mapped[date | None]
    expires_at: Mapped[date | None]
    # The expiry that has had its reminder, so that a deleted reminder is not created again.
    reminded_expires_at: Mapped[date | None]
    period_month: Mapped[str | None] = mapped_column(String(7))
    # Values of DetectableField. Detection never writes a field that the user has set.
    user_fields: Mapped[list[str]] = mapped_column(JSON)
    detected_fields: Mapped[list[str]] = mapped_column(JSON)
    source: Mapped[DocumentSource]
    mime: Mapped[MediaType]
    size_bytes: Mapped[int]
    sha256: Mapped[str] = mapped_column(String(64))
    storage_path: Mapped[str] = mapped_column(String(80), unique=True)
    page_count: Mapped[int | None]
    is_bundleable: Mapped[bool]
    is_password_required: Mapped[bool] = mapped_column(default=False)
    has_unlocked_copy: Mapped[bool] = mapped_column(default=False)
    has_rendition: Mapped[bool] = mapped_column(default=False)
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    processing_state: Mapped[ProcessingState]
    # Set while the state is pending.
    processing_queued_at: Mapped[datetime | None] = mapped_column(index=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]

    @property
    def thumbnail_key(self) -> str:
        return f"{self.storage_path}.thumbnail"

    @property
    def rendition_key(self) -> str:
        return f"{self.storage_path}.rendition"

    @property
    def unlocked_copy_key(self) -> str:
        return f"{self.storage_path}.unlocked"

    @property
    def readable_key(self) -> str:
        """The original, or its decrypted copy when it has a user password."""
        return self.unlocked_copy_key if self.has_unlocked_copy else self.storage_path

    @property
    def normalized_key(self) -> str:
        """Once the document is ready, a PDF whose pages can be copied into a bundle."""
        return self.rendition_key if self.has_rendition else self.readable_key

    @property
    def object_keys(self) -> list[str]:
        """Every key that the document may own."""
        return [self.storage_path, self.thumbnail_key, self.rendition_key, self.unlocked_copy_key]


class DocumentDeletion(Base):
    """A tombstone, which tells clients to drop their cached copy."""

    __tablename__ = "document_deletions"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    document_id: Mapped[str] = mapped_column(String(ID_LENGTH))
