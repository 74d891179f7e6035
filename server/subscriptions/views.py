from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ErrorSerializer
from installs.authentication import get_install_id
from installs.throttling import AddressThrottle
from subscriptions.entitlements import resolve_entitlement
from subscriptions.purchases import confirm_purchase, process_apple_notification
from subscriptions.serializers import (
    AppleNotificationSerializer,
    EntitlementSerializer,
    PurchaseResultSerializer,
    PurchaseSerializer,
)

# Shared, because building a serializer's fields costs more than the entitlement query.
entitlement_serializer = EntitlementSerializer()


class EntitlementView(APIView):
    """The install's trial or subscription status. The first request starts the trial."""

    throttle_classes = (AddressThrottle,)

    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **dict.fromkeys((401, 429, 503), ErrorSerializer)},
    )
    def get(self, request: Request) -> Response:
        entitlement = resolve_entitlement(install_id=get_install_id(request))
        return Response(
            entitlement_serializer.to_representation(entitlement),
            headers={"Cache-Control": "no-store"},
        )


class PurchaseView(APIView):
    """Verify a purchased or restored receipt and link its subscription to the install."""

    throttle_classes = (AddressThrottle,)

    @extend_schema(
        operation_id="confirmPurchase",
        request=PurchaseSerializer,
        responses={
            200: PurchaseResultSerializer,
            **dict.fromkeys((400, 401, 413, 415, 429, 503), ErrorSerializer),
        },
    )
    def post(self, request: Request) -> Response:
        serializer = PurchaseSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        install_id = get_install_id(request)
        purchase_status = confirm_purchase(install_id=install_id, **serializer.validated_data)
        entitlement = resolve_entitlement(install_id=install_id)
        return Response(
            {
                **entitlement_serializer.to_representation(entitlement),
                "purchaseStatus": purchase_status,
            }
        )


class AppleNotificationView(APIView):
    """App Store Server Notifications V2. The payload's signature authenticates the request."""

    authentication_classes = ()

    @extend_schema(
        operation_id="receiveAppleNotification",
        request=AppleNotificationSerializer,
        responses={200: None, **dict.fromkeys((400, 413, 415, 503), ErrorSerializer)},
    )
    def post(self, request: Request) -> Response:
        serializer = AppleNotificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        process_apple_notification(serializer.validated_data["signedPayload"])
        return Response(status=status.HTTP_200_OK)
