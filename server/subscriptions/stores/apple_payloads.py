"""The fields of Apple's JSON objects that the server reads.

Apple's times are Unix milliseconds, which pydantic parses into UTC datetimes.
"""

from enum import IntEnum
from typing import Literal

from pydantic import AwareDatetime

from subscriptions.stores.transport import StoreModel

# App Review buys in Sandbox against the production server. Apple signs no other environment.
Environment = Literal["Production", "Sandbox"]


class AppleStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class SignedPayload(StoreModel):
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: Environment
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    is_upgraded: bool = False

    @property
    def is_sandbox(self) -> bool:
        return self.environment == "Sandbox"

    def grants_access_at(self, time: AwareDatetime) -> bool:
        return self.revocation_date is None and not self.is_upgraded and self.expires_date > time


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StoreModel):
    bundle_id: str
    environment: Environment
    app_apple_id: int | None = None
    status: AppleStatus | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData | None = None


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: AppleStatus
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class ErrorResponse(StoreModel):
    error_code: int
