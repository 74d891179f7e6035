"""OAuth 2.0 access tokens for the Google service account (RFC 7523)."""

import time

import jwt
from django.conf import settings
from django.core.cache import cache

from subscriptions.stores.transport import (
    StoreModel,
    load_private_key,
    parse_response,
    send_request,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 300
CACHE_KEY = "google-access-token"


class TokenResponse(StoreModel):
    access_token: str
    expires_in: int


def get_access_token() -> str:
    cached_token: str | None = cache.get(CACHE_KEY)
    if cached_token:
        return cached_token
    form = {
        "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "assertion": create_assertion(),
    }
    response = send_request("POST", settings.GOOGLE_TOKEN_URL, data=form)
    token = parse_response(response, TokenResponse)
    cache.set(CACHE_KEY, token.access_token, timeout=token.expires_in - EXPIRY_MARGIN_SECONDS)
    return token.access_token


def create_assertion() -> str:
    key = load_private_key("GOOGLE_PRIVATE_KEY", "RS256")
    issued_at = int(time.time())
    claims = {
        "iss": settings.GOOGLE_CLIENT_EMAIL,
        "scope": SCOPE,
        "aud": settings.GOOGLE_TOKEN_URL,
        "iat": issued_at,
        "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
    }
    return jwt.encode(claims, key)
