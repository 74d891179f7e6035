"""The keys, HTTP requests and JSON parsing of both store clients."""

import logging
from collections.abc import Collection
from functools import cache
from ssl import SSLContext
from typing import Any, TypeVar

import httpx
import jwt
from django.conf import settings
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from subscriptions.errors import StoreUnavailableError

# httpx logs every URL at INFO, and store URLs contain purchase tokens and transaction IDs.
logging.getLogger("httpx").setLevel(logging.WARNING)


class StoreModel(BaseModel):
    """A store's camelCase JSON object. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)


ModelT = TypeVar("ModelT", bound=StoreModel)


def load_private_key(setting_name: str, algorithm: str) -> jwt.Key:
    try:
        return jwt.Key.load(getattr(settings, setting_name), algorithm)
    except jwt.InvalidKeyError:
        raise StoreUnavailableError(f"{setting_name} is not a PEM key for {algorithm}.") from None


@cache
def get_ssl_context() -> SSLContext:
    """Shared, because loading the certificate authorities costs more than a store request."""
    return httpx.create_ssl_context()


def send_request(
    method: str, url: str, *, expected_errors: Collection[int] = (), **options: Any
) -> httpx.Response:
    """Raise StoreUnavailableError unless the status is 2xx or one of `expected_errors`."""
    try:
        response = httpx.request(
            method, url, timeout=settings.STORE_TIMEOUT_SECONDS, verify=get_ssl_context(), **options
        )
    except httpx.HTTPError as error:
        raise StoreUnavailableError(f"The store request failed: {type(error).__name__}.") from None
    if not response.is_success and response.status_code not in expected_errors:
        raise StoreUnavailableError(f"The store answered with status {response.status_code}.")
    return response


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError(
            f"The store's response (status {response.status_code}) is not a {model.__name__}."
        ) from None
