from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from liasse.database.base import Base, OwnerId, PrimaryId
from liasse.procedures.rules import TemplateCode


class TaskKind(StrEnum):
    TASK = "task"
    DEADLINE = "deadline"
    APPOINTMENT = "appointment"


class Task(Base):
    __tablename__ = "tasks"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    connection_id: Mapped[str | None] = mapped_column(
        ForeignKey("connections.id", ondelete="SET NULL")
    )
    procedure_id: Mapped[str | None] = mapped_column(
        ForeignKey("procedures.id", ondelete="CASCADE")
    )
    # Set on the reminder of an identity document's expiry.
    document_id: Mapped[str | None] = mapped_column(ForeignKey("documents.id", ondelete="CASCADE"))
    renewal_template_code: Mapped[TemplateCode | None]
    encrypted_title: Mapped[bytes]
    kind: Mapped[TaskKind]
    due_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    snoozed_until: Mapped[datetime | None]
    done: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
