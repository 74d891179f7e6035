from datetime import timedelta

import jwt
import pytest

from subscriptions.stores.apple_payloads import AppleStatus
from subscriptions.tests.app_client import AppClient
from subscriptions.tests.mock_apple import get_milliseconds
from tests.support import get_error


def test_valid_transaction_activates_the_install(expired_app, app_store):
    app_store.set_status()

    assert expired_app.post_transaction(app_store.sign_transaction()).json() == {
        "purchaseStatus": "active",
        "status": "active",
        "plan": "monthly",
        "expiresAt": "2027-03-31T00:00:00Z",
        "willRenew": True,
        "trialEndsAt": "2027-03-01T00:00:00Z",
        "serverTime": "2027-03-01T00:00:00Z",
    }


def test_sandbox_transaction_is_looked_up_on_the_sandbox_host(app, app_store):
    app_store.set_status(environment="Sandbox", productId="app.tensehop.yearly")

    response = app.post_transaction(app_store.sign_transaction(environment="Sandbox"))

    assert response.json()["plan"] == "yearly"


def test_lookup_is_authorized_with_the_api_key(app, app_store, httpserver):
    app_store.set_status()

    app.post_transaction(app_store.sign_transaction())

    [(request, _)] = httpserver.log
    token = jwt.decode_complete(
        request.authorization.token,
        jwt.Key.load(app_store.api_key.public_key(), "ES256"),
        audience="appstoreconnect-v1",
        issuer="issuer-id",
    )
    assert (token["header"]["kid"], token["payload"]["bid"]) == ("key-id", "app.tensehop")


def test_old_transaction_of_a_renewed_subscription_is_active(expired_app, app_store):
    app_store.set_status(expires_in_days=25)

    body = expired_app.post_transaction(app_store.sign_transaction(expires_in_days=-5)).json()

    assert (body["status"], body["expiresAt"]) == ("active", "2027-03-26T00:00:00Z")


def test_grace_period_is_active_until_its_end(expired_app, app_store):
    renewal_info = {"gracePeriodExpiresDate": get_milliseconds(days=15)}
    app_store.set_status(AppleStatus.GRACE_PERIOD, expires_in_days=-1, renewal_info=renewal_info)

    body = expired_app.post_transaction(app_store.sign_transaction(expires_in_days=-1)).json()

    assert (body["status"], body["expiresAt"]) == ("active", "2027-03-16T00:00:00Z")


def test_cancelled_but_paid_up_subscription_is_active(expired_app, app_store):
    app_store.set_status(renewal_info={"autoRenewStatus": 0})

    body = expired_app.post_transaction(app_store.sign_transaction()).json()

    assert (body["status"], body["willRenew"]) == ("active", False)


@pytest.mark.parametrize("status", [AppleStatus.EXPIRED, AppleStatus.BILLING_RETRY])
def test_unpaid_subscription_is_inactive(expired_app, app_store, status):
    app_store.set_status(status, expires_in_days=-1)

    body = expired_app.post_transaction(app_store.sign_transaction(expires_in_days=-1)).json()

    assert (body["purchaseStatus"], body["status"]) == ("inactive", "expired")


def test_refunded_subscription_ends_at_the_refund(expired_app, app_store, clock):
    receipt = app_store.sign_transaction()
    app_store.set_status(AppleStatus.REVOKED, revocationDate=get_milliseconds(days=1))
    clock.shift(timedelta(days=2))

    body = expired_app.post_transaction(receipt).json()

    assert (body["status"], body["expiresAt"]) == ("expired", "2027-03-02T00:00:00Z")


def test_receipt_replayed_after_a_refund_during_an_outage_is_inactive(app, app_store, clock):
    receipt = app_store.sign_transaction()
    app_store.set_status(AppleStatus.REVOKED, revocationDate=get_milliseconds(days=1))
    clock.shift(timedelta(days=2))
    app.post_transaction(receipt)
    app_store.set_response({}, 503)

    assert AppClient().post_transaction(receipt).json()["purchaseStatus"] == "inactive"


def test_purchase_newer_than_the_lookup_is_active(expired_app, app_store):
    app_store.set_status(AppleStatus.EXPIRED, expires_in_days=-60)

    assert expired_app.post_transaction(app_store.sign_transaction()).json()["status"] == "active"


@pytest.mark.parametrize(("expires_in_days", "expected"), [(30, "active"), (-1, "inactive")])
def test_transaction_unknown_to_apple_is_decided_by_its_expiry(
    app, app_store, expires_in_days, expected
):
    app_store.set_response({"errorCode": 4040010}, 404)
    response = app.post_transaction(app_store.sign_transaction(expires_in_days=expires_in_days))
    assert response.json().get("purchaseStatus") == expected


def test_unexpired_transaction_is_active_after_a_timeout(expired_app, app_store, store_timeout):
    assert expired_app.post_transaction(app_store.sign_transaction()).json()["status"] == "active"


@pytest.mark.parametrize("key", ["", "not a key"])
def test_unexpired_transaction_is_active_without_an_api_key(expired_app, app_store, settings, key):
    settings.APPLE_PRIVATE_KEY = key

    assert expired_app.post_transaction(app_store.sign_transaction()).json()["status"] == "active"


@pytest.mark.parametrize(
    "fields", [{"expires_in_days": -1}, {"revocationDate": 1803859200000}], ids=str
)
def test_ended_transaction_returns_503_after_a_timeout(app, app_store, store_timeout, fields):
    response = app.post_transaction(app_store.sign_transaction(**fields))

    assert get_error(response) == (503, "store_unavailable")
