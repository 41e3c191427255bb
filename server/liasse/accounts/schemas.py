from datetime import datetime

from liasse.accounts.models import Plan
from liasse.auth.schemas import NewPassword, Password
from liasse.billing.schemas import ActiveSubscription
from liasse.languages import Language
from liasse.schemas import ApiModel, Line


class Account(ApiModel):
    id: str
    email: str
    full_name: str | None
    language: Language
    plan: Plan
    trial_ends_at: datetime | None
    subscription: ActiveSubscription | None
    storage_used_bytes: int
    storage_limit_bytes: int | None
    connection_limit: int | None
    bank_limit: int | None
    document_count: int
    is_reminder_notification_enabled: bool
    is_document_notification_enabled: bool
    created_at: datetime


class AccountUpdate(ApiModel):
    """An omitted or null field is unchanged. An empty `fullName` removes the name."""

    full_name: Line | None = None
    language: Language | None = None
    is_reminder_notification_enabled: bool | None = None
    is_document_notification_enabled: bool | None = None


class PasswordConfirmation(ApiModel):
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword
