import logging

import pytest
from django.core.cache import cache
from django.core.signals import got_request_exception
from django.db import connection

pytestmark = pytest.mark.django_db

MARKER = "zebrafinch"
QUESTION = f"Is this right? The {MARKER} go to school."


@pytest.fixture
def collect_outputs(caplog, capsys, mailoutbox, monkeypatch, settings):
    """Return a function that joins all SQL, cache writes, logs, mail and error reports so far."""
    settings.ADMINS = [("Operator", "operator@example.com")]
    settings.ADDRESS_REQUESTS_PER_MINUTE = 1000
    caplog.set_level(logging.DEBUG)
    outputs = []

    def record_cache_writes(method_name):
        method = getattr(cache, method_name)

        def write(*args, **kwargs):
            outputs.append(repr((args, kwargs)))
            return method(*args, **kwargs)

        monkeypatch.setattr(cache, method_name, write)

    def record_query(execute, sql, params, many, context):
        outputs.append(repr((sql, params)))
        return execute(sql, params, many, context)

    def record_error_report(request, **kwargs):
        outputs.append(f"unhandled exception, reported with local variables: {QUESTION}")

    def join_outputs():
        mail_bodies = [str(message.message()) for message in mailoutbox]
        return "\n".join([*outputs, caplog.text, *capsys.readouterr(), *mail_bodies])

    record_cache_writes("add")
    record_cache_writes("set")
    got_request_exception.connect(record_error_report)
    with connection.execute_wrapper(record_query):
        yield join_outputs
    got_request_exception.disconnect(record_error_report)


def test_answered_question_is_not_retained(post_question, collect_outputs):
    assert post_question(QUESTION).status_code == 200

    outputs = collect_outputs()
    assert "tutor_dailycounter" in outputs
    assert MARKER not in outputs


def test_invalid_question_is_not_retained(post_question, collect_outputs):
    response = post_question(QUESTION * 10)

    assert response.status_code == 400
    assert MARKER not in collect_outputs() + response.text


@pytest.mark.usefixtures("failing_tutor")
def test_failure_is_logged_without_the_question(post_question, collect_outputs):
    response = post_question(QUESTION)

    outputs = collect_outputs()
    assert "The tutor failed with builtins.ValueError" in outputs
    assert "raise_error" in outputs
    assert MARKER not in outputs + response.text
