import uuid

from rest_framework.test import APIClient

from subscriptions.tests.mock_google import TOKEN


class AppClient:
    """The subscription requests of one install."""

    def __init__(self):
        self.install_id = uuid.uuid4()
        self.http = APIClient(headers={"X-Install-Id": str(self.install_id)})

    def get_entitlement(self):
        return self.http.get("/entitlement").json()

    def get_status(self):
        return self.get_entitlement()["status"]

    def post_receipt(self, store, receipt):
        return self.http.post("/purchases", {"store": store, "receipt": receipt}, format="json")

    def post_transaction(self, jws):
        return self.post_receipt("apple", jws)

    def post_token(self, token=TOKEN):
        return self.post_receipt("google", token)
