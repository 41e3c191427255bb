from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import Base, PrimaryId
from liasse.languages import Language


class Plan(StrEnum):
    FREE = "free"
    TRIAL = "trial"
    PREMIUM = "premium"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    # The default collation ignores accents: "zoé@" and "zoe@" would be one account.
    email: Mapped[str] = mapped_column(String(254, collation="utf8mb4_bin"), unique=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    encrypted_full_name: Mapped[bytes | None]
    language: Mapped[Language]
    master_key_id: Mapped[str] = mapped_column(String(40))
    wrapped_key: Mapped[bytes]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    trial_ends_at: Mapped[datetime | None]
    is_reminder_notification_enabled: Mapped[bool] = mapped_column(default=True)
    is_document_notification_enabled: Mapped[bool] = mapped_column(default=True)
    storage_used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    document_count: Mapped[int] = mapped_column(default=0)
    # Incremented by each change to a document, so that a client can ask for what it lacks.
    document_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    verified_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
