"""JSON log lines. Messages name rows by id, and never hold a phone number, name, address, token or URL."""

import logging
import sys
import traceback
from collections.abc import Iterator

import psycopg
import structlog
from structlog.typing import EventDict, WrappedLogger

# At INFO these log client addresses and URLs, or a line per periodic task.
QUIET_LOGGER_NAMES = ("uvicorn", "uvicorn.error", "uvicorn.access", "httpx", "celery")


def describe_exceptions(error: BaseException | None) -> Iterator[dict[str, object]]:
    """Yield the type and stack of `error` and of its causes. A message is omitted because it can quote user input."""
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        description: dict[str, object] = {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        }
        if isinstance(error, psycopg.Error):
            description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
        yield description
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else error.__cause__


def add_exceptions(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    if exception_info := event.pop("exc_info", None):
        event["exceptions"] = list(describe_exceptions(exception_info[1]))
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(allow=("method", "route", "status", "duration_ms")),
            add_exceptions,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in QUIET_LOGGER_NAMES:
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(logging.WARNING)
