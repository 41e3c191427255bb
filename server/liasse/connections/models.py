from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import ID_LENGTH, Base, OwnerId, PrimaryId

ConnectionId = Annotated[str, mapped_column(ForeignKey("connections.id", ondelete="CASCADE"))]


class ConnectionState(StrEnum):
    CONNECTING = "connecting"
    ACTIVE = "active"
    NEEDS_ACTION = "needs_action"
    ERROR = "error"
    DISCONNECTED = "disconnected"
    MANUAL = "manual"


class ConnectionErrorCode(StrEnum):
    CREDENTIALS_REJECTED = "credentials_rejected"
    CONSENT_EXPIRED = "consent_expired"
    CONSENT_NOT_GIVEN = "consent_not_given"
    STORAGE_FULL = "storage_full"
    PLAN_LIMIT = "plan_limit"
    PROVIDER_UNAVAILABLE = "provider_unavailable"


class Connection(Base):
    __tablename__ = "connections"
    __table_args__ = (UniqueConstraint("user_id", "org_id"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    org_id: Mapped[str] = mapped_column(String(64))
    state: Mapped[ConnectionState] = mapped_column(default=ConnectionState.MANUAL)
    last_error: Mapped[ConnectionErrorCode | None]
    encrypted_credentials: Mapped[bytes | None]
    # The state, PKCE verifier and URL of a consent step in progress, and when it is abandoned.
    encrypted_consent_request: Mapped[bytes | None]
    consent_deadline_at: Mapped[datetime | None] = mapped_column(index=True)
    consent_expires_at: Mapped[datetime | None]
    last_sync_at: Mapped[datetime | None]
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    # From the provider's Retry-After header.
    retry_after_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    skipped_document_count: Mapped[int] = mapped_column(default=0)
    # Set while a sync is queued or running. Past this instant, the sync counts as lost.
    sync_deadline_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set while a sync is running. Only the worker that holds this id may write its results.
    sync_lease_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    # Set during a sync that the user asked for.
    encrypted_client_address: Mapped[bytes | None]
    created_at: Mapped[datetime]


class CollectedDocument(Base):
    """A provider's document that was already fetched. It outlives the stored document."""

    __tablename__ = "collected_documents"
    __table_args__ = (Index(None, "is_seen", "user_id"),)

    connection_id: Mapped[ConnectionId] = mapped_column(primary_key=True)
    # A SHA-256, since a provider's id has any length and may contain a customer number.
    provider_id_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    user_id: Mapped[OwnerId]
    # NULL once the user has deleted the document.
    document_id: Mapped[str | None] = mapped_column(ForeignKey("documents.id", ondelete="SET NULL"))
    sha256: Mapped[str] = mapped_column(String(64))
    is_seen: Mapped[bool]
    created_at: Mapped[datetime]


class DocumentDigest(Base):
    """The last e-mail that told a user about unseen documents."""

    __tablename__ = "document_digests"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    sent_at: Mapped[datetime]


class BankMonitor(Base):
    __tablename__ = "bank_monitors"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    connection_id: Mapped[ConnectionId]
    sort_index: Mapped[int]
    # JSON: account_label, iban_masked, balance and currency.
    encrypted_account: Mapped[bytes]
    updated_at: Mapped[datetime]


class InfoEntry(Base):
    __tablename__ = "info_entries"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    connection_id: Mapped[ConnectionId]
    encrypted_label: Mapped[bytes]
    encrypted_value: Mapped[bytes]
    created_at: Mapped[datetime]
