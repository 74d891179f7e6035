# ruff: noqa: N815
from typing import Any

from rest_framework import serializers

from subscriptions.entitlements import Entitlement, Status
from subscriptions.models import Plan, Store
from subscriptions.purchases import PurchaseStatus


class EntitlementSerializer(serializers.Serializer[Entitlement]):
    status = serializers.ChoiceField(Status.values)
    plan = serializers.ChoiceField(Plan.values, allow_null=True)
    expiresAt = serializers.DateTimeField(
        source="expires_at",
        allow_null=True,
        help_text="When the subscription's access ends or ended. Null without a subscription.",
    )
    willRenew = serializers.BooleanField(source="will_renew")
    trialEndsAt = serializers.DateTimeField(source="trial_ends_at")
    serverTime = serializers.DateTimeField(source="server_time")


class PurchaseSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(Store.values)
    receipt = serializers.CharField(help_text="Apple's signed transaction or Google's token.")


class PurchaseResultSerializer(EntitlementSerializer):
    purchaseStatus = serializers.ChoiceField(
        PurchaseStatus.values,
        help_text="The state of the submitted receipt's subscription.",
    )


class AppleNotificationSerializer(serializers.Serializer[Any]):
    signedPayload = serializers.CharField()
