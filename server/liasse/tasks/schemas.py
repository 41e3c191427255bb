from datetime import datetime

from pydantic import Field

from liasse.procedures.rules import TemplateCode
from liasse.schemas import ApiModel, Instant, Page, RecordId, RequiredLine
from liasse.tasks.models import TaskKind


class Task(ApiModel):
    id: str
    user_id: str
    connection_id: str | None
    procedure_id: str | None
    document_id: str | None = Field(description="The identity document whose expiry this is.")
    renewal_template_code: TemplateCode | None
    title: str
    kind: TaskKind
    due_at: datetime | None
    remind_at: datetime | None
    snoozed_until: datetime | None
    done: bool
    created_at: datetime


class TaskPage(Page[Task]):
    pass


class _TaskFields(ApiModel):
    connection_id: RecordId | None = None
    due_at: Instant | None = None
    remind_at: Instant | None = Field(
        None, description="Null for no reminder. If omitted with a new dueAt: 3 days before it."
    )


class TaskCreation(_TaskFields):
    id: RecordId | None = Field(None, description="Client-generated; makes a retry harmless.")
    title: RequiredLine
    kind: TaskKind = TaskKind.TASK
    procedure_id: RecordId | None = None


class TaskUpdate(_TaskFields):
    """An omitted field is unchanged. Null clears a date or the organization."""

    title: RequiredLine | None = None
    kind: TaskKind | None = None
    done: bool | None = None
    snoozed_until: Instant | None = Field(
        None, description="Postpones the reminder only. A new dueAt or remindAt clears it."
    )
