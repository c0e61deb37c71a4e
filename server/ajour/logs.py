"""Writes the log as JSON lines to standard output.

Texts that can quote user input are never written: exception messages, the arguments of a library's message, and URLs.
"""

import logging.config
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict, ExcInfo

# These identify a failure of PostgreSQL or the operating system and hold no row values.
EXCEPTION_ATTRIBUTES = ("sqlstate", "constraint_name", "errno")
MAX_CAUSE_COUNT = 10


def configure_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    logging.captureWarnings(True)
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": build_formatter}},
            "handlers": {
                "stdout": {"class": "logging.StreamHandler", "formatter": "json", "stream": "ext://sys.stdout"}
            },
            # At INFO, httpx and uvicorn log URLs with their query strings.
            "root": {"handlers": ["stdout"], "level": "WARNING"},
            "loggers": {
                "ajour": {"level": "INFO"},
                "uvicorn": {"level": "WARNING", "propagate": True},
                "uvicorn.error": {"level": "WARNING"},
                "uvicorn.access": {"level": "WARNING", "propagate": False},
                # It warns whenever a job runs for longer than its interval.
                "apscheduler": {"level": "ERROR"},
                # Each adds a plain-text handler unless its level is set.
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
            },
        }
    )


def build_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        # A library's message stays a template, without its arguments.
        use_get_message=False,
        foreign_pre_chain=[keep_first_line],
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(describe_exceptions),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def keep_first_line(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    """asyncio and pydantic put the repr of the objects involved on the following lines."""
    entry["event"] = entry["event"].partition("\n")[0]
    return entry


def describe_exceptions(exc_info: ExcInfo) -> list[dict[str, object]]:
    return [
        {
            "type": type(error).__name__,
            **{name: value for name in EXCEPTION_ATTRIBUTES if (value := getattr(error, name, None))},
            "frames": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        for error in iterate_causes(exc_info[1])
    ]


def iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    """Yield `error` and the chain of its causes. The cause of a group is its first member."""
    for _ in range(MAX_CAUSE_COUNT):
        if error is None:
            return
        yield error
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else error.__cause__ or error.__context__
