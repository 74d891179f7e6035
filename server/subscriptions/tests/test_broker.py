"""Jobs through a real web server, Redis broker and Celery worker."""

import socket
import sys
from contextlib import contextmanager

import pytest

from config.env import BASE_DIR
from dev.processes import run_process, run_web_server, wait_until
from subscriptions.tests.mock_google import TOKEN
from subscriptions.tests.processes import build_environment, post_receipt_in_production
from tests.support import create_client

pytestmark = pytest.mark.django_db(transaction=True)


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture
def broker_port():
    with socket.create_server(("127.0.0.1", 0)) as reservation:
        return reservation.getsockname()[1]


@pytest.fixture
def environment(google_play, broker_port):
    return build_environment(CELERY_BROKER_URL=f"redis://127.0.0.1:{broker_port}")


@pytest.fixture
def run_broker(broker_port, tmp_path):
    @contextmanager
    def run_redis():
        arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(broker_port)]
        with run_process([*arguments, "--save", ""], cwd=tmp_path):
            wait_until(lambda: is_listening(broker_port))
            yield

    return run_redis


@pytest.fixture
def buy_subscription(google_play, environment, tmp_path):
    """Return a function that posts an unacknowledged token and returns the install's status."""

    def post_token(token):
        google_play.set_purchase(token=token, is_acknowledged=False)
        response = client.post("/purchases", json={"store": "google", "receipt": token})
        return response.json()["status"]

    with (
        run_web_server(environment, tmp_path / "server.log") as server,
        create_client(server) as client,
    ):
        yield post_token


def run_worker(environment):
    arguments = [sys.executable, "-m", "celery", "-A", "config", "worker", "--pool=solo"]
    return run_process([*arguments, "--without-mingle"], cwd=BASE_DIR, env=environment)


def test_purchase_is_queued_again_after_a_broker_outage(google_play, buy_subscription, run_broker):
    with run_broker():
        buy_subscription("before")
    status_during_outage = buy_subscription("during")
    with run_broker():
        buy_subscription("after")

    assert (status_during_outage, google_play.acknowledged_tokens) == ("active", ["during"])


def test_worker_resumes_after_a_broker_restart(
    google_play, buy_subscription, run_broker, environment
):
    with run_worker(environment):
        for token in ("before", "after"):
            with run_broker():
                buy_subscription(token)
                wait_until(lambda token=token: token in google_play.acknowledged_tokens)

    assert google_play.acknowledged_tokens == ["before", "after"]


def test_purchase_is_acknowledged_despite_an_unresponsive_broker(google_play, unresponsive_port):
    google_play.set_purchase(is_acknowledged=False)
    broker_url = f"redis://127.0.0.1:{unresponsive_port}"

    body = post_receipt_in_production("google", TOKEN, CELERY_BROKER_URL=broker_url)

    assert (body["status"], google_play.acknowledged_tokens) == ("active", [TOKEN])
