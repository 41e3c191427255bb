"""Structured logs. They carry ids and code locations, never users' data."""

import logging
import sys
import threading
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

# At INFO these log URLs, which hold tokens and share ids, and every job message.
_VERBOSE_LOGGER_NAMES = ("alembic", "celery", "httpx", "kombu", "uvicorn")


def _summarize_exception(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and frames. Its message is dropped, as it may quote user input."""
    exception_info = event.pop("exc_info", None)
    error = exception_info if isinstance(exception_info, BaseException) else sys.exception()
    if exception_info and error:
        event["exception"] = f"{type(error).__module__}.{type(error).__qualname__}"
        event["frames"] = [
            f"{frame.filename}:{frame.lineno}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def _log_uncaught_exception(error: BaseException | None) -> None:
    structlog.get_logger().critical("uncaught_exception", exc_info=error)


def redirect_interpreter_output() -> None:
    """Log warnings and uncaught exceptions, which Python would print as text, with messages."""
    logging.captureWarnings(True)
    sys.excepthook = lambda _type, error, _traceback: _log_uncaught_exception(error)
    threading.excepthook = lambda arguments: _log_uncaught_exception(arguments.exc_value)


def configure_logging(*, is_development: bool = False) -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    renderers: list[structlog.typing.Processor] = (
        [structlog.dev.ConsoleRenderer(colors=False)]
        if is_development
        else [_summarize_exception, structlog.processors.JSONRenderer()]
    )
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors,
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *renderers],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    for name in _VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
    # Its warnings quote bytes of a malformed body.
    logging.getLogger("python_multipart").setLevel(logging.CRITICAL)
