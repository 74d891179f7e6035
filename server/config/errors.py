"""The API's one error shape: {code, detail}."""

from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, serializers, status
from rest_framework.response import Response
from rest_framework.views import exception_handler


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()


class DatabaseUnavailableError(exceptions.APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable. Retry later."


def format_error_detail(detail: Any) -> str:
    if isinstance(detail, dict):
        return " ".join(f"{field}: {format_error_detail(item)}" for field, item in detail.items())
    if isinstance(detail, list):
        return " ".join(format_error_detail(item) for item in detail)
    return str(detail)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Render `error` as {code, detail}, plus the error's `extra_fields` mapping if it has one."""
    if isinstance(error, Http404):
        error = exceptions.NotFound()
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
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "detail": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "No endpoint has this path."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "The request failed."}, status=500)
