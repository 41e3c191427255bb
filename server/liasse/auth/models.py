from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import ID_LENGTH, Base, OwnerId, PrimaryId


class UserSession(Base):
    """One sign-in on one device. Deleting the row ends its access and refresh tokens at once."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    current_token_id: Mapped[str] = mapped_column(String(ID_LENGTH))
    previous_token_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    rotated_at: Mapped[datetime] = mapped_column(index=True)


class TokenPurpose(StrEnum):
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"
    EVENT_TICKET = "event_ticket"


class LinkToken(Base):
    """A random secret that travels in a URL. Only its hash is stored."""

    __tablename__ = "link_tokens"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    user_id: Mapped[OwnerId]
    # Set for an event ticket, which ends with its session.
    session_id: Mapped[str | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE")
    )
    purpose: Mapped[TokenPurpose]
    expires_at: Mapped[datetime] = mapped_column(index=True)
