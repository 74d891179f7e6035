import logging

from config.logs import RedactingFormatter

MARKER = "zebrafinch"


def raise_chained_error():
    try:
        raise KeyError(MARKER)
    except KeyError as error:
        raise ValueError(MARKER) from error


def format_failure(caplog):
    try:
        raise_chained_error()
    except ValueError:
        logging.getLogger(__name__).exception("Request for %s failed", MARKER)
    return RedactingFormatter().format(caplog.records[0])


def test_exception_is_logged_without_any_message(caplog):
    assert MARKER not in format_failure(caplog)


def test_exception_is_logged_with_its_types_and_stack(caplog):
    text = format_failure(caplog)

    assert text.startswith("builtins.ValueError\n")
    assert "Caused by builtins.KeyError" in text
    assert "in raise_chained_error" in text


def test_record_without_an_exception_is_unchanged():
    record = logging.makeLogRecord({"msg": "%d rechecks", "args": (3,)})

    assert RedactingFormatter().format(record) == "3 rechecks"
