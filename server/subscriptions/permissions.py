from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from installs.authentication import get_install_id
from subscriptions.entitlements import Status, resolve_entitlement


class HasEntitlement(BasePermission):
    """Refuse an expired install with 403 `entitlement_expired`."""

    message = "The trial or subscription of this install has expired."
    code = "entitlement_expired"

    def has_permission(self, request: Request, view: APIView) -> bool:
        return resolve_entitlement(install_id=get_install_id(request)).status != Status.EXPIRED
