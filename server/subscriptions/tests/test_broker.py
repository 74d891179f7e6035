"""Jobs through a real Redis broker and Celery worker."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from datetime import timedelta

import pytest
from django.utils import timezone

from config.env import BASE_DIR
from subscriptions.tasks import enqueue_due_rechecks
from subscriptions.tests.mock_google import TOKEN
from subscriptions.tests.processes import build_environment, post_receipt_in_production

pytestmark = pytest.mark.django_db(transaction=True)


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {timeout_seconds} s"
        time.sleep(0.05)


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield
        finally:
            process.kill()


@pytest.fixture
def closed_port():
    """A loopback port that is reserved and refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def broker_url(tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as reservation:
        port = reservation.getsockname()[1]
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(arguments, cwd=tmp_path):
        wait_until(lambda: is_listening(port))
        yield f"redis://127.0.0.1:{port}"


def run_worker(broker_url):
    arguments = [sys.executable, "-m", "celery", "-A", "config", "worker", "--pool=solo"]
    environment = build_environment(CELERY_BROKER_URL=broker_url)
    return run_process([*arguments, "--without-mingle"], cwd=BASE_DIR, env=environment)


def test_worker_acknowledges_a_queued_purchase(google_play, broker_url):
    google_play.set_purchase(is_acknowledged=False)
    post_receipt_in_production("google", TOKEN, CELERY_BROKER_URL=broker_url)
    assert google_play.acknowledged_tokens == []

    with run_worker(broker_url):
        wait_until(lambda: google_play.acknowledged_tokens == [TOKEN])


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_purchase_without_a_broker_is_acknowledged_by_the_next_recheck(
    google_play, request, time_machine, port_fixture
):
    google_play.set_purchase(is_acknowledged=False)
    broker_url = f"redis://127.0.0.1:{request.getfixturevalue(port_fixture)}"
    body = post_receipt_in_production("google", TOKEN, CELERY_BROKER_URL=broker_url)
    assert (body["status"], google_play.acknowledged_tokens) == ("active", [])

    time_machine.move_to(timezone.now() + timedelta(minutes=15))
    enqueue_due_rechecks()

    assert google_play.acknowledged_tokens == [TOKEN]
