from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import ID_LENGTH, Base, OwnerId


class AuditAction(StrEnum):
    SIGNED_IN = "signed_in"
    SIGN_IN_FAILED = "sign_in_failed"
    SIGNED_OUT = "signed_out"
    SESSION_REVOKED = "session_revoked"
    PASSWORD_CHANGED = "password_changed"
    ACCOUNT_UPDATED = "account_updated"
    PLAN_CHANGED = "plan_changed"
    DATA_EXPORTED = "data_exported"
    DOCUMENT_ADDED = "document_added"
    DOCUMENT_COLLECTED = "document_collected"
    DOCUMENT_VIEWED = "document_viewed"
    DOCUMENT_DOWNLOADED = "document_downloaded"
    DOCUMENT_UPDATED = "document_updated"
    DOCUMENT_DELETED = "document_deleted"
    PROCEDURE_STARTED = "procedure_started"
    PROCEDURE_UPDATED = "procedure_updated"
    PROCEDURE_DELETED = "procedure_deleted"
    BUNDLE_BUILT = "bundle_built"
    TASK_CREATED = "task_created"
    TASK_UPDATED = "task_updated"
    TASK_DELETED = "task_deleted"
    SHARE_CREATED = "share_created"
    SHARE_VIEWED = "share_viewed"
    SHARE_DOWNLOADED = "share_downloaded"
    SHARE_CODE_REJECTED = "share_code_rejected"
    SHARE_REVOKED = "share_revoked"
    ORGANIZATION_CONNECTED = "organization_connected"
    ORGANIZATION_UPDATED = "organization_updated"
    ORGANIZATION_DISCONNECTED = "organization_disconnected"


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[OwnerId]
    action: Mapped[AuditAction]
    # No foreign key: an entry outlives its target.
    target_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    encrypted_target_name: Mapped[bytes | None]
    created_at: Mapped[datetime]
