import os
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from django.core.wsgi import get_wsgi_application
from django.urls import get_resolver

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_wsgi_application()

# The tutor imports models, which need the app registry that the call above populates.
from tutor.answering import load_tutor  # noqa: E402

# Import the views and load the tutor once, before gunicorn forks its workers.
get_resolver().check()
load_tutor()


def application(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    """Drop the Content-Type's parameters, since JSON is always UTF-8.

    Django decodes the request with any codec that `charset` names, and raises on several before
    any middleware runs.
    """
    environ["CONTENT_TYPE"] = environ.get("CONTENT_TYPE", "").partition(";")[0]
    return django_application(environ, start_response)
