from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import Base, OwnerId, PrimaryId


class MessageChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class DeliveryState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class OutgoingMessage(Base):
    __tablename__ = "outgoing_messages"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    channel: Mapped[MessageChannel]
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.QUEUED)
    # Erased once the message is sent or has failed, as it may hold a link token.
    encrypted_content: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
