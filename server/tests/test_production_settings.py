import subprocess
import sys

import pytest

from config.env import BASE_DIR
from tests.support import build_test_environment


def run_deployment_check(environment):
    arguments = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        arguments, cwd=BASE_DIR, env=environment, capture_output=True, text=True, timeout=60
    )


def test_deployment_check_is_clean():
    result = run_deployment_check(build_test_environment())

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL"])
@pytest.mark.parametrize("is_set", [False, True])
def test_missing_or_empty_required_setting_is_refused(name, is_set):
    environment = build_test_environment(**{name: ""})
    if not is_set:
        del environment[name]

    result = run_deployment_check(environment)

    assert result.returncode != 0
    assert name in result.stderr.splitlines()[-1]


def test_health_answers_plain_http_for_any_host(http_client):
    headers = {"Host": "localhost", "X-Forwarded-Proto": "http"}

    assert http_client.get("/health", headers=headers).status_code == 204


def test_plain_http_is_redirected_to_https(http_client, server):
    response = http_client.get("/packs", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"] == f"{server.url.replace('http', 'https')}/packs"
