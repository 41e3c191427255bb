from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import ID_LENGTH, Base, OwnerId, PrimaryId


class ShareMode(StrEnum):
    LINK = "link"
    CONTACT = "contact"


class ShareChannel(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    LINK_ONLY = "link_only"


class ShareState(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class RevocationReason(StrEnum):
    OWNER = "owner"
    WRONG_CODES = "wrong_codes"
    DOCUMENTS_DELETED = "documents_deleted"
    ACCOUNT_DELETED = "account_deleted"


class Share(Base):
    """The API's `id` is the secret link id. The primary key is internal, and safe to log."""

    __tablename__ = "shares"
    __table_args__ = (UniqueConstraint("user_id", "request_id"), Index(None, "state", "expires_at"))

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    request_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    link_id_hash: Mapped[str] = mapped_column(String(64), unique=True)
    encrypted_link_id: Mapped[bytes]
    mode: Mapped[ShareMode]
    channel: Mapped[ShareChannel]
    encrypted_recipient: Mapped[bytes | None]
    message_id: Mapped[str | None] = mapped_column(
        ForeignKey("outgoing_messages.id", ondelete="SET NULL")
    )
    code_hash: Mapped[str | None] = mapped_column(String(255))
    failed_code_count: Mapped[int] = mapped_column(default=0)
    view_count: Mapped[int] = mapped_column(default=0)
    last_viewed_at: Mapped[datetime | None]
    state: Mapped[ShareState] = mapped_column(default=ShareState.ACTIVE)
    revocation_reason: Mapped[RevocationReason | None]
    revoked_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime]

    def get_state(self, now: datetime) -> ShareState:
        """The `state` column lags behind `expires_at` until the expiry job runs."""
        is_overdue = self.state is ShareState.ACTIVE and self.expires_at <= now
        return ShareState.EXPIRED if is_overdue else self.state


class SharedDocument(Base):
    __tablename__ = "shared_documents"

    share_id: Mapped[str] = mapped_column(
        ForeignKey("shares.id", ondelete="CASCADE"), primary_key=True
    )
    document_id: Mapped[str] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    sort_index: Mapped[int]
