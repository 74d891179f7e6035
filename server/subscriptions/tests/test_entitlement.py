from datetime import timedelta

import pytest
from rest_framework.response import Response
from rest_framework.views import APIView

from subscriptions.permissions import HasEntitlement


class ProtectedView(APIView):
    permission_classes = (HasEntitlement,)

    def get(self, request):
        return Response()


def request_protected_view(rf, app):
    return ProtectedView.as_view()(rf.get("/", headers={"X-Install-Id": str(app.install_id)}))


def test_first_request_starts_a_10_day_trial(app):
    assert app.get_entitlement() == {
        "status": "trial",
        "plan": None,
        "expiresAt": None,
        "willRenew": False,
        "trialEndsAt": "2027-03-11T00:00:00Z",
        "serverTime": "2027-03-01T00:00:00Z",
    }


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=10, seconds=-1), "trial"), (timedelta(days=10), "expired")],
)
def test_trial_ends_10_days_after_the_first_request(app, clock, elapsed, expected_status):
    app.get_entitlement()
    clock.shift(elapsed)

    assert app.get_status() == expected_status


def test_missing_install_id_returns_401(client):
    assert client.get("/entitlement").status_code == 401


def test_response_is_not_cacheable(app):
    assert app.http.get("/entitlement")["Cache-Control"] == "no-store"


def test_known_install_costs_one_query(app, clock, django_assert_num_queries):
    app.post_transaction("dev:yearly:family")
    clock.shift(timedelta(days=2))

    with django_assert_num_queries(1):
        app.get_entitlement()


def test_subscription_that_ends_last_is_reported(app):
    app.post_transaction("dev:yearly:first")
    app.post_transaction("dev:monthly:second")

    assert app.get_entitlement()["plan"] == "yearly"


def test_unconfirmed_renewal_stays_active_with_a_future_expiry(app, clock, google_play):
    google_play.set_purchase()
    app.post_token()
    clock.shift(timedelta(days=31))

    entitlement = app.get_entitlement()

    assert (entitlement["status"], entitlement["expiresAt"]) == ("active", "2027-04-02T00:00:00Z")


def test_cancelled_subscription_expires_without_a_recheck(app, clock, google_play):
    google_play.set_purchase("CANCELED")
    app.post_token()
    clock.shift(timedelta(days=31))

    entitlement = app.get_entitlement()

    assert (entitlement["status"], entitlement["expiresAt"]) == ("expired", "2027-03-31T00:00:00Z")


def test_subscription_that_ended_before_the_install_leaves_its_trial(app, google_play):
    google_play.set_purchase("EXPIRED", expires_in_days=-5)

    assert app.post_token().json()["status"] == "trial"


def test_refund_during_the_trial_expires_the_install(app, clock, google_play):
    google_play.set_purchase()
    app.post_token()
    clock.shift(timedelta(days=1))
    google_play.set_purchase("EXPIRED", expires_in_days=0)

    assert app.post_token().json()["status"] == "expired"


def test_permission_allows_a_trial(rf, app):
    assert request_protected_view(rf, app).status_code == 200


def test_permission_allows_a_subscriber(rf, expired_app):
    expired_app.post_transaction("dev:monthly:family")

    assert request_protected_view(rf, expired_app).status_code == 200


def test_permission_refuses_an_expired_install(rf, expired_app):
    response = request_protected_view(rf, expired_app)

    assert (response.status_code, response.data["code"]) == (403, "entitlement_expired")
