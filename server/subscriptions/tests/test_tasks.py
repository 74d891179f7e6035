from datetime import timedelta

import pytest

from config.celery import app as celery_app
from installs.models import Install
from subscriptions import tasks
from subscriptions.stores.apple_payloads import AppleStatus
from subscriptions.tests.app_client import AppClient
from subscriptions.tests.mock_google import TOKEN, build_error


@pytest.fixture
def run_rechecks(clock):
    """Advance the clock by the given timedelta arguments and return the recheck count."""

    def enqueue_rechecks(**elapsed):
        clock.shift(timedelta(**elapsed))
        return tasks.enqueue_due_rechecks()

    return enqueue_rechecks


@pytest.fixture
def google_subscriber(expired_app, google_play):
    google_play.set_purchase()
    expired_app.post_token()
    return expired_app


@pytest.fixture
def apple_subscriber(expired_app, app_store):
    app_store.set_status()
    expired_app.post_transaction(app_store.sign_transaction())
    return expired_app


def test_every_scheduled_task_is_registered(settings):
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= set(
        celery_app.tasks
    )


def test_subscription_is_rechecked_daily(google_subscriber, run_rechecks):
    assert [run_rechecks(hours=12) for _ in range(4)] == [0, 1, 0, 1]


def test_subscription_is_rechecked_an_hour_before_expiry_and_at_it(app, google_play, run_rechecks):
    google_play.set_purchase(expires_in_days=2 / 24)
    app.post_token()

    assert [run_rechecks(minutes=30) for _ in range(4)] == [0, 1, 0, 1]


def test_ended_subscription_is_not_rechecked(app, google_play, run_rechecks):
    google_play.set_purchase("EXPIRED", expires_in_days=-1)
    app.post_token()

    assert run_rechecks(days=2) == 0


def test_recheck_stores_a_google_renewal(google_subscriber, google_play, run_rechecks):
    google_play.set_purchase(expires_in_days=60)

    run_rechecks(days=30)

    assert google_subscriber.get_entitlement()["expiresAt"] == "2027-04-30T00:00:00Z"


def test_recheck_stores_an_apple_expiry(apple_subscriber, app_store, run_rechecks):
    app_store.set_status(AppleStatus.EXPIRED)

    run_rechecks(days=31)

    assert apple_subscriber.get_status() == "expired"


@pytest.mark.parametrize("state", ["PENDING", "ON_HOLD"])
def test_recheck_activates_after_a_late_payment(expired_app, google_play, run_rechecks, state):
    google_play.set_purchase(state, expires_in_days=-1)
    expired_app.post_token()
    google_play.set_purchase()

    run_rechecks(days=1)

    assert expired_app.get_status() == "active"


def test_receipt_accepted_during_an_outage_is_rechecked_soon(app, app_store, run_rechecks):
    app_store.set_response({}, 503)
    app.post_transaction(app_store.sign_transaction())

    assert run_rechecks(minutes=15) == 1


@pytest.mark.parametrize("status_code", [401, 403, 429, 500])
def test_google_outage_keeps_the_subscription_active(
    google_subscriber, google_play, run_rechecks, status_code
):
    google_play.lookup_error = build_error(status_code)

    run_rechecks(days=45)

    assert google_subscriber.get_status() == "active"


@pytest.mark.parametrize("error_code", [4040002, 4290000, 5000001])
def test_apple_outage_keeps_the_subscription_active(
    apple_subscriber, app_store, run_rechecks, error_code
):
    app_store.set_response({"errorCode": error_code}, error_code // 10_000)

    run_rechecks(days=45)

    assert apple_subscriber.get_status() == "active"


def test_unverifiable_apple_status_keeps_the_subscription_active(
    apple_subscriber, settings, run_rechecks
):
    settings.APPLE_ROOT_SHA256 = "0" * 64

    run_rechecks(days=45)

    assert apple_subscriber.get_status() == "active"


def test_store_timeout_keeps_the_subscription_active(
    google_subscriber, store_timeout, run_rechecks
):
    run_rechecks(days=45)

    assert google_subscriber.get_status() == "active"


def test_failed_recheck_is_retried_after_15_minutes(google_subscriber, google_play, run_rechecks):
    google_play.lookup_error = build_error(500)
    run_rechecks(days=1)

    assert [run_rechecks(minutes=5) for _ in range(3)] == [0, 0, 1]


@pytest.mark.parametrize("status_code", [404, 410])
@pytest.mark.parametrize(("days", "expected_status"), [(29, "active"), (31, "expired")])
def test_token_unknown_to_google_ends_at_the_stored_expiry(
    google_subscriber, google_play, run_rechecks, status_code, days, expected_status
):
    google_play.lookup_error = build_error(status_code)

    run_rechecks(days=days)

    assert google_subscriber.get_status() == expected_status


def test_renewal_is_found_after_a_wrong_not_found_answer(
    google_subscriber, google_play, run_rechecks
):
    google_play.lookup_error = build_error(404)
    run_rechecks(days=30)
    google_play.lookup_error = None
    google_play.set_purchase()

    run_rechecks(minutes=15)

    assert google_subscriber.get_status() == "active"


def test_unknown_token_is_not_rechecked_60_days_after_its_expiry(
    google_subscriber, google_play, run_rechecks
):
    google_play.lookup_error = build_error(404)
    run_rechecks(days=90)

    assert run_rechecks(days=2) == 0


def test_resubscription_is_found_after_a_lagging_lookup(
    expired_app, app_store, clock, run_rechecks
):
    old_receipt = app_store.sign_transaction(expires_in_days=-5)
    new_receipt = app_store.sign_transaction()
    app_store.set_status(AppleStatus.EXPIRED, expires_in_days=-5)
    clock.shift(1)
    expired_app.post_transaction(old_receipt)
    expired_app.post_transaction(new_receipt)
    app_store.set_status()

    run_rechecks(minutes=15)

    assert expired_app.get_status() == "active"


def test_subscription_unknown_to_apple_does_not_renew(apple_subscriber, app_store, run_rechecks):
    app_store.set_response({"errorCode": 4040010}, 404)

    run_rechecks(days=31)

    assert apple_subscriber.get_status() == "expired"


def test_failed_acknowledgement_is_retried(app, google_play, run_rechecks):
    google_play.set_purchase(is_acknowledged=False)
    google_play.acknowledgement_error = build_error(503)
    app.post_token()
    run_rechecks(minutes=15)
    google_play.acknowledgement_error = None

    run_rechecks(minutes=15)

    assert google_play.acknowledged_tokens == [TOKEN]


@pytest.mark.parametrize(
    ("state", "expected_status"), [("EXPIRED", "expired"), ("ACTIVE", "active")]
)
def test_voided_purchase_takes_the_state_that_google_reports(
    google_subscriber, google_play, run_rechecks, state, expected_status
):
    google_play.voided_tokens = ["token-on-the-first-page", TOKEN]
    google_play.set_purchase(state)

    tasks.schedule_voided_purchase_rechecks()

    assert (run_rechecks(minutes=5), google_subscriber.get_status()) == (1, expected_status)


def test_voided_purchase_query_is_deferred_after_a_timeout(google_subscriber, store_timeout):
    assert tasks.schedule_voided_purchase_rechecks() == 0


def test_cleanup_deletes_unused_trial_installs_in_batches(app, clock, monkeypatch):
    monkeypatch.setattr(tasks, "DELETION_BATCH_SIZE", 2)
    for _ in range(3):
        AppClient().get_entitlement()
    clock.shift(timedelta(days=761))

    assert (tasks.delete_unused_installs(), Install.objects.count()) == (3, 0)


def test_cleanup_keeps_an_unused_install_with_a_subscription(google_subscriber, clock):
    clock.shift(timedelta(days=2000))

    assert tasks.delete_unused_installs() == 0


def test_cleanup_gives_an_install_in_use_no_second_trial(expired_app, clock):
    statuses = set()
    for days in (15, 729, 729):
        clock.shift(timedelta(days=days))
        tasks.delete_unused_installs()
        statuses.add(expired_app.get_status())

    assert statuses == {"expired"}
