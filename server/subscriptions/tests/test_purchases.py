import logging
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from subscriptions.models import Subscription
from subscriptions.tests.app_client import AppClient
from subscriptions.tests.mock_apple import ORIGINAL_TRANSACTION_ID
from subscriptions.tests.mock_google import TOKEN, build_error
from tests.support import get_error


@pytest.mark.parametrize(
    "body",
    [
        [],
        {"store": "apple"},
        {"store": "amazon", "receipt": "token"},
        {"store": "google", "receipt": ""},
        {"store": "google", "receipt": "a\0b"},
    ],
)
def test_malformed_body_returns_400(app, body):
    assert get_error(app.http.post("/purchases", body, format="json")) == (400, "invalid")


def test_requests_above_the_address_limit_return_429(app, settings):
    settings.ADDRESS_REQUESTS_PER_MINUTE = 1
    app.post_transaction("dev:monthly:family")

    assert get_error(AppClient().post_transaction("dev:monthly:family")) == (429, "throttled")


def test_restore_activates_both_installs(expired_app, google_play):
    google_play.set_purchase()
    purchasing_app = AppClient()
    purchasing_app.post_token()

    expired_app.post_token()

    assert (purchasing_app.get_status(), expired_app.get_status()) == ("active", "active")


def test_purchase_does_not_activate_another_install(expired_app, google_play):
    google_play.set_purchase()

    AppClient().post_token()

    assert expired_app.get_status() == "expired"


def test_inactive_receipt_does_not_remove_an_active_subscription(app, google_play):
    google_play.set_purchase()
    google_play.set_purchase("EXPIRED", token="old-token", expires_in_days=-5)
    app.post_token()

    body = app.post_token("old-token").json()

    assert (body["purchaseStatus"], body["status"]) == ("inactive", "active")


def test_concurrent_duplicates_create_one_subscription(transactional_db):
    app = AppClient()

    def post_receipt(_):
        try:
            return app.post_transaction("dev:monthly:family").status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        status_codes = set(executor.map(post_receipt, range(4)))

    assert (status_codes, Subscription.objects.get().installs.count()) == ({200}, 1)


def test_dev_account_is_one_subscription_for_both_stores(app):
    app.post_receipt("apple", "dev:monthly:family")
    AppClient().post_receipt("google", "dev:monthly:family")

    assert Subscription.objects.get().installs.count() == 2


def test_logs_contain_no_google_token(app, google_play, caplog):
    caplog.set_level(logging.INFO)
    google_play.set_purchase(is_acknowledged=False)
    google_play.acknowledgement_error = build_error(500)

    app.post_token()

    messages = get_server_log(caplog)
    assert "acknowledgement is deferred" in messages
    assert TOKEN not in messages


def test_logs_contain_no_apple_transaction_id(app, app_store, caplog):
    caplog.set_level(logging.INFO)
    app_store.set_status()

    app.post_transaction(app_store.sign_transaction())

    assert ORIGINAL_TRANSACTION_ID not in get_server_log(caplog)


def get_server_log(caplog):
    """Return the captured messages without the mock store's own access log."""
    return "\n".join(record.getMessage() for record in caplog.records if record.name != "werkzeug")
