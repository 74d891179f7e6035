"""Logging for gunicorn, Django and Celery that writes nothing from a request."""

import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Reduce a record that has an exception to the exception's types and stack traces.

    An exception's message can quote a question or a receipt, and libraries repeat that message
    or the request's URL in the record's own message.
    """

    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and (error := record.exc_info[1]):
            redacted_fields = {"msg": format_stack_traces(error), "args": None}
            record = logging.makeLogRecord(
                vars(record) | redacted_fields | {"exc_info": None, "exc_text": None}
            )
        return super().format(record)


def list_exception_chain(error: BaseException) -> list[BaseException]:
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return chain


def format_stack_traces(error: BaseException) -> str:
    return "Caused by ".join(
        f"{type(item).__module__}.{type(item).__qualname__}\n"
        + "".join(traceback.format_tb(item.__traceback__))
        for item in list_exception_chain(error)
    ).rstrip()


LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "()": RedactingFormatter,
            "format": "%(asctime)s %(process)d %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "formatter": "default"},
        "null": {"class": "logging.NullHandler"},
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "celery": {"level": "INFO"},
        # No handlers, which removes Django's default one that mails request data.
        "django": {"handlers": [], "level": "ERROR"},
        # These quote the request's headers.
        "django.security": {"handlers": ["null"], "propagate": False},
        "gunicorn.access": {"handlers": ["null"], "level": "ERROR", "propagate": False},
        "gunicorn.error": {"handlers": ["stderr"], "level": "INFO", "propagate": False},
    },
}
