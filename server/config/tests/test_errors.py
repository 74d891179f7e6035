from django.db import OperationalError
from rest_framework.exceptions import ValidationError

from config.errors import handle_api_exception


def test_unknown_path_returns_error_shape(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_returns_error_shape(client):
    response = client.post("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_validation_error_names_the_field():
    response = handle_api_exception(ValidationError({"lang": ["Invalid choice."]}), {})

    assert response.data == {"code": "invalid", "detail": "lang: Invalid choice."}


def test_database_connection_error_returns_503():
    response = handle_api_exception(OperationalError("connection refused"), {})

    assert (response.status_code, response.data["code"]) == (503, "database_unavailable")
