"""The API's one error shape: {code, detail}."""

import logging
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, serializers, status
from rest_framework.response import Response
from rest_framework.views import exception_handler

from config.error_bodies import BAD_REQUEST_BODY, SERVER_ERROR_BODY

logger = logging.getLogger(__name__)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()


class DatabaseUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable. Retry later."


class RequestTooLargeError(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"
    default_detail = f"Request body must be at most {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."


def format_error_detail(detail: Any) -> str:
    if isinstance(detail, dict):
        return " ".join(f"{field}: {format_error_detail(item)}" for field, item in detail.items())
    if isinstance(detail, list):
        return " ".join(format_error_detail(item) for item in detail)
    # A message can quote input with a lone surrogate, which UTF-8 cannot encode.
    return str(detail).encode(errors="backslashreplace").decode()


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Render `error` as {code, detail}, plus the error's `extra_fields` mapping if it has one."""
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    if isinstance(error, RequestDataTooBig):
        error = RequestTooLargeError()
    if isinstance(error, OperationalError | InterfaceError):
        error = DatabaseUnavailableError()
    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return response
    response.data = {
        "code": getattr(error.detail, "code", error.default_code),
        "detail": format_error_detail(error.detail),
        **getattr(error, "extra_fields", {}),
    }
    if response.status_code == status.HTTP_503_SERVICE_UNAVAILABLE:
        logger.warning("1 request got 503 %(code)s: %(detail)s", response.data)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(BAD_REQUEST_BODY, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "No endpoint has this path."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(SERVER_ERROR_BODY, status=500)
