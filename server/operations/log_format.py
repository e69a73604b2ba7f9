"""Log formatting that omits personal data. Loaded with the settings, so it imports no model."""

import copy
import logging
import re
import traceback
from collections.abc import Mapping
from typing import Any

REDACTED = "[redacted]"
LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

# uvicorn's HTTP and WebSocket lines start with this, and their first argument is the client's address.
CLIENT_ADDRESS_PREFIX = '%s - "'
# Celery logs the repr of a task's exception and result under these keys.
CELERY_VALUE_KEYS = ("exc", "return_value")
# Repetitions are bounded, so that matching is linear in the length of a client-supplied path.
SENSITIVE_PATTERN = re.compile(
    r"(?<=\?)[^\s\"]+"  # query string
    r"|[\w.+%-]{1,64}(?:@|%40)[\w-]{1,63}\.[\w.-]+"  # e-mail address
    r"|(?<=Bearer )\S+|eyJ[\w.-]{20,}"  # token
)


class RedactingFormatter(logging.Formatter):
    """Keeps exception types and frames but no exception messages, in which database drivers quote row values."""

    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.args = redact_arguments(record)
        record.msg = redact_value(record.msg)
        record.msg = SENSITIVE_PATTERN.sub(REDACTED, record.getMessage())
        record.args = None
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        lines: list[str] = []
        visited_ids = set()
        error, frames = exc_info[1], exc_info[2]
        while error is not None and id(error) not in visited_ids:
            visited_ids.add(id(error))
            lines = ["Traceback:\n", *traceback.format_tb(frames), f"{redact_value(error)}\n", *lines]
            error = error.__cause__ or error.__context__
            frames = error.__traceback__ if error else None
        return "".join(lines).rstrip()


def redact_value(value: Any) -> Any:
    return f"{type(value).__module__}.{type(value).__qualname__}" if isinstance(value, BaseException) else value


def redact_arguments(record: logging.LogRecord) -> Any:
    if isinstance(record.args, Mapping):
        return {key: REDACTED if key in CELERY_VALUE_KEYS else value for key, value in record.args.items()}
    arguments = tuple(redact_value(value) for value in record.args or ())
    return ("client", *arguments[1:]) if str(record.msg).startswith(CLIENT_ADDRESS_PREFIX) else arguments


def install_formatter(logger: logging.Logger, **kwargs: Any) -> None:
    """Apply the formatter to handlers that uvicorn or Celery created, which keeps their command-line options."""
    for handler in logger.handlers:
        handler.setFormatter(RedactingFormatter())
