"""A mock of Google's OAuth token endpoint and the Play Developer API."""

import json
import re
from datetime import timedelta

import jwt
from django.utils import timezone
from werkzeug import Response

TOKEN = "purchase.token-1"
CLIENT_EMAIL = "server@tensehop.test"
ACCESS_TOKEN = "access-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.tensehop/purchases"


def build_response(body, status_code=200):
    return Response(json.dumps(body), status_code, content_type="application/json")


def build_error(status_code, reason="error"):
    body = {"error": {"code": status_code, "errors": [{"reason": reason}]}}
    return build_response(body, status_code)


def build_line_item(expires_in_days=30, product_id="app.tensehop.monthly"):
    expiry_time = timezone.now() + timedelta(days=expires_in_days)
    return {"productId": product_id, "expiryTime": f"{expiry_time:%Y-%m-%dT%H:%M:%S.%f}000Z"}


class MockGooglePlay:
    def __init__(self, httpserver, public_key):
        self.public_key = jwt.Key.load(public_key, "RS256")
        self.purchases = {}
        self.voided_tokens = []
        self.acknowledged_tokens = []
        self.issued_token_count = 0
        self.lookup_error = None
        self.acknowledgement_error = None
        httpserver.expect_request("/token", "POST").respond_with_handler(self.issue_access_token)
        for method, path, handler in (
            ("GET", "subscriptionsv2/tokens/.+", self.get_purchase),
            ("POST", r"subscriptions/app\.tensehop\.\w+/tokens/.+:acknowledge", self.acknowledge),
            ("GET", "voidedpurchases", self.list_voided_purchases),
        ):
            httpserver.expect_request(
                re.compile(f"{PURCHASES_PATH}/{path}$"),
                method,
                headers={"Authorization": f"Bearer {ACCESS_TOKEN}"},
            ).respond_with_handler(handler)

    def set_purchase(
        self, state="ACTIVE", *, token=TOKEN, expires_in_days=30, is_acknowledged=True, **fields
    ):
        acknowledgement_state = "ACKNOWLEDGED" if is_acknowledged else "PENDING"
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement_state}",
            "lineItems": [build_line_item(expires_in_days)],
            **fields,
        }

    def issue_access_token(self, request):
        claims = jwt.decode(
            request.form["assertion"],
            self.public_key,
            audience=request.url,
            issuer=CLIENT_EMAIL,
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        self.issued_token_count += 1
        return build_response({"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def get_purchase(self, request):
        if self.lookup_error:
            return self.lookup_error
        purchase = self.purchases.get(request.path.partition("/tokens/")[2])
        return build_response(purchase) if purchase else build_error(404, "purchaseTokenNotFound")

    def acknowledge(self, request):
        if self.acknowledgement_error:
            return self.acknowledgement_error
        token = request.path.partition("/tokens/")[2].removesuffix(":acknowledge")
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(token)
        return Response()

    def list_voided_purchases(self, request):
        """Return one entry per page, and none unless `type` includes subscriptions."""
        index = int(request.args.get("token", 0))
        if request.args.get("type") != "1" or not self.voided_tokens:
            return build_response({})
        page = {"voidedPurchases": [{"purchaseToken": self.voided_tokens[index]}]}
        if index + 1 < len(self.voided_tokens):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return build_response(page)
