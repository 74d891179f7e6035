import socket
from urllib.parse import quote

import pytest
from django.db import connection

from tests.support import QUESTION_BODY, get_error
from tests.tcp_proxy import TcpProxy


def connect_to_postgresql(host, port):
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    upstream = socket.socket(socket.AF_UNIX)
    upstream.connect(f"{host}/.s.PGSQL.{port}")
    return upstream


@pytest.fixture(scope="module")
def connection_details(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        connection.ensure_connection()
    info = connection.connection.info
    credentials = f"{quote(info.user, safe='')}:{quote(info.password, safe='')}"
    return (info.host, info.port), credentials, info.dbname


@pytest.fixture(scope="module")
def proxy(connection_details):
    address, _, _ = connection_details
    proxy = TcpProxy(lambda: connect_to_postgresql(*address))
    proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture(scope="module")
def server(start_server, proxy, connection_details):
    _, credentials, database_name = connection_details
    return start_server(
        DATABASE_URL=f"postgres://{credentials}@127.0.0.1:{proxy.port}/{database_name}"
    )


@pytest.fixture(autouse=True)
def restart_proxy(proxy):
    yield
    proxy.stop()
    proxy.start()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/packs", None),
        ("GET", "/packs/presentSimple", None),
        ("GET", "/entitlement", None),
        ("POST", "/tutor", QUESTION_BODY),
        ("POST", "/tutor/reports", {"reason": "wrong", "sourceId": "model"}),
    ],
)
def test_request_during_an_outage_returns_503(http_client, proxy, method, path, body):
    http_client.get("/entitlement")
    proxy.stop()

    response = http_client.request(method, path, json=body)

    assert get_error(response) == (503, "database_unavailable")


def test_unresponsive_database_returns_503(http_client, proxy):
    proxy.stop()
    proxy.start(is_responsive=False)

    assert get_error(http_client.get("/entitlement")) == (503, "database_unavailable")


def test_health_does_not_depend_on_the_database(http_client, proxy):
    proxy.stop()

    assert http_client.get("/health").status_code == 204


def test_question_that_failed_in_an_outage_is_not_counted(http_client, proxy):
    http_client.post("/tutor", json=QUESTION_BODY)
    proxy.stop()
    http_client.post("/tutor", json=QUESTION_BODY)
    proxy.start()

    assert http_client.post("/tutor", json=QUESTION_BODY).json()["remaining"] == 18


def test_restart_between_requests_fails_no_request(http_client, proxy):
    def list_status_codes():
        return [http_client.get("/entitlement").status_code for _ in range(10)]

    list_status_codes()
    proxy.stop()
    proxy.start()

    assert list_status_codes() == [200] * 10
