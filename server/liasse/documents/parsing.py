from collections.abc import Iterator
from contextlib import contextmanager

from liasse.errors import ApiError, ErrorCode
from liasse.pdf.errors import FileRejectedError, ParserFailedError

# The app gives up on a transfer after 15 s without activity.
REQUEST_PARSER_TIMEOUT_SECONDS = 12


@contextmanager
def convert_parser_errors() -> Iterator[None]:
    """Give a refused file, or one that hangs or crashes its parser, its API error."""
    try:
        yield
    except FileRejectedError as error:
        raise ApiError(ErrorCode(error.reason.value), error.message) from error
    except ParserFailedError as error:
        raise ApiError(ErrorCode.FILE_UNREADABLE, str(error)) from error
