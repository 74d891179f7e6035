from typing import Any, cast
from uuid import UUID

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

INSTALL_ID_HEADER = "X-Install-Id"


class InstallIdAuthentication(BaseAuthentication):
    """Parse the install ID header into `request.auth`, without a database query."""

    def authenticate(self, request: Request) -> tuple[None, UUID]:
        header_value = request.headers.get(INSTALL_ID_HEADER)
        if not header_value:
            raise NotAuthenticated(f"The {INSTALL_ID_HEADER} header is required.")
        try:
            return None, UUID(header_value)
        except ValueError as error:
            raise AuthenticationFailed(f"The {INSTALL_ID_HEADER} header must be a UUID.") from error

    def authenticate_header(self, request: Request) -> str:
        return "InstallId"


class InstallIdScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = InstallIdAuthentication
    name = "installId"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "apiKey", "in": "header", "name": INSTALL_ID_HEADER}


def get_install_id(request: Request) -> UUID:
    return cast(UUID, request.auth)
