"""Base classes and field types of the API's request and response bodies."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from liasse.errors import ErrorCode
from liasse.text import normalize_line, remove_invisible_characters

ItemT = TypeVar("ItemT")

MAX_LINE_LENGTH = 200

_MIN_YEAR = 1900
_MAX_YEAR = 2200


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: dict[str, Any]


def _normalize_raw_line(value: object) -> object:
    return normalize_line(value) if isinstance(value, str) else value


def _normalize_email(value: str) -> str:
    text = remove_invisible_characters(value).strip()
    address = validate_email(text, check_deliverability=False).normalized.lower()
    # Mail software decodes an RFC 2047 word, which would then name other recipients.
    if "=?" in address:
        raise ValueError('address must not contain "=?"')
    return address


def _check_date_format(value: object) -> object:
    """Pydantic would read a number, such as 20260104, as a Unix time."""
    if not re.match(r"\d{4}-\d\d-\d\d", str(value)):
        raise ValueError("date must have the format YYYY-MM-DD")
    return value


def _check_year(value: date) -> date:
    if not _MIN_YEAR <= value.year <= _MAX_YEAR:
        raise ValueError(f"year must be between {_MIN_YEAR} and {_MAX_YEAR}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


RecordId = Annotated[
    str, StringConstraints(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")
]
Line = Annotated[str, Field(max_length=MAX_LINE_LENGTH), BeforeValidator(_normalize_raw_line)]
RequiredLine = Annotated[
    str, Field(min_length=1, max_length=MAX_LINE_LENGTH), BeforeValidator(_normalize_raw_line)
]
EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(_normalize_email)]
CalendarDate = Annotated[date, BeforeValidator(_check_date_format), AfterValidator(_check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]
