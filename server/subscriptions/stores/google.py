"""Google Play client: token lookups, acknowledgements and voided purchases."""

import re
from datetime import datetime
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import httpx
from django.conf import settings
from django.utils import timezone

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import Plan, State, Store, Subscription
from subscriptions.products import PLANS_BY_PRODUCT_ID, PRODUCT_IDS_BY_PLAN
from subscriptions.snapshots import Snapshot
from subscriptions.stores.google_auth import get_access_token
from subscriptions.stores.google_payloads import (
    ErrorResponse,
    LineItem,
    SubscriptionPurchase,
    VoidedPurchasePage,
)
from subscriptions.stores.transport import parse_response, send_request

# Printable ASCII that fits a B-tree index entry and cannot be a "." or ".." path segment.
TOKEN_PATTERN = re.compile(r"(?!\.)[!-~]{1,2000}")
# Without this, Google omits subscriptions from the voided purchases.
INCLUDE_SUBSCRIPTIONS_TYPE = 1
STATES = {
    "ACTIVE": State.ACTIVE,
    "IN_GRACE_PERIOD": State.ACTIVE,
    "CANCELED": State.ACTIVE,
    "PENDING": State.PENDING,
    "EXPIRED": State.ENDED,
    "PENDING_PURCHASE_CANCELED": State.ENDED,
}
UNPAID_STATES = {"PENDING", "PENDING_PURCHASE_CANCELED"}


def call_api(method: str, path: str, **options: Any) -> httpx.Response:
    application_url = (
        f"{settings.GOOGLE_API_URL}/androidpublisher/v3/applications/{settings.APP_BUNDLE_ID}"
    )
    headers = {"Authorization": f"Bearer {get_access_token()}"}
    return send_request(method, f"{application_url}/purchases/{path}", headers=headers, **options)


def fetch_snapshot(token: str) -> Snapshot | None:
    """Look `token` up. Return None if it expired so long ago that Google has discarded it."""
    if not TOKEN_PATTERN.fullmatch(token):
        raise InvalidReceiptError("receipt is not a Google Play purchase token.")
    observed_at = timezone.now()
    response = call_api(
        "GET",
        f"subscriptionsv2/tokens/{quote(token, safe='')}",
        expected_errors={HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE},
    )
    if response.status_code == HTTPStatus.GONE:
        return None
    if response.is_error:
        # A 400 or 404 whose body is not Google's error object came from something else.
        errors = parse_response(response, ErrorResponse).error.errors
        if any(error.reason == "applicationNotFound" for error in errors):
            raise StoreUnavailableError(f"Google Play has no app {settings.APP_BUNDLE_ID}.")
        raise InvalidReceiptError("Google Play does not recognize the purchase token.")
    return build_snapshot(token, parse_response(response, SubscriptionPurchase), observed_at)


def build_snapshot(token: str, purchase: SubscriptionPurchase, observed_at: datetime) -> Snapshot:
    line_item = select_line_item(purchase)
    google_state = purchase.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    # ON_HOLD, PAUSED and unknown values give no access but are still rechecked.
    state = STATES.get(google_state, State.SUSPENDED)
    expires_at = None if google_state in UNPAID_STATES else line_item.expiry_time
    if state == State.ACTIVE and expires_at is None:
        raise StoreUnavailableError(f"Google Play sent state {google_state} without expiryTime.")
    if google_state == "CANCELED" and expires_at and expires_at <= observed_at:
        state = State.ENDED
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return Snapshot(
        store=Store.GOOGLE,
        store_id=token,
        is_sandbox=purchase.test_purchase is not None,
        plan=PLANS_BY_PRODUCT_ID[line_item.product_id],
        state=state,
        expires_at=expires_at,
        will_renew=google_state != "CANCELED",
        observed_at=observed_at,
        needs_acknowledgement=is_unacknowledged and state == State.ACTIVE,
        replaced_store_id=purchase.linked_purchase_token,
    )


def select_line_item(purchase: SubscriptionPurchase) -> LineItem:
    """Return the item that expires last. A deferred plan change lists both plans."""
    line_items = [item for item in purchase.line_items if item.product_id in PLANS_BY_PRODUCT_ID]
    if not line_items:
        raise InvalidReceiptError("productId is not a subscription of this app.")
    return max(line_items, key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0)


def acknowledge_subscription(subscription: Subscription) -> None:
    product_id = PRODUCT_IDS_BY_PLAN[Plan(subscription.plan)]
    token = quote(subscription.store_id, safe="")
    call_api("POST", f"subscriptions/{product_id}/tokens/{token}:acknowledge", json={})


def fetch_voided_tokens(*, since: datetime) -> set[str]:
    params: dict[str, int | str] = {
        "type": INCLUDE_SUBSCRIPTIONS_TYPE,
        "startTime": int(since.timestamp() * 1000),
    }
    tokens: set[str] = set()
    while True:
        page = parse_response(call_api("GET", "voidedpurchases", params=params), VoidedPurchasePage)
        tokens.update(purchase.purchase_token for purchase in page.voided_purchases)
        if not page.token_pagination.next_page_token:
            return tokens
        params["token"] = page.token_pagination.next_page_token
