import subprocess
import sys
import uuid

import pytest
from django.core.management import call_command

from dev.processes import PROXY_HEADERS

# Without store keys, a Google receipt gets the documented 503 store_unavailable.
FUZZER_CONFIGURATION = """
[[operations]]
include-operation-id = "confirmPurchase"
checks.not_a_server_error.expected-statuses = ["2xx", "4xx", "503"]
"""
CHECK_NAMES = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
    "ignored_auth",
)


def test_schema_is_valid_and_has_no_warnings(tmp_path):
    schema_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=schema_path)

    assert "/entitlement" in schema_path.read_text()


@pytest.mark.django_db(transaction=True)
def test_fuzzed_requests_get_documented_responses(start_server, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    call_command("import_packs", "pastSimple")
    call_command("spectacular", file=tmp_path / "openapi.yaml")
    (tmp_path / "schemathesis.toml").write_text(FUZZER_CONFIGURATION)
    server = start_server(
        ADDRESS_REQUESTS_PER_MINUTE="100000",
        TUTOR_DAILY_QUESTION_LIMIT="100000",
        MEDIA_ROOT=str(settings.MEDIA_ROOT),
    )
    headers = {**PROXY_HEADERS, "X-Install-Id": uuid.UUID(int=1)}

    result = subprocess.run(
        [
            *(sys.executable, "-m", "schemathesis.cli", "run", "openapi.yaml"),
            *(f"--header={name}:{value}" for name, value in headers.items()),
            f"--url={server.url}",
            f"--checks={','.join(CHECK_NAMES)}",
            "--phases=coverage,fuzzing",
            "--max-examples=50",
            "--max-redirects=0",
            "--seed=1",
            "--generation-database=none",
            "--suppress-health-check=too_slow",
        ],
        cwd=tmp_path,
        env={},
        capture_output=True,
        text=True,
        timeout=300,
    )

    assert result.returncode == 0, result.stdout + result.stderr
