from datetime import timedelta

import pytest
from werkzeug import Response

from subscriptions.tests.app_client import AppClient
from subscriptions.tests.mock_google import TOKEN, build_error, build_line_item
from tests.support import get_error

STORE_UNAVAILABLE = (503, "store_unavailable")


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_up_subscription_is_active_until_expiry(expired_app, google_play, state):
    google_play.set_purchase(state)

    body = expired_app.post_token().json()

    assert (body["status"], body["expiresAt"]) == ("active", "2027-03-31T00:00:00Z")


@pytest.mark.parametrize("state", ["EXPIRED", "CANCELED", "ON_HOLD", "PAUSED", "UNSPECIFIED"])
def test_unpaid_subscription_is_inactive(expired_app, google_play, state):
    google_play.set_purchase(state, expires_in_days=-1)

    body = expired_app.post_token().json()

    assert (body["purchaseStatus"], body["status"]) == ("inactive", "expired")


@pytest.mark.parametrize(
    ("state", "expected_purchase_status"),
    [("PENDING", "pending"), ("PENDING_PURCHASE_CANCELED", "inactive")],
)
def test_incomplete_payment_leaves_the_trial(app, google_play, state, expected_purchase_status):
    google_play.set_purchase(state)

    body = app.post_token().json()

    assert (body["purchaseStatus"], body["status"]) == (expected_purchase_status, "trial")


def test_token_replayed_after_a_refund_is_inactive(app, google_play, clock):
    google_play.set_purchase()
    app.post_token()
    clock.shift(timedelta(days=1))
    google_play.set_purchase("EXPIRED", expires_in_days=0)

    assert AppClient().post_token().json()["purchaseStatus"] == "inactive"


def test_discarded_token_is_inactive(app, google_play):
    google_play.lookup_error = build_error(410)

    assert app.post_token().json()["purchaseStatus"] == "inactive"


def test_purchase_is_acknowledged_once(app, google_play):
    google_play.set_purchase(is_acknowledged=False)

    app.post_token()
    app.post_token()

    assert google_play.acknowledged_tokens == [TOKEN]


def test_pending_purchase_is_not_acknowledged(app, google_play):
    google_play.set_purchase("PENDING", is_acknowledged=False)

    app.post_token()

    assert google_play.acknowledged_tokens == []


def test_purchase_succeeds_when_the_acknowledgement_fails(app, google_play):
    google_play.set_purchase(is_acknowledged=False)
    google_play.acknowledgement_error = build_error(503)

    assert app.post_token().json()["status"] == "active"


def change_plan(google_play, state="ACTIVE"):
    line_items = [build_line_item(), build_line_item(365, "app.tensehop.yearly")]
    google_play.set_purchase(
        state, token="new-token", linkedPurchaseToken=TOKEN, lineItems=line_items
    )
    AppClient().post_token("new-token")


def test_plan_change_moves_installs_to_the_new_token(app, google_play):
    google_play.set_purchase()
    app.post_token()

    change_plan(google_play)

    assert app.get_entitlement()["plan"] == "yearly"


def test_replaced_token_grants_nothing(expired_app, google_play):
    google_play.set_purchase()
    AppClient().post_token()
    change_plan(google_play)

    assert expired_app.post_token().json()["status"] == "expired"


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_plan_change_keeps_the_old_subscription(app, google_play, state):
    google_play.set_purchase()
    app.post_token()

    change_plan(google_play, state)

    entitlement = app.get_entitlement()
    assert (entitlement["status"], entitlement["plan"]) == ("active", "monthly")


def test_token_is_percent_encoded(app, google_play):
    google_play.set_purchase(token="a/../b?c#d")

    assert app.post_token("a/../b?c#d").json()["status"] == "active"


def test_access_token_is_reused_until_it_expires(app, google_play, clock):
    google_play.set_purchase()

    for seconds in (0, 1800, 1800):
        clock.shift(seconds)
        app.post_token()

    assert google_play.issued_token_count == 2


@pytest.mark.parametrize("token", ["unknown", "..", "a b", "令牌", "a" * 2001], ids=lambda t: t[:9])
def test_unknown_or_malformed_token_is_rejected(app, google_play, token):
    assert get_error(app.post_token(token)) == (400, "invalid_receipt")


def test_other_product_is_rejected(app, google_play):
    google_play.set_purchase(lineItems=[build_line_item(product_id="app.other.monthly")])

    assert get_error(app.post_token()) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    "store_response",
    [
        *(build_error(status_code) for status_code in (401, 403, 429, 500)),
        build_error(404, "applicationNotFound"),
        Response("<html>", 200),
        Response("<html>", 404),
    ],
    ids=lambda response: str(response.status_code),
)
def test_store_failure_returns_503(app, google_play, store_response):
    google_play.lookup_error = store_response

    assert get_error(app.post_token()) == STORE_UNAVAILABLE


def test_timeout_returns_503(app, google_play, store_timeout):
    assert get_error(app.post_token()) == STORE_UNAVAILABLE


def test_missing_service_account_returns_503(app):
    assert get_error(app.post_token()) == STORE_UNAVAILABLE
