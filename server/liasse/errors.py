"""Error codes of the API. Clients branch on `code`; `message` is for developers."""

from enum import StrEnum
from typing import Any, Self


class ErrorCode(StrEnum):
    status_code: int

    def __new__(cls, value: str, status_code: int = 0) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    TOKEN_INVALID = "token_invalid", 400
    UNAUTHORIZED = "unauthorized", 401
    INVALID_CREDENTIALS = "invalid_credentials", 401
    QUOTA_CONNECTIONS = "quota_connections", 402
    QUOTA_BANKS = "quota_banks", 402
    EMAIL_NOT_VERIFIED = "email_not_verified", 403
    ACCOUNT_PASSWORD_INCORRECT = "account_password_incorrect", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    CONFLICT = "conflict", 409
    PROCEDURE_NOT_READY = "procedure_not_ready", 409
    RECEIPT_OTHER_ACCOUNT = "receipt_other_account", 409
    SUBSCRIPTION_INACTIVE = "subscription_inactive", 409
    TRIAL_ALREADY_USED = "trial_already_used", 409
    STORE_NOT_CONFIGURED = "store_not_configured", 409
    QUOTA_STORAGE = "quota_storage", 413
    FILE_TOO_LARGE = "file_too_large", 413
    REQUEST_TOO_LARGE = "request_too_large", 413
    FILE_TYPE_UNSUPPORTED = "file_type_unsupported", 415
    VALIDATION_FAILED = "validation_failed", 422
    RECEIPT_INVALID = "receipt_invalid", 422
    FILE_EMPTY = "file_empty", 422
    FILE_UNREADABLE = "file_unreadable", 422
    PAGE_LIMIT_EXCEEDED = "page_limit_exceeded", 422
    PIXEL_LIMIT_EXCEEDED = "pixel_limit_exceeded", 422
    CHECKSUM_MISMATCH = "checksum_mismatch", 422
    PASSWORD_REQUIRED = "password_required", 422
    PASSWORD_INCORRECT = "password_incorrect", 422
    DOCUMENT_FORBIDDEN = "document_forbidden", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ApiError(Exception):
    """A refusal. It rolls the transaction back, unless `commits_changes` is set."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        details: dict[str, Any] | None = None,
        *,
        commits_changes: bool = False,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
        self.commits_changes = commits_changes


class NotFoundError(ApiError):
    """Also raised for another user's record, so that its existence stays private."""

    def __init__(self, record_name: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"No {record_name} has this id.")


class InvalidFieldError(ApiError):
    def __init__(self, field_name: str, reason: str, message: str) -> None:
        details = {"fields": [{"name": field_name, "reason": reason}]}
        super().__init__(ErrorCode.VALIDATION_FAILED, message, details)
