from datetime import timedelta
from itertools import permutations

import pytest
from rest_framework.test import APIClient

from subscriptions.models import Subscription
from subscriptions.stores.apple_payloads import AppleStatus
from subscriptions.tasks import enqueue_due_rechecks
from subscriptions.tests.mock_apple import build_transaction, generate_chain, get_milliseconds
from tests.support import get_error


def post_notification(signed_payload):
    body = {"signedPayload": signed_payload}
    return APIClient().post("/stores/apple/notifications", body, format="json")


def sign_refund(app_store, status=AppleStatus.REVOKED, **fields):
    return app_store.sign_notification(
        "REFUND", status, revocationDate=get_milliseconds(), **fields
    )


@pytest.fixture
def subscriber(expired_app, app_store, clock):
    """An install that bought a month one day ago."""
    app_store.set_status()
    expired_app.post_transaction(app_store.sign_transaction())
    clock.shift(timedelta(days=1))
    return expired_app


def test_renewal_extends_the_subscription(subscriber, app_store):
    post_notification(app_store.sign_notification("DID_RENEW", expires_in_days=60))

    assert subscriber.get_entitlement()["expiresAt"] == "2027-05-01T00:00:00Z"


def test_refund_expires_the_install(subscriber, app_store):
    post_notification(sign_refund(app_store))

    assert subscriber.get_status() == "expired"


def test_sandbox_notification_leaves_a_production_subscription_with_its_id(subscriber, app_store):
    post_notification(
        sign_refund(app_store, environment="Sandbox", data={"environment": "Sandbox"})
    )

    assert subscriber.get_status() == "active"


def test_refund_of_an_earlier_period_keeps_the_current_one(subscriber, app_store):
    post_notification(sign_refund(app_store, AppleStatus.ACTIVE, expires_in_days=-1))

    assert subscriber.get_entitlement()["expiresAt"] == "2027-03-31T00:00:00Z"


def test_notification_about_an_earlier_period_schedules_a_recheck(subscriber, app_store, clock):
    post_notification(sign_refund(app_store))
    clock.shift(60)
    app_store.set_status()

    post_notification(app_store.sign_notification("REFUND_REVERSED", expires_in_days=-1))
    enqueue_due_rechecks()

    assert subscriber.get_status() == "active"


def test_duplicate_returns_200_and_changes_nothing(subscriber, app_store):
    notification = app_store.sign_notification("DID_RENEW", expires_in_days=60)
    post_notification(notification)
    expected_row = Subscription.objects.values().get()

    response = post_notification(notification)

    assert (response.status_code, Subscription.objects.values().get()) == (200, expected_row)


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
def test_newest_notification_is_stored_in_any_order(subscriber, app_store, clock, order):
    notifications = [app_store.sign_notification("DID_RENEW", expires_in_days=90)]
    clock.shift(timedelta(days=1))
    notifications.append(sign_refund(app_store))
    clock.shift(timedelta(days=1))
    notifications.append(app_store.sign_notification("SUBSCRIBED"))

    for index in order:
        post_notification(notifications[index])

    assert subscriber.get_entitlement()["expiresAt"] == "2027-04-03T00:00:00Z"


def test_refund_that_precedes_the_receipt_is_stored(expired_app, app_store, clock):
    receipt = app_store.sign_transaction()
    clock.shift(60)
    post_notification(sign_refund(app_store))
    app_store.set_response({}, 503)

    assert expired_app.post_transaction(receipt).json()["status"] == "expired"


@pytest.mark.parametrize(
    "payload",
    [
        {
            "notificationType": "TEST",
            "data": {"bundleId": "app.tensehop", "environment": "Sandbox"},
        },
        {"notificationType": "RENEWAL_EXTENSION", "summary": {}},
    ],
    ids=["without transaction", "without data"],
)
def test_notification_without_a_status_returns_200(app_store, payload):
    assert post_notification(app_store.chain.sign_payload(payload)).status_code == 200


def test_notification_from_another_root_is_rejected(app_store):
    response = post_notification(generate_chain().sign_payload({"notificationType": "TEST"}))

    assert get_error(response) == (400, "invalid_receipt")


@pytest.mark.parametrize("field", ["signedTransactionInfo", "signedRenewalInfo"])
def test_nested_jws_from_another_root_is_rejected(app_store, field):
    data = {field: generate_chain().sign_payload(build_transaction(autoRenewStatus=1))}

    assert post_notification(app_store.sign_notification("DID_RENEW", data=data)).status_code == 400


@pytest.mark.parametrize(
    ("data", "expected_status_code"),
    [
        ({"appAppleId": 1}, 200),
        ({"appAppleId": 2}, 400),
        ({"appAppleId": 1, "bundleId": "app.other"}, 400),
        ({"environment": "Sandbox"}, 200),
    ],
    ids=str,
)
def test_app_identifiers_are_checked(db, app_store, settings, data, expected_status_code):
    settings.APPLE_APP_ID = 1

    response = post_notification(app_store.sign_notification("DID_RENEW", data=data))

    assert response.status_code == expected_status_code
