"""App Store client: signed transactions, status lookups and notifications."""

import time
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

import jwt
from django.conf import settings
from django.utils import timezone

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import State, Store
from subscriptions.products import PLANS_BY_PRODUCT_ID
from subscriptions.snapshots import Snapshot
from subscriptions.stores.apple_jws import verify_jws
from subscriptions.stores.apple_payloads import (
    AppleStatus,
    ErrorResponse,
    LastTransaction,
    Notification,
    RenewalInfo,
    StatusResponse,
    Transaction,
)
from subscriptions.stores.transport import load_private_key, parse_response, send_request

API_TOKEN_LIFETIME_SECONDS = 300
TRANSACTION_NOT_FOUND_ERROR_CODE = 4040010
STATES = {
    AppleStatus.ACTIVE: State.ACTIVE,
    AppleStatus.EXPIRED: State.ENDED,
    AppleStatus.BILLING_RETRY: State.SUSPENDED,
    AppleStatus.GRACE_PERIOD: State.ACTIVE,
    AppleStatus.REVOKED: State.ENDED,
}


@dataclass(frozen=True)
class StatusReport:
    """A subscription's status at `observed_at`, with the verified objects that came with it."""

    status: AppleStatus
    transaction: Transaction
    renewal_info: RenewalInfo | None
    observed_at: datetime

    def describes_current_period(self) -> bool:
        """False if, for example, an active subscription had an earlier period refunded."""
        is_active = self.status == AppleStatus.ACTIVE
        return not is_active or self.transaction.grants_access_at(self.observed_at)

    def build_snapshot(self) -> Snapshot:
        transaction, renewal_info = self.transaction, self.renewal_info
        expires_at = transaction.expires_date
        if self.status == AppleStatus.REVOKED:
            expires_at = transaction.revocation_date or self.observed_at
        elif self.status == AppleStatus.GRACE_PERIOD and renewal_info:
            expires_at = renewal_info.grace_period_expires_date or expires_at
        return Snapshot(
            store=Store.APPLE,
            store_id=transaction.original_transaction_id,
            is_sandbox=transaction.is_sandbox,
            plan=PLANS_BY_PRODUCT_ID[transaction.product_id],
            state=STATES[self.status],
            expires_at=expires_at,
            will_renew=renewal_info is None or renewal_info.auto_renew_status,
            observed_at=self.observed_at,
            is_provisional=renewal_info is None,
        )


def verify_receipt(receipt: str) -> Snapshot | None:
    """Prefer Apple's current status, because a receipt still verifies after a refund.

    If that status is unavailable or predates the purchase, an unexpired receipt is sufficient.
    Return None for an ended transaction of a subscription that Apple does not have.
    """
    transaction = verify_transaction(receipt)
    has_ended = not transaction.grants_access_at(timezone.now())
    try:
        report = fetch_status(
            transaction.original_transaction_id, is_sandbox=transaction.is_sandbox
        )
    except StoreUnavailableError:
        if has_ended:
            raise
        report = None
    if report is None and has_ended:
        return None
    if report and report.transaction.purchase_date >= transaction.purchase_date:
        return report.build_snapshot()
    if has_ended:
        raise StoreUnavailableError("The transaction has ended and Apple's status predates it.")
    return StatusReport(
        AppleStatus.ACTIVE, transaction, None, transaction.signed_date
    ).build_snapshot()


def verify_transaction(jws: str) -> Transaction:
    transaction = verify_jws(jws, Transaction)
    validate_bundle_id(transaction.bundle_id)
    if transaction.product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidReceiptError("productId is not a subscription of this app.")
    return transaction


def validate_bundle_id(bundle_id: str) -> None:
    if bundle_id != settings.APP_BUNDLE_ID:
        raise InvalidReceiptError(f"bundleId must be {settings.APP_BUNDLE_ID}.")


def verify_notification(signed_payload: str) -> StatusReport | None:
    """Return None for a valid notification that carries no subscription status, such as TEST."""
    notification = verify_jws(signed_payload, Notification)
    data = notification.data
    if data is None:
        return None
    validate_bundle_id(data.bundle_id)
    if data.environment == "Production" and settings.APPLE_APP_ID not in (None, data.app_apple_id):
        raise InvalidReceiptError(f"appAppleId must be {settings.APPLE_APP_ID}.")
    if data.status is None or data.signed_transaction_info is None:
        return None
    return StatusReport(
        data.status,
        verify_transaction(data.signed_transaction_info),
        verify_jws(data.signed_renewal_info, RenewalInfo) if data.signed_renewal_info else None,
        notification.signed_date,
    )


def fetch_status(original_transaction_id: str, *, is_sandbox: bool) -> StatusReport | None:
    """Call Get All Subscription Statuses. Return None if Apple has no such subscription."""
    api_url = settings.APPLE_SANDBOX_API_URL if is_sandbox else settings.APPLE_API_URL
    observed_at = timezone.now()
    response = send_request(
        "GET",
        f"{api_url}/inApps/v1/subscriptions/{original_transaction_id}",
        headers={"Authorization": f"Bearer {create_api_token()}"},
        expected_errors={HTTPStatus.NOT_FOUND},
    )
    if response.status_code == HTTPStatus.NOT_FOUND:
        error_code = parse_response(response, ErrorResponse).error_code
        if error_code != TRANSACTION_NOT_FOUND_ERROR_CODE:
            raise StoreUnavailableError(f"The App Store answered with errorCode {error_code}.")
        return None
    for group in parse_response(response, StatusResponse).data:
        for item in group.last_transactions:
            if item.original_transaction_id == original_transaction_id:
                return verify_last_transaction(item, observed_at)
    return None


def verify_last_transaction(item: LastTransaction, observed_at: datetime) -> StatusReport:
    try:
        transaction = verify_transaction(item.signed_transaction_info)
        renewal_info = verify_jws(item.signed_renewal_info, RenewalInfo)
    except InvalidReceiptError as error:
        raise StoreUnavailableError(f"The App Store's status is unverifiable: {error}") from None
    return StatusReport(item.status, transaction, renewal_info, observed_at)


def create_api_token() -> str:
    key = load_private_key("APPLE_PRIVATE_KEY", "ES256")
    issued_at = int(time.time())
    claims = {
        "iss": settings.APPLE_ISSUER_ID,
        "iat": issued_at,
        "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
        "aud": "appstoreconnect-v1",
        "bid": settings.APP_BUNDLE_ID,
    }
    return jwt.encode(claims, key, headers={"kid": settings.APPLE_KEY_ID})
