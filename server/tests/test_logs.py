import pytest
from django.db import connection

MARKER = "zebrafinch"
CLIENT_ADDRESS = "127.0.0.9"


@pytest.fixture
def read_new_log(server, http_client):
    http_client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    offset = len(server.log_path.read_text())
    return lambda: server.log_path.read_text()[offset:]


@pytest.fixture
def failing_install_insert(transactional_db):
    """PostgreSQL quotes the rejected row, and so the install ID, in its error message."""
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE installs_install ADD CONSTRAINT always_fails CHECK (false)")
        yield
        cursor.execute("ALTER TABLE installs_install DROP CONSTRAINT always_fails")


@pytest.mark.parametrize(
    ("method", "path", "options"),
    [
        ("POST", "/tutor", {"json": {"question": f"Is {MARKER} a verb?", "lang": "en"}}),
        ("POST", "/purchases", {"json": {"store": "apple", "receipt": MARKER}}),
        ("GET", f"/{MARKER}", {}),
        ("GET", "/packs", {"headers": {"Host": MARKER}}),
        ("G#T", f"/{MARKER}", {}),
    ],
)
def test_answered_or_rejected_request_logs_nothing(
    http_client, read_new_log, method, path, options
):
    http_client.request(method, path, **options)

    assert read_new_log() == ""


def test_503_logs_its_cause_without_the_token(http_client, read_new_log):
    http_client.post("/purchases", json={"store": "google", "receipt": MARKER})

    assert "503 store_unavailable: GOOGLE_PRIVATE_KEY" in read_new_log()
    assert MARKER not in read_new_log()


@pytest.mark.usefixtures("failing_install_insert")
def test_500_logs_a_stack_trace_without_request_data(http_client, read_new_log):
    response = http_client.get(f"/entitlement?{MARKER}")

    assert response.status_code == 500
    log = read_new_log()
    assert "psycopg.errors.CheckViolation" in log
    assert "in register_install" in log
    request_values = [MARKER, CLIENT_ADDRESS, http_client.headers["X-Install-Id"]]
    assert [value for value in request_values if value in log] == []
