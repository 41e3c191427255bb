"""Failures of the PDF engine. They cross process boundaries, so each one is picklable."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum


class RejectionReason(StrEnum):
    FILE_EMPTY = "file_empty"
    FILE_TYPE_UNSUPPORTED = "file_type_unsupported"
    FILE_UNREADABLE = "file_unreadable"
    PASSWORD_REQUIRED = "password_required"
    PASSWORD_INCORRECT = "password_incorrect"
    PAGE_LIMIT_EXCEEDED = "page_limit_exceeded"
    PIXEL_LIMIT_EXCEEDED = "pixel_limit_exceeded"


class FileRejectedError(Exception):
    def __init__(self, reason: RejectionReason, message: str) -> None:
        super().__init__(reason, message)
        self.reason = reason
        self.message = message

    def __str__(self) -> str:
        return f"{self.reason}: {self.message}"


class ParserFailedError(Exception):
    """The parser process timed out, crashed or exceeded its memory limit."""


def build_unreadable_error(message: str) -> FileRejectedError:
    return FileRejectedError(RejectionReason.FILE_UNREADABLE, message)


@contextmanager
def reject_parser_errors(format_name: str) -> Iterator[None]:
    """Convert what a parsing library raises on malformed input into `file_unreadable`."""
    try:
        yield
    except (FileRejectedError, MemoryError):
        raise
    except Exception as error:
        # The library's message can quote the document, so only the type is reported.
        message = f"{format_name} parser raised {type(error).__name__}"
        raise build_unreadable_error(message) from error
