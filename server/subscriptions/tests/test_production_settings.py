import pytest

from config.env import BASE_DIR
from subscriptions.tests.mock_google import TOKEN
from subscriptions.tests.processes import post_receipt_in_production

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("store", ["apple", "google"])
def test_dev_receipt_is_rejected_whatever_the_environment(google_play, store):
    body = post_receipt_in_production(
        store, "dev:yearly:family", RECEIPT_VERIFIER="dev.receipts.verify_receipt", DEBUG="true"
    )

    assert body["code"] == "invalid_receipt"


def test_purchase_succeeds_without_the_dev_package(google_play, tmp_path):
    for path in BASE_DIR.iterdir():
        if path.name != "dev":
            (tmp_path / path.name).symlink_to(path)
    google_play.set_purchase()

    body = post_receipt_in_production("google", TOKEN, directory=tmp_path)

    assert body["status"] == "active"
