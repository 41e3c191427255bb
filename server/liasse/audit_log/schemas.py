from datetime import datetime

from pydantic import Field

from liasse.audit_log.models import AuditAction
from liasse.schemas import ApiModel, Page


class ActivityEntry(ApiModel):
    id: str
    action: AuditAction
    target_id: str | None = Field(description="A record's id; the new plan for `plan_changed`.")
    target_name: str | None
    created_at: datetime


class ActivityPage(Page[ActivityEntry]):
    pass
